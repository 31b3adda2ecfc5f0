/** @typedef {string | number | null} SqlValue */

/**
 * The part of expo-sqlite's database that the app uses.
 * @typedef {object} Database
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, params: SqlValue[]) => Promise<unknown>} runAsync
 * @property {<Row>(sql: string, params: SqlValue[]) => Promise<Row[]>} getAllAsync
 * @property {() => Promise<void>} closeAsync
 */

/** For an upsert. A row's time only moves forward, so an import can tell its later version even if the clock went back. */
export const TOUCH = 'updated_at = max(excluded.updated_at, updated_at + 1)';

/** @param {string} table For a table whose latest row is the one to resume. It takes the time, or a later one if a wrong clock left later rows. */
export const timeAfterAll = (table) => `max(?, (SELECT coalesce(max(updated_at) + 1, 0) FROM ${table}))`;

/**
 * @template T
 * @param {Database} db
 * @param {() => Promise<T>} task
 */
export async function inTransaction(db, task) {
  try {
    // Inside the try, so that a transaction whose rollback failed is ended by the next one.
    await db.execAsync('BEGIN');
    const result = await task();
    await db.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk. The first error is the one to report.
    await Promise.allSettled([db.execAsync('ROLLBACK')]);
    throw error;
  }
}
