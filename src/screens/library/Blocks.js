import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { column, space } from '../../components/theme';
import { offsetAt, positionAt } from '../../utils/domain/library';
import { useSetting } from '../../utils/hooks/services';

const FIRST_BLOCKS = 3;
const MORE_BLOCKS = 6;
const PAUSE_MS = 100;

/**
 * @typedef {object} Props
 * @property {import('react').ReactNode[]} blocks
 * @property {number} openAt In blocks, with a fraction. It counts at the first render only.
 * @property {(position: number) => void} [onScrollTo]
 */

/**
 * A long page that opens at a position, and keeps it when the text's size changes.
 * @param {Props} props
 */
export function Blocks({ blocks, openAt, onScrollTo }) {
  const { width, fontScale } = useWindowDimensions();
  const layout = [useSetting('fontSize'), width, fontScale].join();
  const position = useRef(Math.min(openAt, blocks.length - 1));
  return (
    <Scroller
      key={layout}
      blocks={blocks}
      getPosition={() => position.current}
      onScrollTo={(next) => {
        position.current = next;
        onScrollTo?.(next);
      }}
    />
  );
}

/** @param {Pick<Required<Props>, 'blocks' | 'onScrollTo'> & { getPosition: () => number }} props */
function Scroller({ blocks, getPosition, onScrollTo }) {
  const view = useRef(/** @type {ScrollView | null} */ (null));
  const heights = useRef(/** @type {number[]} */ ([]));
  const [openAt] = useState(getPosition);
  const [isPlaced, setPlaced] = useState(openAt === 0);

  // Shaping vowelled Naskh is slow, so what lies below the screen follows in small steps.
  const [drawn, setDrawn] = useState(Math.floor(openAt) + (isPlaced ? FIRST_BLOCKS : 2 * MORE_BLOCKS));
  useEffect(() => {
    if (drawn >= blocks.length) return undefined;
    const timer = setTimeout(() => setDrawn(drawn + MORE_BLOCKS), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, blocks.length]);

  /** @type {(index: number, height: number) => void} */
  function measure(index, height) {
    // A browser reports no height for a screen that another covers.
    if (height > 0) heights.current[index] = height;
    const y = isPlaced ? NaN : offsetAt(heights.current, openAt);
    if (Number.isNaN(y)) return;
    view.current?.scrollTo({ y, animated: false });
    setPlaced(true);
  }

  return (
    <ScrollView
      ref={view}
      tabIndex={0}
      testID="library-page"
      scrollEventThrottle={100}
      // A browser sends one last event after the page has been turned.
      onScroll={({ nativeEvent }) =>
        view.current && onScrollTo(positionAt(heights.current, nativeEvent.contentOffset.y))
      }
      contentContainerStyle={[styles.content, !isPlaced && styles.hidden]}
    >
      {blocks.slice(0, drawn).map((block, index) => (
        <View key={index} onLayout={({ nativeEvent }) => measure(index, nativeEvent.layout.height)}>
          {block}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...column, paddingHorizontal: space.lg + space.xs, paddingBottom: space.xxl },
  hidden: { opacity: 0 },
});
