import { firstRow, raw, sql } from '../../db/query.js';
import { forbidden, invalid } from '../../refusal.js';
import { covers, leadScope } from '../visibility.js';

/** The SQL form of rules' `takesLeads`, on users as `u`. */
export const TAKES_LEADS = raw("(u.role = 'counsellor' and u.status = 'active')");

export const assignmentOf = (lead) => ({
  kind: 'assignment',
  title: (name) => `${name} was assigned to you`,
  record_type: 'lead',
  record_id: lead.id,
  lead,
});

/**
 * The active counsellor who is to own new leads, with their organisation's phone country. A counsellor is the owner by default.
 * The lock keeps the account from being deactivated until the leads are theirs.
 */
export async function chooseOwner(user, ownerId, field = 'owner_id') {
  const id = ownerId ?? (user.role === 'counsellor' ? user.id : null);
  if (user.role === 'counsellor' && id !== user.id) throw forbidden('Only an administrator can give a lead to someone else.');
  const owner =
    id &&
    (await firstRow(sql`select u.id as owner_id, u.org_id, o.default_country from users u join organisations o on o.id = u.org_id
      where u.id = ${id} and ${TAKES_LEADS} for share of u`));
  if (!owner || !covers(leadScope(user), owner)) throw invalid({ [field]: 'Choose an active counsellor.' });
  return owner;
}
