import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { fullName } from '#rules';
import { rows, sql } from '../src/db/query.js';
import { User } from '../src/models/index.js';
import { ASKED_AT, QUESTIONS } from './copilotQuestions.js';
import { addEntry, addLead } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const ask = (client, question, more) => client.must.post('/copilot', { question, tz: 'Asia/Kolkata', ...more });

describe('the table of questions', () => {
  before(async () => {
    const students = [
      { first_name: 'José', last_name: 'Pérez', phone: '+919876543210', email: 'jose@example.test', city: 'São Paulo' },
      { first_name: 'Priya', last_name: 'Nair', city: 'Navi Mumbai' },
      { first_name: 'Priya', last_name: 'Nair', city: 'Mumbai' },
      { first_name: 'Priya', last_name: 'Rao' },
      { first_name: 'Kate', last_name: 'North', state: 'OR' },
      { first_name: 'Will', last_name: 'Turner' },
      { first_name: 'Meera', last_name: 'Pillai' },
      { first_name: '李娜' },
    ];
    for (const student of students) await addLead(as.counsellor, student);
    await User.create({ org_id: as.counsellor.user.org_id, role: 'counsellor', status: 'active', full_name: 'Lakshmi Menon' });
  });

  async function gistOf(admin, { type, filter, names, card, lead_id, choices, declined, not_understood }) {
    if (type === 'filter') return { filter: { ...filter, ...names }, not_understood };
    if (type === 'card') return { card: fullName(card), not_understood };
    if (choices) return { choices: choices.map(fullName).sort(), not_understood };
    return declined ? { declined, not_understood } : { explains: fullName(await admin.must.get(`/leads/${lead_id}`)), not_understood };
  }

  for (const [question, expected] of QUESTIONS) {
    test(question, async () => {
      as.workspace.setClock(ASKED_AT);
      const admin = await as.workspace.signIn('admin');
      const answer = await ask(admin, question);
      const gist = await gistOf(admin, answer);
      // The clock runs on while the question is asked.
      if (expected.filter?.created_since) gist.filter.created_since = gist.filter.created_since?.slice(0, expected.filter.created_since.length);
      assert.deepEqual(gist, expected);
      if (answer.type === 'filter') assert.equal(answer.count, (await admin.all(`/leads?${new URLSearchParams(answer.filter)}`)).length);
    });
  }
});

test('an explanation gives the status, who set it, and each part of the score', async () => {
  const lead = await addLead(as.counsellor, { first_name: 'Ottoline' });
  await addEntry(as.counsellor, lead);
  await as.counsellor.must.post(`/leads/${lead.id}/status`, { status: 'qualified' });
  const { explanation } = await ask(as.admin, 'why is Ottoline lost');
  assert.match(explanation, /^Ottoline is qualified\. Meera Krishnan changed the status from new on /);
  assert.match(explanation, /score is 60 .*30 for 1 incoming contact.*20 for being qualified.*10 for activity.*That is a priority lead/);
});

test('one of several namesakes is explained once chosen, and many come with a list', async () => {
  for (let count = 0; count < 6; count += 1) await addLead(as.counsellor, { first_name: 'Namesake' });
  const { choices, filter } = await ask(as.admin, 'explain Namesake');
  assert.equal(choices.length, 5);
  assert.deepEqual(filter, { q: 'Namesake' });
  assert.equal((await ask(as.admin, 'explain Namesake', { lead_id: choices[3].id })).lead_id, choices[3].id);
});

test('an admin with only account permissions is refused, with no names or counts', async () => {
  for (const question of ['how many leads are there', 'find Harpreet']) {
    const answer = await assertRefused(as.accounts.post('/copilot', { question }), 'forbidden');
    assert.deepEqual(Object.keys(answer).sort(), ['code', 'error', 'ok', 'status']);
    assert.doesNotMatch(answer.error, /\d|Harpreet/);
  }
});

test("another organisation's students, places, sources and counsellors are unknown to an agency's admin", async () => {
  const lead = await addLead(as.newcomer, { first_name: 'Farflung', phone: '+447700900123', city: 'Penzance', source: 'Radio advert' });
  for (const name of ['Penzance', 'Radio advert', 'advert', 'Oliver Grant', 'Thameside']) {
    assert.equal((await ask(as.admin, `leads from ${name}`)).count, 1, name);
    assert.deepEqual((await ask(as.manager, `leads from ${name}`)).not_understood, [name]);
  }
  assert.equal((await ask(as.manager, 'find Farflung')).declined, 'nobody');
  await assertRefused(as.manager.post('/copilot', { question: 'explain', lead_id: lead.id }), 'not_available');

  await as.newcomer.must.delete(`/leads/${lead.id}`);
  assert.equal((await ask(as.admin, 'find Farflung')).declined, 'nobody');
  assert.equal((await ask(as.admin, 'leads in Penzance')).declined, 'unclear');
});

test('a word that means nothing is never passed over, wherever it stands, and no question changes a lead', async () => {
  const state = () => rows(sql`select id, revision, status, owner_id, deleted_at from leads order by id`);
  const earlier = await state();
  const spoilt = fc.tuple(fc.constantFrom(...QUESTIONS), fc.nat()).map(([[question], place]) => {
    const words = question.split(' ');
    return words.toSpliced(place % (words.length + 1), 0, 'zqxw').join(' ');
  });
  const isTold = async (question) => {
    const { declined, not_understood, filter } = await ask(as.admin, question);
    return Boolean(declined) || [...not_understood, filter?.q].join().includes('zqxw');
  };
  await fc.assert(fc.asyncProperty(spoilt, isTold), { seed: 2027, numRuns: 150 });
  assert.deepEqual(await state(), earlier);
});

test('a blank or overlong question is refused', async () => {
  for (const question of ['  ', 'lead '.repeat(41), undefined]) await assertRefused(as.admin.post('/copilot', { question }), 'invalid', 'question');
});
