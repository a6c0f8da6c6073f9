import { User } from '../api/src/models/index.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, shown, signInThroughScreens, tabBar } from './support/screens.js';

const NOT_ACTIVE = 'Your account is not active. Contact your administrator.';

const chooser = (page) => page.getByRole('heading', { name: 'Choose your portal' });

/** An open app may learn of the change at any moment. A reopened one learns of it from its first request. */
async function whileAppIsClosed(page, change) {
  await page.goto('/health');
  await change();
  await page.goto('/app/');
}

test('a counsellor in the admin portal is told that the account is not enabled there, and gets no data', async ({ page, workspace }) => {
  await page.goto('/app/');
  await expect(chooser(page)).toBeVisible();
  await expectAccessible(page);
  await signInThroughScreens(page, { email: 'counsellor@sample.test', password: workspace.password, portal: 'admin' });

  await expect(page.getByRole('alert')).toHaveText('This account is not enabled for this portal');
  await expect(tabBar(page)).toHaveCount(0);
  expect(await page.evaluate(() => ({ ...sessionStorage }))).toEqual({});
  await expectAccessible(page);
});

test('pending and deactivated accounts are told that they are not active, but only with the right password', async ({ page, workspace }) => {
  await page.goto('/app/');
  for (const name of ['pending', 'deactivated']) {
    await signInThroughScreens(page, { email: `${name}@sample.test`, password: workspace.password, portal: 'counsellor' });
    await expect(page.getByRole('alert')).toHaveText(NOT_ACTIVE);
  }

  await field(page, 'Password').fill('not the password');
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'Email')).toHaveValue('deactivated@sample.test');
});

test('a session outlasts a reload, and after sign-out the device remembers only the portal', async ({ page, workspace }) => {
  await page.goto('/app/');
  await signInThroughScreens(page, { email: ' Counsellor@Sample.test ', password: workspace.password, portal: 'counsellor' });
  await openTab(page, 'Settings');
  await expect(page).toHaveURL('/app/settings');
  await page.reload();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('button', { name: /^Counsellor Last used/ })).toBeVisible();

  await page.goto('/app/');
  await expect(shown(page, 'Counsellor portal')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue('');
});

test('a session that the server has ended returns to the chooser', async ({ page, signIn }) => {
  const sameSession = await signIn('newcomer');
  await whileAppIsClosed(page, () => sameSession.must.post('/auth/logout'));
  await expect(chooser(page)).toBeVisible();
  await expect(shown(page, 'Your session has ended.')).toBeVisible();
});

test('a deactivated account is signed out at its next request', async ({ page, signIn }) => {
  const { id } = await signIn('newcomer');
  await whileAppIsClosed(page, () => User.update({ status: 'deactivated' }, { where: { id } }));
  await expect(chooser(page)).toBeVisible();
  await expect(shown(page, NOT_ACTIVE)).toBeVisible();
});
