import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, stat, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { withDatabase } from '../src/commands/run.js';
import { rows, sql } from '../src/db/query.js';
import { readSettings } from '../src/settings.js';
import { apiClient } from './support/client.js';
import { createPostgresDatabase, POSTGRES_URL } from './support/database.js';
import { assertCommandFails, cleanUp, command, scratchFolder, serve, until } from './support/program.js';

// One operator's installation, from its first command on. Each test carries on from the one before.

const OPERATOR = { email: 'operator@example.com', password: 'a long password', portal: 'admin' };
let folder, postgres, env, server, token;

before(async () => {
  folder = await scratchFolder();
  postgres = POSTGRES_URL && (await createPostgresDatabase());
  env = { DATA_DIR: path.join(folder, 'data'), DATABASE_URL: postgres?.databaseUrl, PUBLIC_URL: 'http://localhost:8123' };
});
after(() => cleanUp(folder).then(postgres?.drop));

async function setPassword(link, password) {
  assert.ok(link.startsWith('http://localhost:8123/app/set-password?'), link);
  await server.signedOut.must.post('/auth/password', { token: new URL(link).searchParams.get('token'), password });
}

test('a start that cannot work says why in one line', async () => {
  const file = path.join(folder, 'not a certificate');
  await writeFile(file, 'text');
  await Promise.all([
    assertCommandFails(['serve'], { ...env, PORT: 'eighty' }, /^PORT: /),
    assertCommandFails(['serve'], { ...env, DATA_DIR: file }, /^DATA_DIR: /),
    assertCommandFails(['serve'], { ...env, TLS_CERT_FILE: file, TLS_KEY_FILE: file }, /^TLS_CERT_FILE and TLS_KEY_FILE /),
    assertCommandFails(['backup', path.join(folder, 'backup')], env, /no database in|never been served/),
  ]);
});

test('the first operator is made before the first start, and signs in', async () => {
  const link = await command(['create-operator', '--email', ' Operator@Example.com', '--name', 'Invented Operator'], env);
  server = await serve(env, { sample: false });
  await setPassword(link, OPERATOR.password);
  const { user } = await server.signedOut.must.post('/auth/login', OPERATOR);
  assert.ok(user.permissions.includes('all_orgs'));
  assert.equal((await server.signedOut.post('/stand-in', { offline: true })).status, 404);
});

test('the commands work beside the running server', async () => {
  const [invitation, reset] = await Promise.all([
    command(['create-operator', 'second@example.com'], env),
    command(['reset-link', OPERATOR.email], env),
    assertCommandFails(['create-operator', OPERATOR.email], env, /already has an account/),
    assertCommandFails(['reset-link', 'nobody@example.com'], env, /No account has/),
  ]);
  await setPassword(invitation, 'another long password');
  await setPassword(reset, 'a new long password');
  ({ token } = await server.signedOut.must.post('/auth/login', { ...OPERATOR, password: 'a new long password' }));
});

test('only its owner can read anything under DATA_DIR', async () => {
  for (const name of ['.', ...(await readdir(env.DATA_DIR, { recursive: true }))]) {
    const found = await stat(path.join(env.DATA_DIR, name)).catch(() => ({ mode: 0 }));
    assert.equal(found.mode & 0o077, 0, name);
  }
});

test('SIGTERM turns new requests away and finishes the one under way', async () => {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(`${server.url}/organisations`, { method: 'POST', headers });
  await once(request, 'continue');
  const ended = server.stop();
  await until(() =>
    apiClient(server.url)
      .get('/health')
      .then(() => false, Boolean)
  );

  const [response] = await once(request.end(JSON.stringify({ name: 'Invented Agency', type: 'agency', default_country: 'IN' })), 'response');
  assert.equal((await json(response)).data.name, 'Invented Agency');
  const { code, stderr } = await ended;
  assert.deepEqual({ code, stderr }, { code: 0, stderr: '' });
});

test('--sample leaves real data alone, and a sample or a newer database is not served', async () => {
  await assertCommandFails(['serve', '--sample'], env, /holds real data/);
  const change = (query) => withDatabase(readSettings(env), () => rows(query));
  await change(sql`insert into workspace_facts values ('sample', 'true')`);
  await assertCommandFails(['serve'], env, /only with --sample/);
  await change(sql`insert into migrations values ('999-future.sql')`);
  await assertCommandFails(['serve', '--sample'], env, /newer release/);
});
