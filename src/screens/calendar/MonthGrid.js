import { View } from 'react-native';
import { centered, framed, layout, RADIUS, ruled, space, themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { toWeeks } from '../../utils/calendar/rules/months';
import { calendarStrings, SHORT_WEEKDAYS } from '../../utils/calendar/strings/calendar';
import { useWeekStart } from '../../utils/calendar/useWeekStart';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { dayKey } from '../../utils/core/rules/dayKeys';
import { dayGrid } from '../../utils/platform/dayGrid';

/** @typedef {import('../../utils/calendar/rules/months').Day} Day */

// Seven columns must fit a small phone. Each day's label gives a screen reader the whole date.
const LARGEST_SCALE = 1.3;

/** @param {{ days: Day[], month: import('../../utils/calendar/rules/months').HijriMonth, today: string }} props */
export function MonthGrid({ days, month, today }) {
  const styles = useStyles();
  const { number } = useStrings();
  const t = useStringsOf(calendarStrings);
  const weekStart = useWeekStart();
  const current = days.find(({ date }) => dayKey(date) === today);

  /** @type {(day: Day | undefined, column: number) => import('react').ReactNode} */
  function cell(day, column) {
    if (!day) return <View key={column} aria-hidden style={styles.cell} />;
    const isToday = day === current;
    const mark = day.occasion && (day.occasion === 'whiteDays' ? styles.white : styles.notable);
    return (
      <View
        key={column}
        {...dayGrid.day(day === (current ?? days[0]))}
        aria-label={t.day(day, month.month, isToday)}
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

  return (
    <View {...dayGrid.grid(t.month(month))} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {[...SHORT_WEEKDAYS.slice(weekStart), ...SHORT_WEEKDAYS.slice(0, weekStart)].map((name) => (
          <Text key={name} variant="caption" center maxFontSizeMultiplier={1} style={layout.fill}>
            {name}
          </Text>
        ))}
      </View>
      {toWeeks(days, weekStart).map((week, row) => (
        <View key={row} {...dayGrid.week} style={styles.week}>
          {week.map(cell)}
        </View>
      ))}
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
  grid: { gap: space.xs, paddingVertical: space.md, ...ruled(colors) },
  week: { flexDirection: 'row', gap: space.xs },
  cell: { ...centered, flex: 1, paddingTop: space.xs, ...framed('transparent') },
  mark: { ...centered, minWidth: 42, minHeight: 42, borderWidth: 1, borderRadius: RADIUS },
  hijri: { fontSize: 19 },
  notable: { backgroundColor: colors.tint, borderColor: colors.ornament },
  white: { backgroundColor: colors.surface, borderColor: colors.outline, borderStyle: 'dashed' },
  today: { backgroundColor: colors.accent },
}));
