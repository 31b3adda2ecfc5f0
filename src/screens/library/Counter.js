import { useRef } from 'react';
import { View } from 'react-native';
import { RADIUS, row, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useService, useServices, useStore, useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { useMomentIn } from '../../utils/core/hooks/useToday';
import { createAdhkar } from '../../utils/library/adhkarService';
import { stillCounts } from '../../utils/library/rules/adhkarTime';
import { addTaps, DHIKR_COUNTS, uncountOne } from '../../utils/library/sql/dhikrCounts';
import { libraryStrings } from '../../utils/library/strings';
import { vibrate } from '../../utils/platform/system';
import { useHasRoom } from './useHasRoom';

const minuteOf = (/** @type {Date} */ moment) => moment.toISOString().slice(0, 16);

/** The counts of the occasions under way, by item. Null until they have been read. */
export function useCounts() {
  const now = useMomentIn(minuteOf).getTime();
  const running = useStore(useService(createAdhkar).counts)?.filter(([, , endsAt]) => stillCounts(endsAt, now));
  return running ? Object.fromEntries(running.map(([id, count]) => [id, count])) : null;
}

/**
 * A tap adds to what is stored, so speed loses none, and the number that shows has been saved.
 * @param {{ id: string, chapterId: string, count: number, target: number, name?: string }} props
 */
export function Counter({ id, chapterId, count, target, name }) {
  const styles = useStyles();
  const { user, now, reportFailedSave } = useServices();
  const t = useStringsOf(libraryStrings);
  const shown = Math.min(count, target);
  const isDone = shown === target;
  const progress = t.session.counter(shown, target);
  const hasRoom = useHasRoom();
  const color = isDone ? 'onAccent' : 'accent';

  // Taps that come while a write waits its turn join it, so that a slow disk builds no backlog.
  const waiting = useRef(/** @type {{ taps: number } | null} */ (null));
  function add() {
    if (waiting.current) {
      waiting.current.taps += 1;
      return;
    }
    const batch = { id, chapterId, taps: 1, target };
    waiting.current = batch;
    const close = () => waiting.current === batch && (waiting.current = null);
    user
      .write(DHIKR_COUNTS, (db) => {
        close();
        return addTaps(db, batch, now());
      })
      .then((hasReached) => hasReached && vibrate(), reportFailedSave)
      .finally(close);
  }
  function undo() {
    waiting.current = null;
    user.write(DHIKR_COUNTS, (db) => uncountOne(db, id)).catch(reportFailedSave);
  }

  return (
    <View style={styles.counter}>
      <Touchable
        repeats
        testID={`count-${id}`}
        aria-label={t.named(progress, name)}
        {...useLive(progress)}
        onPress={add}
        style={styles.button}
      >
        <View style={[styles.fill, { width: `${(100 * shown) / target}%` }, isDone && styles.done]} />
        <Icon name={isDone ? 'check' : 'gesture-tap'} color={color} />
        {hasRoom && <Text color={color}>{isDone ? t.session.done : t.session.times(target)}</Text>}
        <Text variant="strong" color={color} style={styles.number}>
          {t.outOf(shown, target)}
        </Text>
      </Touchable>
      <IconButton
        repeats
        icon="undo"
        color="muted"
        label={t.named(t.session.undo, name)}
        disabled={count === 0}
        onPress={undo}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  counter: { ...row, gap: space.xs, marginVertical: space.sm },
  button: {
    ...row,
    flex: 1,
    gap: space.sm,
    minHeight: 64,
    paddingHorizontal: space.lg,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.ornament,
    borderRadius: RADIUS,
  },
  fill: { position: 'absolute', top: 0, bottom: 0, start: 0, backgroundColor: colors.tint },
  done: { backgroundColor: colors.accent },
  number: { flexShrink: 1, marginStart: 'auto', fontSize: 20, lineHeight: 32 },
}));
