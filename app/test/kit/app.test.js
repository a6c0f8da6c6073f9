import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';

jest.useFakeTimers();

// The browser tests load the web twins, so this is where the phone's own modules first run together.
test('the phone app starts at the portal chooser and leads to sign-in', async () => {
  await render(<App />);
  await fireEvent.press(await screen.findByRole('button', { name: /^Institution/ }));
  expect(await screen.findByText('Institution portal')).toBeOnTheScreen();
});
