import { allOf, rows, sql } from '../../db/query.js';
import { planFor } from '../leads/list.js';
import { conditionsBesidesStage, countByStage, listApplications } from './applicationList.js';
import { APPLICATIONS_FROM } from './views.js';

/** Spellings of one intake count as one, under the commonest. Cases with none come last, as null. */
const countByIntake = (user, where) =>
  rows(
    sql`select mode() within group (order by a.intake) as intake, count(*)::integer as count ${APPLICATIONS_FROM}
    where ${where} group by a.intake_key order by a.intake_key is null, count desc, a.intake_key`,
    planFor(user)
  );

const countByInstitution = (user, where) =>
  rows(sql`select i.id, i.name, count(*)::integer as count ${APPLICATIONS_FROM} where ${where} group by i.id order by i.name, i.id`, planFor(user));

/** The applications that match the filters, counted three ways. The count by stage passes over the stage filter. */
export async function countApplications(user, { stage, ...filters }) {
  const where = allOf(await conditionsBesidesStage(user, filters), stage && sql`a.stage = ${stage}`);
  return {
    by_stage: await countByStage(user, filters),
    by_intake: await countByIntake(user, where),
    by_institution: await countByInstitution(user, where),
  };
}

export async function readInsights(user) {
  const by_stage = await countByStage(user);
  const by_intake = await countByIntake(user, await conditionsBesidesStage(user, {}));
  return { total: Object.values(by_stage).reduce((sum, count) => sum + count), by_stage, by_intake };
}

/** An institution gets its insights beside the first page, so that one request fills its Home. */
export async function listCases(user, query) {
  const cases = await listApplications(user, query);
  return user.role === 'institution' && !query.cursor ? { ...cases, insights: await readInsights(user) } : cases;
}
