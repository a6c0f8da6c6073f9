import assert from 'node:assert/strict';
import { test } from 'node:test';
import { User } from '../src/models/index.js';
import { addLead, addTask, inDays } from './support/records.js';
import { assertRefused, idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();

test("a task is today's until midnight in the device's zone, on Home and on Tasks", async () => {
  as.workspace.setClock('2027-01-11T19:00:00Z');
  const client = await as.workspace.signIn('newcomer');
  const due = (due_at) => addTask(client, null, { due_at });
  const [late, morning, next] = [await due('2027-01-11T18:45:00Z'), await due('2027-01-12T10:00:00+05:30'), await due('2027-01-12T18:30:00Z')];
  const group = async (name, tz) => idsOf(await client.all(`/tasks?group=${name}&tz=${tz}`));

  for (const tz of ['Asia/Kolkata', 'Asia/Calcutta']) {
    assert.deepEqual([await group('overdue', tz), await group('today', tz), await group('upcoming', tz)], [[late.id], [morning.id], [next.id]]);
    const home = await client.must.get(`/home?tz=${tz}`);
    assert.deepEqual([idsOf(home.overdue), idsOf(home.today)], [[late.id], [morning.id]]);
  }
  assert.deepEqual((await client.get('/tasks?tz=UTC')).counts, { today: 0, upcoming: 2, overdue: 1, done: 0 });
  await assertRefused(client.get('/tasks?tz=Mars/Olympus'), 'invalid', 'tz');
});

test('a past reminder is refused, but one that has fired does not block other edits', async () => {
  await assertRefused(as.counsellor.post('/tasks', { title: 'Call', due_at: inDays(1), remind_at: inDays(-0.001) }), 'invalid', 'remind_at');
  const task = await addTask(as.counsellor, null, { remind_at: inDays(1) });
  await assertRefused(as.counsellor.patch(`/tasks/${task.id}`, { remind_at: inDays(-1) }), 'invalid', 'remind_at');
  as.workspace.setClock(inDays(2));
  assert.equal((await as.counsellor.must.patch(`/tasks/${task.id}`, { title: 'Call again', remind_at: task.remind_at })).title, 'Call again');
});

test('a completion keeps the time at which it was made, never a future one', async () => {
  const complete = async (done_at) =>
    (await as.counsellor.must.patch(`/tasks/${(await addTask(as.counsellor)).id}`, { done: true, done_at })).done_at;
  const earlier = inDays(-0.3);
  assert.equal(await complete(earlier), earlier);
  assert.ok((await complete(inDays(1))) <= inDays(0));
});

test("a task without a lead is its assignee's alone", async () => {
  const { id } = await addTask(as.counsellor);
  for (const other of [as.senior, as.admin]) {
    await assertRefused(other.get(`/tasks/${id}`), 'not_available');
    await assertRefused(other.patch(`/tasks/${id}`, { done: true }), 'not_available');
    assert.ok(!idsOf(await other.all('/tasks')).includes(id));
  }
  await as.counsellor.must.delete(`/tasks/${id}`);
  await assertRefused(as.counsellor.get(`/tasks/${id}`), 'removed');
  await assertRefused(as.senior.get(`/tasks/${id}`), 'not_available');
});

test('a task can be linked only to a lead in reach, and goes when that lead is deleted', async () => {
  const [task, own, theirs] = [await addTask(as.counsellor), await addLead(as.counsellor), await addLead(as.colleague)];
  await assertRefused(as.counsellor.patch(`/tasks/${task.id}`, { lead_id: theirs.id }), 'not_available');
  assert.equal((await as.counsellor.must.patch(`/tasks/${task.id}`, { lead_id: own.id })).lead_name, 'Invented');
  await as.counsellor.must.delete(`/leads/${own.id}`);
  assert.ok(!idsOf(await as.counsellor.all('/tasks')).includes(task.id));
  await assertRefused(as.counsellor.get(`/tasks/${task.id}`), 'removed');
});

test("an admin's task on a student goes to that student's counsellor, who is told", async () => {
  const task = await addTask(as.manager, await addLead(as.colleague));
  assert.equal(task.assignee_id, as.colleague.id);
  assert.equal((await as.colleague.all('/notifications'))[0].record_id, task.id);
});

test('the server raises a reminder once, again after a new time, and never for a task that is done or out of reach', async () => {
  const remind_at = inDays(1);
  const [open, done] = [await addTask(as.senior, null, { remind_at }), await addTask(as.senior, null, { remind_at })];
  await addTask(as.senior, await addLead(as.colleague), { remind_at });
  await as.senior.must.patch(`/tasks/${done.id}`, { done: true });
  await User.update({ permissions: [] }, { where: { id: as.senior.id } });
  async function raisedAfter(days) {
    as.workspace.setClock(inDays(days));
    await Promise.all([as.workspace.runJobs(), as.workspace.runJobs()]);
    return (await as.senior.all('/notifications')).map(({ record_id }) => record_id);
  }
  assert.deepEqual(await raisedAfter(0.9), []);
  assert.deepEqual(await raisedAfter(0.2), [open.id]);
  await as.senior.must.patch(`/tasks/${open.id}`, { remind_at: inDays(1) });
  assert.deepEqual(await raisedAfter(2), [open.id, open.id]);
});

test("an organisation filter narrows the team's tasks and their counts, and never widens them", async () => {
  const [lead, removed] = [await addLead(as.newcomer), await addLead(as.newcomer)];
  const [task] = [await addTask(as.newcomer, lead), await addTask(as.newcomer, removed), await addTask(as.newcomer, null)];
  await as.newcomer.must.delete(`/leads/${removed.id}`);
  async function upcoming(client) {
    const { data, counts } = await client.get(`/tasks?group=upcoming&limit=200&org_id=${as.newcomer.user.org_id}`);
    assert.equal(counts.upcoming, data.length);
    return data;
  }

  const seen = await upcoming(as.admin);
  assert.ok(idsOf(seen).includes(task.id));
  assert.ok(seen.every(({ lead_id, assignee_id }) => lead_id && lead_id !== removed.id && assignee_id === as.newcomer.id));
  for (const outsider of [as.manager, as.counsellor, as.senior]) assert.deepEqual(await upcoming(outsider), []);
});
