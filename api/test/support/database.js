import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setFlagsFromString } from 'node:v8';
import pg from 'pg';
import { closeDatabase, database, openDatabase } from '../../src/db/connection.js';
import { migrate, MIGRATIONS_FOLDER } from '../../src/db/migrate.js';

// Optimising PGlite's WebAssembly costs more processor time than a test file wins back.
export const QUICK_WASM = '--liftoff-only';
setFlagsFromString(QUICK_WASM);

/** A PostgreSQL server on which tests may create databases. Without it they use the embedded one. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onServer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `admissions_test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  const allowConnections = (allow = true) => onServer(`alter database ${name} allow_connections ${allow}`);
  async function refuseConnections() {
    await allowConnections(false);
    await onServer(`select pg_terminate_backend(pid, 10000) from pg_stat_activity where datname = '${name}'`);
  }
  return { databaseUrl: url.href, allowConnections, refuseConnections, drop: () => onServer(`drop database ${name} with (force)`) };
}

/** A migrated embedded database, made once for each state of the migrations, as starting from nothing takes seconds. */
async function embeddedTemplate() {
  const hash = createHash('sha256');
  for (const name of await readdir(MIGRATIONS_FOLDER)) hash.update(name).update(await readFile(path.join(MIGRATIONS_FOLDER, name)));
  const file = path.join(tmpdir(), `admissions-template-${hash.digest('hex').slice(0, 16)}.tar`);
  if (!existsSync(file)) {
    await openDatabase({ inMemory: true });
    await migrate();
    // They are half of the files that each start unpacks.
    for (const name of ['template0', 'template1']) {
      await database.embedded.engine.exec(`alter database ${name} is_template false`);
      await database.embedded.engine.exec(`drop database ${name}`);
    }
    const dump = await database.embedded.engine.dumpDataDir('none');
    await closeDatabase();
    await writeFile(`${file}.${process.pid}`, Buffer.from(await dump.arrayBuffer()));
    await rename(`${file}.${process.pid}`, file);
  }
  return new Blob([await readFile(file)]);
}

/** The settings of a new, empty database, and `drop` if it must be removed afterwards. */
export const freshDatabase = async () => (POSTGRES_URL ? createPostgresDatabase() : { inMemory: true, template: await embeddedTemplate() });
