import assert from 'node:assert/strict';
import { test } from 'node:test';
import ExcelJS from 'exceljs';
import { LEAD_FIELDS } from '#rules';
import { raw, rows, sql } from '../src/db/query.js';
import { addLead, addNote, inDays } from './support/records.js';
import { importSheet, previewSheet } from './support/sheets.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();
const named = (client, q) => client.all(`/leads?sort=name&q=${q}`);
const fileOf = (surname, count, firstPhone) =>
  `Name,Phone\n${Array.from({ length: count }, (_, n) => `P${n} ${surname},${firstPhone + n}\n`).join('')}`;

test('a duplicate is skipped unless wanted, a sibling is flagged, and a second import adds nothing', async () => {
  await addLead(as.colleague, { first_name: 'Stored', last_name: 'Twice', email: 'stored@example.com' });
  const file = 'Name,Phone,Email\nOne Twice,9876500301,\nONE  twice,+91 98765 00301,\nSibling Twice,9876500301,\nStored Twice,,Stored@example.com\n';
  assert.deepEqual((await previewSheet(as.counsellor, file)).duplicate_rows, [3, 5]);
  assert.deepEqual((await importSheet(as.counsellor, file)).counts, { new: 2, duplicate: 2, invalid: 0, flagged: 1, imported: 2 });
  assert.equal((await importSheet(as.counsellor, file)).counts.imported, 0);
  const leads = await named(as.counsellor, 'twice');
  assert.deepEqual([leads.length, (await as.counsellor.must.get(`/leads/${leads[1].id}`)).duplicate_count], [2, 1]);
  assert.equal((await importSheet(as.counsellor, file, { keep_duplicates: true })).counts.imported, 4);
});

test('an export from before a merge brings nobody back, and a lead renamed since comes in flagged', async () => {
  const lead = (first_name) => addLead(as.counsellor, { first_name, region: 'Since' });
  const [survivor, duplicate, renamed] = [await lead('Survivor'), await lead('Mergedaway'), await lead('Misspelt')];
  const exported = await as.counsellor.must.get('/exports/leads?region=Since');
  await as.counsellor.must.post(`/leads/${survivor.id}/merge`, { duplicate_id: duplicate.id });
  await as.counsellor.must.patch(`/leads/${renamed.id}`, { first_name: 'Respelt' });
  assert.deepEqual((await previewSheet(as.counsellor, exported)).counts, { new: 1, duplicate: 2, invalid: 0, flagged: 1 });
});

test('commits sent together, of one preview or of two, store each lead once', async () => {
  const file = fileOf('Together', 30, 9876510000);
  const [one, other] = [await previewSheet(as.counsellor, file), await previewSheet(as.counsellor, file)];
  await Promise.all([one, one, other].map(({ id }) => as.counsellor.must.post(`/imports/${id}/commit`)));
  assert.equal((await named(as.counsellor, 'together')).length, 30);
});

test('a commit that fails late stores nothing, and can be sent again', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { id } = await previewSheet(as.counsellor, fileOf('Atomic', 1100, 9876520000));
  await rows(raw("alter table leads add constraint fails_late check (first_name <> 'P1050')"));
  assert.equal((await as.counsellor.post(`/imports/${id}/commit`)).status, 500);
  assert.deepEqual(await named(as.counsellor, 'atomic'), []);
  await rows(raw('alter table leads drop constraint fails_late'));
  assert.equal((await as.counsellor.must.post(`/imports/${id}/commit`)).counts.imported, 1100);
});

test('columns can be changed and the rest kept as a note, and none of it is activity', async () => {
  const { id } = await previewSheet(as.counsellor, 'Wer,Ruf,Budget\nKept Note,9876500302,20 lakh\n');
  const changed = await as.counsellor.must.patch(`/imports/${id}`, { mapping: ['full_name', 'phone', null], keep_unmatched: true, source: 'Fair' });
  assert.equal(changed.counts.new, 1);
  await as.counsellor.must.post(`/imports/${id}/commit`);
  const [lead] = await named(as.counsellor, 'kept note');
  const file = await as.counsellor.must.patch(`/leads/${lead.id}`, { city: 'Pune' });
  assert.deepEqual([file.source, file.notes[0].body, file.last_activity_at, file.engagement_score], ['Fair', 'Budget: 20 lakh', null, 0]);
});

test('an admin shares the rows among active counsellors of one organisation, who are told once', async () => {
  const { id } = await previewSheet(as.admin, fileOf('Shared', 5, 9876530000));
  const commit = (...owners) => as.admin.post(`/imports/${id}/commit`, { owner_ids: idsOf(owners) });
  for (const owners of [[], [as.deactivated], [as.colleague, as.newcomer]]) await assertRefused(commit(...owners), 'invalid', 'owner_ids');
  await commit(as.colleague, as.senior);
  assert.equal((await named(as.colleague, 'shared')).length, 3);
  assert.equal((await as.senior.all('/notifications')).length, 1);

  const own = await previewSheet(as.counsellor, fileOf('Foisted', 1, 9876540000));
  await assertRefused(as.counsellor.post(`/imports/${own.id}/commit`, { owner_ids: [as.colleague.id] }), 'forbidden');
});

test('undo removes the leads that nobody has worked on, and says which it kept', async () => {
  const { id } = await importSheet(as.counsellor, fileOf('Undone', 4, 9876550000));
  const [noted, edited, viewed] = await named(as.counsellor, 'undone');
  await addNote(as.counsellor, noted);
  await as.senior.must.patch(`/leads/${edited.id}`, { city: 'Pune' });
  await as.counsellor.must.get(`/leads/${viewed.id}`);
  const undone = await as.counsellor.must.post(`/imports/${id}/undo`);
  assert.deepEqual([undone.counts.removed, undone.counts.kept, idsOf(undone.kept)], [2, 2, idsOf([noted, edited])]);
  assert.deepEqual(idsOf(await named(as.counsellor, 'undone')), idsOf([noted, edited]));
  assert.deepEqual(await as.counsellor.must.post(`/imports/${id}/undo`), undone);
  assert.deepEqual(await as.counsellor.must.get(`/imports/${id}`), undone);
});

test('previews and bad rows are gone within a day', async () => {
  const file = 'Name,Phone\nUnreachable,\n';
  const [waiting, committed] = [await previewSheet(as.counsellor, file), await importSheet(as.counsellor, file)];
  as.workspace.setClock(inDays(23 / 24));
  await as.workspace.runJobs();
  await assertRefused(as.counsellor.get(`/imports/${waiting.id}`), 'not_available');
  assert.equal((await as.counsellor.must.get(`/imports/${committed.id}`)).has_problems, false);
  assert.deepEqual(await rows(raw('select id from imports where file is not null or problems is not null')), []);
});

test("an erasure drops the stored files and bad rows that could hold the student, and no other agency's", async () => {
  const lead = await addLead(as.counsellor, { first_name: 'Forgotten' });
  const file = 'Name,Phone\nForgotten,\n';
  await Promise.all([previewSheet(as.counsellor, file), previewSheet(as.admin, file), importSheet(as.counsellor, file)]);
  const unrelated = await previewSheet(as.manager, file);
  await rows(sql`update imports set created_by = ${as.newcomer.id} where id = ${unrelated.id}`);
  await as.manager.must.post(`/leads/${lead.id}/erase`);
  assert.deepEqual(idsOf(await rows(raw('select id from imports where file is not null or problems is not null'))), [unrelated.id]);
});

test("an export of everything holds only the account's leads, and is audited", async () => {
  await addLead(as.colleague, { first_name: 'Notmine' });
  const text = String(await as.counsellor.must.get('/exports/leads?format=csv'));
  const leads = (await as.counsellor.all('/leads?limit=200')).length;
  assert.equal(text.trim().split('\r\n').length, leads + 1);
  assert.doesNotMatch(text, /Notmine/);
  const [event] = await as.manager.all('/audit-events?kind=leads_exported');
  assert.deepEqual([event.actor_id, event.details], [as.counsellor.id, { leads, format: 'csv' }]);
});

for (const format of ['csv', 'xlsx']) {
  test(`${format} runs no formula, and comes back in with every value unchanged`, async () => {
    const common = { region: `Export ${format}`, source: '=1+1', level: 'master', consent: true, date_of_birth: '2004-03-04' };
    const originals = [
      await addLead(as.counsellor, { ...common, first_name: '李娜', city: "'=quoted", education: '@line one\n"two", -three' }),
      await addLead(as.counsellor, {
        ...common,
        first_name: 'Zoë',
        last_name: '-Ash',
        phone: format === 'csv' ? '+447700900123' : '+447700900124',
        guardian_phone: '+919876500303',
        state: '-',
      }),
    ];
    const bytes = await as.counsellor.must.get(`/exports/leads?format=${format}&region=${common.region}`);
    if (format === 'csv') {
      assert.match(String(bytes), /^\ufeffFirst name/);
      assert.doesNotMatch(String(bytes), /(^|,)"?[=+@]/m);
    } else {
      const row = (await new ExcelJS.Workbook().xlsx.load(bytes)).worksheets[0].getRow(3);
      assert.deepEqual([row.getCell(1).value, row.getCell(12).value, row.getCell(12).type], ['李娜', '=1+1', ExcelJS.ValueType.String]);
    }

    await importSheet(as.admin, bytes, { owner_ids: [as.newcomer.id] });
    const valuesOf = (file) => [...LEAD_FIELDS, 'created_at'].map((field) => file[field]);
    const copies = await as.newcomer.all(`/leads?sort=created&region=${common.region}`);
    const files = await Promise.all(copies.map(({ id }) => as.newcomer.must.get(`/leads/${id}`)));
    assert.deepEqual(files.map(valuesOf), originals.reverse().map(valuesOf));
  });
}
