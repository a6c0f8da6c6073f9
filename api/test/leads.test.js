import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addApplication, addLead } from './support/records.js';
import { assertRefused, sampleSuite } from './support/suite.js';

const as = sampleSuite();

test("a phone is stored whole, in the country of the lead's organisation", async () => {
  for (const phone of ['098765 43210', '98765-43210', '0091 98765 43210'])
    assert.equal((await addLead(as.counsellor, { phone })).phone, '+919876543210');
  assert.equal((await addLead(as.newcomer, { phone: '07700 900123' })).phone, '+447700900123');
  const byOperator = await addLead(as.admin, { phone: '07700 900124', owner_id: as.newcomer.id });
  assert.equal(byOperator.phone, '+447700900124');
  assert.equal((await as.admin.must.patch(`/leads/${byOperator.id}`, { phone: '07700 900125' })).phone, '+447700900125');
});

test('a foreign number is unchanged by the form and by an edit', async () => {
  const lead = await addLead(as.counsellor, { phone: '+447700900123' });
  const edited = await as.counsellor.must.patch(`/leads/${lead.id}`, { phone: lead.phone, second_phone: '+447700900123' });
  assert.deepEqual([lead.phone, edited.phone, edited.second_phone], Array(3).fill('+447700900123'));
});

test('a refused lead names every field at fault', async () => {
  const { fields } = await assertRefused(as.counsellor.post('/leads', { phone: '12345', email: 'no', level: 'phd' }), 'invalid');
  assert.deepEqual(Object.keys(fields).sort(), ['email', 'first_name', 'level', 'phone']);
  assert.match(fields.phone, /like \+91/);
  await assertRefused(as.counsellor.post('/leads', { first_name: 'Asha' }), 'invalid', 'phone');
  const lead = await addLead(as.counsellor);
  await assertRefused(as.counsellor.patch(`/leads/${lead.id}`, { phone: '' }), 'invalid', 'phone');
});

test('a create or an edit cannot set what the server decides', async () => {
  const lead = await addLead(as.counsellor, { status: 'converted', engagement_score: 99, org_id: as.newcomer.user.org_id, deleted_at: '2020-01-01' });
  assert.deepEqual([lead.status, lead.engagement_score, lead.org_id], ['new', 10, as.counsellor.user.org_id]);
  await assertRefused(as.counsellor.patch(`/leads/${lead.id}`, { status: 'converted' }), 'invalid', 'status');
  await assertRefused(as.counsellor.patch(`/leads/${lead.id}`, { owner_id: as.colleague.id }), 'invalid', 'owner_id');
  await assertRefused(as.manager.post('/leads', { first_name: 'A', email: 'a@example.com', owner_id: as.deactivated.id }), 'invalid', 'owner_id');
});

test('status moves forward, converts only with an application, and comes back from lost as contacted', async () => {
  const lead = await addLead(as.counsellor);
  const move = (status) => as.counsellor.post(`/leads/${lead.id}/status`, { status });
  assert.equal((await move('qualified')).data.status, 'qualified');
  await assertRefused(move('contacted'), 'not_allowed');
  await assertRefused(move('converted'), 'not_allowed');
  await addApplication(as.counsellor, lead);
  for (const status of ['converted', 'lost']) assert.equal((await move(status)).data.status, status);
  await assertRefused(move('qualified'), 'not_allowed');
  assert.equal((await move('contacted')).data.status, 'contacted');
});

test('edits of different fields both hold, and of the same field show both values', async () => {
  const { id } = await addLead(as.counsellor, { city: 'Pune' });
  await Promise.all([
    as.counsellor.must.patch(`/leads/${id}`, { city: 'Kochi', was: { city: 'Pune' } }),
    as.senior.must.patch(`/leads/${id}`, { source: 'Fair', was: { source: '' } }),
  ]);
  const stale = await assertRefused(
    as.senior.patch(`/leads/${id}`, { city: 'Delhi', intake: 'May', was: { city: 'Pune', intake: null } }),
    'conflict'
  );
  assert.deepEqual(stale.conflicts, { city: { yours: 'Delhi', theirs: 'Kochi' } });
  const repeated = await as.counsellor.must.patch(`/leads/${id}`, { city: 'Kochi', was: { city: 'Pune' } });
  assert.deepEqual([repeated.city, repeated.source, repeated.intake], ['Kochi', 'Fair', null]);
});

test('consent takes the date on which it is given', async () => {
  as.workspace.setClock('2026-05-04T10:00:00Z');
  const lead = await addLead(as.counsellor, { consent: true });
  assert.equal(lead.consent_on, '2026-05-04');
  assert.equal((await as.counsellor.must.patch(`/leads/${lead.id}`, { consent: false })).consent_on, null);
});

test('a deleted lead was removed for those who saw it, and never existed for others', async () => {
  const { id } = await addLead(as.counsellor, { first_name: 'Vanishing' });
  await as.counsellor.must.delete(`/leads/${id}`);
  assert.equal((await assertRefused(as.senior.get(`/leads/${id}`), 'removed')).error, 'This record was removed');
  assert.deepEqual(await as.colleague.get(`/leads/${id}`), await as.colleague.get(`/leads/${randomUUID()}`));
  assert.deepEqual(await as.counsellor.all('/leads?q=vanishing'), []);
});

test('a name whose characters fold into more than an index holds is saved and paged', async () => {
  // The start has no repeats, so the database gives up compressing it.
  const unlike = Array.from({ length: 345 }, (_, index) => String.fromCodePoint(0x4e00 + index * 59));
  const { id } = await addLead(as.newcomer, { first_name: unlike.slice(0, 200).join(''), last_name: unlike.slice(200).join('') + 'ﷺ'.repeat(55) });
  assert.ok((await as.newcomer.all('/leads?sort=name&limit=1')).some((lead) => lead.id === id));
});
