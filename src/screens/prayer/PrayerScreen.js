import { View } from 'react-native';
import { card, centered, filled, layout, row, ruled, space, themedStyles } from '../../components/theme';
import { Binding } from '../../components/ui/Binding';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { toHijri } from '../../utils/calendar/rules/hijri';
import { useAppNavigation } from '../../utils/core/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { addDays, dateOf, weekdayOf } from '../../utils/core/rules/dayKeys';
import { WEEKDAYS } from '../../utils/core/strings/dates';
import { useFontScale } from '../../utils/platform/access';
import { useChangePrayer, useMinute } from '../../utils/prayer/hooks';
import { methodOf } from '../../utils/prayer/rules/methods';
import { TIMES } from '../../utils/prayer/rules/settings';
import { cityDay, estimateOn, nightAround, prayersAround } from '../../utils/prayer/rules/times';
import { prayerScreenStrings } from '../../utils/prayer/strings/screens';
import { CityPage } from './CityPage';
import { Note, ZoneNote } from './Notes';
import { SunPath } from './SunPath';

/** @typedef {import('../../components/ui/Icon').IconName} IconName */

const ICONS = /** @type {const} */ ({
  fajr: 'weather-sunset',
  sunrise: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'sun-angle-outline',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
});

export const PrayerScreen = () => <CityPage scrolls title={useStringsOf(prayerScreenStrings).title} Body={Today} />;

/** @param {import('./CityPage').Place} props */
function Today({ city, settings, link }) {
  const styles = useStyles();
  const t = useStringsOf(prayerScreenStrings);
  const { date } = useStrings();
  const navigation = useAppNavigation();
  const changePrayer = useChangePrayer();
  const now = useMinute();
  const { prayer, hijriOffset } = settings;
  const { day, times, next } = /** @type {NonNullable<ReturnType<typeof prayersAround>>} */ (
    prayersAround(now, settings)
  );
  const night = nightAround(now, settings);
  const estimate = estimateOn(day, settings);
  const hijriDay = prayer.hijriTurnsAtMaghrib && now >= times.maghrib ? addDays(day, 1) : day;
  const method = t.methodName(methodOf(prayer));

  function adopt() {
    changePrayer({ city });
    navigation.setParams({ city: undefined });
  }

  return (
    <View style={styles.page}>
      <Binding>
        <Text variant="caption" color="onBinding" center>
          {`${WEEKDAYS[weekdayOf(day)]}، ${date.hijri(toHijri(dateOf(hijriDay), hijriOffset))}`}
        </Text>
        <Text testID="next-prayer" variant="display" color="gilt" center>
          {`${t.name(next.name, cityDay(next.at, city.zone))} ${t.clock(next.at, city.zone)}`}
        </Text>
        <Text testID="time-left" color="onBinding" center>
          {t.timeLeft(next.at - now)}
        </Text>
        <SunPath times={times} now={now} />
      </Binding>
      <ZoneNote city={city} at={now} />
      <View>
        {TIMES.map((name) => {
          const isNext = name === next.name && times[name] === next.at;
          return (
            <View
              key={name}
              accessible
              aria-current={isNext ? 'time' : undefined}
              style={[styles.time, isNext && styles.next]}
            >
              <Icon name={ICONS[name]} size={22} color={isNext ? 'accent' : 'gold'} />
              <View style={layout.fill}>
                <Text variant="title" color={name === 'sunrise' ? 'muted' : 'accent'}>
                  {t.name(name, day)}
                </Text>
                {prayer.adjustments[name] !== 0 && <Text variant="caption">{t.moved(prayer.adjustments[name])}</Text>}
              </View>
              <Text testID={`prayer-${name}`} variant="figure" color={name === 'sunrise' ? 'muted' : 'ink'}>
                {t.clock(times[name], city.zone)}
              </Text>
            </View>
          );
        })}
        <View style={styles.night}>
          <NightTime testID="middle-of-night" label={t.middleOfNight} time={t.clock(night.middle, city.zone)} />
          <NightTime testID="last-third" label={t.lastThird} time={t.clock(night.lastThird, city.zone)} />
        </View>
      </View>
      {estimate && (
        <Note testID="estimate-note" icon="information-outline">
          {t.estimates[estimate]}
        </Note>
      )}
      <View style={layout.buttons}>
        <Tile icon="compass-outline" label={t.qibla.title} to={['Qibla', link]} />
        <Tile icon="calendar-month-outline" label={t.month.title} to={['PrayerMonth', link]} />
        {!link && <Tile icon="bell-outline" label={t.reminders} to="Reminders" />}
      </View>
      {link ? (
        <>
          <Text variant="caption" center>{`${t.settings.method}: ${method}`}</Text>
          <Button kind="outlined" label={t.adopt} onPress={adopt} />
        </>
      ) : (
        <View>
          <ListRow
            icon="tune-variant"
            title={t.settings.title}
            detail={prayer.asr === 'hanafi' ? `${method}، و${t.settings.hanafiAsr}` : method}
            to="PrayerSettings"
          />
          <ListRow icon="map-marker-outline" title={t.changeCity} detail={city.name} to="City" />
        </View>
      )}
    </View>
  );
}

/** @param {{ label: string, time: string, testID: string }} props */
function NightTime({ label, time, testID }) {
  return (
    <View accessible style={layout.stretch}>
      <Text variant="caption" center>
        {label}
      </Text>
      <Text testID={testID} variant="strong" center>
        {time}
      </Text>
    </View>
  );
}

/** @param {{ icon: IconName, label: string, to: import('../../components/ui/Touchable').Destination }} props */
function Tile({ icon, label, to }) {
  const styles = useStyles();
  return (
    <Touchable to={to} aria-label={label} style={[styles.tile, { flexBasis: 80 * useFontScale() }]}>
      <Icon name={icon} />
      <Text variant="label" color="accent" center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { gap: space.md, paddingTop: space.md },
  time: { ...row, gap: space.md, paddingHorizontal: space.md, paddingVertical: space.xs, ...ruled(colors) },
  next: { ...filled(colors.highlight), borderColor: colors.highlight },
  night: { ...row, flexWrap: 'wrap', gap: space.sm, paddingTop: space.md },
  tile: { ...centered, ...card(colors), flexGrow: 1, padding: space.sm },
}));
