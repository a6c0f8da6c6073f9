import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { issueLink } from '../src/domain/access/links.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const NEW_PASSWORD = 'a brand new password';
const logIn = ({ user }, password) => as.workspace.signedOut.post('/auth/login', { email: user.email, password, portal: user.role });

test('a name and notification settings can be changed, and nothing else', async () => {
  const saved = await as.institution.must.patch('/me', { full_name: '  Helen  Ward ', push_enabled: false, muted_kinds: ['new_case', 'new_case'] });
  assert.deepEqual([saved.full_name, saved.push_enabled, saved.muted_kinds], ['Helen Ward', false, ['new_case']]);

  const refused = { full_name: ' ', muted_kinds: 'all', email: 'other@sample.test', role: 'admin', permissions: ['all_orgs'], status: 'pending' };
  for (const [field, value] of Object.entries(refused)) await assertRefused(as.institution.patch('/me', { [field]: value }), 'invalid', field);
  await assertRefused(as.institution.patch('/me', { full_name: 'H. W.', was: { full_name: 'Helen Whitlock' } }), 'conflict');
  assert.deepEqual(await as.institution.must.get('/me'), saved);
});

test('a new password needs the current one, and ends other sessions and reset links', async () => {
  const otherPhone = await as.workspace.signIn('senior');
  const token = new URL(await issueLink(as.senior.id, 'reset')).searchParams.get('token');
  const change = (body) => as.senior.post('/me/password', { current_password: as.workspace.password, password: NEW_PASSWORD, ...body });
  await assertRefused(change({ current_password: 'a wrong guess' }), 'invalid', 'current_password');
  await assertRefused(change({ password: 'short' }), 'invalid', 'password');
  await otherPhone.must.get('/me');

  assert.ok((await change()).ok);
  await as.senior.must.get('/me');
  await assertRefused(otherPhone.get('/me'), 'signed_out');
  await assertRefused(as.workspace.signedOut.post('/auth/password', { token, password: 'yet another password' }), 'invalid', 'token');
  await assertRefused(logIn(as.senior, as.workspace.password), 'bad_credentials');
  assert.ok((await logIn(as.senior, NEW_PASSWORD)).ok);
});

test('guesses at the current password are limited, also when sent together', async () => {
  const guess = (current_password) => as.newcomer.post('/me/password', { current_password, password: NEW_PASSWORD });
  const answers = await Promise.all(Array.from({ length: 8 }, () => guess('a wrong guess')));
  assert.equal(answers.filter(({ code }) => code === 'invalid').length, 5);
  await assertRefused(guess(as.workspace.password), 'rate_limited');
});

test("a support request reaches the operator's admins once, and no agency's admin", async () => {
  const request = { id: randomUUID(), subject: 'Cannot upload', message: 'The camera closes.' };
  const statuses = [(await as.colleague.post('/support-requests', request)).status, (await as.colleague.post('/support-requests', request)).status];
  assert.deepEqual(statuses, [201, 200]);
  await assertRefused(as.counsellor.post('/support-requests', request), 'conflict');
  await assertRefused(as.colleague.post('/support-requests', { subject: 'Empty' }), 'invalid', 'message');

  const noticesOf = async (client) => (await client.all('/notifications')).filter(({ record_id }) => record_id === request.id);
  const [notice, ...others] = await noticesOf(as.admin);
  assert.deepEqual([notice.kind, notice.record_type, others], ['support_request', 'support_request', []]);
  assert.deepEqual(await noticesOf(as.manager), []);
  assert.deepEqual(idsOf(await as.admin.all('/support-requests')), [request.id]);
  const { message, email } = await as.admin.must.get(`/support-requests/${request.id}`);
  assert.deepEqual([message, email], [request.message, 'colleague@sample.test']);
});

test('one account cannot flood support', async () => {
  const send = () => as.institution2.post('/support-requests', { message: 'Again' });
  for (let count = 0; count < 10; count += 1) assert.ok((await send()).ok);
  await assertRefused(send(), 'rate_limited');
});
