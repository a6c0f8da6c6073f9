import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import { preferences } from './preferences';

const knownVaults = () => JSON.parse(preferences.get('vaults') ?? '[]');
const openedStores = new Map();

/** An encrypted store of JSON values, one to a key, so that a read or a write costs the same however much it holds. */
export async function openVault({ name, key: encryptionKey }) {
  // Reopening writes nothing, so that it works on a full disk.
  if (!knownVaults().includes(name)) preferences.set('vaults', JSON.stringify([...knownVaults(), name]));
  let store = createMMKV({ id: name, encryptionKey, encryptionType: 'AES-256', recoveryStrategy: 'recover-on-error' });
  openedStores.set(name, store);
  const turns = {};
  const read = (key) => {
    const text = store?.getString(key);
    return text === undefined ? undefined : JSON.parse(text);
  };

  return {
    get: async (key) => read(key),
    entries: async (prefix) => (store?.getAllKeys() ?? []).filter((key) => key.startsWith(prefix)).map((key) => [key, read(key)]),
    /** Takes [key, value] pairs. An undefined value removes its key. */
    async write(changes) {
      if (!store) throw new Error(`The store "${name}" is closed.`);
      for (const [key, value] of changes) {
        if (value === undefined) store.remove(key);
        else store.set(key, JSON.stringify(value));
      }
    },
    /** Runs `work` once earlier work under the same lock has ended. */
    exclusive(lock, work) {
      const turn = (turns[lock] ?? Promise.resolve()).then(work);
      turns[lock] = turn.catch(() => {});
      return turn;
    },
    /** Only a browser has other writers: its other tabs. */
    onOutsideWrite() {},
    close() {
      store = null;
    },
  };
}

/**
 * Deletes every vault whose name starts with `prefix`. Close them first.
 * One opened in this run is emptied now, and its file goes in a later run: deleting it would free the native store,
 * which the library goes on calling each time the app returns to the front.
 */
export async function deleteVaults(prefix) {
  for (const name of knownVaults().filter((known) => known.startsWith(prefix))) {
    if (openedStores.has(name)) openedStores.get(name).clearAll();
    else {
      deleteMMKV(name);
      preferences.set('vaults', JSON.stringify(knownVaults().filter((known) => known !== name)));
    }
  }
}
