import { shieldSpot } from '../platform/tapShield';
import { isSecondOfDouble } from './rules/doubleTap';

/** @type {import('./rules/doubleTap').Tap | undefined} */
let lastTap;

/**
 * Every control asks this before it acts, so that a double tap is one action whatever the first tap brought up.
 * @param {import('react-native').GestureResponderEvent | undefined} event
 * @param {boolean} [repeats] The control is a counter or a stepper, which takes every tap.
 */
export function takeTap(event, repeats = false) {
  const touch = event?.nativeEvent?.changedTouches?.[0] ?? event?.nativeEvent;
  // A press by key or screen reader has no position, and is never half of a double tap.
  if (!event || !(touch?.pageX || touch?.pageY)) return true;
  // The finger's own time, since drawing what the first tap opened can hold up the second.
  const tap = { x: touch.pageX, y: touch.pageY, time: touch.timestamp ?? event.timeStamp, repeats };
  if (lastTap && isSecondOfDouble(lastTap, tap)) return false;
  lastTap = tap;
  // After the tap's own action, which it must not hold up.
  if (!repeats) queueMicrotask(() => shieldSpot(tap));
  return true;
}
