import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENDED_STAGES, LEAD_STATUSES, STAGES } from '#rules';
import { rows, sql } from '../src/db/query.js';
import { documentForm } from './support/documents.js';
import { brokenRules } from './support/invariants.js';
import { addApplication, addLead, addTask } from './support/records.js';
import { sampleSuite } from './support/suite.js';

// On PostgreSQL these requests really overlap, each on a connection of its own.

const as = sampleSuite();

const ORDER = ['new', 'contacted', 'qualified', 'converted'];
const mayMove = (from, to) => (from === 'lost' ? to === 'contacted' : to === 'lost' || ORDER.indexOf(to) > ORDER.indexOf(from));

const write = fc.oneof(
  fc.constantFrom(...LEAD_STATUSES).map((status) => (client, file) => client.post(`/leads/${file.lead.id}/status`, { status })),
  fc.constantFrom(...STAGES).map((to_stage) => (client, file) => client.post(`/applications/${file.application.id}/stage-events`, { to_stage })),
  fc.tuple(fc.nat(1), fc.boolean()).map(
    ([index, done]) =>
      (client, file) =>
        client.patch(`/tasks/${file.tasks[index].id}`, { done })
  ),
  fc.constantFrom(
    (client, file) => client.post('/conversation-entries', { lead_id: file.lead.id, channel: 'message', direction: 'in', body: 'Hello' }),
    (client, file) => client.post('/documents', documentForm(file.lead)),
    (client, file) => client.delete(`/applications/${file.application.id}`)
  )
);

async function newFile() {
  const lead = await addLead(as.counsellor);
  return {
    lead,
    application: await addApplication(as.counsellor, lead),
    tasks: [await addTask(as.counsellor, lead), await addTask(as.counsellor, lead)],
  };
}

/** Events of one millisecond have no order, so this looks for some order of the moves that is allowed and ends at `last`. */
const someOrderEndsAt = (from, moves, last) =>
  moves.length
    ? moves.some((move, index) => move.from === from && mayMove(from, move.to) && someOrderEndsAt(move.to, moves.toSpliced(index, 1), last))
    : from === last;

test('writes to one lead at the same moment keep the score, status and stage rules true', async () => {
  for (const writes of fc.sample(fc.array(write, { minLength: 4, maxLength: 14, size: 'max' }), { seed: 8, numRuns: 15 })) {
    const file = await newFile();
    const answers = await Promise.all(writes.map((send, index) => send(index % 2 ? as.counsellor : as.senior, file)));
    for (const answer of answers) assert.ok(answer.ok || [409, 410].includes(answer.status), JSON.stringify(answer));
    assert.deepEqual(await brokenRules(), []);

    const moves = await rows(
      sql`select details->>'from' as from, details->>'to' as to from lead_events where lead_id = ${file.lead.id} and kind = 'status'`
    );
    const { status } = await as.counsellor.must.get(`/leads/${file.lead.id}`);
    assert.ok(someOrderEndsAt('new', moves, status), JSON.stringify({ moves, status }));
    assert.deepEqual(
      await rows(sql`select id from stage_events where application_id = ${file.application.id} and from_stage = any(${ENDED_STAGES})`),
      []
    );
  }
});

test('of converting a lead and deleting its last application at the same moment, only one succeeds', async () => {
  for (let round = 0; round < 10; round++) {
    const lead = await addLead(as.counsellor);
    const application = await addApplication(as.counsellor, lead);
    const answers = await Promise.all([
      as.counsellor.post(`/leads/${lead.id}/status`, { status: 'converted' }),
      as.senior.delete(`/applications/${application.id}`),
    ]);
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  }
});
