import { leadHolding } from '../caseload/views';
import { queryClient } from '../queries';
import { changesSince, recordsOf, withTaskChanges } from './changes';
import { composeCompletion, composeCreate } from './compose';

/** Every record that a screen has been given: lists' rows, single records, and the tasks inside files and Home. */
function recordsOnScreens() {
  return queryClient
    .getQueriesData({ type: 'active' })
    .flatMap(([, answer]) => answer?.pages ?? answer ?? [])
    .flatMap(({ data }) => data ?? [])
    .flatMap((record) => [record, record.tasks, record.today, record.overdue].flat());
}

/** The writes that work offline. Each is on disk before it resolves. */
export function queuedWrites({ outbox, caseload }, user) {
  const changes = (asOf) => changesSince(asOf, outbox.sent.get(), outbox.items.get());
  const among = (records, id) => records.find((record) => record?.id === id);

  function findLead(id) {
    return id && (caseload.state.get().leads.get(id) ?? among(recordsOf('lead', changes(0)), id) ?? among(recordsOnScreens(), id));
  }

  function findTask(id) {
    const [{ tasks }, files] = [caseload.state.get(), caseload.openFiles.get()];
    const known = tasks.get(id) ?? among([...recordsOnScreens(), ...[...files.values()].flatMap((file) => file?.tasks)], id);
    return withTaskChanges(known ? [known] : [], changes(known ? Infinity : 0), (task) => task.id === id)[0];
  }

  const leadIdOfCase = (id) => id && (leadHolding(caseload.state.get().leads, id)?.id ?? among(recordsOnScreens(), id)?.lead_id);

  const compose = (kind, values) => composeCreate(kind, values, { user, lead: findLead(values.lead_id ?? leadIdOfCase(values.application_id)) });
  const creator = (kind) => async (values, draft) => outbox.submit(compose(kind, values), draft);

  return {
    createLead: creator('lead'),
    createNote: creator('note'),
    createTask: creator('task'),
    createConversationEntry: creator('entry'),
    async setTaskDone(id, done) {
      await outbox.add(composeCompletion(id, done, findTask(id)));
    },
    editUnsent: async (item, values) => outbox.edit(item.id, compose(item.kind, { ...item.body, ...values })),
  };
}
