import { compareLeads, leadKeys, leadMatches, matchKey, nextMidnight, scoreLead, TASK_GROUPS, taskGroup } from '@admissions/rules';
import { compareTasks, isTaskChange, recordsOf, uniqueById, withTaskChanges } from '../outbox/changes';

const PRIORITY_LEADS = 10;
const SUGGESTED_FIELDS = ['source', 'city', 'state', 'region', 'intake', 'country_interest'];

/** The score as time has left it. Time only ever lowers a score. */
export function rescored(lead, now) {
  if (!lead.engagement_score || !lead.score_inputs) return lead;
  const { score } = scoreLead(lead, now);
  return score === lead.engagement_score ? lead : { ...lead, engagement_score: score };
}

const withKeys = (lead) => ({ ...lead, ...leadKeys(lead) });

/** Searches saved rows as the server would. `newerRows` are rows that the server listed since the last sync. */
export function findLeads(saved, filters, now, newerRows = []) {
  const rows = newerRows.length
    ? uniqueById([...saved.values(), ...newerRows.map((row) => withKeys({ ...saved.get(row.id), ...row }))])
    : [...saved.values()];
  const matches = leadMatches(filters);
  return rows
    .filter(matches)
    .map((row) => rescored(row, now))
    .filter(matches)
    .sort(compareLeads(filters));
}

const keyedDrafts = new WeakMap();

/** Leads that the list cannot hold yet go on top, the newest first. */
export function withNewLeads(rows, changes, filters) {
  const created = recordsOf('lead', changes);
  if (!created.length) return rows;
  const matches = leadMatches(filters);
  const listed = new Set(rows.map(({ id }) => id));
  const added = created.filter((lead) => {
    if (!keyedDrafts.has(lead)) keyedDrafts.set(lead, withKeys(lead));
    return (lead.pending || !listed.has(lead.id)) && matches(keyedDrafts.get(lead));
  });
  const addedIds = new Set(added.map(({ id }) => id));
  return [...added.reverse(), ...rows.filter(({ id }) => !addedIds.has(id))];
}

/** The server's suggestions, followed by any other value that these leads use. */
export function suggestionsFrom(known, leads) {
  const valuesOf = (field) => {
    const spellings = new Set([...(known?.[field] ?? []), ...leads.map((lead) => lead[field]).filter(Boolean)]);
    const seen = new Set();
    return [...spellings].filter((value) => !seen.has(matchKey(value)) && seen.add(matchKey(value)));
  };
  return Object.fromEntries(SUGGESTED_FIELDS.map((field) => [field, valuesOf(field)]));
}

/** Every group of tasks by the device's clock. */
export function groupTasks(tasks, now) {
  const midnight = nextMidnight(now);
  const groups = Object.fromEntries(TASK_GROUPS.map((group) => [group, []]));
  [...tasks].sort(compareTasks).forEach((task) => groups[taskGroup(task, now, midnight)].push(task));
  return groups;
}

export const countGroups = (groups) => Object.fromEntries(Object.entries(groups).map(([group, tasks]) => [group, tasks.length]));

/** One of the server's task lists, with this device's changes moving tasks in and out of it. */
export function listedTasks(tasks, changes, { group, belongs, now }) {
  const changedIds = new Set(changes.filter(isTaskChange).map(({ record }) => record.id));
  return withTaskChanges(tasks, changes, belongs).filter((task) => !group || !changedIds.has(task.id) || taskGroup(task, now) === group);
}

/** The server's counts, moved by this device's changes. `lists` holds the tasks that came with them, by group. */
export function adjustedCounts(counts, lists, changes, { belongs, now }) {
  const adjusted = { ...counts };
  const counted = new Map(Object.values(lists).flatMap((tasks) => tasks.map((task) => [task.id, task])));
  const groupOf = (task) => task?.due_at && taskGroup(task, now);
  const count = (task, step) => {
    if (groupOf(task) in adjusted) adjusted[groupOf(task)] = Math.max(0, adjusted[groupOf(task)] + step);
  };
  function wouldBeListed(task) {
    const list = lists[groupOf(task)];
    return list && (list.length >= counts[groupOf(task)] || (list.length > 0 && compareTasks(task, list.at(-1)) < 0));
  }

  for (const { before, record } of changes.filter((change) => isTaskChange(change) && belongs(change.record))) {
    // The server can have made a change before its reply gets here. The task has then left its old list, and is counted in its new one.
    count(counted.get(record.id) ?? (wouldBeListed(before) ? record : before), -1);
    count(record, 1);
    counted.set(record.id, record);
  }
  return adjusted;
}

/** Home, from saved data alone. */
export function savedHome({ leads, tasks, attention }, changes, { belongs, now }) {
  const { today, overdue } = groupTasks(withTaskChanges([...tasks.values()], changes, belongs), now);
  const atRisk = attention.filter(({ lead_id }) => leads.has(lead_id));
  return {
    today,
    overdue,
    counts: countGroups({ today, overdue, attention: atRisk }),
    priority: findLeads(leads, { priority: true }, now).slice(0, PRIORITY_LEADS),
    attention: atRisk,
  };
}

/** The saved lead whose file has this application or task. */
export const leadHolding = (leads, recordId) => [...leads.values()].find((lead) => lead.record_ids.includes(recordId));
