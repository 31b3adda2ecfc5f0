import { toArabicDigits } from '../../core/rules/arabic.js';
import {
  firstAyahOf,
  isSameAyah,
  nextAyah,
  PAGE_STARTS,
  pageOf,
  parseAyahRef,
  parsePage,
  QUARTER_STARTS,
} from './quran.js';
import { wordsOf } from './words.js';

/** @typedef {import('./quran.js').AyahRef} AyahRef */
/**
 * A line of text is stored as its count of words and ayah numbers, and their width in ems without the gaps.
 * @typedef {'heading' | 'basmala' | [count: number, width: number, alignment?: 'centred']} StoredLine
 * @typedef {{ ayahs: string[], lines: string[] }} Mushaf Every ayah, and each page's stored lines as JSON.
 */
/**
 * An ayah's words are counted from 0, and its number comes after the last.
 * @typedef {{ ayah: AyahRef, index: number, text: string, isNumber: boolean }} Word
 * @typedef {{ kind: 'text', words: Word[], width: number, isCentred: boolean }} TextLine
 * @typedef {TextLine | { kind: 'heading' | 'basmala', surah: number }} Line
 */
/**
 * No ayah runs over a page's end. `from` and `to` say where one lies, in lines from the top: 2.5 is halfway along the third.
 * @typedef {{ ayah: AyahRef, text: string, from: number, to: number }} PageAyah
 * @typedef {{ line: number, quarter?: number }} Mark A hizb's quarter begins on this line, or else it has a sajda.
 * @typedef {{ number: number, lines: Line[], ayahs: PageAyah[], marks: Mark[] }} Page
 */

export const LINES_PER_PAGE = 15;

/**
 * One page of the 1405 AH Madinah print, set in our own text.
 * @type {(mushaf: Mushaf, number: number) => Page}
 */
export function pageAt(mushaf, number) {
  /** @type {Page} */
  const page = { number, lines: [], ayahs: [], marks: [] };
  let next = PAGE_STARTS[number - 1];
  /** @type {Word[]} What is left of the ayah that is being set. */
  let waiting = [];

  /** @param {number} from */
  function beginAyah(from) {
    const ayah = next;
    const text = mushaf.ayahs[firstAyahOf(ayah.surah) + ayah.ayah - 1];
    const texts = [...wordsOf(text), toArabicDigits(ayah.ayah)];
    waiting = texts.map((word, index) => ({ ayah, index, text: word, isNumber: index === texts.length - 1 }));
    page.ayahs.push({ ayah, text, from, to: from });
    const quarter = QUARTER_STARTS.findIndex((start) => isSameAyah(start, ayah)) + 1;
    if (quarter > 0) page.marks.push({ line: Math.floor(from), quarter });
    next = nextAyah(ayah);
  }

  /** @type {(line: number, at: number, count: number) => Word} */
  function setWord(line, at, count) {
    if (waiting.length === 0) beginAyah(line + at / count);
    const word = /** @type {Word} */ (waiting.shift());
    page.ayahs[page.ayahs.length - 1].to = line + (at + 1) / count;
    if (word.text.includes('۩')) page.marks.push({ line });
    return word;
  }

  /** @type {StoredLine[]} */
  const stored = JSON.parse(mushaf.lines[number - 1]);
  page.lines = stored.map((line, index) => {
    if (typeof line === 'string') return { kind: line, surah: next.surah };
    const [count, width, alignment] = line;
    const words = Array.from({ length: count }, (_, at) => setWord(index, at, count));
    return { kind: 'text', words, width, isCentred: alignment === 'centred' };
  });
  return page;
}

/** @param {TextLine} line Its words, ayah by ayah. */
export function runsOf({ words }) {
  /** @type {Word[][]} */
  const runs = [];
  words.forEach((word, at) => (at === 0 || word.index === 0 ? runs.push([word]) : runs[runs.length - 1].push(word)));
  return runs;
}

/**
 * The ayah that a link to a page means: the one that it names, if that is on the page, or else the page's first.
 * @type {(page: string, ayah?: string) => AyahRef | null}
 */
export function parsePageLink(page, ayah = '') {
  const first = parsePage(page);
  const [surah, number] = ayah.split(':');
  const { ref } = parseAyahRef(surah, number);
  return first && ref && pageOf(ref) === pageOf(first) ? ref : first;
}
