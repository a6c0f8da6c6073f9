import { addLead, addNote } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, shown, signInThroughScreens, tabBar } from './support/screens.js';

const PRIYA = { first_name: 'Priya', last_name: 'Nair', phone: '+447700900123' };
const RESUMED = 'Here is what you had entered. It is not saved yet.';

/** Opens the app anew, as after the phone ended it, once its writes have reached the disk. */
async function restart(page, path = '') {
  await page.waitForTimeout(500);
  await page.goto(`/app/${path}`);
  await tabBar(page, { includeHidden: true }).waitFor({ state: 'attached' });
}

test.beforeEach(({ page }) => page.on('dialog', (leaving) => leaving.accept()));

test('a half-typed lead is offered on Home after a restart, until it is saved or discarded', async ({ page, signIn }) => {
  const api = await signIn('newcomer', 'lead-form');
  await field(page, 'First name').fill('Priya');
  await field(page, 'Phone').fill('07700 900123');
  await restart(page, 'task-form');
  await field(page, 'Title').fill('Book the hall');
  await restart(page);

  await expect(button(page, 'Discard: New lead')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^New task/ }).click();
  await expect(field(page, 'Title')).toHaveValue('Book the hall');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await page.getByRole('button', { name: /^New lead/ }).click();
  await expect(shown(page, RESUMED)).toBeVisible();
  await button(page, 'Save').click();
  await expect(button(page, 'More actions')).toBeVisible();
  await expect.poll(() => api.all('/leads')).toMatchObject([{ first_name: 'Priya', phone: '+447700900123' }]);

  await restart(page);
  await expect(shown(page, 'Today’s tasks')).toBeVisible();
  await expect(shown(page, 'Not saved yet')).toHaveCount(0);
});

test('a note outlives a session that the server ended, and only its author gets it back', async ({ page, workspace, apiAs, signIn }) => {
  const lead = await addLead(await apiAs('newcomer'), PRIYA);
  const session = await signIn('newcomer', `note-form?lead_id=${lead.id}`);
  await field(page, 'Note').fill('Father decides on money.');
  await session.must.post('/auth/logout');
  await expect(page.getByRole('button', { name: /^Counsellor/ })).toBeVisible();

  const other = await signIn('colleague');
  await expect(shown(page, 'Today’s tasks')).toBeVisible();
  await expect(shown(page, 'Not saved yet')).toHaveCount(0);
  await other.must.post('/auth/logout');

  await signInThroughScreens(page, { email: 'newcomer@sample.test', password: workspace.password, portal: 'counsellor' });
  await page.getByRole('button', { name: /^New note Priya Nair/ }).click();
  await expect(field(page, 'Note')).toHaveValue('Father decides on money.');
});

test('a resumed edit still asks about a change made meanwhile', async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, { ...PRIYA, city: 'Leeds' });
  const note = await addNote(api, lead, { body: 'First' });
  await signIn('newcomer', `lead-form?id=${lead.id}`);
  await field(page, 'City').fill('York');
  await restart(page, `note-form?id=${note.id}`);
  await field(page, 'Note').fill('Mine');
  await api.must.patch(`/leads/${lead.id}`, { last_name: 'Menon' });
  await api.must.patch(`/notes/${note.id}`, { body: 'From the other phone' });

  await restart(page, `note-form?id=${note.id}`);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('From the other phone');

  await restart(page, `lead-form?id=${lead.id}`);
  await button(page, 'Save').click();
  await expect.poll(() => api.must.get(`/leads/${lead.id}`)).toMatchObject({ city: 'York', last_name: 'Menon' });
});

test('the outcome of a call is still asked for when the app was ended during it', async ({ page, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, PRIYA);
  // Stands in for the dialler.
  await page.addInitScript(() => void (HTMLAnchorElement.prototype.click = () => {}));
  await signIn('newcomer', `leads/${lead.id}`);
  await button(page, 'Call').click();
  await field(page, 'Details (optional)').fill('Sits IELTS in March.');
  await restart(page);

  await page.getByRole('dialog', { name: 'Call with Priya Nair' }).getByRole('radio', { name: 'Spoke' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Conversation logged')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect
    .poll(() => api.must.get(`/leads/${lead.id}`))
    .toMatchObject({ conversation: [{ body: 'Spoke with the student. Sits IELTS in March.' }] });

  await restart(page);
  await expect(shown(page, 'Today’s tasks')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
