import { attentionThresholds, isExpired, localDate } from '@admissions/rules';
import { useTranslation } from 'react-i18next';
import { Chip, Inline } from '../../components';
import { formatDate } from '../../locales/dates';
import { wordFor } from '../../locales/words';

const STATUS_TONES = { uploaded: 'info', verified: 'success', rejected: 'danger' };

function ExpiryChip({ document }) {
  const { t } = useTranslation('documents');
  const { kind, status, expires_on } = document;
  const now = new Date();
  const today = localDate(now);
  // Without the date, nobody can be warned that it is running out.
  if (!expires_on) return kind === 'passport' && status !== 'rejected' ? <Chip label={t('noExpiry')} tone="warning" /> : null;
  if (isExpired(document, today)) return <Chip label={t('expired', { date: formatDate(expires_on) })} tone="danger" />;
  const isSoon = expires_on <= attentionThresholds(now, today).passportExpiry;
  return <Chip label={t('expires', { date: formatDate(expires_on) })} tone={isSoon ? 'warning' : 'neutral'} />;
}

export function DocumentTags({ document }) {
  return (
    <Inline wrap gap={6}>
      <Chip label={wordFor('documentStatus', document.status)} tone={STATUS_TONES[document.status]} />
      <ExpiryChip document={document} />
    </Inline>
  );
}
