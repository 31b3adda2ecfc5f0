import { findCurrentSession, saveSession, TASBIH } from '../data/tasbih';
import { counted, isSession, MAX_COUNT, nextSession, USUAL_TARGETS } from '../domain/tasbih';
import { PHRASES } from '../i18n/tasbih';
import { device } from '../platform/device';
import { vibrate } from '../platform/system';
import { createStore } from './store';
import { createStoredValue } from './storedValue';
import { EVERYTHING } from './userData';

/** @typedef {import('../domain/tasbih').Session} Session */

/** @type {(stored: unknown) => Session[]} */
const restoreSessions = (stored) => (Array.isArray(stored) ? stored.filter(isSession) : []);

/**
 * The counter. A tap shows at once, and a transaction takes longer than a quick thumb. So each tap is first
 * noted in key-value storage, and stays there until the database has it: a kill in between loses nothing.
 * @param {import('./index').Services} services
 */
export function createTasbih({ user, now, newId, reportFailedSave }) {
  const current = createStore(/** @type {Session | null} */ (null));
  // A failure to note a tap matters only if the database fails too, and that is reported.
  const unsaved = createStoredValue(device.storage, 'unsavedTasbih', restoreSessions);
  /** @type {Promise<void> | undefined} */
  let saving;
  /** @type {Promise<void> | undefined} */
  let recovered;

  async function drain() {
    while (unsaved.get().length > 0) {
      /** @type {Session[]} */
      let written = [];
      await user.write(TASBIH, async (db) => {
        written = unsaved.get();
        for (const session of written) await saveSession(db, session);
      });
      unsaved.save(unsaved.get().filter((session) => !written.includes(session)));
    }
  }

  /** Taps that come during a write share the next one. After a failure, the next tap tries again. */
  const flush = () => (saving ??= drain().finally(() => (saving = undefined)));

  /** @param {Session} session */
  function change(session) {
    unsaved.save([...unsaved.get().filter(({ id }) => id !== session.id), session]);
    current.set(session);
    if (!saving) flush().catch(reportFailedSave);
  }

  async function load() {
    await (recovered ??= unsaved.load());
    // On a full disk the counter still opens, at the taps that the database lacks.
    await flush().catch(reportFailedSave);
    const stored = await user.read(findCurrentSession);
    const noted = unsaved.get().at(-1);
    const latest = noted && noted.startedAt >= (stored?.startedAt ?? 0) ? noted : stored;
    const startedAt = now().getTime();
    const first = {
      id: newId(),
      phrase: PHRASES[0],
      target: USUAL_TARGETS[0],
      count: 0,
      startedAt,
      updatedAt: startedAt,
    };
    // A tap during the read is newer than what was read.
    if (!current.get()) current.set(latest ?? first);
    return true;
  }

  /** The controls are drawn only once there is a session. */
  const session = () => /** @type {Session} */ (current.get());
  /** @param {Partial<import('../domain/tasbih').Goal>} [goal] */
  const restart = (goal = {}) => change(nextSession(session(), goal, { id: newId(), now: now().getTime() }));

  user.watch(EVERYTHING, () => current.set(null));

  return {
    current,
    load,
    restart,
    /** The sessions that the database does not have yet, after `load`. */
    unsaved: unsaved.get,
    /** Quietly tries again, if a save failed. */
    catchUp: () => flush().catch(unsaved.catchUp),
    /** For "clear all my data", before the database goes. */
    forgetUnsaved: unsaved.clear,
    tap() {
      if (session().count === MAX_COUNT) restart();
      change(counted(session(), 1, now().getTime()));
      if (session().count === session().target) vibrate();
    },
    undo: () => change(counted(session(), -1, now().getTime())),
    /** @param {Partial<import('../domain/tasbih').Goal>} goal Choosing what is already chosen keeps the count. */
    choose({ phrase = session().phrase, target = session().target }) {
      if (phrase !== session().phrase || target !== session().target) restart({ phrase, target });
    },
  };
}
