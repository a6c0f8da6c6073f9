import { useMemo } from 'react';
import { findLeads, suggestionsFrom, withNewLeads } from '../services/caseload/views';
import { isLeadChange, recordsOf } from '../services/outbox/changes';
import { useChanges } from './reading/useAccount';
import { TIME_SENSITIVE, usePrefersSaved, useSavedData } from './reading/useSavedData';
import { listStatusOf, useServerList, useServerRecord } from './reading/useServerRead';
import { useAfterPause } from './useAfterPause';
import { useNow } from './useNow';

/** Saved leads answer each keystroke at once; the server is asked when typing pauses. */
export function useLeadList(givenFilters = {}) {
  const filtersText = JSON.stringify(givenFilters);
  const filters = useMemo(() => JSON.parse(filtersText), [filtersText]);
  const { saved, kept, hasLeads, loading } = useSavedData();
  const now = useNow();
  const q = useAfterPause(filters.q);
  const answer = useServerList('/leads', { ...filters, q }, { persist: !kept, ...TIME_SENSITIVE });
  const read = { ...answer, stale: answer.stale || q !== filters.q };
  const searchSaved = usePrefersSaved(read) && kept && (hasLeads || Boolean(read.failure));
  const newerRows = read.answered && !read.stale && read.asOf > saved.syncedAsOf ? read.items : undefined;

  const found = useMemo(() => searchSaved && findLeads(saved.leads, filters, now, newerRows), [searchSaved, saved.leads, filters, now, newerRows]);
  // Lost leads are not saved, so finding nothing is believed only when the server cannot be asked.
  const fromSaved = Boolean(found) && (found.length > 0 || (hasLeads && Boolean(read.failure)));
  const rows = fromSaved ? found : read.items;
  const changes = useChanges(isLeadChange, fromSaved ? undefined : (read.asOf ?? 0));
  const items = useMemo(() => withNewLeads(rows, changes, filters), [rows, changes, filters]);

  return { items, ...listStatusOf(read, fromSaved, read.answered || items.length > 0, loading) };
}

/** The values in use for each field that suggests them. Always an object of arrays. */
export function useLeadSuggestions() {
  const { data } = useServerRecord('/leads/suggestions');
  const { leads } = useSavedData().saved;
  const changes = useChanges(isLeadChange);
  return useMemo(() => suggestionsFrom(data, [...leads.values(), ...recordsOf('lead', changes)]), [data, leads, changes]);
}
