import { startTransition, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProseType } from '../../components/quran/Prose';
import { column, space } from '../../components/theme';
import { offsetAt, positionAt, screenfulEnd } from '../../utils/library/rules/library';
import { useFontScale } from '../../utils/platform/access';

const PAUSE_MS = 30;
const MARGIN = space.lg + space.xs;
const BARS_HEIGHT = 120;
/** Of the font size, for vowelled Naskh. Bare text is wider, so a guess errs towards drawing more. */
const CHARACTER_WIDTH = 0.21;

/**
 * @typedef {object} Block
 * @property {import('react').ReactNode} content
 * @property {number} length How many characters of prose it has.
 * @property {number} extra The least height of whatever else it has.
 */

/**
 * @typedef {object} Props
 * @property {string} label
 * @property {Block[]} blocks
 * @property {number} [openAt] In blocks, with a fraction. It counts at the first render only.
 * @property {(position: number) => void} [onScrollTo]
 * @property {boolean} [autoFocus]
 */

/**
 * A long page that opens at a position, and keeps it when the text's size changes.
 * @param {Props} props
 */
export function Blocks({ openAt = 0, onScrollTo, autoFocus, ...props }) {
  const { width, height } = useWindowDimensions();
  const scale = useFontScale();
  const { fontSize, lineHeight } = useProseType();
  const perLine = (Math.min(width, column.maxWidth) - 2 * MARGIN) / (fontSize * scale * CHARACTER_WIDTH);
  const guesses = props.blocks.map(({ length, extra }) => Math.ceil(length / perLine) * lineHeight * scale + extra);
  const position = useRef(Math.min(openAt, guesses.length - 1));
  const view = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  useEffect(() => {
    if (autoFocus) view.current?.getNativeScrollRef()?.focus();
  }, [autoFocus]);
  return (
    <Scroller
      key={[fontSize, width, scale].join()}
      {...props}
      view={view}
      fillFrom={(start) => screenfulEnd(guesses, start, height - BARS_HEIGHT)}
      getPosition={() => position.current}
      onScrollTo={(next) => {
        position.current = next;
        onScrollTo?.(next);
      }}
    />
  );
}

/**
 * @param {Pick<Required<Props>, 'label' | 'blocks' | 'onScrollTo'> & {
 *   view: import('react').RefObject<import('react-native').ScrollViewInstance | null>,
 *   fillFrom: (start: number) => number, getPosition: () => number,
 * }} props
 */
function Scroller({ label, blocks, view, fillFrom, getPosition, onScrollTo }) {
  const heights = useRef(/** @type {number[]} */ ([]));
  const [openAt] = useState(getPosition);
  const [isPlaced, setPlaced] = useState(openAt === 0);

  // Shaping vowelled Naskh is slow, so what lies below the screen follows a block at a time.
  const [drawn, setDrawn] = useState(() => (isPlaced ? fillFrom(0) : fillFrom(fillFrom(Math.ceil(openAt)))));
  const next = Math.min(drawn + 1, blocks.length);
  useEffect(() => {
    if (next <= drawn) return undefined;
    const timer = setTimeout(() => startTransition(() => setDrawn(next)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, next]);

  const measure = (/** @type {number} */ index, /** @type {number} */ height) => {
    // A browser reports no height for a screen that another covers.
    if (height > 0) heights.current[index] = height;
    const y = isPlaced ? NaN : offsetAt(heights.current, openAt);
    if (Number.isNaN(y)) return;
    view.current?.scrollTo({ y, animated: false });
    setPlaced(true);
  };

  return (
    <ScrollView
      ref={view}
      tabIndex={0}
      role="region"
      aria-label={label}
      testID="library-page"
      scrollEventThrottle={100}
      // A browser sends one last event after the page has been turned.
      onScroll={({ nativeEvent }) =>
        view.current && onScrollTo(positionAt(heights.current, nativeEvent.contentOffset.y))
      }
      contentContainerStyle={[styles.content, !isPlaced && styles.hidden]}
    >
      {blocks.slice(0, drawn).map(({ content }, index) => (
        <Measured key={index} index={index} content={content} onHeight={measure} />
      ))}
    </ScrollView>
  );
}

/** @param {{ index: number, content: Block['content'], onHeight: (index: number, height: number) => void }} props */
function Measured({ index, content, onHeight }) {
  return <View onLayout={({ nativeEvent }) => onHeight(index, nativeEvent.layout.height)}>{content}</View>;
}

const styles = StyleSheet.create({
  content: { ...column, paddingHorizontal: MARGIN, paddingBottom: space.xxl },
  hidden: { opacity: 0 },
});
