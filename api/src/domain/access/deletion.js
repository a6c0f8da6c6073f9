import { DAY_MS, FORMER_USER, holds } from '#rules';
import { clock } from '../../clock.js';
import { firstRow, rows, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';
import { User } from '../../models/index.js';
import { notAllowed } from '../../refusal.js';
import { voidOutgrownInvitations } from '../admin/invitations.js';
import { returnTasksToOwners } from '../admin/reassign.js';
import { auditAccount } from '../audit.js';
import { voidLinks } from './links.js';
import { endSessions, readUser, readUsers } from './sessions.js';

// The promise is 30 days. Until then admins can still tell whose caseload they are handing over; the spare day covers a server that was down.
const ERASE_AFTER_MS = 29 * DAY_MS;

const runsTheWorkspace = (user) => user.status === 'active' && holds(user, 'all_orgs') && holds(user, 'manage_accounts');

async function refuseLastOperator(user) {
  // Two operators who leave at the same moment take turns, so that the second sees that the first has gone.
  await rows(sql`select from users where 'all_orgs' = any(permissions) order by id for no key update`);
  const others = await readUsers(sql`'all_orgs' = any(u.permissions) and u.id <> ${user.id}`);
  if (!others.some(runsTheWorkspace)) {
    throw notAllowed('You are the last administrator who manages all accounts. Give another administrator that permission first.');
  }
}

export async function requestDeletion(user) {
  if (runsTheWorkspace(user)) await refuseLastOperator(user);
  await User.update({ status: 'deletion_requested', deletion_requested_at: clock.now() }, { where: { id: user.id } });
  await endSessions(user.id);
  await voidLinks(user.id);
  await voidOutgrownInvitations(user.id);
  await returnTasksToOwners(user.id);
  await auditAccount(user, 'deletion_requested', user);
  return readUser(user.id);
}

/** The server never writes staff names into text, but reminders and snapshots repeat titles that colleagues typed. Gives the leads changed. */
async function eraseMentions({ org_id, full_name, email }) {
  const literal = (text) => text.replace(/[!-/:-@[-`{-~]/g, '\\$&');
  const mention = `(?<!\\w)(${literal(email)}|${literal(full_name)})(?!\\w)`;
  await rows(sql`update notifications set title = regexp_replace(title, ${mention}, ${FORMER_USER}, 'gi')
    where kind = 'reminder' and user_id in (select id from users where org_id = ${org_id}) and title ~* ${mention}`);
  return rows(sql`delete from snapshots s using leads l
    where l.id = s.lead_id and l.org_id = ${org_id} and s.summary || ' ' || s.next_actions::text ~* ${mention} returning l.id`);
}

/** Files saved on phones hold the name, and are fetched again when their revision rises. */
function raiseRevisions(userId, alsoLeads) {
  return rows(sql`update leads set revision = revision + 1 where id in (
    select unnest(${alsoLeads.map(({ id }) => id)}::uuid[])
    union select id from leads where owner_id = ${userId}
    union select lead_id from notes where author_id = ${userId}
    union select lead_id from conversation_entries where author_id = ${userId}
    union select lead_id from documents where uploaded_by = ${userId}
    union select lead_id from tasks where assignee_id = ${userId}
    union select a.lead_id from stage_events e join applications a on a.id = e.application_id where e.by_user = ${userId})`);
}

/** The row stays, because everything that the person authored points to it and takes its name from it. So does the audit trail. */
async function erase(account) {
  const { id } = account;
  await rows(sql`delete from notifications where user_id = ${id}
    or (record_type = 'support_request' and record_id in (select id from support_requests where user_id = ${id}))`);
  await rows(sql`delete from support_requests where user_id = ${id}`);
  await rows(sql`delete from tasks where assignee_id = ${id} and lead_id is null`);
  await raiseRevisions(id, await eraseMentions(account));
  await User.update({ full_name: FORMER_USER, email: null, password_hash: null, push_enabled: false, muted_kinds: [] }, { where: { id } });
  await auditAccount(null, 'account_erased', account);
}

export async function eraseDeletedAccounts() {
  const eraseNext = async () => {
    const account = await firstRow(sql`select id, org_id, full_name, email from users
      where deletion_requested_at <= ${new Date(clock.now() - ERASE_AFTER_MS)} and email is not null limit 1 for no key update skip locked`);
    if (account) await erase(account);
    return account;
  };
  while (await inTransaction(eraseNext));
}
