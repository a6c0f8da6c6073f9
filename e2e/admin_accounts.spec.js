import { offlineBar, setServerSwitch } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { button, choose, expectAccessible, shown } from './support/screens.js';

const toggle = (page, name) => page.getByRole('switch', { name: new RegExp(`^${name}`) });

test('a counsellor is made an admin, and the audit trail says so', async ({ page, signIn, apiAs }) => {
  const senior = await apiAs('senior');
  await signIn('manager', 'accounts');
  await page.getByRole('searchbox').fill('rao lakshmi');
  await expect(page.getByTestId('account-row').filter({ visible: true })).toHaveCount(1);
  await page.getByRole('button', { name: /^Lakshmi/ }).click();
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await choose(page, 'Successor', 'Rohan Desai');
  await toggle(page, 'Manage leads').click();
  await expect(toggle(page, 'Read student files')).toBeChecked();
  await expect(toggle(page, 'Every organisation')).toHaveCount(0);
  await expectAccessible(page);
  await button(page, 'Save').click();

  await expect(shown(page, /^Moved \d+ lead/)).toBeVisible();
  const { role, permissions } = await senior.must.get('/me');
  expect([role, permissions.sort()]).toEqual(['admin', ['manage_leads', 'view_leads']]);
  await button(page, 'Audit trail').click();
  const events = page.getByTestId('audit-event').filter({ visible: true });
  await expect(events.filter({ hasText: 'Role changed' })).toContainText('From Counsellor to Admin');
  await expectAccessible(page);
  await choose(page, 'Kind', 'Permissions changed');
  await expect(events).toHaveText([/Granted: Manage leads, Read student files.*Taken away: All of the agency’s leads/]);
});

test('a counsellor is deactivated with a successor, then activated, but not while offline', async ({ page, signIn, apiAs, workspace }) => {
  const [leaver, successor] = [await apiAs('counsellor'), await apiAs('colleague')];
  const together = (await leaver.all('/leads')).length + (await successor.all('/leads')).length;
  await signIn('manager', `accounts/${leaver.id}`);
  await button(page, 'Deactivate').click();
  await choose(page, 'Successor', 'Rohan Desai');
  await button(page.getByRole('dialog'), 'Deactivate').click();
  await expect(shown(page, 'Deactivated', { exact: true })).toBeVisible();
  expect((await leaver.get('/me')).code).toBe('deactivated');
  expect(await successor.all('/leads')).toHaveLength(together);

  await button(page, 'Activate').click();
  await expect(shown(page, 'Active', { exact: true })).toBeVisible();

  await setServerSwitch(workspace, { offline: true });
  await page.reload();
  await expect(offlineBar(page)).toBeVisible();
  await expect(button(page, 'Deactivate')).toBeDisabled();
  await expect(shown(page, 'This needs a connection.')).toBeVisible();
});
