import { getSurah } from '../domain/quran.js';

/** @typedef {'kingFahd' | 'tanzil'} Encoding Tanzil's is for copying: other fonts draw King Fahd's tanween wrongly. */

/**
 * Reads one surah's ayahs, and throws unless they are all there.
 * @param {import('./database.js').Database} db
 * @param {number} surah
 * @param {Encoding} encoding
 */
export async function readSurah(db, surah, encoding) {
  /** @type {{ text: string }[]} */
  const rows = await db.getAllAsync('SELECT text FROM ayah WHERE encoding = ? AND surah = ? ORDER BY ayah', [
    encoding,
    surah,
  ]);
  if (rows.length !== getSurah(surah).ayahCount) throw new Error(`Surah ${surah} is not whole`);
  return rows.map((row) => row.text);
}
