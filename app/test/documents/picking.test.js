import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchCamera } from 'react-native-image-picker';
import { openSettings, request, RESULTS } from 'react-native-permissions';
import { Button } from '../../src/components';
import { usePickDocument } from '../../src/scenes/Documents/usePickDocument';
import { renderScreen } from '../support/renderScreen';

// iOS draws the menu itself.
const mockMenu = jest.fn();
jest.mock('react-native/Libraries/ActionSheetIOS/ActionSheetIOS', () => ({
  default: { showActionSheetWithOptions: (...args) => mockMenu(...args) },
}));

const onPicked = jest.fn();

function Picker() {
  const pick = usePickDocument();
  return <Button label="Add" onPress={() => pick('Passport', onPicked)} />;
}

async function scanWithCamera() {
  await renderScreen(Picker);
  await fireEvent.press(screen.getByRole('button', { name: 'Add' }));
  const [{ options }, choose] = mockMenu.mock.lastCall;
  await act(async () => void choose(options.indexOf('Scan with the camera')));
}

test('a denied camera is explained, with a link to the system settings', async () => {
  request.mockResolvedValueOnce(RESULTS.BLOCKED);
  await scanWithCamera();
  expect(screen.getByText(/uses the camera only to scan/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledWith('application');
  expect(onPicked).not.toHaveBeenCalled();
});

test('a device without a camera points to the other ways', async () => {
  launchCamera.mockResolvedValueOnce({ errorCode: 'camera_unavailable' });
  await scanWithCamera();
  expect(screen.getByText(/has no camera/)).toBeOnTheScreen();
});
