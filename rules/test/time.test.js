import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { daysLaterAt, localDate, nextMidnight, taskGroup } from '../src/index.js';
import { holdsFor } from './support.js';

process.env.TZ = 'Europe/London';

test('today runs to midnight in the given zone', () => {
  const now = '2027-01-11T19:00:00Z';
  const group = (due_at, zone) => taskGroup({ due_at }, now, nextMidnight(now, zone));
  assert.equal(group('2027-01-12T04:30:00Z', 'Asia/Kolkata'), 'today');
  assert.equal(group('2027-01-12T04:30:00Z', 'UTC'), 'upcoming');
  assert.equal(group('2027-01-11T18:59:00Z', 'Asia/Kolkata'), 'overdue');
});

test('the next midnight is the first instant of another date', () => {
  const zones = fc.constantFrom('Asia/Kolkata', 'Europe/London', 'America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago');
  const clockChanges = fc.constantFrom('2027-03-13', '2027-03-27', '2027-04-03', '2027-09-04', '2027-10-30').map(Date.parse);
  holdsFor(zones, clockChanges, fc.integer({ min: 0, max: 48 * 60 }), (zone, day, minutes) => {
    const dateAt = (time) => new Date(time).toLocaleDateString('en-CA', { timeZone: zone });
    const now = day + minutes * 60000;
    const midnight = nextMidnight(now, zone);
    assert.equal(localDate(now, zone), dateAt(now));
    assert.equal(dateAt(midnight - 1), dateAt(now));
    assert.notEqual(dateAt(midnight), dateAt(now));
  });
});

test('tomorrow at nine follows a clock change', () => {
  assert.equal(daysLaterAt('2027-03-27T15:00:00Z', 1, 9).toISOString(), '2027-03-28T08:00:00.000Z');
});
