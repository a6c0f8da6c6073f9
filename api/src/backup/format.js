import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import { OWNER_ONLY } from '../disk.js';
import { SetupError } from '../setupError.js';

// A backup is a gzipped tar of manifest.json, tables/NAME.jsonl and documents/NAME.
// A table's file has a line for each row: a JSON array of its values in PostgreSQL's text form.

const FORMAT = 1;
export const MANIFEST = 'manifest.json';
export const FOLDERS = ['tables', 'documents'];

export const tableFile = (folder, table) => path.join(folder, 'tables', `${table}.jsonl`);

export const damaged = (reason) => new SetupError(`This is not a whole backup (${reason}). Nothing was changed.`);
export const tooNew = () => new SetupError('This backup was made by a newer release. Restore it with that release or a later one.');

const manifestSchema = z.object({
  made_at: z.iso.datetime(),
  migrations: z.array(z.string()).min(1),
  tables: z.array(z.object({ name: z.string().regex(/^\w+$/), columns: z.array(z.string()), rows: z.int() })),
  sequences: z.record(z.string(), z.string()),
  sha256: z.record(z.string(), z.string()),
});

async function checksums(folder) {
  const sums = {};
  for (const part of FOLDERS) {
    for (const name of await readdir(path.join(folder, part))) {
      const hash = createHash('sha256');
      await pipeline(createReadStream(path.join(folder, part, name)), hash);
      sums[`${part}/${name}`] = hash.digest('hex');
    }
  }
  return sums;
}

export async function writeManifest(folder, contents) {
  const manifest = { format: FORMAT, ...contents, sha256: await checksums(folder) };
  await writeFile(path.join(folder, MANIFEST), JSON.stringify(manifest, null, 1), { mode: OWNER_ONLY.file });
  return manifest;
}

/** Gives an unpacked backup's manifest, once every file is found to match it. */
export async function verifiedManifest(folder) {
  const written = await readFile(path.join(folder, MANIFEST), 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  if (written?.format > FORMAT) throw tooNew();
  const { data: manifest } = manifestSchema.safeParse(written);
  if (!manifest) throw damaged('it has no readable manifest');
  const found = await checksums(folder);
  const wrong = Object.keys({ ...manifest.sha256, ...found }).find((file) => found[file] !== manifest.sha256[file]);
  if (wrong) throw damaged(`${wrong} does not match its checksum`);
  return manifest;
}

const counted = (count, noun) => `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

export function describeContents({ tables, sha256 }) {
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  return `${counted(rows, 'row')} and ${counted(Object.keys(sha256).length - tables.length, 'document')}`;
}
