import { can, TASK_GROUPS } from '@admissions/rules';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { AddDisc, PagedList, Screen, Segments } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useTaskList } from '../../hooks/useTasks';
import { optionsFor } from '../../locales/words';
import { TaskRow } from './TaskRow';
import { TeamFilter } from './TeamFilter';

const EMPTY_ICONS = { today: Sun, upcoming: CalendarDays, overdue: CircleCheckBig, done: ListChecks };

const row = (task) => <TaskRow task={task} />;

/** A counsellor's own tasks, or the team's for an admin. The route holds the group and the filters, so that a link can set them. */
export function TasksScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation('tasks');
  const { user } = useSession();
  const isTeam = user.role === 'admin';
  const mayAdd = can(user, 'work_leads');
  const group = TASK_GROUPS.includes(params.group) ? params.group : TASK_GROUPS[0];
  const filters = isTeam ? { assignee: params.assignee, org_id: params.org_id } : {};
  const tasks = useTaskList({ group, ...filters });
  const { counts = {} } = tasks;

  const showGroup = (next) => navigation.setParams({ group: next });
  const groups = optionsFor('taskGroup', TASK_GROUPS).map((option) => ({ ...option, count: counts[option.value] }));
  const toOverdue = group === 'today' &&
    counts.overdue > 0 && { label: t('seeOverdue', { count: counts.overdue }), onPress: () => showGroup('overdue') };

  return (
    <Screen
      title={t(isTeam ? 'teamTitle' : 'title')}
      header={<Segments stacked label={t('groups')} options={groups} value={group} onChange={showGroup} />}>
      {isTeam && <TeamFilter {...filters} onChange={navigation.setParams} />}
      <PagedList
        key={`${group} ${filters.assignee} ${filters.org_id}`}
        query={tasks}
        renderItem={row}
        empty={{ icon: EMPTY_ICONS[group], title: t(`empty.${group}.title`), message: t(`empty.${group}.message`), action: toOverdue }}
        clearDisc={mayAdd}
      />
      {mayAdd && <AddDisc label={t('add')} onPress={() => navigation.navigate('TaskForm')} />}
    </Screen>
  );
}
