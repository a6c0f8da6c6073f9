import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { makePrivateFolder, OWNER_ONLY, syncToDisk, syncTree } from '../disk.js';

const databaseFolder = (dataDir) => path.join(dataDir, 'database');
const unfinishedMark = (dataDir) => path.join(dataDir, 'database.unfinished');

/** Where the process that holds the lock says how to reach it. */
export const holderAddressFile = (dataDir) => path.join(dataDir, 'commands.json');

export const hasEmbeddedDatabase = (dataDir) => existsSync(databaseFolder(dataDir)) && !existsSync(unfinishedMark(dataDir));

/** Gives `start` the database's folder. A new one stays marked until it is whole and on disk, so a first start that is cut short begins again. */
export async function startInFolder(dataDir, start) {
  const folder = databaseFolder(dataDir);
  if (hasEmbeddedDatabase(dataDir)) return start(folder);
  await writeFile(unfinishedMark(dataDir), '', { mode: OWNER_ONLY.file });
  await syncToDisk(dataDir, { folder: true });
  await rm(folder, { recursive: true, force: true });
  await makePrivateFolder(folder);
  const engine = await start(folder);
  await syncTree(folder);
  await rm(unfinishedMark(dataDir));
  await syncToDisk(dataDir, { folder: true });
  return engine;
}
