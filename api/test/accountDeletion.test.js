import assert from 'node:assert/strict';
import { test } from 'node:test';
import { issueLink } from '../src/domain/access/links.js';
import { addDocument } from './support/documents.js';
import { addApplication, addEntry, addLead, addNote, addTask, inDays } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';
import { tablesHolding } from './support/tables.js';

const as = sampleSuite();

const logIn = ({ user }) => as.workspace.signedOut.post('/auth/login', { email: user.email, password: as.workspace.password, portal: user.role });
const usePasswordLink = (link) =>
  as.workspace.signedOut.post('/auth/password', { token: new URL(link).searchParams.get('token'), password: 'a long password' });

test('deletion ends every session and link at once, and cannot be undone', async () => {
  const otherPhone = await as.workspace.signIn('institution2');
  const link = await issueLink(as.institution2.id, 'reset');
  assert.equal((await as.institution2.must.delete('/me')).status, 'deletion_requested');

  for (const client of [as.institution2, otherPhone]) await assertRefused(client.get('/me'), 'signed_out');
  await assertRefused(logIn(as.institution2), 'inactive');
  await assertRefused(usePasswordLink(link), 'invalid', 'token');
  await assertRefused(as.admin.patch(`/accounts/${as.institution2.id}`, { status: 'active' }), 'not_allowed');
});

test("open tasks on a colleague's student go back to that colleague", async () => {
  const task = await addTask(as.senior, await addLead(as.counsellor));
  await as.senior.must.delete('/me');
  assert.equal((await as.counsellor.must.get(`/tasks/${task.id}`)).assignee_id, as.counsellor.id);
});

test('30 days on, the name and email are in no table, and what the person wrote reads "Former user"', async () => {
  const leaver = as.colleague;
  const name = "Quill O'Zzyzx (Jr.)";
  await leaver.must.patch('/me', { full_name: name });
  await logIn(leaver);
  const lead = await addLead(leaver);
  await addNote(leaver, lead);
  await addEntry(leaver, lead);
  await addDocument(leaver, lead);
  await addApplication(leaver, lead);
  await addTask(leaver, null, { title: 'Zzprivate errand', remind_at: inDays(1) });
  await leaver.must.post('/support-requests', { subject: 'Zzprivate', message: `I am ${name}, ${leaver.user.email}` });
  await as.manager.must.post('/leads/reassign', { owner_id: leaver.id, lead_ids: [(await addLead(as.counsellor)).id] });

  // A colleague typed the name into titles that a reminder and a snapshot repeated, and has since removed them.
  const other = await addLead(as.counsellor);
  const task = await addTask(as.counsellor, other, { title: `Ask ${name} about fees`, remind_at: inDays(1) });
  const application = await addApplication(as.counsellor, other);
  const requirement = await as.counsellor.must.post(`/applications/${application.id}/requirements`, {
    title: `Letter from ${name}`,
    due_on: '2020-01-01',
  });
  await as.counsellor.must.post(`/leads/${other.id}/snapshot`);
  as.workspace.setClock(inDays(2));
  await as.workspace.runJobs();
  await as.counsellor.must.patch(`/tasks/${task.id}`, { title: 'Ask about fees' });
  await as.counsellor.must.delete(`/requirements/${requirement.id}`);

  await leaver.must.delete('/me');
  await as.workspace.runJobs();
  assert.deepEqual(await tablesHolding('Zzyzx'), ['notifications', 'snapshots', 'support_requests', 'users']);

  // With no score left to lapse, only the erasure can tell phones to fetch the file again.
  as.workspace.setClock(inDays(20));
  await as.workspace.runJobs();
  const saved = await as.admin.must.get(`/leads/${lead.id}`);

  as.workspace.setClock(inDays(10));
  await as.workspace.runJobs();
  for (const text of ['Zzyzx', 'Rohan', leaver.user.email, 'Zzprivate']) assert.deepEqual(await tablesHolding(text), [], text);
  await assertRefused(logIn(leaver), 'bad_credentials');

  const { admin, counsellor } = await as.workspace.signInAll('admin', 'counsellor');
  const file = await admin.must.get(`/leads/${lead.id}`);
  assert.ok(file.revision > saved.revision);
  const authors = [file.owner_name, file.notes[0].author_name, file.conversation[0].author_name, file.documents[0].uploaded_by_name];
  assert.deepEqual([...authors, file.applications[0].stage_events[0].by_user_name], Array(5).fill('Former user'));
  const trail = await admin.all(`/audit-events?actor_id=${leaver.id}`);
  assert.deepEqual([...new Set(trail.map(({ actor_name }) => actor_name))], ['Former user']);
  assert.ok((await admin.all('/notifications')).every(({ kind }) => kind !== 'support_request'));
  assert.ok((await counsellor.all('/notifications')).some(({ title }) => title === 'Ask Former user about fees'));
  assert.equal(counsellor.user.full_name, 'Meera Krishnan');
});

test("an admin's invitations go with them, and the last operator admin must stay, even when two leave together", async () => {
  const operators = Object.values(await as.workspace.signInAll('admin', 'accounts'));
  const invite = (admin, index) =>
    admin.must.post('/accounts', {
      email: `invited${index}@example.test`,
      full_name: 'Invited',
      role: 'counsellor',
      org_id: as.counsellor.user.org_id,
    });
  const invitations = await Promise.all(operators.map(invite));

  const answers = await Promise.all(operators.map((admin) => admin.delete('/me')));
  assert.deepEqual(answers.map(({ code }) => code ?? 'deleted').sort(), ['deleted', 'not_allowed']);
  await assertRefused(usePasswordLink(invitations[answers.findIndex(({ ok }) => ok)].invitation_url), 'invalid', 'token');
});
