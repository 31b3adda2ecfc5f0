import { View } from 'react-native';
import { card, layout, row, space, themedStyles } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { Star } from '../../components/ui/Star';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { daysBetween } from '../../utils/core/rules/dayKeys';
import { quizStrings } from '../../utils/quiz/strings';

/** @param {{ due: number, nextDay: string | null, today: string, onStart: () => void, isFirst: boolean }} props */
export function ReviewCard({ due, nextDay, today, onStart, isFirst }) {
  const styles = useStyles();
  const t = useStringsOf(quizStrings);
  const whenNext = nextDay ? t.nextReview(daysBetween(today, nextDay)) : t.nothingToReview;
  return (
    <View style={styles.card}>
      <View accessible style={styles.summary}>
        <Star icon="repeat" />
        <View style={layout.fill}>
          <Text variant="strong">{t.review}</Text>
          <Text variant="caption" testID="quiz-review">
            {due > 0 ? t.due(due) : whenNext}
          </Text>
        </View>
      </View>
      {due > 0 && <Button kind={isFirst ? 'filled' : 'outlined'} label={t.startReview} onPress={onStart} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md, marginVertical: space.lg, padding: space.lg, ...card(colors) },
  summary: { ...row, gap: space.lg },
}));
