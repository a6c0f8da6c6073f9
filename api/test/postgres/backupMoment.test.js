import assert from 'node:assert/strict';
import files from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import pg from 'pg';
import { stageBackup } from '../../src/backup/stage.js';
import { settings } from '../../src/settings.js';
import { storedFiles } from '../support/contents.js';
import { addDocument } from '../support/documents.js';
import { until } from '../support/program.js';
import { addLead } from '../support/records.js';
import { sampleSuite } from '../support/suite.js';

const as = sampleSuite();

test('a document that is deleted just as the backup reaches for its file is in the backup, row and file', async (t) => {
  const document = await addDocument(as.counsellor, await addLead(as.counsellor));
  const filesBefore = await storedFiles();
  const watcher = new pg.Client(settings.databaseUrl);
  await watcher.connect();
  const isWaiting = async () => (await watcher.query("select from pg_locks where not granted and relation = 'documents'::regclass")).rowCount;

  let deletion, isDeleted;
  const { link } = files;
  t.mock.method(files, 'link', async (from, to) => {
    deletion ??= as.counsellor.must.delete(`/documents/${document.id}`).then(() => (isDeleted = true));
    await until(async () => isDeleted || (await isWaiting()));
    return link(from, to);
  });
  syncBuiltinESMExports();
  const { name, missing } = await stageBackup().finally(() => watcher.end());
  await deletion;

  const staged = path.join(settings.dataDir, name);
  assert.deepEqual(missing, []);
  assert.deepEqual((await files.readdir(path.join(staged, 'documents'))).sort(), filesBefore);
  assert.match(await files.readFile(path.join(staged, 'tables', 'documents.jsonl'), 'utf8'), new RegExp(document.id));
  assert.doesNotMatch(await files.readFile(path.join(staged, 'tables', 'removed_records.jsonl'), 'utf8'), new RegExp(document.id));
  assert.equal((await storedFiles()).length, filesBefore.length - 1);
});
