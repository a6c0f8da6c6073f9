import path from 'node:path';
import { placeOf } from '../adapters/files.js';
import { clock } from '../clock.js';
import { appliedMigrations } from '../db/migrate.js';
import { rows, sql } from '../db/query.js';
import { inTransaction } from '../db/transaction.js';
import { settings } from '../settings.js';
import { SetupError } from '../setupError.js';
import { tableFile } from './format.js';
import { linkOrCopy, newStagingFolder, removeFolder } from './staging.js';
import { dataTables, dumpTable, prepareSession, readSequences } from './tables.js';

/**
 * Fixes the moment of the backup, and takes hold of that moment's files. Gives the ids of documents whose file is missing.
 * A file is removed only after its row, so the lock keeps each in place until it is linked. Leaving the savepoint frees the lock and keeps the snapshot.
 */
async function holdDocuments(folder) {
  await rows(sql`savepoint documents; lock table documents in share mode`);
  const missing = [];
  for (const { id, file_path } of await rows(sql`select distinct on (file_path) id, file_path from documents`)) {
    await linkOrCopy(placeOf(file_path), path.join(folder, 'documents', path.basename(file_path))).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
      missing.push(id);
    });
  }
  await rows(sql`rollback to savepoint documents`);
  return missing;
}

async function writeSnapshot(folder) {
  await rows(sql`set transaction isolation level repeatable read`);
  await prepareSession();
  const missing = await holdDocuments(folder);
  const contents = { made_at: clock.now().toISOString(), migrations: await appliedMigrations(), tables: [] };
  for (const table of await dataTables()) contents.tables.push(await dumpTable(table, tableFile(folder, table.name)));
  return { contents: { ...contents, sequences: await readSequences() }, missing };
}

/** Puts the rows and the documents of one moment in a new folder under DATA_DIR. */
export async function stageBackup() {
  if (!(await appliedMigrations()).length) throw new SetupError('DATABASE_URL: this database has never been served, so there is nothing to back up.');
  const folder = await newStagingFolder(settings.dataDir);
  try {
    return { name: path.basename(folder), ...(await inTransaction(() => writeSnapshot(folder))) };
  } catch (error) {
    await removeFolder(folder);
    throw error;
  }
}
