import { useState } from 'react';

/**
 * The page that is being left stays until the next has loaded, so nothing blinks and its buttons keep the focus.
 * @template T
 * @param {import('../../utils/core/hooks/queries').Query<T>} query
 */
export function useShownPage({ value, error }) {
  const [page, setPage] = useState(value);
  if (value !== page && (value !== undefined || error)) setPage(value);
  return page;
}
