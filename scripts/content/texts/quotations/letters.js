import { fold } from '../../../../src/utils/core/rules/arabic.js';

/**
 * @typedef {object} Letter
 * @property {string} key The same for every way to write it.
 * @property {string} vowel Empty where none is written.
 * @property {boolean} isDoubled
 * @property {string} hamza `above` or `below` an alef, or empty.
 */

/** A letter, a small alef or a hamza with no seat, and then its marks. */
const LETTER = /(?:[وى]?\u0670|\p{Lo}|\u0640(?=\p{M}*\u0654))(?:(?!\u0670)\p{M})*/gu;

/** @type {[string, RegExp][]} The King Fahd encoding has its own tanween and sukun. */
const VOWELS = [
  ['an', /[\u064b\u0657]|\u064e.*\u06e2/],
  ['un', /[\u064c\u065e]|\u064f.*\u06e2/],
  ['in', /[\u064d\u0656]|\u0650.*[\u06e2\u06ed]/],
  ['a', /\u064e/],
  ['u', /\u064f/],
  ['i', /\u0650/],
  ['none', /[\u0652\u06e1]/],
];

/** @param {string} written A letter with its marks. */
function keyOf(written) {
  if (written.includes('\u0670')) return 'ا';
  const [base] = fold(written);
  // A hamza is one letter on any seat but alef, where printers often leave it out.
  return base !== 'ا' && /[\u0654\u0655]/.test(written) ? 'ء' : base;
}

/** @param {string} written */
function hamzaOn(written) {
  if (!written.startsWith('ا')) return '';
  if (written.includes('\u0654')) return 'above';
  return written.includes('\u0655') ? 'below' : '';
}

/**
 * A text's letters, with a small alef written out.
 * @param {string} text
 * @returns {Letter[]}
 */
export function lettersOf(text) {
  const evened = text
    // Some typists put the marks of lam after the alef that is joined to it.
    .replace(/لا([\u064b-\u0651]+)/g, 'ل$1ا')
    .normalize('NFD')
    .replace(/ى\u0670(?!\p{M}*\p{Lo})/gu, 'ى');
  return (evened.match(LETTER) ?? []).map((written) => ({
    key: keyOf(written),
    vowel: VOWELS.find(([, marks]) => marks.test(written))?.[0] ?? '',
    isDoubled: written.includes('\u0651'),
    hamza: hamzaOn(written),
  }));
}

/** @param {Letter[]} letters */
export const spellingOf = (letters) => letters.map(({ key }) => key).join('');

/**
 * @param {Letter} book
 * @param {Letter} mushaf
 * @param {{ isMergedInto: boolean, isLast: boolean }} place
 */
function contradicts(book, mushaf, { isMergedInto, isLast }) {
  if (book.hamza && mushaf.hamza && book.hamza !== mushaf.hamza) return true;
  if (!isMergedInto && book.isDoubled !== mushaf.isDoubled && (book.isDoubled || book.vowel)) return true;
  // Stopping takes a last vowel away, and going on can add one.
  if (isLast && [book.vowel, mushaf.vowel].includes('none')) return false;
  return Boolean(book.vowel && mushaf.vowel && book.vowel !== mushaf.vowel);
}

/**
 * Whether a word that has the mushaf's letters is read as the mushaf's is. Other readings of the Qur'an often differ
 * only in a vowel, and a book that quotes one is making a point of it.
 * @param {Letter[]} book
 * @param {Letter[]} mushaf
 * @param {boolean} endsQuotation
 */
export function isReadAlike(book, mushaf, endsQuotation) {
  // The two spellings differ in silent letters, so the letters are paired: as many as can be, and then agreeing ones.
  const [PAIR, CONTRADICTION] = [100, 1];
  let row = Array(mushaf.length + 1).fill(0);
  book.forEach((letter, at) => {
    const next = [0];
    mushaf.forEach((other, to) => {
      // The mushaf doubles a letter that the one before it merges into, as in وَجَدتُّم. Everyday spelling does not.
      const isMergedInto = to === 0 || (/[دط]/.test(mushaf[to - 1].key) && !mushaf[to - 1].vowel);
      const place = { isMergedInto, isLast: endsQuotation && at === book.length - 1 };
      const isPair = letter.key === other.key || [letter, other].every(({ key, hamza }) => hamza || key === 'ء');
      const paired = isPair ? row[to] + PAIR - (contradicts(letter, other, place) ? CONTRADICTION : 0) : 0;
      next.push(Math.max(paired, row[to + 1], next[to]));
    });
    row = next;
  });
  return row[mushaf.length] % PAIR === 0;
}
