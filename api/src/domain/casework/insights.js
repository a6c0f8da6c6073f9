import { asArray, firstRow, sql } from '../../db/query.js';
import { planFor } from '../leads/list.js';
import { conditionsBesidesStage, forEveryStage, listApplications } from './applicationList.js';
import { APPLICATIONS_FROM } from './views.js';

/**
 * The applications that match the filters, read once and counted three ways. The count by stage passes over the stage filter.
 * Spellings of one intake count as one, under the commonest, and cases with none come last, as null.
 */
export async function countApplications(user, { stage, ...filters }) {
  const byStage = sql`select stage, sum(count) as count from alike group by 1`;
  const byIntake = sql`select (array_agg(intake order by count desc, intake))[1] as intake, sum(count) as count
    from (select intake_key, intake, sum(count) as count from at_stage group by 1, 2) spellings
    group by intake_key order by intake_key is null, 2 desc, intake_key`;
  const byInstitution = sql`select i.id, i.name, sum(count) as count from at_stage join institutions i on i.id = institution_id
    group by i.id order by i.name, i.id`;
  const counts = await firstRow(
    sql`with alike as (select a.stage, a.intake_key, a.intake, a.institution_id, count(*) ${APPLICATIONS_FROM}
      where ${await conditionsBesidesStage(user, filters)} group by 1, 2, 3, 4),
    at_stage as (select * from alike where stage = coalesce(${stage ?? null}, stage))
    select ${asArray(byStage)} as by_stage, ${asArray(byIntake)} as by_intake, ${asArray(byInstitution)} as by_institution`,
    planFor(user)
  );
  return { ...counts, by_stage: forEveryStage(counts.by_stage) };
}

export async function readInsights(user) {
  const { by_stage, by_intake } = await countApplications(user, {});
  return { total: Object.values(by_stage).reduce((sum, count) => sum + count), by_stage, by_intake };
}

/** An institution gets its insights beside the first page, so that one request fills its Home. */
export async function listCases(user, query) {
  const cases = await listApplications(user, query);
  return user.role === 'institution' && !query.cursor ? { ...cases, insights: await readInsights(user) } : cases;
}
