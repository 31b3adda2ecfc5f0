import { useStrings } from '../../utils/core/hooks/services';
import { NewerFormatError } from '../../utils/storage/migrations';
import { Failure, Loading } from './Message';

/**
 * A query's loading and failed states, and then its data.
 * @template T
 * @param {{
 *   query: import('../../utils/core/hooks/queries').Query<T>, inline?: boolean,
 *   children: (data: T) => import('react').ReactNode,
 * }} props `inline` is for a parent that scrolls by itself.
 */
export function Loaded({ query: { data, error, refetch }, inline, children }) {
  const t = useStrings();
  if (!error) return data === undefined ? <Loading /> : children(data);
  const help = error instanceof NewerFormatError ? t.newerFormatHelp : t.loadFailedHelp;
  return <Failure inline={inline} title={t.loadFailed} help={help} onRetry={refetch} />;
}
