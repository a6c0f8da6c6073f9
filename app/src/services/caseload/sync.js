import { nextTick } from '../ids';

const BATCH = { largest: 100, smallest: 10 };
/** Nobody is waiting on these requests, and they are the largest. */
const TIMEOUT_MS = 60_000;

/** Returns the function that brings the saved caseload in line with the server, fetching only what differs. It never throws. */
export function createSync({ caseload, request, keepsCaseload }) {
  let batchSize = BATCH.largest;
  let manifest;

  async function fetchNow(path, params) {
    const asOf = nextTick();
    return [(await request({ path, params, timeout: TIMEOUT_MS })).data, asOf];
  }

  async function sync() {
    // Only leads saved before the manifest was asked for can be judged by their absence from it.
    const savedIds = [...caseload.state.get().leads.keys()];
    const [newer, asOf] = await fetchNow('/sync/manifest', { unless: manifest?.digest });
    manifest = newer ?? manifest;
    const listed = new Set(manifest.leads.map(({ id }) => id));
    const gone = savedIds.filter((id) => !listed.has(id));
    const tasksDiffer = manifest.tasks_revision !== caseload.state.get().tasksRevision;
    // A student's tasks go before her file, in case the sync breaks off. Those that are still hers come back in the next request.
    if (tasksDiffer) await caseload.dropTasks((task) => gone.includes(task.lead_id));
    await caseload.dropLeads(gone);

    if (tasksDiffer) {
      const [{ tasks, revision }, tasksAsOf] = await fetchNow('/sync/tasks');
      await caseload.replaceTasks(tasks, tasksAsOf, revision);
    }

    const { leads } = caseload.state.get();
    const outdated = manifest.leads.filter(({ id, revision }) => leads.get(id)?.revision !== revision || leads.get(id).abridged).map(({ id }) => id);
    while (outdated.length) {
      await caseload.saveFiles(...(await fetchNow('/sync/files', { ids: outdated.splice(0, batchSize).join(',') })));
    }
    await caseload.markSynced(asOf);
  }

  return async () => {
    await caseload.settled();
    if (!keepsCaseload()) return caseload.dropAll();
    try {
      await sync();
      batchSize = BATCH.largest;
    } catch {
      // What arrived is kept. A weak link gets smaller batches next time, so that it still makes headway.
      batchSize = Math.max(BATCH.smallest, Math.ceil(batchSize / 2));
    }
  };
}
