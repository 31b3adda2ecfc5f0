import { isDiskFull } from '../domain/diskFull.js';

/** @typedef {import('./database.js').Database} Database */

/** @type {(db: Database) => Promise<import('../domain/pack.js').Edition | null>} Null for a file too damaged to say. */
export const readEdition = (db) =>
  db.getAllAsync('SELECT version, schema, pack FROM edition', []).then(
    ([edition]) => /** @type {any} */ (edition) ?? null,
    // Rolling back a killed swap can need room, and the file is whole once it has.
    (error) => (isDiskFull(error) ? Promise.reject(error) : null),
  );

/** @type {(db: Database) => Promise<boolean>} Reads every page. An empty file passes. */
export const isSound = (db) =>
  db.getAllAsync('PRAGMA quick_check(1)', []).then(
    ([row]) => /** @type {any} */ (row).quick_check === 'ok',
    () => false,
  );
