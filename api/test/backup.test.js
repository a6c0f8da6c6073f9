import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { pack, unpack } from '../src/backup/archive.js';
import { dropAbandonedStaging, newStagingFolder } from '../src/backup/staging.js';
import { backUp } from '../src/commands/backup.js';
import { restore } from '../src/commands/restore.js';
import { withDatabase } from '../src/commands/run.js';
import { appliedMigrations, migrate, MIGRATIONS_FOLDER } from '../src/db/migrate.js';
import { rows, sql } from '../src/db/query.js';
import { applySettings, readSettings } from '../src/settings.js';
import { apiClient } from './support/client.js';
import { everyRowAndFile } from './support/contents.js';
import { createPostgresDatabase, POSTGRES_URL } from './support/database.js';
import { addDocument } from './support/documents.js';
import { fillWorkspace, randomPdf } from './support/filled.js';
import { brokenRules } from './support/invariants.js';
import { cleanUp, command, scratchFolder, serve } from './support/program.js';
import { addLead, addNote } from './support/records.js';

// The source is an embedded database. With TEST_DATABASE_URL, each restore goes into PostgreSQL.

let folder, source, backup, filled, token, original;
const postgresDatabases = [];

const newPath = () => path.join(folder, randomUUID());
const contentsOf = (env) => withDatabase(readSettings(env), everyRowAndFile);

async function emptyPlace() {
  const postgres = POSTGRES_URL && (await createPostgresDatabase());
  if (postgres) postgresDatabases.push(postgres);
  return { DATA_DIR: newPath(), DATABASE_URL: postgres?.databaseUrl };
}

/** A backup that is a sound archive, after `change` has had its unpacked folder and its manifest. */
async function repacked(change) {
  const [unpacked, file] = [await newStagingFolder(folder), newPath()];
  await unpack(backup, unpacked);
  const manifest = JSON.parse(await readFile(path.join(unpacked, 'manifest.json')));
  await change(unpacked, manifest);
  await writeFile(path.join(unpacked, 'manifest.json'), JSON.stringify(manifest));
  await pack(unpacked, file);
  return readFile(file);
}

before(async () => {
  folder = await scratchFolder();
  [source, backup] = [{ DATA_DIR: newPath() }, newPath()];
  const server = await serve(source);
  const counsellor = await server.signIn('counsellor');
  [filled, token] = [await fillWorkspace(counsellor), counsellor.token];
  await server.stop();
  await backUp(readSettings(source), backup);
  original = await contentsOf(source);
});
after(() => cleanUp(folder).then(() => Promise.all(postgresDatabases.map(({ drop }) => drop()))));

test('a restore has every row and byte, takes new work, and is not restored over', async () => {
  const place = await emptyPlace();
  assert.match(await command(['restore', backup], place), /^Restored \d+ rows and \d+ documents/);
  assert.ok(original.leads.length > 3 && Object.keys(original.files).length > 1);
  assert.deepEqual(await contentsOf(place), original);
  assert.equal((await stat(backup)).mode & 0o077, 0);

  const server = await serve(place);
  const counsellor = apiClient(server.url, token);
  assert.deepEqual(await counsellor.must.get(`/documents/${filled.document.id}/file`), filled.bytes);
  const note = await addNote(counsellor, filled.lead);
  await counsellor.must.delete(`/documents/${filled.document.id}`);
  await server.stop();

  const worked = await contentsOf(place);
  assert.equal(Object.keys(worked.files).length, Object.keys(original.files).length - 1, 'the trigger that frees files is back');
  await assert.rejects(restore(readSettings(place), backup), /already holds data/);
  await withDatabase(readSettings(place), async () => {
    assert.deepEqual(await everyRowAndFile(), worked);
    assert.deepEqual(await rows(sql`select id from notes where seq = (select max(seq) from notes)`), [{ id: note.id }]);
    await assert.rejects(rows(sql`update notes set lead_id = ${randomUUID()}`), { code: '23503' });
  });
});

test('a backup beside a server that is adding and deleting documents is of one moment', async () => {
  const place = await emptyPlace();
  const server = await serve(place);
  const counsellor = await server.signIn('counsellor');
  let isWriting = true;
  const writers = Array.from({ length: 3 }, async () => {
    const lead = await addLead(counsellor);
    const documents = [];
    while (isWriting) {
      documents.push(await addDocument(counsellor, lead, { bytes: randomPdf(1000) }));
      if (documents.length > 3) await counsellor.must.delete(`/documents/${documents.shift().id}`);
    }
  });
  const file = newPath();
  await command(['backup', file], place).finally(() => (isWriting = false));
  await Promise.all(writers);
  await server.stop();
  assert.ok((await readdir(place.DATA_DIR)).every((name) => !name.startsWith('staging')));

  const copy = readSettings(await emptyPlace());
  await restore(copy, file);
  assert.deepEqual(await withDatabase(copy, brokenRules), []);
});

test('a damaged file is refused, and nothing is made', async () => {
  const whole = await readFile(backup);
  const flipped = (at) => Buffer.from(whole.with(at, whole.at(at) ^ 1));
  const [document] = Object.keys(original.files);
  const damaged = [
    ...[0, 100, whole.length >> 1, whole.length - 1].map((length) => whole.subarray(0, length)),
    ...[0, 200, whole.length >> 1, -6].map(flipped),
    filled.bytes,
    await repacked((unpacked) => rm(path.join(unpacked, 'documents', document))),
    await repacked((unpacked) => writeFile(path.join(unpacked, 'tables', 'notes.jsonl'), '')),
    await repacked((_unpacked, manifest) => delete manifest.tables),
  ];
  const place = await emptyPlace();
  for (const bytes of damaged) {
    const file = newPath();
    await writeFile(file, bytes);
    await assert.rejects(restore(readSettings(place), file), /not a whole backup/);
    assert.deepEqual(await readdir(place.DATA_DIR), []);
  }
});

test('a backup from a newer release is refused, and one that fails midway leaves the database empty', async () => {
  const place = readSettings(await emptyPlace());
  const restoreChanged = async (change) => {
    const file = newPath();
    await writeFile(file, await repacked((_unpacked, manifest) => change(manifest)));
    return restore(place, file);
  };
  await assert.rejects(
    restoreChanged((manifest) => manifest.format++),
    /newer release/
  );
  await assert.rejects(
    restoreChanged((manifest) => manifest.migrations.push('999-future.sql')),
    /newer release/
  );
  await assert.rejects(
    restoreChanged((manifest) => manifest.tables.at(-1).rows++),
    /are missing/
  );
  assert.deepEqual(await withDatabase(place, everyRowAndFile), { files: {} });
});

test('a backup from an older release is brought up to date', async () => {
  const all = (await readdir(MIGRATIONS_FOLDER)).sort();
  const [old, place, file] = [readSettings(await emptyPlace()), readSettings(await emptyPlace()), newPath()];
  await withDatabase(old, async () => {
    await migrate({ only: all.slice(0, 2) });
    await rows(sql`insert into organisations (id, name, type, created_at) values (${randomUUID()}, 'Invented', 'agency', now())`);
  });
  await backUp(old, file);
  await restore(place, file);
  await withDatabase(place, async () => {
    assert.deepEqual(await appliedMigrations(), all);
    assert.deepEqual(await rows(sql`select name from organisations`), [{ name: 'Invented' }]);
  });
});

test('a backup replaces no file, and fails loudly when a document has lost its file', async () => {
  await assert.rejects(backUp(readSettings(source), backup), /already exists/);
  const file = newPath();
  await rm(path.join(source.DATA_DIR, 'documents', Object.keys(original.files)[0]));
  await assert.rejects(backUp(readSettings(source), file), /incomplete: DATA_DIR lacks the files of 1 of/);
  assert.ok(existsSync(file));
});

test('what a killed backup left behind goes after a day', async () => {
  const dataDir = newPath();
  await mkdir(path.join(dataDir, 'documents'), { recursive: true });
  const [abandoned, inUse] = [await newStagingFolder(dataDir), await newStagingFolder(dataDir)];
  for (const old of [abandoned, path.join(dataDir, 'documents')]) await utimes(old, 0, 0);
  applySettings({ dataDir });
  await dropAbandonedStaging();
  assert.deepEqual((await readdir(dataDir)).sort(), ['documents', path.basename(inUse)]);
});
