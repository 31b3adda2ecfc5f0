import { useState } from 'react';
import { useData } from '../../core/hooks/queries';

const PAGE_SIZE = 20;

/**
 * A group's results, a page at a time. Give the component a new key for a new group.
 * @param {import('../online').ShownGroup} group
 */
export function usePages(group) {
  const [earlier, setEarlier] = useState(/** @type {import('../sql/sources').Result[]} */ ([]));
  // Online hits can lengthen a group, and so its last page.
  const end = Math.min(earlier.length + PAGE_SIZE, group.total);
  const page = useData(
    ['results', group.type, group.serial, earlier.length, end],
    [],
    () => group.page(earlier.length, end),
    { gcTime: 0 },
  );
  const loaded = [...earlier, ...(page.data ?? [])];
  return {
    results: loaded.length > 0 ? loaded : group.preview,
    page,
    loadMore: page.data && end < group.total ? () => setEarlier(loaded) : undefined,
  };
}
