import { View } from 'react-native';
import { QuranText } from '../../components/quran/QuranText';
import { centered, space, TARGET, themedStyles } from '../../components/theme';
import { Touchable } from '../../components/ui/Touchable';
import { useStringsOf } from '../../utils/core/hooks/services';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { useAyahStudy } from '../../utils/study/hooks';
import { meaningsOf } from '../../utils/study/rules/meanings';
import { studyStrings } from '../../utils/study/strings';

export const WORD_SIZE = 22;

/**
 * An ayah's words from its start, each to be tapped. The explained ones are underlined.
 * @param {import('react').PropsWithChildren<{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, words: string[], onChoose: (word: number) => void,
 * }>} props `children` follow the last word.
 */
export function Words({ ayah, words, onChoose, children }) {
  const styles = useStyles();
  const t = useStringsOf(studyStrings);
  const meanings = useAyahStudy(ayah).data?.meanings;
  return (
    <View style={styles.words}>
      {words.map((word, at) => {
        const isExplained = meaningsOf(meanings, at).length > 0;
        return (
          <Touchable
            key={at}
            testID={`word-${at}`}
            aria-label={isExplained ? t.explained(spokenQuran(word)) : spokenQuran(word)}
            onPress={() => onChoose(at)}
            style={[styles.word, isExplained && styles.explained]}
          >
            <QuranText text={word} size={WORD_SIZE} />
          </Touchable>
        );
      })}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, minHeight: TARGET },
  word: { ...centered, paddingHorizontal: space.xs, borderBottomWidth: 2, borderColor: 'transparent' },
  explained: { borderColor: colors.ornament },
}));
