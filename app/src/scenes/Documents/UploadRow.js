import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Banner, Caption, Card, IconButton, ProgressBar, Strong, Subline } from '../../components';
import { sentenceFor } from '../../locales/words';
import { kindAndSize } from './DocumentRow';

export function UploadRow({ upload: { fields, file, progress, error, canRetry }, onRetry, onDrop }) {
  const { t } = useTranslation('documents');
  const { name } = fields;
  // Once the last byte has left, it is too late to cancel.
  const drop = (error || progress < 1) && (
    <IconButton icon={X} tone="quiet" size={20} label={t(error ? 'upload.dismiss' : 'upload.cancel', { name })} onPress={onDrop} />
  );
  return (
    <Card testID="upload" trailing={drop}>
      <Strong numberOfLines={2}>{name}</Strong>
      <Subline>{kindAndSize(fields.kind, file.size)}</Subline>
      {error ? (
        <Banner
          tone="danger"
          message={error.code === 'offline' ? t('upload.interrupted') : sentenceFor(error)}
          action={canRetry && { label: t('common:retry'), onPress: onRetry }}
        />
      ) : (
        <>
          <ProgressBar value={progress} label={t('upload.sending', { name })} />
          <Caption>{progress < 1 ? t('upload.progress', { percent: Math.floor(progress * 100) }) : t('upload.saving')}</Caption>
        </>
      )}
    </Card>
  );
}
