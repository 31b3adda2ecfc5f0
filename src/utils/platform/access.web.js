import { StyleSheet } from 'react-native';
import { LARGE_TEXT } from '../settings/rules/settings';

const USUAL_FONT_SIZE = 16;
// React Native for Web sizes text in pixels, which ignore the browser's font size.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

export function speakAlert() {}

export function speakChange() {}

export const useFontScale = () => fontScale;

/** A browser does not say. */
export const useHasScreenReader = () => false;

export const needsFlowingText = () => fontScale >= LARGE_TEXT;

/** @type {typeof import('./access').scaleText} */
export function scaleText(style, { allowFontScaling = true, maxFontSizeMultiplier }) {
  if (fontScale === 1 || !allowFontScaling) return style;
  const scale = Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}

const spacePresses = {
  /** @param {KeyboardEvent & { currentTarget: HTMLElement }} event */
  onKeyDown(event) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) event.currentTarget.click();
  },
};

/** @type {typeof import('./access').keyboardProps} The space bar presses only buttons by itself. */
export const keyboardProps = ({ role = 'button', disabled }) =>
  role === 'button' || disabled ? undefined : spacePresses;

export const TAB_ROLE = 'tab';

/** @type {typeof import('./access').nestedTextProps} A browser reads each inner link by its own label. */
export const nestedTextProps = () => ({});

/** index.html hides a covered screen by this mark. The navigator only puts it underneath. */
export const pageProps = { dataSet: { page: '' } };

/** The arrow keys scroll only what can take the focus. */
export const scrollerProps = { tabIndex: 0 };

/** @type {typeof import('./access').watchUndoKey} */
export function watchUndoKey(action) {
  // By the key's position, since an Arabic layout gives it another letter. A field has its own undo.
  const listen = (/** @type {KeyboardEvent} */ { code, ctrlKey, metaKey }) =>
    code === 'KeyZ' && (ctrlKey || metaKey) && !document.activeElement?.matches('input, textarea') && action();
  addEventListener('keydown', listen);
  return () => removeEventListener('keydown', listen);
}

/** @type {typeof import('./access').watchKeys} */
export function watchKeys(keys) {
  // A sheet keeps its keys, and the browser its shortcuts for back and forward.
  const listen = (/** @type {KeyboardEvent} */ { key, altKey, metaKey }) =>
    altKey || metaKey || document.querySelector('[aria-modal=true]') || keys[key]?.();
  addEventListener('keydown', listen);
  return () => removeEventListener('keydown', listen);
}
