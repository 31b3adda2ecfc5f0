import { useState } from 'react';
import { useQuery } from '../utils/hooks/queries';
import { useServices } from '../utils/hooks/services';
import { List } from './List';
import { Loaded } from './Loaded';
import { Message } from './Message';

const FIRST_PAGE = 30;
const ROW_HEIGHT = 70;

/**
 * A history of any length, newest first. Older records are read as the end comes near.
 * @template {{ id: string }} Item
 * @param {{
 *   topic: string, read: (db: import('../utils/data/database').Database, limit: number) => Promise<Item[]>,
 *   empty: Parameters<typeof Message>[0], children: (item: Item) => import('react').ReactNode,
 * }} props
 */
export function PagedRecords({ topic, read, empty, children }) {
  const { user } = useServices();
  const [limit, setLimit] = useState(FIRST_PAGE);
  // One key for every limit keeps the rows, and the place among them, while more load.
  const query = useQuery(
    topic,
    () => user.read((db) => read(db, limit)),
    (reload) => user.watch(topic, reload),
  );
  function readMore() {
    setLimit(2 * limit);
    query.reload();
  }
  return (
    <Loaded query={query}>
      {(items) => {
        if (items.length === 0) return <Message {...empty} />;
        const rows = items.map((item) => ({ id: item.id, draw: () => children(item) }));
        const onEndReached = items.length === limit ? readMore : undefined;
        return <List items={rows} Row={Row} rowHeight={ROW_HEIGHT} onEndReached={onEndReached} />;
      }}
    </Loaded>
  );
}

/** @param {{ item: { id: string, draw: () => import('react').ReactNode } }} props */
const Row = ({ item }) => item.draw();
