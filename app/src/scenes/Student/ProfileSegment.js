import { useTranslation } from 'react-i18next';
import { Banner, ScrollBody } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { DuplicateFlag } from '../Duplicates/DuplicateFlag';
import { SnapshotCard } from '../Snapshot/SnapshotCard';
import { ProfileValues } from './ProfileValues';

export function ProfileSegment({ file, canEdit }) {
  const { t } = useTranslation('student');
  const { refresh } = useLeadFile(file.id);
  return (
    <ScrollBody onRefresh={refresh}>
      <DuplicateFlag file={file} />
      {Boolean(file.refusal) && <Banner tone="danger" title={t('unsent:mark.refused')} message={file.refusal} />}
      {!file.owner_active && <Banner tone="warning" message={t('needsOwner', { owner: file.owner_name })} />}
      <SnapshotCard key={file.id} file={file} canEdit={canEdit} />
      <ProfileValues file={file} canEdit={canEdit} />
    </ScrollBody>
  );
}
