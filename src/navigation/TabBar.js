import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from '../components/audio/MiniPlayer';
import { centered, column, space, themedStyles } from '../components/theme';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useStrings } from '../utils/core/hooks/services';
import { TAB_ROLE } from '../utils/platform/access';
import { keepFocus } from '../utils/platform/focus';
import { TABS } from './routes';

/** @typedef {keyof import('./routes').TabRoutes} TabName */
/** @typedef {import('@react-navigation/bottom-tabs').BottomTabBarProps['navigation']} Navigation */

/** Five labels fit a 320-point screen up to this scale. */
const LARGEST_LABEL_SCALE = 1.35;

/**
 * The navigator's own bar draws every icon twice, and all of them again at each step of navigation.
 * @param {{ chosen: string, navigation: Navigation }} props
 */
export function TabBar(props) {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  return (
    <View ref={keepFocus}>
      <MiniPlayer />
      <View style={[styles.bar, { paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }]}>
        <View role="tablist" style={styles.tabs}>
          {
            /** @type {TabName[]} */ (Object.keys(TABS)).map((name) => (
              <Tab key={name} name={name} isChosen={name === props.chosen} navigation={props.navigation} />
            ))
          }
        </View>
      </View>
    </View>
  );
}

/** @param {{ name: TabName, isChosen: boolean, navigation: Navigation }} props */
function Tab({ name, isChosen, navigation }) {
  const [icon, chosenIcon] = TABS[name].icons;
  const title = useStrings().tabs[TABS[name].title];
  const color = isChosen ? 'accent' : 'muted';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-label={title}
      aria-selected={isChosen}
      onPress={() => navigation.navigate(name)}
      style={useStyles().tab}
    >
      <Icon name={isChosen ? chosenIcon : icon} color={color} />
      <Text variant={isChosen ? 'label' : 'caption'} color={color} center maxFontSizeMultiplier={LARGEST_LABEL_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  tabs: { ...column, flexDirection: 'row' },
  tab: { ...centered, flex: 1, gap: 2, paddingTop: space.sm, paddingBottom: 5 },
}));
