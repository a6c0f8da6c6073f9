import { stat } from 'node:fs/promises';
import { placeOf } from '../../src/adapters/files.js';
import { rows, sql } from '../../src/db/query.js';
import { storedFiles } from './contents.js';

// What must be true of the open database whatever happened to it, written apart from the code that keeps it true.
// Each query finds the records that break its rule.
const RULES = {
  'has a score that differs from the formula': sql`select id from leads l
    where merged_into is null and coalesce(score_lapses_at > now(), true) and engagement_score <> least(100,
      30 * least(2, (select count(*) from conversation_entries where lead_id = l.id and direction = 'in' and at > now() - interval '336 hours'))
      + 20 * least(1, (select count(*) from documents where lead_id = l.id and created_at > now() - interval '336 hours'))
      + 20 * (status = 'qualified')::int
      + 10 * least(2, (select count(*) from tasks where lead_id = l.id and done_at > now() - interval '336 hours'))
      + 10 * coalesce(last_activity_at > now() - interval '72 hours', false)::int)`,
  'has a note later than its last activity': sql`select l.id from leads l join notes n on n.lead_id = l.id
    where n.created_at > coalesce(l.last_activity_at, '-infinity')`,
  'is converted with no application': sql`select id from leads l
    where status = 'converted' and merged_into is null and not exists (select from applications where lead_id = l.id)`,
  'is at a stage that its last event does not name': sql`select id from applications a
    where stage is distinct from (select to_stage from stage_events where application_id = a.id order by seq desc limit 1)`,
  'does not start where the stage event before it ended': sql`select id from (
    select id, from_stage, lag(to_stage) over (partition by application_id order by seq) as before from stage_events) e
    where from_stage is distinct from before`,
};

async function brokenFiles() {
  const problems = [];
  for (const { id, file_path, size_bytes } of await rows(sql`select id, file_path, size_bytes from documents`)) {
    const file = await stat(placeOf(file_path)).catch(() => undefined);
    if (file?.size !== size_bytes) problems.push(`${id} lacks its file`);
  }
  const strays = await rows(
    sql`select unnest(${await storedFiles()}::text[]) as name except select file_path from documents except select file_path from loose_files`
  );
  return [...problems, ...strays.map(({ name }) => `the file ${name} belongs to nothing and will never be swept`)];
}

/** A sentence for each broken rule. Ask while nothing writes. */
export async function brokenRules() {
  const problems = await brokenFiles();
  for (const [rule, query] of Object.entries(RULES)) problems.push(...(await rows(query)).map(({ id }) => `${id} ${rule}`));
  return problems;
}
