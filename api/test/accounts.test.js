import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { io } from 'socket.io-client';
import { issueLink } from '../src/domain/access/links.js';
import { User } from '../src/models/index.js';
import { startMailbox } from './support/mailbox.js';
import { addLead, inDays } from './support/records.js';
import { addAdmin, addStaff, followLink, invitee } from './support/staff.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const mailbox = await startMailbox();
const as = sampleSuite(() => ({ env: { SMTP_URL: mailbox.url, PUBLIC_URL: 'https://admissions.example' } }));
after(() => mailbox.stop());

const change = (account, body, admin = as.admin) => admin.patch(`/accounts/${account.id}`, body);

test('an issued account is mailed its link, and is pending until its holder sets a password', async () => {
  const arrival = mailbox.next();
  const account = await as.manager.must.post('/accounts', invitee(as, { email: ' New.Person@Invented.test ', org_id: undefined }));
  assert.deepEqual([account.status, account.email, account.org_id], ['pending', 'new.person@invented.test', as.manager.user.org_id]);
  assert.match(account.invitation_url, /^https:\/\/admissions\.example\/app\/set-password\?token=/);
  const mail = await arrival;
  assert.equal(mail.to.text, account.email);
  assert.ok(mail.text.includes(account.invitation_url));

  await assertRefused(change(account, { status: 'active' }), 'not_allowed');
  assert.ok((await followLink(as, account.invitation_url)).ok);
  await assertRefused(followLink(as, account.invitation_url), 'invalid', 'token');
  await as.workspace.signedOut.must.post('/auth/login', { email: account.email, password: 'a long password', portal: 'counsellor' });
  await assertRefused(as.manager.post(`/accounts/${account.id}/invitation`), 'not_allowed');
});

test('a repeat makes one account, and an email has one account even when two are issued at once', async () => {
  const body = invitee(as, { id: randomUUID() });
  const repeats = await Promise.all([as.admin.post('/accounts', body), as.admin.post('/accounts', body)]);
  assert.deepEqual(repeats.map(({ status }) => status).sort(), [200, 201]);

  const same = invitee(as);
  const rivals = await Promise.all([as.admin.post('/accounts', same), as.manager.post('/accounts', same)]);
  assert.deepEqual(rivals.map(({ status }) => status).sort(), [201, 400]);
  assert.ok(rivals.find(({ ok }) => !ok).fields.email);
});

test('a new invitation replaces the old one, lasts a week, and can follow a withdrawal', async () => {
  const account = await as.admin.must.post('/accounts', invitee(as));
  const inviteAgain = async () => (await as.admin.must.post(`/accounts/${account.id}/invitation`)).invitation_url;
  const second = await inviteAgain();
  await assertRefused(followLink(as, account.invitation_url), 'invalid', 'token');
  as.workspace.setClock(inDays(7.01));
  await assertRefused(followLink(as, second), 'invalid', 'token');

  const third = await inviteAgain();
  await change(account, { status: 'deactivated' });
  await assertRefused(change(account, { status: 'active' }), 'not_allowed');
  const fourth = await inviteAgain();
  await assertRefused(followLink(as, third), 'invalid', 'token');
  assert.ok((await followLink(as, fourth)).ok);
});

test('roles and permissions must suit the organisation and each other', async () => {
  const [operator, college] = [as.admin.user.org_id, as.institution.user.org_id];
  for (const [fields, field] of [
    [{ org_id: operator }, 'role'],
    [{ role: 'institution' }, 'role'],
    [{ role: 'admin', org_id: college }, 'role'],
    [{ permissions: ['view_leads'] }, 'permissions'],
    [{ role: 'admin', permissions: ['org_leads'] }, 'permissions'],
    [{ role: 'admin', permissions: ['all_orgs'] }, 'permissions'],
    [{ role: 'admin', permissions: ['manage_leads'] }, 'permissions'],
    [{ role: 'admin', org_id: operator, permissions: ['manage_orgs'] }, 'permissions'],
    [{ permissions: ['everything'] }, 'permissions.0'],
    [{ org_id: randomUUID() }, 'org_id'],
  ])
    await assertRefused(as.admin.post('/accounts', invitee(as, fields)), 'invalid', field);
  await assertRefused(change(as.colleague, { role: 'institution' }), 'invalid', 'role');
});

test('deactivation ends sessions, sockets and links, and activation brings none of them back', async (t) => {
  const leaver = await addStaff(as);
  const reset = await issueLink(leaver.id, 'reset');
  const socket = io(as.workspace.url, { auth: { token: leaver.token }, transports: ['websocket'], reconnection: false });
  t.after(() => socket.close());
  await once(socket, 'connect');

  await Promise.all([once(socket, 'disconnect'), change(leaver, { status: 'deactivated' })]);
  await assertRefused(leaver.get('/me'), 'deactivated');
  assert.equal((await change(leaver, { status: 'active' })).data.status, 'active');
  await assertRefused(leaver.get('/me'), 'signed_out');
  await assertRefused(followLink(as, reset), 'invalid', 'token');
});

test('a pending account that has a password can be approved', async () => {
  assert.equal((await change(as.pending, { status: 'active' }, as.accounts)).data.status, 'active');
});

test('an account that is being deleted cannot be changed or invited', async () => {
  const account = await as.admin.must.post('/accounts', invitee(as));
  await User.update({ status: 'deletion_requested' }, { where: { id: account.id } });
  for (const status of ['active', 'deactivated']) await assertRefused(change(account, { status }), 'not_allowed');
  await assertRefused(as.admin.post(`/accounts/${account.id}/invitation`), 'not_allowed');
});

test('a change of permission or role holds from the next request, and a new role starts with no permissions', async () => {
  const [person, lead] = [await addStaff(as), await addLead(as.counsellor)];
  await change(person, { permissions: ['org_leads', 'export_leads'] });
  await person.must.get(`/leads/${lead.id}`);
  assert.deepEqual((await change(person, { role: 'admin' })).data.permissions, []);
  await assertRefused(person.get(`/leads/${lead.id}`), 'forbidden');
});

test('permissions that someone else changed meanwhile are a conflict', async () => {
  const person = await addStaff(as);
  await change(person, { permissions: ['import_leads'], was: { permissions: [] } });
  const { conflicts } = await assertRefused(change(person, { permissions: ['org_leads'], was: { permissions: [] } }, as.manager), 'conflict');
  assert.deepEqual(conflicts.permissions, { yours: ['org_leads'], theirs: ['import_leads'] });
});

for (const [act, body] of Object.entries({ deactivating: { status: 'deactivated' }, demoting: { permissions: [] } })) {
  test(`two admins ${act} each other at the same moment leave one able to manage accounts`, async () => {
    for (let round = 0; round < 8; round += 1) {
      const pair = [await addAdmin(as, ['manage_accounts']), await addAdmin(as, ['manage_accounts'])];
      const answers = await Promise.all([change(pair[1], body, pair[0]), change(pair[0], body, pair[1])]);
      assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 403]);
      assert.equal(await User.count({ where: { id: idsOf(pair), status: 'active', permissions: ['manage_accounts'] } }), 1);
    }
  });
}

test('the list is searched whatever the case, accents and word order, and keeps to the organisation', async () => {
  const person = await addStaff(as, { full_name: 'Éloïse O’Brien', status: 'deactivated' });
  const found = async (client, query) => idsOf(await client.all(`/accounts?${new URLSearchParams(query)}`));
  for (const q of ['obrien ELOISE', " éloïse  o'b", person.user.email.slice(0, 13)]) assert.deepEqual(await found(as.manager, { q }), [person.id]);
  assert.deepEqual(await found(as.manager, { q: '%' }), []);
  assert.deepEqual(await found(as.manager, { q: 'eloise', status: 'active' }), []);
  assert.deepEqual(await found(as.manager, { org_id: as.newcomer.user.org_id }), []);
  assert.deepEqual(await found(as.accounts, { role: 'institution', limit: 1 }), [as.institution.id, as.institution2.id]);
  assert.ok(!JSON.stringify(await as.admin.must.get('/accounts')).includes('password_hash'));
});

test('the size of a caseload is told only to those who may see leads', async () => {
  assert.equal((await as.admin.must.get(`/accounts/${as.deactivated.id}`)).caseload.leads, 1);
  assert.equal((await as.accounts.must.get(`/accounts/${as.deactivated.id}`)).caseload, null);
});
