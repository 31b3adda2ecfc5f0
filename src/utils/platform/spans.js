import { Text } from 'react-native';
import { createStore } from '../core/store';

/** @typedef {{ top: number, bottom: number }} Extent The lines that a span touches, as shares of its text's height. */

/** A part of a Text, which takes every style from it. */
export const Span = Text;

/**
 * A span that is a button, and still wraps with the text around it.
 * @param {Pick<import('react-native').PressableProps, 'aria-label' | 'accessibilityHint' | 'onFocus' | 'tabIndex'> & {
 *   onPress: (event?: import('react-native').GestureResponderEvent) => void, onLongPress: () => void,
 *   style: import('react-native').TextStyle, children: import('react').ReactNode,
 * }} props
 * @returns {import('react').ReactNode}
 */
export const SpanButton = ({ onFocus: _, ...props }) => <Text role="button" {...props} />;

/** Finds where the SpanButtons of some Texts lie. */
export function createSpanRuler() {
  /** @type {Map<string, Extent[]>} */
  const measured = new Map();
  const changes = createStore(0);
  return {
    subscribe: changes.subscribe,
    /** @param {string} key Nothing, until that Text is laid out. */
    measure: (key) => measured.get(key),
    /** @type {(key: string, lengths: number[]) => import('react-native').TextProps} One space parts two spans. */
    textProps: (key, lengths) => ({
      onTextLayout({ nativeEvent: { lines } }) {
        let passed = 0;
        const lineStarts = lines.map(({ text }) => (passed += text.length) - text.length);
        const linesUpTo = (/** @type {number} */ at) => lineStarts.filter((start) => start <= at).length;
        let next = 0;
        const extents = lengths.map((length) => {
          const first = next;
          next += length + 1;
          return { top: (linesUpTo(first) - 1) / lines.length, bottom: linesUpTo(first + length - 1) / lines.length };
        });
        if (lines.length > 0) measured.set(key, extents);
        changes.set(0);
      },
    }),
  };
}
