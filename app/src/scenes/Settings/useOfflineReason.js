import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';

/** A `disabledReason` for account actions, which need the server. */
export function useOfflineReason() {
  const { t } = useTranslation();
  return !useOnline() && t('needsConnection');
}
