import { useEffect, useMemo, useState } from 'react';
import { countApplications, findApplications } from '../services/caseload/applications';
import { useAccount } from './reading/useAccount';
import { useSavedData } from './reading/useSavedData';
import { listStatusOf, useServerList } from './reading/useServerRead';
import { useOnline } from './useOnline';

/** What `findApplications` searches. False while online or with no caseload, and undefined while the disk is read. */
function useSavedApplications() {
  const { caseload } = useAccount().account;
  const { saved, hasLeads } = useSavedData();
  const { leads } = saved;
  const isNeeded = !useOnline() && hasLeads;
  const [applications, setApplications] = useState();

  useEffect(() => {
    if (!isNeeded) return undefined;
    let isWanted = true;
    caseload.readApplications().then((found) => isWanted && setApplications(found));
    return () => {
      isWanted = false;
    };
  }, [caseload, isNeeded, leads]);

  return useMemo(() => isNeeded && applications && { applications, leads }, [isNeeded, applications, leads]);
}

/**
 * Applications across students, and their `counts` by stage. Offline they come from the saved files,
 * and `countSaved(filters)` then stands in for `GET /applications/counts`.
 */
export function useApplicationList({ q, stage, intake, institution_id, org_id }) {
  const read = useServerList('/applications', { q, stage, intake, institution_id, org_id });
  const saved = useSavedApplications();
  const found = useMemo(
    () => saved && !read.gone && findApplications(saved, { q, stage, intake, institution_id }),
    [saved, read.gone, q, stage, intake, institution_id]
  );
  return {
    items: found || read.items,
    counts: found ? countApplications(found).by_stage : read.extra.counts,
    countSaved: found && ((filters) => countApplications(findApplications(saved, filters))),
    ...listStatusOf(read, Boolean(found), read.answered, saved === undefined),
  };
}
