import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Lead } from '../src/models/index.js';
import { addApplication, addLead, addNote } from './support/records.js';
import { sampleSuite } from './support/suite.js';

const as = sampleSuite();
const kindsFor = async (client, { id }) => (await client.all('/notifications')).filter((item) => item.record_id === id).map(({ kind }) => kind);

test('each side of a case hears of what the other did, and nobody of their own act', async () => {
  const lead = await addLead(as.counsellor);
  const application = await addApplication(as.counsellor, lead);
  await addNote(as.counsellor, lead);
  await as.institution.must.post(`/applications/${application.id}/stage-events`, { to_stage: 'offer_conditional' });
  await as.institution.must.post('/notes', { application_id: application.id, body: 'Offer sent' });
  assert.deepEqual(await kindsFor(as.counsellor, application), ['shared_note', 'stage_change']);
  assert.deepEqual(await kindsFor(as.institution, application), ['new_case']);
  for (const bystander of [as.institution2, as.senior]) assert.deepEqual(await kindsFor(bystander, application), []);
});

test('the inbox counts what is unread, and lists what is new since a time', async () => {
  for (let made = 0; made < 3; made += 1) await addLead(as.manager, { owner_id: as.colleague.id });
  const { data, unread } = await as.colleague.get('/notifications');
  assert.equal(unread, 3);
  assert.deepEqual(await as.colleague.all(`/notifications?since=${data[1].created_at}`), [data[0]]);
  await as.colleague.must.patch(`/notifications/${data[0].id}`, { read: true });
  assert.equal((await as.colleague.get('/notifications')).unread, 2);
  await as.colleague.must.post('/notifications/read-all');
  assert.equal((await as.colleague.get('/notifications')).unread, 0);
});

test('an item stops naming a student who has moved out of reach', async () => {
  const { id } = await addLead(as.manager, { first_name: 'Moving', owner_id: as.colleague.id });
  const title = async () => (await as.colleague.all('/notifications'))[0].title;
  assert.match(await title(), /Moving/);
  await Lead.update({ owner_id: as.counsellor.id }, { where: { id } });
  assert.doesNotMatch(await title(), /Moving/);
});
