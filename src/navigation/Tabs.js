import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IndexScreen } from '../screens/quran/IndexScreen';
import { useWasShown } from '../utils/core/hooks/useWasShown';
import { later } from './later';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { useIsWarm } from './useWarmUp';

/** @type {ReturnType<typeof createBottomTabNavigator<import('../utils/core/hooks/routes').TabRoutes>>} */
const Tab = createBottomTabNavigator();

const LAYOUT = screenLayout({ isAboveTabs: true });

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
const drawBar = ({ state, navigation }) => <TabBar chosen={state.routes[state.index].name} navigation={navigation} />;

/** Under a screen that a link opened, the tabs cost nothing until they are first shown. */
export const Tabs = () => (useWasShown() ? <ShownTabs /> : null);

function ShownTabs() {
  const lazy = !useIsWarm();
  return (
    <Tab.Navigator screenLayout={LAYOUT} tabBar={drawBar} screenOptions={{ headerShown: false, lazy }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Index" getComponent={() => IndexScreen} />
      <Tab.Screen name="Listen" getComponent={() => later('Listen')} />
      <Tab.Screen name="Watch" getComponent={() => later('Watch')} />
      <Tab.Screen name="Me" getComponent={() => later('Me')} />
    </Tab.Navigator>
  );
}
