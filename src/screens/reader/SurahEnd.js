import { View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { useStore, useStringsOf } from '../../utils/core/hooks/services';
import { SURAHS } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { MARK_HEIGHT } from './marks';

// Leaving this much out keeps the button on screen at the very end of the scroll.
const LAST_LINE = 34;

/**
 * The end of the list. It is as high as the page, so that the last ayah can reach the top. After the last surah it
 * offers to start again. Any other end is empty until the next surah takes its place, or proves `unreadable`.
 * @param {{
 *   surah: number, unreadable: import('../../utils/core/store').Readable<number>,
 *   pageHeight: import('../../utils/core/store').Readable<number>,
 *   onTurn: (ref: import('../../utils/quran/rules/quran').AyahRef) => void,
 * }} props
 */
export function SurahEnd({ surah, unreadable, pageHeight, onTurn }) {
  const t = useStringsOf(quranStrings);
  const next = (surah % SURAHS.length) + 1;
  // The last page's foot lies between the last ayah and this.
  const minHeight = useStore(pageHeight) - LAST_LINE - (next === 1 ? MARK_HEIGHT : 0);
  const hasButton = useStore(unreadable) === next || next === 1;
  const label = next > surah ? t.reader.next(next) : t.reader.startAgain;
  return (
    <View style={{ minHeight, padding: space.xl }}>
      {hasButton && <Button kind="outlined" label={label} onPress={() => onTurn({ surah: next, ayah: 1 })} />}
    </View>
  );
}
