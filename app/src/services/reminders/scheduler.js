import { alertIds, alertPermission, cancelAlert, clearAlerts, scheduleAlert } from '../device/alerts';
import { alertOf, isReminderId, remindersOf, wantsAlerts } from './alertsFor';
import { keepBanners, raiseAlert } from './banners';

/** iOS keeps only 64 pending notifications for an app. */
const SCHEDULED_AT_MOST = 50;

/** Timers stand still while a device sleeps, so a long wait is taken in short steps. */
const LONGEST_WAIT = 60_000;

/** Keeps the device's alerts in step with one account's tasks, and alerts once for each reminder. */
export function createScheduler() {
  // What came due earlier was shown by the system, or waits in the inbox.
  const startedAt = Date.now();
  /** The reminders that the system holds, by id, with what they said and under which permission. */
  const handedOver = new Map();
  /** Every reminder seen, by id, and the ids of those whose time has been dealt with. */
  const seen = new Map();
  const settled = new Set();
  /** The server's reminders that were shown because no task here explained them. */
  const shownFromServer = [];
  const received = [];
  let user, tasks, timer;
  let stopped = false;
  let turn = Promise.resolve();

  const explains = (reminder, notification) =>
    reminder.data.record_id === notification.record_id && reminder.at <= Date.parse(notification.created_at);
  const serverToldFirst = (reminder) => shownFromServer.some((notification) => explains(reminder, notification));

  async function showReceived() {
    for (const notification of received.splice(0)) {
      if (notification.read || !wantsAlerts(user, notification.kind)) continue;
      if (notification.kind === 'reminder') {
        if ([...seen.values()].some((reminder) => explains(reminder, notification))) continue;
        shownFromServer.push(notification);
      }
      await raiseAlert(alertOf(notification));
    }
  }

  async function ringDue(due) {
    for (const reminder of due.filter(({ id, at }) => at > startedAt && !settled.has(id))) {
      settled.add(reminder.id);
      if (wantsAlerts(user, 'reminder') && !handedOver.has(reminder.id) && !serverToldFirst(reminder)) await raiseAlert(reminder);
    }
  }

  async function withdrawAllBut(reminders) {
    const ids = new Set(reminders.map(({ id }) => id));
    const isStale = (id) => isReminderId(id) && !ids.has(id);
    keepBanners(({ id }) => !isStale(id));
    for (const id of [...handedOver.keys()].filter(isStale)) handedOver.delete(id);
    for (const id of (await alertIds()).filter(isStale)) await cancelAlert(id);
  }

  async function handOver(reminders) {
    const permission = await alertPermission();
    for (const reminder of reminders) {
      const terms = JSON.stringify([reminder, permission]);
      if (handedOver.get(reminder.id) === terms) continue;
      // One that the system refuses is rung from here instead, and offered again on the next round.
      if (await scheduleAlert(reminder, permission).catch(() => false)) handedOver.set(reminder.id, terms);
      else handedOver.delete(reminder.id);
    }
  }

  async function reconcile() {
    // Until the tasks are known, what an earlier run scheduled is the best we have.
    if (stopped || !tasks) return;
    const now = Date.now();
    const reminders = remindersOf(tasks, user);
    reminders.forEach((reminder) => seen.set(reminder.id, reminder));
    const due = reminders.filter(({ at }) => at <= now);
    const coming = reminders.filter((reminder) => reminder.at > now && !serverToldFirst(reminder)).slice(0, SCHEDULED_AT_MOST);

    clearTimeout(timer);
    if (coming.length > 0) timer = setTimeout(refresh, Math.min(coming[0].at - now, LONGEST_WAIT));

    await ringDue(due);
    await showReceived();
    const wanted = wantsAlerts(user, 'reminder');
    // Those already due stay, since Android may be about to show one late.
    await withdrawAllBut(wanted ? [...due, ...coming] : []);
    if (wanted) await handOver(coming);
  }

  /** Rounds take turns, so that a slow one never undoes a later one. */
  function refresh() {
    turn = turn.then(reconcile).catch((error) => console.warn('Reminders could not be updated.', error.message));
    return turn;
  }

  /** Leaves what is scheduled with the system, to fire with the app closed. */
  function stop() {
    stopped = true;
    clearTimeout(timer);
    return turn;
  }

  return {
    refresh,
    stop,
    update(latest) {
      ({ user, tasks } = latest);
      return refresh();
    },
    /** Takes a notification from the server. */
    receive(notification) {
      received.push(notification);
      return refresh();
    },
  };
}

/** Leaves nothing of an account behind, once its scheduler has finished what it was doing. */
export async function withdrawEverything(scheduler) {
  await scheduler?.stop();
  keepBanners(() => false);
  await clearAlerts();
}
