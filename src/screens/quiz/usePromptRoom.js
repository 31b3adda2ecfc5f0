import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QURAN_LINE_HEIGHT } from '../../components/quran/QuranText';
import { column, space } from '../../components/theme';
import { useSetting } from '../../utils/core/hooks/services';
import { useFontScale } from '../../utils/platform/access';

/** The title bar, the footer, the question and the space between them. */
const CHROME_HEIGHT = 310;
/** Two rows of choices, the gap's own line, and one to spare. */
const OTHER_LINES = 4;
/** In ems, with the marks counted as characters, and on the wide side. */
const CHARACTER_WIDTH = 0.26;

/** How much of an ayah fits between its gap and the choices, in characters. It is an estimate, since a phone cannot measure a part of a text. */
export function usePromptRoom() {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const size = useSetting('fontSize') * useFontScale();
  const lineHeight = size * QURAN_LINE_HEIGHT;
  const perLine = (Math.min(width, column.maxWidth) - 4 * space.lg) / (size * CHARACTER_WIDTH);
  const lines = Math.floor((height - top - bottom - CHROME_HEIGHT) / lineHeight) - OTHER_LINES;
  return { room: Math.floor(lines * perLine), perLine, lineHeight };
}
