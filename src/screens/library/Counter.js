import { View } from 'react-native';
import { card, row, space, themedStyles } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useLive } from '../../utils/core/hooks/useSpoken';
import { useAdhkar } from '../../utils/library/hooks/adhkar';
import { libraryStrings } from '../../utils/library/strings';
import { useHasRoom } from './useHasRoom';

/** @param {{ id: string, chapterId: string, count: number, target: number, name?: string }} props */
export function Counter({ id, chapterId, count, target, name }) {
  const styles = useStyles();
  const adhkar = useAdhkar();
  const t = useStringsOf(libraryStrings);
  const shown = Math.min(count, target);
  const isDone = shown === target;
  const progress = t.session.counter(shown, target);
  const hasRoom = useHasRoom();
  const color = isDone ? 'onAccent' : 'accent';

  return (
    <View style={styles.counter}>
      <Touchable
        repeats
        testID={`count-${id}`}
        aria-label={t.named(progress, name)}
        {...useLive(progress)}
        onPress={() => adhkar.tap({ id, chapterId, target })}
        style={styles.button}
      >
        <View style={[styles.fill, { width: `${(100 * shown) / target}%` }, isDone && styles.done]} />
        <Icon name={isDone ? 'check' : 'gesture-tap'} color={color} />
        {hasRoom && <Text color={color}>{isDone ? t.session.done : t.session.times(target)}</Text>}
        <Text variant="figure" color={color} style={styles.number}>
          {t.outOf(shown, target)}
        </Text>
      </Touchable>
      <IconButton
        repeats
        icon="undo"
        color="muted"
        label={t.named(t.session.undo, name)}
        disabled={count === 0}
        onPress={() => adhkar.undo(id)}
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
    ...card(colors, colors.ornament),
  },
  fill: { position: 'absolute', top: 0, bottom: 0, start: 0, backgroundColor: colors.tint },
  done: { backgroundColor: colors.accent },
  number: { flexShrink: 1, marginStart: 'auto' },
}));
