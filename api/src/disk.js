import { chmod, mkdir, open, readdir } from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from './setupError.js';

export const OWNER_ONLY = { folder: 0o700, file: 0o600 };

export const makePrivateFolder = (folder) => mkdir(folder, { recursive: true, mode: OWNER_ONLY.folder });

/** A folder that already holds something may be someone's home, so its mode is left alone. */
export async function prepareDataDir(dataDir) {
  try {
    await makePrivateFolder(dataDir);
    if (!(await readdir(dataDir)).length) await chmod(dataDir, OWNER_ONLY.folder);
  } catch (error) {
    throw new SetupError(`DATA_DIR: ${dataDir} must be a folder that this user owns (${error.code}).`);
  }
}

/** Windows cannot sync a folder, and needs no such step. */
export const canSyncFolders = process.platform !== 'win32';

/** Makes a file's bytes, or a folder's list of names, survive a power cut. */
export async function syncToDisk(target, { folder = false } = {}) {
  if (folder && !canSyncFolders) return;
  const handle = await open(target, folder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}

export async function syncTree(folder) {
  const entries = await readdir(folder, { withFileTypes: true });
  for (const entry of entries) await (entry.isDirectory() ? syncTree : syncToDisk)(path.join(folder, entry.name));
  await syncToDisk(folder, { folder: true });
}
