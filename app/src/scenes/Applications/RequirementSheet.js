import { requirementSchema } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, confirm, DateField, FormSheet, TextField } from '../../components';
import { useWrite } from '../../hooks/useWrite';
import { formatDate } from '../../locales/dates';
import { sentenceFor } from '../../locales/words';
import { useEdit } from '../Editing/useEdit';

/** Adds a requirement, or edits one that has an id. */
export function RequirementSheet({ application, requirement, onClose }) {
  const { t } = useTranslation('applications');
  const { create, write } = useWrite();
  const [failure, setFailure] = useState(null);
  const { id, title = '', due_on = null } = requirement;
  const path = `/requirements/${id}`;
  const fields = { title: { label: t('requirements.what') }, due_on: { label: t('requirements.dueOn'), format: formatDate } };
  const saveEdit = useEdit({ path, record: requirement, fields });

  async function remove() {
    const isSure = await confirm({ title: t('requirements.deleteTitle'), message: title, confirmLabel: t('common:delete'), danger: true });
    if (isSure) await write('DELETE', path).then(onClose, setFailure);
  }

  return (
    <FormSheet
      title={t(id ? 'requirements.edit' : 'requirements.add')}
      schema={requirementSchema}
      initialValues={{ title, due_on }}
      secondary={id ? undefined : { label: t('requirements.saveAndAdd'), intent: 'another' }}
      onSubmit={id ? saveEdit : (input) => create(`/applications/${application.id}/requirements`, input)}
      onSaved={(_saved, { intent, reset }) => intent === 'another' && reset({ title: '', due_on: null })}
      onClose={onClose}>
      <TextField
        name="title"
        label={fields.title.label}
        placeholder={t('requirements.example')}
        hint={t('willRead', { reader: application.institution_name })}
        autoFocus={!id}
      />
      <DateField name="due_on" label={fields.due_on.label} clearable />
      {failure && <Banner tone="danger" message={sentenceFor(failure)} />}
      {id && <Button variant="danger" compact label={t('requirements.delete')} onPress={remove} />}
    </FormSheet>
  );
}
