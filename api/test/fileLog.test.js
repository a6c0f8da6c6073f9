import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ConversationEntry } from '../src/models/index.js';
import { addApplication, addEntry, addLead, addNote, addTask, inDays } from './support/records.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

test('a note keeps its text as typed, up to 5,000 characters', async () => {
  const lead = await addLead(as.counsellor);
  const body = "Line one\n\n<b>$1</b> :name ? \\ '; -- 李娜 😀";
  assert.equal((await addNote(as.counsellor, lead, { body })).body, body);
  assert.equal((await addNote(as.counsellor, lead, { body: 'a'.repeat(5000) })).body.length, 5000);
  await assertRefused(as.counsellor.post('/notes', { lead_id: lead.id, body: 'a'.repeat(5001) }), 'invalid', 'body');
  await assertRefused(as.counsellor.post('/notes', { lead_id: lead.id, body: 'a'.repeat(300000) }), 'too_large');
});

test('an institution reads and writes only the notes on its application', async () => {
  const lead = await addLead(as.counsellor);
  const { id: application_id } = await addApplication(as.counsellor, lead);
  const own = await addNote(as.counsellor, lead);
  const shared = await addNote(as.counsellor, lead, { application_id });
  const reply = await as.institution.must.post('/notes', { application_id, body: 'Received' });
  assert.deepEqual(idsOf(await as.institution.all(`/notes?application_id=${application_id}`)), [reply.id, shared.id]);
  assert.deepEqual(idsOf(await as.counsellor.all(`/notes?lead_id=${lead.id}`)), [reply.id, shared.id, own.id]);
  await assertRefused(as.institution.patch(`/notes/${own.id}`, { body: 'x' }), 'not_available');
  await assertRefused(as.institution.patch(`/notes/${shared.id}`, { body: 'x' }), 'forbidden');
  await assertRefused(as.institution2.post('/notes', { application_id, body: 'x' }), 'not_available');
});

test('the conversation is chronological, and never in the future', async () => {
  const lead = await addLead(as.counsellor);
  const [now, backdated] = [await addEntry(as.counsellor, lead), await addEntry(as.counsellor, lead, { at: inDays(-2) })];
  const fromFastClock = await addEntry(as.counsellor, lead, { at: inDays(0.002) });
  assert.ok(fromFastClock.at <= inDays(0));
  assert.deepEqual(idsOf(await as.counsellor.all(`/conversation-entries?lead_id=${lead.id}&limit=1`)), idsOf([backdated, now, fromFastClock]));
  await assertRefused(as.counsellor.patch(`/conversation-entries/${now.id}`, { at: inDays(1) }), 'invalid', 'at');
});

test('a long file opens with its newest entries and a cursor to the rest', async () => {
  const { id } = await addLead(as.counsellor);
  const entry = { lead_id: id, author_id: as.counsellor.id, channel: 'call', direction: 'out', at: new Date() };
  await ConversationEntry.bulkCreate(Array.from({ length: 120 }, (_, index) => ({ ...entry, body: `${index}` })));
  const { conversation, counts, next_cursors } = await as.counsellor.must.get(`/leads/${id}`);
  const older = await as.counsellor.all(`/conversation-entries?lead_id=${id}&order=newest`, next_cursors.conversation);
  assert.deepEqual([conversation.length, counts.conversation], [30, 120]);
  assert.deepEqual(
    [...conversation, ...older].map(({ body }) => Number(body)),
    Array.from({ length: 120 }, (_, index) => 119 - index)
  );
});

test('one history tells what happened, by whom, newest first', async () => {
  const lead = await addLead(as.counsellor);
  await addNote(as.senior, lead);
  await addEntry(as.counsellor, lead);
  await as.counsellor.must.post(`/leads/${lead.id}/status`, { status: 'qualified' });
  await addApplication(as.counsellor, lead);
  await addTask(as.counsellor, lead);
  await as.senior.must.patch(`/tasks/${(await addTask(as.counsellor, lead)).id}`, { done: true });
  const history = await as.counsellor.all(`/leads/${lead.id}/history?limit=4`);
  assert.deepEqual(
    history.map(({ kind, by_user_name }) => `${kind} ${by_user_name.split(' ')[0]}`),
    ['task_done Lakshmi', 'stage Meera', 'status Meera', 'conversation Meera', 'note Lakshmi', 'created Meera']
  );
});
