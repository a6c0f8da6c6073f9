import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { placeOf } from '../../api/src/adapters/files.js';
import { withDatabase } from '../../api/src/commands/run.js';
import { firstRow, raw, sql } from '../../api/src/db/query.js';
import { readSettings } from '../../api/src/settings.js';
import { sha256 } from '../../api/test/support/contents.js';
import { brokenRules } from '../../api/test/support/invariants.js';

const plain = (value) => (value instanceof Date ? value.toISOString() : value);

async function isKept(id, { table, fields, gone, sha256: checksum }) {
  const row = await firstRow(sql`select * from ${raw(table)} where id = ${id}`);
  if (gone || !row) return Boolean(gone) === !row;
  if (checksum && (await readFile(placeOf(row.file_path)).then(sha256, () => undefined)) !== checksum) return false;
  return Object.entries(fields).every(([name, value]) => isDeepStrictEqual(plain(row[name]), value));
}

/** Opens the database as the last kill left it, and gives a sentence for each lost write and each broken rule. */
export const audit = (env, promised) =>
  withDatabase(readSettings(env), async () => {
    const problems = await brokenRules();
    for (const [id, promise] of promised) if (!(await isKept(id, promise))) problems.push(`a write to ${id} in ${promise.table} was lost`);
    return problems;
  });
