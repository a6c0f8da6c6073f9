/** Who may hold each permission, and the permission that an admin must hold with it. Screens list them in this order. */
export const PERMISSIONS = {
  org_leads: { roles: ['counsellor'] },
  all_orgs: { roles: ['admin'], orgType: 'operator' },
  view_dashboard: { roles: ['admin'] },
  view_leads: { roles: ['admin'] },
  manage_leads: { roles: ['admin'], needs: 'view_leads' },
  import_leads: { roles: ['counsellor', 'admin'], needs: 'view_leads' },
  export_leads: { roles: ['counsellor', 'admin'], needs: 'view_leads' },
  use_copilot: { roles: ['admin'], needs: 'view_leads' },
  view_tasks: { roles: ['admin'] },
  view_accounts: { roles: ['admin'] },
  manage_accounts: { roles: ['admin'] },
  manage_institutions: { roles: ['admin'], needs: 'all_orgs' },
  manage_orgs: { roles: ['admin'], needs: 'all_orgs' },
  view_audit: { roles: ['admin'] },
};

export const ROLE_ORGANISATION_TYPES = { counsellor: ['agency'], institution: ['institution'], admin: ['operator', 'agency'] };

/** The permissions that an account of this role, in this type of organisation, can hold in effect. */
export function permissionsOpenTo(role, orgType) {
  const holdingAll = { role, org_type: orgType, permissions: Object.keys(PERMISSIONS) };
  return holdingAll.permissions.filter((permission) => holds(holdingAll, permission));
}

/** A listed permission counts only with the right role, organisation and prerequisite. */
export function holds(user, permission) {
  const { roles, needs, orgType } = PERMISSIONS[permission];
  if (!roles.includes(user.role) || !user.permissions.includes(permission)) return false;
  if (orgType && user.org_type !== orgType) return false;
  return !needs || user.role !== 'admin' || holds(user, needs);
}

const isCounsellor = (user) => user.role === 'counsellor';
const readLeads = (user) => isCounsellor(user) || holds(user, 'view_leads');
const workLeads = (user) => isCounsellor(user) || holds(user, 'manage_leads');

// Each of these has a list to narrow, or a record to place, by organisation.
const ACROSS_ORGANISATIONS = [
  'view_dashboard',
  'view_leads',
  'view_tasks',
  'view_accounts',
  'manage_accounts',
  'manage_institutions',
  'manage_orgs',
  'view_audit',
];

/** What routes and screens ask for, where a role or one of several permissions will do. */
const ABILITIES = {
  signed_in: () => true,
  counsel: isCounsellor,
  follow_cases: (user) => user.role === 'institution',
  read_leads: readLeads,
  work_leads: workLeads,
  read_cases: (user) => user.role === 'institution' || readLeads(user),
  work_cases: (user) => user.role === 'institution' || workLeads(user),
  read_tasks: (user) => readLeads(user) || holds(user, 'view_tasks'),
  read_organisations: (user) => holds(user, 'all_orgs') && ACROSS_ORGANISATIONS.some((permission) => holds(user, permission)),
  read_support: (user) => holds(user, 'all_orgs') && holds(user, 'view_accounts'),
  read_institutions: (user) => readLeads(user) || holds(user, 'manage_institutions'),
};

/** `action` is a permission or one of the abilities above. */
export const can = (user, action) => (ABILITIES[action] ? ABILITIES[action](user) : holds(user, action));

export const mayDeleteLead = (user, lead) => holds(user, 'manage_leads') || (isCounsellor(user) && lead.owner_id === user.id);
