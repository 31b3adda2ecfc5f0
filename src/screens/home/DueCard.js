import { View } from 'react-native';
import { card, layout, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { calendarStrings } from '../../utils/calendar/strings/calendar';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useDueNow } from '../../utils/home/hooks';
import { homeStrings } from '../../utils/home/strings';
import { prayerStrings } from '../../utils/prayer/strings';
import { useOpenReader } from '../../utils/quran/hooks';
import { dueRows } from './dueRows';

/** The next prayer, and under it whatever is due now. */
export function DueCard() {
  const styles = useStyles();
  const t = useStringsOf(homeStrings).home;
  const digits = useSetting('digits');
  const { city } = useSetting('prayer');
  const { time, due } = useDueNow();
  return (
    <View testID="due-now" role="group" aria-label={t.due} style={styles.card}>
      {city && time.prayers ? (
        <NextPrayer {...time.prayers.next} now={time.now} day={time.day} city={city} />
      ) : (
        <Touchable to="City" style={styles.prayer}>
          <Icon name="map-marker-outline" color="gold" size={20} />
          <Text style={[styles.title, layout.fill]}>{t.chooseCity}</Text>
        </Touchable>
      )}
      <View style={styles.rows}>
        {dueRows(due, digits).map((one) => (
          <DueRow key={one.testID} {...one} />
        ))}
      </View>
      {(due.occasion || due.fast) && (
        <Text variant="caption" center style={styles.method}>
          {calendarStrings(digits).method}
        </Text>
      )}
    </View>
  );
}

/**
 * @param {import('../../utils/prayer/rules/times').Prayer & {
 *   now: number, day: string, city: import('../../utils/prayer/rules/settings').City,
 * }} props
 */
function NextPrayer({ name, at, now, day, city }) {
  const t = useStringsOf(prayerStrings);
  const [prayer, left] = [`${t.name(name, day)} ${t.clock(at, city.zone)}`, t.timeLeft(at - now)];
  return (
    <Touchable
      testID="next-prayer-row"
      aria-label={`${t.title}، ${city.name}: ${prayer}، ${left}`}
      to="Prayer"
      style={useStyles().prayer}
    >
      <Text variant="title" style={layout.stretch}>
        {prayer}
      </Text>
      <Text variant="note" style={layout.shrink}>
        {left}
      </Text>
    </Touchable>
  );
}

/** @param {import('./dueRows').Row} props */
function DueRow({ icon, title, detail, isDone, isWide, testID, to, reads }) {
  const styles = useStyles();
  const openReader = useOpenReader();
  return (
    <Touchable
      {...{ testID, to }}
      onPress={() => reads && openReader(reads)}
      style={[styles.row, isWide && styles.wide]}
    >
      <Icon name={isDone ? 'check' : icon} color="gold" size={20} />
      <View style={styles.words}>
        <Text color={isDone ? 'muted' : 'ink'} style={styles.title}>
          {title}
        </Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...card(colors), overflow: 'hidden' },
  prayer: {
    ...row,
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.tint,
  },
  // The first rule of each line is out of sight, beyond the card's edge.
  rows: { flexDirection: 'row', flexWrap: 'wrap', marginStart: -1 },
  row: {
    ...row,
    ...layout.stretch,
    minWidth: '45%',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderStartWidth: 1,
    ...ruledAbove(colors),
  },
  wide: { width: '100%' },
  words: { ...row, ...layout.stretch, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  title: { flexShrink: 1, fontSize: 15 },
  method: { fontSize: 12, padding: 2, ...ruledAbove(colors) },
}));
