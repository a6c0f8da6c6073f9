import { addLead } from '../api/test/support/records.js';
import { offlineBar, setServerSwitch, wholeCaseloadSaved } from './support/connection.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, shown, signInThroughScreens } from './support/screens.js';

const noteCard = (page, text) => page.getByTestId('note').filter({ hasText: text, visible: true });
const notesOnServer = async (api, lead) => (await api.all(`/notes?lead_id=${lead.id}`)).map(({ body }) => body).reverse();

async function addNote(page, text) {
  await button(page, 'Add note').click();
  await field(page, 'Note').fill(text);
  await button(page, 'Save').click();
  await expect(noteCard(page, text)).toBeVisible();
}

/** Opens the notes of a new lead of `newcomer`, once the phone has saved it. */
async function openNotes({ page, apiAs, signIn }) {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, { first_name: 'Asha' });
  await signIn('newcomer', `leads/${lead.id}?segment=notes`);
  await wholeCaseloadSaved(page, api);
  return { api, lead };
}

test('a note added in airplane mode is marked pending, and the mark clears once it has synced', async ({ page, context, apiAs, signIn }) => {
  const { api, lead } = await openNotes({ page, apiAs, signIn });
  await context.setOffline(true);
  await expect(offlineBar(page)).toBeVisible();
  await addNote(page, 'Wants a September start');
  await expect(noteCard(page, 'September')).toContainText('Pending');
  expect(await notesOnServer(api, lead)).toEqual([]);

  await context.setOffline(false);
  await expect(noteCard(page, 'September')).not.toContainText('Pending');
  await expect(offlineBar(page)).toBeHidden();
  expect(await notesOnServer(api, lead)).toEqual(['Wants a September start']);
});

test('a walk-in taken with no signal is still there after reopening the app, and arrives with its note', async ({ page, workspace, signIn }) => {
  const api = await signIn('newcomer', 'leads');
  await wholeCaseloadSaved(page, api);
  await setServerSwitch(workspace, { offline: true });
  await button(page, 'Add a lead').click();
  await field(page, 'First name').fill('Zoë');
  await field(page, 'Phone').fill('+447700900123');
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Notes' }).click();
  await addNote(page, 'Met at the fair');

  await page.waitForURL(/segment=notes/);
  await page.reload();
  await expect(noteCard(page, 'Met at the fair')).toContainText('Pending');
  await expect(shown(page, '2 changes waiting to be sent')).toBeVisible();
  await setServerSwitch(workspace, { offline: false });
  await expect(noteCard(page, 'Met at the fair')).not.toContainText('Pending');
  const leads = await api.all('/leads');
  expect(leads).toMatchObject([{ first_name: 'Zoë' }]);
  expect(await notesOnServer(api, leads[0])).toEqual(['Met at the fair']);
});

test('unsent work can be edited, and a refused item keeps its text and reason until it is discarded', async ({ page, context, apiAs, signIn }) => {
  const { api, lead } = await openNotes({ page, apiAs, signIn });
  await context.setOffline(true);
  await addNote(page, 'Wants Canda');
  await button(page, '1 change waiting to be sent').click();
  await button(page, 'Edit').click();
  await field(page, 'Text').fill('Wants Canada');
  await button(page, 'Save').click();

  await api.must.delete(`/leads/${lead.id}`);
  await context.setOffline(false);
  const item = page.getByTestId('unsent-item');
  await expect(item).toContainText(/Refused.*Asha.*Wants Canada.*This record was removed/);
  await expectAccessible(page);

  const retried = page.waitForResponse((response) => response.request().method() === 'POST');
  await button(item, 'Try again').click();
  expect((await retried).status()).toBe(410);
  await button(item, 'Discard').click();
  await button(page.getByRole('alertdialog').or(page.getByRole('dialog')), 'Discard').click();
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
});

test('signing out with unsent work asks first, and the work is sent at her next sign-in', async ({ page, context, workspace, apiAs, signIn }) => {
  const { api, lead } = await openNotes({ page, apiAs, signIn });
  await context.setOffline(true);
  await addNote(page, 'Left on the phone');
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 change has not been sent')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByRole('button', { name: /^Counsellor/ })).toBeVisible();

  await context.setOffline(false);
  expect(await notesOnServer(api, lead)).toEqual([]);
  await signInThroughScreens(page, { email: api.user.email, password: workspace.password, portal: 'counsellor' });
  await expect.poll(() => notesOnServer(api, lead)).toEqual(['Left on the phone']);
});

test('two tabs share one queue, which outlives them and sends each item once, in order', async ({ page, context, workspace, apiAs, signIn }) => {
  const { api } = await openNotes({ page, apiAs, signIn });
  async function openAnotherTab() {
    const tab = await context.newPage();
    await tab.goto(page.url());
    await signInThroughScreens(tab, { email: api.user.email, password: workspace.password, portal: 'counsellor' });
    await expect(button(tab, 'Add note')).toBeVisible();
    return tab;
  }
  const [second, third] = [await openAnotherTab(), await openAnotherTab()];
  await context.setOffline(true);
  await addNote(page, 'One');
  await addNote(third, 'Two');
  await addNote(second, 'Three');
  await third.close();
  await expect(shown(page, '3 changes waiting to be sent')).toBeVisible();

  const sent = [];
  context.on('request', (request) => request.method() === 'POST' && sent.push(request.postDataJSON().body));
  await context.setOffline(false);
  for (const tab of [page, second]) await expect(noteCard(tab, /One|Two|Three/).filter({ hasNotText: 'Pending' })).toHaveCount(3);
  expect(sent).toEqual(['One', 'Two', 'Three']);
});
