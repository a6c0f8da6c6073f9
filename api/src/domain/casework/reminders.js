import { clock } from '../../clock.js';
import { rows, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';
import { resolveLead } from '../leads/find.js';
import { notify } from '../notifications.js';

const BATCH = 100;

async function raiseBatch() {
  const due = await rows(sql`update tasks set reminded = true where id in (
      select id from tasks where remind_at <= ${clock.now()} and not reminded and not done limit ${BATCH} for no key update skip locked)
    returning id, title, lead_id, assignee_id`);
  for (const { id, title, lead_id, assignee_id } of due) {
    const lead = lead_id && (await resolveLead(lead_id));
    if (!lead?.deleted_at) await notify(null, [assignee_id], { kind: 'reminder', title, record_type: 'task', record_id: id, lead });
  }
  return due.length;
}

/** Each reminder is marked and raised in one transaction, so it is raised once. */
export async function raiseDueReminders() {
  while ((await inTransaction(raiseBatch)) === BATCH);
}
