import { useStrings } from '../../utils/core/hooks/services';
import { NewerFormatError } from '../../utils/storage/migrations';
import { Failure, Loading } from './Message';

/**
 * A query's loading and failed states, and then its value.
 * @template T
 * @param {{
 *   query: import('../../utils/core/hooks/queries').Query<T>, inline?: boolean,
 *   children: (value: T) => import('react').ReactNode,
 * }} props `inline` is for a parent that scrolls by itself.
 */
export function Loaded({ query: { value, error, reload }, inline, children }) {
  const t = useStrings();
  if (value !== undefined) return children(value);
  if (!error) return <Loading />;
  const help = error instanceof NewerFormatError ? t.newerFormatHelp : t.loadFailedHelp;
  return <Failure inline={inline} title={t.loadFailed} help={help} onRetry={reload} />;
}
