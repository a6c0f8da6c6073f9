import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { apiClient } from '../../api/test/support/client.js';
import { sha256 } from '../../api/test/support/contents.js';
import { documentForm } from '../../api/test/support/documents.js';
import { randomPdf } from '../../api/test/support/filled.js';
import { inDays } from '../../api/test/support/records.js';

const WRITERS = 6;
const LARGEST_UPLOAD = 200 * 1024;

class GaveUp extends Error {}

/**
 * Counsellors who work students from enquiry to offer without a pause, on whichever of `urls()` they happen to reach.
 * `promised` holds what the acknowledged writes must have left: for each id its table, and its `fields` or that it is `gone`.
 */
export function startLoad({ urls, token, institutionId }) {
  const load = { promised: new Map(), problems: [], acknowledged: 0, unavailable: 0 };
  let isStopping = false;

  // A write with no answer is either sent again, as the app does, or dropped, so that nothing later mends what it left.
  async function send(method, path, body) {
    const resends = randomInt(2);
    for (let tried = 0; ; tried++) {
      const url = urls()[Math.floor(Math.random() * urls().length)];
      const client = url && apiClient(url, token);
      const answer = await client?.[method](path, body).catch(() => undefined);
      if (answer?.ok || (tried && method === 'delete' && answer?.code === 'removed')) return load.acknowledged++;
      if (answer?.status === 503) load.unavailable++;
      else if (answer) load.problems.push(`${method} ${path} got ${JSON.stringify(answer)}`);
      await pause(100);
      if (isStopping || !resends || (answer && answer.status !== 503)) throw new GaveUp();
    }
  }

  async function create(table, path, fields) {
    const id = randomUUID();
    await send('post', path, { id, ...fields });
    load.promised.set(id, { table, fields });
    return id;
  }

  async function change(id, method, path, fields) {
    await send(method, path, fields);
    Object.assign(load.promised.get(id).fields, fields);
  }

  async function upload(lead_id) {
    const [id, bytes] = [randomUUID(), randomPdf(randomInt(LARGEST_UPLOAD))];
    await send('post', '/documents', documentForm({ id: lead_id }, { id, bytes }));
    load.promised.set(id, { table: 'documents', fields: { lead_id }, sha256: sha256(bytes) });
    return id;
  }

  async function removeDocument(id) {
    load.promised.delete(id);
    await send('delete', `/documents/${id}`);
    load.promised.set(id, { table: 'documents', gone: true });
  }

  async function workOneStudent() {
    const lead_id = await create('leads', '/leads', { first_name: 'Invented', email: `${randomUUID()}@example.com` });
    await create('conversation_entries', '/conversation-entries', { lead_id, channel: 'message', direction: 'in', body: randomUUID() });
    const wrongScan = await upload(lead_id);
    const application = await create('applications', '/applications', { lead_id, institution_id: institutionId });
    await create('stage_events', `/applications/${application}/stage-events`, { to_stage: 'submitted' });
    await removeDocument(wrongScan);
    await change(lead_id, 'post', `/leads/${lead_id}/status`, { status: 'qualified' });
    const task = await create('tasks', '/tasks', { lead_id, title: 'Follow up', due_at: inDays(1) });
    await change(task, 'patch', `/tasks/${task}`, { done: true });
    await upload(lead_id);
    await create('notes', '/notes', { lead_id, body: randomUUID() });
    await create('stage_events', `/applications/${application}/stage-events`, { to_stage: 'offer_conditional' });
  }

  const writers = Array.from({ length: WRITERS }, async () => {
    while (!isStopping) await workOneStudent().catch((error) => error instanceof GaveUp || Promise.reject(error));
  });
  load.stop = () => {
    isStopping = true;
    return Promise.all(writers);
  };
  return load;
}
