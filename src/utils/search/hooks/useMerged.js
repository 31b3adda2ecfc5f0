import { useEffect, useState } from 'react';
import { useServices } from '../../core/hooks/services';
import { addHits } from '../online';

/** @typedef {import('./useOutcome').Found} Found */
/** @typedef {import('../online').ShownGroup[]} Groups */
/** @typedef {import('../sql/onlineRequest').OnlineHit[]} Hits */

/**
 * The outcome with the service's hits, once the device has found all of its own.
 * @param {Found | null} outcome
 * @param {Hits | undefined} hits
 */
export function useMerged(outcome, hits) {
  const { content } = useServices();
  const [merged, setMerged] = useState(
    /** @type {{ outcome: Found, hits: Hits, shown: Omit<Found, 'groups'> & { groups: Groups } } | null} */ (null),
  );

  useEffect(() => {
    if (!hits || outcome?.query.kind !== 'words' || outcome.pending.length > 0) return undefined;
    let isCurrent = true;
    addHits(content.read, outcome.query.words, outcome.groups, hits).then(
      (groups) => isCurrent && setMerged({ outcome, hits, shown: { ...outcome, groups } }),
    );
    return () => {
      isCurrent = false;
    };
  }, [content, outcome, hits]);
  return merged?.outcome === outcome && merged.hits === hits ? merged.shown : outcome;
}
