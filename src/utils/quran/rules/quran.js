import outline from '../../../../content/outline.js';
import { parseWholeNumber } from '../../core/rules/arabic.js';
import { isInRange } from '../../core/rules/range.js';

/** @typedef {{ surah: number, ayah: number }} AyahRef */
/** @typedef {{ number: number, name: string, ayahCount: number, meccan: boolean }} Surah */

/** @param {number[]} pair */
const toRef = ([surah, ayah]) => ({ surah, ayah });

/** @type {Surah[]} */
export const SURAHS = outline.surahs;
export const JUZ_STARTS = outline.juzStarts.map(toRef);
/** The 240 quarters: four to a hizb, and two hizbs to a juz. */
export const QUARTER_STARTS = outline.quarterStarts.map(toRef);
export const PAGE_STARTS = outline.pageStarts.map(toRef);
export const BASMALA = outline.basmala;
export const FIRST_AYAH = { surah: 1, ayah: 1 };

const SAJDAS = outline.sajdas.map(toRef);

/** @param {number} number */
export const getSurah = (number) => SURAHS[number - 1];

/**
 * @param {AyahRef} a
 * @param {AyahRef} b
 */
const compare = (a, b) => a.surah - b.surah || a.ayah - b.ayah;

/**
 * @param {AyahRef} a
 * @param {AyahRef} b
 */
export const isSameAyah = (a, b) => compare(a, b) === 0;

/** @param {AyahRef} ref */
export const ayahId = ({ surah, ayah }) => `${surah}:${ayah}`;

/**
 * @param {AyahRef[]} starts
 * @param {AyahRef} ref
 */
function divisionOf(starts, ref) {
  const next = starts.findIndex((start) => compare(start, ref) > 0);
  return next === -1 ? starts.length : next;
}

/** @param {AyahRef} ref */
export const juzOf = (ref) => divisionOf(JUZ_STARTS, ref);

/** @param {AyahRef} ref */
export const pageOf = (ref) => divisionOf(PAGE_STARTS, ref);

/** @param {AyahRef} ref */
export const isSajda = (ref) => SAJDAS.some((sajda) => isSameAyah(sajda, ref));

/**
 * The basmala is ayah 1 of surah 1, and surah 9 has none.
 * @param {number} surah
 */
export const hasBasmalaHeading = (surah) => surah !== 1 && surah !== 9;

/**
 * Reads the two numbers of a reference as a person or a link gives them. No ayah means the first.
 * @param {string | number} surahText
 * @param {string | number} [ayahText]
 * @returns {{ ref: AyahRef, problem?: undefined }
 *   | { ref?: undefined, problem: 'surah' }
 *   | { ref?: undefined, problem: 'ayah', surah: Surah }}
 */
export function parseAyahRef(surahText, ayahText = '') {
  const surah = parseWholeNumber(String(surahText));
  if (!isInRange(surah, { min: 1, max: SURAHS.length })) return { problem: 'surah' };
  const ayah = parseWholeNumber(String(ayahText).trim() || '1');
  if (!isInRange(ayah, { min: 1, max: getSurah(surah).ayahCount })) {
    return { problem: 'ayah', surah: getSurah(surah) };
  }
  return { ref: { surah, ayah } };
}

/**
 * @param {string} pageText
 * @returns {AyahRef | null} The page's first ayah.
 */
export function parsePage(pageText) {
  const page = parseWholeNumber(pageText);
  return isInRange(page, { min: 1, max: PAGE_STARTS.length }) ? PAGE_STARTS[page - 1] : null;
}
