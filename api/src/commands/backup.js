import { access, constants, stat } from 'node:fs/promises';
import path from 'node:path';
import { pack } from '../backup/archive.js';
import { describeContents, writeManifest } from '../backup/format.js';
import { removeFolder } from '../backup/staging.js';
import { SetupError } from '../setupError.js';
import { runOnDatabase } from './run.js';

async function checkTarget(file) {
  const existing = await stat(file).catch(() => undefined);
  if (existing && (existing.size || !existing.isFile())) throw new SetupError(`${file} already exists. Give the backup a new name.`);
  await access(path.dirname(file), constants.W_OK).catch(({ code }) => {
    throw new SetupError(`Cannot write in the folder ${path.dirname(file)} (${code}).`);
  });
}

/** Gives a sentence on what was written. */
export async function backUp(chosen, file) {
  await checkTarget(file);
  const { name, contents, missing } = await runOnDatabase(chosen, 'backup');
  const folder = path.join(chosen.dataDir, name);
  try {
    const manifest = await writeManifest(folder, contents);
    await pack(folder, file);
    const summary = `Backed up ${describeContents(manifest)} to ${file}.`;
    if (!missing.length) return summary;
    throw new SetupError(`${summary} It is incomplete: DATA_DIR lacks the files of ${missing.length} of the documents, such as ${missing[0]}.`);
  } finally {
    await removeFolder(folder);
  }
}
