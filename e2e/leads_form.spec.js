import { addLead } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { fillFields, leadRows, pageTitle } from './support/leads.js';
import { button, choose, expectAccessible, field, openTab, shown } from './support/screens.js';

test('an empty organisation shows the empty message, and a lead with only a first name and phone opens its file', async ({ page, signIn }) => {
  const newcomer = await signIn('newcomer');
  await openTab(page, 'Leads');
  await expect(shown(page, 'No leads yet. Add your first enquiry.')).toBeVisible();

  await button(page, 'Add a lead').click();
  await fillFields(page, { 'First name': 'Asha', Phone: '07700 900123' });
  await expect(shown(page, 'Will be saved as +44 7700 900123')).toBeVisible();
  await button(page, 'Save').click();

  await expect(pageTitle(page, 'Asha')).toBeVisible();
  await expect(button(page, 'Status: New')).toBeVisible();
  await expect.poll(() => newcomer.all('/leads')).toMatchObject([{ first_name: 'Asha', phone: '+447700900123' }]);
  await button(page, 'Back').click();
  await expect(leadRows(page)).toHaveText([/Asha/]);
});

test('a lead with neither email nor phone is blocked with a field error', async ({ page, signIn }) => {
  const newcomer = await signIn('newcomer', 'lead-form');
  await field(page, 'First name').fill('Asha');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter an email or a phone number.')).toHaveCount(2);
  await expect(field(page, 'Phone')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);

  await field(page, 'Phone').fill('12345');
  await expect(shown(page, /Enter the whole number, like \+44/)).toBeVisible();
  await expect(field(page, 'First name')).toHaveValue('Asha');
  expect(await newcomer.all('/leads')).toEqual([]);
});

test('"Save and add another" keeps source, place and intake, and works offline with a duplicate warning', async ({ page, context, signIn }) => {
  const newcomer = await signIn('newcomer', 'lead-form');
  const kept = { Source: 'Leeds fair', City: 'Leeds', Region: 'North', 'Intake term': 'January 2030' };
  await fillFields(page, { 'First name': 'Asha', Phone: '07700 900123', 'Country of interest': 'Canada', ...kept });
  await context.setOffline(true);
  await button(page, 'Save and add another').click();
  await expect(shown(page, 'Asha was added')).toBeVisible();
  for (const [label, value] of Object.entries({ 'First name': '', Phone: '', 'Country of interest': '', ...kept })) {
    await expect(field(page, label)).toHaveValue(value);
  }

  await fillFields(page, { 'First name': 'Ravi', Phone: '+44 7700-900123' });
  await expect(shown(page, 'Asha has this phone number. You can still save.')).toBeVisible();
  await button(page, 'Save').click();
  await expect(pageTitle(page, 'Ravi')).toBeVisible();

  await context.setOffline(false);
  await expect(button(page, '1 possible duplicate')).toBeVisible();
  expect(await newcomer.all('/leads?sort=name')).toMatchObject([
    { first_name: 'Asha', source: 'Leeds fair', country_interest: 'Canada' },
    { first_name: 'Ravi', source: 'Leeds fair', country_interest: null },
  ]);
});

test("the duplicate warning gives only the owner of a colleague's lead", async ({ page, signIn, apiAs }) => {
  const colleague = await apiAs('colleague');
  await addLead(colleague, { first_name: 'Unseen', phone: '+918000000001' });
  await signIn('counsellor', 'lead-form');
  await field(page, 'Phone').fill('080000 00001');
  await expect(shown(page, `One of ${colleague.user.full_name}'s leads has the same phone or email.`)).toBeVisible();
  await expect(page.getByText('Unseen')).toHaveCount(0);
});

test("an admin's new lead needs a counsellor, in whose country its number is read", async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  await signIn('admin', 'lead-form');
  await fillFields(page, { 'First name': 'Asha', Phone: '07700 900123' });
  await button(page, 'Save').click();
  await expect(shown(page, 'Choose the counsellor who will look after this lead.')).toBeVisible();
  await choose(page, 'Counsellor', newcomer.user.full_name);
  await button(page, 'Save').click();
  await expect.poll(() => newcomer.all('/leads')).toMatchObject([{ first_name: 'Asha', phone: '+447700900123' }]);
});

test("an admin who edits another organisation's lead has its number read in that organisation's country", async ({ page, signIn, apiAs }) => {
  const newcomer = await apiAs('newcomer');
  const { id } = await addLead(newcomer);
  await signIn('admin', `lead-form?id=${id}`);
  await field(page, 'Phone').fill('07700 900456');
  await button(page, 'Save').click();
  await expect.poll(() => newcomer.must.get(`/leads/${id}`)).toMatchObject({ phone: '+447700900456', default_country: 'GB' });
});
