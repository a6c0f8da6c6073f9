import { conversationEntrySchema, fullName, isPastReminder } from '@admissions/rules';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ChoiceField, FormSheet, MultilineField, showToast } from '../../components';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';
import { formatDateTime } from '../../locales/dates';
import { ReminderPermission } from '../Reminders/ReminderPermission';
import { dueOptions } from '../Tasks/dueOptions';
import { WAYS } from './ways';

const BLANK = { outcome: null, follow_up: null, body: '' };
const SHORT_BOX = { minHeight: 72, maxHeight: 160 };

/**
 * Logs how a call or message went, and plans the next one, in one save. `startedAt` dates one that is logged late.
 * `alsoKept` ({drop, restore}) is the stored note to ask about it, which goes and returns with the form's draft.
 */
export function OutcomeSheet({ lead, way, startedAt, alsoKept, onClose }) {
  const { t } = useTranslation('contact');
  const { createConversationEntry, createTask } = useQueuedWrites();
  const [followUps] = useState(() => dueOptions(new Date()));
  const written = useRef({});
  const { channel, outcomes } = WAYS[way];

  const toEntry = ({ outcome, body }) => ({
    channel,
    at: startedAt,
    direction: outcomes[outcome] ?? 'out',
    body: `${t(`${way}.logged.${outcome}`)} ${body}`.trim(),
  });

  // The title leaves the student out, because some admins may read tasks but not students' names.
  const toTask = (dueAt) => ({ title: t(`${way}.followUp`), due_at: dueAt, remind_at: isPastReminder(dueAt, new Date()) ? null : dueAt });

  /** Both are stored at once. If only one of them is, saving again adds just the other. */
  async function save(entry, { values: { follow_up }, draft }) {
    const onBoth = (act) => () => Promise.all([draft[act](), alsoKept[act]()]);
    const drafts = { drop: onBoth('drop'), restore: onBoth('restore') };
    const once = async (name, create, values) => (written.current[name] ??= await create({ ...values, lead_id: lead.id }, drafts));
    const results = await Promise.allSettled([
      once('entry', createConversationEntry, entry),
      follow_up && once('task', createTask, toTask(follow_up)),
    ]);
    const failed = results.find(({ status }) => status === 'rejected');
    if (failed) throw failed.reason;
  }

  return (
    <FormSheet
      title={t(`${way}.title`, { name: fullName(lead) })}
      draft={{ key: `outcome ${way} ${lead.id}` }}
      initialValues={BLANK}
      schema={conversationEntrySchema}
      toInput={toEntry}
      validate={({ outcome }) => (outcome ? {} : { outcome: t('chooseOutcome') })}
      onSubmit={save}
      onSaved={(_, { values }) => showToast(values.follow_up ? t('savedWithFollowUp', { when: formatDateTime(values.follow_up) }) : t('saved'))}
      onClose={onClose}>
      {({ values }) => (
        <>
          {Boolean(startedAt) && <Caption>{t('startedAt', { when: formatDateTime(startedAt) })}</Caption>}
          <ChoiceField
            name="outcome"
            label={t('outcome')}
            options={Object.keys(outcomes).map((value) => ({ value, label: t(`outcomes.${value}`) }))}
          />
          <ChoiceField
            clearable
            name="follow_up"
            label={t('nextFollowUp')}
            options={followUps}
            hint={values.follow_up ? t('followUpAt', { when: formatDateTime(values.follow_up) }) : t('noFollowUp')}
          />
          {Boolean(values.follow_up) && <ReminderPermission />}
          <MultilineField name="body" label={t('details')} style={SHORT_BOX} />
        </>
      )}
    </FormSheet>
  );
}
