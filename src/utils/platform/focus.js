import { AccessibilityInfo } from 'react-native';

// A view that has only just been rendered is not yet known to the system.
const MOUNTED_MS = 100;

/**
 * Takes the screen reader, or a browser's keyboard, to a view. For when the control that had it goes away.
 * @param {import('react-native').HostInstance | null | undefined} view
 */
export function moveFocus(view) {
  if (view) setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), MOUNTED_MS);
}

/** Props for a control that Tab passes over. On Android, `tabIndex` would take TalkBack's click away too. */
export const skippedByTab = {};

/** @type {(view: unknown) => boolean} A phone scrolls to what its keyboard reaches by itself. */
export const hasKeyboardFocus = () => false;

/**
 * Looks after the focus inside a page or a sheet. A phone's screen reader moves to a neighbour by itself.
 * @type {(area: import('react-native').ViewInstance | null) => void}
 */
export const keepFocus = () => {};

/**
 * For a page that comes to the front.
 * @type {(page: import('react-native').ViewInstance, title: import('react-native').TextInstance | null) => void}
 */
export const enterPage = (_page, title) => moveFocus(title);

/** Gives the focus back to what opened a sheet, as a phone does by itself. */
export function useFocusReturn() {}
