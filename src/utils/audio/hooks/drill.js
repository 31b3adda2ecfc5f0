import { useData, useUserData } from '../../core/hooks/queries';
import { useNetwork, useServices, useStore } from '../../core/hooks/services';
import { resumeDrill } from '../continueDrill';
import { findRecitation, reportUnfound } from '../findRecitation';
import { takeUp } from '../rules/drill';
import { readUnfinishedDrill, UNFINISHED_DRILL } from '../sql/playback';
import { usePlayback } from './player';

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

/** The drill that was cut off by a restart or by other listening, and a way to go on with it. */
export function useUnfinishedDrill() {
  const services = useServices();
  const isDrilling = usePlayback((playback) => Boolean(playback?.drill));
  const drill = useUserData('unfinished drill', UNFINISHED_DRILL, readUnfinishedDrill).data;
  if (!drill || isDrilling) return null;
  return {
    drill: takeUp(drill),
    resume: () => resumeDrill(services, drill).catch(reportUnfound(services, 'resume a drill')),
  };
}
