import { fold, parseWholeNumber } from '../../core/rules/arabic.js';
import { parseDestination } from './destinations.js';
import { keyOf, spell, splitWords } from './words.js';

/** @typedef {import('./destinations.js').Destination} Destination */

/** The longest ayah, pasted with all its marks, fits. */
export const MAX_QUERY_LENGTH = 1500;

/**
 * @typedef {object} TypedWord
 * @property {string} spelling Its letters, as typed.
 * @property {string} key
 * @property {string} shortKey The key without the small alefs of a pasted word.
 */

/**
 * With no Arabic word, its text can still name a sermon or a video.
 * @typedef {{ kind: 'words', words: TypedWord[], text: string, places: Destination[] }
 *   | { kind: 'noWords', text: string, places: Destination[] }
 *   | { kind: 'reference', ref: import('../../quran/rules/quran.js').AyahRef, places: Destination[] }
 *   | { kind: 'places', places: Destination[] }
 *   | { kind: 'outOfRange', problem: import('./destinations.js').OutOfRange }
 *   | { kind: 'empty' | 'tooLong' }} Query `places` are offered above whatever is found.
 */

/**
 * @param {string} text
 * @returns {Query}
 */
export function parseQuery(text) {
  if (text.length > MAX_QUERY_LENGTH) return { kind: 'tooLong' };
  const folded = fold(text);
  if (folded === '') return { kind: 'empty' };
  const { places, problem } = parseDestination(text);
  if (problem) return { kind: 'outOfRange', problem };
  // A numbered place has no words worth searching for, but a number alone may be in a title.
  if (places.length > 0 && /[\d٠-٩۰-۹]/.test(folded) && parseWholeNumber(text) === null) {
    const [first, ...others] = places;
    const isOneAyah = first.type === 'ayah' && first.last === first.start.ayah;
    return isOneAyah ? { kind: 'reference', ref: first.start, places: others } : { kind: 'places', places };
  }

  // An ayah as this app shares it, with its reference after it.
  const shared = /^\s*﴿([^﴾]+)﴾\s*\[[^\]]*\]\s*$/.exec(text)?.[1];
  const words = splitWords(shared ?? text).map((word) => {
    const spelling = spell(word);
    return { spelling, key: keyOf(spelling), shortKey: keyOf(word) };
  });
  if (words.length === 0) return { kind: 'noWords', text, places };
  // One ligature, such as ﷺ, can stand for a whole sentence.
  if (words.reduce((length, { key }) => length + key.length, 0) > MAX_QUERY_LENGTH) return { kind: 'tooLong' };
  return { kind: 'words', words, text, places };
}

/** @type {(query: Query) => query is Extract<Query, { kind: 'words' | 'noWords' | 'reference' }>} */
export const isSearchable = (query) => query.kind === 'words' || query.kind === 'noWords' || query.kind === 'reference';
