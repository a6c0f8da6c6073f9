import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Platform, View } from 'react-native';
import { InterruptedContact } from '../scenes/Contact/useContact';
import { routesFor } from './routes';
import { TabBar } from './TabBar';

const Stack = createStackNavigator();
const Tabs = createBottomTabNavigator();

const isWeb = Platform.OS === 'web';
// In a browser a detached screen has no size, and a FlashList on it then mounts every row.
const detachInactiveScreens = !isWeb;

/** Keeps a covered screen out of the browser's tab order, without taking its size away. */
function HiddenWhenCovered({ children }) {
  const isFocused = useIsFocused();
  return <View style={{ flex: 1, visibility: isFocused ? 'visible' : 'hidden' }}>{children}</View>;
}

const screenLayout = isWeb ? ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered> : undefined;

function PortalTabs({ tabs }) {
  return (
    <>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        detachInactiveScreens={detachInactiveScreens}
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}>
        {tabs.map(({ name, component }) => (
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <InterruptedContact />
    </>
  );
}

export function RootStack({ user }) {
  const { tabs, stack, start } = routesFor(user);
  return (
    <Stack.Navigator
      initialRouteName={start}
      detachInactiveScreens={detachInactiveScreens}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
      {user && <Stack.Screen name="Tabs">{() => <PortalTabs tabs={tabs} />}</Stack.Screen>}
      {stack.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
