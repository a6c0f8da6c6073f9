import { existsSync } from 'node:fs';
import { chmod, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { documentsFolder, placeOf } from '../adapters/files.js';
import { unpack } from '../backup/archive.js';
import { damaged, describeContents, tableFile, tooNew, verifiedManifest } from '../backup/format.js';
import { linkOrCopy, newStagingFolder, removeFolder } from '../backup/staging.js';
import { dataTables, hasRows, loadTable, prepareSession, setSequences, withoutKeysOrTriggers } from '../backup/tables.js';
import { appliedMigrations, lockSchema, migrate, unknownMigrations } from '../db/migrate.js';
import { inTransaction } from '../db/transaction.js';
import { makePrivateFolder, OWNER_ONLY, prepareDataDir, syncToDisk } from '../disk.js';
import { SetupError } from '../setupError.js';
import { withDatabase } from './run.js';

async function refuseUnlessEmpty({ migrations }) {
  const advice = 'Nothing was changed. Restore into a new DATA_DIR or a new PostgreSQL database.';
  for (const table of await dataTables()) if (await hasRows(table)) throw new SetupError(`This database already holds data. ${advice}`);
  if ((await appliedMigrations()).some((name) => !migrations.includes(name))) {
    throw new SetupError(`This database was set up by a later release than the backup. ${advice}`);
  }
}

/** The rows go into the schema that they came from. The later migrations then bring both up to date. */
async function loadRows(folder, manifest) {
  await migrate({ only: manifest.migrations });
  const tables = await dataTables();
  await withoutKeysOrTriggers(tables, async () => {
    for (const { name, columns, rows } of manifest.tables) {
      const table = tables.find((candidate) => candidate.name === name);
      if (!table || columns.some((column) => !table.types[column])) throw damaged(`its table ${name} is not one that its migrations make`);
      if ((await loadTable(table, columns, tableFile(folder, name))) !== rows) throw damaged(`rows of ${name} are missing`);
    }
  });
  await setSequences(manifest.sequences);
  await migrate();
}

/** A file's name is never used for other bytes, so one that is already there is replaced by its own checked copy. */
async function placeDocuments(folder) {
  const added = [];
  await makePrivateFolder(documentsFolder());
  try {
    for (const name of await readdir(path.join(folder, 'documents'))) {
      const [staged, place] = [path.join(folder, 'documents', name), placeOf(name)];
      if (!existsSync(place)) added.push(place);
      await chmod(staged, OWNER_ONLY.file);
      await rename(staged, place).catch(() => linkOrCopy(staged, place));
      await syncToDisk(place);
    }
    for (const changed of [documentsFolder(), path.dirname(documentsFolder())]) await syncToDisk(changed, { folder: true });
  } catch (error) {
    for (const place of added) await rm(place, { force: true });
    throw error;
  }
}

/** The whole file is checked before the database is opened, and the rows commit together once the documents are on disk. */
export async function restore(chosen, file) {
  if (!existsSync(file)) throw new SetupError(`${file} does not exist.`);
  await prepareDataDir(chosen.dataDir);
  const folder = await newStagingFolder(chosen.dataDir);
  try {
    await unpack(file, folder);
    const manifest = await verifiedManifest(folder);
    if (unknownMigrations(manifest.migrations).length) throw tooNew();
    await withDatabase(chosen, () =>
      inTransaction(async () => {
        await prepareSession();
        await lockSchema();
        await refuseUnlessEmpty(manifest);
        await loadRows(folder, manifest);
        await placeDocuments(folder);
      })
    );
    return `Restored ${describeContents(manifest)}, as they were at ${manifest.made_at}.`;
  } finally {
    await removeFolder(folder);
  }
}
