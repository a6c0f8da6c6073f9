import { useCallback, useMemo } from 'react';
import { adjustedCounts, countGroups, groupTasks, listedTasks } from '../services/caseload/views';
import { deviceTimeZone } from '../services/device/timeZone';
import { compareTasks, isTaskChange, recordsOf, withTaskChanges } from '../services/outbox/changes';
import { useAccount, useChanges, useIsUnsent } from './reading/useAccount';
import { TIME_SENSITIVE, usePrefersSaved, useSavedData, useSavedFile, useSavedFileHolding } from './reading/useSavedData';
import { listStatusOf, statusOf, useServerList, useServerRecord } from './reading/useServerRead';
import { useNow } from './useNow';

const NO_TASKS = [];

/** One student's tasks, else those of the chosen assignee, else a counsellor's own. */
function useTaskScope({ lead_id, assignee: chosen }) {
  const { user } = useAccount();
  const assignee = chosen ?? (user.role === 'counsellor' && !lead_id ? user.id : null);
  return useCallback((task) => (!lead_id || task.lead_id === lead_id) && (!assignee || task.assignee_id === assignee), [lead_id, assignee]);
}

export function useTaskList(filters = {}) {
  const { group, lead_id } = filters;
  const { caseload } = useAccount().account;
  const { saved, kept, hasTasks, loading } = useSavedData();
  const file = useSavedFile(lead_id);
  const leadIsUnsent = useIsUnsent(lead_id);
  const belongs = useTaskScope(filters);
  const now = useNow();

  const onAnswer = ({ data, asOf }) => data && caseload.saveTasks(data, asOf);
  const read = useServerList('/tasks', { ...filters, tz: deviceTimeZone() }, { enabled: !leadIsUnsent, persist: !kept, onAnswer, ...TIME_SENSITIVE });
  const savedTasks = lead_id ? (leadIsUnsent ? NO_TASKS : file?.tasks) : hasTasks && saved.tasks;
  const source = usePrefersSaved(read) && savedTasks;
  const changes = useChanges(isTaskChange, source ? undefined : (read.asOf ?? 0));
  const listed = read.stale ? NO_TASKS : read.items;
  const serverCounts = read.extra.counts;

  const { items, counts } = useMemo(() => {
    if (!source) {
      return {
        items: listedTasks(listed, changes, { group, belongs, now }),
        counts: serverCounts && adjustedCounts(serverCounts, group ? { [group]: listed } : groupTasks(listed, now), changes, { belongs, now }),
      };
    }
    const tasks = withTaskChanges([...source.values()], changes, belongs);
    const groups = groupTasks(tasks, now);
    return { items: group ? groups[group] : tasks.sort(compareTasks), counts: countGroups(groups) };
  }, [source, listed, serverCounts, changes, group, belongs, now]);

  const hasContent = (read.answered && !read.stale) || items.length > 0;
  return { items, counts, ...listStatusOf(read, Boolean(source), hasContent, loading || file === undefined || read.stale) };
}

export function useTask(id) {
  const { caseload } = useAccount().account;
  const { saved, kept } = useSavedData();
  const file = useSavedFileHolding(id);
  const onAnswer = ({ data, asOf }) => (data ? caseload.saveTasks([data], asOf) : caseload.dropTasks((task) => task.id === id));
  const read = useServerRecord(id && `/tasks/${id}`, null, { enabled: !useIsUnsent(id), persist: !kept, onAnswer });
  const savedTask = usePrefersSaved(read) && (saved.tasks.get(id) ?? file?.tasks.find((task) => task.id === id));
  const known = savedTask || read.data;
  const changes = useChanges(isTaskChange, savedTask ? undefined : (read.asOf ?? 0));

  const data = useMemo(
    () => (read.gone ? undefined : withTaskChanges(known ? [known] : [], changes, (task) => task.id === id)[0]),
    [read.gone, known, changes, id]
  );
  return { data, ...statusOf(read, Boolean(data), file === undefined) };
}

/** A counsellor's own open tasks, saved and queued, with no request. Undefined until they are known. */
export function useOwnTasks() {
  const { user } = useAccount();
  const { saved, hasTasks, loading } = useSavedData();
  const changes = useChanges(isTaskChange);
  return useMemo(() => {
    if (loading || (!hasTasks && !recordsOf('task', changes).length)) return undefined;
    return withTaskChanges([...saved.tasks.values()], changes, (task) => task.assignee_id === user.id).filter((task) => !task.done);
  }, [loading, hasTasks, saved.tasks, changes, user.id]);
}
