import { addLead } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { leadRows, pageTitle, pickFromMenu } from './support/leads.js';
import { button, choose, field, openTab, shown } from './support/screens.js';

test('leads that need an owner are selected and reassigned, and then a whole caseload', async ({ page, signIn, apiAs }) => {
  const senior = await apiAs('senior');
  const manager = await signIn('manager');
  await button(page, 'Show the lead').click();
  await expect(leadRows(page)).toHaveText([/Danish Ansari/]);
  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Select leads');
  await page.getByRole('checkbox', { name: 'Danish Ansari' }).click();
  await button(page, 'Reassign').click();
  await choose(page, 'New owner', 'Lakshmi Rao');
  await button(page.getByRole('dialog'), 'Reassign').click();
  await expect(leadRows(page)).toHaveCount(0);
  expect((await senior.must.get('/notifications'))[0].title).toBe('Danish Ansari was assigned to you');

  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Hand over a caseload');
  await choose(page, 'Current owner', 'Lakshmi Rao');
  await choose(page, 'New owner', 'Rohan Desai');
  await button(page, 'Hand over').click();
  await expect(shown(page, /^Moved \d+ leads/)).toBeVisible();
  expect(await manager.all(`/leads?owner=${senior.id}`)).toEqual([]);
  await openTab(page, 'Dashboard');
  await expect(shown(page, /needs an owner/)).toHaveCount(0);
});

test('a removed student is restored, and then erased on request', async ({ page, signIn, apiAs }) => {
  const counsellor = await apiAs('counsellor');
  const lead = await addLead(counsellor, { first_name: 'Zoë' });
  await counsellor.must.delete(`/leads/${lead.id}`);
  await signIn('manager', 'removed-leads');
  await button(page.getByTestId('removed-lead').filter({ hasText: 'Zoë' }), 'Restore').click();
  await expect(shown(page, 'Nothing has been removed')).toBeVisible();

  await page.goto(`/app/leads/${lead.id}`);
  await button(page, 'More actions').click();
  await pickFromMenu(page, 'Erase on request');
  await button(page, 'Erase for good').click();
  await field(page, 'Type ERASE to confirm').fill('ERASE');
  await button(page, 'Erase').click();
  await expect(shown(page, 'The student’s data was erased')).toBeVisible();
  await expect(pageTitle(page, 'Zoë')).toHaveCount(0);
  expect((await counsellor.get(`/leads/${lead.id}`)).code).toBe('not_available');
});
