import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useColors } from '../components/theme';
import { NotFound } from '../components/ui/NotFound';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { useStrings } from '../utils/core/hooks/services';
import { keepLayoutBelow } from '../utils/platform/shell';
import { later } from './later';
import { linking } from './linking';
import { LINKS } from './links';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';
import { useWarmUp } from './useWarmUp';

/** @type {ReturnType<typeof createStackNavigator<import('../utils/core/hooks/routes').Routes>>} */
const Stack = createStackNavigator();

const LAYOUT = screenLayout({ isAboveTabs: false });
const NAMES = /** @type {(keyof typeof LINKS)[]} */ (Object.keys(LINKS));

/** @type {(name: keyof typeof LINKS) => import('react').ComponentType<any>} */
const screenOf = (name) => (name === 'Reader' ? ReaderScreen : later(name));

// Without `flex`, a browser scrolls the whole page instead of the list in it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/**
 * With no layout, the Reader's list measures its rows as zero and draws more for ever.
 * @param {{ route: { key: string }, navigation: { getState: () => { routes: { key: string, name: string }[] } } }} screen
 */
function optionsOf({ route, navigation }) {
  const { routes } = navigation.getState();
  const below = routes.slice(
    0,
    routes.findIndex(({ key }) => key === route.key),
  );
  return below.some(({ name }) => name === 'Reader') ? { ...SCREEN_OPTIONS, ...keepLayoutBelow } : SCREEN_OPTIONS;
}

export function RootStack() {
  const colors = useColors();
  const { appName } = useStrings();
  useWarmUp();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [colors],
  );
  return (
    <NavigationContainer direction="rtl" linking={linking} theme={theme} documentTitle={{ formatter: () => appName }}>
      {/* With getComponent and inline requires, a screen's code first runs when it is opened. */}
      <Stack.Navigator screenOptions={optionsOf} screenLayout={LAYOUT}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {NAMES.map((name) => (
          <Stack.Screen key={name} name={name} getComponent={() => screenOf(name)} />
        ))}
        <Stack.Screen name="NotFound">{() => <NotFound />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
