import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IndexScreen } from '../screens/quran/IndexScreen';
import { useAppNavigation } from '../utils/hooks/routes';
import { later } from './later';
import { screenLayout } from './screenLayout';
import { TabBar } from './TabBar';
import { useIsWarm } from './useWarmUp';

/** @type {ReturnType<typeof createBottomTabNavigator<import('../utils/hooks/routes').TabRoutes>>} */
const Tab = createBottomTabNavigator();

const LAYOUT = screenLayout({ isAboveTabs: true });
/** Its pictures come from the network, which nobody may ask before the user does. */
const ONLY_WHEN_OPENED = { lazy: true };

/** @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props */
const drawBar = ({ state, navigation }) => <TabBar chosen={state.routes[state.index].name} navigation={navigation} />;

export function Tabs() {
  const navigation = useAppNavigation();
  // Under a screen that a link opened, the tabs cost nothing until they are first shown.
  const [wasShown, setWasShown] = useState(navigation.isFocused);
  useEffect(
    () => (wasShown ? undefined : navigation.addListener('focus', () => setWasShown(true))),
    [navigation, wasShown],
  );
  return wasShown ? <ShownTabs /> : null;
}

function ShownTabs() {
  const lazy = !useIsWarm();
  return (
    <Tab.Navigator screenLayout={LAYOUT} tabBar={drawBar} screenOptions={{ headerShown: false, lazy }}>
      <Tab.Screen name="Home" getComponent={() => HomeScreen} />
      <Tab.Screen name="Index" getComponent={() => IndexScreen} />
      <Tab.Screen name="Listen" getComponent={() => later('Listen')} />
      <Tab.Screen name="Watch" getComponent={() => later('Watch')} options={ONLY_WHEN_OPENED} />
      <Tab.Screen name="Me" getComponent={() => later('Me')} />
    </Tab.Navigator>
  );
}
