import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';

/**
 * Turns entries of {label, allow(user, props), danger?, screen with params?(props) | Sheet} into a menu's `actions`, and gives the `sheet` to render.
 * `label` is a translation key, a Sheet gets `props` and `onClose`, and every entry needs a connection.
 */
export function useMenuEntries(entries, props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const disabledReason = useOfflineReason();
  const [opened, setOpened] = useState(null);

  const actions = entries
    .filter(({ allow }) => allow(user, props))
    .map((entry) => ({
      label: t(entry.label),
      danger: entry.danger,
      disabledReason,
      onPress: () => (entry.screen ? navigation.navigate(entry.screen, entry.params?.(props)) : setOpened(entry)),
    }));

  return { actions, sheet: opened && <opened.Sheet {...props} onClose={() => setOpened(null)} /> };
}
