import i18next from 'i18next';

const REMINDER = 'reminder:';

export const isReminderId = (id) => id.startsWith(REMINDER);

export const wantsAlerts = (user, kind) => user.push_enabled && !user.muted_kinds.includes(kind);

function reminderOf(task) {
  const at = Date.parse(task.remind_at);
  return {
    // A moved reminder is a new alert, so it fires even if the old one already has.
    id: `${REMINDER}${task.id}:${at}`,
    at,
    channel: 'reminders',
    title: task.title,
    body: i18next.t(task.lead_name ? 'reminders:aboutStudent' : 'reminders:aboutTask', { name: task.lead_name }),
    data: { record_type: 'task', record_id: task.id },
  };
}

/** The reminders of the user's open tasks, soonest first. */
export const remindersOf = (tasks, user) =>
  tasks
    .filter((task) => task.remind_at && !task.done && (task.assignee_id ?? user.id) === user.id)
    .map(reminderOf)
    .sort((first, second) => first.at - second.at);

export const alertOf = ({ id, kind, title, record_type, record_id }) => ({
  id: `notification:${id}`,
  channel: kind === 'reminder' ? 'reminders' : 'updates',
  title,
  data: { record_type: record_type ?? '', record_id: record_id ?? '' },
});
