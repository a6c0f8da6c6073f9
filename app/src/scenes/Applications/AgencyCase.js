import { can, wasNeverSubmitted } from '@admissions/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import UserRound from 'lucide-react-native/icons/user-round';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, confirm, MenuRow, showError, showToast, useActionMenu } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useRecentActions } from '../../hooks/useRecentItems';
import { useWrite } from '../../hooks/useWrite';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { courseOf } from './ApplicationCard';
import { attentionWords, reasonsNow } from './attentionWords';
import { CaseBody } from './CaseBody';

export function AgencyCase({ application, user, onRefresh }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { open, drop } = useRecentActions();
  const { write } = useWrite();
  const openMenu = useActionMenu();
  const disabledReason = useChangeBlocker();
  const { id, lead_id, student_name, institution_name } = application;
  const reasons = reasonsNow(application, useLeadFile(lead_id).data?.documents);

  useEffect(() => {
    if (isFocused) open({ record_type: 'application', record_id: id, title: `${student_name} · ${institution_name}` });
  }, [isFocused, open, id, student_name, institution_name]);

  async function remove() {
    const message = t('remove.message', { institution: institution_name });
    if (!(await confirm({ title: t('remove.title'), message, confirmLabel: t('common:delete'), danger: true }))) return;
    await write('DELETE', `/applications/${id}`);
    if (navigation.isFocused()) navigation.goBack();
    drop('application', id);
    showToast(t('remove.done'));
  }

  const actions = [
    { label: t('form.edit'), disabledReason, onPress: () => navigation.navigate('ApplicationForm', { id, lead_id }) },
    { label: t('form.another'), disabledReason, onPress: () => navigation.navigate('ApplicationForm', { lead_id }) },
    wasNeverSubmitted(application.stage_events) && {
      label: t('remove.action'),
      danger: true,
      disabledReason,
      onPress: () => remove().catch(showError),
    },
  ];

  return (
    <CaseBody
      {...{ application, user, onRefresh }}
      reader={institution_name}
      title={institution_name}
      subtitle={student_name}
      course={courseOf(application)}
      actions={[can(user, 'work_leads') && { label: t('common:moreActions'), icon: EllipsisVertical, onPress: () => openMenu({ actions }) }]}>
      {reasons.length > 0 && (
        <Banner
          tone="warning"
          title={t('attention.title')}
          message={reasons.map((reason) => `${reasons.length > 1 ? '• ' : ''}${attentionWords(reason)}`).join('\n')}
        />
      )}
      <MenuRow icon={UserRound} label={t('openFile')} onPress={() => navigation.navigate('Student', { id: lead_id })} />
    </CaseBody>
  );
}
