/** @typedef {import('./database.js').Database} Database */
/** @typedef {import('../domain/tasbih.js').Session} Session */

export const TASBIH = 'tasbih';

const SESSIONS =
  'SELECT id, phrase, target, count, started_at AS startedAt, updated_at AS updatedAt FROM tasbih_session';
const NEWEST_FIRST = 'ORDER BY started_at DESC, id DESC';
const RECENT_SESSIONS = 300;

/** @type {(db: Database) => Promise<Session | undefined>} */
export const findCurrentSession = async (db) =>
  /** @type {Session[]} */ (await db.getAllAsync(`${SESSIONS} ${NEWEST_FIRST} LIMIT 1`, []))[0];

/** @type {(db: Database, limit: number) => Promise<Session[]>} */
export const listCompleteSessions = (db, limit) =>
  db.getAllAsync(`${SESSIONS} WHERE count >= target ${NEWEST_FIRST} LIMIT ?`, [limit]);

/** @type {(db: Database) => Promise<{ phrase: string }[]>} */
export const listRecentPhrases = (db) =>
  db.getAllAsync(
    `SELECT phrase FROM (${SESSIONS} ${NEWEST_FIRST} LIMIT ?) GROUP BY phrase ORDER BY max(startedAt) DESC`,
    [RECENT_SESSIONS],
  );

/**
 * An older copy never replaces a newer one.
 * @type {(db: Database, session: Session) => Promise<unknown>}
 */
export const saveSession = (db, { id, phrase, target, count, startedAt, updatedAt }) =>
  db.runAsync(
    `INSERT INTO tasbih_session (id, phrase, target, count, started_at, updated_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET (phrase, target, count, started_at, updated_at) =
       (excluded.phrase, excluded.target, excluded.count, excluded.started_at, excluded.updated_at)
     WHERE excluded.updated_at >= updated_at`,
    [id, phrase, target, count, startedAt, updatedAt],
  );
