import { openCaseload } from './caseload/caseload';
import { createSync } from './caseload/sync';
import { openDrafts } from './drafts';
import { request } from './http';
import { createLiveUpdates } from './live/liveUpdates';
import { createPushService } from './live/PushService';
import { online } from './network';
import { changesSince } from './outbox/changes';
import { isCreateOf } from './outbox/kinds';
import { openOutbox } from './outbox/outbox';
import { createSavedReads } from './queries';
import { openRecentItems } from './recentItems';
import { localError } from './RequestError';
import { openVault } from './storage/vault';

/** Clearing out old reads parses them all, so it keeps out of the way of the first screens. */
const TIDY_AFTER_MS = 60_000;

/** Everything that belongs to one signed-in account. Once closed, it sends and stores nothing more. */
export async function openAccount({ token, user, savedData }, { currentUser, recheckUser, onSessionEnded }) {
  let closed = false;
  let tidying;

  /** Runs `send` with this account's token, and ends the session if the server says it is over. */
  async function authorised(send) {
    if (closed) throw localError('signed_out');
    if (!online.get()) throw localError('offline');
    try {
      const answer = await send(token);
      if (closed) throw localError('signed_out');
      return answer;
    } catch (error) {
      if (error.endsSession && !closed) onSessionEnded(error.code);
      throw error;
    }
  }

  const send = (options) => authorised(() => request({ ...options, token }));
  const keepsCaseload = () => currentUser()?.role === 'counsellor';
  const announceChange = () => live.refreshAll();

  const vault = await openVault(savedData);
  const savedReads = createSavedReads(vault);
  const [recent, drafts, outbox] = await Promise.all([
    openRecentItems(vault),
    openDrafts(user.id),
    openOutbox({ userId: user.id, request: send, onSent: (change) => caseload.saveSent(change), onChanged: announceChange }),
  ]);
  const caseload = openCaseload({
    vault,
    isKept: () => !closed && keepsCaseload(),
    ownsTask: (task) => task.assignee_id === user.id,
    sentSince: (asOf) => changesSince(asOf, outbox.sent.get()),
    onDropped(leads) {
      recent.hide(leads.flatMap(({ id, record_ids }) => [id, ...record_ids]));
      return savedReads.forget((text) => leads.some(({ id }) => text.includes(id)));
    },
  });
  const syncCaseload = createSync({ caseload, request: send, keepsCaseload });
  const isOnDevice = (id) => caseload.holds(id) || outbox.items.get().some((item) => isCreateOf(item, id));

  async function sync() {
    await syncCaseload();
    if (keepsCaseload()) await recent.review(isOnDevice, send);
  }

  const push = createPushService({ token, request: send });
  const live = createLiveUpdates({ push, outbox, recheckUser, keepsCaseload, sync });

  return {
    authorised,
    request: send,
    recheckUser,
    announceChange,
    keepsCaseload,
    caseload,
    outbox,
    drafts,
    recent,
    savedReads,
    push,
    start() {
      live.start();
      tidying = setTimeout(() => savedReads.forgetOld().catch(() => {}), TIDY_AFTER_MS);
    },
    async close() {
      closed = true;
      live.stop();
      clearTimeout(tidying);
      await Promise.all([outbox.close(), drafts.close(), vault.close()]);
    },
  };
}
