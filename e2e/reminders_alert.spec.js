import { expect, test } from './support/fixtures.js';
import { button, expectAccessible, field, openTab, shown } from './support/screens.js';

const MINUTE = 60_000;
const KOLKATA = 330 * MINUTE;
const TITLE = 'Call about the IELTS date';

const banner = (page) => page.getByRole('alert').filter({ has: button(page, 'Dismiss alert') });
const onScreen = (page) => page.evaluate(() => window.notifications.filter(({ closed }) => !closed).map(({ title }) => title));

/** No test can click the desktop's notifications, so the page gets a stand-in that starts unasked and gives `answer`. */
function fakeNotifications(page, answer) {
  return page.addInitScript((given) => {
    window.notifications = [];
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = given);
      constructor(title) {
        window.notifications.push(Object.assign(this, { title }));
      }
      close() {
        this.closed = true;
      }
    };
  }, answer);
}

async function fillTaskWithReminder(page) {
  const at = Math.ceil(Date.now() / MINUTE + 2) * MINUTE;
  await button(page, 'Add task').click();
  await field(page, 'Title').fill(TITLE);
  await field(page, 'Reminder').fill(new Date(at + KOLKATA).toISOString().slice(0, 16));
  return at;
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(shown(page, 'Task added for')).toBeVisible();
}

async function expectTaskOpen(page) {
  await expect(page).toHaveURL(/\/app\/tasks\/[\da-f-]{36}$/);
  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
}

test.beforeEach(({ page }) => page.clock.install());

test('a reminder two minutes ahead fires once, and tapping it opens the task', async ({ page, signIn, apiAs, workspace }) => {
  await fakeNotifications(page, 'granted');
  const me = await signIn('newcomer', 'tasks');
  expect(await page.evaluate(() => Notification.permission)).toBe('default');
  const at = await fillTaskWithReminder(page);
  await save(page);
  expect(await onScreen(page)).toEqual([]);

  await page.clock.fastForward(3 * MINUTE);
  await expect.poll(() => onScreen(page)).toEqual([TITLE]);

  // The server raises that reminder too, and then news of another kind. Only the news may alert.
  workspace.setClock(at);
  await expect(async () => {
    await workspace.runJobs();
    expect((await me.get('/notifications')).data).toMatchObject([{ kind: 'reminder' }]);
  }).toPass();
  await (await apiAs('admin')).post('/leads', { first_name: 'Invented', email: 'invented@example.org', owner_id: me.id });
  await expect.poll(() => onScreen(page)).toEqual([TITLE, expect.stringContaining('Invented')]);

  await page.evaluate(() => window.notifications[0].onclick());
  await expectTaskOpen(page);
  await page.evaluate(() => window.notifications[1].onclick());
  await expect(page.getByRole('heading', { name: 'Invented', level: 1 })).toBeVisible();
});

test('with notifications refused and no signal, a banner rings a queued task and opens it', async ({ page, context, signIn }) => {
  await fakeNotifications(page, 'denied');
  await signIn('newcomer', 'tasks');
  await expect(shown(page, 'Nothing due today')).toBeVisible();
  await context.setOffline(true);
  await fillTaskWithReminder(page);
  await expect(shown(page, 'will show as a banner here')).toBeVisible();
  await save(page);

  await page.clock.fastForward(3 * MINUTE);
  await expect(banner(page)).toContainText(TITLE);
  await expectAccessible(page);
  await banner(page).getByRole('button', { name: TITLE }).click();
  await expectTaskOpen(page);
  await expect(banner(page)).toBeHidden();
});

test('signing out takes a reminder off the screen', async ({ page, signIn }) => {
  await fakeNotifications(page, 'granted');
  await signIn('newcomer', 'tasks');
  await fillTaskWithReminder(page);
  await save(page);
  await page.clock.fastForward(3 * MINUTE);
  await expect.poll(() => onScreen(page)).toEqual([TITLE]);

  await openTab(page, 'Settings');
  await button(page, 'Sign out').click();
  await expect.poll(() => onScreen(page)).toEqual([]);
});
