import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';

/** Why an action that needs the server cannot be taken on this file now, or false when it can. */
export function useServerOnlyReason(file) {
  const { t } = useTranslation('student');
  const online = useOnline();
  if (!online) return t('common:needsConnection');
  return Boolean(file.pending) && t('notSentYet');
}
