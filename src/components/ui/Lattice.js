import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from '../theme';
import { starPath } from '../theme/star';

/**
 * Gilt stars, tiled over the view that holds them.
 * @param {{ tile: number, opacity: number }} props
 */
export function Lattice({ tile, opacity }) {
  const { gilt } = useColors();
  // A browser would take a covered screen's pattern of the same name, and draw nothing.
  const id = useId();
  const stars = [tile / 2, tile / 4].map((radius) => starPath(tile / 2, tile / 2, radius)).join('');
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={tile} height={tile} patternUnits="userSpaceOnUse">
          <Path d={stars} fill="none" stroke={gilt} strokeOpacity={opacity} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
