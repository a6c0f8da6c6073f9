import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { addLead, addNote } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { leadRows, pickFromMenu } from './support/leads.js';
import { button, expectAccessible, field, shown } from './support/screens.js';

// Every person here is invented.
const FAIR = `Education fair, March
Name;Ruf;Enquiry date;Budget
Ishita Fairgoer;098765 00601;04/03/2026;20 lakh
Zoë Fairgoer;+44 7700 900602;05/03/2026;
ISHITA FAIRGOER;9876500601;04/03/2026;
Rounded Fairgoer;9.19877E+11;06/03/2026;
`;
const PAIR = iconv.encode('Name,Phone\nAsha Pair,07700 900603\nŁukasz Pair,07700 900604\n', 'cp1250');

const counts = (page) => page.getByTestId('import-counts').filter({ visible: true });
const containing = (page, name) => page.getByRole('button', { name });

async function chooseFile(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function downloaded(page, control) {
  const download = page.waitForEvent('download');
  await control.click();
  return readFile(await (await download).path(), 'utf8');
}

test('a file is previewed, corrected, imported and undone, and the lead that was worked on is kept', async ({ page, signIn }) => {
  const api = await signIn('counsellor', 'leads');
  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Import a spreadsheet');
  await chooseFile(page, 'empty.csv', '');
  await expect(page.getByRole('alert')).toContainText('This file is empty.');
  await chooseFile(page, 'fair.csv', FAIR);

  await button(page, 'Match the columns').click();
  await containing(page, 'Ruf').click();
  await page.getByRole('radio', { name: 'Phone', exact: true }).click();
  await page.getByRole('switch', { name: 'Keep other columns as a note' }).click();
  await page.getByRole('tab', { name: 'Preview' }).click();
  await expect(counts(page)).toHaveText('2New1Duplicate1Invalid');
  await expect(shown(page, 'Say whether the day or the month comes first.')).toBeVisible();
  await page.getByRole('radio', { name: '4 March 2026' }).click();
  await containing(page, 'Add a source').click();
  await field(page, 'Source').fill('March fair');
  await button(page, 'Done').click();
  await expect(page.getByTestId('sample-row').first()).toContainText(/\+91 98765 00601.*March fair.*4 Mar 2026.*Budget: 20 lakh/);
  await expect(page.getByTestId('bad-row')).toContainText(/Row 6.*rounded/);
  expect(await downloaded(page, button(page, 'Download the row'))).toContain('Rounded Fairgoer');
  await expectAccessible(page);

  await button(page, 'Import 2 leads').click();
  await expect(counts(page)).toHaveText('2Imported1Duplicate skipped1Invalid');
  const [ishita, zoe] = await api.all('/leads?q=fairgoer&sort=name');
  expect([ishita.phone, ishita.source, ishita.created_at.slice(0, 10), zoe.first_name]).toEqual(['+919876500601', 'March fair', '2026-03-04', 'Zoë']);

  await addNote(api, zoe);
  await button(page, 'Back').click();
  await containing(page, 'fair.csv').click();
  await button(page, 'Undo this import').click();
  await button(page, 'Remove the leads').click();
  await expect(counts(page)).toHaveText('2Imported1Removed1Kept');
  await expect(button(page, 'Zoë Fairgoer')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Go to leads').click();
  await field(page, 'Name, phone or email').fill('fairgoer');
  await expect(leadRows(page)).toHaveText([/Zoë Fairgoer/]);
});

test("an admin's import of a Polish file is spelt as they choose, and finishes by itself after a lost request and a lost reply", async ({
  page,
  signIn,
  apiAs,
}) => {
  const newcomer = await apiAs('newcomer');
  await signIn('admin', 'imports');
  await chooseFile(page, 'pair.csv', PAIR);
  await expect(shown(page, 'Choose who gets these leads first.')).toBeVisible();
  await button(page, 'Add a counsellor').click();
  await page.getByRole('radio', { name: newcomer.user.full_name }).click();
  await expect(containing(page, 'Phones from United Kingdom')).toBeVisible();
  await expect(shown(page, 'Say whether the names are spelt right.')).toBeVisible();
  await page.getByRole('radio', { name: 'No, try another language' }).click();
  const reading = new Promise((resolve) => page.route('**/imports/*', resolve, { times: 1 }));
  await page.getByRole('radio', { name: 'Central European' }).click();
  await page.getByRole('radio', { name: 'Yes, they are right' }).click();
  await (await reading).continue();
  await expect(page.getByTestId('sample-row').last()).toContainText('Łukasz Pair');
  await expect(shown(page, 'Say whether the names are spelt right.')).toBeVisible();
  await page.getByRole('radio', { name: 'Yes, they are right' }).click();

  let sent = 0;
  await page.route('**/imports/*/commit', async (route) => {
    if ((sent += 1) > 1) await route.fetch();
    await route.abort();
  });
  await button(page, 'Import 2 leads').click();
  await expect(counts(page)).toContainText('2Imported', { timeout: 30_000 });
  const stored = (await newcomer.all('/leads?sort=name')).map(({ first_name, phone }) => `${first_name} ${phone}`);
  expect(stored).toEqual(['Asha +447700900603', 'Łukasz +447700900604']);
});

test('the list is exported as it is filtered', async ({ page, signIn, apiAs }) => {
  await addLead(await apiAs('counsellor'), { first_name: '李娜', last_name: 'Exported', source: '=1+1' });
  await addLead(await apiAs('colleague'), { first_name: 'Notmine', last_name: 'Exported' });
  await signIn('counsellor', 'leads');
  await field(page, 'Name, phone or email').fill('exported');
  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Export this list');
  await expect(shown(page, 'Search: exported')).toBeVisible();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await expectAccessible(page);
  const [, ...rows] = (await downloaded(page, button(page, 'Export'))).trim().split('\r\n');
  expect(rows).toEqual([expect.stringMatching(/^李娜,Exported,.*"'=1\+1"/)]);
  await expect(page.getByRole('dialog')).toBeHidden();
});
