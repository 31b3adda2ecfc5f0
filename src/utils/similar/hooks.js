import { useData } from '../core/hooks/queries';
import { readerParams } from '../quran/hooks';
import { ayahId } from '../quran/rules/quran';
import { readChosenAyahs } from '../quran/sql';
import { likestFirst } from './rules/comparison';
import { readLookAlikes } from './sql';

/** @typedef {import('../quran/rules/quran').AyahRef} AyahRef */

/** @type {(enabled?: boolean) => import('../core/hooks/queries').Query<import('./sql').LookAlikes | null>} */
export const useAllLookAlikes = (enabled = true) =>
  useData(['look-alikes'], ['study'], ({ content }) => content.read('study', readLookAlikes), { enabled });

/**
 * Those of some ayahs that have look-alikes, and none until the list has come. One read serves every page.
 * Each opens with `['Similar', readerParams(ref)]`.
 * @param {AyahRef[]} refs
 */
export function useLookAlikes(refs) {
  const { data } = useAllLookAlikes();
  return refs.filter((ref) => data?.[ayahId(ref)]);
}

/** @type {(ref: AyahRef, other: AyahRef) => { surah: string, ayah: string, with: string }} Opens with one look-alike chosen. */
export const comparisonParams = (ref, other) => ({ ...readerParams(ref), with: ayahId(other) });

/** @param {AyahRef} ref Gives its look-alikes, likest first, and their texts by id. Null in a build without the list. */
export function useComparison(ref) {
  const all = useAllLookAlikes();
  const others = all.data?.[ayahId(ref)] ?? [];
  const comparison = useData(
    ['comparison', ayahId(ref)],
    ['study'],
    async ({ content }) => {
      const refs = [ref, ...others].flatMap((one) => [one, { surah: one.surah, ayah: one.ayah + 1 }]);
      return { others: likestFirst(others), texts: await content.read('quran', (db) => readChosenAyahs(db, refs)) };
    },
    { enabled: Boolean(all.data) },
  );
  return all.data ? comparison : { ...all, data: all.data };
}
