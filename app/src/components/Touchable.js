import { Pressable } from 'react-native';
import { Pressable as GesturePressable } from 'react-native-gesture-handler';
import { showToast } from './toast';

const PRESSED = { opacity: 0.6 };
const DIMMED = { opacity: 0.45 };

/**
 * The base of every control: a role, a pressed state, and a `disabledReason` that a tap tells instead of acting.
 * `inSwipeRow` keeps the end of a swipe from counting as a tap.
 */
export function Touchable({ role = 'button', label, disabled, disabledReason, inSwipeRow, onPress, style, ...rest }) {
  const isOff = Boolean(disabled || disabledReason);
  const Base = inSwipeRow ? GesturePressable : Pressable;
  return (
    <Base
      role={role}
      aria-label={label}
      aria-disabled={isOff}
      accessibilityHint={disabledReason || undefined}
      disabled={disabled || undefined}
      onPress={disabledReason ? () => showToast(disabledReason) : () => void onPress?.()}
      style={({ pressed }) => [style, pressed && PRESSED, isOff && DIMMED]}
      {...rest}
    />
  );
}
