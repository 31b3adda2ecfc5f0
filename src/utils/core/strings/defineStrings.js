import { toArabicDigits } from '../rules/arabic.js';

/** @typedef {import('../../settings/rules/settings.js').Settings['digits']} Digits */

/**
 * Returns a function that gives a set of strings in the chosen digits.
 * @template T
 * @param {(n: (number: number | string) => string, digits: Digits) => T} create `n` writes a number in those digits.
 * @returns {(digits: Digits) => T}
 */
export function defineStrings(create) {
  /** @type {Partial<Record<Digits, T>>} */
  const made = {};
  return (digits) => (made[digits] ??= create(digits === 'arabic' ? toArabicDigits : String, digits));
}
