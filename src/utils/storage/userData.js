import { EVERYTHING } from '../core/queryClient';
import { createQueue } from '../core/queue';
import { isDiskFull } from '../core/rules/diskFull';
import { createEvents } from '../core/store';
import { createConnection } from './connection';
import { migrate } from './migrations';
import { inTransaction } from './sql/database';

/** @typedef {import('./sql/database').Database} Database */

/**
 * The one way to the user's database. Tasks take turns, so a task must not wait for another.
 * @param {import('../services').Device} device
 * @param {(error: unknown) => void} onDiskFull Called once, until a write succeeds again.
 * @param {(topics: string[]) => void} onChange
 */
export function createUserData({ sqlite, protectStorage }, onDiskFull, onChange) {
  const connection = createConnection(sqlite, 'user.db');
  const inTurn = createQueue();
  const changes = /** @type {import('../core/store').Events<string[]>} */ (createEvents());
  changes.subscribe(onChange);
  let isMigrated = false;
  let isFull = false;

  async function open() {
    const db = await connection.get();
    if (!isMigrated) await migrate(db);
    isMigrated = true;
    return db;
  }

  /** @type {<T>(task: (db: Database) => Promise<T>) => Promise<T>} */
  const withDatabase = (task) =>
    inTurn(() => open().then(task)).catch((error) => {
      if (!isFull && isDiskFull(error)) {
        isFull = true;
        onDiskFull(error);
      }
      throw error;
    });

  return {
    read: withDatabase,
    /**
     * Runs a task as one transaction, then tells the watchers of its topic or topics.
     * @type {<T>(topic: string | string[], task: (db: Database) => Promise<T>) => Promise<T>}
     */
    write: (topic, task) =>
      withDatabase(async (db) => {
        const result = await inTransaction(db, () => task(db));
        isFull = false;
        protectStorage();
        changes.emit([topic].flat());
        return result;
      }),
    /** @type {(topic: string, listener: () => void) => () => void} */
    watch: (topic, listener) =>
      changes.subscribe((topics) => (topics.includes(topic) || topics.includes(EVERYTHING)) && listener()),
    /** Deletes the file, so that nothing lingers in a free page and a damaged file goes too. */
    clear: () =>
      inTurn(() => {
        isMigrated = false;
        return connection.deleteFile().finally(() => changes.emit([EVERYTHING]));
      }),
  };
}
