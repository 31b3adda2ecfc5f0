import { startTransition, useEffect, useState } from 'react';
import { useService, useServices } from '../../core/hooks/services';
import { createSearch } from '../service';

/** @typedef {import('../sql/sources').Searchable} Searchable */
/** @typedef {import('../service').Outcome & { query: Searchable }} Found */

export const useSearch = () => useService(createSearch);

/**
 * The latest results. Until a source has answered, its groups for the query before stay, so nothing blinks.
 * @param {Searchable} query
 */
export function useOutcome(query) {
  const search = useSearch();
  const [outcome, setOutcome] = useState(/** @type {Found | null} */ (null));
  const [tries, setTries] = useState(0);
  const { content } = useServices();
  const retry = () => setTries((count) => count + 1);
  useEffect(() => content.watch(() => setTries((count) => count + 1)), [content]);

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
