import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';
import escapeHtml from 'validator/lib/escape';
import { forgetTaps, reportTap } from './alertTaps';

// An alert is { id, channel: 'reminders' or 'updates', title, body, data: { record_type, record_id } }.

export { onAlertTapped } from './alertTaps';

// At load, not from a screen: Android may start the app with no screen only to report a tap.
async function reportPress({ type, detail }) {
  if (type === EventType.PRESS) reportTap(detail.notification);
}
notifee.onForegroundEvent(reportPress);
notifee.onBackgroundEvent(reportPress);

/** Android tells of the tap that started the app only once its window exists. iOS sends it as an ordinary event. */
export async function findLaunchTap() {
  const launch = Platform.OS === 'android' && (await notifee.getInitialNotification());
  if (launch) reportTap(launch.notification);
}

const toPermission = ({ authorizationStatus, android }) => ({
  allowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
  exact: android.alarm !== AndroidNotificationSetting.DISABLED,
});

/** `allowed`: the system will show alerts. `exact`: it will show them at their minute. */
export const alertPermission = async () => toPermission(await notifee.getNotificationSettings());

/** The system decides whether to show its question again. */
export async function requestAlertPermission() {
  await notifee.requestPermission();
  return alertPermission();
}

// Android reads a title and a body as HTML.
const asText = (text) => (Platform.OS === 'android' ? escapeHtml(text) : text);

async function toNotification({ id, channel, title, body = '', data }) {
  await notifee.createChannel({
    id: channel,
    name: i18next.t(`reminders:channels.${channel}`),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: asText(title),
    body: asText(body),
    data,
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: '#007a6d',
      pressAction: { id: 'default' },
      importance: AndroidImportance.HIGH,
    },
    ios: { sound: 'default' },
  };
}

/** Answers whether the system showed it. */
export async function showAlert(alert) {
  if (!(await alertPermission()).allowed) return false;
  await notifee.displayNotification(await toNotification(alert));
  return true;
}

/** Answers whether the system will show it at `alert.at`, even with the app closed. Replaces an alert with the same id. */
export async function scheduleAlert(alert, { allowed, exact }) {
  if (!allowed) return false;
  // Without that permission Android drops an exact alarm, and a late reminder is better than none.
  const alarmManager = { type: exact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE };
  await notifee.createTriggerNotification(await toNotification(alert), { type: TriggerType.TIMESTAMP, timestamp: alert.at, alarmManager });
  return true;
}

/** The alerts that are scheduled or still on show. */
export async function alertIds() {
  const [scheduled, shown] = await Promise.all([notifee.getTriggerNotificationIds(), notifee.getDisplayedNotifications()]);
  return [...scheduled, ...shown.map(({ notification }) => notification.id).filter(Boolean)];
}

export const cancelAlert = (id) => notifee.cancelNotification(id);

export async function clearAlerts() {
  forgetTaps();
  await notifee.cancelAllNotifications();
}
