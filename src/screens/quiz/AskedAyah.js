import { QURAN_LINE_HEIGHT, QuranText } from '../../components/QuranText';
import { Text } from '../../components/Text';
import { themedStyles } from '../../components/theme';
import { useSetting, useStringsOf } from '../../utils/hooks/services';
import { quizStrings } from '../../utils/i18n/quiz';

// One width for every word, so that the gap does not give its length away.
const GAP = `${'\u00a0'.repeat(7)}؟${'\u00a0'.repeat(7)}`;

/**
 * An ayah with the word asked for marked, or hidden. No other word is ever drawn in its place.
 * @param {{ text: string, asked: import('../../utils/domain/quiz').Asked, hidden?: boolean }} props
 */
export function AskedAyah({ text, asked: { ayah, word }, hidden }) {
  const styles = useStyles();
  const t = useStringsOf(quizStrings);
  const size = useSetting('fontSize');
  const words = text.split(' ');
  if (words[word - 1] === undefined) return <QuranText testID="asked-ayah" text={text} number={ayah} size={size} />;

  // On a phone, the height of any part's line becomes that of the whole line.
  const line = { lineHeight: size * QURAN_LINE_HEIGHT };
  const before = [...words.slice(0, word - 1), ''].join(' ');
  const after = ['', ...words.slice(word)].join(' ');
  return (
    <Text testID="asked-ayah" style={line}>
      <QuranText text={before} size={size} />
      {hidden ? (
        <Text role="img" aria-label={t.gap} variant="strong" color="gold" style={[line, styles.marked]}>
          {GAP}
        </Text>
      ) : (
        <QuranText text={words[word - 1]} size={size} color="accent" style={styles.marked} />
      )}
      <QuranText text={after} number={ayah} size={size} />
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({ marked: { backgroundColor: colors.tint } }));
