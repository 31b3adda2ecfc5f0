import { toArabicDigits } from '../rules/arabic.js';

/** @typedef {import('../../settings/rules/settings.js').Settings['digits']} Digits */

/** The digit ٠ alone looks like a stray dot, and a ring would read as ٥. Text, such as a time, keeps its digits. */
const inArabic = (/** @type {number | string} */ number) => (number === 0 ? 'صفر' : toArabicDigits(number));

/**
 * Returns a function that gives a set of strings in the chosen digits. `n` writes a number in those digits.
 * It has one `type` tag because with `template` and `param` tags, TypeScript infers every set as `any`.
 * @type {<T>(create: (n: (number: number | string) => string, digits: Digits) => T) => (digits: Digits) => T}
 */
export const defineStrings = (create) => {
  /** @type {Partial<Record<Digits, ReturnType<typeof create>>>} */
  const made = {};
  return (digits) => (made[digits] ??= create(digits === 'arabic' ? inArabic : String, digits));
};
