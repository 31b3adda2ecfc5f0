import { usePanGesture } from 'react-native-gesture-handler';

/** A finger that has gone this far is no longer tapping. */
export const SLOP = 10;
// This is meant to be a prop of the detector, but gesture-handler 3.3 forgets it there and nothing can scroll.
const SCROLLS_IN_BROWSER = { touchAction: 'pan-y' };

/** @type {typeof usePanGesture} A sideways swipe, which leaves scrolling alone. */
export const useSwipe = (config) =>
  usePanGesture({ ...SCROLLS_IN_BROWSER, activeOffsetX: [-SLOP, SLOP], failOffsetY: [-SLOP, SLOP], ...config });
