import { DOCUMENT_KINDS, documentSchema, rejectionSchema } from '@admissions/rules';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, FormSheet, showToast, SuggestField, TextField } from '../../components';
import { formatDate } from '../../locales/dates';
import { optionsFor, wordFor } from '../../locales/words';
import { useEdit } from '../Editing/useEdit';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';

/** Kind, name and expiry. Other props go to the FormSheet. */
function DetailsSheet({ details: { kind = null, name, expires_on = null }, ...form }) {
  const { t } = useTranslation('documents');
  return (
    <FormSheet schema={documentSchema} initialValues={{ kind, name, expires_on }} {...form}>
      <ChoiceField name="kind" label={t('fields.kind')} options={optionsFor('documentKind', DOCUMENT_KINDS)} />
      <TextField name="name" label={t('fields.name')} />
      <DateField name="expires_on" label={t('fields.expires_on')} clearable />
    </FormSheet>
  );
}

/** Describes a picked file for `onSend`. Left unsent, the app's copy of it is removed. */
export function NewSheet({ picked, name, onSend, onClose }) {
  const { t } = useTranslation('documents');
  const isSent = useRef(false);
  useEffect(() => () => void (isSent.current || picked.discard()), [picked]);

  function submit(fields) {
    isSent.current = true;
    onSend(fields, picked);
  }

  return <DetailsSheet title={t('add')} details={{ name }} submitLabel={t('upload.action')} onSubmit={submit} onClose={onClose} />;
}

export function EditSheet({ document, onClose }) {
  const { t } = useTranslation('documents');
  const fields = {
    kind: { label: t('fields.kind'), format: (kind) => wordFor('documentKind', kind) },
    name: { label: t('fields.name') },
    expires_on: { label: t('fields.expires_on'), format: formatDate },
  };
  const saveEdit = useEdit({ path: `/documents/${document.id}`, record: document, fields });
  return <DetailsSheet title={t('edit')} details={document} disabledReason={useChangeBlocker()} onSubmit={saveEdit} onClose={onClose} />;
}

/** `review(document, changes)` saves the verdict. */
export function RejectSheet({ document, review, onClose }) {
  const { t } = useTranslation('documents');
  return (
    <FormSheet
      title={t('reject.title', { name: document.name })}
      schema={rejectionSchema}
      initialValues={{ rejection_reason: document.rejection_reason ?? '' }}
      submitLabel={t('reject.action')}
      disabledReason={useChangeBlocker()}
      onSubmit={(reason) => review(document, { status: 'rejected', ...reason })}
      onSaved={() => showToast(t('reject.done'))}
      onClose={onClose}>
      <SuggestField
        name="rejection_reason"
        label={t('fields.rejection_reason')}
        hint={t('reject.hint')}
        autoCapitalize="sentences"
        suggestions={Object.values(t('reject.common', { returnObjects: true }))}
      />
    </FormSheet>
  );
}
