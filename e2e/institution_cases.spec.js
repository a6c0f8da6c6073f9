import { formatPhone } from '#rules';
import { addApplication, addLead } from '../api/test/support/records.js';
import { offlineBar } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, shown } from './support/screens.js';

test("another institution's case is absent from the list, and its link says Not available", async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  await addApplication(api, await addLead(api, { first_name: 'Quillon', last_name: 'Ours' }));
  const rival = await addApplication(api, await addLead(api, { first_name: 'Quillon', last_name: 'Theirs' }), { at: 'Lakehaven' });
  await signIn('institution');
  await expect(shown(page, 'Quillon Ours')).toBeVisible();
  await expect(shown(page, 'Quillon Theirs')).toBeHidden();
  await page.getByRole('searchbox').fill('quillon');
  await expect(page.getByTestId('application')).toHaveText([/Quillon Ours/]);

  await page.goto(`/app/applications/${rival.id}`);
  await expect(shown(page, 'Not available', { exact: true })).toBeVisible();
  await expect(page.getByText('Theirs')).toHaveCount(0);
});

test('one request fills Home, and a case takes only a note and a stage update', async ({ page, context, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, { first_name: 'Priya', email: 'priya@example.com', level: 'master' });
  const { id } = await addApplication(api, lead, { stage: 'accepted' });
  await api.must.post(`/applications/${id}/requirements`, { title: 'Pay the deposit' });
  await addApplication(api, await addLead(api));
  const asked = new Set();
  page.on('request', (request) => /\/(applications|insights)/.test(request.url()) && asked.add(request.url()));
  await signIn('institution');

  await expect(page.getByTestId('application')).toHaveCount(5);
  await expect(shown(page, 'May 2028', { exact: true })).toBeVisible();
  expect(asked.size).toBe(1);
  await context.setOffline(true);
  await button(page, 'Accepted: 1').click();
  await expect(shown(page, 'No connection', { exact: true })).toBeVisible();
  await button(page, 'Show all cases').click();
  await expect(page.getByTestId('application')).toHaveCount(5);
  await context.setOffline(false);
  await expect(offlineBar(page)).toBeHidden();
  await button(page, 'Show all 6 cases').click();
  await expect(page.getByTestId('application')).toHaveCount(6);
  await button(page, 'Accepted: 1').click();
  await expect(page.getByTestId('application')).toHaveText([/Priya/]);
  await expectAccessible(page);

  await page.getByTestId('application').click();
  for (const text of [
    'priya@example.com',
    formatPhone(lead.phone),
    'Master',
    api.user.org_name,
    api.user.full_name,
    'MSc Physics',
    'Pay the deposit',
  ]) {
    await expect(shown(page, text, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('button')).toHaveText(['', 'Add', 'Change stage']);
  await expect(page.getByRole('checkbox')).toHaveCount(0);

  await button(page, 'Change stage').click();
  await page.getByRole('radio', { name: 'Visa stage' }).click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('stage-event').first()).toContainText('Visa stage');
  await button(page, 'Add a shared note').click();
  await field(page, 'Note').fill('The visa letter is on its way.');
  await button(page, 'Save').click();
  await expect(page.getByTestId('note')).toContainText('The visa letter is on its way.');
  await expect.poll(async () => (await api.all('/notifications')).map(({ kind }) => kind)).toEqual(['shared_note', 'stage_change']);
});

test('a note written with no signal is marked pending, and reaches the counsellor afterwards', async ({ page, context, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const { id } = await addApplication(api, await addLead(api));
  await signIn('institution', `applications/${id}`);
  await expect(shown(page, /reads what is written here/)).toBeVisible();
  await context.setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
  await button(page, 'Add a shared note').click();
  await field(page, 'Note').fill('Please send the transcript.');
  await button(page, 'Save').click();
  await expect(page.getByTestId('note')).toContainText('Pending');

  await context.setOffline(false);
  await expect(page.getByTestId('note')).not.toContainText('Pending');
  expect(await api.must.get(`/notes?application_id=${id}`)).toMatchObject([{ body: 'Please send the transcript.' }]);
});
