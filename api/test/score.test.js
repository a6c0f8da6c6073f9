import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addEntry, addLead, addTask, inDays } from './support/records.js';
import { idsOf, sampleSuite } from './support/suite.js';

const as = sampleSuite();
const scoreOf = async (lead) => (await as.newcomer.must.get(`/leads/${lead.id}`)).engagement_score;
const priority = async () => idsOf((await as.newcomer.must.get('/home')).priority);

async function engagedLead() {
  const lead = await addLead(as.newcomer);
  await Promise.all([addEntry(as.newcomer, lead), addEntry(as.newcomer, lead), addEntry(as.newcomer, lead, { direction: 'out' })]);
  await as.newcomer.must.post(`/leads/${lead.id}/status`, { status: 'qualified' });
  return lead;
}

test('two inbound messages and qualified make 90, and a completed task 100', async () => {
  const lead = await engagedLead();
  assert.equal(await scoreOf(lead), 90);
  assert.deepEqual(await priority(), [lead.id]);
  const task = await addTask(as.newcomer, lead);
  await as.newcomer.must.patch(`/tasks/${task.id}`, { done: true });
  assert.equal(await scoreOf(lead), 100);
  await as.newcomer.must.patch(`/tasks/${task.id}`, { done: false });
  assert.equal(await scoreOf(lead), 90);
  await as.newcomer.must.post(`/leads/${lead.id}/status`, { status: 'lost' });
  assert.deepEqual(await priority(), []);
});

test('an entry counts at its own time, also once corrected or deleted', async () => {
  as.workspace.setClock(inDays(-20));
  const lead = await addLead(as.newcomer);
  as.workspace.setClock();
  const entry = await addEntry(as.newcomer, lead);
  assert.equal(await scoreOf(lead), 40);
  await as.newcomer.must.patch(`/conversation-entries/${entry.id}`, { at: inDays(-5) });
  assert.equal(await scoreOf(lead), 30);
  await as.newcomer.must.delete(`/conversation-entries/${entry.id}`);
  assert.equal(await scoreOf(lead), 0);
});

test('the score falls as its windows lapse, with nobody touching the lead', async () => {
  const lead = await engagedLead();
  for (const [daysOn, score] of [
    [2.99, 90],
    [0.02, 80],
    [10.98, 80],
    [0.02, 20],
  ]) {
    as.workspace.setClock(inDays(daysOn));
    await as.workspace.runJobs();
    assert.equal(await scoreOf(lead), score);
  }
});

test('Home lists the ten best, by score and then by last activity', async () => {
  const tied = [];
  const best = await engagedLead();
  for (let made = 0; made < 11; made += 1) {
    tied.unshift(await addLead(as.newcomer));
    await Promise.all([addEntry(as.newcomer, tied[0]), addEntry(as.newcomer, tied[0])]);
  }
  assert.deepEqual(await priority(), idsOf([best, ...tied.slice(0, 9)]));
});
