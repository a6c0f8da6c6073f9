import { createReadStream, createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { firstRow, raw, rows, sql } from '../db/query.js';
import { OWNER_ONLY } from '../disk.js';

// Tables are read from the catalogue, so whatever a migration adds is backed up. All of this runs within a transaction.

/** The state of running processes, which a server makes again by itself. */
const NOT_DATA = ['migrations', 'job_runs', 'rate_limits', 'socket_io_attachments'];
const FETCH_ROWS = 500;
const INSERT_BYTES = 2 * 1024 * 1024;

const quoted = pg.escapeIdentifier;
const run = (text) => rows(raw(text));

/** Fixes the text form of values, and lifts the time limits that suit a request. */
export const prepareSession = () =>
  run(`set local datestyle = 'ISO, YMD'; set local timezone = 'UTC'; set local extra_float_digits = 3;
    set local statement_timeout = 0; set local idle_in_transaction_session_timeout = 0`);

/** Each table with the type of each column. Generated columns are left out, as they compute themselves. */
export const dataTables = () =>
  rows(sql`select relname as name, json_object_agg(attname, format_type(atttypid, atttypmod) order by attnum) as types
    from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
    where relkind = 'r' and relnamespace = current_schema()::regnamespace and relname <> all(${NOT_DATA}) group by relname order by relname`);

export const hasRows = async ({ name }) => (await run(`select from ${quoted(name)} limit 1`)).length > 0;

export async function dumpTable({ name, types }, file) {
  const columns = Object.keys(types);
  let count = 0;
  async function* lines() {
    await run(`declare dump no scroll cursor for
      select array_to_json(array[${columns.map((column) => `${quoted(column)}::text`)}])::text as line from ${quoted(name)}`);
    for (let batch; (batch = await run(`fetch ${FETCH_ROWS} from dump`)).length; count += batch.length)
      yield batch.map(({ line }) => `${line}\n`).join('');
    await run('close dump');
  }
  await pipeline(lines, createWriteStream(file, { mode: OWNER_ONLY.file }));
  return { name, columns, rows: count };
}

/** Gives the number of rows that the table then holds. */
export async function loadTable({ name, types }, columns, file) {
  const values = columns.map((column, index) => `(line->>${index})::${types[column]}`);
  const insert = raw(`insert into ${quoted(name)} (${columns.map(quoted)}) overriding system value select ${values}`);
  const batch = { lines: [], bytes: 0 };
  const flush = () => rows(sql`${insert} from jsonb_array_elements(${`[${batch.lines.splice(0)}]`}::jsonb) line`).then(() => (batch.bytes = 0));
  await run(`delete from ${quoted(name)}`);
  for await (const line of createInterface({ input: createReadStream(file) })) {
    batch.lines.push(line);
    if ((batch.bytes += line.length) > INSERT_BYTES) await flush();
  }
  await flush();
  await run(`analyze ${quoted(name)}`);
  return (await firstRow(raw(`select count(*)::int from ${quoted(name)}`))).count;
}

/** Lets tables load in any order with no trigger firing, which needs no superuser. The keys are checked as they come back. */
export async function withoutKeysOrTriggers(tables, work) {
  const keys = await rows(sql`select conrelid::regclass::text as holder, conname as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`);
  for (const { holder, name } of keys) await run(`alter table ${holder} drop constraint ${quoted(name)}`);
  for (const { name } of tables) await run(`alter table ${quoted(name)} disable trigger user`);
  await work();
  for (const { name } of tables) await run(`alter table ${quoted(name)} enable trigger user`);
  for (const { holder, name, definition } of keys) await run(`alter table ${holder} add constraint ${quoted(name)} ${definition}`);
}

export async function readSequences() {
  const used = await rows(sql`select sequencename, last_value from pg_sequences where schemaname = current_schema() and last_value is not null`);
  return Object.fromEntries(used.map(({ sequencename, last_value }) => [sequencename, last_value]));
}

export async function setSequences(sequences) {
  for (const [name, value] of Object.entries(sequences)) await rows(sql`select setval(${quoted(name)}::regclass, ${value}::bigint)`);
}
