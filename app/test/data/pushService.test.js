/** @jest-environment node */
import { POLL_EVERY_MS } from '../../src/services/live/PushService';
import { eventually, inHours, setUpPhone, someLead } from '../support/phone';

const phone = setUpPhone();
let api, manager, messages, poll;

beforeAll(async () => {
  [api, manager] = [await phone.server.clientFor('colleague'), await phone.server.clientFor('manager', 'admin')];
});

const ofType = (type) => messages.filter((message) => message.type === type);
const polls = () => phone.link.log.filter(({ path }) => path === '/notifications');

async function listen() {
  const intervals = jest.spyOn(globalThis, 'setInterval');
  await phone.signIn('colleague');
  [poll] = intervals.mock.calls.find(([, ms]) => ms === POLL_EVERY_MS);
  intervals.mockRestore();
  messages = [];
  phone.account.push.onMessage((message) => messages.push(message));
  await eventually(() => expect(polls()).not.toEqual([]));
}

/** An admin's task on her lead raises a notification for her. */
async function raiseNotification() {
  const lead = await api.post('/leads', someLead());
  await manager.post('/tasks', { lead_id: lead.id, title: 'Call', due_at: inHours(1) });
  return { lead, id: (await api.get('/notifications'))[0].id };
}

test('the socket brings changes to her leads and her notifications, and nothing of other leads', async () => {
  await listen();
  await eventually(() => expect(ofType('gap')).not.toEqual([]));
  const hidden = await (await phone.server.clientFor('counsellor')).post('/leads', someLead());
  const { lead, id } = await raiseNotification();
  await eventually(() => expect(ofType('notification')).toEqual([{ type: 'notification', id }]));
  expect(ofType('lead')).toContainEqual({ type: 'lead', lead_id: lead.id });
  expect(JSON.stringify(messages)).not.toContain(hidden.id);
});

test('with no socket it polls, tells only what is new, and does not repeat it once the socket is back', async () => {
  await raiseNotification();
  phone.link.socketsAllowed = false;
  await listen();
  const { id } = await raiseNotification();
  poll();
  await eventually(() => expect(ofType('notification')).toEqual([{ type: 'notification', id }]));
  expect(polls().at(-1).url).toContain('since=');

  const pollsSoFar = polls().length;
  phone.link.socketsAllowed = true;
  await eventually(() => expect([phone.link.openSockets(), polls().length > pollsSoFar]).toEqual([1, true]));
  const next = await raiseNotification();
  await eventually(() => expect(ofType('notification').map((message) => message.id)).toEqual([id, next.id]));
});

test('a changed permission reaches the open app through the socket', async () => {
  const admin = await phone.server.clientFor('admin', 'admin');
  await listen();
  await eventually(() => expect(phone.link.log.map(({ path }) => path)).toContain('/me'));
  await admin.patch(`/accounts/${api.user.id}`, { permissions: ['import_leads'] });
  await eventually(() => expect(phone.services.session.get().user.permissions).toEqual(['import_leads']));
  expect(ofType('account')).toHaveLength(1);
});

test('a session ended on the server closes the socket and signs the app out', async () => {
  await listen();
  await eventually(() => expect(ofType('gap')).not.toEqual([]));
  await phone.expireSession();
  await eventually(() => expect(phone.services.session.get().user).toBeNull());
  await eventually(() => expect(phone.link.openSockets()).toBe(0));
});
