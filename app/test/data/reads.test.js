/** @jest-environment node */
import { diskText, eventually, inHours, setUpPhone, someLead } from '../support/phone';
import { renderData, unmountData } from '../support/renderData';

afterEach(unmountData);
const phone = setUpPhone();
let api;

beforeAll(async () => {
  api = await phone.server.clientFor('counsellor');
});

async function signInAndSync() {
  await phone.signIn('counsellor');
  await eventually(() => expect([phone.saved.syncedAsOf > 0, phone.link.openSockets()]).toEqual([true, 1]));
}

async function reopenOffline() {
  await unmountData();
  phone.goOffline();
  await phone.restart();
}

const ids = (records) => records.map(({ id }) => id);
const asked = (path) => phone.link.log.filter((request) => request.path === path);
const shows = (view, expected) => eventually(() => expect(view.now()).toMatchObject(expected));

describe('any route', () => {
  test('its last answer is there after an offline restart, and an unread route says why it is not', async () => {
    await signInAndSync();
    const useReads = (hooks) => ({ list: hooks.usePagedList('/institutions'), me: hooks.useResource('/me') });
    const online = await renderData(useReads);
    await eventually(() => expect(diskText()).toMatch(/read-\[\\"list\\",\\"\/institutions/));
    await eventually(() => expect(diskText()).toMatch(/read-\[\\"record\\",\\"\/me/));
    const { items } = online.now().list;

    await reopenOffline();
    await shows(await renderData(useReads), { list: { items, error: null, loading: false }, me: { data: api.user } });
    await shows(await renderData((hooks) => hooks.usePagedList('/applications')), { items: [], loading: false, error: { code: 'offline' } });
  });

  test('pages follow one another, and the rows stay while a search changes', async () => {
    await signInAndSync();
    const view = await renderData((hooks, q) => hooks.usePagedList('/leads', { q, limit: 5 }), '');
    await shows(view, { hasMore: true });
    await view.now().loadMore();
    await eventually(async () => expect(ids(view.now().items)).toEqual(ids(await api.get('/leads?limit=10'))));

    const seen = view.history.length;
    const [{ first_name }] = view.now().items;
    await view.rerender(first_name);
    await eventually(async () => expect(ids(view.now().items)).toEqual(ids(await api.get(`/leads?limit=5&q=${first_name}`))));
    expect(view.history.slice(seen).every(({ items, loading }) => items.length > 0 && !loading)).toBe(true);
  });

  test('a record that is gone stays gone offline', async () => {
    const task = await api.post('/tasks', { title: 'Short-lived', due_at: inHours(1) });
    await signInAndSync();
    const view = await renderData((hooks) => hooks.useResource(`/tasks/${task.id}`));
    await shows(view, { data: { title: 'Short-lived' } });
    await api.delete(`/tasks/${task.id}`);
    await view.now().refresh();
    await phone.sync();
    await eventually(() => expect(diskText()).not.toContain('Short-lived'));
    phone.goOffline();
    await view.now().refresh();
    await shows(view, { data: undefined, error: { status: 410, code: 'removed' } });
  });

  test('a create whose reply is lost keeps its id for the next try, and is refused at once offline', async () => {
    const lead = await api.post('/leads', someLead());
    const [{ id: institution_id }] = await api.get('/institutions');
    await signInAndSync();
    const view = await renderData((hooks) => hooks.useWrite());
    const apply = () => view.now().create('/applications', { lead_id: lead.id, institution_id });

    phone.link.fate = ({ method }) => (method === 'POST' ? 'dropReply' : 'dropRequest');
    await expect(apply()).rejects.toMatchObject({ code: 'offline' });
    await expect(apply()).rejects.toMatchObject({ code: 'offline' });
    phone.goOnline();
    await phone.services.checkConnection();
    await apply();
    expect(asked('/applications').map(({ status }) => status)).toEqual([201, 200]);
  });

  test('a create that was changed after its reply was lost is not passed off as saved', async () => {
    const lead = await api.post('/leads', someLead());
    await signInAndSync();
    const view = await renderData((hooks) => hooks.useWrite());
    const save = (body) => view.now().create('/notes', { lead_id: lead.id, body });

    phone.link.fate = ({ method }) => (method === 'POST' ? 'dropReply' : undefined);
    await expect(save('First words')).rejects.toMatchObject({ code: 'offline' });
    phone.goOnline();
    await phone.services.checkConnection();
    await expect(save('First words, and more')).rejects.toMatchObject({ code: 'already_created' });
    expect(await api.all(`/notes?lead_id=${lead.id}`)).toMatchObject([{ body: 'First words' }]);
  });
});

describe('leads', () => {
  test('a walk-in is searchable, opens with its note and task, and never blinks out as it is sent', async () => {
    await signInAndSync();
    await reopenOffline();
    const lead = await phone.writes.createLead(someLead({ first_name: 'Zoë', city: 'Kochi Fort' }));
    await phone.writes.createNote({ lead_id: lead.id, body: 'Keen' });
    await phone.writes.createTask({ lead_id: lead.id, title: 'Call Zoë', due_at: inHours(50) });
    const view = await renderData((hooks) => ({
      list: hooks.useLeadList({ q: 'zoe', city: 'kochi fort' }).items,
      file: hooks.useLeadFile(lead.id).data,
      notes: hooks.useLeadNotes(lead.id).items,
      tasks: hooks.useTaskList({ lead_id: lead.id }).items,
      cities: hooks.useLeadSuggestions().city,
    }));
    const whole = (pending) => ({
      list: [{ id: lead.id, ...pending }],
      file: { first_name: 'Zoë', counts: { notes: 1, tasks: 1 }, ...pending },
      notes: [{ body: 'Keen', ...pending }],
      tasks: [{ lead_name: 'Zoë', ...pending }],
      cities: expect.arrayContaining(['Kochi Fort']),
    });
    await shows(view, whole({ pending: true }));

    const seen = view.history.length;
    phone.goOnline();
    await phone.drain();
    await phone.sync();
    await eventually(() => expect(JSON.stringify(view.now())).not.toContain('pending'));
    view.history.slice(seen).forEach((frame) => expect(frame).toMatchObject(whole({})));
  });

  test('a file paints from saved data while its one request hangs', async () => {
    await signInAndSync();
    const [lead] = phone.saved.leads.values();
    const requests = [];
    phone.link.fate = ({ path }) => (path.includes(lead.id) || path === '/notes' ? (requests.push(path), 'hang') : undefined);
    const view = await renderData((hooks) => ({ file: hooks.useLeadFile(lead.id), notes: hooks.useLeadNotes(lead.id) }));
    await shows(view, { file: { data: { id: lead.id }, loading: false }, notes: { loading: false } });
    await eventually(() => expect(requests).toEqual([`/leads/${lead.id}`]));
  });

  test('a long history is read on when scrolled, and is whole offline', async () => {
    const lead = await api.post('/leads', someLead());
    const bodies = Array.from({ length: 35 }, (_, index) => `Note ${index}`);
    for (const body of bodies) await api.post('/notes', { lead_id: lead.id, body });
    const all = { items: bodies.reverse().map((body) => ({ body })), hasMore: false };
    await signInAndSync();
    const view = await renderData((hooks) => hooks.useLeadNotes(lead.id));
    await shows(view, { hasMore: true });
    expect(asked('/notes')).toEqual([]);
    view.now().loadMore();
    await shows(view, all);

    await reopenOffline();
    await shows(await renderData((hooks) => hooks.useLeadNotes(lead.id)), all);
  });

  test("moving to the next student never shows the last one's file", async () => {
    await signInAndSync();
    const [first, second] = phone.saved.leads.values();
    const view = await renderData((hooks, id) => ({ id, file: hooks.useLeadFile(id).data }), first.id);
    await shows(view, { file: { id: first.id } });
    await view.rerender(second.id);
    await shows(view, { file: { id: second.id } });
    expect(view.history.filter(({ id, file }) => file && file.id !== id)).toEqual([]);
  });

  test('an open file follows a change made elsewhere, and its deletion', async () => {
    const lead = await api.post('/leads', someLead());
    await signInAndSync();
    const view = await renderData((hooks) => hooks.useLeadFile(lead.id));
    await shows(view, { data: { city: null } });
    await api.patch(`/leads/${lead.id}`, { city: 'Pune' });
    await shows(view, { data: { city: 'Pune' } });
    await api.delete(`/leads/${lead.id}`);
    await shows(view, { data: undefined, error: { code: 'removed' } });
  });

  test('an application opens offline although it was never opened before', async () => {
    const [{ id }] = await api.get('/applications');
    await signInAndSync();
    await reopenOffline();
    const { stage, stage_events, student_name } = await api.get(`/applications/${id}`);
    await shows(await renderData((hooks) => hooks.useApplication(id)), { data: { stage, stage_events, student_name }, error: null });
  });
});

describe('tasks', () => {
  const useGroups = (hooks) => ({
    home: hooks.useHome().data,
    overdue: hooks.useTaskList({ group: 'overdue' }),
    done: hooks.useTaskList({ group: 'done' }),
  });

  test('Home and the groups are the same offline as on the server', async () => {
    await signInAndSync();
    const first = await renderData(useGroups);
    await eventually(() => expect(phone.saved.attention).not.toEqual([]));
    await eventually(() => expect(asked('/tasks').length).toBeGreaterThan(1));
    const { counts } = first.now().overdue;
    const home = await api.get(`/home?tz=${Intl.DateTimeFormat().resolvedOptions().timeZone}`);
    await reopenOffline();
    await shows(await renderData(useGroups), { home, overdue: { items: home.overdue, counts } });
  });

  test.each([
    ['offline', () => phone.goOffline()],
    ['on a link that hangs', () => (phone.link.fate = ({ method }) => (method === 'PATCH' ? 'hang' : undefined))],
  ])('completing and undoing move a task and the counts at once, %s', async (_name, spoilLink) => {
    await signInAndSync();
    const view = await renderData(useGroups);
    await eventually(() => expect(asked('/tasks').length).toBeGreaterThan(1));
    await shows(view, { overdue: { loading: false }, done: { loading: false } });
    const { items, counts } = view.now().overdue;
    const [task, ...others] = items;
    spoilLink();

    await phone.writes.setTaskDone(task.id, true);
    await shows(view, {
      home: { overdue: others, counts: { overdue: counts.overdue - 1 } },
      overdue: { items: others, counts: { overdue: counts.overdue - 1, done: counts.done + 1 } },
    });
    expect(view.now().done.items[0]).toMatchObject({ id: task.id, title: task.title, pending: true });
    await phone.writes.setTaskDone(task.id, false);
    await shows(view, { home: { overdue: items }, overdue: { items, counts } });
  });
});

test('recoil holds the filters and recent items under React 19, and forgets them for the next account', async () => {
  await phone.signIn('counsellor');
  const view = await renderData((hooks) => ({ ...hooks.useLeadFilters(), recent: { items: hooks.useRecentItems(), ...hooks.useRecentActions() } }));
  view.now().setFilters({ q: 'Asha', city: 'Pune' });
  view.now().changeFilters({ city: '' });
  view.now().recent.open({ record_type: 'lead', record_id: 'one', title: 'Asha' });
  await eventually(() => expect([view.now().filters, view.now().recent.items.length]).toEqual([{ q: 'Asha' }, 1]));
  await phone.services.signOut();
  await phone.signIn('newcomer');
  await eventually(() => expect([view.now().filters, view.now().recent.items]).toEqual([{}, []]));
});
