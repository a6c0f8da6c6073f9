import dayjs from 'dayjs';
import { isPastReminder } from './tasks.js';
import { daysLaterAt, millis } from './time.js';

const MORNING_HOUR = 9;
const LATER_HOURS = 2;

/** The usual answers to "when?", in the device's zone. Later days keep the time of day of `likeTime`, or take the morning. */
export function dueChoices(now, likeTime) {
  const [hour, minute] = likeTime ? [dayjs(likeTime).hour(), dayjs(likeTime).minute()] : [MORNING_HOUR, 0];
  const inDays = (days) => daysLaterAt(now, days, hour, minute).toISOString();
  const later = dayjs(now).add(LATER_HOURS, 'hour').startOf('hour');
  return {
    ...(later.isSame(now, 'day') && { later: later.toISOString() }),
    tomorrow: inDays(1),
    threeDays: inDays(3),
    week: inDays(7),
  };
}

/** The reminder that is as far ahead of `dueAt` as the task's is of its own due time. */
export const shiftedReminder = (task, dueAt) =>
  task.remind_at ? new Date(millis(task.remind_at) + millis(dueAt) - millis(task.due_at)).toISOString() : null;

/** The times of a task moved to `dueAt`. A reminder that would have passed already rings at the due time instead. */
export function rescheduled(task, dueAt, now) {
  const remindAt = task.remind_at && [shiftedReminder(task, dueAt), dueAt].find((time) => !isPastReminder(time, now));
  return { due_at: dueAt, remind_at: remindAt ?? null };
}
