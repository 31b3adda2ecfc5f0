import { View } from 'react-native';
import { layout, row, ruledAbove, space, themedStyles } from '../../components/theme';
import { Message } from '../../components/ui/Message';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { averagePercent, dailyPercent, deedsOn, isDone } from '../../utils/deeds/rules/deeds';
import { deedsStrings } from '../../utils/deeds/strings';
import { Summary } from './Summary';

/**
 * @param {{
 *   records: import('../../utils/deeds/rules/deeds').DeedRecord[], week: string[], today: string,
 *   onOpenDay: (day: string) => void,
 * }} props
 */
export function WeekView({ records, week, today, onOpenDay }) {
  const styles = useStyles();
  const t = useStringsOf(deedsStrings);
  const hijriOffset = useSetting('hijriOffset');
  const days = week.map((day) => (day <= today ? deedsOn(records, day, hijriOffset) : []));
  const percents = days.map(dailyPercent);
  const average = averagePercent(percents);
  if (average === null) return <Message inline icon="calendar-blank-outline" title={t.blank.week} help={t.blankHelp} />;

  return (
    <>
      <Summary key={week[0]} percent={average} title={t.average} detail={t.chartHelp} />
      <View role="group" aria-label={t.chart} style={styles.chart}>
        {week.map((day, index) => {
          const percent = percents[index];
          const small = { center: true, maxFontSizeMultiplier: 1.2 };
          return (
            <Touchable
              key={day}
              testID={`deeds-bar-${day}`}
              aria-label={day > today ? t.dayToCome(day) : t.daySummary(day, percent)}
              disabled={day > today}
              onPress={() => onOpenDay(day)}
              style={styles.day}
            >
              <Text variant="label" color="ink" {...small}>
                {percent === null ? '\u00a0' : t.percent(percent)}
              </Text>
              <View style={[styles.track, percent !== null && styles.counted]}>
                <View style={[styles.bar, { height: `${percent ?? 0}%` }]} />
              </View>
              <Text variant={day === today ? 'label' : 'caption'} color={day === today ? 'accent' : 'muted'} {...small}>
                {t.shortWeekday(day)}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View>
        {records.map(({ id, title }) => {
          const counted = days.flatMap((deeds) => deeds.find((deed) => deed.id === id) ?? []);
          if (counted.length === 0) return null;
          return (
            <View key={id} accessible style={styles.deed}>
              <Text style={layout.stretch}>{title}</Text>
              <Text variant="caption">{t.daysDone(counted.filter(isDone).length, counted.length)}</Text>
            </View>
          );
        })}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // Out to the screen's edges, so that seven targets stay a thumb wide.
  chart: { flexDirection: 'row', marginHorizontal: -space.lg, paddingVertical: space.sm },
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: space.xs },
  track: { width: 24, height: 140, justifyContent: 'flex-end', borderBottomWidth: 1, borderColor: colors.outline },
  counted: { backgroundColor: colors.tint },
  bar: { backgroundColor: colors.accent },
  deed: { ...row, flexWrap: 'wrap', columnGap: space.md, paddingVertical: space.md, ...ruledAbove(colors) },
}));
