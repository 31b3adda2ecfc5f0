import { readPlainText, readSurah } from '../data/ayahs';
import { createStore } from './store';

/** @typedef {import('../data/ayahs').Encoding} Encoding */

/**
 * The one way to the Qur'an's text.
 * @param {ReturnType<typeof import('./content').createContent>} content
 */
export function createQuranText(content) {
  /** @type {Record<Encoding, (string[] | undefined)[]>} */
  const loaded = { kingFahd: [], tanzil: [] };
  const plainText = createStore(/** @type {import('../data/ayahs').PlainText | null} */ (null));
  return {
    plainText,
    async loadPlainText() {
      if (plainText.get()) return;
      await content.read('quran', async (db) => plainText.get() ?? plainText.set(await readPlainText(db)));
    },
    /** @type {(surah: number) => string[] | undefined} */
    peek: (surah) => loaded.kingFahd[surah],
    /** @type {(surah: number, encoding?: Encoding) => Promise<string[]>} */
    load: (surah, encoding = 'kingFahd') =>
      content.read('quran', async (db) => (loaded[encoding][surah] ??= await readSurah(db, surah, encoding))),
  };
}
