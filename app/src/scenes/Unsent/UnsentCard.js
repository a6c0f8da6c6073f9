import { fullName } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Banner, Body, Button, Byline, Card, Chip, Inline, Label, showToast, Stack, Strong } from '../../components';
import { formatDateTime } from '../../locales/dates';
import { copyText } from '../../services/device/share';

const TONES = { waiting: 'warning', held: 'neutral', refused: 'danger' };

const lines = (...parts) => parts.filter(Boolean).join('\n');

/** What was typed, for each kind of item. */
const TEXTS = {
  lead: (lead) => lines(lead.phone, lead.email),
  note: (note) => note.body,
  entry: (entry) => entry.body,
  task: (task, t) => lines(task.title, t('due', { time: formatDateTime(task.due_at) })),
  completion: (task) => task.title,
};

export function UnsentCard({ item, onRetry, onEdit, onDiscard }) {
  const { t } = useTranslation('unsent');
  const { kind, record, state, refusal } = item;
  const student = kind === 'lead' ? fullName(record) : item.student;
  const text = TEXTS[kind](record, t);

  async function copy() {
    await copyText(lines(student, text));
    showToast(t('copied'));
  }

  return (
    <Card testID="unsent-item">
      <Stack gap={6}>
        <Inline spread wrap>
          <Label tone="primary">{t(kind === 'completion' && !record.done ? 'kinds.reopening' : `kinds.${kind}`)}</Label>
          <Chip label={t(`states.${state}`)} tone={TONES[state]} />
        </Inline>
        {Boolean(student) && <Strong>{student}</Strong>}
        {Boolean(text) && <Body selectable>{text}</Body>}
        <Byline>{formatDateTime(item.queued_at)}</Byline>
        {refusal && (
          <Banner
            tone="danger"
            message={lines(...new Set([refusal.message, ...Object.values(refusal.fields)]))}
            action={kind !== 'completion' && { label: t('copy'), onPress: copy }}
          />
        )}
        {state === 'held' && <Banner tone="neutral" message={t('heldHelp')} />}
        <Inline wrap>
          {refusal && <Button compact label={t('common:retry')} onPress={onRetry} />}
          {kind !== 'completion' && (
            <Button compact label={t('common:edit')} disabledReason={item.editable ? undefined : t('notEditable')} onPress={onEdit} />
          )}
          <Button compact variant="danger" label={t('common:discard')} onPress={onDiscard} />
        </Inline>
      </Stack>
    </Card>
  );
}
