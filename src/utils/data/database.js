/** @typedef {string | number | null} SqlValue */

/**
 * The part of expo-sqlite's database that the app uses.
 * @typedef {object} Database
 * @property {(sql: string) => Promise<void>} execAsync
 * @property {(sql: string, params: SqlValue[]) => Promise<unknown>} runAsync
 * @property {<Row>(sql: string, params: SqlValue[]) => Promise<Row[]>} getAllAsync
 * @property {() => Promise<void>} closeAsync
 */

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
    // SQLite has already rolled back after some errors, such as a full disk.
    await db.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
