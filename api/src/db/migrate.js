import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { SequelizeStorage, Umzug } from 'umzug';
import { SetupError } from '../setupError.js';
import { database } from './connection.js';
import { firstRow, raw, rows, sql } from './query.js';
import { inTransaction } from './transaction.js';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('migrations', import.meta.url));

const NO_PRIVILEGE = '42501';

/** Of these migrations, those that this release does not have. */
export function unknownMigrations(names) {
  const known = readdirSync(MIGRATIONS_FOLDER);
  return names.filter((name) => !known.includes(name));
}

export async function appliedMigrations() {
  const { present } = await firstRow(sql`select to_regclass('migrations') is not null as present`);
  return present ? (await rows(sql`select name from migrations order by name`)).map(({ name }) => name) : [];
}

/** Makes processes that start together take turns, until the transaction ends. */
export const lockSchema = () => rows(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);

/** Forward only, and all or nothing. `only` names the migrations to stop at. */
export function migrate({ only } = {}) {
  const umzug = new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_FOLDER }],
      resolve: ({ name, path }) => ({ name, up: async () => rows(raw(await readFile(path, 'utf8'))) }),
    },
    storage: new SequelizeStorage({ sequelize: database.sequelize, tableName: 'migrations' }),
  });
  return inTransaction(async () => {
    await lockSchema();
    const [unknown] = unknownMigrations(await appliedMigrations());
    if (unknown) throw new SetupError(`This database was last used by a newer release (it has ${unknown}). Run that release or a later one.`);
    await umzug.up(only && { migrations: only, rerun: 'SKIP' }).catch((error) => {
      const cause = error.original ?? error.cause;
      throw cause?.code === NO_PRIVILEGE ? new SetupError(`DATABASE_URL: this user must own the database (${cause.message}).`) : error;
    });
  });
}
