import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { NotFound } from '../components/NotFound';
import { useColors } from '../components/theme';
import { useStrings } from '../utils/hooks/services';
import { linking } from './linking';
import { ROUTES } from './routes';
import { Tabs } from './Tabs';
import { withAds } from './withAds';

/** @type {ReturnType<typeof createStackNavigator<import('../utils/hooks/routes').Routes>>} */
const Stack = createStackNavigator();

const LAYOUT = withAds({ isAboveTabs: false });
// Without `flex`, a browser scrolls the whole page instead of the list in it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function RootStack() {
  const colors = useColors();
  const { appName } = useStrings();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [colors],
  );
  return (
    <NavigationContainer direction="rtl" linking={linking} theme={theme} documentTitle={{ formatter: () => appName }}>
      {/* With getComponent and inline requires, a screen's code first runs when it is opened. */}
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={LAYOUT}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(ROUTES).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={/** @type {keyof typeof ROUTES} */ (name)} getComponent={screen} />
        ))}
        <Stack.Screen name="NotFound">{() => <NotFound />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
