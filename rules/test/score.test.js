import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, LEAD_STATUSES, scoreLead } from '../src/index.js';
import { holdsFor } from './support.js';

const NOW = Date.parse('2027-01-11T12:00:00Z');
const pastTime = fc.integer({ min: 0, max: 20 * 24 }).map((hours) => NOW - hours * 3600000);
const times = fc.array(pastTime, { maxLength: 5 });
const leads = fc.record({
  status: fc.constantFrom(...LEAD_STATUSES),
  last_activity_at: fc.option(pastTime),
  score_inputs: fc.record({ inbound: times, upload: times, completed: times }),
});

test('the score is the published formula', () => {
  holdsFor(leads, (lead) => {
    const recent = (signal) => lead.score_inputs[signal].filter((time) => NOW - time < 14 * DAY_MS).length;
    const expected =
      30 * Math.min(2, recent('inbound')) +
      (recent('upload') ? 20 : 0) +
      (lead.status === 'qualified' ? 20 : 0) +
      Math.min(20, 10 * recent('completed')) +
      (lead.last_activity_at && NOW - lead.last_activity_at < 3 * DAY_MS ? 10 : 0);
    assert.equal(scoreLead(lead, NOW).score, Math.min(100, expected));
  });
});

test('signals hold until the lapse, and change at it', () => {
  holdsFor(leads, (lead) => {
    const { signals, lapses_at } = scoreLead(lead, NOW);
    assert.deepEqual(scoreLead(lead, lapses_at ? lapses_at - 1 : NOW + 99 * DAY_MS).signals, signals);
    if (lapses_at) assert.notDeepEqual(scoreLead(lead, lapses_at).signals, signals);
  });
});
