import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, DateTimeField, FormScreen } from '../../src/components';
import { renderScreen } from '../support/renderScreen';

afterEach(() => jest.restoreAllMocks());

async function openPicker(Field) {
  const onChange = jest.fn();
  await renderScreen(() => (
    <FormScreen title="Task" initialValues={{ due: null }}>
      <Field name="due" label="Due" clearable onChange={onChange} />
    </FormScreen>
  ));
  return onChange;
}

test('on Android a time is asked in two dialogs, and only both together change the field', async () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  const onChange = await openPicker(DateTimeField);
  jest.replaceProperty(Platform, 'OS', 'android');
  await fireEvent.press(screen.getByRole('button', { name: 'Due: Choose' }));

  const day = new Date(2027, 2, 1, 8, 0);
  await act(async () => open.mock.lastCall[0].onValueChange({}, day));
  expect(open.mock.lastCall[0]).toMatchObject({ mode: 'time', value: day });
  expect(onChange).not.toHaveBeenCalled();

  await act(async () => open.mock.lastCall[0].onValueChange({}, new Date(2027, 2, 1, 9, 30, 41)));
  expect(onChange.mock.calls).toEqual([[new Date(2027, 2, 1, 9, 30).toISOString()]]);
});

test('on iOS a date is the local day picked in the calendar, and can be cleared', async () => {
  const onChange = await openPicker(DateField);
  await fireEvent.press(screen.getByRole('button', { name: 'Due: Choose' }));
  const [calendar] = screen.container.queryAll((node) => node.type === 'RNDateTimePicker');
  await fireEvent(calendar, 'change', { nativeEvent: { timestamp: new Date(2027, 2, 1, 23, 50).getTime() } });
  expect(onChange).toHaveBeenLastCalledWith('2027-03-01');
  expect(screen.getByText('1 Mar 2027')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Clear Due' }));
  expect(onChange).toHaveBeenLastCalledWith(null);
});
