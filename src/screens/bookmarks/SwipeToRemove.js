import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';

const SWIPE_TO_REMOVE = 110;
const SLOP = 10;
const SLIDE_MS = 150;

/**
 * A row that either swipe removes. The library's Swipeable draws a dozen views for each row, twice, which drops frames.
 * @param {{ onRemove: () => Promise<boolean>, children: (isSwiping: boolean) => import('react').ReactNode }} props
 *   `onRemove` says whether the row went.
 */
export function SwipeToRemove({ onRemove, children }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);

  /** @param {number} toValue */
  const slide = (toValue) =>
    new Promise((done) => Animated.timing(shift, { toValue, duration: SLIDE_MS, useNativeDriver: false }).start(done));

  /** @param {import('react-native-gesture-handler').PanGestureHandlerStateChangeEvent} event */
  async function follow({ nativeEvent: { state, oldState, translationX } }) {
    if (state === State.ACTIVE) setSwiping(true);
    if (oldState !== State.ACTIVE) return;
    if (state === State.END && Math.abs(translationX) >= SWIPE_TO_REMOVE) {
      slide(Math.sign(translationX) * width);
      if (await onRemove()) return;
    }
    await slide(0);
    setSwiping(false);
  }

  return (
    <PanGestureHandler
      activeOffsetX={[-SLOP, SLOP]}
      failOffsetY={[-SLOP, SLOP]}
      touchAction="pan-y"
      onGestureEvent={({ nativeEvent }) => shift.setValue(nativeEvent.translationX)}
      onHandlerStateChange={follow}
    >
      <View style={styles.frame}>
        {isSwiping && (
          <View style={styles.underlay}>
            <Icon name="trash-can-outline" color="paper" />
            <Icon name="trash-can-outline" color="paper" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children(isSwiping)}</Animated.View>
      </View>
    </PanGestureHandler>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  underlay: {
    ...StyleSheet.absoluteFill,
    ...row,
    justifyContent: 'space-between',
    padding: space.xl,
    backgroundColor: colors.danger,
  },
}));
