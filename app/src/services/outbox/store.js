import { nextTick } from '../ids';
import { createObservable } from '../observable';

const FORMAT_VERSION = 1;
const PREFIX = 'item:';

/** Items of another version stay on disk, untouched, for the app that wrote them. */
const inOrder = (items) => items.filter((item) => item?.version === FORMAT_VERSION).sort((a, b) => a.order - b.order);

/** The queue on disk, one record an item. Every change starts from the disk's copy, so browser tabs can share it. */
export async function openItemStore(vault) {
  const items = createObservable([]);
  const show = (id, item) => items.set(inOrder([...items.get().filter((other) => other.id !== id), item]));

  /** `revise` gets the stored item, if any, and returns the item to store, or undefined for none. */
  const change = (id, revise) =>
    vault.exclusive('items', async () => {
      const stored = await vault.get(PREFIX + id);
      const revised = revise(stored);
      if (revised !== stored) await vault.write([[PREFIX + id, revised]]);
      show(id, revised);
      return revised;
    });

  const changedElsewhere = createObservable(0);
  vault.onOutsideWrite(async (keys) => {
    await Promise.all(keys.map((key) => change(key.slice(PREFIX.length), (stored) => stored)));
    changedElsewhere.set(nextTick());
  });
  await vault.exclusive('items', async () => items.set(inOrder((await vault.entries(PREFIX)).map(([, item]) => item))));

  return {
    items,
    onChangeElsewhere: changedElsewhere.subscribe,
    add: (item) => change(item.id, () => ({ ...item, version: FORMAT_VERSION, order: nextTick(items.get().at(-1)?.order) })),
    update: (id, revise) => change(id, (stored) => stored && revise(stored)),
    remove: (id) => change(id, () => undefined),
  };
}
