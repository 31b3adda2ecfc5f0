import { StyleSheet, View } from 'react-native';
import { space } from '../../components/theme';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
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
  const t = useStringsOf(homeStrings);
  return (
    <View style={styles.grid}>
      {BOOKS.map(([section, icon]) => (
        <Tile key={section} icon={icon} label={t.sections[section]} to={['Library', { section }]} />
      ))}
      {PRACTICES.map(([route, icon]) => (
        <Tile key={route} icon={icon} label={t.home.practices[route]} to={route} />
      ))}
    </View>
  );
}

/** @param {{ icon: import('../../components/ui/Icon').IconName, label: string, to: import('../../components/ui/Touchable').Destination }} props */
function Tile({ icon, label, to }) {
  const width = useFontScale() > LARGE_TEXT ? '50%' : '33.3%';
  return (
    <Touchable to={to} style={[styles.tile, { width }]}>
      <Star size={60} icon={icon} iconSize={24} />
      <Text center>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  tile: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});
