import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { space } from '../../components/theme';
import { SURAHS } from '../../utils/domain/quran';
import { useStrings } from '../../utils/hooks/services';

// Leaving this much out keeps the button on screen at the very end of the scroll.
const TITLE_BAR_AND_A_LINE = 100;

/**
 * The way on. It is as high as the screen, so that the last ayah can reach the top.
 * @param {{ surah: number, onTurn: (ref: import('../../utils/domain/quran').AyahRef) => void }} props
 */
export function SurahEnd({ surah, onTurn }) {
  const t = useStrings();
  const minHeight = useWindowDimensions().height - TITLE_BAR_AND_A_LINE;
  const next = (surah % SURAHS.length) + 1;
  const label = next > surah ? t.reader.next(next) : t.reader.startAgain;
  return (
    <View style={{ minHeight, padding: space.lg, paddingTop: space.xxl }}>
      <Button kind="outlined" label={label} onPress={() => onTurn({ surah: next, ayah: 1 })} />
    </View>
  );
}
