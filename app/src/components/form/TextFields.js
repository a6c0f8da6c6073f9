import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton } from '../Button';
import { ChoiceChip } from '../Chip';
import { Input, InputBox } from '../Input';
import { matchOptions } from '../SelectSheet';
import { Caption } from '../Text';
import { Field, useFormField } from './Field';

const MULTILINE = { minHeight: 120, maxHeight: 240 };
const SUGGESTION_ROW = { gap: 8 };
const MOST_SUGGESTIONS = 8;

/** Other props go to the TextInput. `submitOnEnter` makes the keyboard's return key save the form. */
export function TextField({ name, label, hint, aside, trailing, below, onChange, submitOnEnter, ...rest }) {
  const { value, error, setValue, submit } = useFormField(name, onChange);
  const [focused, setFocused] = useState(false);
  return (
    <Field name={name} label={label} hint={hint} aside={aside}>
      <InputBox $invalid={error} $focused={focused}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          value={value ?? ''}
          onChangeText={setValue}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          // Most fields describe a student, so the device must not offer its owner's details.
          autoComplete="off"
          {...(submitOnEnter && { enterKeyHint: 'done', onSubmitEditing: submit })}
          {...rest}
        />
        {trailing}
      </InputBox>
      {below}
    </Field>
  );
}

/** Counts towards `limit` without cutting the text, so a long paste is refused and not silently shortened. */
export function MultilineField({ limit, ...rest }) {
  const { t } = useTranslation();
  const length = useFormField(rest.name).value?.length ?? 0;
  const counter = limit && <Caption tone={length > limit ? 'danger' : 'quiet'}>{t('form.counter', { length, limit })}</Caption>;
  return <TextField multiline textAlignVertical="top" style={MULTILINE} aside={counter} {...rest} />;
}

export const PhoneField = (props) => <TextField inputMode="tel" autoCorrect={false} {...props} />;

export const EmailField = (props) => <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;

/** `isNew` tells a password manager to offer a new password. */
export function PasswordField({ isNew, ...rest }) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? EyeOff : Eye}
      tone="quiet"
      label={t(isShown ? 'form.hidePassword' : 'form.showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={toggle}
      {...rest}
    />
  );
}

/** Free text, with the `suggestions` that fit what is typed one tap away. */
export function SuggestField({ suggestions = [], ...rest }) {
  const { value, setValue } = useFormField(rest.name, rest.onChange);
  const options = suggestions.map((label) => ({ label }));
  const offered = suggestions.includes(value) ? [] : matchOptions(options, value ?? '').slice(0, MOST_SUGGESTIONS);
  const chips = offered.length > 0 && (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" contentContainerStyle={SUGGESTION_ROW}>
      {offered.map(({ label }) => (
        <ChoiceChip key={label} label={label} onPress={() => setValue(label)} />
      ))}
    </ScrollView>
  );
  return <TextField autoCapitalize="words" below={chips} {...rest} />;
}
