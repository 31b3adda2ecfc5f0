import { useData } from '../../core/hooks/queries';
import { useNetwork, useStore } from '../../core/hooks/services';
import { findRecitation } from '../findRecitation';

/**
 * Who would recite a drill. Its data is null if nobody can.
 * @param {string | null | undefined} chosenId Undefined while it loads.
 * @param {import('../rules/drill').AyahRange} range
 */
export function useDrillRecitation(chosenId, { from, to }) {
  const { isOnline } = useStore(useNetwork());
  const surahs = { first: from.surah, last: to.surah };
  // As in an ayah's sheet, nothing reaches the network for someone who has yet to listen.
  const needsTimings = () => Boolean(chosenId) || !isOnline;
  const query = useData(
    ['drill recitation', String(chosenId), from.surah, to.surah, isOnline],
    ['catalog'],
    async (services) => (chosenId === undefined ? null : findRecitation(services, chosenId, surahs, needsTimings)),
    { gcTime: 0 },
  );
  return { found: chosenId === undefined ? undefined : query.data, error: query.error, isOnline };
}
