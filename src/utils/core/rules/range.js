/** @typedef {{ min: number, max: number, step?: number }} Range */

/**
 * @param {unknown} value
 * @param {Range} range
 * @returns {value is number}
 */
export const isInRange = (value, { min, max, step = 1 }) =>
  typeof value === 'number' && value >= min && value <= max && (value - min) % step === 0;
