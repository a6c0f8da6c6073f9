import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { documentsFolder, placeOf } from '../../src/adapters/files.js';
import { raw, rows, sql } from '../../src/db/query.js';
import { inTransaction } from '../../src/db/transaction.js';

// What the open database and DATA_DIR hold, read without the backup's own code.

const PROCESS_STATE = ['job_runs', 'rate_limits', 'socket_io_attachments'];

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

export const tableNames = async () =>
  (await rows(sql`select tablename from pg_tables where schemaname = 'public' and tablename <> all(${PROCESS_STATE}) order by 1`)).map(
    ({ tablename }) => tablename
  );

export const storedFiles = async () => (existsSync(documentsFolder()) ? (await readdir(documentsFolder())).sort() : []);

/** Every row of every table as text, generated columns included, and every file's checksum. */
export const everyRowAndFile = () =>
  inTransaction(async () => {
    await rows(sql`set local timezone = 'UTC'`);
    const contents = { files: {} };
    for (const table of await tableNames()) contents[table] = (await rows(raw(`select t::text as row from ${table} t`))).map(({ row }) => row).sort();
    for (const name of await storedFiles()) contents.files[name] = sha256(await readFile(placeOf(name)));
    return contents;
  });
