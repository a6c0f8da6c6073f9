import { LIMITS } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { DateTimeField, EmailField, FormSheet, MultilineField, PhoneField, SwitchField, TextField } from '../../components';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';

const LongText = (props) => <MultilineField limit={LIMITS.longText} {...props} />;

/** The fields worth mending before an item is sent. The rest of a lead can be edited in its file afterwards. */
const FIELDS = {
  lead: { first_name: TextField, last_name: TextField, phone: PhoneField, email: EmailField },
  note: { body: LongText },
  entry: { body: LongText },
  task: { title: TextField, due_at: DateTimeField, remind_at: DateTimeField },
};

export function UnsentEditor({ item, onClose }) {
  const { t } = useTranslation('unsent');
  const { editUnsent } = useQueuedWrites();
  const fields = Object.entries(FIELDS[item.kind]);
  const initialValues = Object.fromEntries(fields.map(([name, Field]) => [name, item.body[name] ?? (Field === DateTimeField ? null : '')]));
  // A task can outlive a student who was deleted or handed over.
  const mayUnlink = item.kind === 'task' && Boolean(item.body.lead_id && item.refusal);

  return (
    <FormSheet
      title={t(`edit.${item.kind}`)}
      initialValues={{ ...initialValues, unlinked: false }}
      onSubmit={({ unlinked, ...values }) => editUnsent(item, unlinked ? { ...values, lead_id: null } : values)}
      onClose={onClose}>
      {fields.map(([name, Field]) => (
        <Field key={name} name={name} label={t(`fields.${name}`)} />
      ))}
      {mayUnlink && <SwitchField name="unlinked" label={t('fields.unlinked')} />}
    </FormSheet>
  );
}
