import { forgetTaps, reportTap } from './alertTaps';

export { onAlertTapped } from './alertTaps';

const shown = new Map();

/** A browser's notifications end with their page, so none ever starts the app. */
export const findLaunchTap = async () => {};

export const alertPermission = async () => ({ allowed: window.Notification?.permission === 'granted', exact: true });

export async function requestAlertPermission() {
  await window.Notification?.requestPermission();
  return alertPermission();
}

export async function showAlert(alert) {
  if (!(await alertPermission()).allowed) return false;
  const notification = new Notification(alert.title, { body: alert.body, tag: alert.id, requireInteraction: alert.channel === 'reminders' });
  notification.onclick = () => {
    window.focus();
    cancelAlert(alert.id);
    reportTap(alert);
  };
  shown.set(alert.id, notification);
  return true;
}

/** A browser cannot hold an alert for later, so the caller shows it when its time comes. */
export const scheduleAlert = async () => false;

export const alertIds = async () => [...shown.keys()];

export async function cancelAlert(id) {
  shown.get(id)?.close();
  shown.delete(id);
}

export async function clearAlerts() {
  forgetTaps();
  [...shown.keys()].forEach(cancelAlert);
}
