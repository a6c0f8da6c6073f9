// On `globalThis`, so that the disk outlives a restart of the app's modules.
const disk = (globalThis.fakeDisk ??= { stores: new Map(), full: false });
const openedInThisRun = new Set();

export function createMMKV({ id, encryptionKey }) {
  if (!disk.stores.has(id)) disk.stores.set(id, { encryptionKey, values: new Map() });
  const { values, encryptionKey: rightKey } = disk.stores.get(id);
  if (encryptionKey !== rightKey) throw new Error(`"${id}" was opened with the wrong key.`);
  openedInThisRun.add(id);
  return {
    clearAll: () => values.clear(),
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    remove: (key) => values.delete(key),
    set(key, value) {
      if (disk.full) throw new Error('No space left on the device.');
      values.set(key, value);
    },
  };
}

export function deleteMMKV(id) {
  // The real one frees the native store, and crashes when the app next returns to the front.
  if (openedInThisRun.has(id)) throw new Error(`"${id}" was deleted while the library still holds it.`);
  return disk.stores.delete(id);
}
