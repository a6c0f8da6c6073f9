import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';

/** Why a record cannot be edited or deleted just now, as a control's `disabledReason`. */
export function useChangeBlocker(record) {
  const { t } = useTranslation('unsent');
  const online = useOnline();
  if (!online) return t('common:needsConnection');
  return record?.pending ? t('mark.notYetSent') : undefined;
}
