import { matchKey, STAGES } from '#rules';
import { ordering, page } from '../../db/paging.js';
import { allOf, firstRow, raw, rows, sql } from '../../db/query.js';
import { forbidden, notAvailable } from '../../refusal.js';
import { findLead } from '../leads/find.js';
import { planFor, searchConditions } from '../leads/list.js';
import { visibleApplications } from '../visibility.js';
import { findCase } from './cases.js';
import { APPLICATION_COLUMNS, APPLICATION_REQUIREMENTS, APPLICATION_TIMELINE, APPLICATIONS_FROM, nameOf } from './views.js';

const ORDER = ordering('desc', ['a.updated_at', 'timestamptz'], ['a.id', 'uuid']);

// All that an institution learns of the student and the agency.
const FOR_INSTITUTION = raw(`l.email as student_email, l.phone as student_phone, l.level,
  (select name from organisations where id = l.org_id) as agency_name, ${nameOf('l.owner_id', 'counsellor_name')}`);
const FOR_AGENCY = raw('a.lead_id');

const columnsFor = (user) => sql`${APPLICATION_COLUMNS}, ${user.role === 'institution' ? FOR_INSTITUTION : FOR_AGENCY}`;

export async function readApplication(user, id) {
  const application = await firstRow(sql`select ${columnsFor(user)}, ${APPLICATION_REQUIREMENTS}, ${APPLICATION_TIMELINE} ${APPLICATIONS_FROM}
    where a.id = ${id} and ${visibleApplications(user)}`);
  if (application) return application;
  await findCase(user, id);
  throw notAvailable();
}

export async function conditionsBesidesStage(user, { q, lead_id, institution_id, intake, owner, org_id }) {
  const isInstitution = user.role === 'institution';
  if (isInstitution && (lead_id || owner || org_id)) throw forbidden('Cases cannot be filtered by lead, owner or agency.');
  return allOf(
    visibleApplications(user),
    lead_id && sql`a.lead_id = ${(await findLead(user, lead_id)).id}`,
    institution_id && sql`a.institution_id = ${institution_id}`,
    intake && sql`a.intake_key = ${matchKey(intake)}`,
    owner && sql`l.owner_id = ${owner}`,
    org_id && sql`l.org_id = ${org_id}`,
    ...searchConditions(q, isInstitution ? "split_part(l.search_text, '|', 1)" : undefined)
  );
}

export const forEveryStage = (counted) => Object.fromEntries(STAGES.map((stage) => [stage, counted.find((row) => row.stage === stage)?.count ?? 0]));

/** How many applications are at each stage, under every filter but the stage. */
export async function countByStage(user, filters = {}) {
  const where = await conditionsBesidesStage(user, filters);
  return forEveryStage(await rows(sql`select a.stage, count(*)::integer as count ${APPLICATIONS_FROM} where ${where} group by 1`, planFor(user)));
}

export async function listApplications(user, { limit, cursor, stage, ...filters }) {
  const where = allOf(await conditionsBesidesStage(user, filters), stage && sql`a.stage = ${stage}`);
  const found = await page({ select: sql`select ${columnsFor(user)} ${APPLICATIONS_FROM}`, where, order: ORDER }, { limit, cursor }, planFor(user));
  return cursor ? found : { ...found, counts: await countByStage(user, filters) };
}
