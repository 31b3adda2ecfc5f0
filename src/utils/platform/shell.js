import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'react-native';

export { initialWindowMetrics as initialMetrics } from 'react-native-safe-area-context';

/** The native projects force right to left, and React Native then mirrors `left`. */
export const rightToLeft = { viewProps: {}, textStart: /** @type {'left' | 'right'} */ ('left') };

export const keepLayoutBelow = {};

export const SHEET_ANIMATION = /** @type {'fade' | 'none'} */ ('fade');

export const HAS_NATIVE_DRIVER = true;

/** A style for a view that moves as a whole. */
export const ownLayer = {};

/** A style for a view whose size does not depend on what it holds. */
export const ownLayout = {};

export const listProps = /** @type {const} */ ({ keyboardShouldPersistTaps: 'handled' });

export function beforeLaunch() {
  preventAutoHideAsync();
}

/** @param {(error: unknown) => void} listener */
export function watchUncaughtErrors(listener) {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    usual(error, isFatal);
  });
}

export function afterLaunch() {
  hide();
}

/**
 * Colours what lies outside the app's own views.
 * @param {'light' | 'dark'} scheme
 * @param {string} background
 */
export function paintShell(scheme, background) {
  StatusBar.setBarStyle(scheme === 'dark' ? 'light-content' : 'dark-content');
  setBackgroundColorAsync(background);
}
