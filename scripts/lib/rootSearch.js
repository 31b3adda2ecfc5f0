import { ayahId } from '../../src/utils/quran/rules/quran.js';
import { quranStrings } from '../../src/utils/quran/strings.js';
import { soleWordOf } from '../../src/utils/study/rules/roots.js';
import { findRoots } from '../../src/utils/study/sql.js';
import { openContent } from './searchContent.js';

/** @type {ReturnType<typeof openContent> | undefined} */
let db;

/** @param {string} text A root, or a word, whose likeliest root is taken. Its ayahs are one group, in the mushaf's order. */
export async function findByRoot(text) {
  const roots = await findRoots((db ??= openContent('study')), soleWordOf(text));
  const { reference } = quranStrings('arabic');
  return roots.slice(0, 1).map(({ ayahs }) => ({
    list: async () => ayahs.map((ref) => ({ type: 'ayah', id: ayahId(ref), title: reference(ref) })),
  }));
}
