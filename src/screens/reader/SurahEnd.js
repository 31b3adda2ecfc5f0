import { View } from 'react-native';
import { space } from '../../components/theme';
import { Button } from '../../components/ui/Button';
import { useStore, useStringsOf } from '../../utils/core/hooks/services';
import { SURAHS } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';

// Leaving this much out keeps the button on screen at the very end of the scroll.
const LAST_LINE = 34;

/**
 * The button to the next surah. It is as high as the page, so that the last ayah can reach the top.
 * @param {{
 *   surah: number, pageHeight: import('../../utils/core/store').Readable<number>,
 *   onTurn: (ref: import('../../utils/quran/rules/quran').AyahRef) => void,
 * }} props
 */
export function SurahEnd({ surah, pageHeight, onTurn }) {
  const t = useStringsOf(quranStrings);
  const minHeight = useStore(pageHeight) - LAST_LINE;
  const next = (surah % SURAHS.length) + 1;
  const label = next > surah ? t.reader.next(next) : t.reader.startAgain;
  return (
    <View style={{ minHeight, padding: space.lg, paddingTop: space.xxl }}>
      <Button kind="outlined" label={label} onPress={() => onTurn({ surah: next, ayah: 1 })} />
    </View>
  );
}
