import { taskGroup } from '@admissions/rules';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Chip,
  ChoiceChip,
  confirm,
  Heading,
  Inline,
  Label,
  MenuRow,
  ReadValue,
  RecordFrame,
  Screen,
  ScrollBody,
  showError,
  showToast,
  Stack,
} from '../../components';
import { useRecentActions } from '../../hooks/useRecentItems';
import { useTask } from '../../hooks/useTasks';
import { useWrite } from '../../hooks/useWrite';
import { formatDateTime } from '../../locales/dates';
import { wordFor } from '../../locales/words';
import { PendingMark } from '../Unsent/PendingMark';
import { dueOptions } from './dueOptions';
import { useTaskActions } from './useTaskActions';

const GROUP_TONES = { overdue: 'danger', today: 'primary', upcoming: 'info', done: 'success' };

function MoveChoices({ task, blocker, onMove }) {
  const { t } = useTranslation('tasks');
  const options = dueOptions(new Date(), task.due_at).filter(({ value }) => value !== task.due_at);
  return (
    <Stack gap={8}>
      <Label tone="primary">{t('moveTo')}</Label>
      <Inline wrap>
        {options.map(({ value, label }) => (
          <ChoiceChip key={value} label={label} disabledReason={blocker} onPress={() => onMove(value)} />
        ))}
      </Inline>
    </Stack>
  );
}

function TaskDetail({ task, refresh, navigation }) {
  const { t } = useTranslation('tasks');
  const { mayChange, isOwn, blocker, toggleDone, moveTo } = useTaskActions(task);
  const { write } = useWrite();
  const { open } = useRecentActions();
  const group = taskGroup(task, new Date());

  useEffect(() => {
    open({ record_type: 'task', record_id: task.id, title: task.title });
  }, [open, task.id, task.title]);

  async function remove() {
    if (!(await confirm({ title: t('deleteTitle'), message: task.title, confirmLabel: t('common:delete'), danger: true }))) return;
    await write('DELETE', `/tasks/${task.id}`);
    navigation.goBack();
    showToast(t('deleted'));
  }

  const actions = [
    { label: t('delete'), icon: Trash, disabledReason: blocker, onPress: () => remove().catch(showError) },
    { label: t('common:edit'), disabledReason: blocker, onPress: () => navigation.navigate('TaskForm', { id: task.id }) },
  ];
  const doneButton = task.done ? (
    <Button icon={RotateCcw} label={t('reopen')} onPress={toggleDone} />
  ) : (
    <Button icon={Check} variant="filled" label={t('complete')} onPress={toggleDone} />
  );

  return (
    <Screen title={t('one')} actions={mayChange ? actions : []} footer={mayChange && doneButton}>
      <ScrollBody gap={20} onRefresh={refresh}>
        {Boolean(task.refusal) && <Banner tone="danger" message={task.refusal} />}
        <Stack gap={8}>
          <Heading role="heading" aria-level={2} selectable>
            {task.title}
          </Heading>
          <Inline wrap>
            <Chip label={wordFor('taskGroup', group)} tone={GROUP_TONES[group]} />
            <PendingMark record={task} />
          </Inline>
        </Stack>
        {Boolean(task.lead_id) && (
          <MenuRow
            icon={User}
            label={task.lead_name ?? t('student')}
            description={t('openFile')}
            onPress={() => navigation.navigate('Student', { id: task.lead_id })}
          />
        )}
        <ReadValue label={t('dueAt')} value={formatDateTime(task.due_at)} />
        {task.done ? (
          <ReadValue label={t('doneAt')} value={formatDateTime(task.done_at)} />
        ) : (
          <ReadValue label={t('reminder')} value={task.remind_at && formatDateTime(task.remind_at)} />
        )}
        {!isOwn && <ReadValue label={t('assignee')} value={task.assignee_name} />}
        {mayChange && !task.done && <MoveChoices task={task} blocker={blocker} onMove={moveTo} />}
      </ScrollBody>
    </Screen>
  );
}

export function TaskScreen({ navigation, route }) {
  const { t } = useTranslation('tasks');
  const query = useTask(route.params.id);
  return (
    <RecordFrame query={query} title={t('one')}>
      {(task) => <TaskDetail task={task} refresh={query.refresh} navigation={navigation} />}
    </RecordFrame>
  );
}
