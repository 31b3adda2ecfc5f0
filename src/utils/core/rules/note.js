import { fold } from './arabic.js';

export const MAX_NOTE_LENGTH = 200;

const VOWELS = /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const PUNCTUATION = /[!-/:-@[-`{-~«»·،؛؟٪-٭۔\u2010-\u2027\u2212\ufd3e\ufd3f]/g;
/** What the database keeps for each character of a limit. */
const MOST_STORED_PER_CHARACTER = 4;

/**
 * A typed note as it is stored. SQLite's text functions stop at a NUL.
 * @param {string} typed
 */
export const cleanNote = (typed) => typed.replaceAll('\0', '').trim();

/**
 * A typed name or phrase as it is stored.
 * @param {string} typed
 */
export const cleanLine = (typed) => cleanNote(typed).replace(/\s+/g, ' ');

/**
 * A text's length as limits count it: an emoji is one character, and vowels do not count.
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
