import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { withDatabase } from '../../src/commands/run.js';
import { database } from '../../src/db/connection.js';
import { firstRow, PREPARED, rows, sql } from '../../src/db/query.js';
import { inTransaction } from '../../src/db/transaction.js';
import { keepUpEmbedded } from '../../src/db/upkeep.js';
import { readSettings } from '../../src/settings.js';
import { apiClient } from '../support/client.js';
import { assertCommandFails, cleanUp, launch, scratchFolder, serve, until } from '../support/program.js';
import { addLead } from '../support/records.js';

// The tests share one folder, as making a database takes seconds.

let env;
before(async () => (env = { DATA_DIR: await scratchFolder() }));
after(() => cleanUp(env.DATA_DIR));

const inDatabase = (...parts) => path.join(env.DATA_DIR, 'database', ...parts);
const opened = (work) => withDatabase(readSettings(env), work);

test('a first start that is killed midway leaves a folder that starts', async () => {
  const first = launch(['serve', '--sample'], env);
  await until(() => fs.existsSync(inDatabase('PG_VERSION')));
  await first.stop('SIGKILL');
  // However far it got, its files were not all on disk yet.
  if (fs.existsSync(path.join(env.DATA_DIR, 'database.unfinished'))) fs.rmSync(inDatabase('global'), { recursive: true, force: true });
  assert.equal((await (await serve(env)).stop()).code, 0);
});

test('a second server is refused, and a crash blocks no restart and loses no write', async () => {
  const server = await serve(env);
  await assertCommandFails(['serve', '--sample'], env, /^DATA_DIR: another process/);
  const { port } = JSON.parse(fs.readFileSync(path.join(env.DATA_DIR, 'commands.json')));
  assert.equal((await apiClient(`http://127.0.0.1:${port}`).post('/', { name: 'reset-link', input: { email: 'admin@sample.test' } })).status, 401);

  const counsellor = await server.signIn('counsellor');
  const lead = await addLead(counsellor);
  server.stop('SIGKILL');
  const restarted = await serve(env);
  assert.equal((await apiClient(restarted.url, counsellor.token).must.get(`/leads/${lead.id}`)).id, lead.id);
  await restarted.stop();
});

test('a commit syncs the log before it returns, and a checkpoint syncs the table', (t) =>
  opened(async () => {
    const synced = new Set();
    const { fsyncSync } = fs;
    t.mock.method(fs, 'fsyncSync', (descriptor) => fsyncSync(descriptor) ?? synced.add(fs.fstatSync(descriptor).ino));
    const wasSynced = (...parts) => synced.has(fs.statSync(inDatabase(...parts)).ino);
    const { log, table } = await firstRow(
      sql`select pg_walfile_name(pg_current_wal_insert_lsn()) as log, pg_relation_filepath('workspace_facts') as table`
    );
    synced.clear();
    await rows(sql`insert into workspace_facts values ('synced', 'true')`);
    assert.deepEqual([wasSynced('pg_wal', log), wasSynced(table)], [true, false]);
    await keepUpEmbedded();
    assert.ok(wasSynced(table));
  }));

test('with upkeep, a table that is rewritten again and again stops growing', () =>
  opened(async () => {
    await rows(sql`create table churn as select id, repeat('x', 500) as text from generate_series(1, 2000) id`);
    const size = async () => (await firstRow(sql`select pg_relation_size('churn')::int as bytes`)).bytes;
    const first = await size();
    for (let round = 0; round < 10; round++) {
      await rows(sql`update churn set id = id + 1`);
      await keepUpEmbedded();
    }
    assert.ok((await size()) < 3 * first);
  }));

test('the one connection works on after a failed commit', () =>
  opened(async () => {
    const prepared = () => firstRow(sql`select 1 as one`, PREPARED);
    await prepared();
    await rows(sql`create table once (id int unique deferrable initially deferred)`);
    await assert.rejects(inTransaction(() => rows(sql`insert into once values (1), (1)`)));
    assert.deepEqual(await prepared(), { one: 1 });
    assert.equal(database.embedded.engine.isInTransaction(), false);
  }));

test('a disk that fails under the log stops the server before it acknowledges anything', async () => {
  const failingDisk = `import fs from 'node:fs';
    const { fsyncSync } = fs;
    fs.fsyncSync = (descriptor) => {
      if (fs.existsSync(process.env.DATA_DIR + '/full')) throw Object.assign(new Error(), { code: 'ENOSPC' });
      fsyncSync(descriptor);
    };`;
  const server = await serve(env, { nodeOptions: ['--import', `data:text/javascript,${encodeURIComponent(failingDisk)}`] });
  const counsellor = await server.signIn('counsellor');
  fs.writeFileSync(path.join(env.DATA_DIR, 'full'), '');
  await assert.rejects(addLead(counsellor), /fetch failed/);
  const { code, stderr } = await server.ended;
  assert.equal(code, 1);
  assert.match(stderr, /^The embedded database stopped: .*No space left/);
  assert.ok(await opened(() => firstRow(sql`select from leads`)));
});
