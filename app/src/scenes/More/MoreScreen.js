import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { MenuRow, Screen, ScrollBody } from '../../components';
import { useUnreadCount } from '../../hooks/useInbox';
import { useSession } from '../../hooks/useSession';
import { rowsFor } from './moreRows';

function Menu({ title, rows, navigation }) {
  const { t } = useTranslation('more');
  const { user } = useSession();
  return (
    <Screen title={title} subtitle={user.org_name}>
      <ScrollBody>
        {rows.map(({ screen, icon, count }) => (
          <MenuRow
            key={screen}
            icon={icon}
            label={t(`${screen}.label`)}
            description={t(`${screen}.help`)}
            count={count}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}

/** What an admin reaches that has no tab of its own. */
export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { user } = useSession();
  const inbox = { screen: 'Notifications', icon: Bell, count: useUnreadCount() };
  return <Menu title={t('title')} rows={[inbox, ...rowsFor(user), { screen: 'Settings', icon: Settings }]} navigation={navigation} />;
}

/** For an admin whose whole work is in these rows. Notifications and Settings are then tabs. */
export function AdminHomeScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { user } = useSession();
  return <Menu title={t('home')} rows={rowsFor(user)} navigation={navigation} />;
}
