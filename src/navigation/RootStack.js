import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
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
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 }, ...keepLayoutBelow };

export function RootStack() {
  const colors = useColors();
  const { appName } = useStrings();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } };
  return (
    <NavigationContainer direction="rtl" linking={linking} theme={theme} documentTitle={{ formatter: () => appName }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={LAYOUT}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.entries(SCREENS).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={/** @type {keyof typeof SCREENS} */ (name)} getComponent={screen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
