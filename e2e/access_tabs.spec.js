import { addAdmin } from '../api/test/support/staff.js';
import { offlineBar } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { tabBar } from './support/screens.js';

const TABS = {
  counsellor: ['Home', 'Leads', 'Tasks', 'Notifications', 'Settings'],
  institution: ['Home', 'Notifications', 'Settings'],
  admin: ['Dashboard', 'Leads', 'Tasks', 'Copilot', 'More'],
  accounts: ['Home', 'Notifications', 'Settings'],
};

async function expectTabs(page, names) {
  await expect(tabBar(page).getByRole('tab')).toHaveText(names.map((name) => new RegExp(`^${name}`)));
  await expect(tabBar(page).getByRole('tab', { selected: true })).toContainText(names[0]);
}

for (const [account, names] of Object.entries(TABS)) {
  test(`the ${account} account lands on the first of its own tabs`, async ({ page, signIn }) => {
    await signIn(account);
    await expectTabs(page, names);
  });
}

test('an admin with no permission has Notifications and Settings, and gains tabs with a permission', async ({ page, signIn, workspace }) => {
  const { admin, counsellor } = await workspace.signInAll('admin', 'counsellor');
  const { user } = await addAdmin({ workspace, counsellor }, []);
  await signIn(user.email);
  await expectTabs(page, ['Notifications', 'Settings']);

  await admin.must.patch(`/accounts/${user.id}`, { permissions: ['view_leads'] });
  // The app reads its account again each minute, and whenever the signal returns.
  await page.context().setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
  await page.context().setOffline(false);
  await expectTabs(page, ['Leads', 'More']);
});
