// A book's text is stored as its own words. What is known about parts of it is stored beside it, as marks.
import { spell, splitWords } from '../../search/rules/words.js';

/** @typedef {{ surah: number, first: number, last: number }} Span A run of ayahs. */

/**
 * Words that equal the mushaf's, and are drawn from it.
 * @typedef {object} Verified
 * @property {'quran'} kind
 * @property {Span[]} places Several, where the mushaf has the same words in each and the book does not say which.
 * @property {string} shown In the King Fahd encoding, with its ayah numbers.
 * @property {string} [copied] In Tanzil's, where the text's own words are not fit to copy.
 */

/** @typedef {{ kind: 'differs', places: Span[] }} Differing A quotation that is only like the ayahs at its place. */
/** @typedef {{ kind: 'saying' }} Saying A hadith's reported words, without its chain of narrators. */
/** @typedef {{ start: number, end: number }} Extent As for `slice`. It takes in a quotation's brackets. */
/** @typedef {(Verified | Differing) & Extent} Quotation It never crosses a paragraph or another quotation. */
/** @typedef {{ kind: 'match', isCurrent: boolean } & Extent} Match Words that were searched for. It is never stored. */
/** @typedef {Quotation | (Saying & Extent) | Match} Mark */
/** @typedef {{ title?: Mark[], lead?: Mark[], body?: Mark[] }} ItemMarks */
/** @typedef {{ text: string, marks: Mark[] }} MarkedText */

/** Stands where a source has a glyph of unknown meaning. */
export const GAP = '[رمز تعذّر عرضه]';

/** @type {(marks: Mark[], by: number) => Mark[]} */
const shifted = (marks, by) => marks.map((mark) => ({ ...mark, start: mark.start + by, end: mark.end + by }));

/** @type {(whole: MarkedText, from: number, to: number) => MarkedText} */
export const sliceMarked = ({ text, marks }, from, to) => ({
  text: text.slice(from, to),
  marks: shifted(
    marks.filter(({ start, end }) => end > from && start < to),
    -from,
  ),
});

/** @type {(text: string, marks?: Mark[]) => MarkedText[]} */
export const paragraphsOf = (text, marks = []) =>
  [...text.matchAll(/.*\S.*/g)].map(({ index, 0: { length } }) => sliceMarked({ text, marks }, index, index + length));

/** @type {(texts: MarkedText[], separator: string) => MarkedText} */
export const joinMarked = (texts, separator) =>
  texts.reduce((whole, { text, marks }) => ({
    text: whole.text + separator + text,
    marks: [...whole.marks, ...shifted(marks, whole.text.length + separator.length)],
  }));

/**
 * Cuts a text into the pieces that are drawn alike. A quotation is one piece, also inside a saying.
 * @type {(text: string, marks?: Mark[]) => { text: string, start: number, quotation?: Quotation, isSaying: boolean }[]}
 */
export function piecesOf(text, marks = []) {
  const quotations = marks.filter((mark) => mark.kind === 'quran' || mark.kind === 'differs');
  const cuts = [...new Set([0, text.length, ...marks.flatMap(({ start, end }) => [start, end])])]
    .filter((cut) => cut >= 0 && cut <= text.length && !quotations.some(({ start, end }) => start < cut && cut < end))
    .sort((a, b) => a - b);
  return cuts.slice(0, -1).map((cut, index) => ({
    text: text.slice(cut, cuts[index + 1]),
    start: cut,
    quotation: quotations.find(({ start }) => start === cut),
    isSaying: marks.some(({ kind, start, end }) => kind === 'saying' && start <= cut && cut < end),
  }));
}

/** @type {(text: string, marks?: Mark[]) => string} */
export const copyOf = (text, marks) =>
  piecesOf(text, marks)
    .map(({ text: words, quotation }) =>
      quotation?.kind === 'quran' && quotation.copied ? `﴿${quotation.copied}﴾` : words,
    )
    .join('');

/** @param {string} words Qur'an, whose Uthmani marks a screen reader would garble. */
export const spokenQuran = (words) => splitWords(words).map(spell).join(' ').replaceAll('ٱ', 'ا');

/** @type {(span: Span) => import('../../quran/rules/quran.js').AyahRef[]} */
export const ayahsIn = ({ surah, first, last }) =>
  Array.from({ length: last - first + 1 }, (_, index) => ({ surah, ayah: first + index }));
