import { expect } from '@playwright/test';
import axe from 'axe-core';

export const button = (within, name) => within.getByRole('button', { name, exact: true });

/** Text on the screen in front. Covered screens stay in the page, so a bare `getByText` finds theirs too. */
export const shown = (within, text, options) => within.getByText(text, options).filter({ visible: true });

/** A text, date or time field, by its whole label. */
export const field = (within, label) => within.getByLabel(label, { exact: true }).filter({ visible: true });

export const tabBar = (page, options) => page.getByRole('tablist', { name: 'Main sections', ...options });

export const openTab = (page, name) => tabBar(page).getByRole('tab', { name }).click();

/** Picks an option of a select field. */
export async function choose(page, label, option) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('dialog', { name: label }).getByRole('radio', { name: option }).click();
}

/** Goes from the portal chooser, or from a remembered portal's sign-in, to the tap on "Sign in". */
export async function signInThroughScreens(page, { email, password, portal }) {
  const tile = page.getByRole('button', { name: new RegExp(`^${portal}`, 'i') });
  const changePortal = button(page, 'Choose another portal');
  await tile.or(changePortal).waitFor();
  if (await changePortal.isVisible()) await changePortal.click();
  await tile.click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** How many taps and swipes `journey` takes. Typing with `fill` takes none. */
export async function countTaps(page, journey) {
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    window.addEventListener('pointerdown', () => (taps.count += 1), { capture: true });
    return taps;
  });
  await journey();
  return counter.evaluate((taps) => taps.count);
}

/** The serious and critical faults that axe finds. */
export async function accessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`));
}

/** Looks again while a transition settles. */
export const expectAccessible = (page) => expect.poll(() => accessFaults(page)).toEqual([]);
