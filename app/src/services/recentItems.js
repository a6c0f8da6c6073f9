import { createObservable } from './observable';

const KEPT = 20;
const ASK_AGAIN_MS = 60_000;

/**
 * The records opened last, newest first. They are part of the saved data, and go with it.
 * A file leaves the saved data when its student is handed over, but also when the lead is lost or deleted, and those stay listed.
 * So an item is hidden as its file goes, and `review` then asks the server which it was.
 */
export async function openRecentItems(vault) {
  let all = (await vault.get('recent').catch(() => null)) ?? [];
  const shown = () => all.filter((item) => !item.hidden);
  const items = createObservable(shown());
  const askedAt = new Map();
  const others = (type, id) => all.filter((item) => item.record_type !== type || item.record_id !== id);

  function keep(next) {
    all = next;
    items.set(shown());
    vault.write([['recent', next]]).catch((error) => console.warn('Recent items were not saved.', error.message));
  }

  const drop = (type, id) => keep(others(type, id));

  function setHidden(ids, hidden) {
    const changes = (item) => ids.includes(item.record_id) && Boolean(item.hidden) !== hidden;
    if (all.some(changes)) keep(all.map((item) => (changes(item) ? { ...item, hidden } : item)));
  }

  async function ask({ record_type, record_id }, request) {
    try {
      await request({ path: `/${record_type}s/${record_id}` });
    } catch (error) {
      if (!error.isGone) return;
      if (error.code !== 'removed') return drop(record_type, record_id);
    }
    askedAt.set(record_id, Date.now());
    setHidden([record_id], false);
  }

  return {
    items,
    open: ({ record_type, record_id, title }) =>
      keep([{ record_type, record_id, title, opened_at: new Date().toISOString() }, ...others(record_type, record_id)].slice(0, KEPT)),
    drop,
    hide: (ids) => setHidden(ids, true),
    /** Asks about each item whose record the device does not hold, and drops those that are out of the account's reach. */
    async review(isOnDevice, request) {
      for (const item of all) {
        const wasJustAsked = !item.hidden && Date.now() - askedAt.get(item.record_id) < ASK_AGAIN_MS;
        if (isOnDevice(item.record_id)) setHidden([item.record_id], false);
        else if (!wasJustAsked) await ask(item, request);
      }
    },
  };
}
