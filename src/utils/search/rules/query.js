import { fold } from '../../core/rules/arabic.js';
import { parseAyahRef, SURAHS } from '../../quran/rules/quran.js';
import { keyOf, spell, splitWords } from './words.js';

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
 * @typedef {{ kind: 'words', words: TypedWord[], text: string, surah?: number }
 *   | { kind: 'noWords', text: string }
 *   | { kind: 'reference', ref: import('../../quran/rules/quran.js').AyahRef }
 *   | { kind: 'noSuchAyah', surah: import('../../quran/rules/quran.js').Surah }
 *   | { kind: 'empty' | 'tooLong' | 'noSuchSurah' }} Query
 */

const BY_NUMBERS = /^[([]?([\d٠-٩۰-۹]+)[:/.,،٫-]([\d٠-٩۰-۹]+)[)\]]?$/;
const BY_NAME = /^[([]?([ء-ي]+?)[:،,]?(?:الايه|ايه)?([\d٠-٩۰-۹]+)[)\]]?$/;

const SURAH_NUMBERS = new Map(SURAHS.map(({ name, number }) => [fold(name), number]));

/** @param {string} folded */
const surahNamed = (folded) => SURAH_NUMBERS.get(folded.replace(/^سوره/, ''));

/**
 * @param {string} folded
 * @returns {Query | undefined}
 */
function parseReference(folded) {
  const [, name, ayah] = BY_NUMBERS.exec(folded) ?? BY_NAME.exec(folded) ?? [];
  const surah = name && (BY_NUMBERS.test(folded) ? name : surahNamed(name));
  if (!surah) return undefined;
  const parsed = parseAyahRef(surah, ayah);
  if (parsed.ref) return { kind: 'reference', ref: parsed.ref };
  return parsed.problem === 'ayah' ? { kind: 'noSuchAyah', surah: parsed.surah } : { kind: 'noSuchSurah' };
}

/**
 * @param {string} text
 * @returns {Query}
 */
export function parseQuery(text) {
  if (text.length > MAX_QUERY_LENGTH) return { kind: 'tooLong' };
  const folded = fold(text);
  if (folded === '') return { kind: 'empty' };
  const reference = parseReference(folded);
  if (reference) return reference;

  // An ayah as this app shares it, with its reference after it.
  const shared = /^\s*﴿([^﴾]+)﴾\s*\[[^\]]*\]\s*$/.exec(text)?.[1];
  const words = splitWords(shared ?? text).map((word) => {
    const spelling = spell(word);
    return { spelling, key: keyOf(spelling), shortKey: keyOf(word) };
  });
  if (words.length === 0) return { kind: 'noWords', text };
  // One ligature, such as ﷺ, can stand for a whole sentence.
  if (words.reduce((length, { key }) => length + key.length, 0) > MAX_QUERY_LENGTH) return { kind: 'tooLong' };
  return { kind: 'words', words, text, surah: surahNamed(folded) };
}

/** @type {(query: Query) => query is Extract<Query, { kind: 'words' | 'noWords' | 'reference' }>} */
export const isSearchable = (query) => query.kind === 'words' || query.kind === 'noWords' || query.kind === 'reference';
