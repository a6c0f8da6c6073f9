import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '../src/controllers/index.js';
import { addDocument } from './support/documents.js';
import { addApplication, addLead } from './support/records.js';
import { addAdmin, addStaff, followLink, invitee } from './support/staff.js';
import { idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const trail = async (filters, reader = as.manager) => (await reader.all(`/audit-events?${new URLSearchParams({ ...filters, limit: 3 })}`)).reverse();
const kindsOf = (events) => events.map(({ kind }) => kind);

test("an account's life is in the trail, found by its person", async () => {
  const account = await as.manager.must.post('/accounts', invitee(as));
  const signIn = (password) => as.workspace.signedOut.post('/auth/login', { email: account.email, password, portal: 'counsellor' });
  await followLink(as, (await as.manager.must.post(`/accounts/${account.id}/invitation`)).invitation_url);
  await signIn('not the password');
  await signIn('a long password');
  for (const body of [
    { permissions: ['org_leads'] },
    { permissions: ['org_leads'] },
    { role: 'admin' },
    { status: 'deactivated' },
    { status: 'active' },
  ])
    await as.manager.must.patch(`/accounts/${account.id}`, body);

  const events = await trail({ person: account.id });
  assert.deepEqual(kindsOf(events), [
    'account_issued',
    'account_invited',
    'password_set',
    'sign_in_failed',
    'sign_in',
    'permissions_changed',
    'role_changed',
    'permissions_changed',
    'account_deactivated',
    'account_activated',
  ]);
  const { actor_name, record_name, details } = events[5];
  assert.deepEqual([actor_name, record_name, details], ['Vikram Sethi', 'Invented Invitee', { granted: ['org_leads'], revoked: [] }]);
  assert.equal((await trail({ person: account.id, kind: 'permissions_changed' })).length, 2);
  assert.ok(idsOf(await as.manager.all('/audit-events/people')).includes(account.id));
});

test("a student's trail has document views, merges, reopenings, reassignments, deletions and restores", async () => {
  const owner = await addStaff(as);
  const [lead, duplicate] = [await addLead(owner, { first_name: 'Audited' }), await addLead(owner)];
  await addLead(owner);
  await owner.must.get(`/documents/${(await addDocument(owner, lead)).id}/file`);
  await owner.must.post(`/leads/${lead.id}/merge`, { duplicate_id: duplicate.id });
  const application = await addApplication(owner, lead, { stage: 'rejected' });
  await as.manager.must.post(`/applications/${application.id}/stage-events`, { to_stage: 'submitted' });
  await as.manager.must.post('/leads/reassign', { from_owner_id: owner.id, owner_id: as.colleague.id });
  await as.colleague.must.delete(`/leads/${lead.id}`);
  await as.manager.must.post(`/leads/${lead.id}/restore`);

  const events = await trail({ record_id: lead.id });
  assert.deepEqual(kindsOf(events), ['document_viewed', 'lead_merged', 'case_reopened', 'leads_reassigned', 'lead_deleted', 'lead_restored']);
  assert.deepEqual(
    [events[0].record_name, events[2].record_name, events[3].to_name, events[3].details.leads],
    ['Audited', 'Audited', 'Rohan Desai', 2]
  );

  const withoutLeads = await trail({ record_id: lead.id }, await addAdmin(as, ['view_audit']));
  assert.deepEqual(idsOf(withoutLeads), idsOf(events));
  assert.ok(!JSON.stringify(withoutLeads).includes('Audited'));
});

test("an agency's admin reads only their own organisation's events and people", async () => {
  const foreign = await as.admin.must.post('/accounts', invitee(as, { org_id: as.newcomer.user.org_id }));
  assert.equal((await trail({ person: foreign.id }, as.admin)).length, 1);
  assert.deepEqual(await trail({ person: foreign.id }), []);
  assert.deepEqual(await trail({ org_id: foreign.org_id }), []);
  assert.ok(!idsOf(await as.manager.all('/audit-events/people')).includes(foreign.id));
});

test('no route edits the trail', () => {
  const methods = routes.filter(({ path }) => path.startsWith('/audit-events')).map(({ method }) => method);
  assert.deepEqual([...new Set(methods)], ['get']);
});
