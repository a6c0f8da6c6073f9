import { DAY_MS } from '@admissions/rules';
import { newVaultSecret } from './ids';
import { createObservable } from './observable';
import { lastingSecret } from './storage/keystore';
import { openVault } from './storage/vault';

const KEPT_MS = 30 * DAY_MS;

const warn = (error) => console.warn('A draft was not stored.', error.message);

/** What one account has begun and not saved, by key. Like its queue, this outlives the session, and no other account opens it. */
export async function openDrafts(userId) {
  const secret = JSON.parse(await lastingSecret(`drafts-${userId}`, () => JSON.stringify(newVaultSecret('drafts-'))));
  const vault = await openVault(secret);
  const all = createObservable({});
  let lastWrite = Promise.resolve();
  let closed = false;

  /** A save can outlast its session. Its draft must still go, or the same text would be offered for saving again. */
  async function writeAfterClosing(changes) {
    const reopened = await openVault(secret);
    await reopened.write(changes).finally(() => reopened.close());
  }

  function remember(key, draft) {
    const { [key]: _replaced, ...others } = all.get();
    all.set(draft ? { ...others, [key]: draft } : others);
  }

  function put(key, draft) {
    remember(key, draft);
    const changes = [[key, draft]];
    lastWrite = (closed ? lastWrite.then(() => writeAfterClosing(changes)) : vault.write(changes)).catch(warn);
    return lastWrite;
  }

  const drop = (key) => (all.get()[key] ? put(key, undefined) : undefined);

  vault.onOutsideWrite((keys) => keys.forEach(async (key) => remember(key, await vault.get(key))));
  for (const [key, draft] of await vault.entries('')) {
    if (Date.now() - draft.kept_at < KEPT_MS) remember(key, draft);
    else put(key, undefined);
  }

  return {
    all,
    get: (key) => all.get()[key],
    keep: (key, draft) => put(key, { ...draft, kept_at: Date.now() }),
    drop,
    dropAll: () => Promise.all(Object.keys(all.get()).map(drop)),
    close() {
      closed = true;
      lastWrite = lastWrite.then(() => vault.close());
      return lastWrite;
    },
  };
}
