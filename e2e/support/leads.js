import { expect } from '@playwright/test';
import { button, field } from './screens.js';

export const pageTitle = (page, name) => page.getByRole('heading', { name, exact: true }).filter({ visible: true });

export const leadRows = (within) => within.getByTestId('lead-row').filter({ visible: true });

export const openLeadRow = (within, name) => leadRows(within).filter({ hasText: name }).getByRole('button').first().click();

export const openSegment = (page, name) => page.getByRole('tablist', { name: 'Parts of the file' }).getByRole('tab', { name }).click();

export async function fillFields(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Picks from the action menu, whose entries follow everything else in the page. The menu ignores a tap until it has slid in. */
export async function pickFromMenu(page, name) {
  const entry = await button(page, name).last().elementHandle();
  await expect(async () => {
    if (await entry.isVisible()) await entry.click({ timeout: 2000 });
    await entry.waitForElementState('hidden', { timeout: 2000 });
  }).toPass({ timeout: 20_000 });
}
