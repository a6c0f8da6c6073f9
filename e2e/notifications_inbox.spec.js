import { addApplication, addLead, addTask } from '../api/test/support/records.js';
import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, openTab, shown, tabBar } from './support/screens.js';

const item = (page, text) => page.getByTestId('notification').filter({ hasText: text }).getByRole('button');
const bell = (page) => tabBar(page).getByRole('tab', { name: 'Notifications' });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('notifications arrive live, count on the bell and open their records', async ({ page, apiAs, signIn }) => {
  const [admin, institution] = [await apiAs('admin'), await apiAs('institution')];
  const own = await apiAs('newcomer');
  // With alerts off, no banner covers the screens. The inbox fills all the same.
  await own.must.patch('/me', { push_enabled: false });
  await signIn('newcomer', 'notifications');
  await expect(shown(page, 'No notifications yet')).toBeVisible();

  const lead = await addLead(admin, { first_name: 'Priya', owner_id: own.id });
  await addTask(admin, lead, { title: 'Send the offer' });
  const application = await addApplication(own, lead);
  await institution.must.post('/notes', { application_id: application.id, body: 'We need the transcript.' });
  await expect(bell(page)).toHaveAccessibleName('Notifications, 3 unread');
  await expectAccessible(page);

  await item(page, 'New task for Priya').click();
  await expect(heading(page, 'Send the offer')).toBeVisible();
  await button(page, 'Back').click();
  await item(page, 'New note on Priya').click();
  await expect(page).toHaveURL(new RegExp(`applications/${application.id}`));
  await expect(shown(page, 'We need the transcript.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(bell(page)).toHaveAccessibleName('Notifications, 1 unread');

  await button(page, 'Mark all read').click();
  await expect(bell(page)).toHaveAccessibleName('Notifications');
  await item(page, 'Priya was assigned to you').click();
  await expect(heading(page, 'Priya')).toBeVisible();
});

test('a notification says when its record was removed or is out of reach, and a bulk assignment opens Leads', async ({ page, workspace, signIn }) => {
  const { manager, colleague, senior } = await workspace.signInAll('manager', 'colleague', 'senior');
  const assign = (first_name, owner) => addLead(manager, { first_name, owner_id: owner.id });
  const reassign = (leads, owner) => manager.must.post('/leads/reassign', { owner_id: owner.id, lead_ids: leads.map(({ id }) => id) });
  await reassign([await assign('Moved', colleague)], senior);
  const removed = await assign('Removed', colleague);
  await manager.must.delete(`/leads/${removed.id}`);
  await reassign([await assign('Asha', senior), await assign('Ravi', senior)], colleague);
  await signIn('colleague');
  await openTab(page, 'Notifications');

  await item(page, 'no longer available to you').click();
  await expect(shown(page, 'Not available')).toBeVisible();
  await expect(page.getByText(/^Moved was/)).toHaveCount(0);
  await button(page, 'Back').click();
  await item(page, 'Removed was assigned to you').click();
  await expect(shown(page, 'This record was removed')).toBeVisible();
  await button(page, 'Back').click();
  await item(page, /2 leads/).click();
  await expect(tabBar(page).getByRole('tab', { name: 'Leads', selected: true })).toBeVisible();
});
