import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { IconButton } from './Button';
import { Fill, Inline, Stack } from './Layout';
import { Heading, PINNED_SCALE, Strong, Subline, Title } from './Text';
import { Touchable } from './Touchable';
import { useRoom } from './useRoom';

const LONG_TITLE = 21;

function HeaderAction({ label, icon, busy, onPress, ...rest }) {
  const { colors } = useTheme();
  if (icon && !busy) return <IconButton icon={icon} tone="onHeader" label={label} onPress={onPress} {...rest} />;
  return (
    <TextAction label={label} aria-busy={busy} onPress={busy ? undefined : onPress} {...rest}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.onHeader} />
      ) : (
        <Strong tone="onHeader" maxFontSizeMultiplier={PINNED_SCALE}>
          {label}
        </Strong>
      )}
    </TextAction>
  );
}

/**
 * With a back arrow the actions share its row, above the title; without one they share the title's.
 * In a short window a lone arrow sits beside the title, which leaves a form some room above the keyboard.
 */
export function ScreenHeader({ title, subtitle, onBack, actions = [], children }) {
  const { t } = useTranslation();
  const { isShort } = useRoom();
  const isSlim = Boolean(onBack) && !actions.some(Boolean) && isShort;
  const sharesItsLine = !onBack && actions.some((action) => action && !action.icon);
  const Words = title?.length > LONG_TITLE || sharesItsLine || (onBack && isShort) ? Heading : Title;
  const back = <Back icon={ArrowLeft} tone="onHeader" size={24} label={t('back')} onPress={onBack} />;
  const buttons = (
    <Actions gap={0}>
      {actions.filter(Boolean).map((action) => (
        <HeaderAction key={action.label} {...action} />
      ))}
    </Actions>
  );
  return (
    <Frame $top={isSlim ? 8 : onBack ? 4 : 14} $bottom={isSlim && !children ? 8 : 14}>
      {onBack && !isSlim && (
        <Inline spread>
          {back}
          {buttons}
        </Inline>
      )}
      <Stack>
        <TitleLine $tall={!onBack}>
          {isSlim && back}
          <Fill gap={2}>
            {Boolean(title) && (
              <Words role="heading" tone="onHeader" numberOfLines={2} maxFontSizeMultiplier={PINNED_SCALE}>
                {title}
              </Words>
            )}
            {Boolean(subtitle) && (
              <Subline tone="onHeader" numberOfLines={isSlim ? 1 : 2} maxFontSizeMultiplier={PINNED_SCALE}>
                {subtitle}
              </Subline>
            )}
          </Fill>
          {!onBack && buttons}
        </TitleLine>
        {children}
      </Stack>
    </Frame>
  );
}

const Frame = styled.View`
  padding: ${({ $top }) => $top}px ${({ theme }) => theme.gutter}px ${({ $bottom }) => $bottom}px;
`;

const TitleLine = styled(Inline)`
  min-height: ${({ theme, $tall }) => ($tall ? theme.target : 0)}px;
`;

const Back = styled(IconButton)`
  margin-left: -12px;
`;

const Actions = styled(Inline)`
  margin-right: -10px;
`;

const TextAction = styled(Touchable)`
  align-items: center;
  justify-content: center;
  min-width: ${({ theme }) => theme.target}px;
  min-height: ${({ theme }) => theme.target}px;
  padding: 0px 10px;
`;
