import { useStringsOf } from '../../utils/core/hooks/services';
import { toArabicDigits } from '../../utils/core/rules/arabic';
import { Spoken } from '../../utils/platform/Spoken';
import { Span } from '../../utils/platform/spans';
import { usePlainText } from '../../utils/quran/hooks';
import { BASMALA, FIRST_AYAH } from '../../utils/quran/rules/quran';
import { quranStrings } from '../../utils/quran/strings';
import { useColors } from '../theme';
import { Text } from '../ui/Text';

// At 1.8, the tallest marks of 128 ayahs are clipped.
export const QURAN_LINE_HEIGHT = 2;

/** @param {number} size */
export const quranType = (size) => ({ fontFamily: 'Hafs', fontSize: size, lineHeight: size * QURAN_LINE_HEIGHT });

/**
 * Draws Qur'an text untouched, in the King Fahd font. That font turns Arabic-Indic digits into the
 * ayah ornament, and commas into black dots, so it is for ayahs alone.
 * @param {Omit<Parameters<typeof Text>[0], 'children'> & {
 *   text: string, number?: number, size: number, isHidden?: boolean, spoken?: string,
 * }} props A hidden text is not spoken, and keeps its lines, so nothing moves when it is shown.
 */
export function QuranText({ text, number, size, isHidden, spoken, style, ...props }) {
  const { line, accent } = useColors();
  return (
    <Spoken as={spoken}>
      <Text {...props} aria-hidden={isHidden} style={[quranType(size), style]}>
        {isHidden ? (
          <Span style={{ color: 'transparent', backgroundColor: line }} selectable={false}>
            {text}
          </Span>
        ) : (
          text
        )}
        {number ? '\u00a0' : null}
        {number ? <Span style={{ color: accent }}>{toArabicDigits(number)}</Span> : null}
      </Text>
    </Spoken>
  );
}

/**
 * A whole ayah with its ornament. A screen reader says its number and then its plain text.
 * @param {Parameters<typeof QuranText>[0] & { at: import('../../utils/quran/rules/quran').AyahRef }} props
 */
export function Ayah({ at, ...props }) {
  const t = useStringsOf(quranStrings);
  const plainText = usePlainText();
  return <QuranText {...props} number={at.ayah} spoken={plainText && t.spokenAyah(at.ayah, plainText(at))} />;
}

/** @param {Omit<Parameters<typeof QuranText>[0], 'text'>} props Its screen asks for the plain text, once painted. */
export function Basmala(props) {
  return <QuranText {...props} text={BASMALA} spoken={usePlainText(false)?.(FIRST_AYAH)} center />;
}
