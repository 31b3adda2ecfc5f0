import { memo } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';
import { centered, RADIUS, space, themedStyles, useColors } from '../../components/theme';
import { starPath } from '../../components/theme/star';
import { isComplete } from '../../utils/domain/tasbih';
import { useService, useStore, useStrings, useStringsOf } from '../../utils/hooks/services';
import { tasbihStrings } from '../../utils/i18n/tasbih';
import { createTasbih } from '../../utils/services/tasbih';

const STAR = starPath(50, 50, 43);
const INNER_STAR = starPath(50, 50, 40.5);

const Medallion = memo(function Medallion(/** @type {{ isLit: boolean }} */ { isLit }) {
  const colors = useColors();
  return (
    <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={STAR} fill="none" stroke={colors.ornament} strokeWidth={0.5} />
      <Path d={INNER_STAR} fill={isLit ? colors.accent : colors.paper} stroke={colors.ornament} strokeWidth={0.2} />
    </Svg>
  );
});

export function TapArea() {
  const styles = useStyles();
  const t = useStringsOf(tasbihStrings);
  const { number } = useStrings();
  const { current, tap } = useService(createTasbih);
  const session = useStore(current);
  const { width, height } = useWindowDimensions();
  if (!session) return null;
  const size = Math.max(Math.min(width - 88, height - 380, 360), 150);
  const isDone = isComplete(session);
  const fontSize = Math.round(size / (session.count < 1000 ? 4 : 6));

  return (
    <Pressable
      testID="tasbih-tap"
      role="button"
      aria-label={t.tap(session)}
      // A press is dropped when the finger slides or a second one lands, so each lifted finger counts instead.
      onTouchEnd={(event) => {
        if (event.cancelable) event.preventDefault();
        tap();
      }}
      // That leaves the mouse, the keyboard and screen readers.
      onPress={({ nativeEvent }) => nativeEvent.changedTouches || tap()}
      style={({ pressed }) => [styles.area, pressed && styles.pressed]}
    >
      <View style={styles.face}>
        <ProgressRing fraction={session.count / session.target} size={size} thickness={8}>
          <Medallion isLit={isDone} />
          <Text
            testID="tasbih-count"
            aria-live="polite"
            variant="strong"
            color={isDone ? 'onAccent' : 'accent'}
            center
            allowFontScaling={false}
            style={{ fontSize, lineHeight: 1.3 * fontSize }}
          >
            {number(session.count)}
          </Text>
          <Text color={isDone ? 'onAccent' : 'muted'} center maxFontSizeMultiplier={1.3}>
            {t.outOf(session.target)}
          </Text>
        </ProgressRing>
        <Text variant="caption" aria-live="polite" center>
          {isDone ? t.complete : t.tapHelp}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  area: {
    flexGrow: 1,
    padding: space.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.ornament,
    borderRadius: RADIUS,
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
