import dayjs from 'dayjs';
import { DateInput } from './DateInput';
import { Field, useFormField } from './Field';

function MomentField({ name, label, hint, onChange, withTime, children, ...rest }) {
  const { value, error, setValue } = useFormField(name, onChange);
  const write = (date) => (withTime ? dayjs(date).startOf('minute').toISOString() : dayjs(date).format('YYYY-MM-DD'));
  return (
    <Field name={name} label={label} hint={hint}>
      <DateInput
        label={label}
        withTime={withTime}
        value={value || null}
        onChange={(date) => setValue(date && write(date))}
        invalid={error}
        {...rest}
      />
      {children}
    </Field>
  );
}

/** Holds YYYY-MM-DD or null. `children`, such as chips for common choices, go under the box. */
export const DateField = (props) => <MomentField {...props} />;

/** Holds an ISO time or null, chosen in the device's zone. */
export const DateTimeField = (props) => <MomentField withTime {...props} />;
