import { useState } from 'react';
import { useQuery } from '../../utils/core/hooks/queries';
import { List } from './List';
import { Loaded } from './Loaded';
import { Message } from './Message';

const FIRST_PAGE = 30;

/**
 * @template Item
 * @typedef {{
 *   empty: Parameters<typeof Message>[0], Row: import('react').ComponentType<{ item: Item }>, rowHeight: number,
 * }} Look
 */

/**
 * Reads twice as much each time its end comes near, so it opens as fast with ten thousand rows as with ten.
 * @template {{ id: string }} Item
 * @param {Look<Item> & { load: (limit: number) => Promise<Item[]>, watch: (reload: () => void) => () => void }} props
 */
export function PagedList({ load, watch, empty, ...list }) {
  const [limit, setLimit] = useState(FIRST_PAGE);
  // One key for every limit keeps the rows, and the place among them, while more load.
  const query = useQuery('rows', () => load(limit), watch);
  function readMore() {
    setLimit(2 * limit);
    query.reload();
  }
  return (
    <Loaded query={query}>
      {(items) =>
        items.length === 0 ? (
          <Message {...empty} />
        ) : (
          <List {...list} items={items} onEndReached={items.length === limit ? readMore : undefined} />
        )
      }
    </Loaded>
  );
}
