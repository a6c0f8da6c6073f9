import { addLead } from '../api/test/support/records.js';
import { offlineBar, wholeCaseloadSaved } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { leadRows, openLeadRow, pageTitle, pickFromMenu } from './support/leads.js';
import { button, choose, expectAccessible, field } from './support/screens.js';

const searchBox = (page) => page.getByRole('searchbox', { name: 'Name, phone or email' });
const nameOf = (number) => `Walk ${String(number).padStart(2, '0')}`;

async function scrollTo(page, name) {
  const row = leadRows(page).filter({ hasText: name });
  await expect(async () => {
    await leadRows(page)
      .first()
      .evaluate((first) => first.closest('[tabindex="0"]').scrollBy(0, 500));
    await expect(row).toHaveCount(1, { timeout: 100 });
  }).toPass({ intervals: [0] });
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await expect(row).toBeInViewport();
  return row;
}

test('search finds a student however the name or phone is typed, and filters narrow it', async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  await addLead(newcomer, { first_name: 'José', last_name: 'Pérez', phone: '+919876543210', region: 'North' });
  const priya = await addLead(newcomer, { first_name: 'Priya', last_name: 'Nair', phone: '+918000000001', region: 'north' });
  await addLead(newcomer, { first_name: 'Priya', last_name: 'Shah', phone: '+918000000002', region: 'South' });
  await newcomer.must.post(`/leads/${priya.id}/status`, { status: 'qualified' });
  await signIn('newcomer', 'leads');

  const searches = {
    perez: 'José Pérez',
    ' Nair  Priya ': 'Priya Nair',
    '98765-43210': 'José Pérez',
    '00002': 'Priya Shah',
    '09876543210': 'José Pérez',
  };
  for (const [typed, name] of Object.entries(searches)) {
    await searchBox(page).fill(typed);
    await expect(leadRows(page)).toContainText([name]);
    await expect(leadRows(page)).toHaveCount(1);
  }
  await searchBox(page).fill('nobody');
  await button(page, 'Show all leads').click();
  await expect(leadRows(page)).toHaveCount(3);

  await button(page, 'Filters').click();
  await expect(page.getByRole('button', { name: 'Assigned counsellor' })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Qualified' }).click();
  await choose(page, 'Region', 'North');
  await button(page, 'Show leads').click();
  await expect(leadRows(page)).toHaveText([/Priya Nair/]);
  await expectAccessible(page);
  await button(page, 'Remove Status: Qualified').click();
  await expect(leadRows(page)).toHaveCount(2);
});

test('the list keeps its place, search and filters, and next and previous follow it across pages', async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  for (let number = 1; number <= 54; number += 1) await addLead(newcomer, { first_name: nameOf(number) });
  await signIn('admin', 'leads');
  await searchBox(page).fill('walk');
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Name' }).click();
  await choose(page, 'Assigned counsellor', newcomer.user.full_name);
  await button(page, 'Show leads').click();
  await expect(leadRows(page).filter({ hasText: nameOf(1) })).toBeInViewport();

  const row = await scrollTo(page, nameOf(44));
  const place = await row.boundingBox();
  await openLeadRow(page, nameOf(44));
  await button(page, 'Previous student').click();
  await expect(pageTitle(page, nameOf(43))).toBeVisible();
  for (let number = 44; number <= 54; number += 1) await button(page, 'Next student').click();
  await expect(pageTitle(page, nameOf(54))).toBeVisible();
  await expect(button(page, 'Next student')).toBeDisabled();

  await button(page, 'Back').click();
  await expect.poll(() => row.boundingBox()).toEqual(place);
  await expect(searchBox(page)).toHaveValue('walk');
  await expect(button(page, `Remove Counsellor: ${newcomer.user.full_name}`)).toBeVisible();
});

test('the list keeps its place when the signal returns', async ({ page, context, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  for (let number = 80; number >= 1; number -= 1) await addLead(newcomer, { first_name: nameOf(number) });
  await signIn('newcomer', 'leads');
  await wholeCaseloadSaved(page, newcomer);
  await context.setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
  const row = await scrollTo(page, nameOf(66));

  const secondPage = page.waitForResponse(/\/leads\?.*cursor=/);
  await context.setOffline(false);
  await secondPage;
  await expect(offlineBar(page)).toHaveCount(0);
  await expect(row).toBeInViewport();
});

test('a note is added from a row without opening the file', async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  const lead = await addLead(newcomer, { first_name: 'Asha' });
  await signIn('newcomer', 'leads');
  await button(page, 'Quick add for Asha').click();
  await pickFromMenu(page, 'Add a note');
  await field(page, 'Note').fill('Prefers Canada.');
  await button(page, 'Save').click();
  await expect(searchBox(page)).toBeVisible();
  await expect.poll(() => newcomer.all(`/notes?lead_id=${lead.id}`)).toMatchObject([{ body: 'Prefers Canada.' }]);
});
