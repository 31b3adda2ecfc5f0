import { DHIKR_COUNTS, readCounts } from '../data/dhikrCounts';
import { readChapter } from '../data/library';
import { logged } from './log';
import { createStore } from './store';

/** @typedef {import('../data/library').Item} Item */

/**
 * The counts and the five daily chapters, kept so that a session opens whole in its first frame.
 * @param {import('./index').Services} services
 */
export function createAdhkar({ content, user }) {
  const counts = createStore(/** @type {import('../data/dhikrCounts').DhikrCounts | null} */ (null));
  // The adhkar can be read even if the counts cannot; a tap then says that it was not saved.
  const loadCounts = () =>
    user
      .read(readCounts)
      .catch(logged('read the counts', counts.get() ?? []))
      .then(counts.set);
  user.watch(DHIKR_COUNTS, loadCounts);
  loadCounts();

  /** @type {Map<string, Item[]>} */
  let daily = new Map();
  content.watch(() => (daily = new Map()));
  /** @type {(section: string, category: string) => Item[] | undefined} */
  const keptChapter = (section, category) => (section === 'dhikr' ? daily.get(category) : undefined);

  return {
    counts,
    keptChapter,
    /** @type {(section: import('../domain/library').Section, category: string) => Promise<Item[]>} */
    async loadChapter(section, category) {
      const kept = daily;
      const items =
        keptChapter(section, category) ?? (await content.read('catalog', (db) => readChapter(db, section, category)));
      if (section === 'dhikr' && items.length > 0) kept.set(category, items);
      return items;
    },
  };
}
