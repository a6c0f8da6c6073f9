import { can, isPastReminder, rescheduled } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { showError, showToast } from '../../components';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { formatDateTime } from '../../locales/dates';
import { confirmHaptic } from '../../services/device/haptics';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';

const timesOf = ({ due_at, remind_at }) => ({ due_at, remind_at });

/** What a row and the task's own screen can do to it. Completing works offline; moving has `blocker` when it cannot. */
export function useTaskActions(task) {
  const { t } = useTranslation('tasks');
  const { user } = useSession();
  const { setTaskDone } = useQueuedWrites();
  const { write, busy } = useWrite();
  const blocker = useChangeBlocker(task);

  const setDone = (done) => setTaskDone(task.id, done);
  const move = (from, to) => write('PATCH', `/tasks/${task.id}`, { ...to, was: timesOf(from) });

  async function toggleDone() {
    confirmHaptic();
    await setDone(!task.done);
    showToast(t(task.done ? 'reopened' : 'completed'), { onUndo: () => setDone(task.done).catch(showError) });
  }

  async function moveTo(dueAt) {
    const moved = await move(task, rescheduled(task, dueAt, new Date()));
    const moveBack = () => move(moved, { due_at: task.due_at, remind_at: isPastReminder(task.remind_at, new Date()) ? null : task.remind_at });
    showToast(t('moved', { when: formatDateTime(dueAt) }), { onUndo: () => moveBack().catch(showError) });
  }

  return {
    mayChange: can(user, 'work_leads') && (Boolean(task.lead_id) || task.assignee_id === user.id),
    isOwn: task.assignee_id === user.id,
    blocker,
    toggleDone: () => toggleDone().catch(showError),
    moveTo: (dueAt) => busy || moveTo(dueAt).catch(showError),
  };
}
