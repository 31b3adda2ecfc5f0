import { EVERYTHING } from '../core/queryClient';
import { createQueue } from '../core/queue';
import { isDiskFull } from '../core/rules/diskFull';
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
  /** @type {Set<{ topic: string, listener: () => void }>} */
  const watchers = new Set();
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

  /** @param {string | string[]} topics */
  function announce(topics) {
    const changed = [topics].flat();
    onChange(changed);
    watchers.forEach(({ topic, listener }) => (topics === EVERYTHING || changed.includes(topic)) && listener());
  }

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
        announce(topic);
        return result;
      }),
    /** @type {(topic: string, listener: () => void) => () => void} */
    watch(topic, listener) {
      const watcher = { topic, listener };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
    /** Deletes the file, so that nothing lingers in a free page and a damaged file goes too. */
    clear: () =>
      inTurn(() => {
        isMigrated = false;
        return connection.deleteFile().finally(() => announce(EVERYTHING));
      }),
  };
}
