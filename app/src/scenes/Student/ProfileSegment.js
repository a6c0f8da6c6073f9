import { useTranslation } from 'react-i18next';
import { Banner, ScrollBody } from '../../components';
import { useLeadFile } from '../../hooks/useLeadFile';
import { SnapshotCard } from '../Snapshot/SnapshotCard';
import { DuplicateFlag } from '../Duplicates/DuplicateFlag';
import { ProfileValues } from './ProfileValues';

export function ProfileSegment({ file, canEdit }) {
  const { t } = useTranslation('student');
  const { refresh } = useLeadFile(file.id);
  return (
    <ScrollBody onRefresh={refresh}>
      <DuplicateFlag file={file} />
      {file.pending && <Banner tone={file.refusal ? 'danger' : 'warning'} message={file.refusal ?? t('pending')} />}
      {!file.owner_active && <Banner tone="warning" message={t('needsOwner', { owner: file.owner_name })} />}
      <SnapshotCard key={file.id} file={file} canEdit={canEdit} />
      <ProfileValues file={file} canEdit={canEdit} />
    </ScrollBody>
  );
}
