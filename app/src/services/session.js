import { openAccount } from './account';
import { clearTemporaryFiles } from './device/files';
import { request } from './http';
import { newVaultSecret } from './ids';
import { watchNetwork } from './network';
import { createObservable } from './observable';
import { queryClient } from './queries';
import { asStorageError } from './RequestError';
import { revokeSession, watchRevocations } from './revocations';
import { sessionSecrets } from './storage/keystore';
import { preferences } from './storage/preferences';
import { deleteVaults } from './storage/vault';

const SAVED_DATA = 'saved-';

/** `endedBy` is the server's code (`signed_out` or `deactivated`) when it was the server that ended the last session. */
export const session = createObservable({ ready: false, portal: preferences.get('portal'), user: null, account: null, endedBy: null });

const update = (changes) => session.set({ ...session.get(), ...changes });
const cleanUps = new Set([clearTemporaryFiles]);
let credentials = null;
let turn = Promise.resolve();

/** Opening and closing take turns, so that the end of one session never wipes the start of the next. */
function inTurn(step) {
  const done = turn.then(step);
  turn = done.catch(() => {});
  return done;
}

async function open(stored) {
  const account = await openAccount(stored, {
    currentUser: () => session.get().user,
    recheckUser: refreshUser,
    onSessionEnded: (code) => inTurn(() => close(account, code)),
  });
  credentials = stored;
  update({ ready: true, user: stored.user, account, endedBy: null });
  account.start();
}

const runCleanUps = () => Promise.allSettled([...cleanUps].map(async (cleanUp) => cleanUp()));
const clearDevice = () => Promise.allSettled([deleteVaults(SAVED_DATA), runCleanUps()]);

async function close(account, endedBy) {
  if (!account || account !== session.get().account) return;
  credentials = null;
  await Promise.allSettled([account.close(), sessionSecrets.remove('session')]);
  update({ user: null, account: null, endedBy });
  queryClient.clear();
  await clearDevice();
}

async function restore() {
  try {
    const stored = await sessionSecrets.get('session');
    // The app may have been killed halfway through a sign-out.
    if (!stored) await clearDevice();
    else if (!credentials) await open(JSON.parse(stored));
  } catch (error) {
    console.warn('The saved session could not be opened.', error.message);
  }
  update({ ready: true });
}

/** Reopens the saved session with no request, and returns the function that stops all background work. */
export function startSession() {
  const stops = [watchNetwork(), watchRevocations()];
  inTurn(restore).then(refreshUser);
  return () => {
    stops.forEach((stop) => stop());
    // Android can drop the app's window and later open a new one in the same process, which must not find a closed account.
    return inTurn(async () => {
      const { account } = session.get();
      credentials = null;
      update({ ready: false, user: null, account: null });
      await account?.close();
      queryClient.clear();
    });
  };
}

export function choosePortal(portal) {
  if (portal) preferences.set('portal', portal);
  else preferences.remove('portal');
  update({ portal });
}

export async function signIn({ email, password, portal = session.get().portal }) {
  const { data } = await request({ method: 'POST', path: '/auth/login', body: { email, password, portal } });
  await inTurn(async () => {
    await close(session.get().account, null);
    await Promise.all([deleteVaults(SAVED_DATA), runCleanUps()]);
    const stored = { token: data.token, user: data.user, savedData: newVaultSecret(SAVED_DATA) };
    await sessionSecrets.set('session', JSON.stringify(stored));
    await open(stored);
  }).catch(async (error) => {
    await sessionSecrets.remove('session').catch(() => {});
    throw asStorageError(error);
  });
  return data.user;
}

/** Unsent work stays for the account's next sign-in. */
export function signOut() {
  const { account } = session.get();
  // Not awaited: poor signal must not keep anyone signed in.
  if (credentials) revokeSession(credentials.token);
  return inTurn(() => close(account, null));
}

/** One turn from start to end: the server drops the socket as it deletes, and that must not close the queue before it is emptied. */
export const deleteAccount = () =>
  inTurn(async () => {
    const { account } = session.get();
    await account.request({ method: 'DELETE', path: '/me' });
    await Promise.all([account.outbox.discardAll(), account.drafts.dropAll()]);
    await close(account, null);
  });

/** Runs `cleanUp` whenever a session ends, for whatever reason. Returns the function that cancels this. */
export function onSignOut(cleanUp) {
  cleanUps.add(cleanUp);
  return () => cleanUps.delete(cleanUp);
}

const reachOf = ({ role, org_id, permissions }) => JSON.stringify([role, org_id, permissions]);

/** Picks up a changed name, role or permission. A failure leaves the user as last known. */
export async function refreshUser() {
  const { account } = session.get();
  const answer = await account?.request({ path: '/me' }).catch(() => null);
  if (!answer) return;
  await inTurn(async () => {
    if (account !== session.get().account || !credentials || JSON.stringify(answer.data) === JSON.stringify(credentials.user)) return;
    const reachChanged = reachOf(answer.data) !== reachOf(credentials.user);
    credentials = { ...credentials, user: answer.data };
    update({ user: answer.data });
    await sessionSecrets.set('session', JSON.stringify(credentials));
    if (!reachChanged) return;
    await account.savedReads.forget(() => true);
    account.announceChange();
  }).catch((error) => console.warn('The user record was not saved.', error.message));
}
