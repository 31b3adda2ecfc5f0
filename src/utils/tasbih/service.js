import { logged } from '../core/log';
import { EVERYTHING } from '../core/queryClient';
import { createStore } from '../core/store';
import { createStoredValue } from '../core/storedValue';
import { entryOfSession } from '../garden/rules';
import { findEntry, listActs, lowerEntry, PARADISE, saveEntry } from '../garden/sql';
import { device } from '../platform/device';
import { vibrate } from '../platform/system';
import { AFTER_PRAYER, stepOf } from './rules/afterPrayer';
import { isComplete, isOver, newSession, restoreSession, USUAL_TARGETS, withCount } from './rules/session';
import { findCurrentSession, saveCurrentSession, TASBIH } from './sql';
import { PHRASES } from './strings';

/** @typedef {import('./rules/session').Session} Session */
/** @typedef {import('../garden/sql').Entry} Entry */

const FIRST_GOAL = { phrase: PHRASES[0], target: USUAL_TARGETS[0] };

/** @type {(stored: unknown) => Session[]} */
const restoreSessions = (stored) => (Array.isArray(stored) ? stored.flatMap((one) => restoreSession(one) ?? []) : []);

/**
 * The counter. A tap shows at once, and a transaction takes longer than a quick thumb. So each tap is first
 * noted in key-value storage, and stays there until the database has it: a kill in between loses nothing.
 * @param {import('../services').Services} services
 */
export function createTasbih({ user, content, now, newId, reportFailedSave }) {
  const current = createStore(/** @type {Session | null} */ (null));
  // The current one is last. A failure to note a tap matters only if the database fails too, and that is reported.
  const unsaved = createStoredValue(device.storage, 'unsavedTasbih', restoreSessions);
  /** @type {Promise<void> | undefined} */
  let saving;
  /** @type {Promise<void> | undefined} */
  let recovered;
  /** @type {Session | null} The sequence while one phrase is counted, or that phrase during the sequence. */
  let otherSession = null;

  /** @type {(session: Session, sent: Entry) => Promise<void>} Taps that are taken back leave the garden too. */
  async function keepGardenInStep(session, sent) {
    const acts = await content.read('catalog', listActs).catch(logged("read the garden's acts", []));
    const entry = entryOfSession(acts, session);
    if (entry && entry.units < sent.units) await user.write([PARADISE, TASBIH], (db) => lowerEntry(db, entry));
  }

  async function drain() {
    while (unsaved.get().length > 0) {
      const written = await user.write(TASBIH, async (db) => {
        /** @type {Map<Session, Entry | null>} */
        const inGarden = new Map();
        for (const session of unsaved.get()) {
          await saveCurrentSession(db, session);
          inGarden.set(session, await findEntry(db, session.id));
        }
        return inGarden;
      });
      for (const [session, sent] of written) if (sent) await keepGardenInStep(session, sent);
      unsaved.save(unsaved.get().filter((session) => !written.has(session)));
    }
  }

  /** Taps that come during a write share the next one. After a failure, the next tap tries again. */
  const flush = () => (saving ??= drain().finally(() => (saving = undefined)));

  /** @param {Session} session */
  function change(session) {
    unsaved.save([...unsaved.get().filter(({ id }) => id !== session.id), session]);
    if (Boolean(session.sequence) !== Boolean(current.get()?.sequence)) otherSession = current.get();
    current.set(session);
    if (!saving) flush().catch(reportFailedSave);
  }

  async function load() {
    await (recovered ??= unsaved.load());
    // On a full disk the counter still opens, at the taps that the database lacks.
    await flush().catch(reportFailedSave);
    const stored = await user.read(findCurrentSession);
    // A tap during the read is newer than what was read.
    if (!current.get()) current.set(unsaved.get().at(-1) ?? stored ?? newSession(FIRST_GOAL, newId(), now().getTime()));
    return true;
  }

  /** The controls are drawn only once there is a session. */
  const session = () => /** @type {Session} */ (current.get());
  const start = (/** @type {import('./rules/session').Goal} */ goal) =>
    change(newSession(goal, newId(), now().getTime()));
  const setCount = (/** @type {number} */ count) => change(withCount(session(), count, now().getTime()));

  user.watch(EVERYTHING, () => {
    otherSession = null;
    current.set(null);
  });

  return {
    current,
    load,
    /** The sessions that the database does not have yet, after `load`. */
    unsaved: unsaved.get,
    /** Quietly tries again, if a save failed. */
    catchUp: () => flush().catch(unsaved.catchUp),
    /** For "clear all my data", before the database goes. */
    forgetUnsaved: unsaved.clear,
    tap() {
      if (isOver(session(), now())) start(session());
      const step = stepOf(session());
      setCount(session().count + 1);
      if (step.count + 1 === step.target) vibrate();
    },
    undo: () => setCount(Math.max(session().count - 1, 0)),
    /** A complete session stays in the history, and any other is dropped. */
    restart() {
      if (!isComplete(session())) setCount(0);
      start(session());
    },
    /** @param {Partial<import('./rules/session').Goal>} goal Choosing what is already chosen keeps the count. */
    choose({ phrase = session().phrase, target = session().target }) {
      if (phrase !== session().phrase || target !== session().target) start({ phrase, target });
    },
    /** @param {boolean} isSequence Coming back to an unfinished count goes on with it. */
    chooseSequence(isSequence) {
      if (isSequence === Boolean(session().sequence)) return;
      if (otherSession && !isComplete(otherSession)) change(otherSession);
      else start(isSequence ? AFTER_PRAYER : (otherSession ?? FIRST_GOAL));
    },
    /** @param {Session} unfinished From the history. */
    async resume(unfinished) {
      await load();
      change(unsaved.get().find(({ id }) => id === unfinished.id) ?? unfinished);
    },
    /** @param {Entry} entry */
    sendToGarden: (entry) => user.write([PARADISE, TASBIH], (db) => saveEntry(db, entry)).catch(reportFailedSave),
  };
}
