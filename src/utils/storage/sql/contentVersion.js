/** @typedef {import('./database.js').Database} Database */
/** @typedef {import('../rules.js').ContentVersion} ContentVersion */

/** How SQLite says that a file is empty, cut or overwritten. */
const DAMAGE = /no such table|not a database|malformed|unsupported file format/i;

/** @type {<T>(verdict: T) => (error: unknown) => T} Any other failure says nothing of the file, and is passed on. */
const ifDamaged = (verdict) => (error) => {
  if (!DAMAGE.test(String(error))) throw error;
  return verdict;
};

/** @type {(db: Database) => Promise<ContentVersion | null>} Null for a file too damaged to say. */
export const readContentVersion = (db) =>
  db
    .getAllAsync('SELECT * FROM edition', [])
    .then(([edition]) => /** @type {any} */ (edition) ?? null, ifDamaged(null));

/** @type {(db: Database, pack: Pick<ContentVersion, 'version' | 'pack'>) => Promise<unknown>} */
export const markAsPack = (db, { version, pack }) =>
  db.runAsync('UPDATE edition SET version = ?, pack = ?', [version, pack]);

/** @type {(db: Database) => Promise<boolean>} Reads every page. An empty file passes. */
export const isSound = (db) =>
  db
    .getAllAsync('PRAGMA quick_check(1)', [])
    .then(([row]) => /** @type {any} */ (row).quick_check === 'ok', ifDamaged(false));
