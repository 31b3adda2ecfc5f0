import { timeAfterAll } from '../../storage/sql/database.js';
import { selectJson, selectRow } from '../../storage/sql/select.js';
import { restoreDrill, storeDrill } from '../rules/drill.js';
import { SPEEDS } from '../rules/playback.js';
import { MOST_RECENT } from '../rules/reciters.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/playback.js').Progress} Progress */
/** @typedef {'speed' | 'videoSpeed' | 'recording' | 'tafsir' | 'drill'} Preference */
/** @typedef {import('../rules/drill.js').Drill} Drill */

export const POSITIONS = 'playbackPositions';
export const PLAYER_PREFERENCES = 'playerPreferences';
export const UNFINISHED_DRILL = 'unfinishedDrill';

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
 * @type {(db: Database, trackId: string, time: number) => Promise<unknown>}
 */
export const markLatest = (db, trackId, time) =>
  db.runAsync(
    `INSERT INTO playback_position VALUES (?, 0, 1, ${timeAfterAll('playback_position')}) ON CONFLICT (track_id)
     DO UPDATE SET position_sec = iif(position_sec < duration_sec, position_sec, 0), updated_at = excluded.updated_at`,
    [trackId, time],
  );

/** @type {(db: Database) => Promise<Progress & { trackId: string } | null>} Of a track that is not finished. */
export const readLatestPosition = async (db) =>
  (await selectRow(
    db,
    `SELECT track_id AS trackId, position_sec AS position, duration_sec AS duration
     FROM playback_position WHERE position_sec < duration_sec AND track_id NOT GLOB 'video:*'
     ORDER BY updated_at DESC, rowid DESC LIMIT 1`,
  )) ?? null;

/**
 * In one query. The latest position is last.
 * @type {(db: Database) => Promise<{ positions: (Progress & { trackId: string })[], speed: number, videoSpeed: number }>}
 */
export async function readRemembered(db) {
  /** @type {{ positions: string, speed: string | null, videoSpeed: string | null }[]} */
  const [row] = await db.getAllAsync(
    `SELECT (SELECT value FROM player_preference WHERE name = 'speed') AS speed,
       (SELECT value FROM player_preference WHERE name = 'videoSpeed') AS videoSpeed,
       json_group_array(json_object('trackId', track_id, 'position', position_sec, 'duration', duration_sec)) AS positions
     FROM (SELECT * FROM playback_position ORDER BY updated_at)`,
    [],
  );
  const speedOf = (/** @type {string | null} */ stored) => SPEEDS.find((speed) => String(speed) === stored) ?? 1;
  return { positions: JSON.parse(row.positions), speed: speedOf(row.speed), videoSpeed: speedOf(row.videoSpeed) };
}

/** @type {(db: Database) => Promise<string[]>} The recording that was last chosen or heard, then those heard before it. */
export const listRecentRecordings = (db) =>
  selectJson(
    db,
    `SELECT json_group_array(id) FROM (SELECT id FROM (
       SELECT value AS id, NULL AS time FROM player_preference WHERE name = 'recording'
       UNION ALL SELECT rtrim(rtrim(track_id, '0123456789'), ':'), updated_at
       FROM playback_position WHERE track_id GLOB 'recitation:*'
     ) GROUP BY id ORDER BY max(time IS NULL) DESC, max(time) DESC LIMIT ?)`,
    [MOST_RECENT],
  );

/** @type {(db: Database, name: Preference, value: string) => Promise<unknown>} */
export const putPreference = (db, name, value) =>
  db.runAsync('INSERT OR REPLACE INTO player_preference VALUES (?, ?)', [name, value]);

/** @type {(db: Database) => Promise<Partial<Record<Preference, string>>>} */
export const readPreferences = (db) => selectJson(db, 'SELECT json_group_object(name, value) FROM player_preference');

/** @type {(db: Database, drill: Drill | null) => Promise<unknown>} */
export const putUnfinishedDrill = (db, drill) =>
  drill
    ? putPreference(db, 'drill', storeDrill(drill))
    : db.runAsync("DELETE FROM player_preference WHERE name = 'drill'", []);

/** @type {(db: Database) => Promise<Drill | null>} */
export const readUnfinishedDrill = async (db) => restoreDrill((await readPreferences(db)).drill);
