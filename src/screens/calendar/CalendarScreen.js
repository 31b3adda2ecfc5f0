import { useRef, useState } from 'react';
import { View } from 'react-native';
import { HijriOffsetStepper } from '../../components/settings/HijriOffsetStepper';
import { filled, layout, row, ruled, space, themedStyles } from '../../components/theme';
import { Button, EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import { Heading, Text } from '../../components/ui/Text';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { addMonths, daysOfMonth, occasionsIn } from '../../utils/calendar/rules/months';
import { calendarStrings } from '../../utils/calendar/strings/calendar';
import { useHijriDay } from '../../utils/calendar/useHijriDay';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { dateOf } from '../../utils/core/rules/dayKeys';
import { moveFocus } from '../../utils/platform/focus';
import { meStrings } from '../../utils/settings/strings/me';
import { DayMark, MonthGrid } from './MonthGrid';

/** @typedef {import('../../utils/calendar/rules/months').HijriMonth} HijriMonth */

/** @type {(a: HijriMonth, b: HijriMonth | null) => boolean} */
const isSameMonth = (a, b) => a.year === b?.year && a.month === b.month;

export function CalendarScreen() {
  const t = useStringsOf(calendarStrings);
  const today = useHijriDay();
  const hijri = toHijri(dateOf(today), useSetting('hijriOffset'));
  // The month itself is kept, so that it stays when midnight or a new offset moves today into another.
  const [turnedTo, setTurnedTo] = useState(/** @type {HijriMonth | null} */ (null));
  const thisMonth = hijri && addMonths(hijri, 0);
  const month = turnedTo ?? thisMonth;
  const isAway = turnedTo !== null && !isSameMonth(turnedTo, thisMonth);
  const title = useRef(/** @type {import('react-native').ViewInstance | null} */ (null));
  function backToToday() {
    setTurnedTo(null);
    moveFocus(title.current);
  }
  return (
    <Screen title={t.title} actions={isAway && <Button kind="plain" label={t.today} onPress={backToToday} />} scrolls>
      {month ? (
        <Month
          titleRef={title}
          month={month}
          today={today}
          onTurn={(months) => setTurnedTo(addMonths(month, months))}
        />
      ) : (
        <Message inline icon="alert-outline" title={t.wrongClock} help={t.wrongClockHelp} />
      )}
    </Screen>
  );
}

/**
 * @param {{
 *   month: HijriMonth, today: string, onTurn: (months: number) => void,
 *   titleRef: import('react').Ref<import('react-native').ViewInstance>,
 * }} props
 */
function Month({ month, today, onTurn, titleRef }) {
  const styles = useStyles();
  const t = useStringsOf(calendarStrings);
  const days = daysOfMonth(month, useSetting('hijriOffset'));
  const turns = (/** @type {number} */ months) => ({
    disabled: !addMonths(month, months),
    onPress: () => onTurn(months),
  });
  return (
    <>
      <View style={styles.head}>
        <IconButton {...EARLIER} color="gilt" label={t.previous} {...turns(-1)} />
        <View ref={titleRef} accessible {...useLive(t.month(month))} style={layout.fill}>
          <Heading color="onBinding" center>
            {t.month(month)}
          </Heading>
          <Text variant="caption" color="gilt" center>
            {t.gregorianMonths(days[0], days[days.length - 1])}
          </Text>
        </View>
        <IconButton {...LATER} color="gilt" label={t.next} {...turns(1)} />
      </View>
      <MonthGrid days={days} month={month} today={today} />
      {occasionsIn(days).map(({ occasion, first, last }) => (
        <View key={occasion} accessible style={styles.occasion}>
          <DayMark day={first} />
          <View style={layout.fill}>
            <Text variant="strong">{t.occasions[occasion]}</Text>
            <Text variant="caption">{t.span(first, last)}</Text>
          </View>
        </View>
      ))}
      <View style={styles.offset}>
        <Text variant="label">{useStringsOf(meStrings).me.hijriOffset}</Text>
        <HijriOffsetStepper />
        <Text variant="caption">{t.method}</Text>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  head: { ...row, marginTop: space.lg, paddingVertical: space.md, ...filled(colors.binding) },
  occasion: { ...row, gap: space.md, paddingVertical: space.sm, ...ruled(colors) },
  offset: { gap: space.sm, paddingTop: space.lg },
}));
