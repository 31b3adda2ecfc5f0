/** @typedef {import('./database.js').Database} Database */

export const DHIKR_COUNTS = 'dhikrCounts';

/**
 * An item keeps only its latest day's count, which on any other day is 0.
 * @type {(db: Database, day: string) => Promise<Record<string, number>>}
 */
export async function readCounts(db, day) {
  /** @type {{ counts: string }[]} */
  const [{ counts }] = await db.getAllAsync(
    'SELECT json_group_object(item_id, count) AS counts FROM dhikr_count WHERE day = ?',
    [day],
  );
  return JSON.parse(counts);
}

/**
 * Counts one more, up to the target.
 * @type {(db: Database, day: string, id: string, target: number) => Promise<boolean>} Whether this one reached it.
 */
export async function countOne(db, day, id, target) {
  /** @type {{ count: number }[]} */
  const [changed] = await db.getAllAsync(
    `INSERT INTO dhikr_count (item_id, day, count) VALUES (?, ?, 1)
    ON CONFLICT (item_id) DO UPDATE SET count = iif(day = excluded.day, count + 1, 1), day = excluded.day
    WHERE day <> excluded.day OR count < ?
    RETURNING count`,
    [id, day, target],
  );
  return changed?.count === target;
}

/** @type {(db: Database, id: string) => Promise<unknown>} */
export const uncountOne = (db, id) =>
  db.runAsync('UPDATE dhikr_count SET count = count - 1 WHERE item_id = ? AND count > 0', [id]);

/** @type {(db: Database, ids: string[]) => Promise<unknown>} */
export const resetCounts = (db, ids) =>
  db.runAsync('DELETE FROM dhikr_count WHERE item_id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
