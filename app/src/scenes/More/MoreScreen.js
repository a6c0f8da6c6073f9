import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { MenuRow, Screen, ScrollBody } from '../../components';

/** What an admin reaches that has no tab of its own. */
export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <MenuRow icon={Settings} label={t('settings:title')} onPress={() => navigation.navigate('Settings')} />
      </ScrollBody>
    </Screen>
  );
}
