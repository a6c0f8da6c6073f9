import { copyFile, link, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '#rules';
import { makePrivateFolder } from '../disk.js';
import { settings } from '../settings.js';
import { FOLDERS } from './format.js';

const PREFIX = 'staging-';

/** A backup is put together, or taken apart, beside the documents, where a hard link can stand for a copy. */
export async function newStagingFolder(dataDir) {
  const folder = await mkdtemp(path.join(dataDir, PREFIX));
  for (const part of FOLDERS) await makePrivateFolder(path.join(folder, part));
  return folder;
}

export const removeFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 3 });

/** Links fail across mounts, and on some network file systems. */
export const linkOrCopy = (from, to) => link(from, to).catch(() => copyFile(from, to));

/** A backup that was killed leaves its folder, which would keep erased students. Its age is the file system's, so the clock here is the real one. */
export async function dropAbandonedStaging() {
  for (const name of await readdir(settings.dataDir)) {
    const folder = path.join(settings.dataDir, name);
    if (name.startsWith(PREFIX) && Date.now() - (await stat(folder)).mtimeMs > DAY_MS) await removeFolder(folder);
  }
}
