import { logged } from '../core/log';
import { createStore } from '../core/store';
import { vibrate } from '../platform/system';
import { addTaps, DHIKR_COUNTS, readCounts, resetCounts, uncountOne } from './sql/dhikrCounts';

/** @typedef {{ id: string, chapterId: string, target: number }} Counted */

/**
 * The adhkar's counts. A tap adds to what is stored, so speed loses none, and the number that shows has been saved.
 * @param {import('../services').Services} services
 */
export function createAdhkar({ user, now, reportFailedSave }) {
  // Not a query, which each tap would cancel: quick taps on a slow disk would then show nothing until they stop.
  const counts = createStore(/** @type {import('./sql/dhikrCounts').DhikrCounts | null} */ (null));
  // The adhkar can be read even if the counts cannot; a tap then says that it was not saved.
  const loadCounts = () =>
    user
      .read(readCounts)
      .catch(logged('read the counts', counts.get() ?? []))
      .then(counts.set);
  user.watch(DHIKR_COUNTS, loadCounts);
  loadCounts();

  /** @type {(Counted & { taps: number }) | null} Taps join a write that waits its turn, so a slow disk builds no backlog. */
  let waiting = null;

  /** @param {(db: import('../storage/sql/database').Database) => Promise<unknown>} task */
  function change(task) {
    waiting = null;
    return user.write(DHIKR_COUNTS, task);
  }

  return {
    counts,
    /** @param {Counted} counted */
    tap(counted) {
      if (waiting?.id === counted.id) {
        waiting.taps += 1;
        return;
      }
      const batch = (waiting = { ...counted, taps: 1 });
      const close = () => waiting === batch && (waiting = null);
      user
        .write(DHIKR_COUNTS, (db) => {
          close();
          return addTaps(db, batch, now());
        })
        .then((hasReached) => hasReached && vibrate(), reportFailedSave)
        .finally(close);
    },
    /** @param {string} id */
    undo: (id) => change((db) => uncountOne(db, id)).catch(reportFailedSave),
    /** @param {string[]} ids */
    reset: (ids) => change((db) => resetCounts(db, ids)),
  };
}
