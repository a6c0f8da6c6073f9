import { EXPORT_FORMATS } from '@admissions/rules';
import dayjs from 'dayjs';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, BottomSheet, Button, Caption, Card, Chip, Inline, OptionRow, Stack, Strong } from '../../components';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { sentenceFor } from '../../locales/words';
import { activeFilters, useFilterWords } from '../Leads/ActiveFilters';
import { useSheetDownload } from './useSheetDownload';

export function ExportSheet({ filters, onClose }) {
  const { t } = useTranslation('sheets');
  const [format, setFormat] = useState('xlsx');
  const { save, busy, error } = useSheetDownload();
  const offlineReason = useOfflineReason();
  const wordsOf = useFilterWords(filters);
  const narrowedBy = [...(filters.q?.trim() ? [t('export.search', { q: filters.q.trim() })] : []), ...activeFilters(filters).map(wordsOf)];

  async function exportLeads() {
    if (await save('/exports/leads', { ...filters, format }, `leads-${dayjs().format('YYYY-MM-DD')}`, format)) onClose();
  }

  return (
    <BottomSheet
      title={t('export.title')}
      onClose={onClose}
      footer={
        <Button variant="filled" icon={Download} label={t('export.action')} busy={busy} disabledReason={offlineReason} onPress={exportLeads} />
      }>
      {error && <Banner tone="danger" message={sentenceFor(error)} />}
      <Card>
        <Strong>{t(narrowedBy.length > 0 ? 'export.matching' : 'export.all')}</Strong>
        {narrowedBy.length > 0 && (
          <Inline wrap gap={6}>
            {narrowedBy.map((words) => (
              <Chip key={words} tone="primary" label={words} />
            ))}
          </Inline>
        )}
        <Caption>{t('export.holds')}</Caption>
      </Card>
      <Stack gap={0} role="radiogroup" aria-label={t('export.format')}>
        {EXPORT_FORMATS.map((value) => (
          <OptionRow
            key={value}
            label={t(`export.${value}.label`)}
            description={t(`export.${value}.help`)}
            selected={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </Stack>
      <Caption>{t('export.audited')}</Caption>
    </BottomSheet>
  );
}
