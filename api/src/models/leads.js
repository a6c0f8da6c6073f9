import { LEAD_FIELDS, leadKeys } from '#rules';
import { BOOLEAN, DATEONLY, defineModel, ID, JSONB, NOW, TEXT, TIME, UUID, withDefault } from './define.js';

export const LEAD_KEY_COLUMNS = ['search_text', 'name_key', 'source_key', 'city_key', 'state_key', 'region_key'];

const setKeys = (lead) => lead.set(leadKeys(lead));

/** The score, the last activity and the revision are not here: only `refreshLeads` writes them. */
export const Lead = defineModel(
  'leads',
  {
    id: ID,
    org_id: UUID,
    owner_id: UUID,
    ...Object.fromEntries([...LEAD_FIELDS, ...LEAD_KEY_COLUMNS].map((column) => [column, TEXT])),
    date_of_birth: DATEONLY,
    consent: withDefault(BOOLEAN, false),
    consent_on: DATEONLY,
    status: withDefault(TEXT, 'new'),
    created_at: NOW,
    deleted_at: TIME,
    merged_into: UUID,
  },
  { hooks: { beforeSave: setKeys, beforeBulkCreate: (leads) => leads.forEach(setKeys) } }
);

export const LeadEvent = defineModel('lead_events', { id: ID, lead_id: UUID, kind: TEXT, details: withDefault(JSONB, {}), by_user: UUID, at: NOW });

export const RemovedRecord = defineModel('removed_records', { id: ID, lead_id: UUID, assignee_id: UUID, institution_id: UUID });
