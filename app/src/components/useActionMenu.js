import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';
import { hideToast } from './toast';

/** Returns `openMenu({title, actions})`. An action is {label, onPress, danger?, disabledReason?}; a falsy one is left out. */
export function useActionMenu() {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const theme = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - top - 32;

  return useCallback(
    ({ title, actions }) => {
      const { colors, fonts, radius } = theme;
      const shown = actions.filter(Boolean);
      const indexesWith = (key) => shown.flatMap((action, index) => (action[key] ? [index] : []));
      const reason = shown.find((action) => action.disabledReason)?.disabledReason;
      // It would cover an entry.
      hideToast();
      showActionSheetWithOptions(
        {
          title,
          message: reason,
          options: [...shown.map((action) => action.label), t('cancel')],
          cancelButtonIndex: shown.length,
          destructiveButtonIndex: indexesWith('danger'),
          disabledButtonIndices: indexesWith('disabledReason'),
          userInterfaceStyle: theme.dark ? 'dark' : 'light',
          destructiveColor: colors.danger,
          cancelButtonTintColor: colors.primary,
          containerStyle: {
            backgroundColor: colors.sheet,
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
            maxHeight,
            paddingBottom: bottom + 8,
          },
          textStyle: { flexShrink: 1, fontFamily: fonts.regular, color: colors.text },
          titleTextStyle: { maxWidth: '100%', textAlign: 'left', fontFamily: fonts.bold, fontSize: 18, color: colors.text },
          messageTextStyle: { fontFamily: fonts.regular, color: colors.quiet },
          separatorStyle: { backgroundColor: colors.line },
        },
        (index) => shown[index]?.onPress()
      );
    },
    [showActionSheetWithOptions, t, theme, bottom, maxHeight]
  );
}
