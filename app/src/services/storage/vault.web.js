import { deleteDB, openDB } from 'idb';
import { localError } from '../RequestError';

const TABLE = 'records';

async function createCipher(encryptionKey) {
  const key = await crypto.subtle.importKey('raw', new TextEncoder().encode(encryptionKey), 'AES-GCM', false, ['encrypt', 'decrypt']);
  return {
    async seal(value) {
      const iv = crypto.getRandomValues(new Uint8Array(12));
      return { iv, bytes: await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, new TextEncoder().encode(JSON.stringify(value))) };
    },
    open: async ({ iv, bytes }) => JSON.parse(new TextDecoder().decode(await crypto.subtle.decrypt({ name: 'AES-GCM', iv }, key, bytes))),
  };
}

/** Holds a shared lock until the returned function is called or the tab closes, which is how other tabs know that a vault is in use. */
const markInUse = (name) =>
  new Promise((granted) => {
    const released = navigator.locks.request(
      `${name}.open`,
      { mode: 'shared' },
      () =>
        new Promise((release) =>
          granted(() => {
            release();
            return released;
          })
        )
    );
  });

export async function openVault({ name, key: encryptionKey }) {
  const release = await markInUse(name);
  const [cipher, database] = await Promise.all([
    createCipher(encryptionKey),
    openDB(name, 1, { upgrade: (created) => created.createObjectStore(TABLE) }),
  ]);
  const otherTabs = new BroadcastChannel(name);
  let closed = false;
  let writes = Promise.resolve();

  async function commit(changes) {
    const sealed = await Promise.all(changes.map(async ([key, value]) => [key, value === undefined ? undefined : await cipher.seal(value)]));
    const { store, done } = database.transaction(TABLE, 'readwrite', { durability: 'strict' });
    await Promise.all([...sealed.map(([key, value]) => (value ? store.put(value, key) : store.delete(key))), done]);
    if (!closed) otherTabs.postMessage(changes.map(([key]) => key));
  }

  return {
    async get(key) {
      const sealed = closed ? undefined : await database.get(TABLE, key);
      return sealed && cipher.open(sealed);
    },
    async entries(prefix) {
      if (closed) return [];
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      const { store } = database.transaction(TABLE);
      const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
      return Promise.all(keys.map(async (key, index) => [key, await cipher.open(values[index])]));
    },
    // Encryption takes varying time, so writes wait in line to reach the disk in the order they were made.
    write(changes) {
      const written = writes.then(() => commit(changes));
      writes = written.catch(() => {});
      return written;
    },
    exclusive: (lock, work) => navigator.locks.request(`${name}.${lock}`, work),
    onOutsideWrite(listener) {
      otherTabs.onmessage = ({ data: keys }) => listener(keys);
    },
    close() {
      closed = true;
      otherTabs.close();
      database.close();
      return release();
    },
  };
}

/** Leaves alone any vault that another tab has open. */
export async function deleteVaults(prefix) {
  // Each sign-in starts here. Browsers give locks and encryption only to secure pages.
  if (!window.isSecureContext) throw localError('insecure_page');
  const { held } = await navigator.locks.query();
  const unused = (await indexedDB.databases()).filter(({ name }) => name.startsWith(prefix) && !held.some((lock) => lock.name === `${name}.open`));
  await Promise.all(unused.map(({ name }) => deleteDB(name)));
}
