import { writeFile } from 'node:fs/promises';
import { addDocument, PDF, pdfOfSize, PNG } from '../api/test/support/documents.js';
import { addLead } from '../api/test/support/records.js';
import { expect, test as base } from './support/fixtures.js';
import { pickFromMenu } from './support/leads.js';
import { button, expectAccessible, field, shown } from './support/screens.js';

const test = base.extend({
  /** A master's student, with `open()` for her documents and `stored()` for those that the server has. */
  async student({ apiAs, signIn }, use) {
    const api = await apiAs('newcomer');
    const lead = await addLead(api, { level: 'master' });
    await use({
      add: (fields) => addDocument(api, lead, fields),
      open: (name = 'newcomer') => signIn(name, `leads/${lead.id}?segment=documents`),
      stored: () => api.all(`/documents?lead_id=${lead.id}`),
    });
  },
});

const missing = (page, kind) => page.getByTestId('checklist').getByRole('button', { name: kind });

async function pick(page, source, name, bytes) {
  const file = test.info().outputPath(name);
  await writeFile(file, bytes);
  const chooser = page.waitForEvent('filechooser');
  await pickFromMenu(page, source);
  await (await chooser).setFiles(file);
}

async function act(page, name, action) {
  await button(page, `Actions for ${name}`).click();
  await pickFromMenu(page, action);
}

test('a 25 MB PDF is rejected with the size message, and a file of another type with its own', async ({ page, student }) => {
  await student.open();
  await button(page, 'Add a document').click();
  await pick(page, 'Choose a file', 'portfolio.pdf', pdfOfSize(25 * 1024 * 1024));
  await expect(page.getByTestId('upload')).toContainText('This file is too large. Documents must be 20 MB or less.');
  await button(page, 'Dismiss portfolio.pdf').click();

  await missing(page, 'Transcript').click();
  await pick(page, 'Choose a file', 'marks.pdf', Buffer.from('Only called a PDF'));
  await expect(page.getByTestId('upload')).toContainText('Documents must be PDF, JPG or PNG.');
  await expect(button(page, 'Try again')).toBeHidden();
  expect(await student.stored()).toEqual([]);
});

test('a missing item is uploaded from the checklist, then rejected, verified, renamed and deleted', async ({ page, student }) => {
  await student.open();
  await expect(shown(page, '0 of 5')).toBeVisible();
  await missing(page, 'Passport').click();
  await pick(page, 'Scan with the camera', 'पासपोर्ट.png', PNG);
  const row = page.getByTestId('document');
  await expect(row).toContainText('पासपोर्ट.png');
  await expect(page.getByTestId('upload')).toBeHidden();
  await expect(shown(page, '1 of 5')).toBeVisible();
  await expectAccessible(page);

  await act(page, 'पासपोर्ट.png', 'Reject');
  const sheet = page.getByRole('dialog', { name: 'Reject' });
  await button(sheet, 'Reject').click();
  await expect(shown(sheet, 'Say what is wrong with it.')).toBeVisible();
  await button(sheet, 'Not readable').click();
  await button(sheet, 'Reject').click();
  await expect(row).toContainText('Not readable');
  await expect(missing(page, 'Passport')).toContainText('Rejected');

  await act(page, 'पासपोर्ट.png', 'Verify');
  await expect(row).toContainText('Verified');
  await act(page, 'पासपोर्ट.png', 'Rename or set expiry');
  await field(page, 'Name').fill('Old passport');
  await field(page, 'Expiry date (optional)').fill('2020-03-01');
  await button(page, 'Save').click();
  await expect(row).toContainText('Expired 1 Mar 2020');
  await expect(missing(page, 'Passport')).toContainText('Expired');
  expect(await student.stored()).toMatchObject([{ name: 'Old passport', kind: 'passport', status: 'verified', rejection_reason: null }]);

  await act(page, 'Old passport', 'Delete');
  await button(
    page
      .getByRole('alertdialog')
      .or(page.getByRole('dialog', { name: 'Delete' }))
      .last(),
    'Delete'
  ).click();
  await expect(shown(page, 'No documents yet')).toBeVisible();
  expect(await student.stored()).toEqual([]);
});

test('an upload can be cancelled, outlasts leaving the segment, and is tried again after a lost connection', async ({ page, student }) => {
  const held = [];
  await page.route('**/documents', (route) => held.push(route));
  await student.open();
  await missing(page, 'Reference').click();
  await pick(page, 'Choose a file', 'wrong.pdf', PDF);
  await button(page, 'Cancel the upload of wrong.pdf').click();
  await expect(page.getByTestId('upload')).toBeHidden();

  await button(page, 'Add a document').click();
  await pick(page, 'Choose a file', 'statement.pdf', PDF);
  await page.getByRole('radio', { name: 'Financial proof' }).click();
  await button(page, 'Upload').click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(page.getByRole('progressbar', { name: 'Uploading statement.pdf' })).toBeVisible();

  await held.at(-1).abort();
  await expect(page.getByTestId('upload')).toContainText('The connection was lost');
  await page.unroute('**/documents');
  await button(page, 'Try again').click();
  await expect(page.getByTestId('document')).toContainText('Financial proof');
  expect(await student.stored()).toMatchObject([{ name: 'statement.pdf', size_bytes: PDF.length }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a passport that expires on 1 March shows and saves as that day', async ({ page, student }) => {
      await student.add({ expires_on: '2027-03-01' });
      await student.open();
      await expect(page.getByTestId('document')).toContainText(/Expire[sd] 1 Mar 2027/);
      await act(page, 'passport.pdf', 'Rename or set expiry');
      await expect(field(page, 'Expiry date (optional)')).toHaveValue('2027-03-01');
      await field(page, 'Expiry date (optional)').fill('2037-03-01');
      await button(page, 'Save').click();
      await expect(page.getByTestId('document')).toContainText('1 Mar 2037');
      expect(await student.stored()).toMatchObject([{ expires_on: '2037-03-01' }]);
    });
  });
}
