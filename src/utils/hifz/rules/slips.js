import { wordsOf } from '../../quran/rules/words.js';

/**
 * `word` counts from 1 in `wordsOf`, so it is the page model's `index + 1`. It is WHOLE_AYAH for the ayah itself.
 * @typedef {import('../../quran/rules/quran.js').AyahRef & { word: number }} Slip
 */

export const WHOLE_AYAH = 0;

/** The days until a slip is asked again, after each right answer in a row. One more retires it. */
export const SLIP_INTERVALS = [1, 3, 7, 14, 30];
/** Reciting its page well counts as this many right answers, so two such recitals retire a slip. */
export const RECITAL_WORTH = 3;

/**
 * A slip's word, from a word that is counted from 1 in `text.split(' ')`. They differ in eight ayahs.
 * @type {(text: string, spacedWord: number) => number}
 */
export const toSlipWord = (text, spacedWord) =>
  spacedWord === WHOLE_AYAH ? WHOLE_AYAH : wordsOf(text.split(' ', spacedWord - 1).join(' ')).length + 1;

/** @type {(text: string, word: number) => number} The reverse of `toSlipWord`. */
export const toSpacedWord = (text, word) => text.split(' ').filter((_, at) => toSlipWord(text, at + 1) <= word).length;
