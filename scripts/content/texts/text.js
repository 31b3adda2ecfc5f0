import { fold } from '../../../src/utils/core/rules/arabic.js';
import { GAP } from '../../../src/utils/library/rules/markedText.js';
import { sha256 } from '../sha256.js';

export { GAP };

/**
 * Evens out spacing and removes invisible marks. It changes no letter or vowel.
 * @param {string} text
 */
export const tidy = (text) =>
  text
    .replace(/[\u200b-\u200f]/g, '')
    .split('\n')
    .map((line) =>
      line
        .replace(/\s+/g, ' ')
        .replace(/ (?=[.،؛:](?!\.))/g, '')
        .trim(),
    )
    .filter(Boolean)
    .join('\n');

/**
 * Typesetters' ((double brackets)) are quotation marks.
 * @param {string} text
 */
export function withGuillemets(text) {
  let openBrackets = 0;
  return text.replace(/\(\(?|\)+/g, (run) => {
    if (run === '((') return '«';
    if (run === '(') {
      openBrackets += 1;
      return run;
    }
    const closing = Math.min(openBrackets, run.length);
    openBrackets -= closing;
    return run.slice(0, closing) + run.slice(closing).replaceAll('))', '»');
  });
}

/**
 * A form for comparing texts that differ in vowels, hamzas, spacing or punctuation.
 * @param {string} text
 */
export const skeleton = (text) => fold(text).replace(/\P{L}/gu, '');

/**
 * A key for what its source gives none. Users' favourites store it, so it must never change, and so does not use `fold`.
 * @param {string[]} texts
 */
export const keyOf = (...texts) =>
  sha256(texts.map((text) => text.replaceAll(GAP, '').replace(/[^\u0621-\u063a\u0641-\u064a]/g, '')).join('/')).slice(
    0,
    10,
  );

/** @param {number} first @param {number} last */
export const range = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);
