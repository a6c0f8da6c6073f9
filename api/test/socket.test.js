import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { User } from '../src/models/index.js';
import { addApplication, addLead, addNote } from './support/records.js';
import { listenAt, openSocket } from './support/sockets.js';
import { sampleSuite } from './support/suite.js';

const as = sampleSuite();

const open = (t, token) => openSocket(t, as.workspace.url, token);
const listen = (t, client) => listenAt(t, as.workspace.url, client);

test('a socket needs a live session', async (t) => {
  for (const token of [undefined, 'made up', { not: 'text' }, as.deactivated.token]) {
    const [error] = await once(open(t, token), 'connect_error');
    assert.match(error.data.code, /signed_out|deactivated/);
  }
});

test('a change reaches those who see the lead, by id alone, and nobody else', async (t) => {
  const lead = await addLead(as.counsellor);
  const seeing = await Promise.all([as.counsellor, as.senior, as.manager, as.admin].map((client) => listen(t, client)));
  const blind = await Promise.all([as.colleague, as.newcomer, as.accounts, as.institution2].map((client) => listen(t, client)));
  const institution = await listen(t, as.institution);
  const arrivals = [...seeing.map(({ socket }) => once(socket, 'lead:changed')), once(institution.socket, 'notification:new')];
  await addApplication(as.counsellor, lead);
  await Promise.all(arrivals);

  const [item] = await as.institution.all('/notifications');
  for (const { heard } of seeing) assert.deepEqual(heard, [['lead:changed', { lead_id: lead.id }]]);
  assert.deepEqual(institution.heard, [['notification:new', { id: item.id }]]);
  for (const { heard } of blind) assert.deepEqual(heard, []);
});

test('a permission that was taken away holds for a socket that is already open', async (t) => {
  const [theirs, own] = [await addLead(as.counsellor), await addLead(as.senior)];
  const { socket, heard } = await listen(t, as.senior);
  await User.update({ permissions: [] }, { where: { id: as.senior.id } });
  await addNote(as.counsellor, theirs);
  await Promise.all([once(socket, 'lead:changed'), addNote(as.senior, own)]);
  assert.deepEqual(heard, [['lead:changed', { lead_id: own.id }]]);
});

test('an institution hears of each edit to its case, by the application alone, and of nothing private', async (t) => {
  const lead = await addLead(as.counsellor);
  const { id } = await addApplication(as.counsellor, lead);
  const [shared, kept] = [await addNote(as.counsellor, lead, { application_id: id }), await addNote(as.counsellor, lead)];
  const [institution, ...blind] = await Promise.all([as.institution, as.institution2, as.colleague].map((client) => listen(t, client)));
  const agency = as.counsellor.must;
  const heardOf = async (write) => (await Promise.all([write, once(institution.socket, 'application:changed')]))[0];

  await agency.patch(`/notes/${kept.id}`, { body: 'Still private' });
  const requirement = await heardOf(agency.post(`/applications/${id}/requirements`, { title: 'Deposit' }));
  await heardOf(agency.patch(`/requirements/${requirement.id}`, { title: 'Full deposit' }));
  await heardOf(agency.delete(`/requirements/${requirement.id}`));
  await heardOf(agency.patch(`/notes/${shared.id}`, { body: 'Corrected' }));
  await heardOf(agency.delete(`/notes/${shared.id}`));
  await heardOf(agency.patch(`/applications/${id}`, { programme: 'MSc Geology' }));
  await heardOf(agency.delete(`/applications/${id}`));

  const changes = institution.heard.filter(([name]) => name !== 'notification:new');
  assert.deepEqual(changes, Array(7).fill(['application:changed', { application_id: id }]));
  for (const { heard } of blind) assert.deepEqual(heard, []);
});

test('an institution hears when the student on its case changes or goes, but not of the rest of her profile', async (t) => {
  const [lead, duplicate] = [await addLead(as.counsellor), await addLead(as.counsellor, { level: 'master' })];
  const { id } = await addApplication(as.counsellor, lead);
  const [institution, other] = await Promise.all([as.institution, as.institution2].map((client) => listen(t, client)));
  const [agency, admin] = [as.counsellor.must, as.admin.must];
  const writes = [
    () => agency.patch(`/leads/${lead.id}`, { last_name: 'Renamed' }),
    () => agency.patch(`/leads/${lead.id}`, { phone: '+447700900123' }),
    () => agency.post(`/leads/${lead.id}/merge`, { duplicate_id: duplicate.id }),
    () => agency.delete(`/leads/${lead.id}`),
    () => admin.post(`/leads/${lead.id}/restore`),
    () => admin.post('/leads/reassign', { lead_ids: [lead.id], owner_id: as.colleague.id }),
    () => admin.post(`/leads/${lead.id}/erase`),
  ];

  await agency.patch(`/leads/${lead.id}`, { city: 'Pune' });
  for (const write of writes) await Promise.all([write(), once(institution.socket, 'application:changed')]);
  const changes = institution.heard.filter(([name]) => name !== 'notification:new');
  assert.deepEqual([changes, other.heard], [writes.map(() => ['application:changed', { application_id: id }]), []]);
});

test('a change to an account is told to that account alone', async (t) => {
  const [changed, other] = await Promise.all([as.newcomer, as.colleague].map((client) => listen(t, client)));
  await Promise.all([once(changed.socket, 'account:changed'), as.admin.must.patch(`/accounts/${as.newcomer.id}`, { permissions: ['export_leads'] })]);
  assert.deepEqual([changed.heard, other.heard], [[['account:changed', { id: as.newcomer.id }]], []]);
});

test('signing out closes the socket', async (t) => {
  const phone = await as.workspace.signIn('colleague');
  const { socket } = await listen(t, phone);
  const [[reason]] = await Promise.all([once(socket, 'disconnect'), phone.must.post('/auth/logout')]);
  assert.equal(reason, 'io server disconnect');
});
