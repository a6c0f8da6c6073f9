import { getIn } from 'formik';
import { useContext } from 'react';
import { View } from 'react-native';
import { Inline, Stack } from '../Layout';
import { Caption, Label } from '../Text';
import { useRoom } from '../useRoom';
import { FormContext } from './Form';

const OWN_LINE = { width: '100%' };
const BESIDE = { flex: 1 };

/** A field's value, error and setter. `onChange` hears each change that the person makes. */
export function useFormField(name, onChange) {
  const form = useContext(FormContext);
  function setValue(value, ...details) {
    form.setValue(name, value);
    onChange?.(value, ...details);
  }
  return { value: getIn(form.values, name), error: form.errors[name], setValue, submit: () => form.submit() };
}

/** The label above a control, and its error or hint below. Wrap a control of your own in it to make it a field. */
export function Field({ name, label, hint, aside, children }) {
  const { fields, errors } = useContext(FormContext);
  const { isCramped } = useRoom();
  const error = errors[name];
  const register = (view) => void (view ? fields.set(name, view) : fields.delete(name));
  return (
    <Stack gap={6} ref={register} collapsable={false}>
      {Boolean(label) && <Label>{label}</Label>}
      {children}
      {Boolean(error || hint || aside) && (
        <Inline top wrap={isCramped}>
          <View style={isCramped ? OWN_LINE : BESIDE}>
            {error ? (
              <Caption tone="danger" role="alert" aria-live="polite">
                {error}
              </Caption>
            ) : (
              Boolean(hint) && <Caption>{hint}</Caption>
            )}
          </View>
          {aside}
        </Inline>
      )}
    </Stack>
  );
}
