/** @typedef {{ x: number, y: number, time: number, repeats: boolean }} Tap `repeats` is for a counter or a stepper. */

export const DOUBLE_TAP = { ms: 350, distance: 30 };

/**
 * Whether a tap only doubles the one before it. Such a tap was aimed at the old screen, so the new one must not take it.
 * @type {(before: Tap, tap: Tap) => boolean}
 */
export const isSecondOfDouble = (before, tap) =>
  !(before.repeats && tap.repeats) &&
  Math.abs(tap.time - before.time) < DOUBLE_TAP.ms &&
  Math.hypot(tap.x - before.x, tap.y - before.y) < DOUBLE_TAP.distance;
