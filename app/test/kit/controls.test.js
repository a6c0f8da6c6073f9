import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Body, BottomSheet, Button, confirm, PagedList, RecordFrame, Screen, Select, showToast, SyncStatusContext } from '../../src/components';
import { renderScreen } from '../support/renderScreen';

const button = (name) => screen.getByRole('button', { name });

test('a control with a reason to be disabled tells it and does not act', async () => {
  const onPress = jest.fn();
  await renderScreen(() => <Screen title="File" actions={[{ label: 'Edit', onPress, disabledReason: 'This needs a connection.' }]} />);
  expect(button('Edit')).toBeDisabled();
  await act(async () => button('Edit').props.onClick({ nativeEvent: {} }));
  expect(screen.getByText('This needs a connection.')).toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

test('a large deletion waits for its word', async () => {
  const onAnswer = jest.fn();
  const askFirst = () => confirm({ title: 'Sure?', confirmLabel: 'Delete', typedWord: 'DELETE' }).then(onAnswer);
  await renderScreen(() => <Button label="Remove" onPress={askFirst} />);
  await fireEvent.press(button('Remove'));
  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELET');
  expect(button('Delete')).toBeDisabled();

  await fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'Delete ');
  await fireEvent.press(button('Delete'));
  expect(onAnswer.mock.calls).toEqual([[true]]);
});

test('a toast undoes once and goes', async () => {
  const onUndo = jest.fn();
  await renderScreen(() => null);
  await act(async () => showToast('Task completed', { onUndo }));
  await fireEvent.press(button('Undo'));
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Task completed')).toBeNull();
});

test('a toast shows inside an open sheet, and stays when the sheet closes', async () => {
  function Subject() {
    const [isOpen, setOpen] = useState(false);
    return isOpen ? <BottomSheet title="Outcome" onClose={() => setOpen(false)} /> : <Button label="Log" onPress={() => setOpen(true)} />;
  }
  await renderScreen(Subject);
  await fireEvent.press(button('Log'));
  await act(async () => showToast('Conversation logged'));
  expect(within(screen.getByLabelText('Outcome')).getByText('Conversation logged')).toBeOnTheScreen();
  await fireEvent.press(button('Close'));
  expect(screen.queryByLabelText('Outcome')).toBeNull();
  expect(screen.getByText('Conversation logged')).toBeOnTheScreen();
});

test('a screen says when it is offline, and leads to refused work before waiting work', async () => {
  const onOpenUnsent = jest.fn();
  await renderScreen(() => (
    <SyncStatusContext value={{ offline: true, waiting: 3, refused: 1, onOpenUnsent }}>
      <Screen title="Leads" />
    </SyncStatusContext>
  ));
  expect(screen.getByText('Offline – showing saved data')).toBeOnTheScreen();
  await fireEvent.press(button('1 change could not be sent'));
  expect(onOpenUnsent).toHaveBeenCalled();
});

test('online, waiting work is mentioned only once it is held up', async () => {
  await renderScreen(() => (
    <SyncStatusContext value={{ offline: false, waiting: 1, refused: 0 }}>
      <Screen title="Tasks" />
    </SyncStatusContext>
  ));
  expect(screen.queryByText('1 change waiting to be sent')).toBeNull();
  expect(await screen.findByText('1 change waiting to be sent', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('a long select is searched whatever the case, accents and word order', async () => {
  const options = [...'ABCDEFGHIJ'].map((letter) => ({ value: letter, label: `College ${letter}` }));
  const montreal = { value: 'udem', label: 'Université de Montréal' };
  const onChange = jest.fn();
  await renderScreen(() => <Select label="Institution" options={[...options, montreal]} value={null} onChange={onChange} />);
  await fireEvent.press(button('Institution: Choose'));
  await fireEvent.changeText(screen.getByLabelText('Search'), 'MONTREAL univ');
  await fireEvent.press(screen.getByRole('radio'));
  expect(onChange).toHaveBeenCalledWith('udem', montreal);
});

describe.each([
  ['a record', (query) => <RecordFrame query={{ ...query, data: query.items?.[0] }}>{({ name }) => <Body>{name}</Body>}</RecordFrame>],
  ['a list', (query) => <PagedList query={query} renderItem={({ name }) => <Body>{name}</Body>} />],
])('%s', (_kind, draw) => {
  const items = [{ id: '1', name: 'Priya' }];
  const offline = { code: 'offline', message: 'No signal.' };

  test('keeps its saved copy when a refresh fails', async () => {
    await renderScreen(() => draw({ items, error: offline }));
    expect(screen.getByText('Priya')).toBeOnTheScreen();
  });

  test.each([
    [offline, 'No connection'],
    [{ code: 'server_error', message: 'The server failed.' }, 'The server failed.'],
  ])('says why it has nothing to show, and offers another try (%j)', async (error, words) => {
    const refresh = jest.fn();
    await renderScreen(() => draw({ error, refresh }));
    expect(screen.getByText(words)).toBeOnTheScreen();
    await fireEvent.press(button('Try again'));
    expect(refresh).toHaveBeenCalled();
  });

  test.each([
    ['not_available', 'Not available'],
    ['forbidden', 'Not available'],
    ['removed', 'This record was removed'],
  ])('hides its saved copy once the server says %s', async (code, words) => {
    await renderScreen(() => draw({ items, error: { code } }));
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.queryByText('Priya')).toBeNull();
  });
});
