import { AppState, Linking } from 'react-native';
import { onReturnToApp, openDialler, openMail, openWhatsApp } from '../../src/services/device/contact';

test.each([
  [openDialler, '+919876543210', 'tel:+919876543210'],
  [openWhatsApp, '+919876543210', 'https://wa.me/919876543210'],
  [openMail, 'priya@example.org', 'mailto:priya@example.org'],
  [openMail, 'a?bcc=b&c@example.org', 'mailto:a%3Fbcc%3Db%26c@example.org'],
])('%p opens %s as %s', async (open, value, link) => {
  Linking.openURL.mockResolvedValue(true);
  expect(await open(value)).toBe(true);
  expect(Linking.openURL).toHaveBeenLastCalledWith(link);
});

test('a device with no dialler answers false', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  expect(await openDialler('+919876543210')).toBe(false);
});

describe('coming back to the app', () => {
  const listeners = new Set();
  const passThrough = (...states) => states.forEach((state) => listeners.forEach((listener) => listener(state)));

  beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_event, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  });

  test('is told once, and only after leaving', () => {
    const returned = jest.fn();
    onReturnToApp(returned);
    passThrough('active', 'inactive', 'background');
    expect(returned).not.toHaveBeenCalled();
    passThrough('active', 'background', 'active');
    expect(returned).toHaveBeenCalledTimes(1);
  });

  test('is told when the dialler was already in front', () => {
    const returned = jest.fn();
    AppState.currentState = 'background';
    onReturnToApp(returned);
    passThrough('active');
    expect(returned).toHaveBeenCalledTimes(1);
  });

  test('is not told to a screen that stopped waiting', () => {
    const returned = jest.fn();
    onReturnToApp(returned)();
    passThrough('background', 'active');
    expect(returned).not.toHaveBeenCalled();
  });
});
