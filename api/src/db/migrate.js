import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { SequelizeStorage, Umzug } from 'umzug';
import { database } from './connection.js';
import { raw, rows, sql } from './query.js';
import { inTransaction } from './transaction.js';

export const MIGRATIONS_FOLDER = fileURLToPath(new URL('migrations', import.meta.url));

/** Forward only, and all or nothing. The lock makes processes that start together take turns. */
export function migrate() {
  const umzug = new Umzug({
    migrations: {
      glob: ['*.sql', { cwd: MIGRATIONS_FOLDER }],
      resolve: ({ name, path }) => ({ name, up: async () => rows(raw(await readFile(path, 'utf8'))) }),
    },
    storage: new SequelizeStorage({ sequelize: database.sequelize, tableName: 'migrations' }),
  });
  return inTransaction(async () => {
    await rows(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
    await umzug.up();
  });
}
