import { can, fullName } from '@admissions/rules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordFrame, Screen, Segments } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { useRecentActions } from '../../hooks/useRecentItems';
import { useSession } from '../../hooks/useSession';
import { SEGMENTS } from './segments';
import { StudentHeader } from './StudentHeader';
import { useNeighbours } from './useNeighbours';
import { useStudentMenu } from './useStudentMenu';

function useRememberOpened(file) {
  const { open } = useRecentActions();
  const isFocused = useIsFocused();
  const title = fullName(file);
  useEffect(() => {
    if (isFocused) open({ record_type: 'lead', record_id: file.id, title });
  }, [isFocused, open, file.id, title]);
}

function StudentFile({ file, segment, neighbours }) {
  const { t } = useTranslation('student');
  const navigation = useNavigation();
  const { user } = useSession();
  const canEdit = can(user, 'work_leads');
  const menu = useStudentMenu(file);
  useRememberOpened(file);

  const Segment = SEGMENTS[segment];
  const options = Object.keys(SEGMENTS).map((value) => ({ value, label: t(`segments.${value}`) }));
  return (
    <Screen
      title={fullName(file)}
      actions={[...neighbours, canEdit && { label: t('common:moreActions'), icon: EllipsisVertical, onPress: menu.open }]}
      header={
        <>
          <StudentHeader key={file.id} file={file} canEdit={canEdit} onChangeStatus={menu.changeStatus} />
          <Segments label={t('segments.label')} options={options} value={segment} onChange={(next) => navigation.setParams({ segment: next })} />
        </>
      }>
      <Segment key={file.id} file={file} canEdit={canEdit} />
      {menu.sheet}
    </Screen>
  );
}

export function StudentScreen({ route: { params } }) {
  const { t } = useTranslation('student');
  const query = useLeadFile(params.id);
  const neighbours = useNeighbours();
  const segment = Object.hasOwn(SEGMENTS, params.segment) ? params.segment : 'profile';
  // Next and previous stay, so that one removed student does not end a walk through the list.
  return (
    <RecordFrame query={query} title={t('title')} actions={neighbours}>
      {(file) => <StudentFile file={file} segment={segment} neighbours={neighbours} />}
    </RecordFrame>
  );
}
