import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Document } from '../src/models/index.js';
import { addApplication, addLead, addNote, addTask } from './support/records.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();
const merge = (client, survivor, duplicate, fields) => client.post(`/leads/${survivor.id}/merge`, { duplicate_id: duplicate.id, ...fields });

test("leads on one phone are all saved and flagged, and a colleague's shows only its owner", async () => {
  const phone = '+919822200011';
  const [mine, theirs, sibling] = [
    await addLead(as.counsellor, { phone }),
    await addLead(as.colleague, { phone }),
    await addLead(as.counsellor, { phone }),
  ];
  await addLead(as.newcomer, { phone });
  for (const { id } of [mine, theirs, sibling]) assert.equal((await as.senior.must.get(`/leads/${id}`)).duplicate_count, 2);

  const [hidden, shown] = await as.counsellor.must.get(`/leads/${mine.id}/duplicates`);
  assert.deepEqual(hidden, { visible: false, owner_name: 'Rohan Desai' });
  assert.deepEqual([shown.id, shown.matched], [sibling.id, ['phone']]);
  assert.equal((await as.counsellor.must.post('/leads/duplicate-check', { phone: '098222 00011', email: 'half@' })).length, 3);
  assert.deepEqual(await as.counsellor.must.post('/leads/duplicate-check', { phone: '0982' }), []);
});

test('a merge loses nothing, and old links and late writes reach the survivor', async () => {
  const duplicate = await addLead(as.counsellor, { first_name: 'Anu', city: 'Pune', source: 'Fair', email: 'anu@example.com' });
  const survivor = await addLead(as.counsellor, { first_name: 'Anuradha', city: 'Kochi', source: 'Website', phone: duplicate.phone });
  for (const lead of [duplicate, duplicate, survivor]) await addNote(as.counsellor, lead);
  const [task, application] = [await addTask(as.counsellor, duplicate), await addApplication(as.counsellor, duplicate)];
  const file = { kind: 'passport', name: 'p.pdf', file_path: 'p', mime: 'application/pdf', size_bytes: 1, uploaded_by: as.counsellor.id };
  const passport = await Document.create({ ...file, lead_id: duplicate.id });
  await as.counsellor.must.post(`/leads/${duplicate.id}/status`, { status: 'converted' });

  for (let sent = 0; sent < 2; sent += 1) assert.ok((await merge(as.counsellor, survivor, duplicate, { take: ['city'] })).ok);
  await addNote(as.counsellor, duplicate);

  const merged = await as.counsellor.must.get(`/leads/${duplicate.id}`);
  assert.deepEqual([merged.id, merged.status, merged.duplicate_count, merged.notes.length], [survivor.id, 'converted', 0, 4]);
  assert.deepEqual([merged.first_name, merged.city, merged.source, merged.email], ['Anuradha', 'Pune', 'Website', 'anu@example.com']);
  assert.deepEqual(idsOf([...merged.tasks, ...merged.applications, ...merged.documents]), idsOf([task, application, passport]));
  const merges = (await as.counsellor.all(`/leads/${survivor.id}/history`)).filter(({ kind }) => kind === 'merge');
  assert.deepEqual(
    merges.map(({ details }) => details.not_picked),
    [{ first_name: 'Anu', city: 'Kochi', source: 'Fair' }]
  );
  assert.deepEqual(idsOf(await as.counsellor.all('/leads?q=anu@example.com')), [survivor.id]);
  await assertRefused(as.counsellor.delete(`/leads/${duplicate.id}`), 'not_allowed');
});

test('a merge needs both leads in reach and in one organisation, and the right to delete the duplicate', async () => {
  const [mine, theirs, abroad, seniors] = await Promise.all([as.counsellor, as.colleague, as.newcomer, as.senior].map((client) => addLead(client)));
  await assertRefused(merge(as.counsellor, mine, theirs), 'not_available');
  await assertRefused(merge(as.senior, seniors, theirs), 'forbidden');
  await assertRefused(merge(as.admin, mine, abroad), 'not_allowed');
  await assertRefused(merge(as.counsellor, mine, mine), 'invalid', 'duplicate_id');

  await addTask(as.colleague, theirs);
  const { data } = await merge(as.manager, mine, theirs);
  assert.deepEqual([data.owner_id, data.tasks[0].assignee_id], [as.counsellor.id, as.counsellor.id]);
  await assertRefused(as.colleague.get(`/leads/${theirs.id}`), 'not_available');
});

test('two opposite merges at once leave one lead with everything', async () => {
  const [one, other] = [await addLead(as.counsellor), await addLead(as.counsellor)];
  await Promise.all([addNote(as.counsellor, one), merge(as.counsellor, one, other), merge(as.counsellor, other, one), addNote(as.counsellor, other)]);
  const [first, second] = [await as.counsellor.must.get(`/leads/${one.id}`), await as.counsellor.must.get(`/leads/${other.id}`)];
  assert.deepEqual([first.id, first.notes.length], [second.id, 2]);
});

test('an old link to a duplicate does not merge its survivor away', async () => {
  const [gone, survivor, third] = [await addLead(as.counsellor), await addLead(as.counsellor), await addLead(as.counsellor)];
  assert.ok((await merge(as.counsellor, survivor, gone)).ok);
  await assertRefused(merge(as.counsellor, third, gone), 'not_allowed');
  assert.equal((await as.counsellor.must.get(`/leads/${survivor.id}`)).id, survivor.id);
});

test('a merge keeps a consent and its date together, and the other pair in the history', async () => {
  const [given, withheld] = [{ consent: true, consent_on: '2026-05-01' }, { consent: false }];
  for (const [own, other, take, kept, not_picked] of [
    [withheld, given, [], [false, null], given],
    [withheld, given, ['consent'], [true, '2026-05-01'], withheld],
    [given, withheld, ['consent'], [false, null], given],
    [withheld, given, ['consent_on'], [false, '2026-05-01'], { consent: true }],
  ]) {
    const survivor = await addLead(as.counsellor, own);
    const { data } = await merge(as.counsellor, survivor, await addLead(as.counsellor, { ...other, phone: survivor.phone }), { take });
    assert.deepEqual([data.consent, data.consent_on], kept);
    const { details } = (await as.counsellor.all(`/leads/${survivor.id}/history`)).find(({ kind }) => kind === 'merge');
    assert.deepEqual(details.not_picked, not_picked);
  }
});

test("a number being typed is read in the lead's country, whoever types it", async () => {
  const [stored, edited] = [await addLead(as.counsellor, { phone: '+919822200022' }), await addLead(as.counsellor)];
  const matches = await as.admin.must.post('/leads/duplicate-check', { lead_id: edited.id, phone: '098222 00022' });
  assert.deepEqual(idsOf(matches), [stored.id]);
});
