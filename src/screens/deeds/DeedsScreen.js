import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, row, space } from '../../components/theme';
import { Button, EARLIER, IconButton, LATER } from '../../components/ui/Button';
import { Loaded } from '../../components/ui/Loaded';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import { Text } from '../../components/ui/Text';
import { useWeekStart } from '../../utils/calendar/useWeekStart';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { useTodayKey } from '../../utils/core/hooks/useToday';
import { addDays, weekOf } from '../../utils/core/rules/dayKeys';
import { useDeedRecords } from '../../utils/deeds/hooks';
import { plannedOn } from '../../utils/deeds/rules/deeds';
import { deedsStrings } from '../../utils/deeds/strings';
import { AddDeed } from './AddDeed';
import { DayView } from './DayView';
import { DeedSheet } from './DeedSheet';
import { ValueSheet } from './ValueSheet';
import { WeekView } from './WeekView';

export function DeedsScreen() {
  const t = useStringsOf(deedsStrings);
  const today = useTodayKey();
  const [view, setView] = useState(/** @type {'day' | 'week'} */ ('day'));
  // With no past day chosen, the screen follows today across midnight.
  const [pastDay, setPastDay] = useState(/** @type {string | null} */ (null));
  const [adding, setAdding] = useState(/** @type {import('../../utils/deeds/rules/deeds').Deed | null} */ (null));
  // A number typed across midnight belongs to the day on which its sheet opened.
  const [typing, setTyping] = useState(/** @type {Omit<Parameters<typeof ValueSheet>[0], 'onClose'> | null} */ (null));
  const day = pastDay && pastDay < today ? pastDay : today;
  const week = weekOf(day, useWeekStart());
  const query = useDeedRecords(week, today);
  const isEmpty = query.data?.length === 0;

  /** @param {string} wanted */
  const show = (wanted) => setPastDay(wanted < today ? wanted : null);
  const isDay = view === 'day';
  const isCurrent = isDay ? day === today : week.includes(today);
  const turn = (/** @type {1 | -1} */ way) => show(addDays(day, way * (isDay ? 1 : 7)));
  const [title, dates] = isDay
    ? [isCurrent ? t.today(day) : t.weekday(day), t.date(day)]
    : [isCurrent ? t.thisWeek : t.pastWeek, t.span(week[0], week[6])];
  const live = useLive(`${title}، ${dates}`);

  return (
    <Screen title={t.title} actions={<IconButton icon="playlist-edit" label={t.manage} to="ManageDeeds" />} scrolls>
      <View style={styles.page}>
        {!isEmpty && (
          <>
            <Segments label={t.period} options={t.views} value={view} onChange={setView} />
            <View style={row}>
              <IconButton {...EARLIER} label={t.earlier[view]} onPress={() => turn(-1)} />
              <View accessible {...live} testID="deeds-period" style={layout.fill}>
                <Text variant="strong" center>
                  {title}
                </Text>
                <Text variant="caption" center>
                  {dates}
                </Text>
              </View>
              <IconButton {...LATER} label={t.later[view]} disabled={isCurrent} onPress={() => turn(1)} />
            </View>
          </>
        )}
        <Loaded query={query} inline>
          {(records) => (
            <>
              {!isEmpty && isDay && <DayView day={day} records={records} onType={setTyping} />}
              {!isEmpty && !isDay && (
                <WeekView
                  records={records}
                  week={week}
                  today={today}
                  onOpenDay={(opened) => {
                    show(opened);
                    setView('day');
                  }}
                />
              )}
              {(isEmpty || (isDay && isCurrent)) && (
                <AddDeed count={records.length} active={plannedOn(records, today)} onAdd={setAdding} />
              )}
            </>
          )}
        </Loaded>
        {!isEmpty && !isCurrent && <Button kind="outlined" label={t.backToToday} onPress={() => show(today)} />}
      </View>
      {adding && <DeedSheet deed={adding} onClose={() => setAdding(null)} />}
      {typing && <ValueSheet {...typing} onClose={() => setTyping(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: space.md, paddingTop: space.lg } });
