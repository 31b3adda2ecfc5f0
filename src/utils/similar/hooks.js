import { useContent } from '../core/hooks/queries';
import { ayahId } from '../quran/rules/quran';
import { readLookAlikes } from './sql';

/** @typedef {import('../quran/rules/quran').AyahRef} AyahRef */

export const useAllLookAlikes = () => useContent('look-alikes', 'study', readLookAlikes);

/**
 * Those of some ayahs that have look-alikes, and none until the list has come. One read serves every page.
 * Each opens with `['Similar', readerParams(ref)]`.
 * @param {AyahRef[]} refs
 */
export function useLookAlikes(refs) {
  const { data } = useAllLookAlikes();
  return refs.filter((ref) => data?.[ayahId(ref)]);
}
