import { removeFilesAfterCommit } from '../../adapters/files.js';
import { rows, sql } from '../../db/query.js';
import { inTransaction } from '../../db/transaction.js';
import { auditLead } from '../audit.js';
import { announceCasesOf } from '../casework/cases.js';
import { announceLeads } from '../leads/scoring.js';
import { dropSpreadsheetsOf } from '../sheets/imports.js';
import { actingAdmin } from './acting.js';
import { lockAnyLead, restoreLimit } from './removedLeads.js';

const SWEEP_BATCH = 50;

/**
 * Deleting the lead's row takes its whole file, its notifications and the records merged into it. The rest is found here by type and id,
 * as a client chooses ids, and may give a task the id of someone else's record.
 */
async function erase(actor, lead) {
  // A reminder raised before its task was linked to the student does not carry the lead.
  await rows(sql`delete from notifications where record_type = 'task' and record_id in (
    select id from tasks where lead_id = ${lead.id} union all select id from removed_records where lead_id = ${lead.id})`);
  await rows(sql`update audit_events set details = '{}' where record_type = 'lead' and record_id in (
    select id from leads where id = ${lead.id} or merged_into = ${lead.id})`);
  await rows(sql`delete from leads where id = ${lead.id}`);
  await auditLead(actor, 'lead_erased', lead);
  announceLeads([lead]);
  removeFilesAfterCommit();
}

export async function eraseLead(user, id) {
  const admin = await actingAdmin(user, 'manage_leads');
  const lead = await lockAnyLead(admin, id);
  await dropSpreadsheetsOf(lead.org_id);
  await announceCasesOf([lead.id]);
  await erase(admin, lead);
}

/** A merged-away record is kept as long as its survivor, so that old links still lead there. */
export async function eraseLapsedLeads() {
  const eraseBatch = async () => {
    const lapsed = await rows(sql`select id, org_id, owner_id from leads where deleted_at <= ${restoreLimit()} and merged_into is null
      limit ${SWEEP_BATCH} for update skip locked`);
    for (const lead of lapsed) await erase(null, lead);
    return lapsed.length;
  };
  while ((await inTransaction(eraseBatch)) === SWEEP_BATCH);
}
