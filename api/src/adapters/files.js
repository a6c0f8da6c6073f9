import { randomBytes } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import { clock } from '../clock.js';
import { rows, sql } from '../db/query.js';
import { afterCommit } from '../db/transaction.js';
import { makePrivateFolder, OWNER_ONLY, syncToDisk } from '../disk.js';
import { settings } from '../settings.js';

// A stored file is loose, and will be swept, except while a document holds it. So a crash at any point orphans nothing for good.

const LONGER_THAN_ANY_UPLOAD_MS = 60 * 60 * 1000;
const SWEEP_BATCH = 500;

export const documentsFolder = () => path.join(settings.dataDir, 'documents');

export const placeOf = (filePath) => path.join(documentsFolder(), path.basename(filePath));

async function removeFiles(filePaths) {
  for (const filePath of filePaths) await rm(placeOf(filePath), { force: true });
  await rows(sql`delete from loose_files where file_path = any(${filePaths})`);
}

const looseFiles = (condition) =>
  rows(sql`select file_path from loose_files f where ${condition} and not exists (select from documents where file_path = f.file_path)
    limit ${SWEEP_BATCH}`).then((found) => found.map(({ file_path }) => file_path));

/** Removes a file now, unless a document has come to hold it. */
export const discardIfLoose = async (filePath) => removeFiles(await looseFiles(sql`file_path = ${filePath}`));

/** Writes a stream, or a list of buffers, under a random name. Once it resolves, the bytes would outlast a power cut. */
export async function storeFile(source, { signal } = {}) {
  const file_path = randomBytes(16).toString('hex');
  await makePrivateFolder(documentsFolder());
  await rows(sql`insert into loose_files (file_path, remove_at) values (${file_path}, ${new Date(+clock.now() + LONGER_THAN_ANY_UPLOAD_MS)})`);
  const target = createWriteStream(placeOf(file_path), { flags: 'wx', mode: OWNER_ONLY.file, flush: true });
  const closed = new Promise((resolve) => target.once('close', resolve));
  try {
    await pipeline(source, target, { signal });
    await closed;
    await syncToDisk(documentsFolder(), { folder: true });
    return { file_path, size_bytes: target.bytesWritten };
  } catch (error) {
    target.destroy();
    await closed;
    await removeFiles([file_path]);
    throw error;
  }
}

/** Call it in the transaction that makes the file's document. */
export const keepFile = (filePath) => rows(sql`delete from loose_files where file_path = ${filePath}`);

export const typeOfFile = async (filePath) => (await fileTypeFromFile(placeOf(filePath)))?.mime;

export async function sweepLooseFiles() {
  let due;
  do {
    due = await looseFiles(sql`remove_at <= ${clock.now()}`);
    await removeFiles(due);
  } while (due.length === SWEEP_BATCH);
}

/** Call it in a transaction that deletes documents, directly or with their lead. */
export const removeFilesAfterCommit = () => afterCommit(sweepLooseFiles);
