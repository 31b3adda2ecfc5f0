import { SPEEDS } from '../domain/playback.js';
import { timeAfterAll } from './database.js';

/** @typedef {import('./database.js').Database} Database */
/** @typedef {import('../domain/playback.js').Progress} Progress */
/** @typedef {'speed' | 'recording'} Preference */

export const POSITIONS = 'playbackPositions';
export const PLAYER_PREFERENCES = 'playerPreferences';

/** @type {(db: Database, trackId: string, progress: Progress, time: number) => Promise<unknown>} */
export const putPosition = (db, trackId, { position, duration }, time) =>
  db.runAsync(`INSERT OR REPLACE INTO playback_position VALUES (?, ?, ?, ${timeAfterAll('playback_position')})`, [
    trackId,
    Math.floor(Math.min(position, duration)),
    Math.max(Math.floor(duration), 1),
    time,
  ]);

/**
 * Makes a track the one to go on with, from its saved position or else from its beginning.
 * @type {(db: Database, trackId: string, time: number) => Promise<void>}
 */
export async function markLatest(db, trackId, time) {
  /** @type {Progress[]} */
  const [saved = { position: 0, duration: 0 }] = await db.getAllAsync(
    'SELECT position_sec AS position, duration_sec AS duration FROM playback_position WHERE track_id = ?',
    [trackId],
  );
  await putPosition(db, trackId, saved, time);
}

/** @type {(db: Database, trackId: string) => Promise<unknown>} */
export const deletePosition = (db, trackId) =>
  db.runAsync('DELETE FROM playback_position WHERE track_id = ?', [trackId]);

/** @type {(db: Database) => Promise<Progress & { trackId: string } | null>} */
export async function readLatestPosition(db) {
  /** @type {(Progress & { trackId: string })[]} */
  const rows = await db.getAllAsync(
    `SELECT track_id AS trackId, position_sec AS position, duration_sec AS duration
     FROM playback_position ORDER BY updated_at DESC, rowid DESC LIMIT 1`,
    [],
  );
  return rows[0] ?? null;
}

/** @type {(db: Database) => Promise<{ positions: (Progress & { trackId: string })[], speed: number }>} In one query. */
export async function readRemembered(db) {
  /** @type {{ positions: string, speed: string | null }[]} */
  const [row] = await db.getAllAsync(
    `SELECT (SELECT value FROM player_preference WHERE name = 'speed') AS speed,
       json_group_array(json_object('trackId', track_id, 'position', position_sec, 'duration', duration_sec)) AS positions
     FROM playback_position`,
    [],
  );
  return { positions: JSON.parse(row.positions), speed: SPEEDS.find((speed) => String(speed) === row.speed) ?? 1 };
}

/** @type {(db: Database, name: Preference, value: string) => Promise<unknown>} */
export const putPreference = (db, name, value) =>
  db.runAsync('INSERT OR REPLACE INTO player_preference VALUES (?, ?)', [name, value]);

/** @type {(db: Database, name: Preference) => Promise<string | null>} */
export async function readPreference(db, name) {
  /** @type {{ value: string }[]} */
  const rows = await db.getAllAsync('SELECT value FROM player_preference WHERE name = ?', [name]);
  return rows[0]?.value ?? null;
}
