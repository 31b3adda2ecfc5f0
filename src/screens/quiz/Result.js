import { View } from 'react-native';
import { ruledAbove, space, themedStyles } from '../../components/theme';
import { Failure, Loading } from '../../components/ui/Message';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { AlertText, Heading, Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { moveFocus } from '../../utils/platform/focus';
import { quizStrings } from '../../utils/quiz/strings';
import { useSurahText } from '../../utils/quran/hooks';
import { ayahId, compareAyahs } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { AskedAyah } from './AskedAyah';
import { ReaderLink } from './ReaderLink';

/** @typedef {import('../../utils/quiz/rules/quiz').Asked} Asked */

/**
 * @param {import('react').PropsWithChildren<{ correct: number, total: number, mistakes: Asked[], isFresh?: boolean }>} props
 *   A fresh result has just replaced the last question, so it is announced and takes the focus.
 */
export function Result({ correct, total, mistakes, isFresh, children }) {
  const styles = useStyles();
  const t = useStringsOf(quizStrings);
  const Score = isFresh ? AlertText : Text;
  return (
    <>
      <View style={styles.summary}>
        <View ref={isFresh ? moveFocus : null} accessible style={styles.ring}>
          <ProgressRing fraction={correct / total} size={168} thickness={6}>
            <Score testID="quiz-score" variant="display" center allowFontScaling={false}>
              {t.score(correct, total)}
            </Score>
          </ProgressRing>
        </View>
        {correct === total && (
          <Text variant="strong" center>
            {t.perfect}
          </Text>
        )}
        {children}
      </View>
      {mistakes.length > 0 && <Heading>{t.mistakes}</Heading>}
      {[...mistakes].sort(compareAyahs).map((asked) => (
        <Mistake key={ayahId(asked)} asked={asked} />
      ))}
    </>
  );
}

/** @param {{ asked: Asked }} props */
function Mistake({ asked }) {
  const styles = useStyles();
  const shared = useStringsOf(quranStrings);
  const { ayahs, failed, reload } = useSurahText(asked.surah);
  return (
    <View style={styles.mistake}>
      <ReaderLink at={asked} />
      {ayahs && <AskedAyah text={ayahs[asked.ayah - 1]} asked={asked} />}
      {failed && <Failure inline title={shared.reader.failed} help={shared.loadFailedHelp} onRetry={reload} />}
      {!ayahs && !failed && <Loading />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { gap: space.lg, paddingVertical: space.xl },
  ring: { alignSelf: 'center' },
  mistake: { paddingBottom: space.md, ...ruledAbove(colors) },
}));
