/** @typedef {{ x: number, y: number, time: number, repeats: boolean }} Tap `repeats` is for a counter or a stepper. */

export const DOUBLE_TAP = { ms: 350, distance: 30 };

/**
 * Whether a tap only doubles the one before it. It was aimed at what was there then, not at what is there now.
 * @type {(before: Tap, tap: Tap) => boolean}
 */
export const isSecondOfDouble = (before, tap) =>
  !(before.repeats && tap.repeats) &&
  Math.abs(tap.time - before.time) < DOUBLE_TAP.ms &&
  Math.hypot(tap.x - before.x, tap.y - before.y) < DOUBLE_TAP.distance;
