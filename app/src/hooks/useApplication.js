import { useMemo } from 'react';
import { recordsOf, withNewest } from '../services/outbox/changes';
import { useChanges } from './reading/useAccount';
import { usePrefersSaved, useSavedFileHolding } from './reading/useSavedData';
import { pagingOf, statusOf, useServerList, useServerRecord } from './reading/useServerRead';

export function useApplication(id) {
  const read = useServerRecord(id && `/applications/${id}`);
  const file = useSavedFileHolding(id);
  const saved = file?.applications.find((application) => application.id === id);
  const data = (usePrefersSaved(read) && saved) || read.data;
  return { data, ...statusOf(read, Boolean(data), file === undefined) };
}

/** The notes shared with the institution, newest first. */
export function useApplicationNotes(id) {
  const read = useServerList(id && '/notes', { application_id: id });
  const file = useSavedFileHolding(id);
  const savedNotes = !read.answered && !read.gone ? file?.notes : undefined;
  const changes = useChanges(({ record }) => record.application_id === id, read.asOf ?? 0);

  const items = useMemo(() => {
    const onApplication = (notes) => notes.filter((note) => note.application_id === id);
    return withNewest(savedNotes ? onApplication(savedNotes) : read.items, onApplication(recordsOf('note', changes)), 'created_at');
  }, [id, savedNotes, read.items, changes]);

  return { items, ...statusOf(read, read.answered || Boolean(savedNotes) || items.length > 0), ...pagingOf(read) };
}
