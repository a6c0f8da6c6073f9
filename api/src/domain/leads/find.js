import { firstRow, PREPARED, raw, sql } from '../../db/query.js';
import { RemovedRecord } from '../../models/index.js';
import { notAllowed, notAvailable, removed } from '../../refusal.js';
import { covers, leadScope } from '../visibility.js';

/** The few columns that rules ask about, following a merge to its survivor. It checks nobody's access. */
export async function resolveLead(id, { lock = false } = {}) {
  const query = sql`select id, org_id, owner_id, status, first_name, last_name, deleted_at, merged_into from leads where id = ${id}
    ${raw(lock ? 'for no key update' : '')}`;
  const lead = await firstRow(query, PREPARED);
  return lead?.merged_into ? resolveLead(lead.merged_into, { lock }) : lead;
}

/** Refuses a lead outside the account's reach as if it had never existed. */
export async function findLead(user, id, options) {
  const lead = await resolveLead(id, options);
  if (!lead || !covers(leadScope(user), lead)) throw notAvailable();
  if (lead.deleted_at) throw removed();
  return lead;
}

/** Every write to a file starts here and ends with `refreshLeads`, so that writes to one file take turns. */
export const lockLead = (user, id) => findLead(user, id, { lock: true });

/** Refuses the id of a record that is not there: as removed for those who could see it, and otherwise as not available. */
export async function refuseMissing(user, id) {
  const trace = await RemovedRecord.findByPk(id);
  if (trace?.lead_id) await findLead(user, trace.lead_id);
  throw trace?.lead_id || trace?.assignee_id === user.id ? removed() : notAvailable();
}

/** A note, task, entry or document with its lead. With `lock`, it is read again once the lead is held. */
export async function findInFile(user, model, id, { lock = false } = {}) {
  const found = (await model.findByPk(id)) ?? (await refuseMissing(user, id));
  const lead = await findLead(user, found.lead_id, { lock });
  return { lead, record: lock ? ((await model.findByPk(id)) ?? (await refuseMissing(user, id))) : found };
}

/** Deletes a part of a file, leaving the trace that `refuseMissing` reads. */
export async function removeFromFile(record, trace = {}) {
  await RemovedRecord.upsert({ id: record.id, lead_id: record.lead_id, ...trace });
  await record.destroy();
}

/** An old link to a duplicate opens the survivor, but must not delete it, erase it or merge it away. */
export function refuseOldLink(lead, id) {
  if (lead.id !== id) throw notAllowed('This lead was merged into another. Open that one instead.');
}
