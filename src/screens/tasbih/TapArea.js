import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { card, centered, space, themedStyles, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { LiveText, Text } from '../../components/ui/Text';
import { useStrings, useStringsOf } from '../../utils/core/hooks/services';
import { takeTap } from '../../utils/core/taps';
import { useFontScale } from '../../utils/platform/access';
import { Path } from '../../utils/platform/shapes';
import { useSession, useTasbih } from '../../utils/tasbih/hooks';
import { stepOf } from '../../utils/tasbih/rules/afterPrayer';
import { tasbihStrings } from '../../utils/tasbih/strings';
import { StepWords } from './Steps';

/** @typedef {{ target: number, isDone: boolean, isSequence: boolean }} Props */

const STAR = starPath(50, 50, 43);
const INNER_STAR = starPath(50, 50, 40.5);

/**
 * Its label is its text: the count, the target and what to do.
 * @param {Props} props
 */
export function TapArea({ target, isDone, isSequence }) {
  const styles = useStyles();
  const t = useStringsOf(tasbihStrings);
  const { tap } = useTasbih();
  return (
    <Pressable
      testID="tasbih-tap"
      role="button"
      // A press is dropped when the finger slides or a second one lands, so each lifted finger counts instead.
      onTouchEnd={(event) => {
        if (event.cancelable) event.preventDefault();
        if (takeTap(event, true)) tap();
      }}
      // That leaves the mouse, the keyboard and screen readers.
      onPress={(event) => !event.nativeEvent.changedTouches && takeTap(event, true) && tap()}
      style={({ pressed }) => [styles.area, pressed && styles.pressed]}
    >
      <View style={styles.face}>
        {isSequence && <StepWords />}
        <Dial target={target} isDone={isDone} isSequence={isSequence} />
        <LiveText variant="caption" center>
          {isDone ? (isSequence ? t.sequenceComplete : t.complete) : t.tapHelp}
        </LiveText>
      </View>
    </Pressable>
  );
}

/** @param {Props} props */
function Dial({ target, isDone, isSequence }) {
  const colors = useColors();
  const t = useStringsOf(tasbihStrings);
  const { width, height } = useWindowDimensions();
  // The phrase and the controls keep their room, which grows with the text.
  const size = Math.max(Math.min(width - 88, height - (isSequence ? 380 : 320) - 120 * useFontScale(), 360), 150);
  return (
    <Ring target={target} size={size}>
      <Svg aria-hidden viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={STAR} fill="none" stroke={colors.ornament} strokeWidth={0.5} />
        <Path d={INNER_STAR} fill={isDone ? colors.accent : colors.paper} stroke={colors.ornament} strokeWidth={0.2} />
      </Svg>
      <Count size={size} isDone={isDone} />
      <Text color={isDone ? 'onAccent' : 'muted'} center maxFontSizeMultiplier={1.3}>
        {t.outOf(target)}
      </Text>
    </Ring>
  );
}

// Only the next two draw again at a tap.

/** @param {import('react').PropsWithChildren<{ target: number, size: number }>} props */
function Ring({ target, ...props }) {
  const fraction = useSession((session) => Math.min(stepOf(session).count / target, 1)) ?? 0;
  return <ProgressRing fraction={fraction} thickness={8} {...props} />;
}

/** @param {{ size: number, isDone: boolean }} props */
function Count({ size, isDone }) {
  const { number } = useStrings();
  const count = useSession((session) => stepOf(session).count) ?? 0;
  const fontSize = Math.round(size / (count === 0 ? 5 : count < 1000 ? 4 : 6));
  return (
    <LiveText
      testID="tasbih-count"
      variant="strong"
      color={isDone ? 'onAccent' : 'accent'}
      center
      allowFontScaling={false}
      style={{ fontSize, lineHeight: 1.3 * fontSize }}
    >
      {number(count)}
    </LiveText>
  );
}

const useStyles = themedStyles((colors) => ({
  area: {
    flexGrow: 1,
    padding: space.xs,
    ...card(colors, colors.ornament),
    // A browser would take quick taps for a zoom or a selection. A phone's views ignore these.
    .../** @type {{}} */ ({ touchAction: 'none', userSelect: 'none' }),
  },
  pressed: { backgroundColor: colors.tint },
  face: {
    ...centered,
    flexGrow: 1,
    gap: space.lg,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    pointerEvents: 'none',
  },
}));
