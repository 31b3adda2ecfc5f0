import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, PixelRatio, Platform, useWindowDimensions } from 'react-native';
import { createStore } from '../core/store';
import { LARGE_TEXT } from '../settings/rules/settings';

/** @typedef {import('react-native').StyleProp<import('react-native').TextStyle>} TextStyle */
/** @typedef {Pick<import('react-native').TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>} Scaling */

/**
 * Speaks a message that has just appeared. A phone does not speak `role="alert"`.
 * @param {string} message
 */
export function speakAlert(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/**
 * Speaks the new words of an `aria-live` element, which iOS ignores.
 * @param {string} message
 */
export function speakChange(message) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

/** How much larger than usual the user wants text. */
export const useFontScale = () => useWindowDimensions().fontScale;

const screenReader = createStore(false);
AccessibilityInfo.isScreenReaderEnabled().then(screenReader.set);
AccessibilityInfo.addEventListener('screenReaderChanged', screenReader.set);

export const useHasScreenReader = () => useSyncExternalStore(screenReader.subscribe, screenReader.get);

/** The printed page cannot be enlarged, and a screen reader has to turn it. */
export const needsFlowingText = () => screenReader.get() || PixelRatio.getFontScale() >= LARGE_TEXT;

/** @type {(style: TextStyle, scaling: Scaling) => TextStyle} A phone scales text by itself. */
export const scaleText = (style) => style;

/** @type {(props: Pick<import('react-native').PressableProps, 'role' | 'disabled'>) => object | undefined} */
export const keyboardProps = () => undefined;

/** iOS gives a tab no trait, and so would not say that it can be pressed. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** @type {(label: string) => object} A phone reads nested texts as one, by the outermost's label. */
export const nestedTextProps = (label) => ({ 'aria-label': label });

export const pageProps = {};

/** Props for a page that scrolls. */
export const scrollerProps = {};

/** @type {(action: () => void) => () => void} Calls an action at a keyboard's shortcut for undo, until stopped. */
export const watchUndoKey = () => () => {};

/** @type {(keys: Record<string, () => void>) => () => void} Calls a key's action when it is pressed, until stopped. */
export const watchKeys = () => () => {};
