import { raw, rows, sql } from '../../src/db/query.js';

/** The names of the tables in which any row holds this text, in any case. */
export async function tablesHolding(text) {
  const tables = await rows(sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`);
  const holding = [];
  for (const { name } of tables) {
    const found = await rows(sql`select from ${raw(`"${name}"`)} t where strpos(lower(t::text), ${text.toLowerCase()}) > 0 limit 1`);
    if (found.length) holding.push(name);
  }
  return holding;
}
