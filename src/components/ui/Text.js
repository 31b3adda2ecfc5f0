import { Text as NativeText, StyleSheet } from 'react-native';
import { useAlert, useLive } from '../../utils/core/hooks/useSpoken';
import { scaleText } from '../../utils/platform/access';
import { rightToLeft } from '../../utils/platform/shell';
import { themedStyles, TYPE } from '../theme';

/** @typedef {import('../theme/tokens').Color} Color */

/** @type {Partial<Record<keyof typeof TYPE, Color>>} */
const USUAL_COLORS = {
  display: 'accent',
  title: 'accent',
  emphasis: 'accent',
  label: 'muted',
  caption: 'muted',
  overline: 'gold',
  note: 'gold',
};

/** @type {Partial<Record<keyof typeof TYPE, number>>} Type that is large already grows less, as the system's does. */
const LARGEST_SCALES = { display: 1.3, title: 1.6 };

/** @param {import('react').ComponentPropsWithRef<typeof NativeText> & { variant?: keyof typeof TYPE, color?: Color, center?: boolean }} props */
export function Text({ variant = 'body', color = USUAL_COLORS[variant] ?? 'ink', center, style, ...rest }) {
  const props = { maxFontSizeMultiplier: LARGEST_SCALES[variant], ...rest };
  const ink = useInks()[color];
  const whole = [styles[variant], center ? styles.center : styles.start, ink, style];
  return <NativeText {...props} style={scaleText(whole, props)} />;
}

/** Words inside a text that keep its type. */
export const Span = NativeText;

/** @param {Parameters<typeof Text>[0]} props */
export const Heading = (props) => <Text role="heading" variant="title" {...props} />;

/** @typedef {Omit<Parameters<typeof Text>[0], 'children'> & { children: string }} Sentence */

/** @param {Sentence} props A screen reader says each change. */
export const LiveText = (props) => <Text {...useLive(props['aria-label'] ?? props.children)} {...props} />;

/** @param {Sentence} props A screen reader says it as soon as it appears. */
export const AlertText = (props) => <Text {...useAlert(props.children)} {...props} />;

const styles = StyleSheet.create({
  ...TYPE,
  start: { writingDirection: 'rtl', textAlign: rightToLeft.textStart },
  center: { writingDirection: 'rtl', textAlign: 'center' },
});

// Registered styles cost a browser less than inline ones.
const useInks = themedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
