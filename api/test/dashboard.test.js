import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LEAD_STATUSES, STAGES } from '#rules';
import { inTransaction } from '../src/db/transaction.js';
import { refreshLeads } from '../src/domain/leads/scoring.js';
import { Application, ConversationEntry, Institution, Lead, Organisation, Task } from '../src/models/index.js';
import { addTask, inDays } from './support/records.js';
import { addAdmin, addStaff } from './support/staff.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

const SPELLINGS = { North: 'north', north: 'north', ' NORTH': 'north', 'São Paulo': 'sao paulo', 'Sao Paulo': 'sao paulo', West: 'west' };

const student = fc.record({
  owner: fc.nat(2),
  daysOld: fc.constantFrom(0, 6.9, 7.1, 29.9, 30.1, 89.9, 90.1),
  status: fc.constantFrom(...LEAD_STATUSES, 'new'),
  region: fc.constantFrom(null, ...Object.keys(SPELLINGS)),
  removed: fc.constantFrom(false, false, false, true),
  spokenTo: fc.boolean(),
  stage: fc.constantFrom(null, ...STAGES),
  task: fc.constantFrom(null, 'overdue', 'later', 'done'),
});

/** A new agency with two counsellors and a former one, whose 150 students are known to the test. */
async function seededAgency() {
  const { id: org_id } = await Organisation.create({ name: 'Counted Agency', type: 'agency' });
  const owners = [await addStaff(as, { org_id }), await addStaff(as, { org_id }), await addStaff(as, { org_id, status: 'deactivated' })];
  const students = fc.sample(student, { seed: 2027, numRuns: 150, unbiased: true });
  const { id: institution_id } = await Institution.findOne();
  for (const { owner, daysOld, status, region, removed, spokenTo, stage, task } of students) {
    const [by, now] = [owners[owner].id, inDays(0)];
    const profile = { first_name: 'Counted', email: 'counted@invented.test', status, region };
    const { id: lead_id } = await Lead.create({ ...profile, org_id, owner_id: by, created_at: inDays(-daysOld), deleted_at: removed ? now : null });
    if (spokenTo) await ConversationEntry.create({ lead_id, author_id: by, channel: 'call', direction: 'out', body: 'Rang', at: now });
    if (stage) await Application.create({ lead_id, institution_id, stage, stage_changed_at: now, updated_at: now });
    const done = task === 'done';
    if (task)
      await Task.create({ lead_id, assignee_id: by, title: 'Call', due_at: inDays(task === 'later' ? 1 : -1), done, done_at: done ? now : null });
  }
  await inTransaction(async () => refreshLeads(idsOf(await Lead.findAll({ where: { org_id } }))));
  await Task.create({ assignee_id: owners[0].id, title: 'Private and overdue', due_at: inDays(-1) });
  return { org_id, owners, count: (isCounted) => students.filter((one) => !one.removed && isCounted(one)).length };
}

test('every figure equals a count made here', async () => {
  const { org_id, owners, count } = await seededAgency();
  const ownAdmin = await addAdmin(as, ['view_dashboard', 'view_leads'], { org_id });
  for (const board of [await ownAdmin.must.get('/dashboard'), await as.admin.must.get(`/dashboard?org_id=${org_id}`)]) {
    assert.equal(
      board.leads.new_7_days.count,
      count(({ daysOld }) => daysOld < 7)
    );
    assert.equal(
      board.leads.new_30_days.count,
      count(({ daysOld }) => daysOld < 30)
    );
    assert.equal(
      board.leads.needs_owner.count,
      count(({ owner }) => owner === 2)
    );
    assert.equal(
      board.conversion_rate,
      count(({ daysOld, status }) => daysOld < 90 && status === 'converted') / count(({ daysOld }) => daysOld < 90)
    );
    assert.equal(
      board.overdue_tasks,
      count(({ task }) => task === 'overdue')
    );
    for (const stage of STAGES)
      assert.equal(
        board.applications_by_stage[stage],
        count((one) => one.stage === stage)
      );
    assert.equal(board.by_region.length, 4);
    for (const row of board.by_region)
      assert.equal(
        row.count,
        count(({ region }) => SPELLINGS[region] === SPELLINGS[row.region])
      );

    assert.deepEqual(idsOf(board.counsellors).sort(), idsOf(owners.slice(0, 2)).sort());
    for (const { id, open_leads, overdue_tasks, never_contacted } of board.counsellors) {
      const theirs = (isCounted) => count((one) => owners[one.owner].id === id && isCounted(one));
      assert.equal(
        open_leads,
        theirs(({ status }) => status !== 'converted' && status !== 'lost')
      );
      assert.equal(
        overdue_tasks,
        theirs(({ task }) => task === 'overdue')
      );
      assert.equal(
        never_contacted,
        theirs(({ status, spokenTo }) => status === 'new' && !spokenTo)
      );
    }
  }
});

test('every figure equals the list that it opens', async () => {
  const org_id = as.counsellor.user.org_id;
  for (const admin of [as.admin, as.manager]) await addTask(admin, null, { due_at: inDays(-1) });
  for (const [admin, scope] of [
    [as.admin, {}],
    [as.admin, { org_id }],
    [as.manager, {}],
  ]) {
    const list = (path, filters) => admin.all(`${path}?${new URLSearchParams({ ...scope, ...filters, limit: 200 })}`);
    const assertLists = async (figure, path, filters) =>
      assert.equal((await list(path, filters)).length, figure, `${path} ${JSON.stringify(filters)}`);
    const board = await admin.must.get(`/dashboard?${new URLSearchParams(scope)}`);

    for (const { count, filters } of [...Object.values(board.leads), ...board.by_region]) await assertLists(count, '/leads', filters);
    for (const stage of STAGES) await assertLists(board.applications_by_stage[stage], '/applications', { stage });
    await assertLists(board.overdue_tasks, '/tasks', { group: 'overdue' });
    for (const { id, open_leads, overdue_tasks, never_contacted } of board.counsellors) {
      await assertLists(open_leads, '/leads', { owner: id, open: true });
      await assertLists(never_contacted, '/leads', { owner: id, never_contacted: true });
      await assertLists(overdue_tasks, '/tasks', { assignee: id, group: 'overdue' });
    }
    assert.ok(board.priority.length > 0);
    assert.deepEqual(idsOf(board.priority), idsOf(await list('/leads', { priority: true })).slice(0, 10));
  }
});

test('an admin with only account permissions gets no names and no counts', async () => {
  const answer = await assertRefused(as.accounts.get('/dashboard'), 'forbidden');
  assert.deepEqual(Object.keys(answer).sort(), ['code', 'error', 'ok', 'status']);
  assert.doesNotMatch(answer.error, /\d/);
});

test('without view_leads the figures are the same, and nobody is named', async () => {
  const boardWith = async (...permissions) => (await addAdmin(as, permissions)).must.get('/dashboard');
  const figures = await boardWith('view_dashboard');
  const { priority, counsellors, ...whole } = await boardWith('view_dashboard', 'view_leads');
  const timeless = (board) => JSON.stringify(board, (key, value) => (key === 'created_since' ? undefined : value));
  assert.equal(timeless(figures), timeless(whole));
  for (const name of [priority[0].first_name, counsellors[0].full_name]) assert.ok(!JSON.stringify(figures).includes(name));
});

test("naming another organisation gives an agency's admin nothing of it", async () => {
  const outsider = await addAdmin(as, as.manager.user.permissions, { org_id: as.newcomer.user.org_id });
  const board = await outsider.must.get(`/dashboard?org_id=${as.counsellor.user.org_id}`);
  assert.deepEqual([board.leads.open.count, board.overdue_tasks, board.conversion_rate], [0, 0, null]);
  assert.deepEqual([board.priority, board.counsellors, board.by_region], [[], [], []]);
  assert.deepEqual(new Set(Object.values(board.applications_by_stage)), new Set([0]));
});

test('regions past the largest eight are added up', async () => {
  const { id: org_id } = await Organisation.create({ name: 'Wide Agency', type: 'agency' });
  const { id: owner_id } = await addStaff(as, { org_id });
  await Lead.bulkCreate([...'ABCDEFGHIJJ'].map((region) => ({ org_id, owner_id, region, first_name: 'Wide', email: 'wide@invented.test' })));
  const board = await as.admin.must.get(`/dashboard?org_id=${org_id}`);
  assert.equal(board.by_region.map(({ region }) => region).join(''), 'JABCDEFG');
  assert.deepEqual(board.other_regions, { regions: 2, count: 2 });
});
