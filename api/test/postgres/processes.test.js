import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { closeDatabase, openDatabase } from '../../src/db/connection.js';
import { appliedMigrations, MIGRATIONS_FOLDER } from '../../src/db/migrate.js';
import { firstRow, rows, sql } from '../../src/db/query.js';
import { hashToken } from '../../src/domain/access/tokens.js';
import { apiClient } from '../support/client.js';
import { createPostgresDatabase } from '../support/database.js';
import { addDocument, PDF } from '../support/documents.js';
import { assertCommandFails, cleanUp, scratchFolder, serve, until } from '../support/program.js';
import { addLead, addNote, addTask, inDays } from '../support/records.js';
import { listenAt } from '../support/sockets.js';

// Two servers on one PostgreSQL and one DATA_DIR. This process looks into the database from the side.

let postgres, env, one, other, counsellor, lead;

before(async () => {
  postgres = await createPostgresDatabase();
  env = { DATA_DIR: await scratchFolder(), DATABASE_URL: postgres.databaseUrl };
  [one, other] = await Promise.all([serve(env), serve(env)]);
  await openDatabase(postgres);
  counsellor = await one.signIn('counsellor');
  lead = await addLead(counsellor);
});
after(async () => {
  await closeDatabase();
  await cleanUp(env.DATA_DIR);
  await postgres.drop();
});

/** A hint is lost while a server is not listening, so this writes until one is heard. */
async function hearAcross(t) {
  const { heard } = await listenAt(t, other.url, counsellor);
  await until(async () => heard.length || void (await addNote(counsellor, lead)));
  assert.deepEqual(heard[0], ['lead:changed', { lead_id: lead.id }]);
}

test('servers that start together migrate once and make one sample', async () => {
  assert.deepEqual(await appliedMigrations(), (await readdir(MIGRATIONS_FOLDER)).sort());
  assert.equal((await rows(sql`select from organisations where type = 'operator'`)).length, 1);
});

test('a taken port and a missing database are named', async () => {
  await assertCommandFails(['serve', '--sample'], { ...env, PORT: new URL(one.url).port }, /^PORT: \d+ is in use/);
  await assertCommandFails(['serve'], { ...env, DATABASE_URL: `${env.DATABASE_URL}_none` }, /^DATABASE_URL: .*does not exist/);
});

test('a session and a document from one server work on the other', async () => {
  const { id } = await addDocument(counsellor, lead);
  assert.deepEqual(await apiClient(other.url, counsellor.token).must.get(`/documents/${id}/file`), PDF);
});

test('a change on one server reaches the sockets of the other that may see it', async (t) => {
  const blind = await listenAt(t, other.url, await one.signIn('colleague'));
  await hearAcross(t);
  assert.deepEqual(blind.heard, []);
});

test('a reminder is raised once', async () => {
  const task = await addTask(counsellor, lead, { remind_at: inDays(1) });
  await rows(sql`update tasks set remind_at = now() where id = ${task.id}`);
  const raised = () => rows(sql`select from notifications where record_id = ${task.id}`);
  await until(async () => (await raised()).length);
  const nextTurn = async () => +(await firstRow(sql`select next_at from job_runs where name = 'reminders'`)).next_at;
  const turn = await nextTurn();
  await until(async () => (await nextTurn()) > turn);
  assert.equal((await raised()).length, 1);
});

test('a revoked session loses its socket on the other server, even when no hint arrives', async (t) => {
  const revocations = [
    (phone) => phone.must.post('/auth/logout'),
    (phone) => rows(sql`delete from sessions where token_hash = ${hashToken(phone.token)}`),
  ];
  for (const revoke of revocations) {
    const phone = await one.signIn('senior');
    const { socket } = await listenAt(t, other.url, phone);
    const [[reason]] = await Promise.all([once(socket, 'disconnect'), revoke(phone)]);
    assert.equal(reason, 'io server disconnect');
    assert.equal((await apiClient(other.url, phone.token).get('/me')).status, 401);
  }
});

test('failed sign-ins add up across servers', async () => {
  const guess = (server) => server.signedOut.post('/auth/login', { email: 'newcomer@sample.test', password: 'a wrong guess', portal: 'counsellor' });
  for (let count = 0; count < 10; count++) assert.equal((await guess(count % 2 ? one : other)).status, 401);
  assert.equal((await guess(one)).status, 429);
});

test('while the database is away requests get 503, and afterwards both servers carry on', async (t) => {
  await postgres.refuseConnections();
  for (const request of [one.signedOut.get('/health'), counsellor.get('/leads'), counsellor.post('/notes', { lead_id: lead.id, body: 'Text' })]) {
    const { status, code } = await request;
    assert.deepEqual({ status, code }, { status: 503, code: 'unavailable' });
  }
  await postgres.allowConnections();
  for (const server of [one, other]) await until(async () => (await server.signedOut.get('/health')).ok);
  await hearAcross(t);
  for (const server of [one, other]) assert.equal((await server.stop()).code, 0);
});
