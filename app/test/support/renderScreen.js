import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render } from '@testing-library/react-native';
import { KitProvider, OverlayProvider } from '../../src/components';

// The stack's transitions and the toast run on timers, which would fire between a test's steps.
jest.useFakeTimers();

const Stack = createStackNavigator();
const Blank = () => null;

/** Renders a component as the screen "Subject", pushed over "Start" and able to open "Next". Resolves to the navigation. */
export async function renderScreen(Subject) {
  const navigation = createNavigationContainerRef();
  await render(
    <KitProvider>
      <NavigationContainer ref={navigation} initialState={{ routes: [{ name: 'Start' }, { name: 'Subject' }] }}>
        <OverlayProvider>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Start" component={Blank} />
            <Stack.Screen name="Subject" component={Subject} />
            <Stack.Screen name="Next" component={Blank} />
          </Stack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </KitProvider>
  );
  return navigation;
}
