import { DAY_MS, LIMITS } from '#rules';
import { clock } from '../../clock.js';
import { ordering, page } from '../../db/paging.js';
import { allOf, iso, raw, sql } from '../../db/query.js';
import { Lead } from '../../models/index.js';
import { notAllowed, notAvailable } from '../../refusal.js';
import { auditLead } from '../audit.js';
import { announceCasesOf } from '../casework/cases.js';
import { readFile } from '../leads/file.js';
import { refuseOldLink, resolveLead } from '../leads/find.js';
import { LEAD_ROW, searchConditions } from '../leads/list.js';
import { refreshLeads } from '../leads/scoring.js';
import { recordLeadEvent } from '../leads/write.js';
import { covers, leadScope, within } from '../visibility.js';
import { actingAdmin } from './acting.js';

const LAST_REMOVED_FIRST = ordering('desc', ['l.deleted_at', 'timestamptz'], ['l.id', 'uuid']);

const SELECT = raw(`select ${LEAD_ROW}, ${iso('l.deleted_at')}, ${iso(`(l.deleted_at + interval '${LIMITS.restoreDays * 24} hours')`, 'erased_at')},
  (select u.full_name from lead_events e join users u on u.id = e.by_user where e.lead_id = l.id and e.kind = 'removed' order by e.at desc limit 1)
    as deleted_by_name from leads l`);

/** A lead that was removed at this time or earlier is past restoring. */
export const restoreLimit = () => new Date(clock.now() - LIMITS.restoreDays * DAY_MS);

export function listRemovedLeads(admin, { q, ...paging }) {
  const where = allOf(within(leadScope(admin)), sql`l.deleted_at > ${restoreLimit()} and l.merged_into is null`, ...searchConditions(q));
  return page({ select: SELECT, where, order: LAST_REMOVED_FIRST }, paging);
}

/** Holds a lead in the admin's reach, removed or not. */
export async function lockAnyLead(admin, id) {
  const lead = await resolveLead(id, { lock: true });
  if (!lead || !covers(leadScope(admin), lead)) throw notAvailable();
  refuseOldLink(lead, id);
  return lead;
}

/** Restoring a lead that is not removed changes nothing, so a retry is safe. */
export async function restoreLead(user, id) {
  const admin = await actingAdmin(user, 'manage_leads');
  const lead = await lockAnyLead(admin, id);
  if (lead.deleted_at) {
    if (lead.deleted_at <= restoreLimit()) throw notAllowed(`This lead was removed more than ${LIMITS.restoreDays} days ago.`);
    await Lead.update({ deleted_at: null }, { where: { id } });
    await recordLeadEvent(admin, id, 'restored');
    await auditLead(admin, 'lead_restored', lead);
    await refreshLeads([id]);
    await announceCasesOf([id]);
  }
  return readFile(admin, id);
}
