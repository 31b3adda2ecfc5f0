/** @typedef {import('./database.js').Database} Database */

export const DHIKR_COUNTS = 'dhikrCounts';

/** @typedef {Record<string, Record<string, number>>} DhikrCounts By day, then by item. An item keeps only its latest day. */

/** @type {(db: Database) => Promise<DhikrCounts>} */
export async function readCounts(db) {
  /** @type {{ counts: string }[]} */
  const [{ counts }] = await db.getAllAsync(
    `SELECT json_group_object(day, json(items)) AS counts
    FROM (SELECT day, json_group_object(item_id, count) AS items FROM dhikr_count GROUP BY day)`,
    [],
  );
  return JSON.parse(counts);
}

/**
 * Adds to an item's count, up to its target.
 * @param {Database} db
 * @param {{ id: string, day: string, taps: number, target: number }} counted
 * @returns {Promise<boolean>} Whether these taps reached the target.
 */
export async function addTaps(db, { id, day, taps, target }) {
  /** @type {{ count: number }[]} */
  const [changed] = await db.getAllAsync(
    `INSERT INTO dhikr_count (item_id, day, count) VALUES (?, ?, ?)
    ON CONFLICT (item_id) DO UPDATE SET count = min(iif(day = excluded.day, count, 0) + excluded.count, ?), day = excluded.day
    WHERE day <> excluded.day OR count < ?
    RETURNING count`,
    [id, day, Math.min(taps, target), target, target],
  );
  return changed?.count === target;
}

/** @type {(db: Database, id: string) => Promise<unknown>} */
export const uncountOne = (db, id) =>
  db.runAsync('UPDATE dhikr_count SET count = count - 1 WHERE item_id = ? AND count > 0', [id]);

/** @type {(db: Database, ids: string[]) => Promise<unknown>} */
export const resetCounts = (db, ids) =>
  db.runAsync('DELETE FROM dhikr_count WHERE item_id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
