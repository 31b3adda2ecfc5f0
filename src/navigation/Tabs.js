import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { MiniPlayer } from '../components/MiniPlayer';
import { Text } from '../components/Text';
import { TYPE, useColors } from '../components/theme';
import { HomeScreen } from '../screens/home/HomeScreen';
import { IndexScreen } from '../screens/quran/IndexScreen';
import { useStrings } from '../utils/hooks/services';
import { useFontScale } from '../utils/platform/access';
import { withAds } from './withAds';
import { later } from './later';

/** @typedef {import('../components/Icon').IconName} IconName */

/** @type {ReturnType<typeof createBottomTabNavigator<import('../utils/hooks/routes').TabRoutes>>} */
const Tab = createBottomTabNavigator();

const LAYOUT = withAds({ isAboveTabs: true });
const HEIGHT_WITHOUT_LABEL = 40;
/** Five labels fit a 320-point screen up to this scale. */
const LARGEST_LABEL_SCALE = 1.35;

/**
 * @param {string} title
 * @param {IconName} icon
 * @param {IconName} focusedIcon
 * @returns {import('@react-navigation/bottom-tabs').BottomTabNavigationOptions}
 */
const tabOptions = (title, icon, focusedIcon) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => <Icon name={focused ? focusedIcon : icon} color={focused ? 'accent' : 'muted'} />,
  tabBarLabel: ({ focused }) => (
    <Text
      variant={focused ? 'label' : 'caption'}
      color={focused ? 'accent' : 'muted'}
      center
      maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
    >
      {title}
    </Text>
  ),
});

export function Tabs() {
  const colors = useColors();
  const t = useStrings();
  const { bottom } = useSafeAreaInsets();
  const fontScale = Math.min(useFontScale(), LARGEST_LABEL_SCALE);
  // Under a screen that a link opened, the tabs cost nothing until they are first shown.
  const [wasShown, setWasShown] = useState(false);
  const isShown = useIsFocused();
  if (isShown && !wasShown) setWasShown(true);
  if (!wasShown) return null;

  const height = HEIGHT_WITHOUT_LABEL + TYPE.label.lineHeight * fontScale + bottom;
  return (
    <Tab.Navigator
      screenLayout={LAYOUT}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height, backgroundColor: colors.surface, borderColor: colors.line },
      }}
    >
      <Tab.Screen
        name="Home"
        getComponent={() => HomeScreen}
        options={tabOptions(t.tabs.home, 'home-outline', 'home')}
      />
      <Tab.Screen
        name="Index"
        getComponent={() => IndexScreen}
        options={tabOptions(t.tabs.quran, 'book-open-page-variant-outline', 'book-open-page-variant')}
      />
      <Tab.Screen
        name="Listen"
        getComponent={() => later('Listen')}
        options={tabOptions(t.tabs.listen, 'headphones', 'headphones')}
      />
      <Tab.Screen
        name="Watch"
        getComponent={() => later('Watch')}
        options={tabOptions(t.tabs.watch, 'play-box-outline', 'play-box')}
      />
      <Tab.Screen
        name="Me"
        getComponent={() => later('Me')}
        options={tabOptions(t.tabs.me, 'account-outline', 'account')}
      />
    </Tab.Navigator>
  );
}
