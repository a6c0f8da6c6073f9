import { holds, PERMISSIONS, permissionsOpenTo, ROLE_ORGANISATION_TYPES } from './permissions.js';
import { ROLES } from './vocabulary.js';

// The "no way up" rules. An account's access is its { role, permissions }. A refusal is a sentence, or null when there is none.

export const rolesOpenTo = (orgType) => ROLES.filter((role) => ROLE_ORGANISATION_TYPES[role].includes(orgType));

const WRONG_ORGANISATION = {
  counsellor: 'A counsellor belongs to an agency.',
  institution: 'An institution user belongs to an institution organisation.',
  admin: 'An admin belongs to the operator or to an agency.',
};

/** The permission without which this one would do nothing for this role. */
const prerequisiteOf = (role, permission) => (role === 'admin' ? PERMISSIONS[permission].needs : undefined);

/** What is wrong with this access in this type of organisation, by field, whoever gives it. */
export function accessErrors({ role, permissions }, orgType) {
  if (!rolesOpenTo(orgType).includes(role)) return { role: WRONG_ORGANISATION[role] };
  const closed = permissions.find((permission) => !permissionsOpenTo(role, orgType).includes(permission));
  if (closed) return { permissions: `This role cannot hold ${closed} in this organisation.` };
  // Spreadsheets work within whatever the account sees, even if that is nothing yet.
  const idle = permissions
    .filter((permission) => !PERMISSIONS[permission].roles.includes('counsellor'))
    .find((permission) => prerequisiteOf(role, permission) && !permissions.includes(prerequisiteOf(role, permission)));
  return idle ? { permissions: `${idle} needs ${prerequisiteOf(role, idle)} too.` } : null;
}

/** No admin can hold org_leads. It gives existing students, so it takes manage_leads. */
export const mayGrant = (admin, permission) => holds(admin, permission === 'org_leads' ? 'manage_leads' : permission);

export const mayGiveRole = (admin, role) => role !== 'institution' || holds(admin, 'manage_leads');

export const GIVES_STUDENTS = 'This gives an account existing students, which needs the permission to manage leads.';

/** Why the admin may not give this access to a new account, or to one that had the access `before`. A new role starts from nothing. */
export function grantRefusal(admin, { role, permissions }, before) {
  const sameRole = before?.role === role;
  if (!sameRole && !mayGiveRole(admin, role)) return GIVES_STUDENTS;
  const withheld = permissions.find((permission) => !(sameRole && before.permissions.includes(permission)) && !mayGrant(admin, permission));
  if (!withheld) return null;
  return withheld === 'org_leads' ? GIVES_STUDENTS : `You can grant only what you hold, and you do not hold ${withheld}.`;
}

/** Why the admin may not change this account's role, permissions or status at all. */
export function actingRefusal(admin, account) {
  if (account.id === admin.id) return 'You cannot change your own role, permissions or status. Ask another administrator.';
  const holdsMore = account.role === 'admin' && account.permissions.some((permission) => !admin.permissions.includes(permission));
  return holdsMore ? 'This administrator holds permissions that you do not, so you cannot change their account.' : null;
}

/** Activating an account that reaches students beyond its own caseload gives it those students again. */
export const activationRefusal = (admin, { role, permissions }) =>
  (role === 'institution' || permissions.includes('org_leads')) && !holds(admin, 'manage_leads') ? GIVES_STUDENTS : null;

export const takesLeads = ({ role, status }) => role === 'counsellor' && status === 'active';

/** Starting points for the switches. Each is cut to what the account can hold. */
export const PERMISSION_PRESETS = {
  counsellor: { own_caseload: [], senior: ['org_leads', 'import_leads', 'export_leads'] },
  institution: {},
  admin: {
    observer: ['all_orgs', 'view_dashboard', 'view_leads', 'view_tasks'],
    team_lead: ['all_orgs', 'view_dashboard', 'view_leads', 'manage_leads', 'view_tasks', 'use_copilot', 'import_leads', 'export_leads'],
    accounts_desk: ['all_orgs', 'view_accounts', 'manage_accounts'],
    everything: Object.keys(PERMISSIONS),
  },
};

/** The list after one switch is moved: turning one on brings its prerequisite, and turning one off takes those that need it. */
export function switchPermission(role, permissions, permission, on) {
  if (on) return [...new Set([...permissions, permission, prerequisiteOf(role, permission) ?? permission])];
  return permissions.filter((other) => other !== permission && prerequisiteOf(role, other) !== permission);
}
