import { eventually, inHours, setUpPhone } from '../support/phone';

const phone = setUpPhone();
let app;

/** Opens the whole app on the phone's current services. `before` runs first, as what the system did while the app was closed. */
async function openApp(before) {
  // Required here, after the phone's last restart, so that they share its modules.
  const { createElement } = require('react');
  const { render } = require('@testing-library/react-native/pure');
  const { system } = require('@notifee/react-native');
  const { App } = require('../../src/App');
  before?.(system);
  app = await render(createElement(App));
  // Updates come from a real server, at times of its own.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return system;
}

async function taskWithReminder(name, title) {
  const client = await phone.server.clientFor(name);
  return client.post('/tasks', { title, due_at: inHours(2), remind_at: inHours(1) });
}

const scheduledTitles = (system) => system.scheduled().map(({ notification }) => notification.title);

// Loading every screen from a cold cache is slow.
jest.setTimeout(180_000);

afterEach(async () => {
  await app.unmount();
  require('../../src/services/queries').queryClient.clear();
});

test('a tap that starts the app opens its task', async () => {
  const task = await taskWithReminder('colleague', 'Chase the bank letter');
  await phone.signIn('colleague');
  await phone.restart();
  await openApp((system) => system.tap({ id: 'tapped', data: { record_type: 'task', record_id: task.id } }));
  await eventually(() => app.getByRole('heading', { name: 'Chase the bank letter' }));
});

test("on a shared phone, none of A's reminders is left for B, who then goes offline", async () => {
  await taskWithReminder('newcomer', "A's follow-up");
  await phone.signIn('newcomer');
  const system = await openApp();
  await eventually(() => expect(scheduledTitles(system)).toEqual(["A's follow-up"]));

  await phone.services.signOut();
  expect(scheduledTitles(system)).toEqual([]);

  await phone.signIn('senior');
  phone.goOffline();
  await phone.writes.createTask({ title: "B's follow-up", due_at: inHours(2), remind_at: inHours(1) });
  await eventually(() => expect(scheduledTitles(system)).toContain("B's follow-up"));
  expect(scheduledTitles(system)).not.toContain("A's follow-up");
});
