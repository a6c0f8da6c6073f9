import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native';
import { darkTheme, lightTheme } from '../theme/index';
import { ToastHost } from './ToastHost';

/** The theme, safe areas, gestures and toasts that the kit's parts expect above them. */
export function KitProvider({ children }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeProvider theme={theme}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <Root>{children}</Root>
        <ToastHost />
      </SafeAreaProvider>
    </ThemeProvider>
  );
}

const Root = styled(GestureHandlerRootView)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.header};
`;
