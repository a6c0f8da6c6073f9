import Check from 'lucide-react-native/icons/check';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import styled from 'styled-components/native';
import { Icon, Label } from '../../components';

const THRESHOLD = 80;
const FILL = { flex: 1 };

/** Both sides' panels lie under the whole card, so each shows only while the card is pulled its way. */
function Reveal({ pull, side }) {
  const { t } = useTranslation();
  const shown = useAnimatedStyle(() => ({ opacity: pull.value * side > 0 ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[FILL, shown]}>
      <Panel $side={side}>
        <Icon icon={Check} tone="onPrimary" />
        <Label tone="onPrimary">{t('done')}</Label>
      </Panel>
    </Animated.View>
  );
}

const revealLeft = (_progress, pull) => <Reveal pull={pull} side={1} />;
const revealRight = (_progress, pull) => <Reveal pull={pull} side={-1} />;
// Most rows are never pulled, so until then this only holds the panels' width.
const blank = () => <View style={FILL} />;

/**
 * Either direction completes, so that either thumb can.
 * A browser ends a drag with a click, so `children` gets `onTap(handler)`, which makes a press handler that ignores it.
 */
export function SwipeToComplete({ onComplete, children }) {
  const row = useRef(null);
  const isDragged = useRef(false);
  const [wasPulled, setPulled] = useState(false);
  const onTap = (handler) => () => isDragged.current || handler();
  const forgetDrag = () => (isDragged.current = false);

  function startDrag() {
    isDragged.current = true;
    setPulled(true);
  }

  async function complete() {
    await onComplete();
    // The row is still here if the completion could not be stored.
    row.current?.close();
  }
  return (
    <Swipeable
      ref={row}
      renderLeftActions={wasPulled ? revealLeft : blank}
      renderRightActions={wasPulled ? revealRight : blank}
      leftThreshold={THRESHOLD}
      rightThreshold={THRESHOLD}
      onSwipeableOpenStartDrag={startDrag}
      onSwipeableClose={forgetDrag}
      onSwipeableWillOpen={complete}>
      <View onStartShouldSetResponderCapture={forgetDrag}>{children(onTap)}</View>
    </Swipeable>
  );
}

const Panel = styled.View`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: ${({ $side }) => ($side > 0 ? 'flex-start' : 'flex-end')};
  gap: 6px;
  padding: 0px 20px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
