import { View } from 'react-native';
import { openingWords } from '../utils/domain/arabic';
import { useSurahText } from '../utils/hooks/useSurahText';
import { QURAN_LINE_HEIGHT, QuranText } from './QuranText';

/**
 * The first words of an ayah. A line's space is held while the text loads, so nothing jumps.
 * @param {{ at: import('../utils/domain/quran').AyahRef, size?: number, center?: boolean }} props
 */
export function AyahExcerpt({ at, size = 19, center }) {
  const text = useSurahText(at.surah).ayahs?.[at.ayah - 1];
  return (
    <View aria-hidden style={{ minHeight: size * QURAN_LINE_HEIGHT }}>
      {text ? <QuranText text={openingWords(text)} size={size} center={center} /> : null}
    </View>
  );
}
