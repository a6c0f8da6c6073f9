import { conversationEntrySchema, leadSchema, noteSchema, taskSchema } from '@admissions/rules';

const creating = (path) => (body) => ({ method: 'POST', path, body });

/**
 * The writes that can wait for a connection.
 * `perishable` is a time that the server may refuse hours later, or because the device's clock is wrong. The write then goes without it.
 */
export const KINDS = {
  lead: { toRequest: creating('/leads'), schema: (user) => leadSchema(user.default_country) },
  note: { toRequest: creating('/notes'), schema: () => noteSchema },
  task: { toRequest: creating('/tasks'), schema: () => taskSchema, perishable: 'remind_at' },
  entry: { toRequest: creating('/conversation-entries'), schema: () => conversationEntrySchema, perishable: 'at' },
  completion: { toRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/tasks/${id}`, body }), perishable: 'done_at' },
};

export const isCreateOf = ({ kind, body }, id) => body.id === id && kind !== 'completion';

/** The ids of an item's record, and of the student and the application that it is about. */
export const subjectsOf = ({ record }) => [record.id, record.lead_id, record.application_id].filter(Boolean);

/** An item needs the earlier one that creates its lead, or that creates or completes its task. */
const needs = (item, earlier) => [item.body.lead_id, item.body.id].includes(earlier.body.id);

/** The items that cannot go until one of `blockers` has, directly or through another. */
function dependantsOf(blockers, items) {
  const blocking = [...blockers];
  for (const item of items) {
    if (!blockers.includes(item) && blocking.some((earlier) => earlier.order < item.order && needs(item, earlier))) blocking.push(item);
  }
  return blocking.slice(blockers.length);
}

/** What is discarded along with an item. A later completion of a task can go without an earlier one. */
export function discardedWith(id, items) {
  const creates = items.filter((item) => item.id === id && item.kind !== 'completion');
  return dependantsOf(creates, items);
}

export const heldItems = (items) =>
  dependantsOf(
    items.filter((item) => item.refusal),
    items
  );

/** Once an attempt has gone unanswered the server may hold the record, and would answer an edited repeat with the original. */
export const isEditable = (item) => item.kind !== 'completion' && !item.attempted;
