import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSwipe } from '../../components/ui/useSwipe';
import { ownLayer } from '../../utils/platform/shell';
import { turnsBy } from '../../utils/quran/rules/pageFit';

/**
 * The leaves of an Arabic book, whose next one lies to the left. The open leaf's neighbours wait beside it.
 * @param {{
 *   index: number, last: number, width: number, turning: import('./useTurning').Turning,
 *   children: (index: number, isInSight: boolean) => import('react').ReactNode,
 * }} props
 */
export function Pager({ index, last, width, turning: { position, pull, turnBy }, children }) {
  const [isSwiping, setSwiping] = useState(false);
  const swipe = useSwipe({
    testID: 'turn-page',
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => pull(translationX / width),
    onDeactivate({ translationX, velocityX, canceled }) {
      setSwiping(false);
      turnBy(canceled ? 0 : turnsBy(translationX, velocityX), true);
    },
  });
  const leaves = [index - 1, index, index + 1].filter((at) => at >= 0 && at <= last);
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.pager}>
        {leaves.map((at) => (
          <Leaf key={at} index={at} position={position} width={width}>
            {children(at, isSwiping || at === index)}
          </Leaf>
        ))}
      </View>
    </GestureDetector>
  );
}

/** @param {import('react').PropsWithChildren<{ index: number, position: Animated.Value, width: number }>} props */
function Leaf({ index, position, width, children }) {
  const translateX = position.interpolate({ inputRange: [index, index + 1], outputRange: [0, width] });
  return <Animated.View style={[styles.leaf, { transform: [{ translateX }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  pager: { flex: 1, userSelect: 'none' },
  leaf: { ...StyleSheet.absoluteFill, ...ownLayer },
});
