import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { RADIUS, space, themedStyles, useColors } from '../theme';
import { starPath } from '../theme/star';

const TILE = 56;
const LATTICE = [TILE / 2, TILE / 4].map((radius) => starPath(TILE / 2, TILE / 2, radius)).join('');

/**
 * A few lines stamped on a book's binding. A screen reader says them as one.
 * @param {import('react').PropsWithChildren} props
 */
export function Binding({ children }) {
  const styles = useStyles();
  const colors = useColors();
  // A browser would take a covered screen's pattern of the same name, and draw nothing.
  const id = useId();
  return (
    <View style={styles.binding}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path d={LATTICE} fill="none" stroke={colors.gilt} strokeOpacity={0.13} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
      <View accessible style={styles.frame}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  binding: { backgroundColor: colors.binding, borderRadius: RADIUS, overflow: 'hidden' },
  frame: {
    margin: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.ornament,
  },
}));
