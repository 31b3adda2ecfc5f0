import { keepPreviousData } from '@tanstack/react-query';
import { useContent, useData } from '../core/hooks/queries';
import { loadSummaries } from '../library/hooks/summaries';
import { ayahId } from '../quran/rules/quran';
import { readChosenAyahs } from '../quran/sql';
import { soleWordOf } from './rules/roots';
import { findRoots, readAyahStudy, readRootsAt } from './sql';

/** @typedef {import('../quran/rules/quran').AyahRef} AyahRef */

/** @param {AyahRef} ref */
export const useAyahStudy = ({ surah, ayah }) => useContent('ayah study', 'study', readAyahStudy, { surah, ayah });

/** @type {(ref: AyahRef, word: number) => import('../core/hooks/queries').Query<import('./sql').Root[] | null>} */
export const useRootsAt = ({ surah, ayah }, word) =>
  useContent('roots at', 'study', readRootsAt, { surah, ayah, word });

/** @param {string} text What is being typed, which gives null unless it is one word. The last roots stay until the next have come. */
export function useRootsOf(text) {
  const word = soleWordOf(text);
  const { data } = useData(
    ['roots of', word],
    [],
    ({ content }) => content.read('study', (db) => findRoots(db, word)),
    {
      enabled: word.length > 1,
      placeholderData: keepPreviousData,
    },
  );
  return word.length > 1 ? (data ?? []) : null;
}

/** @param {string} text A root, or a word that has it. The root comes with the text of each of its ayahs, by id. */
export const useRoot = (text) =>
  useData(['root', text], [], async ({ content }) => {
    const [root] = await content.read('study', (db) => findRoots(db, soleWordOf(text)));
    return root ? { ...root, texts: await content.read('quran', (db) => readChosenAyahs(db, root.ayahs)) } : null;
  });

/** @param {AyahRef} ref */
export const useQuoting = (ref) =>
  useData(['quoting', ayahId(ref)], ['library'], async ({ content }) => {
    const { quoting } = await content.read('study', (db) => readAyahStudy(db, ref));
    const manners = Object.fromEntries(quoting.map(({ id, manner }) => [id, manner]));
    const items = await loadSummaries(content, Object.keys(manners));
    return items.map((item) => ({ ...item, manner: manners[item.id] }));
  });
