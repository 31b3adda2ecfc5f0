import { addSuggested, DEEDS, findSuggested } from '../deeds/sql';
import { isFinished, moveTo } from './rules/plan';
import { changeRunning, deleteKhatmah, KHATMAH, putKhatmah, readLatest, undoChange } from './sql';
import { khatmahStrings } from './strings';

/** @typedef {import('./rules/plan').Khatmah} Khatmah */

/**
 * Each change rejects if it could not be saved.
 * @param {import('../services').Services} services
 */
export function createKhatmah({ user, now, newId, notice, undo, settings, reportFailedSave }) {
  const strings = () => khatmahStrings(settings.get().digits);
  /** @type {import('../services').Notice | undefined} */
  let offered;
  /** @type {<T>(task: (db: import('./sql').Database) => Promise<T>) => Promise<T>} */
  function write(task) {
    // Its button was meant for the khatmah as it was.
    if (notice.get() === offered) notice.set(null);
    return user.write([KHATMAH, DEEDS], task);
  }
  /** @type {(message: string, label: string, act: () => Promise<unknown>) => void} */
  function offer(message, label, act) {
    offered = { message, action: { label, run: () => act().catch(reportFailedSave) } };
    notice.set(offered);
  }
  /** @param {(khatmah: Khatmah) => Khatmah} edit */
  const change = (edit) => write((db) => changeRunning(db, edit, now()));
  /** @param {Khatmah} khatmah */
  const put = (khatmah) => write((db) => putKhatmah(db, khatmah, now()));

  return {
    latestQuery: { queryKey: [KHATMAH], queryFn: () => user.read(readLatest), meta: { sources: [KHATMAH] } },
    /** @type {Set<{ page: number, view: import('react').RefObject<import('react-native').ViewInstance | null> }>} */
    endMarks: new Set(),
    strings,
    change,
    /** @param {Khatmah} khatmah It ticks the portion's deed, if the user has one. */
    begin: (khatmah) =>
      write(async (db) => {
        const deed = await findSuggested(db, 'portion');
        await putKhatmah(db, { ...khatmah, deedId: deed && !deed.archived ? deed.id : null }, now());
      }),
    /** Adds the portion's deed, for the running khatmah to tick. It gives false if there is no room for a deed. */
    addPortionDeed: () =>
      write(async (db) => {
        await addSuggested(db, ['portion'], newId, now());
        const deed = await findSuggested(db, 'portion');
        if (deed) await changeRunning(db, (khatmah) => ({ ...khatmah, deedId: deed.id }), now());
        return Boolean(deed);
      }),
    put,
    offer,
    /** @param {Khatmah} khatmah */
    resume: (khatmah) => put({ ...khatmah, closedOn: null }),
    /** @param {number} nextPage The user's own word on where they are, which can be undone. */
    async moveTo(nextPage) {
      const made = await change((khatmah) => moveTo(khatmah, nextPage));
      if (!made || made.before.nextPage === nextPage) return;
      const t = strings();
      const message = isFinished(made.after) ? t.finished : t.movedTo(nextPage);
      offer(message, t.undo, () => write((db) => undoChange(db, made, now())));
    },
    /** @param {Khatmah} khatmah */
    async remove(khatmah) {
      await write((db) => deleteKhatmah(db, khatmah.id));
      undo.offer({ message: strings().removed, restore: () => put(khatmah) });
    },
  };
}
