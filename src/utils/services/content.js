import editions from '../../../content/editions';
import { createConnection } from './connection';
import { createQueue } from './queue';

/** @typedef {import('../data/database').Database} Database */
/** @typedef {keyof typeof editions} ContentName */

/**
 * @param {import('./index').Device['sqlite']} sqlite
 * @param {ContentName} name
 */
function createBundledDatabase(sqlite, name) {
  const connection = createConnection(sqlite, `${name}.db`);
  const inTurn = createQueue();
  let isChecked = false;
  let isFresh = false;

  /** @param {Database} db */
  async function checkEdition(db) {
    if (isChecked) return;
    const found = await db.getAllAsync('SELECT 1 FROM edition WHERE version = ?', [editions[name].version]);
    if (found.length === 0) throw new Error(`${name}.db is not edition ${editions[name].version}`);
    isChecked = true;
  }

  /** @type {<T>(db: Database, task: (db: Database) => Promise<T>) => Promise<T>} */
  const run = async (db, task) => {
    await checkEdition(db);
    return task(db);
  };

  /** @type {<T>(task: (db: Database) => Promise<T>) => Promise<T>} */
  return (task) =>
    inTurn(async () => {
      const db = await connection.get();
      try {
        return await run(db, task);
      } catch (error) {
        if (isFresh && isChecked) throw error;
        // A first launch, a new edition and a damaged or half-copied file all end here, and have one cure.
        isChecked = false;
        await connection.deleteFile();
        await sqlite.install(name);
        isFresh = true;
        return run(await connection.get(), task);
      }
    });
}

/**
 * The databases that ship with the app. Each is copied into place at its first use.
 * @param {import('./index').Device['sqlite']} sqlite
 */
export function createContent(sqlite) {
  const databases = {
    quran: createBundledDatabase(sqlite, 'quran'),
    catalog: createBundledDatabase(sqlite, 'catalog'),
    library: createBundledDatabase(sqlite, 'library'),
  };
  return {
    /**
     * Tasks on one database take turns, so a task must not wait for another.
     * @type {<T>(name: ContentName, task: (db: Database) => Promise<T>) => Promise<T>}
     */
    read: (name, task) => databases[name](task),
  };
}
