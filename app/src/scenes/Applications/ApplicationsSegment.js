import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { AddDisc, Button, PagedList } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useChangeBlocker } from '../Unsent/useChangeBlocker';
import { ApplicationCard } from './ApplicationCard';
import { reasonsNow } from './attentionWords';
import { useStageChange } from './useStageChange';

export function ApplicationsSegment({ file, canEdit }) {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const { refresh } = useLeadFile(file.id);
  const disabledReason = useChangeBlocker(file);
  const stageChange = useStageChange();

  function card(application) {
    const button = stageChange.buttonFor(application);
    const footer = button && <Button variant="text" compact {...button} />;
    return <ApplicationCard application={application} reasons={reasonsNow(application, file.documents)} footer={footer} />;
  }

  return (
    <>
      <PagedList
        query={{ items: file.applications, refresh }}
        renderItem={card}
        empty={{ icon: GraduationCap, title: t('segment.empty'), message: canEdit && t('segment.emptyHelp') }}
        clearDisc={canEdit}
      />
      {canEdit && (
        <AddDisc
          label={t('form.assign')}
          disabledReason={disabledReason}
          onPress={() => navigation.navigate('ApplicationForm', { lead_id: file.id })}
        />
      )}
      {stageChange.sheet}
    </>
  );
}
