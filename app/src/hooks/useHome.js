import { useMemo } from 'react';
import { adjustedCounts, listedTasks, savedHome } from '../services/caseload/views';
import { deviceTimeZone } from '../services/device/timeZone';
import { isTaskChange } from '../services/outbox/changes';
import { useAccount, useChanges } from './reading/useAccount';
import { TIME_SENSITIVE, usePrefersSaved, useSavedData } from './reading/useSavedData';
import { statusOf, useServerRecord } from './reading/useServerRead';
import { useNow } from './useNow';

function withChanges(home, changes, scope) {
  return {
    ...home,
    today: listedTasks(home.today, changes, { ...scope, group: 'today' }),
    overdue: listedTasks(home.overdue, changes, { ...scope, group: 'overdue' }),
    counts: adjustedCounts(home.counts, { today: home.today, overdue: home.overdue }, changes, scope),
  };
}

export function useHome() {
  const { account, user } = useAccount();
  const { saved, hasTasks, loading } = useSavedData();
  const now = useNow();

  function onAnswer({ data, asOf }) {
    if (!data) return;
    account.caseload.saveTasks([...data.today, ...data.overdue], asOf);
    account.caseload.saveAttention(data.attention);
  }

  const read = useServerRecord('/home', { tz: deviceTimeZone() }, { persist: false, onAnswer, ...TIME_SENSITIVE });
  const source = usePrefersSaved(read) && hasTasks && saved;
  const changes = useChanges(isTaskChange, source ? undefined : read.asOf);

  const data = useMemo(() => {
    const scope = { belongs: (task) => task.assignee_id === user.id, now };
    return source ? savedHome(source, changes, scope) : read.data && withChanges(read.data, changes, scope);
  }, [source, read.data, changes, user.id, now]);

  return { data, ...statusOf(read, Boolean(data), loading) };
}
