import { startMailbox } from '../api/test/support/mailbox.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, shown, tabBar } from './support/screens.js';

const testWithMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.stop();
  },
  workspaceOptions: ({ mailbox }, use) => use({ env: { SMTP_URL: mailbox.url } }),
});

async function askForReset(page) {
  await page.goto('/app/');
  await page.getByRole('button', { name: /^Counsellor/ }).click();
  await button(page, 'Forgot your password?').click();
  await field(page, 'Email').fill('newcomer@sample.test');
  await button(page, 'Send link').click();
}

async function setPassword(page, password) {
  await field(page, 'New password').fill(password);
  await button(page, 'Set password').click();
}

testWithMail('a mailed link sets a new password, once', async ({ page, mailbox }) => {
  await askForReset(page);
  await expect(shown(page, 'Check your email')).toBeVisible();
  await expect.poll(() => mailbox.messages.map((message) => message.to.text)).toEqual(['newcomer@sample.test']);
  const [link] = mailbox.messages[0].text.match(/http\S+/);

  await page.goto(link);
  await setPassword(page, 'short');
  await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters.');
  await expectAccessible(page);
  await setPassword(page, 'four quiet green boats');

  await field(page, 'Email').fill('newcomer@sample.test');
  await field(page, 'Password').fill('four quiet green boats');
  await button(page, 'Sign in').click();
  await expect(tabBar(page)).toBeVisible();

  await page.goto(link);
  await setPassword(page, 'another long password');
  await expect(page.getByRole('alert')).toContainText('already used');
});

test('without mail the reset screen says to contact the administrator', async ({ page }) => {
  await askForReset(page);
  await expect(shown(page, 'Contact your administrator')).toBeVisible();
  await expectAccessible(page);
});
