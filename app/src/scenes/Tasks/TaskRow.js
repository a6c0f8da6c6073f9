import { dueChoices, taskGroup } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import Redo from 'lucide-react-native/icons/redo';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Card, Checkbox, Fill, Icon, Inline, Label, Strong, Subline, Touchable, useRoom } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatDateTime } from '../../locales/dates';
import { DateColumn } from './DateColumn';
import { SwipeToComplete } from './SwipeToComplete';
import { TaskTags } from './TaskTags';
import { useTaskActions } from './useTaskActions';

const DATE_TONES = { overdue: 'danger', today: 'primary', upcoming: 'primary', done: 'quiet' };

function OneTask({ task, hideStudent }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { mayChange, isOwn, blocker, toggleDone, moveTo } = useTaskActions(task);
  const group = taskGroup(task, useNow());
  const { isCramped } = useRoom();
  const { title } = task;
  const isDue = group === 'today' || group === 'overdue';
  const open = () => navigation.navigate('Task', { id: task.id });
  const postpone = () => moveTo(dueChoices(new Date(), task.due_at).tomorrow);

  const controls = (onTap) => (
    <Controls>
      <Checkbox hideLabel label={t('doneBox', { title })} value={task.done} onChange={onTap(toggleDone)} />
      {isDue && (
        <Postpone label={t('toTomorrow', { title })} disabledReason={blocker} onPress={onTap(postpone)}>
          <Icon icon={Redo} tone="quiet" size={16} />
          <PostponeText maxFontSizeMultiplier={1.2}>{t('postpone')}</PostponeText>
        </Postpone>
      )}
    </Controls>
  );

  const card = (onTap = (handler) => handler) => (
    <Card testID="task-row" trailing={mayChange && controls(onTap)} onPress={onTap(open)}>
      <Inline gap={14}>
        {!isCramped && <DateColumn at={task.due_at} tone={DATE_TONES[group]} />}
        <Fill gap={4}>
          {isCramped && <Label tone={DATE_TONES[group]}>{formatDateTime(task.due_at)}</Label>}
          <TaskTitle tone={task.done ? 'quiet' : 'text'} $done={task.done} numberOfLines={isCramped ? 6 : 4}>
            {title}
          </TaskTitle>
          {!hideStudent && Boolean(task.lead_name) && <Subline numberOfLines={2}>{task.lead_name}</Subline>}
          <TaskTags task={task} isOwn={isOwn} />
        </Fill>
      </Inline>
    </Card>
  );

  return mayChange && !task.done ? <SwipeToComplete onComplete={toggleDone}>{card}</SwipeToComplete> : card();
}

// By value, because the server's copy of a task follows the saved one moments after a list opens.
const SteadyTask = memo(OneTask, (before, after) => JSON.stringify(before) === JSON.stringify(after));

/** Keyed, because a list that recycled the row would hand one task's swipe to another. */
export const TaskRow = (props) => <SteadyTask key={props.task.id} {...props} />;

const TaskTitle = styled(Strong)`
  text-decoration-line: ${({ $done }) => ($done ? 'line-through' : 'none')};
`;

const Controls = styled.View`
  align-items: center;
  min-width: 60px;
`;

const Postpone = styled(Touchable)`
  align-items: center;
  min-height: ${({ theme }) => theme.target}px;
`;

const PostponeText = styled(Caption)`
  font-size: 11px;
  line-height: 15px;
`;
