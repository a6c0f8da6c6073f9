import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addApplication, addLead, addTask, inDays } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const as = sampleSuite();

/** For each create: its path, its body, and where the record is deleted. */
const CREATES = {
  lead: () => ['/leads', { first_name: 'Once', email: 'once@example.com' }],
  note: ({ lead_id }) => ['/notes', { lead_id, body: 'Once' }],
  task: ({ lead_id }) => ['/tasks', { lead_id, title: 'Once', due_at: inDays(1) }],
  'task without a lead': () => ['/tasks', { title: 'Once', due_at: inDays(1) }],
  entry: ({ lead_id }) => ['/conversation-entries', { lead_id, channel: 'call', direction: 'in', body: 'Once' }],
  application: ({ lead_id, institution_id }) => ['/applications', { lead_id, institution_id }],
  requirement: ({ id }) => [`/applications/${id}/requirements`, { title: 'Once' }, '/requirements'],
  'stage event': ({ id }) => [`/applications/${id}/stage-events`, { from_stage: 'draft', to_stage: 'submitted' }, null],
};

for (const [kind, describe] of Object.entries(CREATES)) {
  test(`one ${kind} comes of repeats, answers only its creator, and stays deleted`, async () => {
    const [path, fields, deleteAt = path] = describe(await addApplication(as.counsellor, await addLead(as.counsellor)));
    const body = { ...fields, id: randomUUID() };
    const answers = await Promise.all([1, 2, 3, 4].map(() => as.counsellor.post(path, body)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 201]);
    for (const { data } of answers) assert.deepEqual(data, { ...answers[0].data, id: body.id });

    await assertRefused(as.senior.post(path, body), 'conflict');
    if (!deleteAt) return;
    await as.counsellor.must.delete(`${deleteAt}/${body.id}`);
    await assertRefused(as.counsellor.post(path, body), 'removed');
  });
}

test('a refused create leaves its id free for the mended one', async () => {
  const id = randomUUID();
  await assertRefused(as.counsellor.post('/leads', { id, first_name: 'Asha', phone: '1' }), 'invalid', 'phone');
  assert.equal((await addLead(as.counsellor, { id })).id, id);
});

test('an id in use is refused for another kind of record, and for a record that the server made', async () => {
  const [sampleLead] = await as.colleague.all('/leads');
  const task = await addTask(as.counsellor);
  for (const { id } of [sampleLead, task])
    await assertRefused(as.counsellor.post('/leads', { id, first_name: 'A', email: 'a@example.com' }), 'conflict');
});

test('a repeat is answered though its reminder has since passed', async () => {
  const fields = { id: randomUUID(), remind_at: inDays(1) };
  const task = await addTask(as.counsellor, null, fields);
  as.workspace.setClock(inDays(2));
  assert.deepEqual(await addTask(as.counsellor, null, fields), task);
});
