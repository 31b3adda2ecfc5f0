import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../components/theme';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { homeStrings } from '../../utils/home/strings';
import { useFontScale } from '../../utils/platform/access';

// Short names and long ones take turns, so that none runs into the next.
const BOOKS = /** @type {const} */ ([
  ['dhikr', 'weather-sunset'],
  ['fortress', 'shield-moon-outline'],
  ['fiqh', 'scale-balance'],
  ['bukhari', 'book-open-variant-outline'],
  ['fatwa', 'comment-question-outline'],
  ['dream', 'moon-waning-crescent'],
]);
const PRACTICES = /** @type {const} */ ([
  ['Prayer', 'mosque-outline'],
  ['Qibla', 'compass-outline'],
  ['Khatmah', 'book-check-outline'],
  ['Hifz', 'brain'],
  ['Tasbih', 'dots-circle'],
  ['Deeds', 'clipboard-check-outline'],
  ['Paradise', 'palm-tree'],
  ['Quiz', 'head-lightbulb-outline'],
  ['Calendar', 'calendar-month-outline'],
]);
/** What the longest name needs, at the usual text size. */
const TILE_WIDTH = 74;
const MOST_COLUMNS = 5;

export function SectionGrid() {
  const t = useStringsOf(homeStrings);
  const room = (useWindowDimensions().width - 2 * space.sm) / useFontScale();
  const share = 1 / Math.max(Math.min(Math.floor(room / TILE_WIDTH), MOST_COLUMNS), 2);
  return (
    <View style={styles.grid}>
      {BOOKS.map(([section, icon]) => (
        <Tile key={section} share={share} icon={icon} label={t.sections[section]} to={['Library', { section }]} />
      ))}
      {PRACTICES.map(([route, icon]) => (
        <Tile key={route} share={share} icon={icon} label={t.home.practices[route]} to={route} />
      ))}
    </View>
  );
}

/**
 * @param {{
 *   icon: import('../../components/ui/Icon').IconName, label: string, share: number,
 *   to: import('../../components/ui/Touchable').Destination,
 * }} props `share` is of the grid's width.
 */
function Tile({ icon, label, share, to }) {
  return (
    <Touchable to={to} style={[styles.tile, { width: `${Math.floor(100 * share)}%` }]}>
      <Star icon={icon} />
      <Text variant="caption" color="ink" center style={styles.name}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -space.sm },
  tile: { alignItems: 'center', paddingVertical: 3 },
  name: { fontSize: 12, lineHeight: 18 },
});
