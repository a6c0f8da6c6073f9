import { cleanUp, command, scratchFolder, serve } from '../api/test/support/program.js';
import { expect, test as base } from './support/fixtures.js';
import { fillFields, pageTitle } from './support/leads.js';
import { button, choose, expectAccessible, field, openTab, shown } from './support/screens.js';

const PASSWORD = 'a few words together';

// The program itself on an empty folder, in place of the usual sample server.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async workspace({}, use) {
    const DATA_DIR = await scratchFolder();
    const { url } = await serve({ DATA_DIR }, { sample: false });
    await use({ url, env: { DATA_DIR, PUBLIC_URL: url } });
    await cleanUp(DATA_DIR);
  },
});

async function acceptInvitation(page, link, email) {
  await page.goto(link);
  await field(page, 'New password').fill(PASSWORD);
  await button(page, 'Set password').click();
  await fillFields(page, { Email: email, Password: PASSWORD });
  await button(page, 'Sign in').click();
}

test("from an empty database to a counsellor's first saved lead, by the command and the screens alone", async ({ page, context, workspace }) => {
  test.slow();
  const link = await command(['create-operator', '--email', 'olu@operator.test', '--name', 'Olu Invented'], workspace.env);
  await acceptInvitation(page, link, 'olu@operator.test');
  const step = (name) => page.getByRole('button', { name });
  await expect(shown(page, '0 of 5 steps done')).toBeVisible();
  await expectAccessible(page);

  await step('Add an agency').click();
  await field(page, 'Name').fill('Invented Overseas');
  await page.getByRole('button', { name: 'Phone country:' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('india');
  await page.getByRole('radio', { name: 'India', exact: true }).click();
  await button(page, 'Save').click();

  await step('Add an institution').click();
  await fillFields(page, { Name: 'Invented University', City: 'Leeds' });
  await button(page, 'Save').click();

  await step('Issue a counsellor’s account').click();
  await fillFields(page, { 'Full name': 'Asha Invented', Email: 'asha@agency.test' });
  await choose(page, 'Organisation', 'Invented Overseas');
  await button(page, 'Issue account').click();
  const invitation = await page.getByTestId('invitation-link').innerText();
  await button(page, 'Done').click();
  await expect(shown(page, '3 of 5 steps done')).toBeVisible();

  const phone = await context.newPage();
  await acceptInvitation(phone, invitation, 'asha@agency.test');
  await openTab(phone, 'Leads');
  await expect(shown(phone, 'No leads yet. Add your first enquiry.')).toBeVisible();
  await button(phone, 'Add a lead').click();
  await fillFields(phone, { 'First name': 'Priya', Phone: '098765 43210' });
  await button(phone, 'Save').click();
  await expect(pageTitle(phone, 'Priya')).toBeVisible();

  await page.bringToFront();
  await page.getByRole('button', { name: /^1 New leads Last 7 days/ }).click();
  await expect(page.getByTestId('lead-row').filter({ visible: true })).toContainText(['Priya']);
});
