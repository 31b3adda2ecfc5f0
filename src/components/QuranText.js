import { toArabicDigits } from '../utils/domain/arabic';
import { Text } from './Text';

// At 1.8, the tallest marks of 128 ayahs are clipped.
export const QURAN_LINE_HEIGHT = 2;

/**
 * Draws Qur'an text untouched, in the King Fahd font. That font turns Arabic-Indic digits into the
 * ayah ornament, and commas into black dots, so it is for ayahs alone.
 * @param {Omit<Parameters<typeof Text>[0], 'children'> & { text: string, number?: number, size: number }} props
 */
export function QuranText({ text, number, size, style, ...props }) {
  const type = { fontFamily: 'Hafs', fontSize: size, lineHeight: size * QURAN_LINE_HEIGHT };
  return (
    <Text {...props} style={[type, style]}>
      {number ? `${text}\u00a0` : text}
      {number ? (
        <Text color="accent" style={type}>
          {toArabicDigits(number)}
        </Text>
      ) : null}
    </Text>
  );
}
