import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDocument } from './support/documents.js';
import { addApplication, addEntry, addLead, addNote, addTask, inDays } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const refresh = (lead, body) => as.counsellor.must.post(`/leads/${lead.id}/snapshot`, body);
const fileOf = (lead) => as.counsellor.must.get(`/leads/${lead.id}`);
const titlesOf = ({ next_actions }) => next_actions.map(({ title }) => title);

test('a snapshot gives the stage, the missing documents, the last contact and the next actions, and the file carries it', async () => {
  const lead = await addLead(as.counsellor, { level: 'bachelor' });
  const application = await addApplication(as.counsellor, lead, { stage: 'offer_conditional' });
  await as.counsellor.must.post(`/applications/${application.id}/requirements`, { title: 'Pay the deposit', due_on: '2020-03-01' });
  await addDocument(as.counsellor, lead, { kind: 'passport' });
  await addEntry(as.counsellor, lead, { at: '2020-01-11T19:00:00Z' });

  const snapshot = await refresh(lead, { tz: 'Asia/Kolkata' });
  assert.deepEqual(snapshot.summary.split('\n'), [
    'Stage: conditional offer at Northmoor University.',
    'Missing documents: transcript, test score, statement of purpose.',
    'Last contact: incoming message on 12 Jan 2020.',
  ]);
  assert.deepEqual(titlesOf(snapshot), [
    'Pay the deposit (Northmoor University, due 1 Mar 2020)',
    'Reply to the last message',
    'Ask for: transcript, test score, statement of purpose',
  ]);
  assert.equal(snapshot.lead_id, lead.id);
  assert.deepEqual((await fileOf(lead)).snapshot, snapshot);
  assert.deepEqual(await as.manager.must.get(`/leads/${lead.id}/snapshot`), snapshot);
});

test('reading gives a snapshot before any was made, and stores nothing', async () => {
  const lead = await addLead(as.counsellor);
  const snapshot = await as.counsellor.must.get(`/leads/${lead.id}/snapshot`);
  assert.deepEqual([snapshot.lead_id, titlesOf(snapshot)[0]], [lead.id, 'Make first contact']);
  assert.equal((await fileOf(lead)).snapshot, null);
});

test('a next action that is an open task is not offered again', async () => {
  const lead = await addLead(as.counsellor);
  const task = await addTask(as.counsellor, lead, { title: 'make first contact.' });
  assert.ok(!titlesOf(await refresh(lead)).includes('Make first contact'));
  await as.counsellor.must.delete(`/tasks/${task.id}`);
  assert.ok(titlesOf(await refresh(lead)).includes('Make first contact'));
});

test('saving it, making tasks of it and a lapsing score leave the file unchanged', async () => {
  const lead = await addLead(as.counsellor);
  await addEntry(as.counsellor, lead);
  const before = await fileOf(lead);
  await addTask(as.counsellor, lead, { title: titlesOf(await refresh(lead))[0] });
  as.workspace.setClock(inDays(20));
  await as.workspace.runJobs();

  const after = await fileOf(lead);
  assert.deepEqual([before.engagement_score, after.engagement_score], [40, 0]);
  assert.equal(after.last_activity_at, before.last_activity_at);
  assert.equal(after.snapshot.file_changed, false);
});

test('every other kind of work marks it as made before a change', async () => {
  const lead = await addLead(as.counsellor);
  const [task, application, document] = [
    await addTask(as.counsellor, lead),
    await addApplication(as.counsellor, lead),
    await addDocument(as.counsellor, lead),
  ];
  const { must } = as.counsellor;
  const changes = {
    profile: () => must.patch(`/leads/${lead.id}`, { level: 'master' }),
    status: () => must.post(`/leads/${lead.id}/status`, { status: 'qualified' }),
    note: () => addNote(as.counsellor, lead),
    'an earlier call': () => addEntry(as.counsellor, lead, { at: inDays(-30) }),
    'a completed task': () => must.patch(`/tasks/${task.id}`, { done: true }),
    stage: () => must.post(`/applications/${application.id}/stage-events`, { to_stage: 'submitted' }),
    requirement: () => must.post(`/applications/${application.id}/requirements`, { title: 'Deposit' }),
    document: () => must.patch(`/documents/${document.id}`, { status: 'verified' }),
  };
  for (const [name, change] of Object.entries(changes)) {
    assert.equal((await refresh(lead)).file_changed, false, name);
    await change();
    assert.equal((await fileOf(lead)).snapshot.file_changed, true, name);
  }
});

test('a removed lead has no snapshot', async () => {
  const lead = await addLead(as.counsellor);
  await as.counsellor.must.delete(`/leads/${lead.id}`);
  await assertRefused(as.counsellor.post(`/leads/${lead.id}/snapshot`), 'removed');
});
