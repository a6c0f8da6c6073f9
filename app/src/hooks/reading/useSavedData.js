import { useEffect, useSyncExternalStore } from 'react';
import { leadHolding } from '../../services/caseload/views';
import { useOnline } from '../useOnline';
import { useAccount, useObservable } from './useAccount';

const MINUTE_MS = 60_000;

/** Scores lapse and tasks fall due with no event to say so. */
export const TIME_SENSITIVE = { refetchInterval: MINUTE_MS };

/** The saved caseload. `kept` is false for an account that has none, whose reads are each saved as they come instead. */
export function useSavedData() {
  const { account } = useAccount();
  const saved = useObservable(account.caseload.state);
  const kept = account.keepsCaseload();
  return { saved, kept, loading: kept && !saved.loaded, hasLeads: kept && saved.syncedAsOf > 0, hasTasks: kept && Boolean(saved.tasksRevision) };
}

/** One saved file: undefined while the disk is read, null if there is none. */
export function useSavedFile(id) {
  const { caseload, keepsCaseload } = useAccount().account;
  const { openFiles } = caseload;
  const file = useSyncExternalStore(openFiles.subscribe, () => (id && keepsCaseload() ? openFiles.get().get(id) : null));
  useEffect(() => {
    if (file === undefined) caseload.openFile(id);
  }, [caseload, id, file]);
  return file;
}

/** The saved file that holds an application or a task. */
export function useSavedFileHolding(recordId) {
  const { saved, loading } = useSavedData();
  const file = useSavedFile(leadHolding(saved.leads, recordId)?.id);
  return loading ? undefined : file;
}

/** The server's answer wins while it is current. Saved data stands in before it arrives, and when it cannot be renewed. */
export function usePrefersSaved(read) {
  const online = useOnline();
  return !read.gone && (!online || !read.answered || read.stale);
}
