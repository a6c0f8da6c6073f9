import { daysLaterAt, localDate } from '@admissions/rules';
import dayjs from 'dayjs';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Button, Chip, Inline, showError, showToast, Subline, useRoom } from '../../components';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';
import { formatDateTime } from '../../locales/dates';

const MORNING_HOUR = 10;
const OWN_LINE = { width: '100%' };
const BESIDE = { flex: 1 };

/** Tomorrow morning, or in an hour when a deadline has come. */
const dueTimeFor = ({ due_on }, now) => (due_on && due_on <= localDate(now) ? dayjs(now).add(1, 'hour').toDate() : daysLaterAt(now, 1, MORNING_HOUR));

export function NextAction({ action, leadId, canAdd, isTask, onAdd }) {
  const { t } = useTranslation('snapshot');
  const { createTask } = useQueuedWrites();
  const isAdding = useRef(false);
  const { isCramped } = useRoom();
  const { title } = action;

  async function add() {
    if (isAdding.current) return;
    isAdding.current = true;
    onAdd();
    try {
      const { due_at } = await createTask({ lead_id: leadId, title, due_at: dueTimeFor(action, new Date()) });
      showToast(t('taskAdded', { time: formatDateTime(due_at) }));
    } catch (error) {
      showError(error);
    }
    isAdding.current = false;
  }

  return (
    <Line wrap={isCramped}>
      <Subline tone="text" style={isCramped ? OWN_LINE : BESIDE}>
        {title}
      </Subline>
      {isTask && <Chip tone="success" icon={Check} label={t('isTask')} />}
      {canAdd && !isTask && <Button compact icon={Plus} label={t('addTask')} aria-label={t('addTaskFor', { title })} onPress={add} />}
    </Line>
  );
}

const Line = styled(Inline)`
  min-height: 52px;
  padding: 4px 0px;
`;
