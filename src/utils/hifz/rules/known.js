import { compareAyahs, getSurah, JUZ_STARTS, nextAyah, PAGE_STARTS, pageOf, SURAHS } from '../../quran/rules/quran.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {{ from: AyahRef, to: AyahRef }} AyahRange Both ends are in it. */
/** @typedef {string} Known A digit for each ayah of a page, in order: 1 if it is memorized, or else 0. */
/** @typedef {Map<number, Known>} KnownPages */

export const LAST_PAGE = PAGE_STARTS.length;
const END = { surah: SURAHS.length + 1, ayah: 1 };

/** @type {(starts: AyahRef[], first: number, last: number) => AyahRange} */
function rangeOf(starts, first, last) {
  const { surah, ayah } = starts[last] ?? END;
  return { from: starts[first - 1], to: ayah > 1 ? { surah, ayah: ayah - 1 } : surahRange(surah - 1).to };
}

/** @type {(first: number, last?: number) => AyahRange} */
export const surahRange = (first, last = first) => ({
  from: { surah: first, ayah: 1 },
  to: { surah: last, ayah: getSurah(last).ayahCount },
});
/** @type {(first: number, last?: number) => AyahRange} */
export const pageRange = (first, last = first) => rangeOf(PAGE_STARTS, first, last);
/** @type {(first: number, last?: number) => AyahRange} */
export const juzRange = (first, last = first) => rangeOf(JUZ_STARTS, first, last);

/** @type {(first: number, last: number) => number[]} */
export const numbersFrom = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** @param {AyahRange} range */
export const pagesOf = ({ from, to }) => numbersFrom(pageOf(from), pageOf(to));

/** @param {number} page */
export function ayahsOn(page) {
  const [ayahs, end] = [/** @type {AyahRef[]} */ ([]), PAGE_STARTS[page] ?? END];
  for (let ayah = PAGE_STARTS[page - 1]; compareAyahs(ayah, end) < 0; ayah = nextAyah(ayah)) ayahs.push(ayah);
  return ayahs;
}

/** @type {(range: AyahRange, ayah: AyahRef) => boolean} */
export const holds = ({ from, to }, ayah) => compareAyahs(from, ayah) <= 0 && compareAyahs(ayah, to) <= 0;

/** @type {(page: number, known: Known | undefined, range: AyahRange, isKnown: boolean) => Known} */
export const withRange = (page, known, range, isKnown) =>
  ayahsOn(page)
    .map((ayah, index) => (holds(range, ayah) ? Number(isKnown) : (known?.[index] ?? 0)))
    .join('');

/** @type {(page: number, known: Known | undefined) => AyahRef[]} */
export const knownAyahsOn = (page, known) => ayahsOn(page).filter((_, index) => known?.[index] === '1');

/** @type {(page: number, known: Known | undefined, range: AyahRange) => boolean} Of the range's part on this page. */
export const knowsAll = (page, known, range) => withRange(page, known, range, true) === known;

/** @param {{ page: number, known: Known }[]} records */
export const knownPagesOf = (records) => new Map(records.map(({ page, known }) => [page, known]));

/** @type {(pages: KnownPages, range: AyahRange, isKnown: boolean) => KnownPages} */
export function withMark(pages, range, isKnown) {
  const next = new Map(pages);
  for (const page of pagesOf(range)) next.set(page, withRange(page, pages.get(page), range, isKnown));
  return next;
}

/** @type {(pages: KnownPages, range: AyahRange) => boolean | 'mixed'} As a checkbox says it. */
export function knows(pages, range) {
  const digits = pagesOf(range).flatMap((page) =>
    ayahsOn(page).flatMap((ayah, index) => (holds(range, ayah) ? (pages.get(page)?.[index] ?? '0') : [])),
  );
  return digits.includes('1') && (digits.includes('0') ? 'mixed' : true);
}

/** @param {{ known: Known }[]} records In whole pages, with each part of a page counted by its ayahs. */
export const pagesKnown = (records) =>
  Math.floor(records.reduce((sum, { known }) => sum + known.replaceAll('0', '').length / known.length, 0));
