import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { Byline, Caption, Card, IconButton, Strong, Subline } from '../../components';
import { formatDate } from '../../locales/dates';
import { i18n } from '../../locales/index';
import { wordFor } from '../../locales/words';
import { DocumentTags } from './DocumentTags';

const KB = 1024;

function formatSize(bytes) {
  if (bytes < 1000 * KB) return i18n.t('documents:kilobytes', { size: Math.ceil(bytes / KB) });
  return i18n.t('documents:megabytes', { size: (bytes / KB / KB).toFixed(1) });
}

/** "Passport · 1.2 MB" */
export const kindAndSize = (kind, bytes) => `${wordFor('documentKind', kind)} · ${formatSize(bytes)}`;

export function DocumentRow({ document, onMenu }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { id, name, kind, size_bytes, rejection_reason, uploaded_by_name, created_at } = document;
  return (
    <Card
      testID="document"
      onPress={() => navigation.navigate('Document', { id })}
      trailing={onMenu && <IconButton icon={EllipsisVertical} tone="quiet" size={20} label={t('actionsFor', { name })} onPress={onMenu} />}>
      <Strong numberOfLines={4}>{name}</Strong>
      <Subline>{kindAndSize(kind, size_bytes)}</Subline>
      <DocumentTags document={document} />
      {Boolean(rejection_reason) && <Caption tone="danger">{rejection_reason}</Caption>}
      <Byline>{t('byline', { name: uploaded_by_name, date: formatDate(created_at) })}</Byline>
    </Card>
  );
}
