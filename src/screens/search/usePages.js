import { useState } from 'react';
import { useQuery } from '../../utils/hooks/queries';

const PAGE_SIZE = 20;

/**
 * A group's results, a page at a time. Give the component a new key for a new group.
 * @param {import('../../utils/services/search').ShownGroup} group
 */
export function usePages(group) {
  const [earlier, setEarlier] = useState(/** @type {import('../../utils/data/search').Result[]} */ ([]));
  const page = useQuery(String(earlier.length), () => group.page(earlier.length, earlier.length + PAGE_SIZE));
  const loaded = [...earlier, ...(page.value ?? [])];
  return {
    results: loaded.length > 0 ? loaded : group.preview,
    isLoading: !page.value && !page.error,
    error: page.error,
    loadMore: page.value ? () => setEarlier(loaded) : page.reload,
  };
}
