import { useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { useSwipe } from '../../components/ui/useSwipe';

const SWIPE_TO_TURN = 60;
/** The page only leans after the finger, since no other is drawn beside it. */
const LEAN = 0.3;
// A mouse keeps selecting text.
const IN_BROWSER = { userSelect: 'auto' };

/**
 * Turns as an Arabic book does: a swipe to the right brings the next page.
 * @param {import('react').PropsWithChildren<{ onPrevious?: () => void, onNext?: () => void }>} props
 */
export function SwipeToTurn({ onPrevious, onNext, children }) {
  const [shift] = useState(() => new Animated.Value(0));
  /** @param {{ translationX: number, pointerType: PointerType }} event */
  const turnOf = ({ translationX, pointerType }) =>
    pointerType === PointerType.MOUSE ? undefined : translationX > 0 ? onNext : onPrevious;
  const pan = useSwipe({
    ...IN_BROWSER,
    testID: 'swipe-to-turn',
    onUpdate: (event) => shift.setValue(turnOf(event) ? event.translationX * LEAN : 0),
    onDeactivate(event) {
      shift.setValue(0);
      if (!event.canceled && Math.abs(event.translationX) >= SWIPE_TO_TURN) turnOf(event)?.();
    },
  });
  return (
    <GestureHandlerRootView style={styles.frame}>
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.frame, { transform: [{ translateX: shift }] }]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
