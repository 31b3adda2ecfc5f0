import { isSameAyah, JUZ_STARTS, PAGE_STARTS, pageOf, SURAHS } from './quran.js';

/** @typedef {import('./quran.js').Ayah} Ayah */

/**
 * A row of the Reader. `place` is the ayah that a reader is at while the row is on top.
 * @typedef {{ key: string, place: number } & (
 *   | { kind: 'heading' | 'end', surah: number }
 *   | { kind: 'juz' | 'page', number: number }
 *   | { kind: 'ayah', ayah: Ayah }
 * )} ReaderRow
 */

/**
 * Lays out a surah as the mushaf does: a juz is marked where it begins, a page where it ends.
 * @param {Ayah[]} ayahs One whole surah.
 */
export function buildReaderRows(ayahs) {
  const { surah } = ayahs[0];
  /** @type {ReaderRow[]} */
  const rows = [{ kind: 'heading', key: 'heading', place: 1, surah }];
  let page = pageOf(ayahs[0]);

  for (const ayah of ayahs) {
    const place = ayah.ayah;
    const juz = JUZ_STARTS.findIndex((start) => isSameAyah(start, ayah)) + 1;
    if (juz > 0) rows.splice(place === 1 ? 0 : rows.length, 0, mark('juz', juz, place));
    rows.push({ kind: 'ayah', key: `ayah-${place}`, place, ayah });

    const isLast = place === ayahs.length;
    const next = isLast ? { surah: surah + 1, ayah: 1 } : { surah, ayah: place + 1 };
    if (isSameAyah(next, PAGE_STARTS[page] ?? { surah: SURAHS.length + 1, ayah: 1 })) {
      rows.push(mark('page', page, isLast ? place : place + 1));
      page += 1;
    }
  }

  rows.push({ kind: 'end', key: 'end', place: ayahs.length, surah });
  return rows;
}

/**
 * @param {'juz' | 'page'} kind
 * @param {number} number
 * @param {number} place
 * @returns {ReaderRow}
 */
const mark = (kind, number, place) => ({ kind, key: `${kind}-${number}`, place, number });

/**
 * The row to put on top for an ayah: its heading or juz mark, if it has one, or else itself.
 * @param {ReaderRow[]} rows
 * @param {number} ayah
 */
export const openingRowIndex = (rows, ayah) => rows.findIndex((row) => row.place === ayah && row.kind !== 'page');
