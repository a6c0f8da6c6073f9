import { getIn } from 'formik';
import { useContext } from 'react';
import { Fill, Inline, Stack } from '../Layout';
import { Caption, Label } from '../Text';
import { FormContext } from './Form';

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
  const error = errors[name];
  const register = (view) => void (view ? fields.set(name, view) : fields.delete(name));
  return (
    <Stack gap={6} ref={register} collapsable={false}>
      {Boolean(label) && <Label>{label}</Label>}
      {children}
      {Boolean(error || hint || aside) && (
        <Inline top>
          <Fill>
            {error ? (
              <Caption tone="danger" role="alert" aria-live="polite">
                {error}
              </Caption>
            ) : (
              Boolean(hint) && <Caption>{hint}</Caption>
            )}
          </Fill>
          {aside}
        </Inline>
      )}
    </Stack>
  );
}
