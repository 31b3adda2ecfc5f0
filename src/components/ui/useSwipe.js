import { useEffect, useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { keepTouchesWhile } from '../../utils/platform/tapShield';

/** A finger that has gone this far is no longer tapping. */
export const SLOP = 10;
// This is meant to be a prop of the detector, but gesture-handler 3.3 forgets it there and nothing can scroll.
const SCROLLS_IN_BROWSER = { touchAction: 'pan-y' };

/** @param {Parameters<typeof usePanGesture>[0] & {}} config A sideways swipe, which leaves scrolling alone. */
export function useSwipe(config) {
  const isActive = useRef(false);
  useEffect(() => keepTouchesWhile(() => isActive.current), []);
  return usePanGesture({
    ...SCROLLS_IN_BROWSER,
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    ...config,
    onActivate(event) {
      isActive.current = true;
      config.onActivate?.(event);
    },
    onFinalize() {
      isActive.current = false;
    },
  });
}
