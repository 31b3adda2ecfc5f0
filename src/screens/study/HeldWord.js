import { QuranText } from '../../components/quran/QuranText';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { spokenQuran } from '../../utils/library/rules/markedText';
import { wordsOf } from '../../utils/quran/rules/words';
import { useAyahStudy } from '../../utils/study/hooks';
import { meaningsOf } from '../../utils/study/rules/meanings';
import { studyStrings } from '../../utils/study/strings';
import { WORD_SIZE } from './Words';

/**
 * The word that a finger held on the page, and the way to it. A phrase's meaning is shown only there, under its phrase.
 * @param {{ ayah: import('../../utils/quran/rules/quran').AyahRef, text?: string, word: number, onOpen: (word: number) => void }} props
 */
export function HeldWord({ ayah, text = '', word, onOpen }) {
  const t = useStringsOf(studyStrings);
  const meanings = meaningsOf(useAyahStudy(ayah).data?.meanings, word);
  const own = meanings.find(({ first, last }) => first === last);
  const shown = wordsOf(text)[word] ?? '';
  return (
    <ListRow
      testID="held-word"
      leading={<QuranText text={shown} spoken={spokenQuran(shown)} size={WORD_SIZE} color="accent" />}
      title={own ? openingWords(own.text) : t.aboutWord}
      trailing={<Icon name="chevron-left" color="muted" />}
      onPress={() => onOpen(word)}
    />
  );
}
