import { dueChoices, fullName, isPastReminder, PAST_REMINDER, taskSchema } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Banner, FormScreen, RecordFrame, showToast, TextField } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useQueuedWrites } from '../../hooks/useQueuedWrites';
import { useSession } from '../../hooks/useSession';
import { useTask } from '../../hooks/useTasks';
import { formatDateTime } from '../../locales/dates';
import { useEdit } from '../Editing/useEdit';
import { ReminderPermission } from '../Reminders/ReminderPermission';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { StudentField } from './StudentField';
import { TimeFields } from './TimeFields';

/** A reminder that rang before the form opened may stay as it is. */
const reminderCheck =
  (savedReminder) =>
  ({ remind_at }) =>
    remind_at !== savedReminder && isPastReminder(remind_at, new Date()) ? { remind_at: PAST_REMINDER } : {};

function NewTask({ params: { lead_id = null }, navigation }) {
  const { t } = useTranslation('tasks');
  const { user } = useSession();
  const { createTask } = useQueuedWrites();
  const { data: lead } = useLeadFile(lead_id);
  const { later, tomorrow } = dueChoices(new Date());

  function onSaved(task) {
    navigation.goBack();
    showToast(t('added', { when: formatDateTime(task.due_at) }));
  }

  return (
    <FormScreen
      keepsDraft
      title={t('new')}
      subtitle={lead && fullName(lead)}
      schema={taskSchema}
      validate={reminderCheck(null)}
      initialValues={{ title: '', due_at: later ?? tomorrow, remind_at: null, lead_id }}
      onSubmit={(input, { draft }) => createTask(input, draft)}
      onSaved={onSaved}>
      {({ values }) => (
        <>
          <TextField autoFocus name="title" label={t('what')} placeholder={t('whatExample')} />
          {!lead_id && <StudentField />}
          {user.role === 'admin' && Boolean(values.lead_id) && <Banner message={t('goesToOwner')} />}
          <TimeFields />
          {Boolean(values.remind_at) && <ReminderPermission />}
        </>
      )}
    </FormScreen>
  );
}

function EditTask({ task, navigation }) {
  const { t } = useTranslation('tasks');
  const { user } = useSession();
  const { title, due_at, remind_at, lead_id, lead_name } = task;
  const isOwn = task.assignee_id === user.id;
  const saveEdit = useEdit({
    path: `/tasks/${task.id}`,
    record: task,
    fields: {
      title: { label: t('what') },
      due_at: { label: t('dueAt'), format: formatDateTime },
      remind_at: { label: t('reminder'), format: formatDateTime },
      lead_id: { label: t('student'), format: (id) => (id === lead_id ? lead_name : t('anotherStudent')) },
    },
  });

  return (
    <FormScreen
      keepsDraft
      title={t('edit')}
      subtitle={!isOwn && lead_name}
      schema={taskSchema}
      validate={reminderCheck(remind_at)}
      initialValues={{ title, due_at, remind_at, lead_id }}
      disabledReason={useChangeBlocker(task)}
      onSubmit={saveEdit}
      onSaved={() => navigation.goBack()}>
      {({ values }) => (
        <>
          <TextField name="title" label={t('what')} />
          {isOwn && <StudentField known={task} />}
          <TimeFields />
          {isOwn && Boolean(values.remind_at) && <ReminderPermission />}
        </>
      )}
    </FormScreen>
  );
}

export function TaskFormScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('tasks');
  const query = useTask(params.id);
  if (!params.id) return <NewTask params={params} navigation={navigation} />;
  return (
    <RecordFrame query={query} title={t('edit')}>
      {(task) => <EditTask task={task} navigation={navigation} />}
    </RecordFrame>
  );
}
