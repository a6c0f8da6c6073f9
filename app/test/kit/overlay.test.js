import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Overlay } from '../../src/components/Overlay';

jest.useFakeTimers();

const wait = () => act(() => jest.advanceTimersByTime(1000));

test('a sheet that iOS drops is opened again, and then left alone', async () => {
  globalThis.mockModal.dropped = 1;
  await render(
    <Overlay>
      <Text>Which kind of document?</Text>
    </Overlay>
  );
  expect(screen.queryByText('Which kind of document?')).toBeNull();
  await wait();
  const shown = screen.getByText('Which kind of document?');
  await wait();
  expect(shown).toBeOnTheScreen();
});
