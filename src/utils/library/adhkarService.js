import { logged } from '../core/log';
import { createStore } from '../core/store';
import { completeSuggestedDeed } from '../deeds/service';
import { vibrate } from '../platform/system';
import { prayersAround } from '../prayer/rules/times';
import { adhkarDoneUntil } from './adhkarDone';
import { ADHKAR_CHAPTERS } from './rules/adhkarDue';
import { addTaps, DHIKR_COUNTS, readCounts, resetCounts, uncountOne } from './sql/dhikrCounts';

/** @typedef {{ id: string, chapterId: string, target: number }} Counted */

/**
 * The adhkar's counts. A tap adds to what is stored, so speed loses none, and the number that shows has been saved.
 * @param {import('../services').Services} services
 */
export function createAdhkar(services) {
  const { user, settings, now, reportFailedSave } = services;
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

  /** @param {string} chapterId */
  const nextPrayerFor = (chapterId) =>
    ADHKAR_CHAPTERS.afterPrayer.includes(chapterId)
      ? prayersAround(now().getTime(), settings.get())?.next.at
      : undefined;

  /** A dhikr has reached its count, and may be the last of the morning's or the evening's. @param {string} chapterId */
  async function finish(chapterId) {
    vibrate();
    const time = /** @type {const} */ (['morning', 'evening']).find((name) =>
      ADHKAR_CHAPTERS[name].includes(chapterId),
    );
    if (time && (await adhkarDoneUntil(services, time))) await completeSuggestedDeed(services, `${time}Adhkar`);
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
          return addTaps(db, { ...batch, nextPrayerAt: nextPrayerFor(batch.chapterId) }, now());
        })
        .then((hasReached) => (hasReached ? finish(batch.chapterId) : undefined))
        .catch(reportFailedSave)
        .finally(close);
    },
    /** @param {string} id */
    undo: (id) => change((db) => uncountOne(db, id)).catch(reportFailedSave),
    /** @param {string[]} ids */
    reset: (ids) => change((db) => resetCounts(db, ids)),
  };
}
