import { getSurah, isSameAyah, JUZ_STARTS, pageOf } from './quran.js';

/**
 * `place` is the ayah that a reader is at while the row is on top.
 * @typedef {{ kind: 'juz' | 'heading' | 'ayah' | 'page' | 'end', number: number, place: number }} ReaderRow
 */

/**
 * Lays out a surah as the mushaf does: a juz is marked where it begins, a page where it ends.
 * @param {number} surah
 */
export function buildReaderRows(surah) {
  const { ayahCount } = getSurah(surah);
  /** @type {ReaderRow[]} */
  const rows = [];
  let page = pageOf({ surah, ayah: 1 });
  for (let ayah = 1; ayah <= ayahCount; ayah += 1) {
    const juz = JUZ_STARTS.findIndex((start) => isSameAyah(start, { surah, ayah })) + 1;
    if (juz > 0) rows.push({ kind: 'juz', number: juz, place: ayah });
    if (ayah === 1) rows.push({ kind: 'heading', number: surah, place: ayah });
    rows.push({ kind: 'ayah', number: ayah, place: ayah });

    const next = ayah < ayahCount ? { surah, ayah: ayah + 1 } : { surah: surah + 1, ayah: 1 };
    if (!getSurah(next.surah) || pageOf(next) > page) {
      rows.push({ kind: 'page', number: page, place: Math.min(ayah + 1, ayahCount) });
      page += 1;
    }
  }
  rows.push({ kind: 'end', number: surah, place: ayahCount });
  return rows;
}

/**
 * The row to put on top for an ayah: its heading or juz mark, if it has one, or else itself.
 * @param {ReaderRow[]} rows
 * @param {number} ayah
 */
export const openingRowIndex = (rows, ayah) => rows.findIndex((row) => row.place === ayah && row.kind !== 'page');

/**
 * The rows around a run of them, as far as the nearest on each side that can take the focus.
 * @param {ReaderRow[]} rows
 * @param {number} first
 * @param {number} last
 */
export function rowsBeside(rows, first, last) {
  /** @type {(index: number, step: number) => number[]} */
  function walk(index, step) {
    if (!rows[index]) return [];
    return rows[index].kind === 'ayah' ? [index] : [index, ...walk(index + step, step)];
  }
  return [...walk(first - 1, -1), ...walk(last + 1, 1)];
}

/** A letter's width in the King Fahd font, with its marks, as a share of the font size. */
const WIDTH_PER_CHARACTER = 0.2;

/**
 * The mean number of lines in the ayahs that fill a page, from one on. The list draws as many rows as this
 * says will fit, and shaping Qur'an text is most of what opening a surah costs.
 * @param {string[]} ayahs
 * @param {number} ayah
 * @param {{ ems: number, lines: number }} page Its width as a multiple of the font size, and its height.
 */
export function meanLines(ayahs, ayah, page) {
  let lines = 0;
  let count = 0;
  for (const text of ayahs.slice(ayah - 1)) {
    lines += Math.ceil((text.length * WIDTH_PER_CHARACTER) / page.ems);
    count += 1;
    if (lines >= page.lines) break;
  }
  return Math.min(lines, page.lines) / count;
}
