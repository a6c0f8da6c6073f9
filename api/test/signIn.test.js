import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Session, User } from '../src/models/index.js';
import { apiClient } from './support/client.js';
import { inDays } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const as = sampleSuite(() => ({ slowPasswords: true }));
const logIn = (name, fields) =>
  as.workspace.signedOut.post('/auth/login', { email: `${name}@sample.test`, password: as.workspace.password, portal: 'counsellor', ...fields });

test('sign-in ignores the case and outer spaces of the email, and stores only a hash of the token', async () => {
  const { data } = await logIn('', { email: ' Counsellor@SAMPLE.test ' });
  assert.deepEqual(await apiClient(as.workspace.url, data.token).must.get('/me'), data.user);
  assert.equal(data.user.role, 'counsellor');
  assert.doesNotMatch(JSON.stringify(data.user), /password/);
  assert.ok(!JSON.stringify(await Session.findAll()).includes(data.token));
});

test('a password is stored as a bcrypt hash of cost 11', async () => {
  assert.match((await User.findByPk(as.counsellor.id)).password_hash, /^\$2b\$11\$/);
});

test('the password is checked before the portal or the status is told', async () => {
  await assertRefused(logIn('counsellor', { portal: 'admin' }), 'portal_mismatch');
  for (const name of ['pending', 'deactivated']) await assertRefused(logIn(name), 'inactive');
  for (const name of ['counsellor', 'pending', 'nobody']) await assertRefused(logIn(name, { portal: 'admin', password: 'wrong' }), 'bad_credentials');
});

test('after ten failures one account is refused from that address, even when the guesses arrive together', async () => {
  const guesses = await Promise.all(Array.from({ length: 13 }, () => logIn('senior', { password: 'wrong' })));
  assert.equal(guesses.filter(({ code }) => code === 'bad_credentials').length, 10);
  await assertRefused(logIn('senior'), 'rate_limited');
  assert.ok((await logIn('colleague')).ok);
});

test('signing out ends that session and no other', async () => {
  const phone = await as.workspace.signIn('colleague');
  await phone.must.post('/auth/logout');
  await assertRefused(phone.get('/me'), 'signed_out');
  assert.ok((await as.colleague.get('/me')).ok);
});

test('a session lasts while it is used, and ends after 30 idle days', async () => {
  const [used, idle] = [await as.workspace.signIn('newcomer'), await as.workspace.signIn('newcomer')];
  as.workspace.setClock(inDays(29));
  await used.must.get('/me');
  as.workspace.setClock(inDays(2));
  await used.must.get('/me');
  await assertRefused(idle.get('/me'), 'signed_out');
});
