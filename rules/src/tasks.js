import { millis, nextMidnight } from './time.js';

/** Pass `midnight` when grouping many tasks, or for a zone other than the device's. */
export function taskGroup(task, now, midnight = nextMidnight(now)) {
  if (task.done) return 'done';
  const due = millis(task.due_at);
  if (due < millis(now)) return 'overdue';
  return due < millis(midnight) ? 'today' : 'upcoming';
}

export const PAST_REMINDER = 'Choose a reminder time that has not passed.';

export const isPastReminder = (remindAt, now) => Boolean(remindAt) && millis(remindAt) <= millis(now);
