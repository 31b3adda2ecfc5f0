import { useEffect, useState } from 'react';
import { useQuery } from '../utils/hooks/queries';
import { useServices } from '../utils/hooks/services';
import { List } from './List';
import { Loaded } from './Loaded';
import { Loading, Message } from './Message';

const FIRST_PAGE = 30;

/** @typedef {{ id: string, content: import('react').ReactNode }} Slot */

/** @param {{ item: Slot }} props */
const SlotRow = ({ item }) => item.content;

/** The list draws this only when its end is near. @param {{ onNear: () => void }} props */
function ListEnd({ onNear }) {
  useEffect(onNear, [onNear]);
  return <Loading />;
}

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
        const slots = items.map((item) => ({ id: item.id, content: children(item) }));
        if (items.length === limit) slots.push({ id: `after-${limit}`, content: <ListEnd onNear={readMore} /> });
        return <List items={slots} Row={SlotRow} rowHeight={72} />;
      }}
    </Loaded>
  );
}
