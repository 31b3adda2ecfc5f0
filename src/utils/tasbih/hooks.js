import { useSyncExternalStore } from 'react';
import { useContent, useData, useHistory, useUserData } from '../core/hooks/queries';
import { useService } from '../core/hooks/services';
import { EVERYTHING } from '../core/queryClient';
import { createTasbih } from './service';
import { listRecentPhrases, listSessions, readStepWords, TASBIH } from './sql';

export const useTasbih = () => useService(createTasbih);

/**
 * Renders again only when the chosen part of the current session changes.
 * @template T
 * @param {(session: import('./rules/session').Session) => T} select
 * @returns {T | null} null until the session has loaded.
 */
export function useSession(select) {
  const { current } = useTasbih();
  return useSyncExternalStore(current.subscribe, () => {
    const session = current.get();
    return session && select(session);
  });
}

/** True once the counter has its session. Each opening of the screen also saves any taps that are still unsaved. */
export function useCounterReady() {
  const query = useData(['tasbih'], [EVERYTHING], ({ get }) => get(createTasbih).load(), { gcTime: 0 });
  return { ...query, data: useSession(Boolean) || undefined };
}

export const useStepWords = () => useContent('step words', 'catalog', readStepWords);

export const useRecentPhrases = () => useUserData('recent phrases', TASBIH, listRecentPhrases).data;

export const usePastSessions = () => useHistory('tasbih history', TASBIH, listSessions);
