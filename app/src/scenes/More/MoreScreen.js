import Bell from 'lucide-react-native/icons/bell';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { MenuRow, Screen, ScrollBody } from '../../components';
import { useUnreadCount } from '../../hooks/useInbox';
import { useSession } from '../../hooks/useSession';
import { MORE_ROWS } from './moreRows';

/** What an admin reaches that has no tab of its own. */
export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { user } = useSession();
  const unread = useUnreadCount();
  const row = ({ screen, icon, count }) => (
    <MenuRow
      key={screen}
      icon={icon}
      label={t(`${screen}.label`)}
      description={t(`${screen}.help`)}
      count={count}
      onPress={() => navigation.navigate(screen)}
    />
  );
  return (
    <Screen title={t('title')} subtitle={`${user.full_name} · ${user.org_name}`}>
      <ScrollBody>
        {row({ screen: 'Notifications', icon: Bell, count: unread })}
        {MORE_ROWS.filter(({ allow }) => allow(user)).map(row)}
        {row({ screen: 'Settings', icon: Settings })}
      </ScrollBody>
    </Screen>
  );
}
