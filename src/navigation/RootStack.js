import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { useColors } from '../components/theme';
import { useStrings } from '../utils/core/hooks/services';
import { keepLayoutBelow } from '../utils/platform/shell';
import { linking } from './linking';
import { SCREENS } from './routes';
import { screenLayout } from './screenLayout';
import { Tabs } from './Tabs';

/** @type {ReturnType<typeof createStackNavigator<import('./routes').Routes>>} */
const Stack = createStackNavigator();

const LAYOUT = screenLayout({ isAboveTabs: false });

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
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [colors],
  );
  return (
    <NavigationContainer direction="rtl" linking={linking} theme={theme} documentTitle={{ formatter: () => appName }}>
      <Stack.Navigator screenOptions={optionsOf} screenLayout={LAYOUT}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(SCREENS).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={/** @type {keyof typeof SCREENS} */ (name)} getComponent={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
