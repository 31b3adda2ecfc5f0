import { loadOnce } from '../core/rules/loadOnce';
import { createStore } from '../core/store';
import { readMushaf, readPlainText, readSurah } from './sql';

/** @typedef {import('./sql').Encoding} Encoding */

/**
 * The one way to the Qur'an's text.
 * @param {ReturnType<typeof import('../storage/content').createContent>} content
 * @param {import('@tanstack/react-query').QueryClient} queries
 */
export function createQuranText(content, queries) {
  const plainText = createStore(/** @type {import('./sql').PlainText | null} */ (null));
  /** A surah is kept once it is read: the whole text is under 2 MB in each encoding. */
  const surahQuery = (/** @type {number} */ surah, /** @type {Encoding} */ encoding = 'kingFahd') => ({
    queryKey: ['surah', surah, encoding],
    queryFn: () => content.read('quran', (db) => readSurah(db, surah, encoding)),
    gcTime: Infinity,
  });
  const mushafQuery = { queryKey: ['mushaf'], queryFn: () => content.read('quran', readMushaf), gcTime: Infinity };
  return {
    plainText,
    loadPlainText: loadOnce(() => content.read('quran', readPlainText).then(plainText.set)),
    surahQuery,
    mushafQuery,
    /** @param {number | 'pages' | undefined} wanted A surah's number, the pages, or nothing. */
    async readAhead(wanted) {
      if (wanted === 'pages') await queries.prefetchQuery(mushafQuery);
      else if (wanted) await queries.prefetchQuery(surahQuery(wanted));
    },
    /** @type {(surah: number, encoding?: Encoding) => Promise<string[]>} */
    load: (surah, encoding) => queries.fetchQuery(surahQuery(surah, encoding)),
  };
}
