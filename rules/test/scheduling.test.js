import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dueChoices, millis, rescheduled, shiftDate, localDate, taskGroup } from '../src/index.js';
import { holdsFor } from './support.js';

process.env.TZ = 'Europe/London';

const MINUTE_MS = 60_000;
const iso = (time) => new Date(time).toISOString();
const aroundClockChanges = fc
  .tuple(fc.constantFrom('2027-03-26', '2027-10-29').map(Date.parse), fc.integer({ min: 0, max: 72 * 60 }))
  .map(([day, minutes]) => day + minutes * MINUTE_MS);

test('tomorrow is nine on the wall clock, across a clock change', () => {
  assert.equal(dueChoices('2027-03-27T12:00:00Z').tomorrow, '2027-03-28T08:00:00.000Z');
});

test('a moved task keeps its time of day', () => {
  assert.equal(dueChoices('2027-03-27T12:00:00Z', '2027-03-20T15:30:00Z').tomorrow, '2027-03-28T14:30:00.000Z');
});

test('later today is offered only while there is time for it', () => {
  assert.equal(dueChoices('2027-01-11T21:59:00Z').later, '2027-01-11T23:00:00.000Z');
  assert.equal(dueChoices('2027-01-11T22:00:00Z').later, undefined);
});

test('each quick choice lands on the day that it names, and never in the past', () => {
  holdsFor(aroundClockChanges, fc.option(aroundClockChanges), (now, likeTime) => {
    const { later, tomorrow, threeDays, week } = dueChoices(now, likeTime);
    if (later) assert.equal(taskGroup({ due_at: later }, now), 'today');
    assert.deepEqual(
      [tomorrow, threeDays, week].map((time) => localDate(time)),
      [1, 3, 7].map((days) => shiftDate(localDate(now), days, 'day'))
    );
  });
});

test('a reminder moves with its task, and still rings when its usual notice is too long', () => {
  const minutes = fc.integer({ min: 0, max: 3000 }).map((count) => count * MINUTE_MS);
  holdsFor(aroundClockChanges, aroundClockChanges, minutes, minutes, (now, due, notice, ahead) => {
    const dueAt = iso(now + ahead + 1);
    const moved = rescheduled({ due_at: iso(due), remind_at: iso(due - notice) }, dueAt, now);
    assert.equal(moved.due_at, dueAt);
    assert.equal(millis(dueAt) - millis(moved.remind_at), notice <= ahead ? notice : 0);
  });
});

test('moving a task gives it no reminder that it lacked, and none in the past', () => {
  const now = '2027-01-11T12:00:00Z';
  assert.equal(rescheduled({ due_at: now, remind_at: null }, '2027-01-12T12:00:00Z', now).remind_at, null);
  assert.equal(rescheduled({ due_at: now, remind_at: now }, '2027-01-11T11:00:00Z', now).remind_at, null);
});
