import { View } from 'react-native';
import { Prose } from '../../components/quran/Prose';
import { QuranText } from '../../components/quran/QuranText';
import { Text } from '../../components/ui/Text';
import { useStringsOf } from '../../utils/core/hooks/services';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { studyStrings } from '../../utils/study/strings';
import { WORD_SIZE } from './Words';

/**
 * What the book says, under the words that it says it of.
 * @param {{ meaning: import('../../utils/study/sql').Meaning, words: string[], isUnderItsWord?: boolean }} props
 */
export function Meaning({ meaning: { text, first, last, recurs }, words, isUnderItsWord }) {
  const t = useStringsOf(studyStrings);
  const explained = words.slice(first, last + 1).join(' ');
  return (
    <View testID="meaning">
      {!(isUnderItsWord && first === last) && (
        <QuranText text={explained} spoken={spokenQuran(explained)} size={WORD_SIZE} color="accent" />
      )}
      <Prose>{text}</Prose>
      {recurs && <Text variant="caption">{t.recurs}</Text>}
    </View>
  );
}
