import { addLead, addNote } from '../api/test/support/records.js';
import { offlineBar, setServerSwitch, wholeCaseloadSaved } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { button, field, openTab, shown } from './support/screens.js';

const rows = (page) => page.getByTestId('lead-row').filter({ visible: true });

test('reopened with no signal, the app finds and opens a student and applications she never looked at', async ({
  page,
  workspace,
  apiAs,
  signIn,
}) => {
  const api = await apiAs('counsellor');
  await addNote(api, await addLead(api, { first_name: 'Joaquín', last_name: 'Ibáñez' }), { body: 'Prefers evening calls' });
  const applications = await api.all('/applications');
  await signIn('counsellor');
  await wholeCaseloadSaved(page, api);
  await setServerSwitch(workspace, { offline: true });
  await page.reload();
  await expect(offlineBar(page)).toBeVisible();

  await openTab(page, 'Leads');
  await field(page, 'Name, phone or email').fill('ibanez');
  await expect(rows(page)).toHaveCount(1);
  await rows(page).getByText('Joaquín Ibáñez').click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(shown(page, 'Prefers evening calls')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Applications' }).click();
  await expect(shown(page, `${applications.length} applications`)).toBeVisible();
  await field(page, 'Search by student').fill('ananya');
  await expect(shown(page, '2 applications')).toBeVisible();
  await button(page, 'Institution').click();
  await page.getByRole('radio', { name: 'Northmoor University 1 application' }).click();
  await expect(page.getByTestId('application').filter({ visible: true })).toHaveText([/Ananya Iyer.*Northmoor/]);
});

test('a server that does not answer shows saved data at once, and the offline bar after the timeout', async ({ page, workspace, signIn }) => {
  await wholeCaseloadSaved(page, await signIn('counsellor'));
  await setServerSwitch(workspace, { delay_ms: 60_000 });
  await page.reload();
  await openTab(page, 'Leads');
  await expect(rows(page).first()).toBeVisible();
  await expect(offlineBar(page)).toBeVisible({ timeout: 40_000 });
  await expect(rows(page).first()).toBeVisible();
});

test("on a shared phone, the next person finds nothing of the last one's, offline either", async ({ page, workspace, apiAs, signIn }) => {
  const api = await apiAs('counsellor');
  const lead = await addLead(api, { first_name: 'Confidential' });
  await signIn('counsellor', `leads/${lead.id}`);
  await wholeCaseloadSaved(page, api);
  const savedStores = () => page.evaluate(async () => (await indexedDB.databases()).filter(({ name }) => name.startsWith('saved-')));
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect.poll(savedStores).toEqual([]);

  await wholeCaseloadSaved(page, await signIn('newcomer'));
  await setServerSwitch(workspace, { offline: true });
  await page.goto(`/app/leads/${lead.id}`);
  await expect(shown(page, 'No connection')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Leads');
  await expect(shown(page, 'No leads yet. Add your first enquiry.')).toBeVisible();
  await expect(page.getByText('Confidential')).toHaveCount(0);
});
