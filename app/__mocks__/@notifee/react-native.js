// The real library, with its own checks of every argument, over a stand-in for its native half.
const { DeviceEventEmitter, NativeModules } = require('react-native');

const scheduled = new Map();
const shown = new Map();
const settings = { authorizationStatus: 1, android: { alarm: 1 } };

function fireWhatIsDue() {
  for (const [id, { notification, trigger }] of scheduled) {
    if (trigger.timestamp > Date.now()) continue;
    scheduled.delete(id);
    show(notification, trigger.timestamp);
  }
}

function show(notification, at = Date.now()) {
  shown.set(notification.id, notification);
  system.history.push({ title: notification.title, at: new Date(at).toISOString() });
}

/** The phone's side of things, for tests to set up and inspect. */
const system = {
  history: [],
  launchedBy: null,
  settings,
  scheduled: () => (fireWhatIsDue(), [...scheduled.values()]),
  shown: () => (fireWhatIsDue(), [...shown.values()]),
  fired: () => (fireWhatIsDue(), system.history),
  tap: (notification, type = 1) => DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } }),
  reset() {
    [scheduled, shown].forEach((notifications) => notifications.clear());
    Object.assign(settings, { authorizationStatus: 1, android: { alarm: 1 } });
    Object.assign(system, { history: [], launchedBy: null });
  },
};

const methods = {
  createChannel: () => {},
  getNotificationSettings: () => settings,
  requestPermission: () => settings,
  getInitialNotification: () => system.launchedBy && { notification: system.launchedBy },
  displayNotification: (notification) => show(notification),
  createTriggerNotification: (notification, trigger) => scheduled.set(notification.id, { notification, trigger }),
  getTriggerNotificationIds: () => [...scheduled.keys()],
  getDisplayedNotifications: () => [...shown.values()].map((notification) => ({ notification })),
  cancelNotification: (id) => [scheduled, shown].forEach((notifications) => notifications.delete(id)),
  cancelAllNotificationsWithIds: (ids) => ids.forEach(methods.cancelNotification),
  cancelAllNotifications: () => [scheduled, shown].forEach((notifications) => notifications.clear()),
};

NativeModules.NotifeeApiModule = { ANDROID_API_LEVEL: 37, addListener() {}, removeListeners() {} };
for (const [name, method] of Object.entries(methods)) {
  NativeModules.NotifeeApiModule[name] = jest.fn(async (...args) => (fireWhatIsDue(), method(...args)));
}

module.exports = { ...jest.requireActual('@notifee/react-native'), __esModule: true, system };
