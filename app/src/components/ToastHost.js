import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import styled from 'styled-components/native';
import { Label, PINNED_SCALE } from './Text';
import { handToastsBack } from './toast';
import { Touchable } from './Touchable';

/** High enough to clear the tab bar with the add disc above it. */
const CLEARANCE = 148;

function ToastMessage({ isVisible, text1, hide, props: { action } }) {
  if (!isVisible) return null;
  const act = () => {
    hide();
    action.onPress();
  };
  return (
    <Bubble role="status" pointerEvents={action ? 'auto' : 'none'}>
      <Message tone="onToast" maxFontSizeMultiplier={PINNED_SCALE}>
        {text1}
      </Message>
      {action && (
        <Action onPress={act}>
          <Label tone="toastAction" maxFontSizeMultiplier={PINNED_SCALE}>
            {action.label}
          </Label>
        </Action>
      )}
    </Bubble>
  );
}

const config = { message: ToastMessage, success: () => null };

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={config} position="bottom" bottomOffset={bottom + CLEARANCE} swipeable={false} />;
}

/** A sheet covers the app's own host, so it has one too, at the top, clear of its fields and the keyboard. */
export function SheetToastHost() {
  const { top } = useSafeAreaInsets();
  useEffect(handToastsBack, []);
  return <Toast config={config} position="top" topOffset={top + 12} swipeable={false} />;
}

const Bubble = styled.View`
  flex-direction: row;
  align-items: center;
  width: 92%;
  max-width: 480px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ theme }) => theme.colors.toast};
`;

const Message = styled(Label)`
  flex: 1;
  padding: 14px 16px;
  font-family: ${({ theme }) => theme.fonts.regular};
`;

const Action = styled(Touchable)`
  padding: 14px 16px;
`;
