import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Caption, Card, Label, SectionHeading, Stack, Subline } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { sentenceFor } from '../../locales/words';
import { useSheetDownload } from './useSheetDownload';

const SHOWN_AT_FIRST = 3;

/** The rows that cannot be imported: the first `problems`, and all of them as a file. */
export function BadRows({ id, count, problems = [] }) {
  const { t } = useTranslation('sheets');
  const { save, busy, error } = useSheetDownload();
  const offlineReason = useOfflineReason();
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? problems : problems.slice(0, SHOWN_AT_FIRST);

  return (
    <Stack gap={8}>
      <SectionHeading
        title={t('bad.title')}
        count={count.toLocaleString('en')}
        tone="danger"
        action={shown.length < problems.length && { label: t('showMore'), onPress: () => setOpen(true) }}
      />
      {shown.map(({ row, problem }) => (
        <Card key={row} testID="bad-row">
          <Label tone="danger">{t('row', { row })}</Label>
          <Subline tone="text">{problem}</Subline>
        </Card>
      ))}
      <Caption>{t('bad.help')}</Caption>
      {error && <Banner tone="danger" message={sentenceFor(error)} />}
      <Button
        compact
        icon={Download}
        label={t('bad.download', { count })}
        busy={busy}
        disabledReason={offlineReason}
        onPress={() => save(`/imports/${id}/problems`, null, t('bad.fileName'), 'csv')}
      />
    </Stack>
  );
}
