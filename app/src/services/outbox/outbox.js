import { newId, newVaultSecret, nextTick } from '../ids';
import { online } from '../network';
import { createObservable } from '../observable';
import { asStorageError, localError, RequestError } from '../RequestError';
import { lastingSecret } from '../storage/keystore';
import { openVault } from '../storage/vault';
import { discardedWith, isEditable } from './kinds';
import { createSender } from './sender';
import { openItemStore } from './store';

/** How long a form waits to hear of a refusal: enough for a working connection, too short to feel like waiting. */
export const VERDICT_WAIT_MS = 700;
const SENT_REMEMBERED = 500;

/**
 * One account's queue of unsent work. It outlives the session, and only this account ever opens it.
 * `sent` lists what lately reached the server, so that screens can go on showing it until they have refetched.
 */
export async function openOutbox({ userId, request, onSent, onChanged }) {
  const secret = await lastingSecret(`outbox-${userId}`, () => JSON.stringify(newVaultSecret('outbox-')));
  const vault = await openVault(JSON.parse(secret));
  const store = await openItemStore(vault);
  const sent = createObservable([]);
  let answeredSinceRest = false;

  const sender = createSender({
    store,
    request,
    exclusive: (work) => vault.exclusive('sending', work),
    async onSent({ id, kind, before }, record) {
      const change = { id, kind, before, record, sentAt: nextTick() };
      sent.set([...sent.get().slice(1 - SENT_REMEMBERED), change]);
      answeredSinceRest = true;
      await onSent(change);
    },
    onRest() {
      if (answeredSinceRest) onChanged();
      answeredSinceRest = false;
    },
  });

  store.onChangeElsewhere(() => {
    onChanged();
    sender.flush();
  });

  const find = (id) => store.items.get().find((item) => item.id === id);

  function verdictOn(id) {
    return new Promise((resolve) => {
      const stops = [store.items.subscribe(check), online.subscribe(check)];
      const timer = setTimeout(finish, VERDICT_WAIT_MS);
      function finish() {
        clearTimeout(timer);
        stops.forEach((stop) => stop());
        resolve(find(id)?.refusal);
      }
      function check() {
        if (!online.get() || !find(id) || find(id).refusal) finish();
      }
      check();
    });
  }

  async function storeThenSend(storing) {
    const item = await storing.catch((error) => {
      throw asStorageError(error);
    });
    sender.flush();
    return item;
  }

  /** Resolves once the write is on disk. */
  const add = (write) => storeThenSend(store.add({ ...write, id: newId(), queued_at: new Date().toISOString(), attempted: false, refusal: null }));

  return {
    items: store.items,
    sent,
    add,
    flush: sender.flush,
    resume: sender.resume,
    /**
     * Like `add`, for a form that is still open: a prompt refusal is thrown back to it and leaves nothing in the queue.
     * The form's `draft` is dropped while the queue holds the text, or an app that ended during the wait would offer it again.
     */
    async submit(write, draft) {
      const { id } = await add(write);
      const [refusal] = await Promise.all([verdictOn(id), draft?.drop()]);
      if (!refusal) return sent.get().find((change) => change.id === id)?.record ?? { ...write.record, pending: true };
      await draft?.restore();
      await store.remove(id);
      throw new RequestError(refusal);
    },
    retry: (id) => storeThenSend(store.update(id, (item) => ({ ...item, refusal: null }))),
    async edit(id, { body, record }) {
      const edited = await storeThenSend(store.update(id, (item) => (isEditable(item) ? { ...item, body, record, refusal: null } : item)));
      if (edited?.body !== body) throw localError('already_sent');
    },
    /** Takes along whatever could not be sent without the item. */
    async discard(id) {
      const item = find(id);
      if (!item) return;
      for (const doomed of [...discardedWith(id, store.items.get()).reverse(), item]) await store.remove(doomed.id);
      sender.flush();
    },
    discardAll: () => Promise.all(store.items.get().map((item) => store.remove(item.id))),
    close() {
      sender.stop();
      return vault.exclusive('items', async () => vault.close());
    },
  };
}
