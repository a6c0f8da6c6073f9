// On `globalThis`, so that the disk outlives a restart of the app's modules.
const disk = (globalThis.fakeDisk ??= { stores: new Map(), full: false });

export function createMMKV({ id, encryptionKey }) {
  if (!disk.stores.has(id)) disk.stores.set(id, { encryptionKey, values: new Map() });
  const { values, encryptionKey: rightKey } = disk.stores.get(id);
  if (encryptionKey !== rightKey) throw new Error(`"${id}" was opened with the wrong key.`);
  return {
    getString: (key) => values.get(key),
    getAllKeys: () => [...values.keys()],
    remove: (key) => values.delete(key),
    set(key, value) {
      if (disk.full) throw new Error('No space left on the device.');
      values.set(key, value);
    },
  };
}

export const deleteMMKV = (id) => disk.stores.delete(id);
