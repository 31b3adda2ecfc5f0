import { readSurah } from '../data/ayahs';

/** @typedef {import('../data/ayahs').Encoding} Encoding */

/**
 * The one way to the Qur'an's text.
 * @param {ReturnType<typeof import('./content').createContent>} content
 */
export function createQuranText(content) {
  /** @type {Record<Encoding, (string[] | undefined)[]>} */
  const loaded = { kingFahd: [], tanzil: [] };
  return {
    /** @type {(surah: number) => string[] | undefined} */
    peek: (surah) => loaded.kingFahd[surah],
    /** @type {(surah: number, encoding?: Encoding) => Promise<string[]>} */
    load: (surah, encoding = 'kingFahd') =>
      content.read('quran', async (db) => (loaded[encoding][surah] ??= await readSurah(db, surah, encoding))),
  };
}
