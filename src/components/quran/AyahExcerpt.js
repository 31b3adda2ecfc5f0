import { View } from 'react-native';
import { openingWords } from '../../utils/core/rules/arabic';
import { usePlainText } from '../../utils/quran/hooks';
import { QURAN_LINE_HEIGHT, QuranText } from './QuranText';

/**
 * The first words of an ayah, to follow its reference. A line's space is held while the text loads, so nothing jumps.
 * @param {{ at: import('../../utils/quran/rules/quran').AyahRef, text?: string, size?: number, center?: boolean }} props
 */
export function AyahExcerpt({ at, text, size = 19, center }) {
  const plainText = usePlainText(Boolean(text));
  const opening = text && openingWords(text);
  const spoken = opening && plainText?.(at, 0, opening.split(' ').length);
  return (
    <View aria-hidden={!spoken} style={{ minHeight: size * QURAN_LINE_HEIGHT }}>
      {opening ? <QuranText text={opening} spoken={spoken} size={size} center={center} /> : null}
    </View>
  );
}
