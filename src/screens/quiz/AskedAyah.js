import { QURAN_LINE_HEIGHT, QuranText } from '../../components/quran/QuranText';
import { themedStyles } from '../../components/theme';
import { Text } from '../../components/ui/Text';
import { useSetting, useStringsOf } from '../../utils/core/hooks/services';
import { Spoken } from '../../utils/platform/Spoken';
import { quizStrings } from '../../utils/quiz/strings';
import { usePlainText } from '../../utils/quran/hooks';
import { quranStrings } from '../../utils/quran/strings';
import { Excerpt } from './Excerpt';

// One width for every word, so that the gap does not give its length away.
const GAP = `${'\u00a0'.repeat(7)}؟${'\u00a0'.repeat(7)}`;

/**
 * An ayah or its opening, with any words asked for marked, or hidden. No other word is ever drawn in their place.
 * @param {{
 *   text: string, asked: import('../../utils/quiz/rules/quiz').Asked & { span?: number }, hidden?: boolean,
 *   testID?: string,
 * }} props
 */
export function AskedAyah({ text, asked, hidden, testID = 'asked-ayah' }) {
  const styles = useStyles();
  const shared = useStringsOf(quranStrings);
  const t = useStringsOf(quizStrings);
  const size = useSetting('fontSize');
  const plainText = usePlainText();
  const { ayah, word, span = 1 } = asked;
  const words = text.split(' ');
  const hasGap = words[word - 1] !== undefined;
  const [from, to] = hasGap ? [word - 1, word - 1 + span] : [0, 0];
  const answer = words.slice(from, to).join(' ');

  /** @param {import('../../utils/quran/sql').PlainText} plain */
  function speak(plain) {
    if (hidden) return t.sayingCut(text, t.withGap(plain(asked, 0, from), plain(asked, to, words.length), span > 1));
    const whole = t.sayingCut(text, plain(asked, 0, words.length));
    return hasGap ? t.withAnswer(whole, plain(asked, from, to) || answer) : whole;
  }

  // On a phone, the height of any part's line becomes that of the whole line.
  const line = { lineHeight: size * QURAN_LINE_HEIGHT };
  return (
    <Spoken as={plainText && shared.spokenAyah(ayah, speak(plainText))}>
      <Text testID={testID} style={line}>
        {from > 0 && <QuranText text={`${words.slice(0, from).join(' ')} `} size={size} />}
        {hidden && (
          <Text testID="quiz-gap" variant="strong" color="gold" style={[line, styles.marked]}>
            {GAP}
          </Text>
        )}
        {hasGap && !hidden && <QuranText text={answer} size={size} color="accent" style={styles.marked} />}
        <Excerpt text={hasGap ? ['', ...words.slice(to)].join(' ') : text} number={ayah} size={size} />
      </Text>
    </Spoken>
  );
}

const useStyles = themedStyles((colors) => ({ marked: { backgroundColor: colors.tint } }));
