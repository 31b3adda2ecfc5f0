import { useState } from 'react';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQuery } from '../utils/hooks/queries';
import { useServices } from '../utils/hooks/services';
import { Loaded } from './Loaded';
import { Message } from './Message';
import { column, space } from './theme';

const FIRST_PAGE = 30;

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
  const { bottom } = useSafeAreaInsets();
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
        return (
          <FlatList
            data={items}
            renderItem={({ item }) => <>{children(item)}</>}
            onEndReached={items.length === limit ? readMore : undefined}
            contentContainerStyle={[column, { paddingHorizontal: space.lg, paddingBottom: bottom + space.lg }]}
          />
        );
      }}
    </Loaded>
  );
}
