import { fullName, furthestStatus, LEAD_FIELDS, mayDeleteLead } from '#rules';
import { clock } from '../../clock.js';
import { raw, rows, sql } from '../../db/query.js';
import { Lead } from '../../models/index.js';
import { forbidden, invalid, notAllowed } from '../../refusal.js';
import { auditLead } from '../audit.js';
import { announceCasesOf } from '../casework/cases.js';
import { readFile } from './file.js';
import { lockLead, refuseOldLink } from './find.js';
import { refreshLeads } from './scoring.js';
import { recordLeadEvent } from './write.js';

const FILE_TABLES = ['applications', 'tasks', 'notes', 'conversation_entries', 'documents', 'lead_events', 'removed_records', 'notifications'];

/** Without a choice the survivor keeps its own values and fills its blanks from the duplicate. */
function pickValues(survivor, duplicate, take) {
  const isTaken = (field) => duplicate[field] !== null && (take.includes(field) || survivor[field] === null);
  // Where only one of them consented, the date goes with the answer that is kept, unless it was picked.
  const deciding = (field) => (field === 'consent_on' && !take.includes(field) && survivor.consent !== duplicate.consent ? 'consent' : field);
  const [picked, not_picked] = [{}, {}];
  for (const field of LEAD_FIELDS.filter((field) => duplicate[field] !== survivor[field])) {
    const [winner, loser] = isTaken(deciding(field)) ? [duplicate, survivor] : [survivor, duplicate];
    picked[field] = winner[field];
    if (loser[field] !== null) not_picked[field] = loser[field];
  }
  return { picked, not_picked };
}

async function moveFile(duplicate, survivor) {
  // The duplicate's owner may not see the survivor, so their open tasks go to the owner who stays.
  await rows(
    sql`update tasks set assignee_id = ${survivor.owner_id} where lead_id = ${duplicate.id} and assignee_id = ${duplicate.owner_id} and not done`
  );
  for (const table of FILE_TABLES) await rows(sql`update ${raw(table)} set lead_id = ${survivor.id} where lead_id = ${duplicate.id}`);
  await rows(sql`delete from snapshots where lead_id = ${duplicate.id}`);
  await rows(sql`update leads set merged_into = ${survivor.id}, deleted_at = coalesce(deleted_at, ${clock.now()})
    where id = ${duplicate.id} or merged_into = ${duplicate.id}`);
}

export async function mergeLeads(user, id, { duplicate_id, take = [] }) {
  if (duplicate_id === id) throw invalid({ duplicate_id: 'Choose another lead to merge into this one.' });
  const locked = {};
  // In the order of their ids, so that two opposite merges cannot wait on each other.
  for (const leadId of [id, duplicate_id].sort()) locked[leadId] = await lockLead(user, leadId);
  const [survivor, duplicate] = [await Lead.findByPk(locked[id].id), await Lead.findByPk(locked[duplicate_id].id)];
  if (survivor.id === duplicate.id) return readFile(user, survivor.id);
  refuseOldLink(duplicate, duplicate_id);
  if (survivor.org_id !== duplicate.org_id) throw notAllowed('Only leads of one organisation can be merged.');
  if (!mayDeleteLead(user, duplicate)) throw forbidden('Only the owner of the duplicate or an administrator can merge it away.');

  const { picked, not_picked } = pickValues(survivor, duplicate, take);
  const status = furthestStatus(survivor.status, duplicate.status);
  await recordLeadEvent(user, survivor.id, 'merge', { duplicate_name: fullName(duplicate), not_picked, from: survivor.status, to: status });
  await survivor.update({ ...picked, status });
  await moveFile(duplicate, survivor);
  await auditLead(user, 'lead_merged', survivor, { duplicate_id: duplicate.id });
  await refreshLeads([survivor.id, duplicate.id]);
  await announceCasesOf([survivor.id]);
  return readFile(user, survivor.id);
}
