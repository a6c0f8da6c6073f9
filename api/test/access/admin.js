import { randomUUID } from 'node:crypto';
import { at, lead, withBody } from './targets.js';
import * as who from './who.js';

const newAccount = ({ counsellor }) => ({
  full_name: 'Invented Person',
  email: `${randomUUID()}@access.test`,
  role: 'counsellor',
  org_id: counsellor.user.org_id,
});
const account = (world) => world.admin.must.post('/accounts', newAccount(world));
const organisation = ({ admin }) => admin.must.post('/organisations', { name: 'Invented Agency', type: 'agency' });
const institution = ({ admin }) => admin.must.post('/institutions', { name: 'Invented College' });

async function removedLead(world) {
  const record = await lead(world);
  await world.counsellor.must.delete(`/leads/${record.id}`);
  return record;
}

const managesLeads = who.adminWith('view_leads', 'manage_leads');
const acrossOrganisations = (permission) => who.adminWith('all_orgs', permission);
const readsOrganisations = who.either(
  ...['view_dashboard', 'view_leads', 'view_tasks', 'view_accounts', 'manage_accounts', 'manage_institutions', 'manage_orgs', 'view_audit'].map(
    acrossOrganisations
  )
);

export const adminAccess = {
  'GET /counsellors': [who.either(who.adminWith('view_leads'), who.adminWith('view_tasks'))],
  'POST /leads/reassign': [who.managesFile, async (world) => ({ body: { lead_ids: [(await lead(world)).id], owner_id: world.colleague.id } })],
  'GET /leads/removed': [managesLeads, at(removedLead)],
  'POST /leads/:id/restore': [who.managesFile, at(removedLead)],
  'POST /leads/:id/erase': [who.managesFile, at(lead)],

  'GET /accounts': [who.adminWith('view_accounts')],
  'POST /accounts': [who.adminOverAgency('manage_accounts'), (world) => ({ body: newAccount(world) })],
  'GET /accounts/:id': [who.adminOverAgency('view_accounts'), at(account)],
  'PATCH /accounts/:id': [who.adminOverAgency('manage_accounts'), withBody(account, { status: 'deactivated' })],
  'POST /accounts/:id/invitation': [who.adminOverAgency('manage_accounts'), at(account)],

  'GET /organisations': [readsOrganisations],
  'POST /organisations': [acrossOrganisations('manage_orgs'), () => ({ body: { name: 'Invented Agency', type: 'agency' } })],
  'GET /organisations/:id': [readsOrganisations, at(organisation)],
  'PATCH /organisations/:id': [acrossOrganisations('manage_orgs'), withBody(organisation, { default_country: 'KE' })],

  'POST /institutions': [acrossOrganisations('manage_institutions'), () => ({ body: { name: 'Invented College' } })],
  'GET /institutions/:id': [who.either(who.listsLeads, acrossOrganisations('manage_institutions')), at(institution)],
  'PATCH /institutions/:id': [acrossOrganisations('manage_institutions'), withBody(institution, { city: 'Cork' })],

  'GET /dashboard': [who.adminWith('view_dashboard')],
  'GET /audit-events': [who.adminWith('view_audit')],
  'GET /audit-events/people': [who.adminWith('view_audit')],
};
