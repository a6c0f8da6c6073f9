import { createBackoff } from '../backoff';
import { online } from '../network';
import { heldItems, KINDS, subjectsOf } from './kinds';

const LONGEST_RETRY_WAIT_MS = 60_000;
const TRIES_AT_THE_FRONT = 3;

/** What is about the same student or record as an item that is set aside waits behind it. */
function nextToSend(items, setAside) {
  const held = heldItems(items);
  const waiting = new Set();
  for (const item of items.filter((each) => !each.refusal && !held.includes(each))) {
    const subjects = subjectsOf(item);
    if (!setAside.has(item.id) && !subjects.some((id) => waiting.has(id))) return item;
    subjects.forEach((id) => waiting.add(id));
  }
}

/** A proxy that rejects one request's content looks like no answer. A 429 or a full disk would meet every item alike. */
const mayBeItsOwnFault = (error) => error.status >= 500 || error.code === 'offline';

/** Replays the queue in order, one item at a time. One that keeps failing is set aside until the others have had their turn. */
export function createSender({ store, exclusive, request, onSent, onRest }) {
  const retries = createBackoff(flush, LONGEST_RETRY_WAIT_MS);
  const failures = new Map();
  const setAside = new Set();
  let running = null;
  let stopped = false;

  async function deliver({ kind, body }) {
    const { toRequest, perishable } = KINDS[kind];
    try {
      return await request(toRequest(body));
    } catch (error) {
      if (!error.fields?.[perishable]) throw error;
      return request(toRequest({ ...body, [perishable]: undefined }));
    }
  }

  async function send(id) {
    // Another tab may have sent, edited or discarded the item since this one saw it.
    const item = await store.update(id, (stored) => (stored.refusal || stored.attempted ? stored : { ...stored, attempted: true }));
    if (!item || item.refusal) return;
    try {
      await onSent(item, (await deliver(item)).data);
      await store.remove(id);
    } catch (error) {
      if (!error.isRefusal) throw error;
      await store.update(id, (stored) => ({ ...stored, attempted: false, refusal: error.toJSON() }));
    }
  }

  const due = () => !stopped && online.get() && nextToSend(store.items.get(), setAside);

  /** Resolves to whether the next item may go. */
  async function attempt({ id }) {
    try {
      await exclusive(() => send(id));
      failures.delete(id);
      retries.reset();
      return true;
    } catch (error) {
      if (!mayBeItsOwnFault(error)) return false;
      failures.set(id, (failures.get(id) ?? 0) + 1);
      if (setAside.size > 0 || failures.get(id) >= TRIES_AT_THE_FRONT) setAside.add(id);
      return setAside.has(id);
    }
  }

  async function drain() {
    let item = due();
    while (item && (await attempt(item))) item = due();
    if (!stopped && (item || setAside.size > 0)) retries.schedule();
    running = null;
    onRest();
  }

  /** For a return of the connection. An item that is set aside waits for its timer, as it may be what put the app offline. */
  function resume() {
    if (!running && due()) running = drain();
    return running;
  }

  function flush() {
    if (!running && !nextToSend(store.items.get(), setAside)) setAside.clear();
    return resume();
  }

  const stopWatching = online.subscribe(resume);

  return {
    flush,
    resume,
    stop() {
      stopped = true;
      stopWatching();
      retries.reset();
    },
  };
}
