/** @jest-environment node */
import { findLeads } from '../../src/services/caseload/views';
import { diskText, eventually, inHours, setUpPhone, someLead } from '../support/phone';

const phone = setUpPhone();
let api, admin;

beforeAll(async () => {
  [api, admin] = [await phone.server.clientFor('counsellor'), await phone.server.clientFor('admin', 'admin')];
});

async function signInAndSync(name = 'counsellor') {
  await phone.signIn(name);
  await eventually(() => expect(phone.saved.syncedAsOf).toBeGreaterThan(0));
}

const ids = (records) => [...records].map(({ id }) => id);
const filesAskedFor = () =>
  phone.link.log.filter(({ path }) => path === '/sync/files').flatMap(({ url }) => new URL(url, phone.link.url).searchParams.get('ids').split(','));

test('the whole caseload but lost leads is saved, and reopens offline with no request', async () => {
  await signInAndSync();
  phone.goOffline();
  await phone.restart();

  const kept = (await api.all('/leads')).filter(({ status }) => status !== 'lost');
  expect(phone.services.session.get().user).toEqual(api.user);
  expect(ids(phone.saved.leads.values()).sort()).toEqual(ids(kept).sort());
  expect(phone.account.caseload.openFiles.get().size).toBe(0);
  await phone.account.caseload.openFile(kept[0].id);
  expect(phone.account.caseload.openFiles.get().get(kept[0].id)).toEqual(await api.get(`/leads/${kept[0].id}`));
});

test('search, filters and sorting give the same leads in the same order as the server', async () => {
  await api.post('/leads', { first_name: 'José', last_name: 'Pérez', phone: '+919876543210', city: 'São Paulo' });
  await signInAndSync();
  const searches = ['perez', ' Pérez  jose ', '98765-43210', '09876543210', '43210', 'a'].map((q) => ({ q }));
  const others = [
    { city: 'sao paulo' },
    { status: 'qualified' },
    { priority: true },
    ...['activity', 'score', 'name', 'created'].map((sort) => ({ sort })),
  ];
  for (const filters of [...searches, ...others]) {
    const online = (await api.all(`/leads?${new URLSearchParams(filters)}`)).filter(({ status }) => status !== 'lost');
    expect(online.length).toBeGreaterThan(0);
    expect([filters, ids(findLeads(phone.saved.leads, filters, Date.now()))]).toEqual([filters, ids(online)]);
  }
});

test('saved scores lapse with the clock', async () => {
  await signInAndSync();
  expect(findLeads(phone.saved.leads, { priority: true }, Date.now())).not.toEqual([]);
  expect(findLeads(phone.saved.leads, { priority: true }, inHours(15 * 24))).toEqual([]);
});

test('a later sync fetches only the files that changed, and drops a deleted one from the disk', async () => {
  const [changed, deleted] = [await api.post('/leads', someLead()), await api.post('/leads', someLead({ last_name: 'Vanishing' }))];
  await api.post('/tasks', { lead_id: deleted.id, title: 'Call', due_at: inHours(2) });
  await signInAndSync();
  expect(diskText()).toContain('Vanishing');
  phone.goOffline();
  await api.post('/notes', { lead_id: changed.id, body: 'From another device' });
  await api.delete(`/leads/${deleted.id}`);
  phone.link.log = [];
  phone.goOnline();

  await eventually(() => expect(diskText()).toContain('From another device'));
  expect(filesAskedFor()).toEqual([changed.id]);
  expect(diskText()).not.toContain('Vanishing');
});

test('a sent write stays in the saved file although the signal goes before the next sync', async () => {
  const lead = await api.post('/leads', someLead());
  await signInAndSync();
  phone.link.fate = ({ path }) => (path.startsWith('/sync') ? 'serverError' : undefined);
  await phone.writes.createNote({ lead_id: lead.id, body: 'Just in time' });
  const task = await phone.writes.createTask({ lead_id: lead.id, title: 'Call', due_at: inHours(2) });
  await phone.drain();
  phone.goOffline();
  await phone.restart();
  await phone.account.caseload.openFile(lead.id);
  expect(phone.account.caseload.openFiles.get().get(lead.id)).toMatchObject({
    notes: [{ body: 'Just in time' }],
    tasks: [{ id: task.id }],
    counts: { notes: 1 },
  });
  expect(phone.saved.tasks.has(task.id)).toBe(true);
});

test("an admin's phone builds no caseload", async () => {
  await phone.signIn('admin', 'admin');
  const lead = await admin.post('/leads', someLead({ owner_id: api.user.id, last_name: 'Unsaved' }));
  await phone.services.sendWrite({ method: 'PATCH', path: `/leads/${lead.id}`, body: { city: 'Pune' } });
  await phone.account.caseload.settled();
  expect(diskText()).not.toContain('Unsaved');
});

test('stores are encrypted under keys from the keychain, and the token is only there', async () => {
  await signInAndSync();
  const secrets = [...globalThis.fakeKeychain.values()].map(({ password }) => password);
  const stores = [...globalThis.fakeDisk.stores].filter(([name]) => name !== 'preferences');
  expect(stores).toHaveLength(3);
  for (const [, { encryptionKey }] of stores) {
    expect(encryptionKey).toHaveLength(32);
    expect(secrets.some((secret) => secret.includes(JSON.stringify(encryptionKey)))).toBe(true);
  }
  expect(diskText()).not.toContain(phone.link.log.at(-1).token);
});

test('a reinstalled app does not pick up the session that the keychain kept', async () => {
  await phone.signIn('counsellor');
  globalThis.fakeDisk.stores.clear();
  await phone.restart();
  expect(phone.services.session.get().user).toBeNull();
});

test('a wiped keychain means signing in again, not a phone that cannot', async () => {
  await phone.signIn('counsellor');
  globalThis.fakeKeychain.clear();
  await phone.restart();
  expect(phone.services.session.get().user).toBeNull();
  await signInAndSync();
  expect(phone.saved.leads.size).toBeGreaterThan(0);
});

test.each([
  ['signing out with no signal', () => (phone.goOffline(), phone.services.signOut())],
  ['a 401', () => phone.expireSession().then(phone.services.refreshUser)],
])('%s leaves nothing of the account on a shared phone', async (_name, endSession) => {
  await signInAndSync();
  const [lead] = phone.saved.leads.values();
  phone.account.recent.open({ record_type: 'lead', record_id: lead.id, title: lead.first_name });
  const cleanUp = jest.fn();
  phone.services.onSignOut(cleanUp);

  await endSession();
  await eventually(() => expect(cleanUp).toHaveBeenCalledTimes(1));
  expect(diskText()).not.toContain(lead.id);
  await eventually(() => expect(phone.link.openSockets()).toBe(0));

  phone.goOnline();
  const keysOfUnsentWork = ['drafts', 'outbox'].map((store) => `org.admissions.${store}-${api.user.id}`);
  await eventually(() => expect([...globalThis.fakeKeychain.keys()].sort()).toEqual(keysOfUnsentWork));
  await signInAndSync('newcomer');
  expect([phone.saved.leads.size, phone.saved.tasks.size, phone.account.recent.items.get()]).toEqual([0, 0, []]);
});

test('recent items keep the last 20, newest first and once each, across a restart', async () => {
  await phone.signIn('counsellor');
  const open = (number) => phone.account.recent.open({ record_type: 'lead', record_id: `id${number}`, title: `Student ${number}` });
  [...Array(25).keys(), 10].forEach(open);
  phone.account.recent.drop('lead', 'id24');
  await phone.restart();
  const items = phone.account.recent.items.get();
  expect(items).toHaveLength(19);
  expect(items.slice(0, 3).map(({ record_id }) => record_id)).toEqual(['id10', 'id23', 'id22']);
});

describe('recent items', () => {
  const titles = () => phone.account.recent.items.get().map(({ title }) => title);
  const open = (record_type, { id }, title) => phone.account.recent.open({ record_type, record_id: id, title });

  async function handOver({ id }) {
    const { user } = await phone.server.clientFor('colleague');
    await admin.post('/leads/reassign', { lead_ids: [id], owner_id: user.id });
  }

  test('a student who is handed over goes with her saved file, and so does her task, even if the signal then fails', async () => {
    const lead = await api.post('/leads', someLead());
    const task = await api.post('/tasks', { lead_id: lead.id, title: 'Call', due_at: inHours(2) });
    await signInAndSync();
    open('lead', lead, 'Handed over');
    open('task', task, 'Her task');
    const asked = [];
    phone.link.fate = ({ path }) => (asked.push(path), path === '/sync/manifest' ? undefined : 'serverError');
    await handOver(lead);
    await phone.restart();
    await eventually(() => expect(asked).toContain(`/leads/${lead.id}`));
    expect([phone.saved.leads.has(lead.id), phone.saved.tasks.has(task.id), titles()]).toEqual([false, false, []]);

    phone.goOnline();
    await phone.restart();
    await eventually(() => expect(diskText()).not.toMatch(/Handed over|Her task/));
  });

  test('a lost, a deleted and an unsent lead stay, until the lost one is handed over', async () => {
    const [lost, deleted] = [await api.post('/leads', someLead()), await api.post('/leads', someLead())];
    await signInAndSync();
    phone.goOffline();
    open('lead', lost, 'Lost');
    open('lead', deleted, 'Deleted');
    open('lead', await phone.writes.createLead(someLead()), 'Unsent');
    await api.post(`/leads/${lost.id}/status`, { status: 'lost' });
    await api.delete(`/leads/${deleted.id}`);
    phone.goOnline(({ method }) => (method === 'POST' ? 'rateLimit' : undefined));
    await phone.restart();
    await eventually(() => expect([phone.saved.leads.has(lost.id), titles()]).toEqual([false, ['Unsent', 'Deleted', 'Lost']]));

    await handOver(lost);
    await phone.restart();
    await eventually(() => expect(titles()).toEqual(['Unsent', 'Deleted']));
  });
});
