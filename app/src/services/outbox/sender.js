import { createBackoff } from '../backoff';
import { online } from '../network';
import { heldItems, KINDS } from './kinds';

const LONGEST_RETRY_WAIT_MS = 60_000;

function nextToSend(items) {
  const held = heldItems(items);
  return items.find((item) => !item.refusal && !held.includes(item));
}

/** Replays the queue in order, one item at a time, for as long as the server answers. */
export function createSender({ store, exclusive, request, onSent, onRest }) {
  const retries = createBackoff(flush, LONGEST_RETRY_WAIT_MS);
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

  const due = () => !stopped && online.get() && nextToSend(store.items.get());

  async function drain() {
    try {
      for (let item = due(); item; item = due()) {
        await exclusive(() => send(item.id));
        retries.reset();
      }
    } catch {
      // No answer, a 5xx, a 429 or a full disk: the item keeps its place at the front.
      if (!stopped) retries.schedule();
    }
    running = null;
    onRest();
  }

  function flush() {
    if (!running && due()) running = drain();
    return running;
  }

  const stopWatching = online.subscribe(flush);

  return {
    flush,
    stop() {
      stopped = true;
      stopWatching();
      retries.reset();
    },
  };
}
