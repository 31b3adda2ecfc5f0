import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Message } from '../../components/Message';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { addOneToEntry, DEEDS, setEntry } from '../../utils/data/deeds';
import { completion, dailyPercent, isDone } from '../../utils/domain/deeds';
import { useServices, useStringsOf } from '../../utils/hooks/services';
import { deedsStrings } from '../../utils/i18n/deeds';
import { Summary } from './Summary';

/** @typedef {import('../../utils/domain/deeds').DeedOnDay} DeedOnDay */

const MARK_SIZE = 32;

/** @param {{ day: string, deeds: DeedOnDay[], onType: (deed: DeedOnDay) => void }} props */
export function DayView({ day, deeds, onType }) {
  const t = useStringsOf(deedsStrings);
  const percent = dailyPercent(deeds);
  if (percent === null) return <Message inline icon="calendar-blank-outline" title={t.blank.day} help={t.blankHelp} />;
  return (
    <>
      <Summary percent={percent} title={t.dayResult} detail={t.completed(deeds.filter(isDone).length, deeds.length)} />
      <View>
        {deeds.map((deed) => (
          <DeedRow key={deed.id} deed={deed} day={day} onType={onType} />
        ))}
      </View>
    </>
  );
}

/** @param {{ deed: DeedOnDay, day: string, onType: (deed: DeedOnDay) => void }} props */
function DeedRow({ deed, day, onType }) {
  const styles = useStyles();
  const { user, now, reportFailedSave } = useServices();
  const t = useStringsOf(deedsStrings);
  const { id, title, target, value } = deed;
  const done = isDone(deed);
  const toggle = () => user.write(DEEDS, (db) => setEntry(db, id, day, done ? 0 : 1, now())).catch(reportFailedSave);
  const addOne = () => user.write(DEEDS, (db) => addOneToEntry(db, id, day, now())).catch(reportFailedSave);
  const action =
    target === null
      ? { role: /** @type {const} */ ('checkbox'), 'aria-checked': done, onPress: toggle }
      : { onPress: () => onType(deed) };

  return (
    <View style={styles.row}>
      <Touchable {...action} testID="deed" style={styles.main}>
        <View style={styles.mark}>
          {done && <Icon name="check-circle" size={MARK_SIZE} />}
          {!done && value === 0 && <Icon name="circle-outline" size={MARK_SIZE} color="outline" />}
          {!done && value > 0 && <ProgressRing fraction={completion(deed)} size={MARK_SIZE - 5} thickness={3} />}
        </View>
        <View style={styles.texts}>
          <Text>{title}</Text>
          {target !== null && <Text variant="caption">{t.progress(value, target)}</Text>}
        </View>
      </Touchable>
      {target !== null && <IconButton icon="plus" label={t.addOne(title)} onPress={addOne} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { ...row, borderBottomWidth: 1, borderColor: colors.line },
  main: { ...row, flex: 1, gap: space.md, minHeight: 60, paddingVertical: space.sm },
  mark: { minWidth: MARK_SIZE, alignItems: 'center' },
  texts: { flex: 1 },
}));
