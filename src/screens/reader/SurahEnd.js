import { View } from 'react-native';
import { Button } from '../../components/Button';
import { space } from '../../components/theme';
import { SURAHS } from '../../utils/domain/quran';
import { useStore, useStrings } from '../../utils/hooks/services';

// Leaving this much out keeps the button on screen at the very end of the scroll.
const LAST_LINE = 34;

/**
 * The way on. It is as high as the page, so that the last ayah can reach the top.
 * @param {{
 *   surah: number, pageHeight: import('../../utils/services/store').Readable<number>,
 *   onTurn: (ref: import('../../utils/domain/quran').AyahRef) => void,
 * }} props
 */
export function SurahEnd({ surah, pageHeight, onTurn }) {
  const t = useStrings();
  const minHeight = useStore(pageHeight) - LAST_LINE;
  const next = (surah % SURAHS.length) + 1;
  const label = next > surah ? t.reader.next(next) : t.reader.startAgain;
  return (
    <View style={{ minHeight, padding: space.lg, paddingTop: space.xxl }}>
      <Button kind="outlined" label={label} onPress={() => onTurn({ surah: next, ayah: 1 })} />
    </View>
  );
}
