import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { modelLimits } from '../src/adapters/languageModel.js';
import { addDocument } from './support/documents.js';
import { startModel } from './support/model.js';
import { addApplication, addEntry, addLead, addNote, addTask } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const model = await startModel();
const as = sampleSuite(() => ({ env: model.env }));
after(() => model.stop());

const SNAPSHOT = { summary: 'A new lead with no application.', next_actions: [{ title: 'Call the student' }, { title: 'Ask for the passport' }] };
const NORTH = { intent: 'filter', filter: { status: 'qualified', region: 'north' } };

const ask = (question = 'qualified leads in region North') => as.admin.post('/copilot', { question });
const refresh = (lead) => as.counsellor.post(`/leads/${lead.id}/snapshot`);

async function assertUnavailable(request) {
  const { status, error } = await assertRefused(request, 'assistant_unavailable');
  assert.deepEqual([status, error], [503, 'Assistant unavailable, try again later']);
}

test('for a snapshot the model gets the facts, and no name, contact detail, note, message or document', async () => {
  const secret = 'Zzsecret';
  const typed = Object.fromEntries(['first_name', 'last_name', 'city', 'guardian_name', 'education'].map((field) => [field, secret]));
  const lead = await addLead(as.counsellor, { ...typed, email: `${secret}@example.test`, phone: '+919876543210', date_of_birth: '2004-05-06' });
  const application = await addApplication(as.counsellor, lead);
  const title = `Send the deposit slip to ${secret}@example.test or +91 98765 43210`;
  await as.counsellor.must.post(`/applications/${application.id}/requirements`, { title, due_on: '2020-03-01' });
  await addNote(as.counsellor, lead, { body: secret });
  await addEntry(as.counsellor, lead, { body: secret });
  await addDocument(as.counsellor, lead, { name: `${secret}.pdf` });
  await addTask(as.counsellor, lead, { title: secret });
  await addTask(as.counsellor, lead, { title: 'Call the student' });

  model.answer(SNAPSHOT);
  const { data } = await refresh(lead);
  assert.equal(data.summary, SNAPSHOT.summary);
  assert.deepEqual(data.next_actions, [{ title: 'Ask for the passport', due_on: null }]);

  const [{ path, body }] = model.requests;
  assert.deepEqual([path, body.model], ['/v1/chat/completions', 'stand-in']);
  assert.match(body.messages[1].content, /Northmoor University.*Send the deposit slip/);
  assert.doesNotMatch(JSON.stringify(body), new RegExp(`${secret}|98765|43210|2004-05|${lead.id}|Meera`, 'i'));
});

test('for the copilot the model gets the question alone, and its names must exist', async () => {
  model.answer({ ...NORTH, filter: { ...NORTH.filter, owner: 'Meera', city: 'Atlantis' }, not_understood: ['tall'] });
  const { data } = await ask();
  assert.deepEqual(data.filter, { status: 'qualified', region: 'North', owner: as.counsellor.id });
  assert.deepEqual(data.not_understood, ['tall', 'Atlantis']);
  assert.deepEqual(Object.keys(JSON.parse(model.requests[0].body.messages[1].content)), ['question', 'today']);

  model.answer({ intent: 'card', student: 'Harpreet' });
  assert.equal((await ask('the Gill girl')).data.card.last_name, 'Gill');
});

test('a question with contact details, a negation or an order never reaches the model', async () => {
  await addLead(as.counsellor, { first_name: 'Dialled', phone: '+919812345678' });
  model.answer(NORTH);
  assert.equal((await ask('find 98123 45678')).data.card.first_name, 'Dialled');
  assert.equal((await ask('find nobody@example.test')).data.declined, 'nobody');
  assert.equal((await ask('leads not in Pune')).data.declined, 'negation');
  assert.equal((await ask('delete the lost leads')).data.declined, 'writing');
  assert.deepEqual(model.requests, []);
});

const BREAKDOWNS = {
  'an error': (response) => response.writeHead(500).end('{}'),
  'a dropped connection': (response) => response.destroy(),
  'a page that is not JSON': (response) => response.end('<html>'),
  'no choices': (response) => response.end('{"choices":[]}'),
  prose: (response) => model.reply(response, 'Certainly! Here is the list.'),
  'a good answer padded past the limit': (response, good) => model.reply(response, JSON.stringify(good) + ' '.repeat(modelLimits.answerBytes)),
  'a redirect': (response, good) =>
    model.requests.length > 1 ? model.reply(response, good) : response.writeHead(307, { location: '/elsewhere' }).end(),
};

for (const [name, breakdown] of Object.entries(BREAKDOWNS)) {
  test(`${name} makes the assistant unavailable and keeps the last snapshot`, async () => {
    const lead = await addLead(as.counsellor);
    model.answer(SNAPSHOT);
    const { data: kept } = await refresh(lead);
    model.behave((response) => breakdown(response, SNAPSHOT));
    await assertUnavailable(refresh(lead));
    assert.deepEqual((await as.counsellor.must.get(`/leads/${lead.id}`)).snapshot, kept);
    model.behave((response) => breakdown(response, NORTH));
    await assertUnavailable(ask());
  });
}

test('an answer that is late, or stalls halfway, is given up', async (context) => {
  const { waitMs } = modelLimits;
  context.after(() => Object.assign(modelLimits, { waitMs }));
  modelLimits.waitMs = 100;
  for (const stall of [() => {}, (response) => response.write('{"choices":')]) {
    model.behave(stall);
    await assertUnavailable(ask());
    await assertUnavailable(refresh(await addLead(as.counsellor)));
  }
});

test('forbidden fields, wrong values and forecasts are refused whole', async () => {
  const readings = [
    { ...NORTH, filter: { ...NORTH.filter, password_hash: 'x' } },
    { ...NORTH, filter: { status: 'vip' } },
    { ...NORTH, filter: { priority: false } },
    { ...NORTH, sql: 'delete from leads' },
    { intent: 'delete' },
  ];
  for (const reading of readings) {
    model.answer(reading);
    await assertUnavailable(ask());
  }
  const lead = await addLead(as.counsellor);
  const snapshots = [
    { ...SNAPSHOT, status: 'converted' },
    { ...SNAPSHOT, next_actions: [] },
    { ...SNAPSHOT, next_actions: [...SNAPSHOT.next_actions, ...SNAPSHOT.next_actions] },
    { ...SNAPSHOT, summary: 'She is likely to be admitted.' },
    { ...SNAPSHOT, next_actions: [{ title: 'Tell her the visa will be approved' }] },
  ];
  for (const snapshot of snapshots) {
    model.answer(snapshot);
    await assertUnavailable(refresh(lead));
  }
});

test('the file can be worked on while the model writes, and the snapshot then says that it changed', async () => {
  const lead = await addLead(as.counsellor);
  model.behave((response) => addNote(as.counsellor, lead).then(() => model.reply(response, SNAPSHOT)));
  assert.equal((await refresh(lead)).data.file_changed, true);
});
