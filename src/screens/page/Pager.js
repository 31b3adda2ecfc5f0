import { useFocusEffect } from '@react-navigation/native';
import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSwipe } from '../../components/ui/useSwipe';
import { watchKeys } from '../../utils/platform/access';
import { HAS_NATIVE_DRIVER } from '../../utils/platform/shell';
import { turnsBy } from '../../utils/quran/rules/pageFit';

const SETTLE = { duration: 160, easing: Easing.out(Easing.quad), useNativeDriver: HAS_NATIVE_DRIVER };

/**
 * Turns the leaves of an Arabic book, whose next one lies to the left. The open leaf's neighbours wait beside it.
 * @param {{
 *   index: number, last: number, width: number, onTurn: (index: number) => void,
 *   children: (index: number, isInSight: boolean) => import('react').ReactNode,
 * }} props
 */
export function Pager({ index, last, width, onTurn, children }) {
  const [position] = useState(() => new Animated.Value(index));
  const [isSwiping, setSwiping] = useState(false);
  const settlingAt = useRef(-1);

  // A key, a button or the reciter turns at once.
  useLayoutEffect(() => {
    if (settlingAt.current !== index) position.setValue(index);
    settlingAt.current = -1;
  }, [index, position]);

  const [back, on] = [() => onTurn(index - 1), () => onTurn(index + 1)];
  useFocusEffect(() => watchKeys({ ArrowLeft: on, PageDown: on, ArrowRight: back, PageUp: back }));

  const within = (/** @type {number} */ wanted) => Math.min(Math.max(wanted, 0), last);
  const swipe = useSwipe({
    testID: 'turn-page',
    onActivate: () => setSwiping(true),
    onUpdate: ({ translationX }) => position.setValue(within(index + Math.max(-1, Math.min(translationX / width, 1)))),
    onDeactivate({ translationX, velocityX, canceled }) {
      const to = within(index + (canceled ? 0 : turnsBy(translationX, velocityX)));
      setSwiping(false);
      Animated.timing(position, { ...SETTLE, toValue: to }).start();
      if (to === index) return;
      settlingAt.current = to;
      onTurn(to);
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.pager}>
        {[index - 1, index, index + 1].map(
          (at) =>
            at === within(at) && (
              <Leaf key={at} index={at} position={position} width={width}>
                {children(at, isSwiping || at === index)}
              </Leaf>
            ),
        )}
      </View>
    </GestureDetector>
  );
}

/** @param {import('react').PropsWithChildren<{ index: number, position: Animated.Value, width: number }>} props */
function Leaf({ index, position, width, children }) {
  const translateX = position.interpolate({ inputRange: [index, index + 1], outputRange: [0, width] });
  return <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ pager: { flex: 1, userSelect: 'none' } });
