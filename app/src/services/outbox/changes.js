import { millis } from '@admissions/rules';

const pendingChanges = new WeakMap();

/** The same object for as long as the item is unchanged, so that screens can tell what is new. */
function pendingChange(item) {
  const { kind, before, record, refusal } = item;
  if (!pendingChanges.has(item)) pendingChanges.set(item, { kind, before, record: { ...record, pending: true, refusal: refusal?.message ?? null } });
  return pendingChanges.get(item);
}

/**
 * This device's writes that an answer cannot include yet: those sent after it was asked for (`asOf`), then those still queued.
 * A change is `{ kind, record }`; the record of a queued one is marked `pending`.
 */
export function changesSince(asOf, sent, queued = []) {
  const missed = sent.filter(({ sentAt }) => sentAt > asOf);
  // An item stays queued a moment after it is sent, until the saved data has it.
  const arrived = new Set(missed.map(({ id }) => id));
  const pending = queued.filter(({ id, kind, refusal }) => !arrived.has(id) && !(kind === 'completion' && refusal)).map(pendingChange);
  return [...missed, ...pending];
}

export const recordsOf = (kind, changes) => changes.filter((change) => change.kind === kind).map(({ record }) => record);
export const isLeadChange = ({ kind }) => kind === 'lead';
export const isTaskChange = ({ kind }) => kind === 'task' || kind === 'completion';

/** One record for each id, the last given. */
export const uniqueById = (records) => [...new Map(records.map((record) => [record.id, record])).values()];

/** Adds records, given oldest first, to a list that is newest first. */
export function withNewest(records, added, timeField) {
  if (!added.length) return records;
  return uniqueById([...[...added].reverse(), ...records, ...added]).sort((a, b) => millis(b[timeField]) - millis(a[timeField]));
}

/** Open tasks by due time, then done ones, the latest first. */
export function compareTasks(a, b) {
  if (a.done !== b.done) return a.done ? 1 : -1;
  return (a.done ? millis(b.done_at) - millis(a.done_at) : millis(a.due_at) - millis(b.due_at)) || (a.id < b.id ? -1 : 1);
}

/** Applies task changes to a list. A task that is not in it yet joins if it `belongs`. */
export function withTaskChanges(tasks, changes, belongs = () => true) {
  const relevant = changes.filter(isTaskChange);
  if (!relevant.length) return tasks;
  const byId = new Map(tasks.map((task) => [task.id, task]));
  for (const { kind, record } of relevant) {
    const known = byId.get(record.id);
    const { done, done_at, pending } = record;
    if (known) byId.set(record.id, kind === 'completion' && pending ? { ...known, done, done_at, pending } : record);
    else if (record.due_at && belongs(record)) byId.set(record.id, record);
  }
  return [...byId.values()].sort(compareTasks);
}

/** Applies changes to a lead's file. `askedId` differs from the file's own when that lead was merged into this one. */
export function withFileChanges(file, changes, askedId = file.id) {
  const own = changes.filter(({ record }) => record.lead_id === file.id || record.lead_id === askedId);
  if (!own.length) return file;
  const lists = {
    notes: withNewest(file.notes, recordsOf('note', own), 'created_at'),
    conversation: withNewest(file.conversation, recordsOf('entry', own), 'at'),
    tasks: withTaskChanges(file.tasks, own),
  };
  const counts = Object.entries(lists).map(([name, list]) => [name, file.counts[name] + list.length - file[name].length]);
  return { ...file, ...lists, counts: { ...file.counts, ...Object.fromEntries(counts) } };
}
