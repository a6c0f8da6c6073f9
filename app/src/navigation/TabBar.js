import Bell from 'lucide-react-native/icons/bell';
import House from 'lucide-react-native/icons/house';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import Settings from 'lucide-react-native/icons/settings';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { Icon, Label, Touchable } from '../components';
import { SCREENS } from './routes';

const ICONS = {
  Home: House,
  Leads: Users,
  Tasks: SquareCheckBig,
  Notifications: Bell,
  Settings,
  InstitutionHome: House,
  AdminHome: House,
  Dashboard: LayoutDashboard,
  Copilot: Sparkles,
  More: Menu,
};

const useNoBadge = () => 0;

function Tab({ name, selected, onPress }) {
  const { t } = useTranslation();
  const { useBadge = useNoBadge } = SCREENS.find((screen) => screen.name === name);
  const count = useBadge();
  const label = t(`tabs.${name}`);
  const badge = count > 99 ? '99+' : count;
  const tone = selected ? 'primary' : 'quiet';
  return (
    <Item role="tab" aria-selected={selected} label={count ? t('tabs.unread', { label, badge }) : label} onPress={onPress}>
      <Name tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Name>
      <View>
        <Icon icon={ICONS[name]} tone={tone} size={24} />
        {count > 0 && (
          <Badge tone="onAccent" allowFontScaling={false}>
            {badge}
          </Badge>
        )}
      </View>
    </Item>
  );
}

/** Unlike the stock bar, its tabs grow with their labels, so "Notifications" fits on a small phone. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();

  function open(route) {
    const { defaultPrevented } = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <Bar style={{ paddingBottom: insets.bottom }}>
      <Items role="tablist" aria-label={t('tabs.label')}>
        {state.routes.map((route, index) => (
          <Tab key={route.key} name={route.name} selected={index === state.index} onPress={() => open(route)} />
        ))}
      </Items>
    </Bar>
  );
}

const Bar = styled.View`
  align-items: center;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.line};
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Items = styled.View`
  flex-direction: row;
  width: 100%;
  max-width: ${({ theme }) => theme.maxWidth}px;
`;

const Item = styled(Touchable)`
  flex-direction: column-reverse;
  flex-grow: 1;
  align-items: center;
  gap: 3px;
  min-width: 14%;
  padding: 9px 2px 7px;
`;

const Name = styled(Label)`
  font-size: 10px;
  line-height: 14px;
  text-transform: uppercase;
`;

const Badge = styled(Label)`
  position: absolute;
  top: -5px;
  left: 13px;
  width: ${({ children }) => 11 + 7 * String(children).length}px;
  border-radius: 9px;
  overflow: hidden;
  font-size: 11px;
  line-height: 18px;
  text-align: center;
  background-color: ${({ theme }) => theme.colors.accent};
`;
