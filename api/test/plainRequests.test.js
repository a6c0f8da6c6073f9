import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inputsOf } from '../../scripts/openapi/describe.js';
import { routes } from '../src/controllers/index.js';
import { addDocument } from './support/documents.js';
import { addApplication, addEntry, addLead, addNote, addTask } from './support/records.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

// Requests as a client that is not our app would write them.

const as = sampleSuite();

test('a time is the same instant in each ISO 8601 spelling with an offset, and is refused without one', async () => {
  const spellings = ['04:30Z', '10:00+05:30', '10:00:00+0530', '09:30:00+05', '01:00-03:30', '04:30:00.000123+00:00'];
  for (const time of spellings) {
    assert.equal((await addTask(as.colleague, null, { due_at: `2027-01-12T${time}` })).due_at, '2027-01-12T04:30:00.000Z', time);
  }
  for (const due_at of ['2027-01-12T04:30', '2027-01-12', '2027-02-30T04:30Z', '2027-01-12T04:30+5', '2199-12-31T23:00-05:00', 5]) {
    await assertRefused(as.colleague.post('/tasks', { title: 'Call', due_at }), 'invalid', 'due_at');
  }
});

test('a zone may be an offset, and its plus need not be escaped', async () => {
  as.workspace.setClock('2027-01-11T19:00Z');
  const { id } = await addTask(as.newcomer, null, { due_at: '2027-01-12T04:30Z' });
  const today = async (tz) => idsOf(await as.newcomer.must.get(`/tasks?group=today&tz=${tz}`));
  for (const tz of ['+05:30', '%2B05:30', '+0530', 'UTC+05:30', '-05:00', 'Etc/GMT+5']) assert.deepEqual(await today(tz), [id], tz);
  for (const tz of ['Z', '+04:45', '-04']) assert.deepEqual(await today(tz), [], tz);
  await assertRefused(as.newcomer.get('/home?tz=+25:00'), 'invalid', 'tz');
  await as.newcomer.must.get('/notifications?since=2027-01-12T10:00:00+05:30');
});

test('a query field left blank is as good as absent', async () => {
  for (const route of routes.filter(({ query, path }) => query && !path.includes(':id'))) {
    const client = route.access === 'counsel' ? as.counsellor : as.admin;
    const blanks = Object.keys(inputsOf(route).query.properties).map((field) => `${field}=`);
    const [bare, blank] = [await client.get(route.path), await client.get(`${route.path}?${blanks.join('&')}`)];
    assert.deepEqual([blank.status, blank.fields], [bare.status, bare.fields], route.path);
  }
});

test('an edit may send the whole record back, but not with another value for a fixed field', async () => {
  const { counsellor, institution, admin } = as;
  const lead = await addLead(counsellor);
  const application = await addApplication(counsellor, lead);
  const shared = await institution.must.post('/notes', { application_id: application.id, body: 'Received' });
  const organisation = await admin.must.post('/organisations', { name: 'Invented Agency', type: 'agency' });
  const edits = [
    [counsellor, '/leads', lead, 'city', { status: 'qualified' }],
    [counsellor, '/applications', application, 'programme', { stage: 'submitted' }],
    [counsellor, '/tasks', await addTask(counsellor, lead), 'title', { assignee_id: as.senior.id }],
    [counsellor, '/notes', await addNote(counsellor, lead), 'body', { application_id: application.id }],
    [institution, '/notes', shared, 'body', { application_id: null }],
    [counsellor, '/conversation-entries', await addEntry(counsellor, lead), 'body', { lead_id: application.id }],
    [counsellor, '/documents', await addDocument(counsellor, lead), 'name', { mime: 'text/html' }],
    [admin, '/organisations', organisation, 'name', { type: 'operator' }],
    [admin, '/accounts', as.pending.user, 'full_name', { email: 'other@example.com' }],
    [admin, '/accounts', as.senior.user, 'full_name', { status: 'pending' }],
    [as.colleague, '/me', as.colleague.user, 'full_name', { permissions: ['org_leads'] }],
  ];
  for (const [client, resource, record, field, fixed] of edits) {
    const path = resource === '/me' ? resource : `${resource}/${record.id}`;
    const edit = { ...record, [field]: 'Changed', was: null };
    await assertRefused(client.patch(path, { ...edit, ...fixed }), 'invalid', Object.keys(fixed)[0]);
    assert.equal((await client.must.patch(path, edit))[field], 'Changed', path);
  }
});

test('a create does not pass over a field that says where the record goes, or that it is done', async () => {
  const [lead, other] = [await addLead(as.counsellor), await addLead(as.counsellor)];
  const note = { application_id: (await addApplication(as.counsellor, lead)).id, body: 'Shared' };
  await assertRefused(as.counsellor.post('/notes', { ...note, lead_id: other.id }), 'invalid', 'application_id');
  await as.counsellor.must.post('/notes', { ...note, lead_id: lead.id });

  const task = { title: 'Call', due_at: '2027-01-12T04:30Z', assignee_id: as.counsellor.id };
  await assertRefused(as.manager.post('/tasks', task), 'invalid', 'assignee_id');
  const made = await as.manager.must.post('/tasks', { ...task, lead_id: lead.id, done: true });
  assert.deepEqual([made.assignee_id, made.done], [as.counsellor.id, true]);
});

test('a support request needs only its text, and an empty edit marks its notification as read', async () => {
  assert.equal((await as.senior.must.post('/support-requests', { body: 'Help' })).message, 'Help');
  const [{ id }] = await as.admin.must.get('/notifications');
  assert.equal((await as.admin.must.patch(`/notifications/${id}`)).read, true);
});
