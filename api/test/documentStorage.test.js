import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { readdir, stat, writeFile } from 'node:fs/promises';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, beforeEach, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DOCUMENT_TOO_LARGE, LIMITS } from '#rules';
import { documentsFolder, placeOf, storeFile, sweepLooseFiles } from '../src/adapters/files.js';
import { Document, Lead, User } from '../src/models/index.js';
import { addDocument, documentForm, PDF, pdfOfSize } from './support/documents.js';
import { addLead, inDays } from './support/records.js';
import { startWorkspace } from './support/workspace.js';

const MB = 1024 * 1024;

let workspace, counsellor, lead, filesBefore;
before(async () => {
  workspace = await startWorkspace();
  counsellor = await workspace.signIn('counsellor');
});
beforeEach(async () => {
  lead = await addLead(counsellor);
  filesBefore = await readdir(documentsFolder());
});
after(() => workspace.stop());

const newFiles = async () => (await readdir(documentsFolder())).filter((name) => !filesBefore.includes(name));

async function untilNewFiles(count) {
  for (let turn = 0; turn < 2000 && (await newFiles()).length !== count; turn += 1) await pause(10);
  assert.equal((await newFiles()).length, count);
}

async function assertNothingKept() {
  assert.deepEqual(await newFiles(), []);
  assert.equal(await Document.count({ where: { lead_id: lead.id } }), 0);
}

/** An upload that the test sends piece by piece, on a connection that closes after the answer. */
async function startUpload(client, bytes, { declaresLength = true } = {}) {
  const encoded = new Response(documentForm(lead, { bytes }));
  const headers = { authorization: `Bearer ${client.token}`, 'content-type': encoded.headers.get('content-type') };
  const body = Buffer.from(await encoded.arrayBuffer());
  if (declaresLength) headers['content-length'] = body.length;
  const request = httpRequest(`${workspace.url}/documents`, { method: 'POST', headers, agent: false }).on('error', () => {});
  return { request, body, answer: () => once(request, 'response').then(([response]) => json(response)) };
}

test('exactly 20 MB is taken, and one byte more is not', async () => {
  const { status, error } = await counsellor.post('/documents', documentForm(lead, { bytes: pdfOfSize(LIMITS.documentBytes + 1) }));
  assert.deepEqual([status, error], [413, DOCUMENT_TOO_LARGE]);
  await assertNothingKept();
  assert.equal((await addDocument(counsellor, lead, { bytes: pdfOfSize(LIMITS.documentBytes) })).size_bytes, LIMITS.documentBytes);
});

test('a 25 MB file is refused before it has been sent, with or without a declared length', async () => {
  for (const [declaresLength, sent] of [
    [true, 1024],
    [false, 21 * MB],
  ]) {
    const { request, body, answer } = await startUpload(counsellor, pdfOfSize(25 * MB), { declaresLength });
    request.write(body.subarray(0, sent));
    assert.equal((await answer()).error, DOCUMENT_TOO_LARGE);
    request.destroy();
    await assertNothingKept();
  }
});

test('a client that sends all 25 MB before it reads still gets the refusal', async () => {
  const { request, body, answer } = await startUpload(counsellor, pdfOfSize(25 * MB));
  const [socket] = await once(request, 'socket');
  const answered = answer();
  socket.pause();
  request.end(body, () => socket.resume());
  assert.equal((await answered).code, 'too_large');
});

test("an upload to someone else's lead is refused before its bytes are taken", async () => {
  const { request, body, answer } = await startUpload(await workspace.signIn('colleague'), pdfOfSize(5 * MB));
  request.write(body.subarray(0, 4096));
  assert.equal((await answer()).code, 'not_available');
  await assertNothingKept();
  request.destroy();
});

test('an upload that breaks off leaves no row and no file', async () => {
  const { request, body } = await startUpload(counsellor, pdfOfSize(5 * MB));
  request.write(body.subarray(0, MB));
  await untilNewFiles(1);
  request.destroy();
  await untilNewFiles(0);
  await assertNothingKept();
});

test('a form that ends early, has a second file or holds the wrong type leaves nothing', async () => {
  const { request, body, answer } = await startUpload(counsellor, pdfOfSize(MB), { declaresLength: false });
  request.end(body.subarray(0, -200));
  assert.equal((await answer()).code, 'invalid');

  const twoFiles = documentForm(lead);
  twoFiles.append('file', new Blob([PDF]), 'second.pdf');
  assert.equal((await counsellor.post('/documents', twoFiles)).code, 'invalid');
  assert.equal((await counsellor.post('/documents', documentForm(lead, { bytes: 'plain text' }))).code, 'unsupported_type');
  await assertNothingKept();
});

test('an account that is deactivated or loses its permission during its upload adds nothing', async () => {
  for (const [name, change, code] of [
    ['senior', { status: 'deactivated' }, 'deactivated'],
    ['manager', { permissions: ['view_leads'] }, 'forbidden'],
  ]) {
    const client = await workspace.signIn(name);
    const { request, body, answer } = await startUpload(client, pdfOfSize(MB));
    request.write(body.subarray(0, 4096));
    await untilNewFiles(1);
    await User.update(change, { where: { id: client.id } });
    request.end(body.subarray(4096));
    assert.equal((await answer()).code, code);
    await assertNothingKept();
  }
});

test('a full disk is told as such, keeps nothing, and the same upload works once there is room', async (t) => {
  const logged = t.mock.method(console, 'error', () => {});
  const full = (...args) => args.at(-1)(Object.assign(new Error('No space left on device'), { code: 'ENOSPC', syscall: 'write' }));
  const writes = ['write', 'writev'].map((method) => t.mock.method(fs, method, full));
  const fields = { id: randomUUID(), bytes: pdfOfSize(2 * MB) };
  const { status, code } = await counsellor.post('/documents', documentForm(lead, fields));
  for (const write of writes) write.mock.restore();

  assert.deepEqual([status, code], [507, 'storage_full']);
  assert.match(logged.mock.calls[0].arguments[0], /ENOSPC/);
  await assertNothingKept();
  assert.equal((await addDocument(counsellor, lead, fields)).id, fields.id);
});

test('one id sent four times at once makes one document and one file, which only the server can read', async () => {
  const id = randomUUID();
  const answers = await Promise.all([1, 2, 3, 4].map(() => counsellor.post('/documents', documentForm(lead, { id }))));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 201]);
  const [name, ...others] = await newFiles();
  assert.deepEqual(others, []);
  assert.match(name, /^[0-9a-f]{32}$/);
  assert.equal((await stat(placeOf(name))).mode & 0o777, 0o600);
  assert.equal((await stat(documentsFolder())).mode & 0o777, 0o700);

  await counsellor.must.delete(`/documents/${id}`);
  await assertNothingKept();
});

test('the sweep removes what a crash left behind, and nothing else', async (t) => {
  const kept = await addDocument(counsellor, lead);
  const erased = await addDocument(counsellor, await addLead(counsellor));
  await Lead.destroy({ where: { id: erased.lead_id } });
  const unfinished = await storeFile([PDF]);
  await writeFile(placeOf('of-another-database'), PDF);
  const lasting = [(await Document.findByPk(kept.id)).file_path, 'of-another-database'];

  await sweepLooseFiles();
  assert.deepEqual((await newFiles()).sort(), [...lasting, unfinished.file_path].sort());

  t.after(() => workspace.setClock());
  workspace.setClock(inDays(1));
  await workspace.runJobs();
  assert.deepEqual((await newFiles()).sort(), lasting.sort());
});
