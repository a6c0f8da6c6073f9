import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Caption, Fill, Icon, IconButton, Strong, Touchable } from '../../components';

/** Stands in for a system notification, above whichever screen is open. `waiting` counts the alerts behind it. */
export function AlertBanner({ alert: { id, title, body }, waiting, onOpen, onDismiss }) {
  const { t } = useTranslation('reminders');
  const { top } = useSafeAreaInsets();
  const detail = [body, waiting > 0 && t('more', { count: waiting })].filter(Boolean).join(' · ');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [id, title]);

  return (
    <Frame role="alert" $top={top}>
      <Opener onPress={onOpen}>
        <Icon icon={BellRing} tone="toastAction" />
        <Fill>
          <Strong tone="onToast" numberOfLines={2}>
            {title}
          </Strong>
          {Boolean(detail) && (
            <Caption tone="onToast" numberOfLines={1}>
              {detail}
            </Caption>
          )}
        </Fill>
      </Opener>
      <IconButton icon={X} tone="onToast" label={t('dismiss')} onPress={onDismiss} />
    </Frame>
  );
}

const Frame = styled.View`
  position: absolute;
  top: ${({ $top }) => $top + 8}px;
  width: 94%;
  max-width: 480px;
  align-self: center;
  flex-direction: row;
  align-items: center;
  padding-right: 4px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.toast};
`;

const Opener = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px 0px 12px 16px;
`;
