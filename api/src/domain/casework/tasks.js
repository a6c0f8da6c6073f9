import { isPastReminder, millis, PAST_REMINDER } from '#rules';
import { clock } from '../../clock.js';
import { Task } from '../../models/index.js';
import { forbidden, invalid, notAvailable } from '../../refusal.js';
import { createOnce } from '../createOnce.js';
import { editedFields } from '../edits.js';
import { lockLead, refuseMissing, removeFromFile } from '../leads/find.js';
import { refreshLeads } from '../leads/scoring.js';
import { notify } from '../notifications.js';
import { readTask } from './taskList.js';

function refusePastReminder(remindAt) {
  if (isPastReminder(remindAt, clock.now())) throw invalid({ remind_at: PAST_REMINDER });
}

/** Holds the task's lead, then the task. A merge or a relink in between means starting again. */
async function lockTask(user, id) {
  const read = async (options) => (await Task.findByPk(id, options)) ?? refuseMissing(user, id);
  const { lead_id } = await read();
  const lead = lead_id && (await lockLead(user, lead_id));
  const task = await read({ lock: true });
  if (task.lead_id !== (lead?.id ?? null)) return lockTask(user, id);
  if (!lead && task.assignee_id !== user.id) throw notAvailable();
  return task;
}

async function refreshLeadsOf(...leadIds) {
  const linked = [...new Set(leadIds.filter(Boolean))];
  if (linked.length) await refreshLeads(linked);
}

export function createTask(user, { id, lead_id, assignee_id: wanted, done_at, ...fields }) {
  return createOnce(user, 'task', id, {
    async create(id) {
      const lead = lead_id && (await lockLead(user, lead_id));
      refusePastReminder(fields.remind_at);
      // An admin has no caseload, so their task on a student is for that student's counsellor.
      const assignee_id = lead && user.role === 'admin' ? lead.owner_id : user.id;
      if (wanted && wanted !== assignee_id)
        throw invalid({ assignee_id: "A task is its maker's own, or the student's counsellor's when an admin makes it." });
      await Task.create({ ...fields, ...completion(user, fields.done, done_at), id, lead_id: lead?.id, assignee_id });
      await refreshLeadsOf(lead?.id);
      await notify(user, [assignee_id], { kind: 'assignment', title: (name) => `New task for ${name}`, record_type: 'task', record_id: id, lead });
    },
    read: (id) => readTask(user, id),
  });
}

/** A completion that waited in a phone's queue keeps its own time. */
function completion(user, done, doneAt) {
  if (!done) return { done_at: null, done_by: null };
  return { done_at: new Date(Math.min(millis(doneAt ?? clock.now()), clock.now())), done_by: user.id };
}

/** With a `change_id` the edit is made once, so that a late repeat cannot undo what has happened since. */
export async function editTask(user, id, { change_id, ...edit }) {
  const create = () => applyEdit(user, id, edit);
  if (!change_id) return create();
  return (await createOnce(user, 'task_change', change_id, { create, read: () => readTask(user, id) })).data;
}

async function applyEdit(user, id, { done_at, ...edit }) {
  const task = await lockTask(user, id);
  const formerLeadId = task.lead_id;
  const changes = editedFields(task, edit);
  if ('lead_id' in changes) {
    if (task.assignee_id !== user.id) throw forbidden('Only the person whose task it is can change its student.');
    changes.lead_id &&= (await lockLead(user, changes.lead_id)).id;
  }
  if ('remind_at' in changes) {
    refusePastReminder(changes.remind_at);
    changes.reminded = false;
  }
  await task.update({ ...changes, ...('done' in changes && completion(user, changes.done, done_at)) });
  await refreshLeadsOf(formerLeadId, task.lead_id);
  return readTask(user, id);
}

export async function deleteTask(user, id) {
  const task = await lockTask(user, id);
  await removeFromFile(task, { assignee_id: task.assignee_id });
  await refreshLeadsOf(task.lead_id);
}
