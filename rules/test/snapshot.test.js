import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { builtInSnapshot, DOCUMENT_KINDS, DOCUMENT_STATUSES, LEAD_STATUSES, LEVELS, snapshotFacts, STAGES, taskSchema } from '../src/index.js';
import { holdsFor } from './support.js';

const NOW = '2027-03-10T12:00:00Z';

const name = fc.oneof(fc.constant('Northmoor'), fc.constant('😀'.repeat(100)));
const date = fc.constantFrom(null, '2026-01-01', '2027-03-12', '2030-01-01');
const time = fc.constantFrom('2026-01-01T00:00:00Z', NOW);
const few = (shape) => fc.array(fc.record(shape), { maxLength: 5 });
const anyFile = fc.record({
  status: fc.constantFrom(...LEAD_STATUSES),
  level: fc.constantFrom(null, ...LEVELS),
  applications: few({
    institution_name: name,
    stage: fc.constantFrom(...STAGES),
    stage_changed_at: time,
    requirements: few({ title: name, due_on: date, met: fc.boolean() }),
  }),
  documents: few({ kind: fc.constantFrom(...DOCUMENT_KINDS), status: fc.constantFrom(...DOCUMENT_STATUSES), expires_on: date }),
  conversation: few({ channel: fc.constantFrom('call', 'message'), direction: fc.constantFrom('in', 'out'), at: time }),
});

const snapshotOf = (file, tasks = []) => builtInSnapshot(snapshotFacts(file, NOW, 'UTC'), tasks);
const titlesOf = ({ next_actions }) => next_actions.map(({ title }) => title);

test('any file gets a whole summary and one to three different actions, each fit to be a task', () => {
  holdsFor(anyFile, (file) => {
    const snapshot = snapshotOf(file);
    const titles = titlesOf(snapshot);
    assert.match(snapshot.summary, /^Stage: .+\nMissing documents: .+\nLast contact: .+$/);
    assert.doesNotMatch([snapshot.summary, ...titles].join(), /undefined|null|_/);
    assert.ok(titles.length >= 1 && titles.length <= 3);
    assert.equal(new Set(titles).size, titles.length);
    for (const title of titles) assert.equal(taskSchema.parse({ title, due_at: NOW }).title, title);
  });
});

test('an action is not offered while it is an open task, and is again once that is done', () => {
  holdsFor(anyFile, (file) => {
    const offered = titlesOf(snapshotOf(file));
    const asTasks = (done) => offered.map((title) => ({ title, done }));
    assert.ok(titlesOf(snapshotOf(file, asTasks(false))).every((title) => !offered.includes(title)));
    assert.deepEqual(titlesOf(snapshotOf(file, asTasks(true))), offered);
  });
});
