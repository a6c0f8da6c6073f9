import { hintAfterCommit } from '../../adapters/live.js';
import { rows, sql } from '../../db/query.js';
import { Application, Institution, RemovedRecord } from '../../models/index.js';
import { notAvailable, removed } from '../../refusal.js';
import { findLead, refuseMissing, resolveLead } from '../leads/find.js';
import { refreshLeads } from '../leads/scoring.js';
import { notify } from '../notifications.js';
import { covers, institutionScope } from '../visibility.js';

// An open app reloads its cases on any hint, so a large change needs only a few.
const HINTS_PER_ORGANISATION = 20;

const announceCase = ({ id, org_id }) => hintAfterCommit({ type: 'application', id, org_id });

async function refuseMissingCase(user, id) {
  if (user.role !== 'institution') return refuseMissing(user, id);
  const institution = await Institution.findByPk((await RemovedRecord.findByPk(id))?.institution_id);
  throw institution && covers(institutionScope(user), institution) ? removed() : notAvailable();
}

async function leadOfCase(user, application, institution, options) {
  if (user.role !== 'institution') return findLead(user, application.lead_id, options);
  if (!covers(institutionScope(user), institution)) throw notAvailable();
  const lead = await resolveLead(application.lead_id, options);
  if (!lead || lead.deleted_at) throw removed();
  return lead;
}

/** An application with its lead and institution, for the agency or for the institution that follows it. With `lock`, the lead is held. */
export async function findCase(user, id, { lock = false } = {}) {
  const read = async () => (await Application.findByPk(id)) ?? refuseMissingCase(user, id);
  const found = await read();
  const institution = await Institution.findByPk(found.institution_id);
  const lead = await leadOfCase(user, found, institution, { lock });
  return { application: lock ? await read() : found, lead, institution };
}

export const lockCase = (user, id) => findCase(user, id, { lock: true });

/** Ends a write that brings no notification: `refreshLeads`, and for a case a hint to the institution's open apps. */
export async function refreshCase({ application, lead, institution }) {
  await refreshLeads([lead.id]);
  if (institution?.org_id) announceCase({ id: application.id, org_id: institution.org_id });
}

/** For a change to leads that shows on their cases: hints to the open apps of the institutions that follow them. */
export async function announceCasesOf(leadIds) {
  const cases = await rows(sql`select id, org_id from (select a.id, i.org_id, row_number() over (partition by i.org_id) as place
    from applications a join institutions i on i.id = a.institution_id where a.lead_id = any(${leadIds}) and i.org_id is not null) followed
    where place <= ${HINTS_PER_ORGANISATION}`);
  cases.forEach(announceCase);
}

/** Tells the counsellor and the institution's users. `title` is a function of the student's name. */
export async function notifyCase(actor, { application, lead, institution }, kind, title) {
  const followers = await rows(sql`select id from users where org_id = ${institution.org_id} and role = 'institution'`);
  const userIds = [lead.owner_id, ...followers.map(({ id }) => id)];
  await notify(actor, userIds, { kind, title, record_type: 'application', record_id: application.id, lead });
}
