import { AppState } from 'react-native';
import { requestAlertPermission } from '../device/alerts';
import { createThrottle } from '../live/throttle';
import { onSignOut } from '../session';
import { createScheduler, withdrawEverything } from './scheduler';

/** Of a longer burst only the newest are alerted. The rest are in the inbox. */
const ALERTED_AT_ONCE = 10;
const REST_MS = 1000;

let running;

onSignOut(() => withdrawEverything(running));

/** Asks for the system's permission, and hands it the reminders that were waiting for that. */
export async function askToAlert() {
  const permission = await requestAlertPermission();
  running?.refresh();
  return permission;
}

/** Starts the reminders and alerts of a signed-in account. */
export function startAlerts(account) {
  const scheduler = createScheduler();
  const announced = new Set();
  const appState = AppState.addEventListener('change', scheduler.refresh);
  running = scheduler;

  // The server announces only an id. One that cannot be read now is tried again with the next.
  const reads = createThrottle(
    async () => {
      const answer = await account.request({ path: '/notifications', params: { limit: ALERTED_AT_ONCE } }).catch(() => ({ data: [] }));
      for (const notification of [...answer.data].reverse()) {
        if (announced.delete(notification.id)) scheduler.receive(notification);
      }
    },
    () => REST_MS
  );

  return {
    update: scheduler.update,
    announce(notificationId) {
      announced.add(notificationId);
      reads.request();
    },
    stop() {
      appState.remove();
      reads.stop();
      scheduler.stop();
    },
  };
}
