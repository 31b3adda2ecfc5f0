import { createStoredValue } from '../core/storedValue';

const MOST_KEPT = 8;
/** A longer text was pasted, and would not fit its row. */
const LONGEST_KEPT = 120;

/** @type {(stored: unknown) => string[]} */
const restore = (stored) =>
  [...new Set(Array.isArray(stored) ? stored : [])]
    .filter((text) => typeof text === 'string' && text !== '' && text.length <= LONGEST_KEPT)
    .slice(0, MOST_KEPT);

/**
 * What was searched for, the latest first. It is in no backup.
 * @param {import('../services').Services} services
 */
export function createRecentSearches({ storage }) {
  const kept = createStoredValue(storage, 'recentSearches', restore);
  const loading = kept.load();
  return {
    get: kept.get,
    subscribe: kept.subscribe,
    /** @param {string[]} texts */
    add: (texts) => loading.then(() => kept.save(restore([...texts, ...kept.get()]))),
    clear: () => loading.then(kept.clear),
  };
}
