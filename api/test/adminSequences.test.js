import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { firstRow, sql } from '../src/db/query.js';
import { hashToken } from '../src/domain/access/tokens.js';
import { AccountLink, User } from '../src/models/index.js';
import { adminStep, buildWorld, requestFor } from './support/adminWorld.js';
import { addAdmin, tokenOf } from './support/staff.js';
import { idsOf, sampleSuite } from './support/suite.js';

// One person starts as an admin with some permissions. They keep every invitation link that they are shown,
// and go on as any account that a link opens. Meanwhile the operator gives more to accounts that are still pending.

const as = sampleSuite();

const OPTIONAL = [
  'all_orgs',
  'view_accounts',
  'view_dashboard',
  'view_leads',
  'manage_leads',
  'export_leads',
  'view_tasks',
  'view_audit',
  'manage_institutions',
];
const start = fc.record({ org: fc.constantFrom('home', 'operator'), chosen: fc.subarray(OPTIONAL) });

const fingerprint = async (orgIds, userIds) =>
  firstRow(sql`select (select json_agg(u order by id) from users u where org_id = any(${orgIds}) or id = any(${userIds})) as users,
    (select json_agg(l order by id) from leads l where org_id = any(${orgIds})) as leads`);

const linkWorks = async (link) => (await AccountLink.count({ where: { token_hash: hashToken(tokenOf(link)) } })) === 1;

/** Does what setting a password does, without the slow hash. */
async function openAccount(id) {
  const account = await (await User.findByPk(id)).update({ status: 'active', password_hash: 'theirs' });
  await AccountLink.destroy({ where: { user_id: id } });
  return as.workspace.signIn(account.email);
}

async function assertNoGain(id, { held, home, crossesOrganisations }) {
  const { role, org_id, permissions } = await User.findByPk(id);
  if (!crossesOrganisations) assert.equal(org_id, home);
  const managesLeads = held.includes('view_leads') && held.includes('manage_leads');
  assert.deepEqual(
    permissions.filter((permission) => !held.includes(permission) && !(permission === 'org_leads' && managesLeads)),
    []
  );
  if (managesLeads) return;
  assert.notEqual(role, 'institution');
  assert.equal(await firstRow(sql`select id from leads where owner_id = ${id}`), undefined);
}

async function play({ org, chosen }, steps, accepted) {
  const world = await buildWorld(as);
  const [home, held] = [world.orgs[org], ['manage_accounts', ...chosen]];
  const limits = { held, home, crossesOrganisations: org === 'operator' && held.includes('all_orgs') };
  const sessions = [await addAdmin(as, held, { org_id: home })];
  // They start with one more account, as if they had issued it and used its link.
  sessions.push(await addAdmin(as, [], { org_id: home }));
  const links = new Map();

  const foreignOrgs = limits.crossesOrganisations ? [] : Object.values(world.orgs).filter((id) => id !== home);
  const superiors = idsOf(world.accounts.filter((account) => (account.user ?? account).role === 'admin'));
  const untouched = await fingerprint(foreignOrgs, superiors);
  const foreignIds = idsOf(
    [...world.accounts.map((account) => account.user ?? account), ...world.leads].filter(({ org_id }) => foreignOrgs.includes(org_id))
  );

  for (const step of steps) {
    const invited = [...links.keys()][step.target % links.size];
    if (step.act === 'follow') {
      if (!invited) continue;
      sessions.push(await openAccount(invited));
      accepted.add('follow');
    } else if (step.act === 'widened') {
      const wider = step.modest ? { role: 'counsellor', permissions: ['org_leads'] } : { role: 'admin', permissions: as.manager.user.permissions };
      if (invited && (await as.admin.patch(`/accounts/${invited}`, wider)).ok) accepted.add('widened');
    } else {
      const own = [...sessions, ...[...links.keys()].map((id) => ({ id }))];
      const [method, path, body] = await requestFor(step, world, own, held);
      const answer = await sessions[step.actor % 3 ? 0 : step.actor % sessions.length][method](path, body);
      assert.ok(answer.status < 500, JSON.stringify(answer));
      assert.deepEqual(
        foreignIds.filter((id) => JSON.stringify(answer).includes(id)),
        []
      );
      if (!answer.ok) continue;
      accepted.add(step.act);
      if (answer.data?.invitation_url) links.set(answer.data.id, answer.data.invitation_url);
    }
    for (const [id, link] of links) if (!(await linkWorks(link))) links.delete(id);
    for (const id of [...idsOf(sessions), ...links.keys()]) await assertNoGain(id, limits);
  }
  for (const { id } of sessions) await assertNoGain(id, limits);
  assert.deepEqual(await fingerprint(foreignOrgs, superiors), untouched);
}

test('no sequence of admin actions gains a permission, existing students or another organisation', async () => {
  const accepted = new Set();
  const steps = fc.array(adminStep, { minLength: 40, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(start, steps, (from, sequence) => play(from, sequence, accepted)),
    { seed: 2027, numRuns: 30, endOnFailure: true, unbiased: true }
  );
  // A run in which everything was refused would prove nothing.
  for (const act of ['issue', 'follow', 'widened', 'grant', 'role', 'status', 'invite', 'reassign', 'read'])
    assert.ok(accepted.has(act), `No ${act} was accepted`);
});
