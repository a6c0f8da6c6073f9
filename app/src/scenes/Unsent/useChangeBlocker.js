import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../hooks/useOfflineReason';

/** Why a record cannot be edited or deleted just now, as a control's `disabledReason`. */
export function useChangeBlocker(record) {
  const { t } = useTranslation('unsent');
  return useOfflineReason() || (record?.pending ? t('mark.notYetSent') : undefined);
}
