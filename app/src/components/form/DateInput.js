import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { formatDate, formatDateTime } from '../../locales/dates';
import { PickerBox } from './PickerBox';

/** Android asks for the date and then the time in dialogs of its own; iOS unfolds a calendar under the box. */
export function DateInput({ label, value, onChange, withTime, clearable, placeholder, invalid }) {
  const theme = useTheme();
  const [isUnfolded, setUnfolded] = useState(false);
  const current = dayjs(value ?? undefined).toDate();

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      const askTime = (day) => DateTimePickerAndroid.open({ mode: 'time', value: day, onValueChange: (_event, time) => onChange(time) });
      DateTimePickerAndroid.open({ mode: 'date', value: current, onValueChange: (_event, day) => (withTime ? askTime(day) : onChange(day)) });
      return;
    }
    // The calendar reports only changes, so the day that it opens on could not be chosen otherwise.
    if (!value) onChange(current);
    setUnfolded(!value || !isUnfolded);
  }

  const text = value && (withTime ? formatDateTime(value) : formatDate(value));
  return (
    <>
      <PickerBox
        label={label}
        text={text}
        placeholder={placeholder}
        icon={Calendar}
        invalid={invalid}
        onPress={open}
        onClear={clearable && (() => onChange(null))}
      />
      {isUnfolded && Boolean(value) && (
        <DateTimePicker
          value={current}
          mode={withTime ? 'datetime' : 'date'}
          display="inline"
          accentColor={theme.colors.primary}
          themeVariant={theme.dark ? 'dark' : 'light'}
          onValueChange={(_event, date) => onChange(date)}
        />
      )}
    </>
  );
}
