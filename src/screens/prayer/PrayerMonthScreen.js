import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, layout, row, ruled, space, themedStyles } from '../../components/theme';
import { EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { LiveText, Text } from '../../components/ui/Text';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { addMonths, daysOfMonth } from '../../utils/calendar/rules/months';
import { calendarStrings } from '../../utils/calendar/strings/calendar';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { usePeriod } from '../../utils/core/hooks/useToday';
import { dateOf, dayKey, weekdayOf } from '../../utils/core/rules/dayKeys';
import { WEEKDAYS } from '../../utils/core/strings/dates';
import { scrollerProps, useFontScale } from '../../utils/platform/access';
import { methodOf } from '../../utils/prayer/rules/methods';
import { TIMES } from '../../utils/prayer/rules/settings';
import { cityDay, estimateOn, prayerDay } from '../../utils/prayer/rules/times';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';
import { LARGE_TEXT } from '../../utils/settings/rules/settings';
import { CalendarFileButton } from '../reminders/CalendarFileButton';
import { CityPage } from './CityPage';
import { Note, ZoneNote } from './Notes';

/** @typedef {import('./CityPage').Place} Place */
/** @typedef {import('../../utils/calendar/rules/months').HijriMonth} HijriMonth */

/** Rows that stay in sight above today's. */
const ROWS_ABOVE = 2;

export const PrayerMonthScreen = () => <CityPage title={useStringsOf(prayerScreenStrings).month.title} Body={Months} />;

/** @param {Place} place */
function Months(place) {
  const styles = useStyles();
  const t = useStringsOf(prayerScreenStrings);
  const calendar = useStringsOf(calendarStrings);
  const { moment, name: today } = usePeriod((now) => cityDay(now.getTime(), place.city.zone));
  const hijri = toHijri(dateOf(today), place.settings.hijriOffset);
  const [turnedTo, setTurnedTo] = useState(/** @type {HijriMonth | null} */ (null));
  const isTable = useFontScale() < LARGE_TEXT;
  const month = turnedTo ?? (hijri && addMonths(hijri, 0));
  if (!month) return <Message icon="alert-outline" title={calendar.wrongClock} help={calendar.wrongClockHelp} />;
  const [previous, next] = [addMonths(month, -1), addMonths(month, 1)];
  return (
    <>
      <View style={styles.head}>
        <View style={row}>
          <IconButton
            {...EARLIER}
            label={calendar.previous}
            disabled={!previous}
            onPress={() => setTurnedTo(previous)}
          />
          <LiveText variant="title" center style={layout.fill}>
            {calendar.month(month)}
          </LiveText>
          <IconButton {...LATER} label={calendar.next} disabled={!next} onPress={() => setTurnedTo(next)} />
        </View>
        {isTable && (
          <View aria-hidden style={[styles.day, styles.columns]}>
            <View style={styles.date} />
            {TIMES.map((name) => (
              <Text key={name} variant="overline" center style={styles.cell}>
                {t.name(name)}
              </Text>
            ))}
          </View>
        )}
      </View>
      <Days
        key={`${month.year}-${month.month}`}
        {...place}
        month={month}
        today={today}
        now={moment.getTime()}
        isTable={isTable}
      />
    </>
  );
}

/** @param {Place & { month: HijriMonth, today: string, now: number, isTable: boolean }} props */
function Days({ city, settings, month, today, now, isTable }) {
  const styles = useStyles();
  const t = useStringsOf(prayerScreenStrings);
  const { number, date: dates } = useStrings();
  const { bottom } = useSafeAreaInsets();
  const scroller = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  const days = daysOfMonth(month, settings.hijriOffset).map(({ day, date }) => {
    const key = dayKey(date);
    return { key, hijri: number(day), times: prayerDay(key, settings), estimate: estimateOn(key, settings) };
  });
  const estimates = [...new Set(days.flatMap(({ estimate }) => estimate ?? []))];
  /** @type {(estimate: (typeof estimates)[number] | null) => string} */
  const markOf = (estimate) => (estimate ? '*'.repeat(1 + estimates.indexOf(estimate)) : '');

  /** @param {import('react-native').LayoutChangeEvent} event */
  function showToday({ nativeEvent: { layout: box } }) {
    scroller.current?.scrollTo({ y: Math.max(0, box.y - (isTable ? ROWS_ABOVE * box.height : 0)), animated: false });
  }

  return (
    <ScrollView
      ref={scroller}
      {...scrollerProps}
      contentContainerStyle={[styles.days, { paddingBottom: bottom + space.lg }]}
    >
      {days.map(({ key, hijri, times, estimate }) => {
        const weekday = WEEKDAYS[weekdayOf(key)];
        const date = `${weekday} ${hijri}، ${dates.gregorian(dateOf(key))}${markOf(estimate)}`;
        const named = TIMES.map((name) => `${t.name(name, key)}\u00a0${t.clock(times[name], city.zone)}`).join('، ');
        const isToday = key === today;
        return (
          <View
            key={key}
            testID={`month-${key}`}
            accessible
            role="group"
            aria-label={`${isToday ? `${t.month.today}، ` : ''}${date}: ${named}`}
            onLayout={isToday ? showToday : undefined}
            style={[isTable ? styles.day : styles.paragraph, styles.ruled, isToday && styles.today]}
          >
            {isTable ? (
              <>
                <View style={styles.date}>
                  <Text variant="label" color="accent">{`${hijri} ${weekday}`}</Text>
                  <Text variant="caption" style={styles.gregorian}>
                    {t.month.short(dateOf(key)) + markOf(estimate)}
                  </Text>
                </View>
                {TIMES.map((name) => (
                  <Text key={name} variant={isToday ? 'label' : 'caption'} color="ink" center style={styles.cell}>
                    {t.bareClock(times[name], city.zone)}
                  </Text>
                ))}
              </>
            ) : (
              <>
                <Text variant="emphasis">{date}</Text>
                <Text>{named}</Text>
              </>
            )}
          </View>
        );
      })}
      <View style={styles.foot}>
        <ZoneNote city={city} at={now} />
        {estimates.map((estimate) => (
          <Note key={estimate} icon="information-outline">{`${markOf(estimate)} ${t.estimates[estimate]}`}</Note>
        ))}
        <Text variant="caption" center>{`${t.settings.method}: ${t.methodName(methodOf(settings.prayer))}`}</Text>
        <CalendarFileButton days={days.map(({ key }) => key)} settings={settings} />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  head: column,
  columns: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.ornament },
  days: column,
  day: { ...row, paddingStart: space.md, paddingEnd: space.xs, paddingVertical: 2 },
  paragraph: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  ruled: ruled(colors),
  today: { backgroundColor: colors.highlight },
  date: { flexGrow: 1.7, flexBasis: 0 },
  gregorian: { marginTop: -space.xs },
  cell: { flexGrow: 1, flexBasis: 0 },
  foot: { gap: space.md, padding: space.lg },
}));
