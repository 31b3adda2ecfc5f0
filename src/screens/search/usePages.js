import { useState } from 'react';
import { useQuery } from '../../utils/core/hooks/queries';

const PAGE_SIZE = 20;

/**
 * A group's results, a page at a time. Give the component a new key for a new group.
 * @param {import('../../utils/search/online').ShownGroup} group
 */
export function usePages(group) {
  const [earlier, setEarlier] = useState(/** @type {import('../../utils/search/sql/sources').Result[]} */ ([]));
  // Online hits can lengthen a group, and so its last page.
  const end = Math.min(earlier.length + PAGE_SIZE, group.total);
  const page = useQuery(`${earlier.length} ${end}`, () => group.page(earlier.length, end));
  const loaded = [...earlier, ...(page.value ?? [])];
  return {
    results: loaded.length > 0 ? loaded : group.preview,
    page,
    loadMore: page.value && end < group.total ? () => setEarlier(loaded) : undefined,
  };
}
