import { useServices } from '../../utils/core/hooks/services';
import { PagedList } from './PagedList';

/**
 * A history of any length from the user's database.
 * @template {{ id: string }} Item
 * @param {import('./PagedList').Look<Item> & {
 *   topic: string, read: (db: import('../../utils/storage/sql/database').Database, limit: number) => Promise<Item[]>,
 * }} props
 */
export function PagedRecords({ topic, read, ...look }) {
  const { user } = useServices();
  return (
    <PagedList
      {...look}
      load={(limit) => user.read((db) => read(db, limit))}
      watch={(reload) => user.watch(topic, reload)}
    />
  );
}
