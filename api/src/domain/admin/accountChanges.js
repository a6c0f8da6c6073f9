import { accessErrors, actingRefusal, activationRefusal, GIVES_STUDENTS, grantRefusal, holds, takesLeads } from '#rules';
import { Lead, User } from '../../models/index.js';
import { forbidden, invalid, notAllowed } from '../../refusal.js';
import { voidLinks } from '../access/links.js';
import { announceAccountChange, endSessions } from '../access/sessions.js';
import { auditAccount } from '../audit.js';
import { editedFields } from '../edits.js';
import { readAccount } from './accountList.js';
import { actingAdmin, forbidIf } from './acting.js';
import { voidOutgrownInvitations } from './invitations.js';
import { moveCaseload, returnTasksToOwners } from './reassign.js';

async function checkAccess(admin, before, after) {
  const errors = accessErrors(after, before.org_type);
  if (errors) throw invalid(errors);
  forbidIf(grantRefusal(admin, after, before));
  // A former counsellor keeps their leads until they are reassigned, and would get them back with the role.
  const becomesCounsellor = after.role === 'counsellor' && before.role !== 'counsellor';
  if (becomesCounsellor && !holds(admin, 'manage_leads') && (await Lead.count({ where: { owner_id: before.id, deleted_at: null } })))
    throw forbidden(GIVES_STUDENTS);
}

function checkActivation(admin, account) {
  forbidIf(activationRefusal(admin, account));
  if (!account.has_password) throw notAllowed('This account has no password yet. It becomes active when its holder sets one from an invitation.');
}

function checkSuccession(admin, account) {
  if (!holds(admin, 'manage_leads')) throw forbidden(GIVES_STUDENTS);
  if (takesLeads(account)) throw invalid({ successor_id: 'A successor is for a counsellor who is deactivated or changes role.' });
}

const without = (list, others) => list.filter((item) => !others.includes(item));

async function auditChanges(admin, before, { full_name, role, permissions, status }) {
  const record = (kind, details) => auditAccount(admin, kind, before, details);
  if (full_name) await record('account_renamed');
  if (role) await record('role_changed', { from_role: before.role, to_role: role });
  if (permissions)
    await record('permissions_changed', { granted: without(permissions, before.permissions), revoked: without(before.permissions, permissions) });
  if (status) await record(status === 'active' ? 'account_activated' : 'account_deactivated');
}

async function applyChanges(id, changes) {
  await User.update(changes, { where: { id } });
  if (changes.status) await voidLinks(id);
  // A deactivated account keeps its sessions, so that each is told why it ended. None may work again afterwards.
  if (changes.status === 'active') await endSessions(id);
  await voidOutgrownInvitations(id);
  announceAccountChange(id);
}

/** Changes a name, role, permissions or status. A new role starts without permissions unless they are sent with it. */
export async function changeAccount(user, id, { successor_id, ...edit }) {
  const admin = await actingAdmin(user, 'manage_accounts', id);
  const before = await readAccount(admin, id);
  const startsAfresh = edit.role && edit.role !== before.role && !edit.permissions;
  const changes = editedFields(before, startsAfresh ? { ...edit, permissions: [] } : edit);
  if (changes.status && !['active', 'deactivated'].includes(changes.status)) throw invalid({ status: 'Choose one of: active, deactivated.' });
  const after = { ...before, ...changes };

  const onlyOwnName = id === admin.id && !successor_id && Object.keys(changes).every((field) => field === 'full_name');
  if (!onlyOwnName) forbidIf(actingRefusal(admin, before));
  if (before.status === 'deletion_requested') throw notAllowed('This account is being deleted, which cannot be undone.');
  if (changes.role || changes.permissions) await checkAccess(admin, before, after);
  if (changes.status === 'active') checkActivation(admin, after);
  if (successor_id) checkSuccession(admin, after);

  await applyChanges(id, changes);
  await auditChanges(admin, before, changes);
  const handover = successor_id ? await moveCaseload(admin, after, successor_id, 'successor_id') : undefined;
  const losesColleaguesLeads = changes.permissions && after.role === 'counsellor' && !holds(after, 'org_leads');
  if (changes.role || changes.status === 'deactivated' || losesColleaguesLeads) await returnTasksToOwners(id);
  return { ...(await readAccount(admin, id)), handover };
}
