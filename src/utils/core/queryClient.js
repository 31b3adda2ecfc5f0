import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { logged } from './log';

// By default a result waits for a timer before it is drawn, which can cost a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** Stands for every source, as after an import. */
export const EVERYTHING = '*';

/** The data is on the device, so a result holds until its source changes, whatever the time or the network. */
export const createQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({ onError: logged('load data') }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false, notifyOnChangeProps: ['data', 'error'] },
    },
  });

/**
 * Loads again what is on screen from these sources, and forgets the rest of it, so that no screen opens on old data.
 * @param {QueryClient} client
 * @param {string[]} changed Content databases, or topics of the user's.
 */
export async function refresh(client, changed) {
  /** @param {{ meta?: { sources?: string[] } }} query */
  const predicate = ({ meta }) =>
    Boolean(meta?.sources?.some((one) => changed.includes(one) || changed.includes(EVERYTHING)));
  client.removeQueries({ predicate, type: 'inactive' });
  // A first load that is under way would otherwise be taken for fresh.
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}
