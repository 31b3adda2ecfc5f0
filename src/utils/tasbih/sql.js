import { selectColumn, selectRow } from '../storage/sql/select.js';
import { AFTER_PRAYER_ITEM } from './rules/afterPrayer.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules/session.js').Session} Session */
/** @typedef {Session & { gardenUnits: number | null }} PastSession With what the garden has of it. */

export const TASBIH = 'tasbih';

const COLUMNS =
  'id, phrase, target, sequence, count, started_at AS startedAt, updated_at AS updatedAt, completed_at AS completedAt';
const CURRENT_ID = '(SELECT session_id FROM tasbih_current)';
const NEWEST_FIRST = 'ORDER BY coalesce(completed_at, updated_at) DESC, id DESC';
const RECENT_SESSIONS = 300;

/** @type {(db: Database) => Promise<Session | undefined>} */
export const findCurrentSession = (db) =>
  selectRow(db, `SELECT ${COLUMNS} FROM tasbih_session WHERE id = ${CURRENT_ID}`);

/** @type {(db: Database, limit: number) => Promise<PastSession[]>} Every session with a count, except the one under way. */
export const listSessions = (db, limit) =>
  db.getAllAsync(
    `SELECT ${COLUMNS}, (SELECT units FROM paradise_entry WHERE id = tasbih_session.id) AS gardenUnits
     FROM tasbih_session WHERE count >= target OR (count > 0 AND id IS NOT ${CURRENT_ID}) ${NEWEST_FIRST} LIMIT ?`,
    [limit],
  );

/** @type {(db: Database) => Promise<{ phrase: string }[]>} */
export const listRecentPhrases = (db) =>
  db.getAllAsync(
    `SELECT phrase FROM (SELECT phrase, updated_at FROM tasbih_session WHERE sequence IS NULL ${NEWEST_FIRST} LIMIT ?)
     GROUP BY phrase ORDER BY max(updated_at) DESC`,
    [RECENT_SESSIONS],
  );

/** @type {(catalog: Database) => Promise<string[]>} Each step of the sequence, as the Fortress words it. */
export const readStepWords = (catalog) =>
  selectColumn(
    catalog,
    `SELECT substr(body, 1 + (value ->> 'start'), (value ->> 'end') - (value ->> 'start'))
     FROM item, json_each(steps) WHERE item.id = ? ORDER BY json_each.key`,
    [AFTER_PRAYER_ITEM],
  );

/**
 * Stores a session as the current one. One in which nothing was counted leaves no row behind.
 * @type {(db: Database, session: Session) => Promise<void>}
 */
export async function saveCurrentSession(db, session) {
  const { id, phrase, target, sequence = null, count, startedAt, updatedAt, completedAt } = session;
  await db.runAsync(
    `INSERT OR REPLACE INTO tasbih_session (id, phrase, target, sequence, count, started_at, updated_at, completed_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, phrase, target, sequence, count, startedAt, updatedAt, completedAt],
  );
  await db.runAsync(`DELETE FROM tasbih_session WHERE id = ${CURRENT_ID} AND id != ? AND count = 0`, [id]);
  await db.runAsync('INSERT OR REPLACE INTO tasbih_current VALUES (1, ?)', [id]);
}
