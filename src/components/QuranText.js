import { toArabicDigits } from '../utils/domain/arabic';
import { Text } from './Text';
import { useColors } from './theme';

// At 1.8, the tallest marks of 128 ayahs are clipped.
export const QURAN_LINE_HEIGHT = 2;

/**
 * Draws Qur'an text untouched, in the King Fahd font. That font turns Arabic-Indic digits into the
 * ayah ornament, and commas into black dots, so it is for ayahs alone.
 * @param {Omit<Parameters<typeof Text>[0], 'children'> & { text: string, number?: number, size: number, isHidden?: boolean }} props A hidden text keeps its lines, so nothing moves when it is shown.
 */
export function QuranText({ text, number, size, isHidden, style, ...props }) {
  const { line } = useColors();
  const type = { fontFamily: 'Hafs', fontSize: size, lineHeight: size * QURAN_LINE_HEIGHT };
  return (
    <Text {...props} style={[type, style]}>
      {isHidden ? (
        <Text style={[type, { color: 'transparent', backgroundColor: line }]} selectable={false}>
          {text}
        </Text>
      ) : (
        text
      )}
      {number ? '\u00a0' : null}
      {number ? (
        <Text color="accent" style={type}>
          {toArabicDigits(number)}
        </Text>
      ) : null}
    </Text>
  );
}
