import { View } from 'react-native';
import { Text } from '../../components/Text';
import { centered, RADIUS, space, themedStyles } from '../../components/theme';
import { toWeeks } from '../../utils/domain/calendar';
import { dayKey } from '../../utils/domain/hijri';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { useWeekStart } from '../../utils/hooks/useWeekStart';
import { calendarStrings } from '../../utils/i18n/calendar';

/** @typedef {import('../../utils/domain/calendar').Day} Day */

// Seven columns must fit a small phone. Each day's label gives a screen reader the whole date.
const LARGEST_SCALE = 1.3;

/** @param {{ days: Day[], month: number, today: Date }} props */
export function MonthGrid({ days, month, today }) {
  const styles = useStyles();
  const t = useStringsOf(calendarStrings);
  const weekStart = useWeekStart();
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {[...t.weekdays.slice(weekStart), ...t.weekdays.slice(0, weekStart)].map((name) => (
          <Text key={name} variant="caption" center maxFontSizeMultiplier={1} style={styles.weekday}>
            {name}
          </Text>
        ))}
      </View>
      {toWeeks(days, weekStart).map((week, row) => (
        <View key={row} style={styles.week}>
          {week.map((day, column) =>
            day ? (
              <DayCell key={column} day={day} month={month} isToday={dayKey(day.date) === dayKey(today)} />
            ) : (
              <View key={column} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

/** @param {{ day: Day, month: number, isToday: boolean }} props */
function DayCell({ day, month, isToday }) {
  const styles = useStyles();
  const { number } = useStrings();
  const mark = day.occasion && (day.occasion === 'whiteDays' ? styles.white : styles.notable);
  return (
    <View
      accessible
      role="img"
      aria-label={useStringsOf(calendarStrings).day(day, month, isToday)}
      style={[styles.cell, mark, isToday && styles.today]}
    >
      <Text
        variant="strong"
        color={isToday ? 'onAccent' : 'ink'}
        maxFontSizeMultiplier={LARGEST_SCALE}
        style={styles.hijri}
      >
        {number(day.day)}
      </Text>
      <Text variant="caption" color={isToday ? 'onAccent' : 'muted'} maxFontSizeMultiplier={LARGEST_SCALE}>
        {number(day.date.getDate())}
      </Text>
    </View>
  );
}

/** The mark that the grid gives an occasion's days, around its first. @param {{ day: Day }} props */
export function DayMark({ day }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, day.occasion === 'whiteDays' ? styles.white : styles.notable]}>
      <Text variant="strong">{useStrings().number(day.day)}</Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { gap: space.xs, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.line },
  week: { flexDirection: 'row', gap: space.xs },
  weekday: { flex: 1 },
  cell: {
    ...centered,
    flex: 1,
    paddingTop: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS,
  },
  mark: { ...centered, minWidth: 42, minHeight: 42, borderWidth: 1, borderRadius: RADIUS },
  hijri: { fontSize: 19 },
  notable: { backgroundColor: colors.tint, borderColor: colors.ornament },
  white: { backgroundColor: colors.surface, borderColor: colors.outline, borderStyle: 'dashed' },
  today: { backgroundColor: colors.accent },
}));
