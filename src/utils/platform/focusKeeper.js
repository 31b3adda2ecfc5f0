import { AccessibilityInfo } from 'react-native';

/** @typedef {import('react-native').View} View */

/** @param {View | null} view As a `ref`, it brings the screen reader to a view when that appears. */
export function takeFocus(view) {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** @type {(area: View | null) => void} A phone's screen reader moves to a neighbour by itself. */
export const keepFocus = () => {};

export function useFocusReturn() {}
