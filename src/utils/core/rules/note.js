import { fold } from './arabic.js';

export const MAX_NOTE_LENGTH = 200;

const VOWELS = /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const PUNCTUATION = /[!-/:-@[-`{-~«»·،؛؟٪-٭۔\u2010-\u2027\u2212\ufd3e\ufd3f]/g;
/** What the database keeps for each character of a limit. */
const MOST_STORED_PER_CHARACTER = 4;

/**
 * What is stored of a typed note. SQLite's text functions stop at a NUL.
 * @param {string} typed
 */
export const cleanNote = (typed) => typed.replaceAll('\0', '').trim();

/**
 * What is stored of a typed name or phrase.
 * @param {string} typed
 */
export const cleanLine = (typed) => cleanNote(typed).replace(/\s+/g, ' ');

/**
 * The length that a limit is held to. An emoji is one character, and vowels are free.
 * @param {string} typed
 */
export function typedLength(typed) {
  const text = cleanNote(typed);
  return Math.max([...text.replace(VOWELS, '')].length, Math.ceil([...text].length / MOST_STORED_PER_CHARACTER));
}

/**
 * Equal for the same words, whatever their vowels, spacing and punctuation.
 * @param {string} text
 */
export const wordsKey = (text) => fold(text).replace(PUNCTUATION, '').toLowerCase();
