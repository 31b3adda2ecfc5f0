import { cleanTitle, VALUES } from '../domain/deeds.js';
import { dayKey } from '../domain/hijri.js';

/** @typedef {import('./database.js').Database} Database */
/** @typedef {import('../domain/deeds.js').Deed} Deed */

export const DEEDS = 'deeds';

/**
 * Every deed in the user's order, with the plans and entries that touch a span of days. Each is found
 * by its primary key, so the cost does not grow with the years.
 * @param {Database} db
 * @param {string} from
 * @param {string} to
 * @returns {Promise<import('../domain/deeds.js').DeedRecord[]>}
 */
export async function readDeedRecords(db, from, to) {
  /** @type {{ id: string, title: string, plans: string, entries: string }[]} */
  const rows = await db.getAllAsync(
    `WITH span (first_day, last_day) AS (VALUES (?, ?))
     SELECT id, title,
       (SELECT json_group_array(json_array(since, target, archived) ORDER BY since DESC) FROM deed_plan
        WHERE deed_id = id AND since <= last_day AND since >= coalesce(
          (SELECT max(since) FROM deed_plan WHERE deed_id = id AND since <= first_day), first_day)) AS plans,
       (SELECT json_group_object(day, value) FROM deed_entry
        WHERE deed_id = id AND day BETWEEN first_day AND last_day) AS entries
     FROM deed, span ORDER BY position, id`,
    [from, to],
  );
  /** @param {[string, number | null, number]} plan */
  const toPlan = ([since, target, archived]) => ({ since, target, archived: archived === 1 });
  return rows.map(({ plans, entries, ...deed }) => ({
    ...deed,
    plans: JSON.parse(plans).map(toPlan),
    values: JSON.parse(entries),
  }));
}

/**
 * @param {Database} db
 * @returns {Promise<Deed[]>} Every deed in the user's order, as last edited. CROSS keeps SQLite from scanning every plan.
 */
export async function listDeeds(db) {
  /** @type {(Omit<Deed, 'archived'> & { archived: number })[]} */
  const rows = await db.getAllAsync(
    `SELECT id, title, target, archived FROM deed
     CROSS JOIN deed_plan ON deed_id = id AND since = (SELECT max(since) FROM deed_plan WHERE deed_id = id)
     ORDER BY position, id`,
    [],
  );
  return rows.map((row) => ({ ...row, archived: row.archived === 1 }));
}

/**
 * Adds, edits, archives or restores a deed, from today on.
 * @param {Database} db
 * @param {Deed} deed
 * @param {Date} now
 */
export async function saveDeed(db, { id, title, target, archived }, now) {
  await db.runAsync(
    `INSERT INTO deed (id, title, position, updated_at) VALUES (?, ?, (SELECT coalesce(max(position), 0) + 1 FROM deed), ?)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, updated_at = excluded.updated_at`,
    [id, cleanTitle(title), now.getTime()],
  );
  // After a flight west, an older edit may be dated tomorrow, and would undo this one.
  await db.runAsync('DELETE FROM deed_plan WHERE deed_id = ? AND since >= ?', [id, dayKey(now)]);
  const plan = [id, dayKey(now), target, Number(archived), now.getTime()];
  await db.runAsync(
    'INSERT INTO deed_plan (deed_id, since, target, archived, updated_at) VALUES (?, ?, ?, ?, ?)',
    plan,
  );
}

/**
 * Moves a deed past its neighbour that is not archived.
 * @param {Database} db
 * @param {string} id
 * @param {1 | -1} step
 * @param {Date} now
 */
export async function moveDeed(db, id, step, now) {
  const ids = (await listDeeds(db)).filter((deed) => !deed.archived).map((deed) => deed.id);
  const from = ids.indexOf(id);
  if (from === -1 || ids[from + step] === undefined) return;
  [ids[from], ids[from + step]] = [ids[from + step], id];
  // All are numbered again: deeds merged from a backup may share a position.
  await db.runAsync(
    'UPDATE deed SET position = moved.key, updated_at = ? FROM json_each(?) AS moved WHERE deed.id = moved.value',
    [now.getTime(), JSON.stringify(ids)],
  );
}

/** @type {(db: Database, id: string) => Promise<void>} */
export async function deleteDeed(db, id) {
  await db.runAsync('DELETE FROM deed_entry WHERE deed_id = ?', [id]);
  await db.runAsync('DELETE FROM deed_plan WHERE deed_id = ?', [id]);
  await db.runAsync('DELETE FROM deed WHERE id = ?', [id]);
}

/** @type {(db: Database, id: string) => Promise<number>} */
export async function countRecordedDays(db, id) {
  /** @type {{ days: number }[]} */
  const [{ days }] = await db.getAllAsync('SELECT count(*) AS days FROM deed_entry WHERE deed_id = ? AND value > 0', [
    id,
  ]);
  return days;
}

/** @type {(db: Database, id: string, day: string, value: number, now: Date) => Promise<unknown>} */
export const setEntry = (db, id, day, value, now) =>
  db.runAsync('INSERT OR REPLACE INTO deed_entry (deed_id, day, value, updated_at) VALUES (?, ?, ?, ?)', [
    id,
    day,
    value,
    now.getTime(),
  ]);

/**
 * It adds in SQL, so that no quick tap is lost.
 * @type {(db: Database, id: string, day: string, now: Date) => Promise<unknown>}
 */
export const addOneToEntry = (db, id, day, now) =>
  db.runAsync(
    `INSERT INTO deed_entry (deed_id, day, value, updated_at) VALUES (?, ?, 1, ?)
     ON CONFLICT (deed_id, day) DO UPDATE SET value = min(value + 1, ?), updated_at = excluded.updated_at`,
    [id, day, now.getTime(), VALUES.max],
  );
