import { View } from 'react-native';
import { centered, layout, row, space, themedStyles } from '../../components/theme';
import { LiveText } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { useSession, useStepWords } from '../../utils/tasbih/hooks';
import { stepOf, STEPS } from '../../utils/tasbih/rules/afterPrayer';
import { tasbihStrings } from '../../utils/tasbih/strings';

/** The words to say now. Their room is kept, so that the dial stays where it is. */
export function StepWords() {
  const styles = useStyles();
  const index = useSession((session) => stepOf(session).index) ?? 0;
  const t = useStringsOf(tasbihStrings);
  const { data, error } = useStepWords();
  // Counting goes on even if the book cannot be read.
  const words = data?.[index] ?? (data || error ? t.step(index + 1, STEPS.length) : '');
  const isLast = index === STEPS.length - 1;
  return (
    <View style={styles.words}>
      <LiveText testID="tasbih-words" variant={isLast ? 'title' : 'display'} center style={layout.shrink}>
        {words}
      </LiveText>
    </View>
  );
}

/** @param {{ isDone: boolean }} props */
export function StepMarks({ isDone }) {
  const styles = useStyles();
  const t = useStringsOf(tasbihStrings);
  const index = useSession((session) => stepOf(session).index) ?? 0;
  return (
    <View accessible role="img" aria-label={t.step(index + 1, STEPS.length)} style={styles.marks}>
      {STEPS.map((_, each) => (
        <View key={each} style={[styles.mark, each === index && styles.now, (each < index || isDone) && styles.said]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { ...row, ...centered, minHeight: 120 },
  marks: { ...row, ...centered, gap: space.sm },
  mark: { width: 28, height: 8, borderWidth: 1, borderColor: colors.outline },
  now: { backgroundColor: colors.ornament, borderColor: colors.ornament },
  said: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
