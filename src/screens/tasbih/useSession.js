import { useSyncExternalStore } from 'react';
import { useService } from '../../utils/core/hooks/services';
import { createTasbih } from '../../utils/tasbih/service';

/**
 * Renders again only when the chosen part of the current session changes.
 * @template T
 * @param {(session: import('../../utils/tasbih/rules/session').Session) => T} select
 * @returns {T | null} null until the session has loaded.
 */
export function useSession(select) {
  const { current } = useService(createTasbih);
  return useSyncExternalStore(current.subscribe, () => {
    const session = current.get();
    return session && select(session);
  });
}
