import { leadKeys } from '@admissions/rules';
import { createObservable } from '../observable';
import { withFileChanges, withTaskChanges } from '../outbox/changes';
import { leadHolding } from './views';

/** `syncedAsOf` is when the last whole sync began. `tasksRevision` is undefined until her tasks have been fetched once. */
const NOTHING_SAVED = { loaded: false, syncedAsOf: 0, tasksRevision: undefined, leads: new Map(), tasks: new Map(), attention: [] };
const VOID_REVISION = 'void';

/** What lists and search need of a file, so that they never have to open one. */
function rowOf({ applications, tasks, notes, conversation, documents, snapshot, education, counts, next_cursors, ...lead }) {
  return { ...lead, ...leadKeys(lead), record_ids: [...applications, ...tasks].map(({ id }) => id) };
}

function changed(map, changes) {
  const next = new Map(map);
  changes.forEach(([id, value]) => (value === undefined ? next.delete(id) : next.set(id, value)));
  return next;
}

const under = (prefix, changes) => changes.map(([id, value]) => [prefix + id, value]);

/**
 * A counsellor's saved leads and tasks. Rows and tasks are held in memory; a file is read from disk when it is opened.
 * `sentSince(asOf)` gives her own writes that an answer asked for at `asOf` may have missed.
 */
export function openCaseload({ vault, isKept, ownsTask, sentSince, onDropped }) {
  const state = createObservable(NOTHING_SAVED);
  // Apart from `state`, so that opening a file redraws no list.
  const openFiles = createObservable(new Map());
  const update = (changes) => state.set({ ...state.get(), ...changes });

  async function load() {
    const byId = (entries) => new Map(entries.map(([, record]) => [record.id, record]));
    const [leads, tasks, syncedAsOf = 0, tasksRevision, attention = []] = await Promise.all([
      vault.entries('lead:').then(byId),
      vault.entries('task:').then(byId),
      vault.get('synced'),
      vault.get('tasks-revision'),
      vault.get('attention'),
    ]);
    update({ leads, tasks, syncedAsOf, tasksRevision, attention });
  }

  // The server has all of this, so a store that cannot be read starts empty and is filled again.
  let turn = load()
    .catch(() => {})
    .then(() => update({ loaded: true }));

  /** Changes take turns. One that the disk cannot take is left out, and the next sync brings it again. */
  function inTurn(step) {
    return (...input) => {
      turn = turn.then(() => step(...input)).catch((error) => console.warn('Saved data was not updated.', error.message));
      return turn;
    };
  }

  const whenKept = (step) => inTurn((...input) => isKept() && step(...input));

  /** Takes [id, file] pairs. An undefined file drops its lead. */
  async function putFiles(given) {
    const files = given.filter(([id, file]) => file || state.get().leads.has(id));
    if (!files.length) return;
    const rows = files.map(([id, file]) => [id, file && rowOf(file)]);
    const dropped = files.filter(([, file]) => !file).map(([id]) => state.get().leads.get(id));
    await vault.write([...under('file:', files), ...under('lead:', rows)]);
    const open = files.filter(([id]) => openFiles.get().has(id));
    openFiles.set(changed(openFiles.get(), open));
    update({ leads: changed(state.get().leads, rows) });
    if (dropped.length) await onDropped(dropped);
  }

  /** Any change that does not come from a sync voids the revision, so that the next sync checks it. */
  async function putTasks(tasks, syncedRevision) {
    const { tasks: saved, tasksRevision: earlier } = state.get();
    const different = tasks.filter(([id, task]) => JSON.stringify(task) !== JSON.stringify(saved.get(id)));
    if (!different.length && !syncedRevision) return;
    const tasksRevision = syncedRevision ?? (earlier && VOID_REVISION);
    await vault.write([...under('task:', different), ['tasks-revision', tasksRevision]]);
    update({ tasks: different.length ? changed(saved, different) : saved, tasksRevision });
  }

  const asEntries = (tasks) => tasks.map((task) => [task.id, ownsTask(task) ? task : undefined]);
  const tasksWhere = (test) => [...state.get().tasks.values()].filter(test).map(({ id }) => [id, undefined]);
  const saveFiles = (files, asOf) =>
    putFiles(files.map((file) => [file.id, file.status === 'lost' ? undefined : withFileChanges(file, sentSince(asOf))]));
  const dropLeads = (ids) => putFiles(ids.map((id) => [id, undefined]));

  return {
    state,
    openFiles,
    settled: () => turn,
    /** Whether a lead, an application or a task is saved. A task whose lead is not saved, such as a lost one, does not count. */
    holds(id) {
      const { leads, tasks } = state.get();
      if (tasks.has(id)) return !tasks.get(id).lead_id || leads.has(tasks.get(id).lead_id);
      return leads.has(id) || Boolean(leadHolding(leads, id));
    },
    /** Brings a file into `openFiles`, as null if none is saved. */
    openFile: inTurn(async (id) => {
      if (openFiles.get().has(id)) return;
      const file = await vault.get(`file:${id}`).catch(() => null);
      openFiles.set(changed(openFiles.get(), [[id, file ?? null]]));
    }),
    /** Opens every file, so it is only for when the server cannot be asked. */
    readApplications: async () => (await vault.entries('file:').catch(() => [])).flatMap(([, file]) => file.applications),
    saveFiles: whenKept(saveFiles),
    /** A screen's copy holds only the newest notes and entries. It never replaces a fuller one, and asks the next sync for one. */
    saveOpenedFile: whenKept((file, asOf) => {
      const abridged = Object.values(file.next_cursors).some(Boolean);
      if (abridged && state.get().leads.get(file.id)?.revision === file.revision) return;
      return saveFiles([{ ...file, abridged }], asOf);
    }),
    dropLeads: inTurn(dropLeads),
    dropAll: inTurn(async () => {
      await dropLeads([...state.get().leads.keys()]);
      await putTasks(tasksWhere(() => true));
    }),
    dropTasks: inTurn((test) => putTasks(tasksWhere(test))),
    saveTasks: whenKept((tasks, asOf) => putTasks(asEntries(withTaskChanges(tasks, sentSince(asOf))))),
    replaceTasks: whenKept((tasks, asOf, revision) => {
      const current = withTaskChanges(tasks, sentSince(asOf));
      return putTasks([...new Map([...tasksWhere(() => true), ...asEntries(current)])], current === tasks ? revision : VOID_REVISION);
    }),
    saveAttention: whenKept(async (attention) => {
      await vault.write([['attention', attention]]);
      update({ attention });
    }),
    markSynced: inTurn(async (syncedAsOf) => {
      await vault.write([['synced', syncedAsOf]]);
      update({ syncedAsOf });
    }),
    /** Keeps a write that has just left the queue, in case the signal goes before the next sync. */
    saveSent: whenKept(async (change) => {
      const { kind, record } = change;
      if (kind === 'lead') return putFiles([[record.id, record]]);
      if (kind === 'task' || kind === 'completion') await putTasks(asEntries([record]));
      const file = record.lead_id && (await vault.get(`file:${record.lead_id}`));
      if (file) await putFiles([[file.id, withFileChanges(file, [change])]]);
    }),
  };
}
