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
