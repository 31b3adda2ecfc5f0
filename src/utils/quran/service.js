import { loadOnce } from '../core/rules/loadOnce';
import { createStore } from '../core/store';
import { SURAHS } from './rules/quran';
import { firstAyahOf, readAllAyahs, readPlainText, readSurah } from './sql';

/** @typedef {import('./sql').Encoding} Encoding */

/**
 * The one way to the Qur'an's text. What has been read is kept: the whole of it is under 2 MB in each encoding.
 * @param {ReturnType<typeof import('../storage/content').createContent>} content
 */
export function createQuranText(content) {
  /** @type {Record<Encoding, (string[] | undefined)[]>} */
  const loaded = { kingFahd: [], tanzil: [] };
  const plainText = createStore(/** @type {import('./sql').PlainText | null} */ (null));
  const loadPlainText = loadOnce(() => content.read('quran', readPlainText).then(plainText.set));
  return {
    plainText,
    loadPlainText,
    /** @type {(surah: number) => string[] | undefined} */
    peek: (surah) => loaded.kingFahd[surah],
    /** @type {(surah: number, encoding?: Encoding) => Promise<string[]>} */
    load: (surah, encoding = 'kingFahd') =>
      content.read('quran', async (db) => (loaded[encoding][surah] ??= await readSurah(db, surah, encoding))),
    loadAll: loadOnce(async () => {
      const ayahs = await content.read('quran', readAllAyahs);
      for (const { number } of SURAHS) {
        loaded.kingFahd[number] ??= ayahs.slice(firstAyahOf(number), firstAyahOf(number + 1));
      }
      await loadPlainText();
    }),
  };
}
