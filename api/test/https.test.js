import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { test } from 'node:test';
import { cleanUp, scratchFolder } from './support/program.js';
import { openSocket } from './support/sockets.js';
import { startWorkspace } from './support/workspace.js';

const PUBLIC_URL = 'https://admissions.example.com';
const OVER_HTTPS = { 'x-forwarded-proto': 'https' };

async function serveWith(t, env) {
  const workspace = await startWorkspace({ sample: false, env });
  t.after(workspace.stop);
  return workspace.url;
}

async function guessPassword(url, headers) {
  const body = JSON.stringify({ email: 'someone@example.com', password: 'a wrong guess', portal: 'admin' });
  return (await fetch(`${url}/auth/login`, { method: 'POST', body, headers: { 'content-type': 'application/json', ...headers } })).status;
}

test('with its own certificate the server speaks HTTPS, with security headers and no caching', async (t) => {
  const folder = await scratchFolder();
  t.after(() => cleanUp(folder));
  const [TLS_CERT_FILE, TLS_KEY_FILE] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
  const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...request, '-out', TLS_CERT_FILE, '-keyout', TLS_KEY_FILE], { stdio: 'ignore' });

  const url = await serveWith(t, { TLS_CERT_FILE, TLS_KEY_FILE });
  const [response] = await once(https.get(`${url}/me`, { ca: readFileSync(TLS_CERT_FILE) }), 'response');
  assert.equal(response.resume().statusCode, 401);
  assert.match(response.headers['strict-transport-security'], /max-age=\d{8}/);
  assert.equal(response.headers['cache-control'], 'no-store');
  assert.equal(response.headers['x-content-type-options'], 'nosniff');
  await assert.rejects(fetch(`${url.replace('https', 'http')}/health`));
});

test('behind a proxy only HTTPS is served, and each client has its own rate limit', async (t) => {
  const url = await serveWith(t, { TRUSTED_PROXY: '127.0.0.1', PUBLIC_URL });
  assert.equal(await guessPassword(url), 403);
  assert.equal(await guessPassword(url, { 'x-forwarded-proto': 'http' }), 403);
  assert.equal((await fetch(`${url}/health`)).status, 200);
  const refusalOf = async (extraHeaders) => (await once(openSocket(t, url, 'made up', { extraHeaders }), 'connect_error'))[0].data?.code;
  assert.equal(await refusalOf({}), undefined);
  assert.equal(await refusalOf(OVER_HTTPS), 'signed_out');

  // The proxy adds the client's address last. What comes before is the client's own claim.
  const from = (address, claim) => guessPassword(url, { ...OVER_HTTPS, 'x-forwarded-for': `198.51.100.${claim}, ${address}` });
  for (let guess = 1; guess <= 10; guess++) assert.equal(await from('203.0.113.1', guess), 401);
  assert.equal(await from('203.0.113.1', 11), 429);
  assert.equal(await from('203.0.113.2', 1), 401);
});

test('forwarding headers count only from a declared proxy', async (t) => {
  const url = await serveWith(t, { TRUSTED_PROXY: '192.0.2.1', PUBLIC_URL });
  assert.equal(await guessPassword(url, OVER_HTTPS), 403);
});
