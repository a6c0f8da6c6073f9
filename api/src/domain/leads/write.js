import { leadChangesSchema, leadSchema, localDate, mayDeleteLead, NEEDS_CONTACT, statusRefusal } from '#rules';
import { clock } from '../../clock.js';
import { Application, Lead, LeadEvent, Organisation } from '../../models/index.js';
import { forbidden, invalid, notAllowed, parseOrRefuse } from '../../refusal.js';
import { auditLead } from '../audit.js';
import { announceCasesOf } from '../casework/cases.js';
import { createOnce } from '../createOnce.js';
import { editedFields, refuseFalseEchoes } from '../edits.js';
import { notify } from '../notifications.js';
import { readFile } from './file.js';
import { lockLead, refuseOldLink } from './find.js';
import { assignmentOf, chooseOwner } from './owners.js';
import { refreshLeads } from './scoring.js';

const SHOWN_ON_CASES = ['first_name', 'last_name', 'email', 'phone', 'level'];

export const recordLeadEvent = (user, leadId, kind, details) =>
  LeadEvent.create({ lead_id: leadId, kind, details, by_user: user.id }, { returning: false });

/** Saves changed fields, keeping the rules that span several of them. */
function saveProfile(profile, changes) {
  profile.set(changes);
  if (!profile.email && !profile.phone) throw invalid({ phone: NEEDS_CONTACT, email: NEEDS_CONTACT });
  if (profile.changed('consent') && !changes.consent_on) profile.consent_on = profile.consent ? localDate(clock.now(), 'UTC') : null;
  return profile.save();
}

// A lead's fields are checked here rather than at the door, because its phone numbers are read in its own organisation's country.

export function createLead(user, { id, owner_id, ...typed }) {
  return createOnce(user, 'lead', id, {
    async create(id) {
      const { default_country, ...owner } = await chooseOwner(user, owner_id);
      const lead = await saveProfile(Lead.build({ id, ...owner }), parseOrRefuse(leadSchema(default_country), typed));
      await recordLeadEvent(user, id, 'created');
      await refreshLeads([id]);
      await notify(user, [lead.owner_id], assignmentOf(lead));
    },
    read: (id) => readFile(user, id),
  });
}

export async function editLead(user, id, { was, ...typed }) {
  const lead = await lockLead(user, id);
  refuseFalseEchoes(lead, typed);
  const { default_country } = await Organisation.findByPk(lead.org_id);
  const profile = await Lead.findByPk(lead.id);
  const changes = editedFields(profile, { was, ...parseOrRefuse(leadChangesSchema(default_country), typed) });
  await saveProfile(profile, changes);
  await refreshLeads([lead.id]);
  if (SHOWN_ON_CASES.some((field) => field in changes)) await announceCasesOf([lead.id]);
  return readFile(user, lead.id);
}

/** Asking for the status that the lead already has changes nothing, so a retry is safe. */
export async function changeStatus(user, id, status) {
  const lead = await lockLead(user, id);
  if (status !== lead.status) {
    const refusal = statusRefusal(lead.status, status, await Application.count({ where: { lead_id: lead.id } }));
    if (refusal) throw notAllowed(refusal);
    await Lead.update({ status }, { where: { id: lead.id } });
    await recordLeadEvent(user, lead.id, 'status', { from: lead.status, to: status });
    await refreshLeads([lead.id]);
  }
  return readFile(user, lead.id);
}

export async function deleteLead(user, id) {
  const lead = await lockLead(user, id);
  refuseOldLink(lead, id);
  if (!mayDeleteLead(user, lead)) throw forbidden('Only its owner or an administrator can delete a lead.');
  await Lead.update({ deleted_at: clock.now() }, { where: { id } });
  await recordLeadEvent(user, id, 'removed');
  await auditLead(user, 'lead_deleted', lead);
  await refreshLeads([id]);
  await announceCasesOf([id]);
}
