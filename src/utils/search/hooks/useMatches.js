import { useState } from 'react';
import { findMatches, withMatches } from '../rules/highlights';

/**
 * An item with the words that led to it marked, one place at a time. Nothing where it has none of them.
 * @param {import('../../library/sql/texts').Item | null | undefined} item
 * @param {unknown} words From a link.
 */
export function useMatches(item, words) {
  const key = `${item?.id} ${words}`;
  const [moves, setMoves] = useState({ key, step: 0, by: 0 });
  // A new step also tells the page to scroll.
  if (moves.key !== key) setMoves({ key, step: moves.step + 1, by: 0 });
  const found = item && typeof words === 'string' ? findMatches(item, words) : undefined;
  if (!item || !found) return undefined;

  const count = found.places.length;
  const current = (found.best + moves.by) % count;
  return {
    item: withMatches(item, found.places, current),
    count,
    current,
    step: moves.step,
    /** @param {1 | -1} by */
    move: (by) => setMoves((last) => ({ key, step: last.step + 1, by: (last.by + by + count) % count })),
  };
}
