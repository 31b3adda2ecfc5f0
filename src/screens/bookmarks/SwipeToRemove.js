import { useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { row, space, themedStyles } from '../../components/theme';
import { Icon } from '../../components/ui/Icon';
import { useSwipe } from '../../components/ui/useSwipe';

const SWIPE_TO_REMOVE = 110;
const SLIDE_MS = 150;

/**
 * A row that either swipe removes. The library's ready-made row would need Reanimated, a native library, for this alone.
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

  const pan = useSwipe({
    testID: 'swipe-to-remove',
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => shift.setValue(translationX),
    async onDeactivate({ translationX, canceled }) {
      if (!canceled && Math.abs(translationX) >= SWIPE_TO_REMOVE) {
        slide(Math.sign(translationX) * width);
        if (await onRemove()) return;
      }
      await slide(0);
      setSwiping(false);
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View style={styles.frame}>
        {isSwiping && (
          <View style={styles.underlay}>
            <Icon name="trash-can-outline" color="paper" />
            <Icon name="trash-can-outline" color="paper" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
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
