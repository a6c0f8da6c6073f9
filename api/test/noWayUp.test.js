import assert from 'node:assert/strict';
import { test } from 'node:test';
import { User } from '../src/models/index.js';
import { addLead } from './support/records.js';
import { addAdmin, addStaff, followLink, invitee } from './support/staff.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const change = (admin, account, body) => admin.patch(`/accounts/${account.id}`, body);
const inviteAgain = (admin, account) => admin.post(`/accounts/${account.id}/invitation`);

test('an admin grants only what they hold, but may leave or take away what a counsellor already has', async () => {
  const person = await addStaff(as, { permissions: ['export_leads', 'org_leads'] });
  await assertRefused(as.accounts.post('/accounts', invitee(as, { role: 'admin', permissions: ['view_leads'] })), 'forbidden');
  await assertRefused(as.accounts.post('/accounts', invitee(as, { permissions: ['export_leads'] })), 'forbidden');
  await assertRefused(change(as.accounts, person, { permissions: ['export_leads', 'import_leads'] }), 'forbidden');
  await assertRefused(change(as.accounts, person, { role: 'admin', permissions: ['export_leads'] }), 'forbidden');
  assert.deepEqual((await change(as.accounts, person, { permissions: ['export_leads'] })).data.permissions, ['export_leads']);
});

test('an admin acts only on admins who hold no more', async () => {
  for (const body of [{ status: 'deactivated' }, { permissions: [] }, { role: 'counsellor' }, { full_name: 'Renamed' }])
    await assertRefused(change(as.accounts, as.manager, body), 'forbidden');
  assert.ok((await change(as.accounts, await addAdmin(as, ['view_accounts']), { status: 'deactivated' })).ok);
});

test("an admin changes neither their own access nor anyone's email or organisation", async () => {
  for (const body of [{ status: 'deactivated' }, { permissions: [] }, { role: 'counsellor' }])
    await assertRefused(change(as.manager, as.manager, body), 'forbidden');
  assert.ok((await change(as.manager, as.manager, { full_name: 'Vikram S.' })).ok);
  await assertRefused(change(as.admin, as.colleague, { email: 'mine@invented.test' }), 'invalid', 'email');
  await assertRefused(change(as.admin, as.colleague, { org_id: as.newcomer.user.org_id }), 'invalid', 'org_id');
});

test('whatever gives an account existing students needs manage_leads', async () => {
  const college = as.institution.user.org_id;
  const former = await addStaff(as);
  await addLead(former);
  await change(as.admin, former, { role: 'admin' });
  const [senior, follower] = [
    await addStaff(as, { permissions: ['org_leads'], status: 'deactivated' }),
    await addStaff(as, { role: 'institution', org_id: college, status: 'deactivated' }),
  ];
  const unlinked = await as.admin.must.post('/institutions', { name: 'Invented College' });
  const acts = [
    (admin) => admin.post('/accounts', invitee(as, { permissions: ['org_leads'] })),
    (admin) => admin.post('/accounts', invitee(as, { role: 'institution', org_id: college })),
    async (admin) => change(admin, await addStaff(as), { permissions: ['org_leads'] }),
    async (admin) => change(admin, await addStaff(as), { status: 'deactivated', successor_id: as.colleague.id }),
    (admin) => change(admin, former, { role: 'counsellor' }),
    (admin) => change(admin, senior, { status: 'active' }),
    (admin) => change(admin, follower, { status: 'active' }),
    (admin) => admin.post('/institutions', { name: 'Invented School', org_id: college }),
    (admin) => admin.patch(`/institutions/${unlinked.id}`, { org_id: college }),
  ];
  const permissions = as.admin.user.permissions.filter((permission) => permission !== 'manage_leads');
  const allButThat = await addAdmin(as, permissions, { org_id: as.admin.user.org_id });
  for (const act of acts) {
    await assertRefused(act(allButThat), 'forbidden');
    assert.ok((await act(as.admin)).ok, String(act));
  }
});

test('inviting again is checked like issuing', async () => {
  for (const fields of [
    { permissions: ['org_leads'] },
    { permissions: ['export_leads'] },
    { role: 'admin', permissions: ['view_audit'] },
    { role: 'institution', org_id: as.institution.user.org_id },
  ])
    await assertRefused(inviteAgain(as.accounts, await as.admin.must.post('/accounts', invitee(as, fields))), 'forbidden');
  assert.ok((await inviteAgain(as.accounts, await as.admin.must.post('/accounts', invitee(as)))).ok);
});

test('a link dies when its account is given more than its issuer holds, and lives otherwise', async () => {
  const [outgrown, kept] = [await as.accounts.must.post('/accounts', invitee(as)), await as.manager.must.post('/accounts', invitee(as))];
  for (const account of [outgrown, kept]) await change(as.admin, account, { permissions: ['org_leads'] });
  await assertRefused(followLink(as, outgrown.invitation_url), 'invalid', 'token');
  assert.equal((await as.admin.must.get(`/accounts/${outgrown.id}`)).invitation_expires_at, null);
  assert.ok((await followLink(as, kept.invitation_url)).ok);
});

test('a link dies when its issuer loses what it gives', async () => {
  for (const loss of [{ permissions: ['manage_accounts'] }, { status: 'deactivated' }]) {
    const issuer = await addAdmin(as, ['manage_accounts', 'view_leads']);
    const spare = await issuer.must.post('/accounts', invitee(as, { role: 'admin', permissions: ['view_leads'] }));
    await change(as.admin, issuer, loss);
    await assertRefused(followLink(as, spare.invitation_url), 'invalid', 'token');
  }
});

test('a change with one refused part changes nothing', async () => {
  const person = await addStaff(as);
  const before = await User.findByPk(person.id, { raw: true });
  await assertRefused(
    change(as.admin, person, { full_name: 'Renamed', status: 'deactivated', successor_id: as.newcomer.id }),
    'invalid',
    'successor_id'
  );
  assert.deepEqual(await User.findByPk(person.id, { raw: true }), before);
  assert.deepEqual(await as.admin.must.get(`/audit-events?record_id=${person.id}`), []);
});
