import { useTranslation } from 'react-i18next';
import { confirm } from '../../components';
import { useUnsent } from '../../hooks/useUnsent';

/** Returns `mayGoOn('signOut' | 'deleteAccount')`, which asks first if there is unsent work and resolves to whether to go on. */
export function useUnsentGuard() {
  const { t } = useTranslation('unsent');
  const count = useUnsent().items.length;
  return async (action) =>
    count === 0 ||
    confirm({
      title: t('guard.title', { count }),
      message: t(`guard.${action}.message`, { count }),
      confirmLabel: t(`guard.${action}.confirm`),
      danger: true,
    });
}
