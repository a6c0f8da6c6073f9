import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import styled, { useTheme } from 'styled-components/native';
import { Icon } from './Icon';
import { Fill } from './Layout';
import { Label, Subline } from './Text';
import { Touchable } from './Touchable';

const ICONS = { success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

/** A notice in a Chip's tones, with an optional `action` of {label, onPress}. A danger banner is announced. */
export function Banner({ tone = 'primary', icon = ICONS[tone] ?? Info, title, message, action, children }) {
  const { fill, ink } = useTheme().tones[tone];
  const inked = { color: ink };
  return (
    <Frame $fill={fill} role={tone === 'danger' ? 'alert' : undefined} aria-live={tone === 'danger' ? 'assertive' : undefined}>
      <Icon icon={icon} color={ink} size={20} />
      <Fill gap={2}>
        {Boolean(title) && <Label style={inked}>{title}</Label>}
        {Boolean(message) && <Subline style={inked}>{message}</Subline>}
        {children}
        {action && (
          <Action onPress={action.onPress} disabledReason={action.disabledReason}>
            <ActionText style={inked}>{action.label}</ActionText>
          </Action>
        )}
      </Fill>
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  gap: 10px;
  padding: 12px 14px;
  border-radius: ${({ theme }) => theme.radius.field}px;
  background-color: ${({ $fill }) => $fill};
`;

const Action = styled(Touchable)`
  justify-content: center;
  min-height: ${({ theme }) => theme.target}px;
  margin: -4px 0px -10px;
  padding: 8px 0px 10px;
`;

const ActionText = styled(Label)`
  text-decoration-line: underline;
`;
