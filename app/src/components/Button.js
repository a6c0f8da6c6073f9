import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Caption, Label, Strong } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { ink: 'primary', border: 'primary' },
  filled: { ink: 'onPrimary', border: 'primary', fill: 'primary' },
  danger: { ink: 'danger', border: 'danger' },
  text: { ink: 'primary' },
};

/** A full-size button writes its `disabledReason` underneath; a `compact` one tells it when tapped. */
export function Button({ label, icon, variant = 'outlined', compact, busy, disabledReason, maxFontSizeMultiplier, onPress, ...rest }) {
  const { colors } = useTheme();
  const look = VARIANTS[variant];
  const Words = compact ? Label : Strong;
  const button = (
    <Frame $look={look} $compact={compact} aria-busy={busy} disabledReason={disabledReason} onPress={busy ? undefined : onPress} {...rest}>
      {busy ? <ActivityIndicator aria-hidden color={colors[look.ink]} /> : icon && <Icon icon={icon} tone={look.ink} size={compact ? 18 : 20} />}
      <Words tone={look.ink} centred style={SHRINK} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Words>
    </Frame>
  );
  if (compact || !disabledReason) return button;
  return (
    <Stack gap={6}>
      {button}
      <Caption centred maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {disabledReason}
      </Caption>
    </Stack>
  );
}

export function IconButton({ icon, tone, size, ...rest }) {
  return (
    <Square {...rest}>
      <Icon icon={icon} tone={tone} size={size} />
    </Square>
  );
}

const SHRINK = { flexShrink: 1 };

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: ${({ theme, $compact }) => ($compact ? theme.target : 52)}px;
  padding: 6px ${({ $compact }) => ($compact ? 12 : 18)}px;
  border-radius: ${({ theme }) => theme.radius.card}px;
  border-width: 1px;
  border-color: ${({ theme, $look }) => theme.colors[$look.border] ?? 'transparent'};
  background-color: ${({ theme, $look }) => theme.colors[$look.fill] ?? 'transparent'};
`;

const Square = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: ${({ theme }) => theme.target}px;
  height: ${({ theme }) => theme.target}px;
`;
