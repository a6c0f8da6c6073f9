import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components';

/** Marks a record that the server does not have yet. */
export function PendingMark({ record }) {
  const { t } = useTranslation('unsent');
  if (!record.pending) return null;
  if (record.refusal) return <Chip tone="danger" icon={CircleAlert} label={t('mark.refused')} />;
  return <Chip tone="warning" icon={CloudUpload} label={t('mark.pending')} />;
}
