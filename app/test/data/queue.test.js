/** @jest-environment node */
import { VERDICT_WAIT_MS } from '../../src/services/outbox/outbox';
import { diskText, eventually, inHours, setUpPhone, someLead } from '../support/phone';

const phone = setUpPhone();
let api, lead;

beforeAll(async () => {
  api = await phone.server.clientFor('colleague');
});

beforeEach(async () => {
  lead = await api.post('/leads', someLead());
  await phone.signIn('colleague');
});

const note = (body, { id } = lead) => phone.writes.createNote({ lead_id: id, body });
const notesOnServer = async ({ id } = lead) => (await api.all(`/notes?lead_id=${id}`)).map(({ body }) => body).reverse();
const isWrite = ({ method }) => method !== 'GET';
const firstWrites = (count, fate) => (request) => (isWrite(request) && count-- > 0 ? fate : undefined);

async function noteFromDraft(body) {
  const { drafts } = phone.account;
  const draft = { drop: () => drafts.drop('note'), restore: () => drafts.keep('note', { body }) };
  await draft.restore();
  return phone.writes.createNote({ lead_id: lead.id, body }, draft);
}

describe('saving', () => {
  test('a write is on disk, marked pending, by the time it resolves', async () => {
    phone.goOffline();
    expect(await note('Met at the fair')).toMatchObject({ body: 'Met at the fair', author_id: api.user.id, pending: true });
    expect(diskText()).toContain('Met at the fair');
  });

  test('a write that the disk cannot take is an error, so the form keeps it', async () => {
    phone.goOffline();
    globalThis.fakeDisk.full = true;
    await expect(note('No room')).rejects.toMatchObject({ code: 'not_stored' });
    globalThis.fakeDisk.full = false;
    expect(phone.queue).toEqual([]);
  });

  test('the app still opens on its saved data and queue when the disk is full', async () => {
    phone.goOffline();
    await note('Before it filled');
    globalThis.fakeDisk.full = true;
    await phone.restart();
    globalThis.fakeDisk.full = false;
    expect(phone.queue).toMatchObject([{ body: { body: 'Before it filled' } }]);
  });

  test("mistakes are told offline, by the server's rules, and phones are made whole", async () => {
    phone.goOffline();
    await expect(phone.writes.createLead({ first_name: 'Asha', phone: '12345' })).rejects.toMatchObject({ fields: { phone: expect.any(String) } });
    await expect(phone.writes.createTask({ title: 'Call', due_at: inHours(1), remind_at: inHours(-1) })).rejects.toHaveProperty('fields.remind_at');
    expect(phone.queue).toEqual([]);
    expect(await phone.writes.createLead({ first_name: 'Asha', phone: '098765 43210' })).toMatchObject({ phone: '+919876543210', status: 'new' });
  });

  test('a prompt refusal goes back to the form and its draft, and leaves nothing queued', async () => {
    await api.delete(`/leads/${lead.id}`);
    // The form's wait never runs out here, however slow the machine.
    const setTimer = setTimeout;
    const timers = jest.spyOn(globalThis, 'setTimeout').mockImplementation((action, ms) => setTimer(action, ms === VERDICT_WAIT_MS ? 40_000 : ms));
    await expect(noteFromDraft('Too late')).rejects.toMatchObject({ status: 410, code: 'removed' });
    timers.mockRestore();
    await phone.restart();
    expect([phone.queue, phone.account.drafts.get('note').body]).toEqual([[], 'Too late']);
  });

  test('an app that ends while the form waits for the server has the write queued, and no draft of it', async () => {
    const requested = new Promise((resolve) => {
      phone.link.fate = (request) => (isWrite(request) ? (resolve(), 'hang') : undefined);
    });
    noteFromDraft('Only once');
    await requested;
    await phone.restart();
    expect([phone.queue.length, phone.account.drafts.get('note')]).toEqual([1, undefined]);
  });

  test('a link that never answers does not hold the form', async () => {
    phone.link.fate = firstWrites(1, 'hang');
    expect(await note('Into the void')).toMatchObject({ pending: true });
    expect(phone.queue).toHaveLength(1);
  });
});

describe('replaying', () => {
  test('a note whose reply is lost and that is sent three more times is one note', async () => {
    phone.link.fate = firstWrites(3, 'dropReply');
    await note('Only once');
    await phone.drain();
    expect(phone.link.log.filter(({ path }) => path === '/notes').map(({ status }) => status)).toEqual([201, 200, 200, 200]);
    expect(await notesOnServer()).toEqual(['Only once']);
  });

  test('a completion whose reply was lost does not undo a later reopening', async () => {
    const task = await api.post('/tasks', { title: 'Chase the bank', due_at: inHours(2) });
    phone.link.fate = (request) => (isWrite(request) ? 'dropReply' : undefined);
    await phone.writes.setTaskDone(task.id, true);
    await eventually(async () => expect((await api.get(`/tasks/${task.id}`)).done).toBe(true));
    await api.patch(`/tasks/${task.id}`, { done: false });
    phone.goOnline();
    await phone.drain();
    expect((await api.get(`/tasks/${task.id}`)).done).toBe(false);
  });

  test.each(['serverError', 'rateLimit', 'wifiSignInPage', 'proxyNotFound'])('%s is retried by itself, and holds its place', async (mishap) => {
    phone.goOffline();
    await note('First');
    await note('Second');
    phone.goOnline(firstWrites(1, mishap));
    await eventually(() => expect(phone.queue).toEqual([]));
    expect(await notesOnServer()).toEqual(['First', 'Second']);
  });

  test.each(['serverError', 'proxyNotFound'])('an item that always meets %s holds up only its own student, and loses nothing', async (mishap) => {
    const other = await api.post('/leads', someLead());
    const [institution] = await api.get('/institutions');
    const application = await api.post('/applications', { lead_id: lead.id, institution_id: institution.id });
    await eventually(() => expect(phone.account.caseload.holds(application.id)).toBe(true));
    phone.goOffline();
    await note('Stuck');
    await phone.writes.createNote({ application_id: application.id, body: 'On her case' });
    await note('Unrelated', other);
    await note('Behind it');

    phone.goOnline(({ body }) => (body?.body === 'Stuck' ? mishap : undefined));
    await phone.drain(3);
    expect([await notesOnServer(), await notesOnServer(other)]).toEqual([[], ['Unrelated']]);
    phone.goOnline();
    await eventually(() => expect(phone.queue).toEqual([]));
    expect(await notesOnServer()).toEqual(['Stuck', 'On her case', 'Behind it']);
  });

  test('a new lead with a note and a task survives a restart and arrives whole', async () => {
    phone.goOffline();
    const walkIn = await phone.writes.createLead(someLead());
    await note('Wants Canada', walkIn);
    const task = await phone.writes.createTask({ lead_id: walkIn.id, title: 'Send brochure', due_at: new Date(inHours(5)) });
    await phone.writes.setTaskDone(task.id, true);
    await phone.restart();
    phone.goOnline();
    await phone.drain();
    expect(await api.get(`/leads/${walkIn.id}`)).toMatchObject({
      notes: [{ body: 'Wants Canada' }],
      tasks: [{ title: 'Send brochure', done: true }],
    });
  });

  test('hours later, a lapsed reminder is dropped, a refused note is kept with its reason, and the rest is sent', async () => {
    const doomed = await api.post('/leads', someLead());
    phone.goOffline();
    jest.useFakeTimers({
      now: new Date(inHours(-8)),
      advanceTimers: true,
      doNotFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'nextTick', 'performance', 'queueMicrotask'],
    });
    const task = await phone.writes.createTask({ title: 'Ring the bank', due_at: inHours(2), remind_at: inHours(1) });
    const entry = await phone.writes.createConversationEntry({ lead_id: lead.id, channel: 'call', direction: 'in', body: 'Rang us' });
    await note('About a deleted lead', doomed);
    await note('A good note');
    jest.useRealTimers();
    await api.delete(`/leads/${doomed.id}`);

    phone.goOnline();
    await phone.drain(1);
    expect(await api.get(`/tasks/${task.id}`)).toMatchObject({ title: 'Ring the bank', remind_at: null });
    expect((await api.get(`/leads/${lead.id}`)).conversation).toMatchObject([{ at: entry.at }]);
    expect(await notesOnServer()).toEqual(['A good note']);
    await phone.restart();
    expect(phone.queue).toMatchObject([{ body: { body: 'About a deleted lead' }, refusal: { message: 'This record was removed' } }]);
  });

  test('an item of a format that this app does not know stays on disk, unsent', async () => {
    const [, { values }] = [...globalThis.fakeDisk.stores].find(([name]) => name.startsWith('outbox-'));
    values.set('item:future', JSON.stringify({ version: 2, id: 'future' }));
    await phone.restart();
    await note('Of today');
    await phone.drain();
    expect([...values.keys()]).toEqual(['item:future']);
  });
});

describe('a refused lead', () => {
  let walkIn;

  beforeEach(async () => {
    phone.goOffline();
    const { user } = await phone.server.clientFor('senior');
    walkIn = await phone.writes.createLead(someLead({ owner_id: user.id }));
    const task = await phone.writes.createTask({ lead_id: walkIn.id, title: 'Held', due_at: inHours(1) });
    await phone.writes.setTaskDone(task.id, true);
    await note('Unrelated');
    phone.goOnline();
    await phone.drain(3);
  });

  test('holds up only what depends on it, which follows once it is mended', async () => {
    expect(phone.queue.map(({ refusal }) => refusal?.code)).toEqual(['forbidden', undefined, undefined]);
    expect(await notesOnServer()).toEqual(['Unrelated']);
    await phone.writes.editUnsent(phone.queue[0], { owner_id: api.user.id });
    await phone.drain();
    expect((await api.get(`/leads/${walkIn.id}`)).tasks).toMatchObject([{ title: 'Held', done: true }]);
  });

  test('takes what depends on it along when discarded', async () => {
    await phone.account.outbox.discard(phone.queue[0].id);
    await phone.restart();
    expect(phone.queue).toEqual([]);
  });
});

test('an item that may have arrived cannot be edited, since the server would keep the original', async () => {
  phone.link.fate = (request) => (isWrite(request) ? 'dropReply' : undefined);
  await note('As first written');
  await eventually(() => expect(phone.queue[0].attempted).toBe(true));
  await expect(phone.writes.editUnsent(phone.queue[0], { body: 'Changed' })).rejects.toMatchObject({ code: 'already_sent' });
});

describe('between sessions', () => {
  const twelve = Array.from({ length: 12 }, (_, index) => `Note ${index}`);

  test('12 pending notes outlast a 401 and are sent once when the same account signs in', async () => {
    phone.goOffline();
    for (const body of twelve) await note(body);
    await phone.expireSession();
    phone.goOnline();
    await eventually(() => expect(phone.services.session.get()).toMatchObject({ user: null, endedBy: 'signed_out' }));
    await phone.signIn('colleague');
    await phone.drain();
    expect(await notesOnServer()).toEqual(twelve);
  });

  test("one account's queue is never shown to another, or sent under it", async () => {
    phone.goOffline();
    await note('Private');
    await phone.services.signOut();
    phone.goOnline();
    await phone.signIn('senior');
    await phone.sync();
    expect(phone.queue).toEqual([]);
    expect(await notesOnServer()).toEqual([]);

    await phone.services.signOut();
    await phone.signIn('colleague');
    await phone.drain();
    expect((await api.get(`/leads/${lead.id}`)).notes).toMatchObject([{ body: 'Private', author_id: api.user.id }]);
  });
});
