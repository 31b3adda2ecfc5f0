import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStringsOf } from '../../utils/core/hooks/services';
import { homeStrings } from '../../utils/home/strings';
import { useFontScale } from '../../utils/platform/access';

const BOOKS = /** @type {const} */ ([
  ['dhikr', 'weather-sunset'],
  ['fortress', 'shield-moon-outline'],
  ['bukhari', 'book-open-variant-outline'],
  ['fiqh', 'scale-balance'],
  ['fatwa', 'comment-question-outline'],
  ['dream', 'moon-waning-crescent'],
]);
const PRACTICES = /** @type {const} */ ([
  ['Khatmah', 'book-check-outline'],
  ['Tasbih', 'dots-circle'],
  ['Deeds', 'clipboard-check-outline'],
  ['Paradise', 'palm-tree'],
  ['Quiz', 'head-lightbulb-outline'],
  ['Calendar', 'calendar-month-outline'],
]);
const LARGE_TEXT = 1.4;

export function SectionGrid() {
  const navigation = useAppNavigation();
  const t = useStringsOf(homeStrings);
  return (
    <View style={styles.grid}>
      {BOOKS.map(([section, icon]) => (
        <Tile
          key={section}
          icon={icon}
          label={t.sections[section]}
          onPress={() => navigation.navigate('Library', { section })}
        />
      ))}
      {PRACTICES.map(([route, icon]) => (
        <Tile key={route} icon={icon} label={t.home.practices[route]} onPress={() => navigation.navigate(route)} />
      ))}
    </View>
  );
}

/** @param {{ icon: import('../../components/ui/Icon').IconName, label: string, onPress: () => void }} props */
function Tile({ icon, label, onPress }) {
  const width = useFontScale() > LARGE_TEXT ? '50%' : '33.3%';
  return (
    <Touchable onPress={onPress} style={[styles.tile, { width }]}>
      <Star size={60}>
        <Icon name={icon} />
      </Star>
      <Text center>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  tile: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
