import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { centered, useColors } from './theme';

/** @param {import('react').PropsWithChildren<{ fraction: number, size: number, thickness?: number }>} props */
export function ProgressRing({ fraction, size, thickness = 4, children }) {
  const colors = useColors();
  const middle = size / 2;
  const radius = middle - thickness / 2;
  const length = 2 * Math.PI * radius;
  const circle = { cx: middle, cy: middle, r: radius, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[centered, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.fromTheTop}>
        <Circle {...circle} stroke={colors.line} />
        <Circle {...circle} stroke={colors.accent} strokeDasharray={[length * Math.min(fraction, 1), length]} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fromTheTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] } });
