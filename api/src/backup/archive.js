import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import * as tar from 'tar';
import { OWNER_ONLY, syncToDisk } from '../disk.js';
import { damaged, FOLDERS, MANIFEST } from './format.js';

const ENTRY = /^(manifest\.json|(tables|documents)\/\w[\w.-]*)$/;

/** The file takes its name only when it is whole and on disk. */
export async function pack(folder, file) {
  const partial = `${file}.${process.pid}.partial`;
  try {
    await pipeline(
      // Several jobs at once can stall on files that have hard links.
      tar.create({ cwd: folder, portable: true, strict: true, jobs: 1 }, [MANIFEST, ...FOLDERS]),
      createGzip({ level: constants.Z_BEST_SPEED }),
      createWriteStream(partial, { flags: 'wx', mode: OWNER_ONLY.file })
    );
    await syncToDisk(partial);
    await rename(partial, file);
    await syncToDisk(path.dirname(file), { folder: true });
  } finally {
    await rm(partial, { force: true });
  }
}

/** Takes only plain files with the format's names. Gunzip is a step of its own, so that its checksum always covers the whole file. */
export async function unpack(file, folder) {
  const files = tar.extract({ cwd: folder, strict: true, preserveOwner: false, filter: (name, { type }) => type === 'File' && ENTRY.test(name) });
  const written = new Promise((resolve, reject) => files.on('close', resolve).on('error', reject));
  const feed = async (chunks) => {
    for await (const chunk of chunks) if (!files.write(chunk)) await Promise.race([new Promise((resolve) => files.once('drain', resolve)), written]);
  };
  try {
    await Promise.all([pipeline(createReadStream(file), createGunzip(), feed).finally(() => files.end()), written]);
  } catch (error) {
    throw error.syscall ? error : damaged(error.message);
  }
}
