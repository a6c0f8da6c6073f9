import { writeSheet } from '../../adapters/sheetWriter.js';
import { ordering, page } from '../../db/paging.js';
import { allOf, firstRow, raw, sql } from '../../db/query.js';
import { audit } from '../audit.js';
import { filterConditions, LEAD_ROW } from '../leads/list.js';
import { visibleLeads } from '../visibility.js';

const BATCH_ROWS = 1000;

/** An import matches each of these headers to its field again, but for the last four, which the server decides. */
const EXPORT_COLUMNS = {
  first_name: 'First name',
  last_name: 'Last name',
  email: 'Email',
  phone: 'Phone',
  second_phone: 'Second phone',
  city: 'City',
  state: 'State',
  region: 'Region',
  country_interest: 'Country of interest',
  level: 'Level',
  intake: 'Intake',
  source: 'Source',
  date_of_birth: 'Date of birth',
  nationality: 'Nationality',
  guardian_name: 'Guardian name',
  guardian_phone: 'Guardian phone',
  education: 'Education',
  consent: 'Consent',
  consent_on: 'Consent date',
  created_at: 'Enquiry date',
  status: 'Status',
  engagement_score: 'Score',
  owner_name: 'Counsellor',
  last_activity_at: 'Last activity',
};

const SELECT = raw(`select ${LEAD_ROW}, l.date_of_birth, l.nationality, l.guardian_name, l.guardian_phone, l.education, l.consent_on,
  case when l.consent then 'yes' else 'no' end as consent from leads l`);

// The one order that work on a lead cannot change while the file is being written.
const NEWEST_FIRST = ordering('desc', ['l.created_at', 'timestamptz'], ['l.id', 'uuid']);

async function* batchesOf(where) {
  let cursor;
  do {
    const { data, next_cursor } = await page({ select: SELECT, where, order: NEWEST_FIRST }, { limit: BATCH_ROWS, cursor });
    if (data.length) yield data.map((lead) => Object.keys(EXPORT_COLUMNS).map((field) => lead[field]));
    cursor = next_cursor;
  } while (cursor);
}

/** Goes on the audit trail first. Gives the function that then streams the file. */
export async function prepareExport(user, { format, ...filters }) {
  const where = allOf(visibleLeads(user), filterConditions(filters));
  const { leads } = await firstRow(sql`select count(*)::integer as leads from leads l where ${where}`);
  await audit(user, 'leads_exported', { details: { leads, format } });
  return (destination) => writeSheet(format, Object.values(EXPORT_COLUMNS), batchesOf(where), destination);
}
