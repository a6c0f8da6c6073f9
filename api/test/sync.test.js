import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { rows, sql } from '../src/db/query.js';
import { addApplication, addEntry, addLead, addNote, addTask } from './support/records.js';
import { sampleSuite } from './support/suite.js';

const as = sampleSuite();

const manifestOf = (client) => client.must.get('/sync/manifest');
const revisionOf = async (client, lead) => (await manifestOf(client)).leads.find(({ id }) => id === lead.id)?.revision;

test('the manifest lists every lead she sees that is not lost, converted ones too, most recently active first', async () => {
  const listed = await as.counsellor.all('/leads');
  assert.ok(['lost', 'converted'].every((status) => listed.some((lead) => lead.status === status)));
  assert.deepEqual(
    (await manifestOf(as.counsellor)).leads.map(({ id }) => id),
    listed.filter(({ status }) => status !== 'lost').map(({ id }) => id)
  );
});

test('every kind of change to a file changes its revision, and no other', async () => {
  const [lead, other] = [await addLead(as.counsellor), await addLead(as.counsellor)];
  const [task, note, application] = [
    await addTask(as.counsellor, lead),
    await addNote(as.counsellor, lead),
    await addApplication(as.counsellor, lead),
  ];
  const changes = {
    edit: () => as.counsellor.must.patch(`/leads/${lead.id}`, { city: 'Pune' }),
    status: () => as.counsellor.must.post(`/leads/${lead.id}/status`, { status: 'qualified' }),
    entry: () => addEntry(as.counsellor, lead),
    'task edit': () => as.counsellor.must.patch(`/tasks/${task.id}`, { title: 'Changed' }),
    'note deletion': () => as.counsellor.must.delete(`/notes/${note.id}`),
    stage: () => as.counsellor.must.post(`/applications/${application.id}/stage-events`, { to_stage: 'submitted' }),
    requirement: () => as.counsellor.must.post(`/applications/${application.id}/requirements`, { title: 'Deposit' }),
  };
  for (const [name, change] of Object.entries(changes)) {
    const earlier = await revisionOf(as.counsellor, lead);
    await change();
    assert.notEqual(await revisionOf(as.counsellor, lead), earlier, name);
  }
  assert.equal(await revisionOf(as.counsellor, other), other.revision);
});

test('a lead that is handed over leaves the manifest, the files and the tasks', async () => {
  const lead = await addLead(as.counsellor);
  const task = await addTask(as.counsellor, lead);
  await rows(sql`update leads set owner_id = ${as.colleague.id} where id = ${lead.id}`);
  assert.equal(await revisionOf(as.counsellor, lead), undefined);
  assert.deepEqual(await as.counsellor.must.get(`/sync/files?ids=${lead.id}`), []);
  assert.ok(!(await as.counsellor.must.get('/sync/tasks')).tasks.some(({ id }) => id === task.id));
  assert.ok(await revisionOf(as.colleague, lead));
});

test('a batch holds the same files as their own route, with more of a long history', async () => {
  const [short, long] = [await addLead(as.counsellor), await addLead(as.counsellor)];
  for (let count = 0; count < 35; count += 1) await addNote(as.counsellor, long);
  const files = await as.counsellor.must.get(`/sync/files?ids=${short.id},${long.id},${randomUUID()}`);
  assert.equal(files.length, 2);
  assert.deepEqual(
    files.find(({ id }) => id === short.id),
    await as.counsellor.must.get(`/leads/${short.id}`)
  );
  assert.equal(files.find(({ id }) => id === long.id).notes.length, 35);
});

test("the tasks' revision changes with a private task, and only then", async () => {
  const { tasks_revision } = await manifestOf(as.counsellor);
  await addTask(as.colleague, null);
  assert.equal((await as.counsellor.must.get('/sync/tasks')).revision, tasks_revision);
  await addTask(as.counsellor, null);
  assert.notEqual((await manifestOf(as.counsellor)).tasks_revision, tasks_revision);
});

test('an unchanged manifest is not sent again', async () => {
  const path = `/sync/manifest?unless=${(await manifestOf(as.counsellor)).digest}`;
  assert.equal(await as.counsellor.must.get(path), null);
  const lead = await addLead(as.counsellor);
  assert.equal((await as.counsellor.must.get(path)).leads[0].id, lead.id);
});

test('a bad or oversized list of ids is refused by name', async () => {
  for (const query of ['', 'ids=', 'ids=nonsense', `ids=${Array.from({ length: 101 }, () => randomUUID())}`]) {
    const { status, fields } = await as.counsellor.get(`/sync/files?${query}`);
    assert.equal(status, 400, query);
    assert.match(Object.keys(fields)[0], /^ids/);
  }
});

test('the manifest stops at the 1,000 most recently active', async () => {
  const newest = await addLead(as.newcomer);
  await rows(sql`insert into leads (id, org_id, owner_id, first_name, phone, search_text, name_key, created_at)
    select gen_random_uuid(), org_id, owner_id, first_name, phone, search_text, name_key, created_at - n * interval '1 hour'
    from leads, generate_series(1, 1005) n where id = ${newest.id}`);
  const { leads } = await manifestOf(as.newcomer);
  assert.equal(leads.length, 1000);
  assert.equal(leads[0].id, newest.id);
});
