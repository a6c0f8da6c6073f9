import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { rows, sql } from '../src/db/query.js';
import { Lead, Task } from '../src/models/index.js';
import { addLead, addTask, inDays } from './support/records.js';
import { addStaff } from './support/staff.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const reassign = (body, admin = as.manager) => admin.post('/leads/reassign', body);
const deactivate = (leaver, successor) => as.manager.patch(`/accounts/${leaver.id}`, { status: 'deactivated', successor_id: successor?.id });
const assigneeOf = async (task) => (await Task.findByPk(task.id)).assignee_id;
const ownerOf = async (lead) => (await Lead.findByPk(lead.id)).owner_id;

async function counsellorWithCaseload() {
  const leaver = await addStaff(as);
  const lead = (_, index) => ({ org_id: leaver.user.org_id, owner_id: leaver.id, first_name: `Student ${index}`, email: `s${index}@invented.test` });
  const leads = await Lead.bulkCreate(Array.from({ length: 400 }, lead));
  const task = (_, index) => ({ lead_id: index < 30 ? leads[index].id : null, assignee_id: leaver.id, title: 'Call', due_at: inDays(1) });
  await Task.bulkCreate(Array.from({ length: 35 }, task));
  return leaver;
}

test('400 leads and 35 open tasks go to a successor, who is told once, and the leaver is signed out', async () => {
  const [leaver, successor] = [await counsellorWithCaseload(), await addStaff(as)];
  assert.deepEqual((await deactivate(leaver, successor)).data.handover, { leads: 400, tasks: 35 });
  await assertRefused(leaver.get('/home'), 'deactivated');
  assert.equal((await successor.all('/leads?limit=200')).length, 400);
  assert.equal((await successor.all('/tasks')).length, 35);
  const inbox = await successor.must.get('/notifications');
  assert.deepEqual(
    inbox.map(({ kind, title, record_type }) => [kind, title, record_type]),
    [['assignment', '400 leads were assigned to you', 'leads']]
  );
});

test('a handover that fails at its last step moves nothing and deactivates nobody', async (t) => {
  const [leaver, successor] = [await counsellorWithCaseload(), await addStaff(as)];
  await rows(sql`alter table notifications add constraint full_inbox check (kind <> 'assignment') not valid`);
  t.after(() => rows(sql`alter table notifications drop constraint full_inbox`));
  t.mock.method(console, 'error', () => {});
  assert.equal((await deactivate(leaver, successor)).status, 500);
  assert.equal((await leaver.all('/leads?limit=200')).length, 400);
  assert.equal((await leaver.all('/tasks')).length, 35);
  assert.deepEqual(await as.manager.must.get(`/audit-events?record_id=${leaver.id}`), []);
});

test('a lead added while its owner is being deactivated is refused or handed over, never left behind', async () => {
  const [leaver, successor] = [await addStaff(as), await addStaff(as)];
  const add = () => leaver.post('/leads', { first_name: 'Late', email: 'late@invented.test' });
  const [, , , ...later] = await Promise.all([add(), add(), deactivate(leaver, successor), add(), add(), add()]);
  assert.ok(later.every(({ status }) => status < 500));
  assert.equal(await Lead.count({ where: { owner_id: leaver.id } }), 0);
});

test('without a successor the leads need an owner, and can be handed over later', async () => {
  const [leaver, successor] = [await addStaff(as), await addStaff(as)];
  const [lead, own] = [await addLead(leaver), await addTask(leaver)];
  const needsOwner = async () => idsOf(await as.manager.all('/leads?needs_owner=true')).includes(lead.id);
  assert.equal(await needsOwner(), false);
  await deactivate(leaver);
  assert.equal(await needsOwner(), true);
  assert.ok(idsOf(await as.manager.all('/counsellors')).includes(leaver.id));
  assert.ok(!idsOf(await as.manager.all('/counsellors?active=true')).includes(leaver.id));

  await reassign({ from_owner_id: leaver.id, owner_id: successor.id });
  assert.equal(await needsOwner(), false);
  assert.equal(await assigneeOf(own), successor.id);
});

test("a task on a colleague's lead never ends up with someone who cannot see it", async () => {
  const lead = await addLead(as.counsellor);
  for (const [act, holder] of [
    [(senior) => deactivate(senior, as.colleague), as.counsellor],
    [(senior) => deactivate(senior, as.senior), as.senior],
    [(senior) => as.manager.patch(`/accounts/${senior.id}`, { status: 'deactivated' }), as.counsellor],
    [(senior) => as.manager.patch(`/accounts/${senior.id}`, { permissions: [] }), as.counsellor],
    [(senior) => as.manager.patch(`/accounts/${senior.id}`, { role: 'admin' }), as.counsellor],
  ]) {
    const senior = await addStaff(as, { permissions: ['org_leads'] });
    const task = await addTask(senior, lead);
    assert.ok((await act(senior)).ok);
    assert.equal(await assigneeOf(task), holder.id, String(act));
  }
});

test("a chosen lead moves with its owner's open tasks, and its history says so", async () => {
  const [from, to] = [await addStaff(as, { full_name: 'From Person' }), await addStaff(as, { full_name: 'To Person' })];
  const [lead, staying] = [await addLead(from, { first_name: 'Asha' }), await addLead(from)];
  const [open, done, seniors, own] = [await addTask(from, lead), await addTask(from, lead), await addTask(as.senior, lead), await addTask(from)];
  await from.must.patch(`/tasks/${done.id}`, { done: true });
  const before = await from.must.get(`/leads/${lead.id}`);

  assert.deepEqual((await reassign({ lead_ids: [lead.id, lead.id], owner_id: to.id })).data, { leads: 1, tasks: 1 });
  assert.deepEqual(await Promise.all([open, done, seniors, own].map(assigneeOf)), [to.id, from.id, as.senior.id, from.id]);
  assert.deepEqual(idsOf(await from.all('/leads')), [staying.id]);
  const after = await to.must.get(`/leads/${lead.id}`);
  assert.equal(after.last_activity_at, before.last_activity_at);
  assert.ok(after.revision > before.revision);
  const { details } = (await to.must.get(`/leads/${lead.id}/history`)).find(({ kind }) => kind === 'owner');
  assert.deepEqual([details.from_name, details.to_name], ['From Person', 'To Person']);

  assert.deepEqual((await reassign({ lead_ids: [lead.id], owner_id: to.id })).data, { leads: 0, tasks: 0 });
  assert.deepEqual(
    (await to.must.get('/notifications')).map(({ title, record_id }) => [title, record_id]),
    [['Asha was assigned to you', lead.id]]
  );
});

test('an active counsellor keeps their private tasks when their caseload moves', async () => {
  const from = await addStaff(as);
  const [lead, own] = [await addLead(from), await addTask(from)];
  await reassign({ from_owner_id: from.id, owner_id: as.colleague.id });
  assert.deepEqual([await ownerOf(lead), await assigneeOf(own)], [as.colleague.id, from.id]);
});

test('leads go only to an active counsellor of their own organisation, all of them or none', async () => {
  const [lead, foreign] = [await addLead(as.counsellor), await addLead(as.newcomer)];
  for (const { id } of [as.newcomer, as.pending, as.deactivated, as.manager, as.institution, { id: randomUUID() }]) {
    await assertRefused(reassign({ lead_ids: [lead.id], owner_id: id }, as.admin), 'invalid', 'owner_id');
    await assertRefused(reassign({ from_owner_id: as.counsellor.id, owner_id: id }, as.admin), 'invalid', 'owner_id');
    await assertRefused(deactivate(as.counsellor, { id }), 'invalid', 'successor_id');
  }
  const both = { lead_ids: [lead.id, foreign.id], owner_id: as.colleague.id };
  await assertRefused(reassign(both, as.admin), 'invalid', 'owner_id');
  await assertRefused(reassign(both), 'not_available');
  await assertRefused(reassign({ from_owner_id: as.newcomer.id, owner_id: as.colleague.id }), 'not_available');
  await assertRefused(reassign({ owner_id: as.colleague.id }), 'invalid', 'from_owner_id');
  await assertRefused(as.manager.patch(`/accounts/${as.counsellor.id}`, { successor_id: as.colleague.id }), 'invalid', 'successor_id');
  assert.equal(await ownerOf(lead), as.counsellor.id);
});
