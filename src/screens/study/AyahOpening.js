import { useWindowDimensions } from 'react-native';
import { column } from '../../components/theme';
import { IconButton } from '../../components/ui/Button';
import { useStringsOf } from '../../utils/core/hooks/services';
import { openingWords } from '../../utils/core/rules/arabic';
import { wordsOf } from '../../utils/quran/rules/words';
import { studyStrings } from '../../utils/study/strings';
import { Words } from './Words';

/** The sheet's padding and the button, and about what a letter or a mark takes of the rest. */
const [MARGINS, CHARACTER_WIDTH] = [80, 6];

/**
 * About a line of an ayah's words, and a way to the rest.
 * @param {{
 *   ayah: import('../../utils/quran/rules/quran').AyahRef, text?: string,
 *   onOpen: (view: import('./AyahStudy').StudyView) => void,
 * }} props
 */
export function AyahOpening({ ayah, text = '', onOpen }) {
  const t = useStringsOf(studyStrings);
  const opening = openingWords(
    text,
    (Math.min(useWindowDimensions().width, column.maxWidth) - MARGINS) / CHARACTER_WIDTH,
  );
  return (
    <Words ayah={ayah} words={wordsOf(opening.replace('…', ''))} onChoose={onOpen}>
      {opening !== text && <IconButton icon="dots-horizontal" label={t.allWords} onPress={() => onOpen('words')} />}
    </Words>
  );
}
