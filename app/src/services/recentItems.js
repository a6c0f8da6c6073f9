import { createObservable } from './observable';

const KEPT = 20;

/** The records opened last, newest first. They are part of the saved data, and go with it. */
export async function openRecentItems(vault) {
  const items = createObservable((await vault.get('recent').catch(() => null)) ?? []);
  const others = (type, id) => items.get().filter((item) => item.record_type !== type || item.record_id !== id);

  function keep(next) {
    items.set(next);
    vault.write([['recent', next]]).catch((error) => console.warn('Recent items were not saved.', error.message));
  }

  return {
    items,
    open: ({ record_type, record_id, title }) =>
      keep([{ record_type, record_id, title, opened_at: new Date().toISOString() }, ...others(record_type, record_id)].slice(0, KEPT)),
    drop: (type, id) => keep(others(type, id)),
  };
}
