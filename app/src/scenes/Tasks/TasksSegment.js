import { useNavigation } from '@react-navigation/native';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';
import { AddDisc, Caption, PagedList, SectionHeading, Stack } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { wordFor } from '../../locales/words';
import { TaskRow } from './TaskRow';

/** A student's open tasks by due time, then the done ones. */
export function TasksSegment({ file, canEdit }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const { refresh } = useLeadFile(file.id);
  const { tasks, counts } = file;
  const firstDone = tasks.find((task) => task.done);
  const cutOff = counts.tasks > tasks.length && <Caption centred>{t('cutOff', { shown: tasks.length, total: counts.tasks })}</Caption>;
  const row = (task) => (
    <Stack gap={6}>
      {task === firstDone && <SectionHeading title={wordFor('taskGroup', 'done')} />}
      <TaskRow hideStudent task={task} />
    </Stack>
  );
  return (
    <>
      <PagedList
        items={tasks}
        query={{ refresh }}
        renderItem={row}
        ListFooterComponent={cutOff || null}
        empty={{ icon: SquareCheckBig, ...t('empty.file', { returnObjects: true }) }}
        clearDisc={canEdit}
      />
      {canEdit && <AddDisc label={t('add')} onPress={() => navigation.navigate('TaskForm', { lead_id: file.id })} />}
    </>
  );
}
