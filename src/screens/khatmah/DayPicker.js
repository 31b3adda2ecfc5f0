import { useState } from 'react';
import { View } from 'react-native';
import { centered, layout, RADIUS, row, themedStyles } from '../../components/theme';
import { EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { LiveText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { addMonths, daysOfMonth, toWeeks } from '../../utils/calendar/rules/months';
import { calendarStrings, SHORT_WEEKDAYS } from '../../utils/calendar/strings/calendar';
import { useWeekStart } from '../../utils/calendar/useWeekStart';
import { useSetting, useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { addDays, dateOf, dayKey } from '../../utils/core/rules/dayKeys';
import { PAGES } from '../../utils/khatmah/rules/plan';

/**
 * A Hijri month, in which to choose a day that a plan can end on.
 * @param {{ today: string, value: string, onChange: (day: string) => void }} props
 */
export function DayPicker({ today, value, onChange }) {
  const styles = useStyles();
  const { number } = useStrings();
  const t = useStringsOf(calendarStrings);
  const hijriOffset = useSetting('hijriOffset');
  const weekStart = useWeekStart();
  // A new value shows its own month.
  const [turned, setTurned] = useState({ from: value, months: 0 });
  const months = turned.from === value ? turned.months : 0;
  const chosen = toHijri(dateOf(value), hijriOffset);
  const month = chosen && addMonths(chosen, months);
  if (!month) return <Text color="muted">{t.wrongClock}</Text>;
  const days = daysOfMonth(month, hijriOffset);
  const latest = addDays(today, PAGES.max - 1);

  /** @type {(day: import('../../utils/calendar/rules/months').Day | undefined, column: number) => import('react').ReactNode} */
  const cell = (day, column) => {
    if (!day) return <View key={column} style={styles.cell} />;
    const key = dayKey(day.date);
    return (
      <Touchable
        key={column}
        role="radio"
        aria-label={t.day(day, month.month, key === today)}
        aria-checked={key === value}
        disabled={key < today || key > latest}
        onPress={() => onChange(key)}
        style={[styles.cell, key === value && styles.chosen]}
      >
        <Text variant="strong" color={key === value ? 'onAccent' : 'ink'} maxFontSizeMultiplier={1.3}>
          {number(day.day)}
        </Text>
      </Touchable>
    );
  };

  return (
    <View>
      <View style={row}>
        <IconButton
          {...EARLIER}
          label={t.previous}
          disabled={dayKey(days[0].date) <= today}
          onPress={() => setTurned({ from: value, months: months - 1 })}
        />
        <LiveText variant="strong" center style={layout.fill}>
          {t.month(month)}
        </LiveText>
        <IconButton
          {...LATER}
          label={t.next}
          disabled={dayKey(days[days.length - 1].date) >= latest}
          onPress={() => setTurned({ from: value, months: months + 1 })}
        />
      </View>
      <View aria-hidden style={row}>
        {SHORT_WEEKDAYS.map((_, column) => (
          <Text key={column} variant="caption" center maxFontSizeMultiplier={1} style={layout.fill}>
            {SHORT_WEEKDAYS[(weekStart + column) % 7]}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t.month(month)}>
        {toWeeks(days, weekStart).map((week, index) => (
          <View key={index} style={row}>
            {week.map(cell)}
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Seven columns must fit a small phone.
  cell: { ...centered, flex: 1, minWidth: 0, borderRadius: RADIUS },
  chosen: { backgroundColor: colors.accent },
}));
