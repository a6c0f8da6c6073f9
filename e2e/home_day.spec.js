import { addApplication, addEntry, addLead, addTask, inDays } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { leadRows, openLeadRow, pageTitle } from './support/leads.js';
import { button, countTaps, expectAccessible, openTab, shown } from './support/screens.js';

test('a qualified lead with two inbound messages scores 90 and is a priority, and 100 with a task done', async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  const lead = await addLead(newcomer, { first_name: 'Asha' });
  await addLead(newcomer, { first_name: 'Quiet' });
  await addEntry(newcomer, lead);
  await addEntry(newcomer, lead);
  await newcomer.must.post(`/leads/${lead.id}/status`, { status: 'qualified' });
  const task = await addTask(newcomer, lead);

  await signIn('newcomer');
  const priority = page.getByTestId('home-priority');
  await expect(leadRows(priority)).toHaveText([/Asha.*Qualified.*Score 90/]);
  await openLeadRow(priority, 'Asha');
  await button(page, 'Score 90').click();
  await expect(page.getByRole('dialog').getByText(/^\d+ of \d+$/)).toHaveText(['60 of 60', '0 of 20', '20 of 20', '0 of 20', '10 of 10']);

  await newcomer.must.patch(`/tasks/${task.id}`, { done: true });
  await expect(pageTitle(page, 'Engagement score: 100')).toBeVisible();
});

test('"Continue where you left off" lists opened students newest first, and drops a removed one when tapped', async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  const leads = {};
  for (const first_name of ['Asha', 'Bilal', 'Chen']) leads[first_name] = await addLead(newcomer, { first_name });
  await signIn('newcomer', 'leads');
  for (const name of ['Bilal', 'Asha', 'Chen']) {
    await openLeadRow(page, name);
    await expect(pageTitle(page, name)).toBeVisible();
    await button(page, 'Back').click();
  }
  await openTab(page, 'Home');
  const recent = page.getByTestId('recent');
  await expect(pageTitle(recent, 'Continue where you left off')).toBeVisible();
  await expect(recent.getByRole('button')).toHaveText(['Chen', 'Asha', 'Bilal']);

  await newcomer.must.delete(`/leads/${leads.Asha.id}`);
  await button(recent, 'Asha').click();
  await expect(page.getByRole('status').filter({ hasText: 'This record was removed' })).toBeVisible();
  await expect(recent.getByRole('button')).toHaveText(['Chen', 'Bilal']);
});

test('from Home a task is completed in one swipe and an at-risk application opens in one tap', async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  const lead = await addLead(newcomer, { first_name: 'Asha' });
  const task = await addTask(newcomer, lead, { title: 'Chase the reference', due_at: inDays(-2) });
  const application = await addApplication(newcomer, lead);
  await newcomer.must.post(`/applications/${application.id}/requirements`, { title: 'Pay the deposit', due_on: inDays(5).slice(0, 10) });
  await signIn('newcomer');

  const title = shown(page.getByTestId('home-overdue'), 'Chase the reference');
  await expect(title).toBeVisible();
  await expectAccessible(page);
  const swipes = await countTaps(page, async () => {
    const { x, y } = await title.boundingBox();
    await page.mouse.move(x + 10, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + 200, y + 10, { steps: 10 });
    await page.mouse.up();
    await expect(shown(page, 'Nothing is overdue.')).toBeVisible();
  });
  expect(swipes).toBe(1);
  await expect.poll(() => newcomer.must.get(`/tasks/${task.id}`)).toMatchObject({ done: true });

  const taps = await countTaps(page, async () => {
    await page.getByTestId('home-attention').getByRole('button', { name: 'Pay the deposit' }).click();
    await expect(page).toHaveURL(`/app/applications/${application.id}`);
  });
  expect(taps).toBe(1);
});
