import { Ayah, QURAN_LINE_HEIGHT, QuranText } from '../../components/quran/QuranText';
import { themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { Spoken } from '../../utils/platform/Spoken';
import { quizStrings } from '../../utils/quiz/strings';
import { usePlainText } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';

// One width for every word, so that the gap does not give its length away.
const GAP = `${'\u00a0'.repeat(7)}؟${'\u00a0'.repeat(7)}`;

/**
 * An ayah with the word asked for marked, or hidden. No other word is ever drawn in its place.
 * @param {{ text: string, asked: import('../../utils/quiz/rules/quiz').Asked, hidden?: boolean }} props
 */
export function AskedAyah({ text, asked, hidden }) {
  const styles = useStyles();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const size = useSetting('fontSize');
  const plainText = usePlainText();
  const { ayah, word } = asked;
  const words = text.split(' ');
  if (words[word - 1] === undefined) return <Ayah testID="asked-ayah" at={asked} text={text} size={size} />;

  // On a phone, the height of any part's line becomes that of the whole line.
  const line = { lineHeight: size * QURAN_LINE_HEIGHT };
  const before = [...words.slice(0, word - 1), ''].join(' ');
  const after = ['', ...words.slice(word)].join(' ');
  const spoken =
    plainText &&
    (hidden
      ? t.withGap(plainText(asked, 0, word - 1), plainText(asked, word))
      : t.withAnswer(plainText(asked), plainText(asked, word - 1, word) || words[word - 1]));
  return (
    <Spoken as={spoken && shared.spokenAyah(ayah, spoken)}>
      <Text testID="asked-ayah" style={line}>
        <QuranText text={before} size={size} />
        {hidden ? (
          <Text variant="strong" color="gold" style={[line, styles.marked]}>
            {GAP}
          </Text>
        ) : (
          <QuranText text={words[word - 1]} size={size} color="accent" style={styles.marked} />
        )}
        <QuranText text={after} number={ayah} size={size} />
      </Text>
    </Spoken>
  );
}

const useStyles = themedStyles((colors) => ({ marked: { backgroundColor: colors.tint } }));
