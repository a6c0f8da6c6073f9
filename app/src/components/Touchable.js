import { Pressable } from 'react-native';
import { showToast } from './toast';

const PRESSED = { opacity: 0.6 };
const DIMMED = { opacity: 0.45 };

/** The base of every control: a role, a pressed state, and a `disabledReason` that a tap tells instead of acting. */
export function Touchable({ role = 'button', label, disabled, disabledReason, onPress, style, ...rest }) {
  const isOff = Boolean(disabled || disabledReason);
  return (
    <Pressable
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
