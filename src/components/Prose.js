import { useSetting } from '../utils/hooks/services';
import { Text } from './Text';

// Amiri's letters look as large as the King Fahd font's at this share of the size.
const SCALE = 0.82;
const LINE_HEIGHT = 1.95;

/**
 * Long text other than the Qur'an's, in a Naskh face that follows the font size.
 * @param {Parameters<typeof Text>[0]} props
 */
export function Prose({ style, ...props }) {
  const fontSize = Math.round(useSetting('fontSize') * SCALE);
  return <Text {...props} style={[{ fontFamily: 'Naskh', fontSize, lineHeight: fontSize * LINE_HEIGHT }, style]} />;
}
