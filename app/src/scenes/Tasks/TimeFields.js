import { isPastReminder, shiftedReminder } from '@admissions/rules';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, DateTimeField, useFormField } from '../../components';
import { dueOptions } from './dueOptions';

const MINUTES_AHEAD = { atDue: 0, quarterHour: 15, hour: 60, day: 24 * 60 };

/** A task's due time and its reminder, which follows the due time when that moves. */
export function TimeFields() {
  const { t } = useTranslation('tasks');
  const reminder = useFormField('remind_at');
  const due = useFormField('due_at', moveReminder);
  const [dueChips] = useState(() => dueOptions(new Date()));
  // A date being retyped is empty for a moment.
  const lastDue = useRef(due.value);

  function moveReminder(dueAt) {
    if (!dueAt) return;
    reminder.setValue(shiftedReminder({ due_at: lastDue.current, remind_at: reminder.value }, dueAt));
    lastDue.current = dueAt;
  }

  const reminderChips = Object.entries(due.value ? MINUTES_AHEAD : {})
    .map(([name, minutes]) => ({ label: t(`remind.${name}`), value: dayjs(due.value).subtract(minutes, 'minute').toISOString() }))
    .filter(({ value }) => !isPastReminder(value, new Date()));

  return (
    <>
      <DateTimeField name="due_at" label={t('dueAt')} onChange={moveReminder}>
        <ChoiceChips label={t('quickDates')} options={dueChips} value={due.value} onChange={due.setValue} />
      </DateTimeField>
      <DateTimeField clearable name="remind_at" label={t('reminder')}>
        <ChoiceChips clearable label={t('quickAlerts')} options={reminderChips} value={reminder.value} onChange={reminder.setValue} />
      </DateTimeField>
    </>
  );
}
