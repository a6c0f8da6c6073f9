import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { User } from '../src/models/index.js';
import { startMailbox } from './support/mailbox.js';
import { inDays } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const mailbox = await startMailbox();
const as = sampleSuite(() => ({ env: { SMTP_URL: mailbox.url, PUBLIC_URL: 'http://localhost:8123' } }));
after(() => mailbox.stop());

const password = 'four quiet green boats';
const askReset = (name) => as.workspace.signedOut.post('/auth/reset', { email: `${name}@sample.test` });
const setPassword = (link, fields) => as.workspace.signedOut.post('/auth/password', { token: link.searchParams.get('token'), password, ...fields });

async function mailedLink(name) {
  const [message] = await Promise.all([mailbox.next(), askReset(name)]);
  assert.equal(message.to.text, `${name}@sample.test`);
  return new URL(message.text.match(/http\S+/)[0]);
}

test('a link is built from PUBLIC_URL, works once, and ends the other sessions', async () => {
  const link = await mailedLink('counsellor');
  assert.equal(link.origin, 'http://localhost:8123');
  for (const weak of ['short', 'é'.repeat(37)]) await assertRefused(setPassword(link, { password: weak }), 'invalid', 'password');
  const answers = await Promise.all([setPassword(link), setPassword(link)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);

  await assertRefused(as.counsellor.get('/me'), 'signed_out');
  const logIn = (password) => as.workspace.signedOut.post('/auth/login', { email: 'counsellor@sample.test', password, portal: 'counsellor' });
  await assertRefused(logIn(as.workspace.password), 'bad_credentials');
  assert.ok((await logIn(password)).ok);
});

test('a link dies after an hour, when a newer one is sent, and when the account stops being active', async () => {
  const [replaced, expired] = [await mailedLink('colleague'), await mailedLink('colleague')];
  await assertRefused(setPassword(replaced), 'invalid', 'token');
  as.workspace.setClock(inDays(61 / 1440));
  await assertRefused(setPassword(expired), 'invalid', 'token');

  const link = await mailedLink('colleague');
  await User.update({ status: 'deactivated' }, { where: { id: as.colleague.id } });
  await assertRefused(setPassword(link), 'invalid', 'token');
});

test('an unknown or inactive account gets the same answer, and no mail', async () => {
  const before = mailbox.messages.length;
  const answers = [await askReset('nobody'), await askReset('pending'), await askReset('deactivated')];
  const [, real] = await Promise.all([mailbox.next(), askReset('senior')]);
  assert.deepEqual(answers, [real, real, real]);
  assert.equal(mailbox.messages.length, before + 1);
});

test('asking too often is refused', async () => {
  for (let asked = 0; asked < 5; asked += 1) assert.ok((await askReset('stranger')).ok);
  await assertRefused(askReset('stranger'), 'rate_limited');
});
