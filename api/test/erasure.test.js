import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { textPdf } from '../src/sample/textPdf.js';
import { rows, sql } from '../src/db/query.js';
import { addDocument } from './support/documents.js';
import { addApplication, addEntry, addLead, addNote, addTask, inDays } from './support/records.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';
import { tablesHolding } from './support/tables.js';

const as = sampleSuite();

/** The tables and stored files that hold the marker, whatever its case. */
async function placesHolding(marker) {
  const places = await tablesHolding(marker);
  for (const entry of await readdir(as.workspace.dataDir, { recursive: true, withFileTypes: true })) {
    const file = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && `${file} ${await readFile(file, 'latin1')}`.includes(marker)) places.push('a file');
  }
  return places;
}

/** A student with the marker in every part of their file, and in a duplicate that was merged into it. */
async function markedStudent(marker) {
  const { counsellor, manager, colleague, institution } = as;
  const upload = (lead) => addDocument(counsellor, lead, { fileName: `${marker}.pdf`, bytes: textPdf([[marker]]) });
  const lead = await addLead(manager, { owner_id: colleague.id, first_name: marker, email: `${marker}@invented.test` });
  await manager.must.post('/leads/reassign', { lead_ids: [lead.id], owner_id: counsellor.id });
  const duplicate = await addLead(counsellor, { first_name: `${marker}a`, city: marker });
  for (const record of [lead, duplicate]) {
    await addNote(counsellor, record, { body: marker });
    await addEntry(counsellor, record, { body: marker });
    await counsellor.must.get(`/documents/${(await upload(record)).id}/file`);
  }
  const application = await addApplication(counsellor, duplicate, { programme: marker });
  await counsellor.must.post(`/applications/${application.id}/requirements`, { title: marker });
  await institution.must.post(`/applications/${application.id}/stage-events`, { to_stage: 'submitted', note: marker });
  await institution.must.post('/notes', { application_id: application.id, body: marker });
  await counsellor.must.post(`/leads/${lead.id}/merge`, { duplicate_id: duplicate.id });

  const linkedLater = await addTask(counsellor, null, { title: `Call ${marker}`, remind_at: inDays(0.01) });
  as.workspace.setClock(inDays(0.02));
  await as.workspace.runJobs();
  await counsellor.must.patch(`/tasks/${linkedLater.id}`, { lead_id: lead.id });
  await counsellor.must.post(`/leads/${lead.id}/snapshot`);
  await rows(sql`update snapshots set summary = ${marker} where lead_id = ${lead.id}`);

  const planted = await placesHolding(marker);
  for (const place of ['leads', 'lead_events', 'notes', 'documents', 'notifications', 'snapshots', 'stage_events', 'a file'])
    assert.ok(planted.includes(place), place);
  return { lead, duplicate };
}

test('after an erasure on request, nothing of the student is in any table or file', async () => {
  const { lead, duplicate } = await markedStudent('Qqxerased');
  const other = await addDocument(as.counsellor, await addLead(as.counsellor));
  await assertRefused(as.manager.post(`/leads/${duplicate.id}/erase`), 'not_allowed');
  await as.manager.must.post(`/leads/${lead.id}/erase`);

  assert.deepEqual(await placesHolding('Qqxerased'), []);
  for (const { id } of [lead, duplicate]) await assertRefused(as.counsellor.get(`/leads/${id}`), 'not_available');
  await as.counsellor.must.get(`/documents/${other.id}/file`);
  const [latest] = await as.manager.must.get(`/audit-events?record_id=${lead.id}`);
  assert.deepEqual([latest.kind, latest.actor_id, latest.record_name], ['lead_erased', as.manager.id, null]);
});

test('a late repeat of its create does not bring an erased student back', async () => {
  const { id, phone } = await addLead(as.counsellor);
  await as.manager.must.post(`/leads/${id}/erase`);
  await assertRefused(as.counsellor.post('/leads', { id, first_name: 'Invented', phone }), 'not_available');
});

test("an erasure leaves the trail of another record whose id one of the student's tasks had", async () => {
  const { id } = as.colleague;
  await as.manager.must.patch(`/accounts/${id}`, { permissions: ['export_leads'] });
  const lead = await addLead(as.counsellor);
  await addTask(as.counsellor, lead, { id });
  await as.manager.must.post(`/leads/${lead.id}/erase`);
  const [{ details }] = await as.manager.must.get(`/audit-events?record_id=${id}&kind=permissions_changed`);
  assert.deepEqual(details.granted, ['export_leads']);
});

test('a removed lead is listed, and is restored with its file', async () => {
  const lead = await addLead(as.counsellor, { first_name: 'Zoë', last_name: 'Restorable' });
  const [note, task] = [await addNote(as.counsellor, lead), await addTask(as.counsellor, lead)];
  await as.counsellor.must.delete(`/leads/${lead.id}`);
  const [listed] = await as.manager.must.get('/leads/removed?q=restorable zoe');
  assert.deepEqual([listed.id, listed.deleted_by_name], [lead.id, as.counsellor.user.full_name]);
  assert.equal(new Date(listed.erased_at) - new Date(listed.deleted_at), 30 * 24 * 3600 * 1000);

  for (let attempt = 0; attempt < 2; attempt += 1) await as.manager.must.post(`/leads/${lead.id}/restore`);
  const file = await as.counsellor.must.get(`/leads/${lead.id}`);
  assert.deepEqual([idsOf(file.notes), idsOf(file.tasks)], [[note.id], [task.id]]);
  assert.deepEqual(await as.manager.must.get('/leads/removed?q=restorable'), []);
  assert.equal((await as.manager.must.get(`/audit-events?record_id=${lead.id}&kind=lead_restored`)).length, 1);
});

test('a removed lead is erased after 30 days, but a record merged into a living one is kept', async () => {
  const { lead } = await markedStudent('Qqxlapsed');
  const [survivor, merged] = [await addLead(as.counsellor), await addLead(as.counsellor)];
  await as.counsellor.must.post(`/leads/${survivor.id}/merge`, { duplicate_id: merged.id });
  await as.counsellor.must.delete(`/leads/${lead.id}`);

  as.workspace.setClock(inDays(29.9));
  await as.workspace.runJobs();
  const removed = idsOf(await as.manager.all('/leads/removed'));
  assert.deepEqual([removed.includes(lead.id), removed.includes(merged.id)], [true, false]);

  as.workspace.setClock(inDays(0.2));
  await assertRefused(as.manager.post(`/leads/${lead.id}/restore`), 'not_allowed');
  await as.workspace.runJobs();
  assert.deepEqual(await placesHolding('Qqxlapsed'), []);
  assert.equal((await as.manager.must.get(`/leads/${merged.id}`)).id, survivor.id);
});
