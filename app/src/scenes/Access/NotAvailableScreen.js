import { useTranslation } from 'react-i18next';
import { NotAvailableState, Screen, ScrollBody } from '../../components';

/** Where a link leads that names no screen, or one that this account may not open. */
export function NotAvailableScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <ScrollBody>
        <NotAvailableState />
      </ScrollBody>
    </Screen>
  );
}
