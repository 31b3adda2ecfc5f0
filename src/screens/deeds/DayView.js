import { View } from 'react-native';
import { layout, row, ruled, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Message } from '../../components/ui/Message';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { LiveText, Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useServices, useStringsOf } from '../../utils/core/hooks/services';
import { useDeedActions } from '../../utils/deeds/hooks';
import { completion, dailyPercent, isDone } from '../../utils/deeds/rules/deeds';
import { deedsStrings } from '../../utils/deeds/strings';
import { Summary } from './Summary';

/** @typedef {import('../../utils/deeds/rules/deeds').DeedOnDay} DeedOnDay */
/** @typedef {(typing: { deed: DeedOnDay, day: string }) => void} OnType */

const MARK_SIZE = 32;

/** @param {{ day: string, deeds: DeedOnDay[], onType: OnType }} props */
export function DayView({ day, deeds, onType }) {
  const t = useStringsOf(deedsStrings);
  const percent = dailyPercent(deeds);
  if (percent === null) return <Message inline icon="calendar-blank-outline" title={t.blank.day} help={t.blankHelp} />;
  const detail = t.completed(deeds.filter(isDone).length, deeds.length);
  return (
    <>
      <Summary key={day} percent={percent} title={t.dayResult} detail={detail} />
      <View>
        {deeds.map((deed) => (
          <DeedRow key={deed.id} {...deed} day={day} onType={onType} />
        ))}
      </View>
    </>
  );
}

/** @param {DeedOnDay & { day: string, onType: OnType }} props */
function DeedRow({ day, onType, ...deed }) {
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

  if (target === null) {
    const toggle = () => actions.record(id, day, done ? 0 : 1).catch(reportFailedSave);
    return (
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={title}
        testID="deed"
        onPress={toggle}
        style={[styles.main, styles.ruled]}
      >
        {mark}
        <Text style={layout.fill}>{title}</Text>
      </Touchable>
    );
  }
  const addOne = () => actions.addOne(id, day).catch(reportFailedSave);
  const progress = t.progress(value, target);
  return (
    <View style={[row, styles.ruled]}>
      <Touchable
        aria-label={`${title}، ${progress}`}
        testID="deed"
        onPress={() => onType({ deed, day })}
        style={[styles.main, layout.fill]}
      >
        {mark}
        <View style={layout.fill}>
          <Text>{title}</Text>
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
