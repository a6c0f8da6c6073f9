import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { IconButton } from './Button';
import { DialogHost } from './DialogHost';
import { Fill, Inline } from './Layout';
import { Overlay } from './Overlay';
import { Footer } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Heading, PINNED_SCALE } from './Text';
import { SheetToastHost } from './ToastHost';

function OpenSheet({ title, onClose, footer, tall, gap = 12, scrollRef, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(48));
  useEffect(() => {
    Animated.timing(rise, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [rise]);

  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <Scrim behavior="padding">
        <Outside
          aria-hidden
          $tall={tall}
          style={{ minHeight: insets.top + 32 }}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
        />
        <Panel $tall={tall} style={{ paddingBottom: insets.bottom, transform: [{ translateY: rise }] }}>
          <Top>
            <Fill>
              <Heading role="heading" aria-level={2} numberOfLines={3} maxFontSizeMultiplier={PINNED_SCALE}>
                {title}
              </Heading>
            </Fill>
            <IconButton icon={X} tone="quiet" label={t('close')} onPress={onClose} />
          </Top>
          {tall ? (
            <Fill>{children}</Fill>
          ) : (
            <ScrollBody ref={scrollRef} gap={gap}>
              {children}
            </ScrollBody>
          )}
          {footer && <Footer>{footer}</Footer>}
        </Panel>
      </Scrim>
      <SheetToastHost />
      <DialogHost />
    </Overlay>
  );
}

/** A sheet as high as its content, which scrolls. A `tall` one fills the screen and holds a list of its own. */
export const BottomSheet = ({ visible = true, ...rest }) => (visible ? <OpenSheet {...rest} /> : null);

const Scrim = styled.KeyboardAvoidingView`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Outside = styled.View`
  flex-grow: ${({ $tall }) => ($tall ? 0 : 1)};
`;

const Panel = styled(Animated.View)`
  flex-grow: ${({ $tall }) => ($tall ? 1 : 0)};
  flex-shrink: 1;
  align-self: center;
  width: 100%;
  max-width: ${({ theme }) => theme.maxWidth}px;
  border-top-left-radius: ${({ theme }) => theme.radius.card}px;
  border-top-right-radius: ${({ theme }) => theme.radius.card}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.line};
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Top = styled(Inline)`
  padding: 10px 6px 0px ${({ theme }) => theme.gutter}px;
`;
