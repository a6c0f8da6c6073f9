import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, shown, signInThroughScreens } from './support/screens.js';

test('deleting the account signs out, and sign-in then says that it is not active', async ({ page, workspace, signIn }) => {
  const { user } = await signIn('counsellor', 'settings');
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete my account')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete my account').click();

  await signInThroughScreens(page, { email: user.email, password: workspace.password, portal: 'counsellor' });
  await expect(shown(page, 'Your account is not active. Contact your administrator.')).toBeVisible();
});

test('name, password and notification settings are saved', async ({ page, workspace, signIn }) => {
  const api = await signIn('institution', 'settings');
  await expectAccessible(page);
  await button(page, 'Profile').click();
  await field(page, 'Full name').fill('Helen Ward');
  await button(page, 'Save').click();
  await expect(shown(page, 'Helen Ward')).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('a wrong guess');
  await field(page, 'New password').fill('a brand new password');
  await button(page, 'Save').click();
  await expect(shown(page, 'This is not your current password.')).toBeVisible();
  await field(page, 'Current password').fill(workspace.password);
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed')).toBeVisible();

  await button(page, 'Notification settings').click();
  for (const name of ['New cases', 'Shared notes', 'Stage changes', 'New cases', 'Alert me']) await page.getByRole('switch', { name }).click();
  await expect.poll(() => api.must.get('/me')).toMatchObject({ push_enabled: false, muted_kinds: ['shared_note', 'stage_change'] });
});

test("privacy and support can be read before sign-in, and a request reaches the operator's inbox", async ({ page, signIn }) => {
  await page.goto('/app/');
  await button(page, 'Privacy').click();
  await expect(shown(page, 'Who holds the data')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Support').click();
  await expect(shown(page, 'If you cannot sign in')).toBeVisible();

  await signIn('colleague');
  await openTab(page, 'Settings');
  await button(page, 'About').click();
  await expect(shown(page, 'No admission, visa, scholarship or migration outcome is promised.')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Support').click();
  await field(page, 'Subject').fill('Cannot upload');
  await field(page, 'Message').fill('The camera closes.');
  await button(page, 'Send request').click();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign out')).toHaveCount(0);

  await signIn('admin', 'notifications');
  await page.getByRole('button', { name: /Support request from Banyan/ }).click();
  await expect(shown(page, 'The camera closes.')).toBeVisible();
  await expect(shown(page, 'colleague@sample.test')).toBeVisible();
});
