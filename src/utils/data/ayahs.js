import { getSurah, TEXT_VERSION } from '../domain/quran.js';

/**
 * Reads one surah, and throws unless it is whole and from the edition that this app was built with.
 * @param {import('./database.js').Database} db
 * @param {number} surah
 */
export async function readSurah(db, surah) {
  /** @type {import('../domain/quran.js').Ayah[]} */
  const ayahs = await db.getAllAsync(
    `SELECT surah, ayah, text, copy_text AS copyText FROM ayah
     WHERE surah = ? AND (SELECT version FROM edition) = ? ORDER BY ayah`,
    [surah, TEXT_VERSION],
  );
  if (ayahs.length !== getSurah(surah).ayahCount) {
    throw new Error(`Surah ${surah} is not whole in edition ${TEXT_VERSION}`);
  }
  return ayahs;
}
