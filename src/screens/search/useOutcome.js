import { startTransition, useCallback, useEffect, useState } from 'react';
import { useService, useServices } from '../../utils/core/hooks/services';
import { createSearch } from '../../utils/search/service';

/** @typedef {import('../../utils/search/sql/sources').Searchable} Searchable */
/** @typedef {import('../../utils/search/service').Outcome & { query: Searchable }} Answer */

/**
 * The latest results. Until a source has answered, its groups for the query before stay, so nothing blinks.
 * @param {Searchable} query
 */
export function useOutcome(query) {
  const search = useService(createSearch);
  const [outcome, setOutcome] = useState(/** @type {Answer | null} */ (null));
  const [tries, setTries] = useState(0);
  const { content } = useServices();
  const retry = useCallback(() => setTries((count) => count + 1), []);
  useEffect(() => content.watch(retry), [content, retry]);

  useEffect(
    () =>
      search.start(query, (next) =>
        startTransition(() =>
          setOutcome((last) => ({
            ...next,
            groups: [...next.groups, ...(last?.groups.filter(({ type }) => next.pending.includes(type)) ?? [])],
            query,
          })),
        ),
      ),
    [search, query, tries],
  );
  return { outcome, retry };
}
