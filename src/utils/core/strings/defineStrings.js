import { toArabicDigits } from '../rules/arabic.js';

/** @typedef {import('../../settings/rules/settings.js').Settings['digits']} Digits */

/** The digit ٠ alone looks like a stray dot, and a ring would read as ٥. Text, such as a time, keeps its digits. */
const inArabic = (/** @type {number | string} */ number) => (number === 0 ? 'صفر' : toArabicDigits(number));

/**
 * Returns a function that gives a set of strings in the chosen digits.
 * @template T
 * @param {(n: (number: number | string) => string, digits: Digits) => T} create `n` writes a number in those digits.
 * @returns {(digits: Digits) => T}
 */
export function defineStrings(create) {
  /** @type {Partial<Record<Digits, T>>} */
  const made = {};
  return (digits) => (made[digits] ??= create(digits === 'arabic' ? inArabic : String, digits));
}
