import { startTransition, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProseType } from '../../components/quran/Prose';
import { column, space } from '../../components/theme';
import { offsetAt, positionAt, screenfulEnd } from '../../utils/library/rules/library';
import { useFontScale } from '../../utils/platform/access';
import { positionOfMatch } from '../../utils/search/rules/highlights';

const PAUSE_MS = 30;
const MARGIN = space.lg + space.xs;
const BARS_HEIGHT = 120;
/** Of the font size, for vowelled Naskh. Bare text is wider, so a guess errs towards drawing more. */
const CHARACTER_WIDTH = 0.21;
/** How far down the screen a match is put. Its line is estimated, since a phone cannot measure words inside a text. */
const MATCH_DEPTH = 0.38;

/**
 * @typedef {object} Block
 * @property {import('react').ReactNode} content
 * @property {number} length How many characters of prose it has.
 * @property {number} extra The least height of whatever else it has.
 * @property {import('../../utils/library/rules/markedText').MarkedText} [prose] Where a search's match may be.
 */

/**
 * @typedef {object} Props
 * @property {string} label
 * @property {Block[]} blocks
 * @property {number} [openAt] In blocks, with a fraction. It counts at the first render only.
 * @property {(position: number) => void} [onScrollTo]
 * @property {boolean} [autoFocus]
 * @property {number} [step] Each new one brings the current match into view.
 * @property {(drawn: import('react').ReactNode[]) => import('react').ReactNode} [group] Puts blocks in views of no height of their own.
 */

/**
 * A long page that opens at a position, and keeps it when the text's size changes.
 * @param {Props} props
 */
export function Blocks({ openAt = 0, onScrollTo, autoFocus, step, ...props }) {
  const { width, height } = useWindowDimensions();
  const scale = useFontScale();
  const { fontSize, lineHeight } = useProseType();
  const perLine = (Math.min(width, column.maxWidth) - 2 * MARGIN) / (fontSize * scale * CHARACTER_WIDTH);
  const guesses = props.blocks.map(({ length, extra }) => Math.ceil(length / perLine) * lineHeight * scale + extra);
  const position = useRef(Math.min(openAt, guesses.length - 1));
  const matchAt = positionOfMatch(props.blocks.map(({ prose }) => prose));
  const shownStepRef = useRef(/** @type {number | undefined} */ (undefined));
  const view = useRef(/** @type {import('react-native').ScrollViewInstance | null} */ (null));
  useEffect(() => {
    if (autoFocus) view.current?.getNativeScrollRef()?.focus();
  }, [autoFocus]);
  return (
    <Scroller
      key={[fontSize, width, scale].join()}
      {...props}
      view={view}
      match={
        matchAt === undefined ? undefined : { position: matchAt, step, above: (height - BARS_HEIGHT) * MATCH_DEPTH }
      }
      shownStepRef={shownStepRef}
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
 * @param {Pick<Required<Props>, 'label' | 'blocks' | 'onScrollTo'> & Pick<Props, 'group'> & {
 *   match?: { position: number, step?: number, above: number }, shownStepRef: { current: number | undefined },
 *   view: import('react').RefObject<import('react-native').ScrollViewInstance | null>,
 *   fillFrom: (start: number) => number, getPosition: () => number,
 * }} props
 */
function Scroller({ label, blocks, group, match, shownStepRef, view, fillFrom, getPosition, onScrollTo }) {
  const heights = useRef(/** @type {number[]} */ ([]));
  const [openAt] = useState(getPosition);
  const target = useRef({ position: openAt, above: 0 });
  const [isPlaced, setPlaced] = useState(openAt === 0 && !match);

  // Shaping vowelled Naskh is slow, so what lies below the screen follows a block at a time.
  const [drawn, setDrawn] = useState(() => (openAt === 0 ? fillFrom(0) : fillFrom(fillFrom(Math.ceil(openAt)))));
  const needed = match ? fillFrom(Math.floor(match.position) + 1) : 0;
  if (needed > drawn) setDrawn(needed);
  const next = Math.min(drawn + 1, blocks.length);
  useEffect(() => {
    if (next <= drawn) return undefined;
    const timer = setTimeout(() => startTransition(() => setDrawn(next)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drawn, next]);

  /** Scrolls to where the page should be, once the blocks up to there are measured. */
  function place() {
    if (match && match.step !== shownStepRef.current) target.current = match;
    else if (isPlaced) return;
    const y = offsetAt(heights.current, target.current.position) - target.current.above;
    if (Number.isNaN(y)) return;
    view.current?.scrollTo({ y: Math.max(y, 0), animated: false });
    shownStepRef.current = match?.step;
    setPlaced(true);
  }
  const onStep = useEffectEvent(place);
  useEffect(() => onStep(), [match?.step]);

  const measure = (/** @type {number} */ index, /** @type {number} */ height) => {
    // A browser reports no height for a screen that another covers.
    if (height > 0) heights.current[index] = height;
    place();
  };
  const measured = blocks
    .slice(0, drawn)
    .map(({ content }, index) => <Measured key={index} index={index} content={content} onHeight={measure} />);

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
      {group ? group(measured) : measured}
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
