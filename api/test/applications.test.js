import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Document } from '../src/models/index.js';
import { addApplication, addLead, inDays } from './support/records.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();
const newCase = async (client = as.counsellor, fields) => addApplication(client, await addLead(client), fields);
const move = (client, { id }, to_stage, fields) => client.post(`/applications/${id}/stage-events`, { to_stage, ...fields });

test('every stage change is on the timeline with who, when and the note', async () => {
  const application = await newCase();
  await move(as.counsellor, application, 'submitted');
  await move(as.institution, application, 'offer_conditional', { from_stage: 'submitted', note: 'IELTS 6.5 needed' });
  const events = await as.counsellor.all(`/applications/${application.id}/stage-events?limit=2`);
  assert.deepEqual(
    events.map(({ from_stage, to_stage, note, by_user_name }) => [from_stage, to_stage, note, by_user_name]),
    [
      [null, 'draft', null, 'Meera Krishnan'],
      ['draft', 'submitted', null, 'Meera Krishnan'],
      ['submitted', 'offer_conditional', 'IELTS 6.5 needed', 'Helen Whitlock'],
    ]
  );
  const read = await as.counsellor.must.get(`/applications/${application.id}`);
  assert.deepEqual([read.stage, read.stage_changed_at, read.stage_events], ['offer_conditional', events[2].at, events]);
});

test('of two changes from one stage, the later is a conflict that shows both', async () => {
  const application = await newCase();
  const answers = await Promise.all(['submitted', 'accepted'].map((stage) => move(as.counsellor, application, stage, { from_stage: 'draft' })));
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  assert.equal(lost.code, 'conflict');
  assert.equal(lost.conflicts.stage.theirs, won.data.to_stage);
});

test('only an admin reopens an ended case', async () => {
  for (const stage of ['rejected', 'withdrawn']) {
    const application = await newCase(as.counsellor, { stage });
    for (const client of [as.counsellor, as.institution]) await assertRefused(move(client, application, 'submitted'), 'not_allowed');
    assert.ok((await move(as.manager, application, 'submitted')).ok);
  }
});

test('an edit cannot change the lead, the institution or the stage', async () => {
  const [application, other] = [await newCase(), await newCase(as.counsellor, { at: 'Lakehaven', stage: 'accepted' })];
  for (const field of ['lead_id', 'institution_id', 'stage']) {
    await assertRefused(as.counsellor.patch(`/applications/${application.id}`, { [field]: other[field] }), 'invalid', field);
  }
});

test("only a draft that was never submitted is deleted, and not a converted lead's last", async () => {
  const returned = await newCase();
  for (const stage of ['submitted', 'draft']) await move(as.counsellor, returned, stage);
  await assertRefused(as.counsellor.delete(`/applications/${returned.id}`), 'not_allowed');

  const first = await newCase();
  const last = await addApplication(as.counsellor, { id: first.lead_id });
  await as.counsellor.must.post(`/leads/${first.lead_id}/status`, { status: 'converted' });
  await as.counsellor.must.delete(`/applications/${first.id}`);
  await assertRefused(as.counsellor.delete(`/applications/${last.id}`), 'not_allowed');
  for (const client of [as.counsellor, as.institution]) await assertRefused(client.get(`/applications/${first.id}`), 'removed');
  for (const client of [as.colleague, as.institution2]) await assertRefused(client.get(`/applications/${first.id}`), 'not_available');
});

test('the list filters by stage, institution and intake, and its counts agree', async () => {
  const wanted = await newCase(as.counsellor, { intake: 'Fall 2030', stage: 'submitted' });
  await newCase(as.counsellor, { intake: 'fall  2030' });
  await newCase(as.counsellor, { intake: 'Fall 2030', stage: 'submitted', at: 'Lakehaven' });
  await newCase(as.colleague, { intake: 'Fall 2030', stage: 'submitted' });
  const { data, counts } = await as.counsellor.get(`/applications?intake=FALL 2030&stage=submitted&institution_id=${wanted.institution_id}`);
  assert.deepEqual([idsOf(data), counts.submitted, counts.draft, counts.accepted], [[wanted.id], 1, 1, 0]);
});

test('an institution cannot search by a phone that it is not shown', async () => {
  const application = await addApplication(as.counsellor, await addLead(as.counsellor, { phone: '+919000011111', second_phone: '+919000022222' }));
  assert.deepEqual(idsOf(await as.institution.all('/applications?q=9000011111')), [application.id]);
  assert.deepEqual(await as.institution.all('/applications?q=9000022222'), []);
  assert.deepEqual(idsOf(await as.counsellor.all('/applications?q=9000022222')), [application.id]);
});

test('Home says why each open application needs attention, the most pressing first', async () => {
  as.workspace.setClock(inDays(-22));
  const [stalled] = [await newCase(as.newcomer), await newCase(as.newcomer, { stage: 'enrolled' })];
  as.workspace.setClock();
  const [deadline, passport, calm] = [await newCase(as.newcomer), await newCase(as.newcomer), await newCase(as.newcomer)];
  const require = ({ id }, days) =>
    as.newcomer.must.post(`/applications/${id}/requirements`, { title: 'Deposit', due_on: inDays(days).slice(0, 10) });
  const deposit = await require(deadline, 13);
  await require(calm, 16);
  const file = { kind: 'passport', name: 'p.pdf', file_path: 'p', mime: 'application/pdf', size_bytes: 1, uploaded_by: as.newcomer.id };
  await Document.create({ ...file, lead_id: passport.lead_id, expires_on: inDays(100) });

  const attention = async () => (await as.newcomer.must.get('/home')).attention.map(({ id, reasons }) => [id, reasons[0].reason]);
  const others = [
    [passport.id, 'passport'],
    [stalled.id, 'stalled'],
  ];
  assert.deepEqual(await attention(), [[deadline.id, 'requirement'], ...others]);
  await as.newcomer.must.patch(`/requirements/${deposit.id}`, { met: true });
  assert.deepEqual(await attention(), others);
});
