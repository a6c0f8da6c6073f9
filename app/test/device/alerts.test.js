const AT = Date.parse('2099-01-01T09:00Z');
const alert = { id: 'reminder:t1:1', at: AT, channel: 'reminders', title: 'IELTS <6.5 & SOP', data: { record_type: 'task', record_id: 't1' } };

/** notifee reads the platform once, as it loads. */
function startOn(platform) {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  const headlessTasks = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) => (headlessTasks[name] = task));
  require('../../src/locales/index');
  const { system, AlarmType } = require('@notifee/react-native');
  return { ...require('../../src/services/device/alerts'), system, AlarmType, headlessTasks, native: NativeModules.NotifeeApiModule };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  let app;
  beforeEach(() => {
    app = startOn(platform);
  });

  test('an alert is scheduled for its instant, listed and cancelled', async () => {
    expect(await app.scheduleAlert(alert, await app.alertPermission())).toBe(true);
    expect(app.system.scheduled()).toMatchObject([{ notification: { id: alert.id, data: alert.data }, trigger: { timestamp: AT } }]);
    await app.showAlert({ ...alert, id: 'notification:n1' });
    expect(await app.alertIds()).toEqual([alert.id, 'notification:n1']);
    await app.cancelAlert(alert.id);
    expect(await app.alertIds()).toEqual(['notification:n1']);
    await app.clearAlerts();
    expect(await app.alertIds()).toEqual([]);
  });

  test.each([-1, 0])('with permission status %i the system is given nothing', async (authorizationStatus) => {
    app.system.settings.authorizationStatus = authorizationStatus;
    expect(await app.scheduleAlert(alert, await app.requestAlertPermission())).toBe(false);
    expect(await app.showAlert(alert)).toBe(false);
    expect(app.native.requestPermission).toHaveBeenCalledTimes(1);
    expect(await app.alertIds()).toEqual([]);
  });

  test('a title stays text', async () => {
    await app.showAlert(alert);
    expect(app.system.shown()[0].title).toBe(platform === 'android' ? 'IELTS &lt;6.5 &amp; SOP' : alert.title);
  });

  test('a tap that comes before any screen waits for one, and a dismissal opens nothing', () => {
    const opened = jest.fn();
    app.system.tap(alert);
    app.onAlertTapped(opened);
    app.system.tap({ ...alert, id: 'other' }, 0);
    expect(opened.mock.calls).toEqual([[alert.data]]);
  });

  test('a waiting tap does not outlive the session', async () => {
    const opened = jest.fn();
    app.system.tap(alert);
    await app.clearAlerts();
    app.onAlertTapped(opened);
    expect(opened).not.toHaveBeenCalled();
  });
});

describe('on Android alone', () => {
  test('an alert has a channel, an icon and opens the app', async () => {
    const app = startOn('android');
    await app.showAlert(alert);
    expect(app.native.createChannel).toHaveBeenCalledWith(expect.objectContaining({ id: 'reminders', name: 'Task reminders' }));
    expect(app.system.shown()[0].android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: { launchActivity: 'default' },
    });
  });

  test.each([
    [1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [-1, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    [0, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('alarm setting %i uses %s', async (alarm, type) => {
    const app = startOn('android');
    app.system.settings.android.alarm = alarm;
    await app.scheduleAlert(alert, await app.alertPermission());
    expect(app.system.scheduled()[0].trigger.alarmManager.type).toBe(app.AlarmType[type]);
  });

  test.each([
    ['as the launch notification', { launch: true }],
    ['to the background handler', { background: true }],
    ['both ways', { launch: true, background: true }],
  ])('a cold-start tap reported %s opens the task once', async (_how, { launch, background }) => {
    const app = startOn('android');
    const opened = jest.fn();
    if (background) await app.headlessTasks['app.notifee.notification-event']()({ type: 1, detail: { notification: alert } });
    app.system.launchedBy = launch && alert;
    app.onAlertTapped(opened);
    await app.findLaunchTap();
    expect(opened.mock.calls).toEqual([[alert.data]]);
  });
});
