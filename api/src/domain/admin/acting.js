import { holds } from '#rules';
import { raw, rows, sql } from '../../db/query.js';
import { forbidden, notActive } from '../../refusal.js';
import { readUser } from '../access/sessions.js';

/**
 * The admin as they are now, held until the act is committed, so that a change to their own account comes wholly before it or after it.
 * An act on another account holds that one too. Taking both in the order of their ids lets two opposite acts take turns.
 */
export async function actingAdmin(user, permission, accountId) {
  const lock = raw(accountId ? 'for no key update' : 'for share');
  await rows(sql`select from users where id in (${user.id}, ${accountId ?? user.id}) order by id ${lock}`);
  const admin = await readUser(user.id);
  if (admin.status !== 'active') throw notActive('deactivated');
  if (!holds(admin, permission)) throw forbidden();
  return admin;
}

/** Throws a rule's refusal, if it made one. */
export function forbidIf(refusal) {
  if (refusal) throw forbidden(refusal);
}
