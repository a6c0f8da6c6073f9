import dayjs from 'dayjs';
import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { InputBox } from '../Input';
import { ClearButton } from './PickerBox';

/** The browser's own date input. */
export function DateInput({ label, value, onChange, withTime, clearable, invalid }) {
  const { colors, fonts } = useTheme();
  const [focused, setFocused] = useState(false);
  // A year is typed digit by digit, so the input passes through dates like 0002-03-01 that are not yet an answer.
  const [unfinished, setUnfinished] = useState('');
  const text = value ? dayjs(value).format(withTime ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD') : unfinished;

  function change({ target }) {
    const isWhole = /^[1-9]/.test(target.value);
    setUnfinished(isWhole ? '' : target.value);
    onChange(isWhole ? dayjs(target.value).toDate() : null);
  }

  return (
    <InputBox $invalid={invalid} $focused={focused}>
      <input
        type={withTime ? 'datetime-local' : 'date'}
        max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
        aria-label={label}
        aria-invalid={Boolean(invalid)}
        value={text}
        onChange={change}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          height: 48,
          padding: '0 14px',
          border: 0,
          background: 'none',
          font: `16px ${fonts.regular}`,
          color: value ? colors.text : colors.quiet,
        }}
      />
      {clearable && Boolean(value) && <ClearButton label={label} onPress={() => onChange(null)} />}
    </InputBox>
  );
}
