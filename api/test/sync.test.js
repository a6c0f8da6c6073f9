import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { rows, sql } from '../src/db/query.js';
import { addApplication, addEntry, addLead, addNote, addTask } from './support/records.js';
import { startWorkspace } from './support/workspace.js';

let workspace, counsellor, colleague, newcomer;

before(async () => {
  workspace = await startWorkspace();
  ({ counsellor, colleague, newcomer } = await workspace.signInAll('counsellor', 'colleague', 'newcomer'));
});
after(() => workspace.stop());

const manifestOf = (client) => client.must.get('/sync/manifest');
const revisionOf = async (client, lead) => (await manifestOf(client)).leads.find(({ id }) => id === lead.id)?.revision;

test('the manifest lists every lead she sees that is not lost, converted ones too, most recently active first', async () => {
  const listed = await counsellor.all('/leads');
  assert.ok(['lost', 'converted'].every((status) => listed.some((lead) => lead.status === status)));
  assert.deepEqual(
    (await manifestOf(counsellor)).leads.map(({ id }) => id),
    listed.filter(({ status }) => status !== 'lost').map(({ id }) => id)
  );
});

test('every kind of change to a file changes its revision, and no other', async () => {
  const [lead, other] = [await addLead(counsellor), await addLead(counsellor)];
  const [task, note, application] = [await addTask(counsellor, lead), await addNote(counsellor, lead), await addApplication(counsellor, lead)];
  const changes = {
    edit: () => counsellor.must.patch(`/leads/${lead.id}`, { city: 'Pune' }),
    status: () => counsellor.must.post(`/leads/${lead.id}/status`, { status: 'qualified' }),
    entry: () => addEntry(counsellor, lead),
    'task edit': () => counsellor.must.patch(`/tasks/${task.id}`, { title: 'Changed' }),
    'note deletion': () => counsellor.must.delete(`/notes/${note.id}`),
    stage: () => counsellor.must.post(`/applications/${application.id}/stage-events`, { to_stage: 'submitted' }),
    requirement: () => counsellor.must.post(`/applications/${application.id}/requirements`, { title: 'Deposit' }),
  };
  for (const [name, change] of Object.entries(changes)) {
    const earlier = await revisionOf(counsellor, lead);
    await change();
    assert.notEqual(await revisionOf(counsellor, lead), earlier, name);
  }
  assert.equal(await revisionOf(counsellor, other), other.revision);
});

test('a lead that is handed over leaves the manifest, the files and the tasks', async () => {
  const lead = await addLead(counsellor);
  const task = await addTask(counsellor, lead);
  await rows(sql`update leads set owner_id = ${colleague.id} where id = ${lead.id}`);
  assert.equal(await revisionOf(counsellor, lead), undefined);
  assert.deepEqual(await counsellor.must.get(`/sync/files?ids=${lead.id}`), []);
  assert.ok(!(await counsellor.must.get('/sync/tasks')).tasks.some(({ id }) => id === task.id));
  assert.ok(await revisionOf(colleague, lead));
});

test('a batch holds the same files as their own route, with more of a long history', async () => {
  const [short, long] = [await addLead(counsellor), await addLead(counsellor)];
  for (let count = 0; count < 35; count += 1) await addNote(counsellor, long);
  const files = await counsellor.must.get(`/sync/files?ids=${short.id},${long.id},${randomUUID()}`);
  assert.equal(files.length, 2);
  assert.deepEqual(
    files.find(({ id }) => id === short.id),
    await counsellor.must.get(`/leads/${short.id}`)
  );
  assert.equal(files.find(({ id }) => id === long.id).notes.length, 35);
});

test("the tasks' revision changes with a private task, and only then", async () => {
  const { tasks_revision } = await manifestOf(counsellor);
  await addTask(colleague, null);
  assert.equal((await counsellor.must.get('/sync/tasks')).revision, tasks_revision);
  await addTask(counsellor, null);
  assert.notEqual((await manifestOf(counsellor)).tasks_revision, tasks_revision);
});

test('a bad or oversized list of ids is refused by name', async () => {
  for (const query of ['', 'ids=', 'ids=nonsense', `ids=${Array.from({ length: 101 }, () => randomUUID())}`]) {
    const { status, fields } = await counsellor.get(`/sync/files?${query}`);
    assert.equal(status, 400, query);
    assert.match(Object.keys(fields)[0], /^ids/);
  }
});

test('the manifest stops at the 1,000 most recently active', async () => {
  const newest = await addLead(newcomer);
  await rows(sql`insert into leads (id, org_id, owner_id, first_name, phone, search_text, name_key, created_at)
    select gen_random_uuid(), org_id, owner_id, first_name, phone, search_text, name_key, created_at - n * interval '1 hour'
    from leads, generate_series(1, 1005) n where id = ${newest.id}`);
  const { leads } = await manifestOf(newcomer);
  assert.equal(leads.length, 1000);
  assert.equal(leads[0].id, newest.id);
});
