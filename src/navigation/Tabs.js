import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../components/theme';
import { pageProps } from '../utils/platform/access';
import { TABS } from './routes';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';

/** @type {ReturnType<typeof createBottomTabNavigator<import('./routes').TabRoutes>>} */
const Tab = createBottomTabNavigator();

/** The first tab has the device to itself for this long. */
const FIRST_TAB_MS = 100;
const LAYOUT = screenLayout({ isAboveTabs: true });

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
const drawBar = ({ state, navigation }) => <TabBar chosen={state.routes[state.index].name} navigation={navigation} />;

/** Under a screen that a link opened, the tabs cost nothing until they are first shown. */
export function Tabs() {
  const isFocused = useIsFocused();
  const [wasShown, setWasShown] = useState(isFocused);
  if (isFocused && !wasShown) setWasShown(true);
  return wasShown ? <ShownTabs /> : null;
}

function ShownTabs() {
  // A tab that is already drawn opens in under half the time. The transition gives way to any touch.
  const [isIdle, setIdle] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIdle(true)), FIRST_TAB_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View {...pageProps} style={layout.fill}>
      <Tab.Navigator screenLayout={LAYOUT} tabBar={drawBar} screenOptions={{ headerShown: false }}>
        {Object.entries(TABS).map(([name, { screen, isDrawnAhead }]) => (
          <Tab.Screen
            key={name}
            name={/** @type {keyof typeof TABS} */ (name)}
            getComponent={screen}
            options={{ lazy: !(isIdle && isDrawnAhead) }}
          />
        ))}
      </Tab.Navigator>
    </View>
  );
}
