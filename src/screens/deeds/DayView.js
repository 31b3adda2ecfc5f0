import { View } from 'react-native';
import { layout, row, ruled, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Message } from '../../components/ui/Message';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { LiveText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useWeekStart } from '../../utils/calendar/useWeekStart';
import { useServices, useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { useDeedActions } from '../../utils/deeds/hooks';
import { completion, dailyPercent, deedsOn, isDone, isDue, isRuledOut, plannedOn } from '../../utils/deeds/rules/deeds';
import { deedsStrings } from '../../utils/deeds/strings';
import { Summary } from './Summary';

/** @typedef {import('../../utils/deeds/rules/deeds').DeedOnDay} DeedOnDay */
/** @typedef {(typing: { deed: DeedOnDay, day: string }) => void} OnType */

const MARK_SIZE = 32;

/** @param {{ day: string, records: import('../../utils/deeds/rules/deeds').DeedRecord[], onType: OnType }} props */
export function DayView({ day, records, onType }) {
  const t = useStringsOf(deedsStrings);
  const hijriOffset = useSetting('hijriOffset');
  const weekStart = useWeekStart();
  const counted = deedsOn(records, day, hijriOffset);
  const percent = dailyPercent(counted);
  const planned = plannedOn(records, day);
  const due = planned.filter((deed) => isDue(deed, day, hijriOffset));
  // These can be done all the same, and then count for the day.
  const others = planned.filter((deed) => !due.includes(deed) && (isDone(deed) || !isRuledOut(deed, day, hijriOffset)));
  return (
    <>
      {percent === null ? (
        <Message inline icon="calendar-blank-outline" title={t.blank.day} help={t.blankHelp} />
      ) : (
        <Summary
          key={day}
          percent={percent}
          title={t.dayResult}
          detail={t.completed(counted.filter(isDone).length, counted.length)}
        />
      )}
      <View>
        {[...due, ...others].map((deed) => (
          <DeedRow
            key={deed.id}
            {...deed}
            day={day}
            note={due.includes(deed) ? '' : t.notDue(deed.weekdays, weekStart)}
            onType={onType}
          />
        ))}
      </View>
    </>
  );
}

/** @param {DeedOnDay & { day: string, note: string, onType: OnType }} props `note` is for one that is not due. */
function DeedRow({ day, note, onType, ...deed }) {
  const styles = useStyles();
  const { reportFailedSave } = useServices();
  const actions = useDeedActions();
  const t = useStringsOf(deedsStrings);
  const { id, title, target, value } = deed;
  const done = isDone(deed);
  const mark = done ? (
    <Icon name="check-circle" size={MARK_SIZE} />
  ) : value === 0 ? (
    <Icon name="circle-outline" size={MARK_SIZE} color="outline" />
  ) : (
    <ProgressRing fraction={completion(deed)} size={MARK_SIZE} margin={2.5} thickness={3} />
  );
  const label = note ? `${title}، ${note}` : title;
  const name = (
    <>
      <Text color={note && !done ? 'muted' : 'ink'}>{title}</Text>
      {note !== '' && <Text variant="caption">{note}</Text>}
    </>
  );

  if (target === null) {
    const toggle = () => actions.record(id, day, done ? 0 : 1).catch(reportFailedSave);
    return (
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={label}
        testID="deed"
        onPress={toggle}
        style={[styles.main, styles.ruled]}
      >
        {mark}
        <View style={layout.fill}>{name}</View>
      </Touchable>
    );
  }
  const addOne = () => actions.addOne(id, day).catch(reportFailedSave);
  const progress = t.progress(value, target);
  return (
    <View style={[row, styles.ruled]}>
      <Touchable
        aria-label={`${label}، ${progress}`}
        testID="deed"
        onPress={() => onType({ deed, day })}
        style={[styles.main, layout.fill]}
      >
        {mark}
        <View style={layout.fill}>
          {name}
          {/* The key keeps every row from speaking when the day is turned. */}
          <LiveText key={day} variant="caption">
            {progress}
          </LiveText>
        </View>
      </Touchable>
      <IconButton repeats icon="plus" label={t.addOne(title)} onPress={addOne} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ruled: ruled(colors),
  main: { ...row, gap: space.md, minHeight: 60, paddingVertical: space.sm },
}));
