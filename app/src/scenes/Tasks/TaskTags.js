import { isPastReminder } from '@admissions/rules';
import dayjs from 'dayjs';
import Bell from 'lucide-react-native/icons/bell';
import UserRound from 'lucide-react-native/icons/user-round';
import { Chip, Inline } from '../../components';
import { formatDateTime, formatTime } from '../../locales/dates';
import { PendingMark } from '../Unsent/PendingMark';

/** The small tags under a task's title, if it has any. */
export function TaskTags({ task, isOwn }) {
  const willRing = Boolean(task.remind_at) && !task.done && !isPastReminder(task.remind_at, new Date());
  if (!willRing && isOwn && !task.pending) return null;
  const formatReminder = dayjs(task.remind_at).isSame(task.due_at, 'day') ? formatTime : formatDateTime;
  return (
    <Inline wrap gap={6}>
      {willRing && <Chip icon={Bell} label={formatReminder(task.remind_at)} />}
      {!isOwn && <Chip icon={UserRound} numberOfLines={1} label={task.assignee_name} />}
      <PendingMark record={task} />
    </Inline>
  );
}
