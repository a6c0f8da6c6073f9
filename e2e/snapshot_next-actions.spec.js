import { addLead, addNote } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, shown } from './support/screens.js';

const CHANGED = 'The file has changed since this was made.';

test('a snapshot shows at once, makes a task in one tap, and says when the file has changed', async ({ page, context, apiAs, signIn }) => {
  const api = await apiAs('newcomer');
  const lead = await addLead(api, { level: 'bachelor' });
  const snapshotRequests = [];
  page.on('request', (request) => request.url().includes('/snapshot') && snapshotRequests.push(request));
  await signIn('newcomer', `leads/${lead.id}`);

  const card = page.getByTestId('snapshot');
  await expect(card).toContainText('Missing documents: passport, transcript, test score, statement of purpose.');
  await expect(card).toContainText('AI suggestion; verify before acting.');
  await expect(card).toContainText('Final decisions rest with institutions and authorities.');
  expect(snapshotRequests).toHaveLength(0);
  await expectAccessible(page);

  await button(card, 'Add task: Make first contact').dblclick();
  await expect(card).toContainText('In tasks');
  const taskTitles = async () => (await api.all(`/tasks?lead_id=${lead.id}`)).map(({ title }) => title);
  await expect.poll(taskTitles).toEqual(['Make first contact']);

  await button(card, 'Refresh').click();
  await expect(card).not.toContainText('Make first contact');
  await expect(card).not.toContainText(CHANGED);
  await addNote(api, lead);
  await expect(card).toContainText(CHANGED);
  await button(card, 'Refresh').click();
  await expect(card).not.toContainText(CHANGED);

  await context.setOffline(true);
  await expect(shown(page, 'Offline – showing saved data')).toBeVisible();
  await expect(button(card, 'Refresh')).toBeDisabled();
  expect(await taskTitles()).toEqual(['Make first contact']);
});
