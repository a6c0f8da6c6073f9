import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { placeOf } from '../src/adapters/files.js';
import { AuditEvent, Document, User } from '../src/models/index.js';
import { addDocument, documentForm, PDF, PNG } from './support/documents.js';
import { addLead } from './support/records.js';
import { startWorkspace } from './support/workspace.js';

const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');

let workspace, counsellor, colleague;
before(async () => {
  workspace = await startWorkspace();
  ({ counsellor, colleague } = await workspace.signInAll('counsellor', 'colleague'));
});
after(() => workspace.stop());

const newDocument = async (fields) => addDocument(counsellor, await addLead(counsellor), fields);

test('an upload joins the file, raises the score and comes back byte for byte', async () => {
  const lead = await addLead(counsellor);
  const { status, data } = await counsellor.post('/documents', documentForm(lead, { expires_on: '2027-03-01' }));
  assert.equal(status, 201);
  assert.deepEqual([data.name, data.mime, data.size_bytes, data.status], ['passport.pdf', 'application/pdf', PDF.length, 'uploaded']);
  assert.equal(data.expires_on, '2027-03-01');
  assert.equal(data.file_path, undefined);

  const file = await counsellor.must.get(`/leads/${lead.id}`);
  assert.deepEqual(file.documents, [data]);
  assert.deepEqual(await counsellor.all(`/documents?lead_id=${lead.id}`), [data]);
  assert.equal(file.engagement_score, lead.engagement_score + 20);
  assert.deepEqual(await counsellor.must.get(`/documents/${data.id}/file`), PDF);

  await counsellor.must.delete(`/documents/${data.id}`);
  assert.equal((await counsellor.must.get(`/leads/${lead.id}`)).engagement_score, lead.engagement_score);
  assert.equal((await counsellor.get(`/documents/${data.id}/file`)).code, 'removed');
});

test('the type is judged by content, whatever the name and the declared type say', async () => {
  assert.equal((await newDocument({ bytes: PNG })).mime, 'image/png');
  assert.equal((await newDocument({ bytes: JPEG, fileName: 'scan', type: 'application/octet-stream' })).mime, 'image/jpeg');
  const lead = await addLead(counsellor);
  for (const content of ['<html><p>A page</p></html>', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'GIF89a....', 'PK\x03\x04', '%PD', '']) {
    const { status, error } = await counsellor.post('/documents', documentForm(lead, { bytes: Buffer.from(content) }));
    assert.equal(status, 415, content);
    assert.match(error, /PDF, JPG or PNG/);
  }
  assert.deepEqual(await counsellor.all(`/documents?lead_id=${lead.id}`), []);
});

test('names in any script are kept, and reach the download', async () => {
  for (const fileName of ['पासपोर्ट.pdf', '李娜 成绩单.pdf', 'جواز السفر.pdf', 'Zoë "final" 50%.pdf', 'അവന്‍.pdf']) {
    const document = await newDocument({ fileName });
    assert.equal(document.name, fileName);
    const { headers } = await counsellor.get(`/documents/${document.id}/file`);
    const [, encoded] = headers.get('content-disposition').match(/filename\*=UTF-8''(.+)/i);
    assert.equal(decodeURIComponent(encoded), fileName);
  }
  assert.equal((await newDocument({ fileName: '%E6%9D%8E.pdf', name: '李.pdf' })).name, '李.pdf');
});

test('a download is an attachment that is neither run nor cached, and ends as its content says', async () => {
  const document = await newDocument({ name: '../offer\r\nletter.html' });
  const { headers } = await counsellor.get(`/documents/${document.id}/file`);
  assert.equal(headers.get('content-disposition'), 'attachment; filename="..-offer letter.html.pdf"');
  assert.equal(headers.get('content-type'), 'application/pdf');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.match(headers.get('content-security-policy'), /sandbox/);
});

test('bad fields are named', async () => {
  const lead = await addLead(counsellor);
  const refused = async (body) => Object.keys((await counsellor.post('/documents', body)).fields);
  assert.deepEqual(await refused(documentForm(lead, { kind: 'diploma' })), ['kind']);
  assert.deepEqual(await refused(documentForm(lead, { expires_on: '2027-02-30' })), ['expires_on']);
  assert.deepEqual(await refused(documentForm(lead, { name: 'n'.repeat(201) })), ['name']);
  assert.deepEqual(await refused(documentForm({ id: '' })), ['lead_id']);
  assert.deepEqual(await refused({ lead_id: lead.id, kind: 'passport' }), ['file']);
});

test('a document is rejected with a reason, verified, renamed and given an expiry', async () => {
  const path = `/documents/${(await newDocument()).id}`;
  assert.equal((await counsellor.must.patch(path, { status: 'rejected', rejection_reason: 'Blurred' })).rejection_reason, 'Blurred');
  assert.equal((await counsellor.must.patch(path, { name: 'Old scan' })).rejection_reason, 'Blurred');
  const verified = await counsellor.must.patch(path, { status: 'verified', kind: 'visa', expires_on: '2027-03-01' });
  assert.deepEqual([verified.status, verified.rejection_reason, verified.name, verified.kind], ['verified', null, 'Old scan', 'visa']);
  assert.equal((await counsellor.must.get(path)).expires_on, '2027-03-01');
  assert.equal((await counsellor.must.patch(path, { expires_on: '', was: { expires_on: '2027-03-01' } })).expires_on, null);
  assert.ok((await counsellor.patch(path, { rejection_reason: 'Blurred' })).fields.rejection_reason);

  const stale = await counsellor.patch(path, { status: 'rejected', was: { status: 'uploaded' } });
  assert.deepEqual(stale.conflicts, { status: { yours: 'rejected', theirs: 'verified' } });
});

test("a passport's address gives no bytes signed out, to another counsellor, or after deactivation", async () => {
  const address = `/documents/${(await addDocument(colleague, await addLead(colleague))).id}/file`;
  assert.deepEqual(await colleague.must.get(address), PDF);
  await User.update({ status: 'deactivated' }, { where: { id: colleague.id } });
  const answers = await Promise.all([workspace.signedOut, counsellor, colleague].map((client) => client.get(address)));
  assert.deepEqual(
    answers.map(({ code, data }) => [code, data]),
    ['signed_out', 'not_available', 'deactivated'].map((code) => [code, undefined])
  );
});

test('the documents of a deleted lead are out of reach', async () => {
  const document = await newDocument();
  await counsellor.must.delete(`/leads/${document.lead_id}`);
  assert.equal((await counsellor.get(`/documents/${document.id}/file`)).code, 'removed');
  assert.equal((await counsellor.post('/documents', documentForm({ id: document.lead_id }))).code, 'removed');
});

test('views and deletions are audited without the name', async () => {
  const document = await newDocument({ name: 'Private name' });
  await counsellor.must.get(`/documents/${document.id}/file`);
  await counsellor.must.delete(`/documents/${document.id}`);
  const events = await AuditEvent.findAll({ where: { record_id: document.lead_id, actor_id: counsellor.id }, raw: true });
  const ofDocument = events.filter(({ details }) => details?.document_id === document.id);
  assert.deepEqual(ofDocument.map(({ kind }) => kind).sort(), ['document_deleted', 'document_viewed']);
  assert.doesNotMatch(JSON.stringify(events), /Private name/);
});

test('a late repeat does not bring a deleted document back', async () => {
  const lead = await addLead(counsellor);
  const { id } = await addDocument(counsellor, lead, { id: randomUUID() });
  await counsellor.must.delete(`/documents/${id}`);
  assert.equal((await counsellor.post('/documents', documentForm(lead, { id }))).code, 'removed');
});

test('a file that is gone from the disk is reported as missing', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { id } = await newDocument();
  await rm(placeOf((await Document.findByPk(id)).file_path));
  assert.match((await counsellor.get(`/documents/${id}/file`)).error, /missing on the server/);
});
