import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Heading, Screen, ScrollBody, Subline } from '../../components';
import { useSession } from '../../hooks/useSession';
import { wordFor } from '../../locales/words';
import { useUnsentGuard } from '../Unsent/useUnsentGuard';

export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { user, signOut } = useSession();
  const mayGoOn = useUnsentGuard();
  return (
    <Screen title={t('title')}>
      <ScrollBody gap={16}>
        <Card>
          <Heading>{user.full_name}</Heading>
          <Subline>{`${wordFor('role', user.role)} · ${user.org_name}`}</Subline>
          <Caption>{user.email}</Caption>
        </Card>
        <Button icon={LogOut} label={t('signOut')} onPress={async () => (await mayGoOn('signOut')) && signOut()} />
      </ScrollBody>
    </Screen>
  );
}
