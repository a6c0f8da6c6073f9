import { permissionsOpenTo } from '#rules';
import { Institution, Organisation, User } from '../models/index.js';

// Every organisation and person in the sample is invented.

const ORGANISATIONS = {
  operator: { name: 'Sample Operator', type: 'operator' },
  agencyA: { name: 'Banyan Overseas (sample)', type: 'agency', default_country: 'IN' },
  agencyB: { name: 'Thameside Study (sample)', type: 'agency', default_country: 'GB' },
  northmoor: { name: 'Northmoor Admissions (sample)', type: 'institution', default_country: 'GB' },
  lakehaven: { name: 'Lakehaven Admissions (sample)', type: 'institution', default_country: 'CA' },
};

const INSTITUTIONS = {
  northmoor: { name: 'Northmoor University', country: 'United Kingdom', city: 'Leeds' },
  lakehaven: { name: 'Lakehaven College', country: 'Canada', city: 'Toronto' },
  southreef: { name: 'Southreef Institute of Technology', country: 'Australia', city: 'Brisbane' },
  eichental: { name: 'Hochschule Eichental', country: 'Germany', city: 'Munich' },
};

/** Keyed by the part of the email before the @. */
export const SAMPLE_ACCOUNTS = {
  counsellor: { full_name: 'Meera Krishnan', role: 'counsellor', org: 'agencyA', permissions: ['import_leads', 'export_leads'] },
  colleague: { full_name: 'Rohan Desai', role: 'counsellor', org: 'agencyA' },
  senior: { full_name: 'Lakshmi Rao', role: 'counsellor', org: 'agencyA', permissions: ['org_leads'] },
  newcomer: { full_name: 'Oliver Grant', role: 'counsellor', org: 'agencyB' },
  institution: { full_name: 'Helen Whitlock', role: 'institution', org: 'northmoor' },
  institution2: { full_name: 'Marc Tremblay', role: 'institution', org: 'lakehaven' },
  admin: { full_name: 'Amara Okafor', role: 'admin', org: 'operator', permissions: permissionsOpenTo('admin', 'operator') },
  manager: { full_name: 'Vikram Sethi', role: 'admin', org: 'agencyA', permissions: permissionsOpenTo('admin', 'agency') },
  accounts: { full_name: 'Nadia Haddad', role: 'admin', org: 'operator', permissions: ['all_orgs', 'view_accounts', 'manage_accounts'] },
  pending: { full_name: 'Tara Bose', role: 'counsellor', org: 'agencyA', status: 'pending' },
  deactivated: { full_name: 'Imran Qureshi', role: 'counsellor', org: 'agencyA', status: 'deactivated' },
};

export const sampleEmail = (name) => `${name}@sample.test`;

async function createKeyed(model, table, toRecord = (record) => record) {
  const created = await model.bulkCreate(Object.entries(table).map(([key, record]) => toRecord(record, key)));
  return Object.fromEntries(Object.keys(table).map((key, index) => [key, created[index]]));
}

export async function createSampleAccounts() {
  const organisations = await createKeyed(Organisation, ORGANISATIONS);
  const institutions = await createKeyed(Institution, INSTITUTIONS, (institution, key) => ({ ...institution, org_id: organisations[key]?.id }));
  const users = await createKeyed(User, SAMPLE_ACCOUNTS, ({ org, ...account }, name) => ({
    status: 'active',
    ...account,
    email: sampleEmail(name),
    org_id: organisations[org].id,
  }));
  return { users, institutions };
}
