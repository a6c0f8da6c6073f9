import { fullName, LIMITS, mayDeleteLead, nextStatuses } from '@admissions/rules';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, SelectSheet, showError, showToast, useActionMenu } from '../../components';
import { useSession } from '../../hooks/useSession';
import { useWrite } from '../../hooks/useWrite';
import { wordFor } from '../../locales/words';
import { useMenuEntries } from '../Leads/useMenuEntries';
import { STUDENT_ACTIONS } from './studentActions';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';

const holdsWork = ({ applications, documents, tasks, notes, conversation }) =>
  [applications, documents, tasks, notes, conversation].some((records) => records.length > 0);

/** What can be done to a whole file: `open` shows the menu, `changeStatus` the statuses, and `sheet` is to be rendered. */
export function useStudentMenu(file) {
  const { t } = useTranslation('student');
  const navigation = useNavigation();
  const { user } = useSession();
  const { write } = useWrite();
  const openMenu = useActionMenu();
  const further = useMenuEntries(STUDENT_ACTIONS, { file });
  const disabledReason = useChangeBlocker(file);
  const [isChoosingStatus, setChoosingStatus] = useState(false);
  const name = fullName(file);
  const statuses = nextStatuses(file.status);

  const assignInstitution = () => navigation.navigate('ApplicationForm', { lead_id: file.id });

  async function moveTo(status) {
    if (status === 'converted' && file.applications.length === 0) {
      const wantsOne = await confirm({ title: t('convert.needs'), message: t('convert.needsHelp', { name }), confirmLabel: t('menu.assign') });
      return wantsOne && assignInstitution();
    }
    // Nothing leads back from converted, and lost leads back only to contacted.
    const question = { converted: 'convert', lost: 'lose' }[status];
    const words = question && { title: t(`${question}.title`, { name }), message: t(`${question}.message`), confirmLabel: t(`${question}.confirm`) };
    if (question && !(await confirm({ ...words, danger: status === 'lost' }))) return;
    await write('POST', `/leads/${file.id}/status`, { status }).then(
      () => showToast(t('status.changed', { status: wordFor('status', status) })),
      showError
    );
  }

  async function remove() {
    const isSure = await confirm({
      title: t('remove.title', { name }),
      message: t('remove.message', { days: LIMITS.restoreDays }),
      confirmLabel: t('common:delete'),
      danger: true,
      typedWord: holdsWork(file) ? t('remove.word') : undefined,
    });
    if (!isSure) return;
    await write('DELETE', `/leads/${file.id}`).then(() => {
      if (navigation.isFocused()) navigation.goBack();
      showToast(t('remove.done', { name }));
    }, showError);
  }

  const changeStatus = () => (disabledReason ? showToast(disabledReason) : setChoosingStatus(true));
  const statusSheet = isChoosingStatus && (
    <SelectSheet
      title={t('menu.status')}
      options={statuses.map((value) => ({ value, label: wordFor('status', value), description: t(`status.meanings.${value}`) }))}
      onSelect={moveTo}
      onClose={() => setChoosingStatus(false)}
    />
  );

  function open() {
    const actions = [
      { label: t('menu.edit'), onPress: () => navigation.navigate('LeadForm', { id: file.id }) },
      { label: t('menu.status'), onPress: changeStatus },
      statuses.includes('converted') && { label: t('menu.convert'), onPress: () => moveTo('converted') },
      { label: t('menu.assign'), onPress: assignInstitution },
      ...further.actions.filter(({ danger }) => !danger),
      mayDeleteLead(user, file) && { label: t('menu.remove'), danger: true, onPress: remove },
      ...further.actions.filter(({ danger }) => danger),
    ];
    openMenu({ title: name, actions: actions.filter(Boolean).map((action) => ({ ...action, disabledReason })) });
  }

  return { open, changeStatus, sheet: statusSheet || further.sheet };
}
