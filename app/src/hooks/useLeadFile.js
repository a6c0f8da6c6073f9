import { useCallback, useEffect, useMemo, useState } from 'react';
import { rescored } from '../services/caseload/views';
import { recordsOf, withFileChanges, withNewest } from '../services/outbox/changes';
import { useAccount, useChanges, useIsUnsent } from './reading/useAccount';
import { TIME_SENSITIVE, usePrefersSaved, useSavedFile } from './reading/useSavedData';
import { pagingOf, statusOf, useServerList, useServerRecord } from './reading/useServerRead';
import { useNow } from './useNow';

const NO_ITEMS = [];
const OLDER_PAGE = 200;
const SCROLL_PAUSE_MS = 150;
/** Long enough for the parts of one screen to share a request. */
const FRESH_MS = 2000;

function useFile(id, queryOptions) {
  const { caseload, keepsCaseload } = useAccount().account;
  const savedFile = useSavedFile(id);
  const now = useNow();

  function onAnswer({ data, asOf }) {
    if (data?.id !== id) caseload.dropLeads([id]);
    if (data) caseload.saveOpenedFile(data, asOf);
    else caseload.dropTasks((task) => task.lead_id === id);
  }

  const read = useServerRecord(id && `/leads/${id}`, null, { enabled: !useIsUnsent(id), persist: !keepsCaseload(), onAnswer, ...queryOptions });
  const fromSaved = (usePrefersSaved(read) || savedFile?.revision > read.data?.revision) && Boolean(savedFile);
  const known = fromSaved ? savedFile : read.data;
  const isOwn = ({ record }) => Boolean(id) && [record.id, record.lead_id].some((other) => other === id || (known && other === known.id));
  const changes = useChanges(isOwn, fromSaved ? undefined : (read.asOf ?? 0));

  const data = useMemo(() => {
    const created = recordsOf('lead', changes).find((lead) => lead.id === id);
    const file = created?.pending ? created : (known ?? created);
    if (!file || read.gone) return undefined;
    return withFileChanges(fromSaved ? rescored(file, now) : file, changes, id);
  }, [known, changes, id, read.gone, fromSaved, now]);

  return { data, ...statusOf(read, Boolean(data), savedFile === undefined) };
}

export const useLeadFile = (id) => useFile(id, { staleTime: FRESH_MS, ...TIME_SENSITIVE });

/** For a row: reads its saved file off the disk once scrolling pauses, so that a tap draws the file in its first render. */
export function useFileAtHand(id) {
  const { caseload } = useAccount().account;
  useEffect(() => {
    const timer = setTimeout(() => caseload.state.get().leads.has(id) && caseload.openFile(id), SCROLL_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [caseload, id]);
}

/** Starts from the page inside the file. Scrolling reads the list from its top, so that nothing added since can leave a gap. */
function useFileList(id, name, { path, params, timeField }) {
  const { data: file, ...status } = useFile(id, { refetchOnMount: false, retryOnMount: false });
  const [scrolledId, setScrolledId] = useState(null);
  const scrolled = Boolean(file?.next_cursors[name]) && scrolledId === id;
  const older = useServerList(path, { ...params, lead_id: file?.id, limit: OLDER_PAGE }, { enabled: scrolled });
  const newest = file?.[name] ?? NO_ITEMS;
  const hasOlder = scrolled && older.answered;

  const items = useMemo(
    () => (hasOlder ? withNewest(older.items, [...newest].reverse(), timeField) : newest),
    [hasOlder, older.items, newest, timeField]
  );
  const startScrolling = useCallback(() => setScrolledId(id), [id]);
  const paging = hasOlder ? pagingOf(older) : { hasMore: Boolean(file?.next_cursors[name]), loadingMore: older.waiting, loadMore: startScrolling };

  return { items, ...status, ...paging };
}

/** Newest first. */
export const useLeadNotes = (id) => useFileList(id, 'notes', { path: '/notes', timeField: 'created_at' });

/** Newest first. */
export const useConversation = (id) =>
  useFileList(id, 'conversation', { path: '/conversation-entries', params: { order: 'newest' }, timeField: 'at' });
