import { logged } from '../core/log';
import { createStore } from '../core/store';
import { DHIKR_COUNTS, readCounts } from './sql/dhikrCounts';
import { readChapter } from './sql/texts';

/** @typedef {import('./sql/texts').Item} Item */

/**
 * The counts and the five daily chapters, kept so that a session opens whole in its first frame.
 * @param {import('../services').Services} services
 */
export function createAdhkar({ content, user }) {
  const counts = createStore(/** @type {import('./sql/dhikrCounts').DhikrCounts | null} */ (null));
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
    /** @type {(section: import('./rules/library').Section, category: string) => Promise<Item[]>} */
    async loadChapter(section, category) {
      const kept = daily;
      const items =
        keptChapter(section, category) ?? (await content.read('catalog', (db) => readChapter(db, section, category)));
      if (section === 'dhikr' && items.length > 0) kept.set(category, items);
      return items;
    },
  };
}
