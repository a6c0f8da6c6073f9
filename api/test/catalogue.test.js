import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addApplication, addLead } from './support/records.js';
import { addStaff } from './support/staff.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

test("an organisation's country reads its counsellors' national numbers, and its type is fixed", async () => {
  await assertRefused(as.admin.post('/organisations', { name: 'Savanna', type: 'agency', default_country: 'Kenya' }), 'invalid', 'default_country');
  const { id } = await as.admin.must.post('/organisations', { name: 'Savanna Study', type: 'agency', default_country: ' ke' });
  const counsellor = await addStaff(as, { org_id: id });
  assert.equal((await addLead(counsellor, { phone: '0712 345678' })).phone, '+254712345678');
  await as.admin.must.patch(`/organisations/${id}`, { default_country: 'GB', was: { default_country: 'KE' } });
  assert.equal((await addLead(counsellor, { phone: '07700 900123' })).phone, '+447700900123');

  await assertRefused(as.admin.patch(`/organisations/${id}`, { default_country: 'IN', was: { default_country: 'KE' } }), 'conflict');
  await assertRefused(as.admin.patch(`/organisations/${id}`, { type: 'operator' }), 'invalid', 'type');
  assert.deepEqual(idsOf(await as.admin.all('/organisations?q=savanna&type=agency')), [id]);
});

test("linking an institution gives its cases to that organisation's users, and unlinking takes them away", async () => {
  const { id } = await as.admin.must.post('/institutions', { name: 'Université de Clairval', country: 'France' });
  assert.deepEqual(idsOf(await as.counsellor.all('/institutions?q=universite france')), [id]);
  const lead = await addLead(as.counsellor);
  const application = await addApplication(as.counsellor, lead, { at: 'Clairval' });
  const follows = async () => (await as.institution.get(`/applications/${application.id}`)).ok;
  const link = (org_id) => as.admin.patch(`/institutions/${id}`, { org_id });

  assert.equal(await follows(), false);
  await assertRefused(link(as.newcomer.user.org_id), 'invalid', 'org_id');
  assert.equal((await link(as.institution.user.org_id)).data.org_name, as.institution.user.org_name);
  assert.equal(await follows(), true);
  await link(null);
  assert.equal(await follows(), false);
});

test('renaming an institution raises the revision of the files that name it', async () => {
  const lead = await addLead(as.counsellor);
  const { institution_id } = await addApplication(as.counsellor, lead, { at: 'Southreef' });
  const revision = async () => (await as.counsellor.must.get(`/leads/${lead.id}`)).revision;
  const before = await revision();
  await as.admin.must.patch(`/institutions/${institution_id}`, { name: 'Southreef University' });
  assert.ok((await revision()) > before);
});
