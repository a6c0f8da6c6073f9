// On a phone the screens' modules load only as they are drawn, and Android may start the app with no screen at all.
jest.mock('../../src/App', () => ({}));

test('the entry file alone sets up the words, and listens for taps on alerts', () => {
  jest.resetModules();
  const notifee = require('@notifee/react-native').default;
  const listen = jest.spyOn(notifee, 'onBackgroundEvent');
  require('../../index');
  expect(require('react-i18next').getI18n().t('cancel')).toBe('Cancel');
  expect(listen).toHaveBeenCalledTimes(1);
});
