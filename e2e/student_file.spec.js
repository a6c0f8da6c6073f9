import { addApplication, addLead, addNote, addTask } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { fillFields, leadRows, openLeadRow, openSegment, pageTitle, pickFromMenu } from './support/leads.js';
import { button, expectAccessible, field, shown } from './support/screens.js';

test('an edit conflict shows both values, and edits to other fields are all kept', async ({ page, signIn, apiAs }) => {
  const [counsellor, senior] = [await apiAs('counsellor'), await apiAs('senior')];
  const { id } = await addLead(counsellor, { first_name: 'Asha', city: 'Mumbai', source: 'Website' });
  await signIn('counsellor', `leads/${id}`);
  await button(page, 'Edit profile').click();
  await fillFields(page, { City: 'Pune', Source: 'Walk-in', 'Last name': 'Rao' });
  await senior.must.patch(`/leads/${id}`, { city: 'Nagpur', source: 'Referral', state: 'Maharashtra' });

  await button(page, 'Save').click();
  const city = page.getByRole('dialog', { name: 'City has changed' });
  await expect(city).toContainText(/Yours\s+Pune\s+Theirs\s+Nagpur/);
  await button(city, 'Cancel').click();
  await expect(field(page, 'City')).toHaveValue('Pune');
  expect(await senior.must.get(`/leads/${id}`)).toMatchObject({ city: 'Nagpur', last_name: null });

  await button(page, 'Save').click();
  await button(city, 'Keep mine').click();
  await button(page.getByRole('dialog', { name: 'Source has changed' }), 'Keep theirs').click();
  await expect(pageTitle(page, 'Asha Rao')).toBeVisible();
  expect(await senior.must.get(`/leads/${id}`)).toMatchObject({ city: 'Pune', source: 'Referral', state: 'Maharashtra', last_name: 'Rao' });
});

test('a merge shows both records, takes the picked values and loses nothing', async ({ page, signIn, apiAs }) => {
  const counsellor = await apiAs('counsellor');
  const phone = '+918000000001';
  const kept = await addLead(counsellor, { first_name: 'Asha', phone, city: 'Pune', source: 'Website' });
  const duplicate = await addLead(counsellor, { first_name: 'Aasha', last_name: 'Rao', phone, city: 'Nagpur' });
  await addNote(counsellor, kept);
  await addNote(counsellor, duplicate);
  await addTask(counsellor, duplicate);
  await addApplication(counsellor, duplicate);

  await signIn('counsellor', `leads/${kept.id}`);
  await button(page, '1 possible duplicate').click();
  await button(page, 'Compare and merge').click();
  await expect(page.getByRole('radio', { name: 'Aasha Rao' })).toContainText(/1 application\s+1 note\s+1 task/);
  await page.getByRole('radiogroup', { name: 'City' }).getByRole('radio', { name: 'Nagpur' }).click();
  await expectAccessible(page);
  await button(page, 'Merge files').click();
  await button(page, 'Merge').click();

  await expect(pageTitle(page, 'Asha Rao')).toBeVisible();
  await expect(button(page, '1 possible duplicate')).toHaveCount(0);
  await openSegment(page, 'History');
  await expect(page.getByTestId('history-row').filter({ hasText: 'Merged with Aasha Rao' })).toContainText(/First name: Aasha\s+City: Pune/);
  const survivor = await counsellor.must.get(`/leads/${duplicate.id}`);
  expect(survivor).toMatchObject({ id: kept.id, city: 'Nagpur', source: 'Website', counts: { notes: 2, tasks: 1 }, applications: [{}] });
});

test('the status moves forward, converting needs an application, and the history says who did what', async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  const lead = await addLead(newcomer, { first_name: 'Asha' });
  await signIn('newcomer', 'leads');
  await openLeadRow(page, 'Asha');
  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Change status');
  await page.getByRole('radio', { name: 'Qualified' }).click();
  await button(page, 'Status: Qualified').click();
  await expect(page.getByRole('radio')).toHaveText([/^Converted/, /^Lost/]);
  await page.getByRole('radio', { name: 'Converted' }).click();
  await button(page.getByRole('dialog', { name: 'Add an application first' }), 'Cancel').click();

  await addApplication(newcomer, lead);
  await openSegment(page, 'History');
  await expect(shown(page, 'Application added as Draft')).toBeVisible();
  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Convert to student');
  await button(page, 'Convert').click();
  await expect(button(page, 'Status: Converted')).toBeVisible();
  await expect(page.getByTestId('history-row').filter({ hasText: 'from Qualified to Converted' })).toContainText(newcomer.user.full_name);
  await expectAccessible(page);

  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Delete lead');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No leads yet. Add your first enquiry.')).toBeVisible();
  await expect(leadRows(page)).toHaveCount(0);
});

test('an admin who may only read leads gets no control that writes', async ({ page, signIn, apiAs }) => {
  const [admin, manager, counsellor] = [await apiAs('admin'), await apiAs('manager'), await apiAs('counsellor')];
  await admin.must.patch(`/accounts/${manager.id}`, { permissions: ['view_leads'] });
  await addLead(counsellor, { first_name: 'Asha' });
  const writing = page.getByRole('button', { name: /Add a lead|Quick add|More actions|Edit profile|Status:/ });
  await signIn('manager', 'leads');
  await expect(leadRows(page).filter({ hasText: 'Asha' })).toContainText(counsellor.user.full_name);
  await expect(writing).toHaveCount(0);
  await openLeadRow(page, 'Asha');
  await expect(button(page, 'Score 10')).toBeVisible();
  await expect(writing).toHaveCount(0);
});
