import { Text as NativeText, StyleSheet } from 'react-native';
import { rightToLeft } from '../utils/platform/shell';
import { TYPE, useColors } from './theme';

/** @typedef {import('./theme/tokens').Color} Color */

/** @type {Partial<Record<keyof typeof TYPE, Color>>} */
const USUAL_COLORS = { display: 'accent', title: 'accent', label: 'muted', caption: 'muted' };

/** @param {import('react-native').TextProps & { variant?: keyof typeof TYPE, color?: Color, center?: boolean }} props */
export function Text({ variant = 'body', color = USUAL_COLORS[variant] ?? 'ink', center, style, ...props }) {
  const ink = { color: useColors()[color] };
  return <NativeText {...props} style={[styles[variant], center ? styles.center : styles.start, ink, style]} />;
}

/** @param {Parameters<typeof Text>[0]} props */
export const Heading = (props) => <Text role="heading" variant="title" {...props} />;

const styles = StyleSheet.create({
  ...TYPE,
  start: { writingDirection: 'rtl', textAlign: rightToLeft.textStart },
  center: { writingDirection: 'rtl', textAlign: 'center' },
});
