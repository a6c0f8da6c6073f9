import { addLead, addTask } from '../api/test/support/records.js';
import { JUST_PAST_MIDNIGHT, startClocksAt, swipe, taskRow } from './support/casework.js';
import { wholeCaseloadSaved } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { button, choose, countTaps, expectAccessible, field, openTab, shown } from './support/screens.js';

const TEN_THAT_MORNING = '2027-01-12T04:30:00.000Z';

const group = (page, name) => page.getByRole('tablist', { name: 'Task groups' }).getByRole('tab', { name });

test.beforeEach(({ page, workspace }) => startClocksAt(page, workspace, JUST_PAST_MIDNIGHT));

test("a task is Today by the device's zone, on Home and on Tasks, until its time passes", async ({ page, workspace, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  await addTask(api, null, { title: 'Send the offer', due_at: TEN_THAT_MORNING });
  await addTask(api, null, { title: 'Book the visa slot', due_at: '2027-01-12T18:30:00Z' });
  await signIn('newcomer');
  await expect(page.getByTestId('task-row')).toHaveText([/10:00Send the offer/]);

  await openTab(page, 'Tasks');
  await expect(group(page, '')).toHaveText(['Today1', 'Upcoming1', 'Overdue0', 'Done0']);
  await expect(taskRow(page, 'Send the offer')).toBeVisible();
  await expectAccessible(page);

  workspace.setClock('2027-01-12T05:00:00Z');
  await page.clock.fastForward('10:00:00');
  await button(page, 'See 1 overdue task').click();
  await expect(taskRow(page, 'Send the offer')).toBeVisible();
  await expect(group(page, '')).toHaveText(['Today0', 'Upcoming1', 'Overdue1', 'Done0']);
});

test('one swipe completes a task, Undo brings it back, and its box does the same', async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const task = await addTask(api, await addLead(api), { title: 'Send the offer', due_at: TEN_THAT_MORNING });
  const isDone = async () => (await api.must.get(`/tasks/${task.id}`)).done;
  const row = taskRow(page, task.title);
  await signIn('newcomer', 'tasks');

  await swipe(page, row, 30);
  await expect(page).toHaveURL(/tasks$/);
  expect(await isDone()).toBe(false);

  expect(await countTaps(page, () => swipe(page, row, 200))).toBe(1);
  await expect(row).toBeHidden();
  await button(page, 'Undo').click();
  await expect(row).toBeVisible();

  await swipe(page, row, -200);
  await expect.poll(isDone).toBe(true);
  await group(page, 'Done 1').click();
  await page.getByRole('checkbox', { name: 'Done: Send the offer', checked: true }).click();
  await expect.poll(isDone).toBe(false);

  await group(page, 'Today 1').click();
  // A screen reader sends a click with no pointer behind it.
  await page.getByRole('checkbox', { name: 'Done: Send the offer', checked: false }).dispatchEvent('click');
  await expect.poll(isDone).toBe(true);
});

test('one tap moves a task to tomorrow with its reminder, and it can be edited and deleted', async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const task = await addTask(api, null, { title: 'Send the offer', due_at: TEN_THAT_MORNING, remind_at: '2027-01-12T04:15:00Z' });
  const stored = () => api.must.get(`/tasks/${task.id}`);
  await signIn('newcomer', 'tasks');

  await button(page, 'Postpone to tomorrow: Send the offer').click();
  await expect(shown(page, 'Moved to Tomorrow, 10:00')).toBeVisible();
  expect(await stored()).toMatchObject({ due_at: '2027-01-13T04:30:00.000Z', remind_at: '2027-01-13T04:15:00.000Z' });
  await button(page, 'Undo').click();
  await expect.poll(stored).toMatchObject({ due_at: TEN_THAT_MORNING, remind_at: '2027-01-12T04:15:00.000Z' });

  await taskRow(page, task.title).getByText(task.title).click();
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Send both offers');
  await field(page, 'Due').fill('2027-01-20T16:00');
  await expect(field(page, 'Reminder')).toHaveValue('2027-01-20T15:45');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Send both offers' })).toBeVisible();
  await expect(shown(page, 'Wed 20 Jan, 15:45')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Delete task').click();
  await button(page, 'Delete').click();
  await expect(group(page, '')).toHaveText(['Today0', 'Upcoming0', 'Overdue0', 'Done0']);
  expect(await api.all('/tasks')).toEqual([]);
});

test('offline, a past reminder is refused and a task for a saved student waits to be sent', async ({ page, context, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, { first_name: 'Priya', last_name: 'Nair' });
  await wholeCaseloadSaved(page, await signIn('newcomer', 'tasks'));
  await context.setOffline(true);

  await button(page, 'Add task').click();
  await field(page, 'Title').fill('Ask for the passport');
  await choose(page, 'Student', 'Priya Nair');
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await field(page, 'Reminder').fill('2027-01-11T09:00');
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose a reminder time that has not passed.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: '1 hour before' }).click();
  await button(page, 'Save').click();

  await group(page, 'Upcoming 1').click();
  const row = taskRow(page, 'Ask for the passport');
  await expect(row).toContainText(/Priya Nair.*Pending/);
  await context.setOffline(false);
  await expect(row).not.toContainText('Pending');
  expect(await api.all('/tasks')).toMatchObject([{ lead_id: lead.id, due_at: '2027-01-13T03:30:00.000Z', remind_at: '2027-01-13T02:30:00.000Z' }]);
});

test("an admin who may only view tasks filters the team's by counsellor, with no student names and no controls", async ({
  page,
  workspace,
  signIn,
}) => {
  const { admin, manager, colleague, senior } = await workspace.signInAll('admin', 'manager', 'colleague', 'senior');
  await admin.must.patch(`/accounts/${manager.id}`, { permissions: ['view_tasks'] });
  await addTask(colleague, await addLead(colleague, { first_name: 'Priya' }), { title: 'Send the offer', due_at: TEN_THAT_MORNING });
  await addTask(senior, await addLead(senior), { title: 'Book the visa slot', due_at: TEN_THAT_MORNING });
  await signIn('manager', 'tasks?group=today');

  await expect(taskRow(page, 'Book the visa slot')).toContainText(senior.user.full_name);
  await choose(page, 'Counsellor', colleague.user.full_name);
  await expect(taskRow(page, 'Book the visa slot')).toBeHidden();
  await expect(taskRow(page, 'Send the offer')).toContainText(colleague.user.full_name);
  await expect(page.getByText('Priya')).toHaveCount(0);
  await expect(page.getByRole('checkbox').or(button(page, 'Add task'))).toHaveCount(0);
});
