import { selectJson, selectValue } from '../../storage/sql/select.js';
import { LONGEST_OCCASION_MS, occasionEnd } from '../rules/adhkarTime.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */

export const DHIKR_COUNTS = 'dhikrCounts';

/** @typedef {[id: string, count: number, endsAt: number][]} DhikrCounts An item keeps only its latest occasion's. */

/** The ends that a count has if its occasion is under way. */
const runningAt = (/** @type {Date} */ now) => [now.getTime() + 1, now.getTime() + LONGEST_OCCASION_MS];

/** @type {(db: Database) => Promise<DhikrCounts>} */
export const readCounts = (db) =>
  selectJson(db, 'SELECT json_group_array(json_array(item_id, count, ends_at)) FROM dhikr_count');

/**
 * Some chapters' counts, of the occasions under way.
 * @type {(db: Database, chapters: string[], now: Date) => Promise<[...DhikrCounts[number], chapterId: string][]>}
 */
export const readChapterCounts = (db, chapters, now) =>
  selectJson(
    db,
    `SELECT json_group_array(json_array(item_id, count, ends_at, chapter_id)) FROM dhikr_count
    WHERE chapter_id IN (SELECT value FROM json_each(?)) AND ends_at BETWEEN ? AND ?`,
    [JSON.stringify(chapters), ...runningAt(now)],
  );

/**
 * Adds to an item's count, up to its target. The whole chapter's counts then last as long as it does.
 * @param {Database} db
 * @param {{ id: string, chapterId: string, taps: number, target: number, nextPrayerAt?: number }} counted The last is for
 *   adhkar that follow a prayer.
 * @param {Date} now
 * @returns {Promise<boolean>} Whether these taps reached the target.
 */
export async function addTaps(db, counted, now) {
  const { id, chapterId, taps, target } = counted;
  // A recitation that is under way stays its own prayer's, even once the next one's time has come.
  const [begun] = counted.nextPrayerAt ? await readChapterCounts(db, [chapterId], now) : [];
  const endsAt = occasionEnd({ ...counted, nextPrayerAt: begun?.[2] ?? counted.nextPrayerAt }, now);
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
