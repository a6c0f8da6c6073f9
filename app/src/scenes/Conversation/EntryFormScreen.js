import { CHANNELS, conversationEntrySchema, DIRECTIONS, fullName, LIMITS, millis } from '@admissions/rules';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateTimeField, FormScreen, MultilineField, showToast } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';
import { formatDateTime } from '../../locales/dates';
import { optionsFor, wordFor } from '../../locales/words';
import { EditFrame } from '../Editing/EditFrame';
import { useEdit } from '../Editing/useEdit';

function EntryForm({ entry: { channel, direction, body, at }, ...form }) {
  const { t } = useTranslation('conversation');

  function checkTime(values) {
    if (!values.at) return { at: t('atMissing') };
    return values.at !== at && millis(values.at) > Date.now() ? { at: t('atFuture') } : {};
  }

  return (
    <FormScreen keepsDraft schema={conversationEntrySchema} validate={checkTime} initialValues={{ channel, direction, body, at }} {...form}>
      {({ values }) => (
        <>
          <ChoiceField name="channel" label={t('channel')} options={optionsFor('channel', CHANNELS)} />
          <ChoiceField
            name="direction"
            label={t('direction')}
            options={optionsFor('direction', DIRECTIONS)}
            hint={t(`directionHint.${values.direction}`)}
          />
          <MultilineField name="body" label={t('body')} hint={t('bodyHint')} limit={LIMITS.longText} />
          <DateTimeField name="at" label={t('at')} hint={t('atHint')} />
        </>
      )}
    </FormScreen>
  );
}

function NewEntry({ params: { lead_id, channel = 'call' }, onSaved }) {
  const { t } = useTranslation('conversation');
  const { createConversationEntry } = useQueuedWrites();
  const { data: lead } = useLeadFile(lead_id);
  const [openedAt] = useState(() => new Date().toISOString());

  function saved() {
    onSaved();
    showToast(t('saved'));
  }

  return (
    <EntryForm
      title={t('new')}
      subtitle={lead && fullName(lead)}
      entry={{ channel, direction: 'out', body: '', at: openedAt }}
      onSubmit={(input, { draft }) => createConversationEntry({ ...input, lead_id }, draft)}
      onSaved={saved}
    />
  );
}

function EditEntry({ entry, onSaved }) {
  const { t } = useTranslation('conversation');
  const saveEdit = useEdit({
    path: `/conversation-entries/${entry.id}`,
    record: entry,
    fields: {
      channel: { label: t('channel'), format: (value) => wordFor('channel', value) },
      direction: { label: t('direction'), format: (value) => wordFor('direction', value) },
      body: { label: t('body') },
      at: { label: t('at'), format: formatDateTime },
    },
  });
  return <EntryForm title={t('edit')} entry={entry} disabledReason={useOfflineReason()} onSubmit={saveEdit} onSaved={onSaved} />;
}

export function EntryFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('conversation');
  const close = () => navigation.goBack();
  if (!params.id) return <NewEntry params={params} onSaved={close} />;
  return (
    <EditFrame path={`/conversation-entries/${params.id}`} title={t('edit')}>
      {(entry) => <EditEntry entry={entry} onSaved={close} />}
    </EditFrame>
  );
}
