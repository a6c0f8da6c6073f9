/** @jest-environment node */
import fc from 'fast-check';
import { eventually, inHours, setUpPhone, someLead } from '../support/phone';

const phone = setUpPhone();
let api;

beforeAll(async () => {
  api = await phone.server.clientFor('newcomer');
});

const isWrite = ({ method, path }) => method !== 'GET' && !path.startsWith('/auth');
const idOfWrite = (body) => body.change_id ?? body.id;

/** A link on which writes meet these fates in turn, over and over. */
function cycling(fates) {
  let turn = 0;
  return (request) => (isWrite(request) ? fates[turn++ % fates.length] : undefined);
}

test('80 walk-ins, each with a note and a task, taken offline and sent after a restart over a bad link, make exactly 240 records', async () => {
  await phone.signIn('newcomer');
  phone.goOffline();
  for (let count = 0; count < 80; count += 1) {
    const lead = await phone.writes.createLead(someLead({ source: 'Fair' }));
    await phone.writes.createNote({ lead_id: lead.id, body: `Note ${count}` });
    await phone.writes.createTask({ lead_id: lead.id, title: `Task ${count}`, due_at: inHours(30) });
  }
  await phone.restart();
  expect(phone.queue).toHaveLength(240);

  phone.goOnline(cycling([null, 'dropReply', null, null, 'dropRequest', null, 'dropReply', 'dropReply', null, null, 'serverError']));
  await phone.drain();

  const leads = await api.all('/leads?sort=created');
  const files = await api.get(`/sync/files?ids=${leads.map(({ id }) => id)}`);
  expect(leads).toHaveLength(80);
  expect(files.map(({ counts }) => counts)).toEqual(Array(80).fill({ notes: 1, tasks: 1, conversation: 0 }));
  expect(await api.all('/tasks')).toHaveLength(80);
  expect(phone.link.log.filter((request) => isWrite(request) && request.status === 200).length).toBeGreaterThan(40);
}, 240_000);

const fates = fc.array(fc.constantFrom(null, 'dropReply', 'dropRequest', 'serverError', 'rateLimit'), { minLength: 1, maxLength: 4 });
const step = fc.oneof(
  { weight: 10, arbitrary: fc.record({ act: fc.constantFrom('lead', 'note', 'entry', 'task', 'toggle', 'toggle'), pick: fc.nat() }) },
  { weight: 3, arbitrary: fc.record({ act: fc.constant('connect'), fates }) },
  { weight: 4, arbitrary: fc.record({ act: fc.constantFrom('disconnect', 'restart', 'nudge', 'nudge') }) },
  { weight: 1, arbitrary: fc.record({ act: fc.constant('expire') }) }
);

/** Plays steps on the phone, and notes what the server must end up with. */
function player() {
  const expected = { leads: [], notes: [], entries: [], tasks: [], order: [] };
  const pickFrom = (list, pick) => list[pick % list.length];

  // The form's wait for a verdict is left running, as it is when the app is killed or the person moves on.
  async function queue(write) {
    const { items } = phone.account.outbox;
    const known = new Set(items.get().map(({ id }) => id));
    const { body, record } = await new Promise((resolve, reject) => {
      const stop = items.subscribe((now) => {
        const added = now.find(({ id }) => !known.has(id));
        if (added) stop(resolve(added));
      });
      write(phone.writes).catch(reject);
    });
    expected.order.push({ id: idOfWrite(body), student: record.lead_id ?? record.id });
    return body;
  }

  const onLead = (list, write) => async (pick) => list.push(await queue((writes) => write(writes, pickFrom(expected.leads, pick).id)));

  const acts = {
    lead: async () => expected.leads.push(await queue((writes) => writes.createLead(someLead()))),
    note: onLead(expected.notes, (writes, lead_id) => writes.createNote({ lead_id, body: 'A note' })),
    entry: onLead(expected.entries, (writes, lead_id) =>
      writes.createConversationEntry({ lead_id, channel: 'call', direction: 'out', body: 'Rang' })
    ),
    task: onLead(expected.tasks, (writes, lead_id) => writes.createTask({ lead_id, title: 'A task', due_at: inHours(3) })),
    async toggle(pick) {
      const index = pick % expected.tasks.length;
      const task = expected.tasks[index];
      expected.tasks[index] = { ...task, done: !task.done };
      await queue((writes) => writes.setTaskDone(task.id, !task.done));
    },
    connect: (_pick, linkFates) => phone.goOnline(cycling(linkFates)),
    disconnect: () => phone.goOffline(),
    restart: () => phone.restart(),
    nudge: () => phone.services.checkConnection().then(phone.account.outbox.flush),
    async expire() {
      await phone.expireSession();
      phone.goOnline(cycling(['dropReply', null]));
      await eventually(async () => {
        await phone.services.checkConnection().then(phone.services.refreshUser);
        expect(phone.account).toBeNull();
      });
      await phone.signIn('newcomer');
    },
  };
  return { expected, play: ({ act, pick = 0, fates: linkFates }) => acts[act](pick, linkFates) };
}

test("whatever the link, restarts and sessions do, nothing is lost or doubled, and each student's writes keep their order", async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 15, maxLength: 35 }), async (steps) => {
    await phone.wipe();
    await phone.restart();
    await phone.signIn('newcomer');
    const { expected, play } = player();
    for (const each of [{ act: 'lead' }, { act: 'task' }, ...steps]) await play(each);
    phone.goOnline();
    await phone.drain();

    const files = await api.get(`/sync/files?ids=${expected.leads.map(({ id }) => id)}`);
    const stored = (name) => files.flatMap((file) => file[name]);
    const summary = (records) => records.map(({ id, lead_id, done }) => `${id} ${lead_id} ${Boolean(done)}`).sort();
    expect(summary(files)).toEqual(summary(expected.leads));
    expect(summary(stored('notes'))).toEqual(summary(expected.notes));
    expect(summary(stored('conversation'))).toEqual(summary(expected.entries));
    expect(summary(stored('tasks'))).toEqual(summary(expected.tasks));

    // A request that a restart left on its way can be answered after its repeat, so only each write's first answer shows the order.
    const accepted = phone.link.log.filter((request) => isWrite(request) && request.status < 300);
    const arrivals = [...new Set(accepted.map(({ body }) => idOfWrite(body)))];
    expect(arrivals).toHaveLength(expected.order.length);
    for (const lead of expected.leads) {
      const own = expected.order.filter(({ student }) => student === lead.id).map(({ id }) => id);
      expect(arrivals.filter((id) => own.includes(id))).toEqual(own);
    }
  });
  await fc.assert(property, { seed: 20270111, numRuns: 12, endOnFailure: true });
}, 240_000);
