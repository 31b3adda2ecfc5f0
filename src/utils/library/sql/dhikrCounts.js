import { selectJson, selectValue } from '../../storage/sql/select.js';
import { LONGEST_OCCASION_MS, occasionEnd } from '../rules/adhkarTime.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */

export const DHIKR_COUNTS = 'dhikrCounts';

/** @typedef {[id: string, count: number, endsAt: number][]} DhikrCounts An item keeps only its latest occasion's. */

const ALL_COUNTS = 'SELECT json_group_array(json_array(item_id, count, ends_at)) FROM dhikr_count';

/** The ends that a count has if its occasion is under way. */
const runningAt = (/** @type {Date} */ now) => [now.getTime() + 1, now.getTime() + LONGEST_OCCASION_MS];

/** @type {(db: Database) => Promise<DhikrCounts>} */
export const readCounts = (db) => selectJson(db, ALL_COUNTS);

/** @type {(db: Database, chapterId: string, now: Date) => Promise<DhikrCounts>} Those of the occasion under way. */
export const readChapterCounts = (db, chapterId, now) =>
  selectJson(db, `${ALL_COUNTS} WHERE chapter_id = ? AND ends_at BETWEEN ? AND ?`, [chapterId, ...runningAt(now)]);

/**
 * Adds to an item's count, up to its target. The whole chapter's counts then last as long as it does.
 * @param {Database} db
 * @param {{ id: string, chapterId: string, taps: number, target: number }} counted
 * @param {Date} now
 * @returns {Promise<boolean>} Whether these taps reached the target.
 */
export async function addTaps(db, counted, now) {
  const { id, chapterId, taps, target } = counted;
  const endsAt = occasionEnd(counted, now);
  const running = runningAt(now);
  await db.runAsync(
    'UPDATE dhikr_count SET ends_at = max(ends_at, ?) WHERE (chapter_id = ? OR item_id = ?) AND ends_at BETWEEN ? AND ?',
    [endsAt, chapterId, id, ...running],
  );
  const count = await selectValue(
    db,
    `WITH earlier (count) AS (SELECT total(count) FROM dhikr_count WHERE item_id = ? AND ends_at BETWEEN ? AND ?)
    INSERT OR REPLACE INTO dhikr_count (item_id, chapter_id, count, ends_at)
    SELECT ?, ?, min(count + ?, ?), ? FROM earlier WHERE count < ?
    RETURNING count`,
    [id, ...running, id, chapterId, taps, target, endsAt, target],
  );
  return count === target;
}

/** @type {(db: Database, id: string) => Promise<unknown>} */
export const uncountOne = (db, id) =>
  db.runAsync('UPDATE dhikr_count SET count = count - 1 WHERE item_id = ? AND count > 0', [id]);

/** @type {(db: Database, ids: string[]) => Promise<unknown>} */
export const resetCounts = (db, ids) =>
  db.runAsync('DELETE FROM dhikr_count WHERE item_id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
