import { LIMITS } from '@admissions/rules';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Caption, Card, Chip, Fill, Inline, PagedList, Screen, SectionHeading, Strong, Subline } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePagedList } from '../../hooks/usePagedList';
import { formatDateTime } from '../../locales/dates';
import { sentenceFor } from '../../locales/words';
import { ImportPreview } from './ImportPreview';
import { useSheetUpload } from './useSheetUpload';
import { Working } from './Working';

const SIZE_LIMITS = { rows: LIMITS.importRows, megabytes: LIMITS.importBytes / 1024 / 1024 };

function ImportRow({ item: { name, status, counts, created_at }, onPress }) {
  const { t } = useTranslation('sheets');
  return (
    <Card testID="import-row" onPress={onPress}>
      <Inline top>
        <Fill>
          <Strong numberOfLines={2}>{name}</Strong>
        </Fill>
        {status === 'undone' && <Chip label={t('earlier.undone')} />}
      </Inline>
      <Subline>{status === 'undone' ? t('earlier.removedAndKept', counts) : t('result.imported', { count: counts.imported })}</Subline>
      <Caption>{formatDateTime(created_at)}</Caption>
    </Card>
  );
}

/** Takes a file from its choice to its commit, and lists the earlier ones until one is chosen. */
export function ImportsScreen({ navigation }) {
  const { t } = useTranslation('sheets');
  const imports = usePagedList('/imports');
  const offlineReason = useOfflineReason();
  const [preview, setPreview] = useState(null);
  const { choose, cancel, sending, failure } = useSheetUpload(setPreview);
  const open = ({ id }) => navigation.navigate('Import', { id });

  if (preview) {
    const showResult = () => {
      setPreview(null);
      if (navigation.isFocused()) open(preview);
    };
    return <ImportPreview first={preview} onImported={showResult} onClose={() => setPreview(null)} />;
  }

  if (sending) {
    const isSent = sending.progress >= 1;
    return (
      <Screen title={t('title')} footer={<Button label={t('common:cancel')} onPress={cancel} />}>
        <Working title={t(isSent ? 'choose.reading' : 'choose.sending')} message={sending.name} progress={isSent ? null : sending.progress} />
      </Screen>
    );
  }

  const help = t('choose.help', SIZE_LIMITS);
  return (
    <Screen
      title={t('title')}
      footer={<Button variant="filled" icon={FileUp} label={t('choose.action')} disabledReason={offlineReason} onPress={choose} />}>
      <PagedList
        query={imports}
        header={
          <>
            {failure && <Banner tone="danger" title={t('choose.failed', { name: failure.name })} message={sentenceFor(failure.error)} />}
            {imports.items.length > 0 && (
              <>
                {!failure && <Banner icon={FileSpreadsheet} message={help} />}
                <SectionHeading title={t('earlier.title')} />
              </>
            )}
          </>
        }
        renderItem={(item) => <ImportRow item={item} onPress={() => open(item)} />}
        empty={{ icon: FileSpreadsheet, title: t('choose.title'), message: help }}
      />
    </Screen>
  );
}
