import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Circle } from '../../utils/platform/shapes';
import { centered, useColors } from '../theme';

/** @param {import('react').PropsWithChildren<{ fraction: number, size: number, thickness?: number, margin?: number }>} props */
export function ProgressRing({ fraction, size, thickness = 4, margin = 0, children }) {
  const colors = useColors();
  const middle = size / 2;
  const radius = middle - margin - thickness / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: middle, cy: middle, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[centered, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={styles.fromTheTop}>
        <Circle {...circle} stroke={colors.line} />
        <Circle {...circle} stroke={colors.accent} strokeDasharray={[length * Math.min(fraction, 1), length]} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });
