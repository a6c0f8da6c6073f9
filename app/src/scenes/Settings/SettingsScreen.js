import Bell from 'lucide-react-native/icons/bell';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LogOut from 'lucide-react-native/icons/log-out';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { Button, Caption, Card, Heading, MenuRow, Screen, ScrollBody, Stack, Subline } from '../../components';
import { useSession } from '../../hooks/useSession';
import { wordFor } from '../../locales/words';
import { useUnsentGuard } from '../Unsent/useUnsentGuard';
import { DeleteAccountButton } from './DeleteAccountButton';

const PAGES = [
  { screen: 'Profile', icon: UserRound, label: 'profile.title' },
  { screen: 'ChangePassword', icon: KeyRound, label: 'password.title' },
  { screen: 'AlertSettings', icon: Bell, label: 'alerts.title' },
  { screen: 'Support', icon: LifeBuoy, label: 'support.title' },
  { screen: 'Privacy', icon: Shield, label: 'privacy.title' },
  { screen: 'About', icon: Info, label: 'about.title' },
];

export function SettingsScreen({ navigation }) {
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
        <Stack gap={6}>
          {PAGES.map(({ screen, icon, label }) => (
            <MenuRow key={screen} icon={icon} label={t(label)} onPress={() => navigation.navigate(screen)} />
          ))}
        </Stack>
        <Button icon={LogOut} label={t('signOut')} onPress={async () => (await mayGoOn('signOut')) && signOut()} />
        <DeleteAccountButton />
      </ScrollBody>
    </Screen>
  );
}
