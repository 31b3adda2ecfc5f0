import { fold } from '../../core/rules/arabic.js';

export const LETTERS = 'ء-غف-يٱکیےہھۃە';
/** What may sit inside a word without being a letter: vowels, Qur'anic marks, tatweel and invisible marks. */
export const MARKS =
  '\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06dc\u06df-\u06e8\u06ea-\u06ed\u08d3-\u08ff\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff';

const WORD = new RegExp(`[${LETTERS}][${LETTERS}${MARKS}]*`, 'g');
const MARK = new RegExp(`[${MARKS}]`, 'g');
const DAGGER_ON_LAST_LETTER = new RegExp(`([ىیي])\u0670(?![${MARKS}]*[${LETTERS}])`, 'g');

/**
 * A text's Arabic words, with their marks. Digits, punctuation and other scripts only separate them.
 * @param {string} text
 * @returns {string[]}
 */
export const splitWords = (text) => text.normalize('NFKC').match(WORD) ?? [];

/**
 * What an index files a word under.
 * @param {string} word
 */
export const keyOf = (word) => fold(word.replace(MARK, ''));

/**
 * A word's letters, with Uthmani's small alef written out: ٱلصَّلَوٰة gives ٱلصلاة. It is as long as its key.
 * @param {string} word
 */
export const spell = (word) =>
  word
    .replace(DAGGER_ON_LAST_LETTER, '$1')
    .replace(/[وىی]?\u0670/g, 'ا')
    .replace(MARK, '');
