import { fullName } from '#rules';
import { hintAfterCommit } from '../adapters/live.js';
import { ordering, page } from '../db/paging.js';
import { allOf, firstRow, iso, PREPARED, raw, sql } from '../db/query.js';
import { Notification } from '../models/index.js';
import { notAvailable } from '../refusal.js';
import { readUsers } from './access/sessions.js';
import { covers, institutionScope, leadScope, within } from './visibility.js';

const ORDER = ordering('desc', ['n.created_at', 'timestamptz'], ['n.seq', 'integer']);
const OUT_OF_REACH = 'About a record that is no longer available to you';

/**
 * Puts an item in the inboxes of active accounts, never the actor's own. With a `lead`, an agency's account gets it only if it sees that lead,
 * and `title` may be a function of the student's name. Titles never name staff, whose names may have to be erased.
 */
export async function notify(actor, userIds, { title, lead, ...item }) {
  const others = userIds.filter((id) => id !== actor?.id);
  if (!others.length) return;
  const users = await readUsers(sql`u.id = any(${others}) and u.status = 'active'`);
  const readers = users.filter((user) => !lead || user.role === 'institution' || covers(leadScope(user), lead));
  const text = typeof title === 'function' ? title(fullName(lead)) : title;
  const created = await Notification.bulkCreate(readers.map((user) => ({ ...item, title: text, lead_id: lead?.id, user_id: user.id })));
  for (const { id, user_id } of created) hintAfterCommit({ type: 'notification', id, user_id });
}

/** An item stays in the inbox when its student moves out of reach, but stops naming them. */
function selectFor(user) {
  const inReach =
    user.role === 'institution'
      ? sql`select from applications a join institutions i on i.id = a.institution_id where a.id = n.record_id and ${within(institutionScope(user), 'i')}`
      : sql`select from leads l where l.id = n.lead_id and ${within(leadScope(user))}`;
  return sql`select n.id, n.seq, n.user_id, n.kind, case when n.lead_id is null or exists (${inReach}) then n.title else ${OUT_OF_REACH} end as title,
    n.record_type, n.record_id, n.read, ${raw(iso('n.created_at'))} from notifications n`;
}

export async function listNotifications(user, { since, ...paging }) {
  const where = allOf(sql`n.user_id = ${user.id}`, since && sql`n.created_at > ${since}`);
  const items = await page({ select: selectFor(user), where, order: ORDER }, paging, PREPARED);
  return {
    ...items,
    ...(await firstRow(sql`select count(*)::integer as unread from notifications where user_id = ${user.id} and not read`, PREPARED)),
  };
}

export async function markRead(user, id, read) {
  const [found] = await Notification.update({ read }, { where: { id, user_id: user.id } });
  if (!found) throw notAvailable();
  return firstRow(sql`${selectFor(user)} where n.id = ${id}`);
}

export const markAllRead = (user) => Notification.update({ read: true }, { where: { user_id: user.id, read: false } });
