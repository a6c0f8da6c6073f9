import { useTranslation } from 'react-i18next';
import { useOnline } from './useOnline';

/** The `disabledReason` of a control that needs the server. */
export function useOfflineReason() {
  const { t } = useTranslation();
  return !useOnline() && t('needsConnection');
}
