import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Failure, Loading } from '../../components/Message';
import { ProgressRing } from '../../components/ProgressRing';
import { Heading, Text } from '../../components/Text';
import { row, space, themedStyles } from '../../components/theme';
import { useOpenReader } from '../../utils/hooks/routes';
import { useStrings, useStringsOf } from '../../utils/hooks/services';
import { useSurahText } from '../../utils/hooks/useSurahText';
import { quizStrings } from '../../utils/i18n/quiz';
import { AskedAyah } from './AskedAyah';

/** @typedef {import('../../utils/domain/quiz').Asked} Asked */

/** @param {import('react').PropsWithChildren<{ correct: number, total: number, mistakes: Asked[] }>} props */
export function Result({ correct, total, mistakes, children }) {
  const styles = useStyles();
  const t = useStringsOf(quizStrings);
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.ring}>
          <ProgressRing fraction={correct / total} size={168} thickness={6}>
            <Text role="alert" testID="quiz-score" variant="display" center maxFontSizeMultiplier={1.2}>
              {t.score(correct, total)}
            </Text>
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
      {mistakes.map((asked) => (
        <Mistake key={`${asked.surah}:${asked.ayah}`} asked={asked} />
      ))}
    </>
  );
}

/** @param {{ asked: Asked }} props */
function Mistake({ asked }) {
  const styles = useStyles();
  const openReader = useOpenReader();
  const shared = useStrings();
  const t = useStringsOf(quizStrings);
  const { ayahs, failed, reload } = useSurahText(asked.surah);
  return (
    <View style={styles.mistake}>
      <View style={styles.head}>
        <Text variant="label" color="gold">
          {shared.reference(asked)}
        </Text>
        <Button kind="plain" label={t.openInReader} onPress={() => openReader(asked, { visit: true })} />
      </View>
      {ayahs && <AskedAyah text={ayahs[asked.ayah - 1]} asked={asked} />}
      {failed && <Failure inline title={shared.reader.failed} help={shared.loadFailedHelp} onRetry={reload} />}
      {!ayahs && !failed && <Loading />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  summary: { gap: space.lg, paddingVertical: space.xl },
  ring: { alignSelf: 'center' },
  mistake: { paddingBottom: space.md, borderTopWidth: 1, borderColor: colors.line },
  head: { ...row, flexWrap: 'wrap', justifyContent: 'space-between' },
}));
