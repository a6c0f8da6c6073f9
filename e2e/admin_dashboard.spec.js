import { addAdmin } from '../api/test/support/staff.js';
import { expect, test } from './support/fixtures.js';
import { leadRows, pageTitle } from './support/leads.js';
import { button, choose, expectAccessible, openTab, shown, tabBar } from './support/screens.js';

const figureOf = async (control) => Number((await control.innerText()).match(/\d+/)[0]);

test('each figure opens a list of that many rows', async ({ page, signIn, apiAs }) => {
  // Tall enough for every row of a list to be drawn.
  await page.setViewportSize({ width: 390, height: 2400 });
  await (await apiAs('newcomer')).must.post('/leads', { first_name: 'Elsewhere', phone: '+447700900123', region: 'North' });
  await signIn('admin');
  const week = page.getByRole('button', { name: 'New leads Last 7 days' });
  const everywhere = await figureOf(week);
  await expectAccessible(page);
  await choose(page, 'Organisation', 'Banyan');
  await expect(week).toHaveText(new RegExp(`^${everywhere - 1}New`));

  const meera = page.getByTestId('counsellor-load').filter({ hasText: 'Meera' });
  const taskRows = page.getByTestId('task-row').filter({ visible: true });
  for (const [control, rows] of [
    [week, leadRows(page)],
    [page.getByRole('button', { name: /^North: / }), leadRows(page)],
    [meera.getByRole('button', { name: 'Never contacted' }), leadRows(page)],
    [meera.getByRole('button', { name: 'Overdue' }), taskRows],
    [page.getByRole('button', { name: 'Overdue tasks' }), taskRows],
  ]) {
    const figure = await figureOf(control);
    expect(figure).toBeGreaterThan(0);
    await control.click();
    await expect(control).toBeHidden();
    await expect(rows).toHaveCount(figure);
    await openTab(page, 'Dashboard');
  }

  const submitted = page.getByRole('button', { name: /^Submitted: / });
  const figure = await figureOf(submitted);
  await submitted.click();
  await expect(page.getByTestId('application').filter({ visible: true })).toHaveCount(figure);
});

test('what an admin may not use is absent', async ({ page, signIn, workspace }) => {
  const { user } = await addAdmin({ workspace, ...(await workspace.signInAll('counsellor')) }, ['view_dashboard', 'view_accounts']);
  await signIn(user.email);
  await expect(tabBar(page).getByRole('tab')).toHaveText(['Dashboard', 'More']);
  await expect(shown(page, 'Conversion rate')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
  await expect(shown(page, /Meera|Priority leads/)).toHaveCount(0);

  await openTab(page, 'More');
  await expect(page.getByRole('button')).toHaveText([/^Notifications/, /^Accounts/, /^Settings/]);
  await page.getByRole('button', { name: /^Accounts/ }).click();
  await page.getByRole('button', { name: /^Meera/ }).click();
  await expect(pageTitle(page, 'Meera Krishnan')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(1);
  await expect(button(page, 'Back')).toBeVisible();

  await page.goto('/app/audit');
  await expect(shown(page, 'Not available').first()).toBeVisible();
});
