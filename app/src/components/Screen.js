import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Fill } from './Layout';
import { ScreenHeader } from './ScreenHeader';
import { SyncBar } from './SyncBar';

/**
 * The frame of every screen: the teal header and the sheet, clear of the system bars and the keyboard.
 * `header` goes under the title, `footer` is pinned under the body, and a pushed screen gets its back arrow by itself.
 */
export function Screen({ title, subtitle, actions, header, footer, onBack, hideUnsent, children }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState((state) => state.type === 'stack' && state.routes[0].key !== key);
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  return (
    <Ground style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
      <Column behavior="padding">
        <ScreenHeader title={title} subtitle={subtitle} actions={actions} onBack={onBack ?? (isPushed ? () => navigation.goBack() : undefined)}>
          {header}
        </ScreenHeader>
        <Sheet style={{ paddingBottom: isTab ? 0 : insets.bottom }}>
          <SyncBar hideUnsent={hideUnsent} />
          <Fill>{children}</Fill>
          {footer && <Footer>{footer}</Footer>}
        </Sheet>
      </Column>
    </Ground>
  );
}

const Ground = styled.View`
  flex: 1;
  align-items: center;
  background-color: ${({ theme }) => theme.colors.header};
`;

// The keyboard is measured from the top of the screen, and this view from the top of its parent, which starts there too.
const Column = styled.KeyboardAvoidingView`
  flex: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.maxWidth}px;
`;

const Sheet = styled.View`
  flex: 1;
  overflow: hidden;
  border-top-left-radius: ${({ theme }) => theme.radius.card}px;
  border-top-right-radius: ${({ theme }) => theme.radius.card}px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

export const Footer = styled.View`
  gap: 8px;
  padding: 10px ${({ theme }) => theme.gutter}px 12px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.line};
`;
