import fc from 'fast-check';
import { PERMISSIONS, ROLES } from '#rules';
import { Institution, Organisation, User } from '../../src/models/index.js';
import { addLead } from './records.js';
import { addStaff, inventedEmail } from './staff.js';

/** Two agencies with students, an institution that has a case, and the operator, all new. */
export async function buildWorld(as) {
  const organisation = async (type) => (await Organisation.create({ name: 'Invented', type })).id;
  const orgs = {
    operator: await organisation('operator'),
    home: await organisation('agency'),
    other: await organisation('agency'),
    college: await organisation('institution'),
  };
  const institution = await Institution.create({ name: 'Invented College', org_id: orgs.college });
  const [accounts, leads] = [[], []];
  const add = async (org_id, fields) => accounts[accounts.push(await addStaff(as, { org_id, ...fields })) - 1];
  const invite = async (org_id, fields) =>
    accounts.push(await User.create({ org_id, full_name: 'Invited', email: inventedEmail(), status: 'pending', ...fields }));

  for (const agency of [orgs.home, orgs.other]) {
    const owner = await add(agency);
    leads.push(await addLead(owner));
    await owner.must.post('/applications', { lead_id: leads.at(-1).id, institution_id: institution.id });
    await add(agency, { permissions: ['org_leads'] });
    await add(agency, { role: 'admin', permissions: as.manager.user.permissions });
    await invite(agency, { role: 'counsellor', permissions: ['org_leads'] });
    await invite(agency, { role: 'admin', permissions: as.manager.user.permissions });
  }
  await invite(orgs.college, { role: 'institution' });
  await invite(orgs.operator, { role: 'admin', permissions: as.admin.user.permissions });
  return { orgs, institution, accounts, leads };
}

const index = fc.nat(1000);
const pick = (list, at) => list[at % list.length];

/** Every step draws every field. Half of the time permissions are cut to those that the actor holds, so that many steps are accepted. */
export const adminStep = fc.record({
  act: fc.constantFrom(
    ...[
      'issue',
      'issue',
      'issue',
      'follow',
      'follow',
      'grant',
      'grant',
      'role',
      'status',
      'succeed',
      'invite',
      'invite',
      'move',
      'reassign',
      'caseload',
      'erase',
      'link',
      'read',
      'widened',
    ]
  ),
  actor: index,
  target: index,
  other: index,
  onOwn: fc.boolean(),
  modest: fc.boolean(),
  org: fc.constantFrom('home', 'home', 'home', 'other', 'operator', 'college'),
  role: fc.constantFrom(...ROLES, 'admin', 'counsellor'),
  permissions: fc.subarray(Object.keys(PERMISSIONS), { minLength: 1, maxLength: 3 }),
  status: fc.constantFrom('active', 'deactivated'),
});

const LISTS = [
  '/accounts',
  '/counsellors',
  '/leads',
  '/leads/removed',
  '/tasks',
  '/applications',
  '/audit-events',
  '/audit-events/people',
  '/dashboard',
];

/** A step as [method, path, body]. `own` are the accounts that the acting person has issued or can sign in to, starting with their first. */
export async function requestFor(step, { orgs, institution, accounts, leads }, own, held) {
  // The accounts that they made are the likeliest way up, so those are picked more often.
  const target = await User.findByPk(pick(step.onOwn ? [...own, ...own.slice(1), ...own.slice(1)] : accounts, step.target).id);
  const [other, lead] = [pick([...own, ...accounts], step.other), pick(leads, step.target)];
  const drawnFor = (role) =>
    step.permissions.filter((permission) => PERMISSIONS[permission].roles.includes(role) && (!step.modest || held.includes(permission)));
  const permissions = drawnFor(step.role);
  const change = (body) => ['patch', `/accounts/${target.id}`, body];
  return {
    issue: ['post', '/accounts', { full_name: 'Issued', email: inventedEmail(), org_id: orgs[step.org], role: step.role, permissions }],
    grant: change({ permissions: [...target.permissions, ...drawnFor(target.role)] }),
    role: change({ role: step.role, permissions }),
    status: change({ status: step.status }),
    succeed: change({ status: 'deactivated', successor_id: other.id }),
    move: change(step.modest ? { org_id: orgs[step.org] } : { email: inventedEmail() }),
    invite: ['post', `/accounts/${target.id}/invitation`],
    reassign: ['post', '/leads/reassign', { lead_ids: [lead.id], owner_id: other.id }],
    caseload: ['post', '/leads/reassign', { from_owner_id: target.id, owner_id: other.id }],
    erase: ['post', `/leads/${lead.id}/erase`],
    link: ['patch', `/institutions/${institution.id}`, { org_id: step.modest ? null : orgs[step.org] }],
    read: ['get', `${pick(LISTS, step.target)}?org_id=${orgs[step.org]}`],
  }[step.act];
}
