/** @jest-environment node */
import { diskText, eventually, setUpPhone, someLead } from '../support/phone';
import { clientOf } from '../support/standIn';

const phone = setUpPhone();
let admin;

beforeAll(async () => {
  admin = await phone.server.clientFor('admin', 'admin');
});

const current = () => phone.services.session.get();
/** How many values each store of saved data holds. */
const savedStores = () => [...globalThis.fakeDisk.stores].filter(([name]) => name.startsWith('saved-')).map(([, { values }]) => values.size);
const storedToken = () => JSON.parse(globalThis.fakeKeychain.get('org.admissions.session').password).token;

test.each([
  ['counsellor', 'admin', 'portal_mismatch'],
  ['pending', 'counsellor', 'inactive'],
])('a refused sign-in (%s at the %s portal) stores nothing', async (name, portal, code) => {
  await expect(phone.signIn(name, portal)).rejects.toMatchObject({ status: 403, code });
  expect([current().user, globalThis.fakeKeychain.size, diskText()]).toEqual([null, 0, '[["preferences",[]]]']);
});

test('a withdrawn permission shows in the user record, and takes the leads it gave off the phone', async () => {
  const lead = await (await phone.server.clientFor('counsellor')).post('/leads', someLead({ last_name: 'Borrowed' }));
  const { id } = await phone.signIn('senior');
  await eventually(() => expect(phone.saved.leads.has(lead.id)).toBe(true));
  await admin.patch(`/accounts/${id}`, { permissions: [] });
  await phone.services.refreshUser();
  expect(current().user.permissions).toEqual([]);
  await eventually(() => expect(diskText()).not.toContain('Borrowed'));
});

test('a download gets the session, and its refusal or a 401 is handled like any other', async () => {
  await phone.signIn('counsellor');
  async function fetchFile({ url, headers }) {
    const response = await fetch(url, { headers });
    const { code, error, data } = await response.json();
    if (!response.ok) throw Object.assign(new Error(error), { status: response.status, code });
    return data;
  }
  expect(await phone.services.download('/leads', { limit: 1, q: '' }, fetchFile)).toHaveLength(1);
  await expect(phone.services.download('/accounts', null, fetchFile)).rejects.toMatchObject({ status: 403, code: 'forbidden' });

  Object.assign(phone.link, { socketsAllowed: false, fate: ({ path }) => (path === '/leads' ? undefined : 'hang') }).cutSockets();
  await phone.expireSession();
  await expect(phone.services.download('/leads', null, fetchFile)).rejects.toMatchObject({ status: 401 });
  await eventually(() => expect(current().user).toBeNull());
});

test('deactivation signs the phone out by itself and clears it, but keeps the queue', async () => {
  const { id } = await phone.signIn('colleague');
  await eventually(() => expect(phone.saved.syncedAsOf).toBeGreaterThan(0));
  phone.link.fate = ({ method }) => (method === 'POST' ? 'serverError' : undefined);
  await phone.writes.createLead(someLead({ last_name: 'Unsent' }));
  await admin.patch(`/accounts/${id}`, { status: 'deactivated' });
  await eventually(() => expect(current().user).toBeNull());
  await eventually(() => expect(savedStores()).toEqual([0]));
  await phone.restart();
  expect(savedStores()).toEqual([]);
  expect(diskText()).toContain('Unsent');
});

test('a draft outlives the session, unless its save ends after the session did', async () => {
  await phone.signIn('counsellor');
  const { drafts } = current().account;
  await drafts.keep('open', { values: { body: 'Still typing' } });
  await drafts.keep('saving', { values: { body: 'On its way' } });
  await phone.services.signOut();
  await drafts.drop('saving');

  await phone.signIn('counsellor');
  expect(Object.keys(current().account.drafts.all.get())).toEqual(['open']);
});

test('deleting the account discards unsent work and drafts, and signs out', async () => {
  await phone.signIn('newcomer');
  phone.link.fate = ({ method }) => (method === 'POST' ? 'serverError' : undefined);
  await phone.writes.createLead(someLead({ last_name: 'Unsent' }));
  await current().account.drafts.keep('note', { values: { body: 'Unsent draft' } });
  await phone.services.deleteAccount();
  expect(current().user).toBeNull();
  expect(diskText()).not.toContain('Unsent');
});

test('a sign-out with no signal reaches the server later, after a restart too, and the token is then forgotten', async () => {
  await phone.signIn('counsellor');
  const token = storedToken();
  const holder = clientOf(phone.server.url, token);
  phone.goOffline();
  await phone.services.signOut();
  await phone.restart();
  expect(current().user).toBeNull();
  await holder.get('/me');

  phone.goOnline();
  await eventually(() => expect(JSON.stringify([...globalThis.fakeKeychain])).not.toContain(token));
  await expect(holder.get('/me')).rejects.toThrow('signed_out');
});

test('a sign-out that was cut short is finished at the next start', async () => {
  await phone.signIn('counsellor');
  await eventually(() => expect(phone.saved.syncedAsOf).toBeGreaterThan(0));
  globalThis.fakeKeychain.delete('org.admissions.session');
  await phone.restart();
  expect(savedStores()).toEqual([]);
});

test('a window reopened in the same process waits for the session, and never sees the closed account', async () => {
  const { id } = await phone.signIn('counsellor');
  await phone.services.startSession()();
  expect(current()).toMatchObject({ ready: false, account: null });

  const stop = phone.services.startSession();
  await eventually(() => expect(current().ready).toBe(true));
  expect((await phone.account.request({ path: '/me' })).data.id).toBe(id);
  await stop();
});
