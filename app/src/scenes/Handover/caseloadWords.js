import { showToast } from '../../components';
import { i18n } from '../../locales/index';

/** "12 leads and 3 open tasks", or just the part that there is. */
export function caseloadWords(leadCount, taskCount) {
  const [leads, tasks] = [i18n.t('handover:leads', { count: leadCount }), i18n.t('handover:tasks', { count: taskCount })];
  if (leadCount && taskCount) return i18n.t('handover:caseload', { leads, tasks });
  return taskCount ? tasks : leads;
}

export const showMoved = ({ leads, tasks }) =>
  showToast(leads || tasks ? i18n.t('handover:moved', { what: caseloadWords(leads, tasks) }) : i18n.t('handover:nothingMoved'));
