import { createIconSet } from '@react-native-vector-icons/common';
import glyphs from '../../../content/icons';
import { useColors } from '../theme';

/** @typedef {keyof typeof glyphs} IconName The content build collects the names that src/ quotes. */

const Glyph = createIconSet(glyphs, { postScriptName: 'MaterialDesignIcons', fontFileName: 'MaterialDesignIcons.ttf' });

/** @typedef {{ name: IconName, color?: import('../theme/tokens').Color, size?: number }} Props */

/** @param {Props} props */
export function Icon({ name, color = 'accent', size = 24 }) {
  return <Glyph aria-hidden name={name} size={size} color={useColors()[color]} />;
}
