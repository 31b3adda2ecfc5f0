import { List } from './List';
import { Loaded } from './Loaded';
import { Message } from './Message';

/**
 * A query's rows, with its loading, empty and failed states.
 * @template {{ id: string }} Item
 * @param {{
 *   query: import('../../utils/core/hooks/queries').Query<Item[]>, empty: Parameters<typeof Message>[0],
 *   Row: import('react').ComponentType<{ item: Item }>, rowHeight: number,
 * }} props
 */
export const QueryList = ({ query, empty, ...list }) => (
  <Loaded query={query}>
    {(items) =>
      items.length > 0 ? <List {...list} items={items} onEndReached={query.loadMore} /> : <Message {...empty} />
    }
  </Loaded>
);
