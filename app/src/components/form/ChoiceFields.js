import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ChoiceChip } from '../Chip';
import { Inline } from '../Layout';
import { SwitchRow } from '../Rows';
import { SelectSheet } from '../SelectSheet';
import { Field, useFormField } from './Field';
import { PickerBox } from './PickerBox';

/** One of a few `options` ({value, label}), outside a form. When `clearable`, tapping the chosen one gives null. */
export function ChoiceChips({ label, options, value, onChange, clearable }) {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(clearable && option.value === value ? null : option.value)}
        />
      ))}
    </Inline>
  );
}

export function ChoiceField({ name, label, hint, onChange, ...rest }) {
  const { value, setValue } = useFormField(name, onChange);
  return (
    <Field name={name} label={label} hint={hint}>
      <ChoiceChips label={label} value={value} onChange={setValue} {...rest} />
    </Field>
  );
}

/** One of many `options`, outside a form. `valueLabel` names a value that they may not hold; other props go to the SelectSheet. */
export function Select({ label, options, value, valueLabel, onChange, placeholder, clearable, invalid, disabled, disabledReason, ...rest }) {
  const [isOpen, setOpen] = useState(false);
  const [picked, setPicked] = useState(null);
  const chosen = [...options, picked].find((option) => option && option.value === value);
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  const select = (next, option) => {
    setPicked(option);
    onChange(next, option);
  };
  return (
    <>
      <PickerBox
        label={label}
        text={chosen?.label ?? (value ? valueLabel : null)}
        placeholder={placeholder}
        icon={ChevronDown}
        invalid={invalid}
        disabled={disabled}
        disabledReason={disabledReason}
        onPress={open}
        onClear={clearable && (() => onChange(null))}
      />
      {isOpen && <SelectSheet title={label} options={options} value={value} onSelect={select} onClose={() => setOpen(false)} {...rest} />}
    </>
  );
}

export function SelectField({ name, label, hint, onChange, ...rest }) {
  const { value, error, setValue } = useFormField(name, onChange);
  return (
    <Field name={name} label={label} hint={hint}>
      <Select label={label} value={value} onChange={setValue} invalid={error} {...rest} />
    </Field>
  );
}

export function SwitchField({ name, onChange, ...rest }) {
  const { value, setValue } = useFormField(name, onChange);
  return (
    <Field name={name}>
      <SwitchRow value={value} onChange={setValue} {...rest} />
    </Field>
  );
}
