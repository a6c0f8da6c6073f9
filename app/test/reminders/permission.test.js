import { system } from '@notifee/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, NativeModules } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { KitProvider } from '../../src/components';
import { ReminderPermission } from '../../src/scenes/Reminders/ReminderPermission';

const mockUser = { push_enabled: true, muted_kinds: [] };
jest.mock('../../src/hooks/reading/useAccount', () => ({ useAccount: () => ({ user: mockUser }) }));

const { requestPermission } = NativeModules.NotifeeApiModule;
const show = () => render(<ReminderPermission />, { wrapper: KitProvider });

beforeEach(() => {
  system.reset();
  requestPermission.mockClear();
  mockUser.muted_kinds = [];
});

test('setting a reminder asks once, and says nothing when allowed', async () => {
  await show();
  expect(requestPermission).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(/reminder/i)).toBeNull();
});

test('a refusal is explained, leads to system settings, and clears on coming back with it allowed', async () => {
  system.settings.authorizationStatus = 0;
  await show();
  expect(await screen.findByText(/Notifications are off/)).toBeTruthy();
  await fireEvent.press(screen.getByText('Open system settings'));
  expect(openSettings).toHaveBeenCalledWith('notifications');

  system.settings.authorizationStatus = 1;
  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test('someone who muted reminders is told so, and not asked', async () => {
  mockUser.muted_kinds = ['reminder'];
  await show();
  expect(screen.getByText(/switched off in Settings/)).toBeTruthy();
  expect(requestPermission).not.toHaveBeenCalled();
});
