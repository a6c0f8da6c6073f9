import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, openTab, shown, tabBar } from './support/screens.js';

const heading = (page, name) => page.getByRole('heading', { name, level: 1 });

test('a link followed while signed out opens after sign-in, with a way back', async ({ page, signIn }) => {
  await signIn('admin', 'settings');
  await expect(heading(page, 'Settings')).toBeVisible();
  await expect(page).toHaveURL('/app/settings');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(tabBar(page)).toBeVisible();
});

test("a link to another portal's screen is not available", async ({ page, signIn }) => {
  await signIn('institution', 'more');
  await expect(shown(page, 'Not available')).toBeVisible();
});

test("the browser's back and forward buttons move between screens", async ({ page, signIn }) => {
  await signIn('admin');
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/app/settings');
  await page.goBack();
  await expect(heading(page, 'More')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Settings')).toBeVisible();
});
