import { selectJson } from '../storage/sql/select.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules.js').Download} Download */

export const DOWNLOADS = 'downloads';

/** @type {(db: Database) => Promise<Download[]>} In the order asked for. */
export const listDownloads = (db) =>
  selectJson(
    db,
    `SELECT json_group_array(json_object('id', track_id, 'track', json(track), 'file', file, 'state', state,
       'bytes', bytes, 'totalBytes', total_bytes, 'failures', failures, 'problem', problem) ORDER BY position) FROM download`,
  );

/** @type {(db: Database, downloads: Download[]) => Promise<unknown>} New ones go to the end of the queue. */
export const putDownloads = (db, downloads) =>
  db.runAsync(
    `INSERT INTO download (track_id, track, file, position, state, bytes, total_bytes, failures, problem)
     SELECT value ->> 'id', value -> 'track', value ->> 'file', key + (SELECT ifnull(max(position), 0) + 1 FROM download),
       value ->> 'state', value ->> 'bytes', value ->> 'totalBytes', value ->> 'failures', value ->> 'problem'
     FROM json_each(?) WHERE true
     ON CONFLICT (track_id) DO UPDATE SET track = excluded.track, file = excluded.file, state = excluded.state,
       bytes = excluded.bytes, total_bytes = excluded.total_bytes, failures = excluded.failures, problem = excluded.problem`,
    [JSON.stringify(downloads)],
  );

/** @type {(db: Database, ids: string[]) => Promise<unknown>} */
export const deleteDownloads = (db, ids) =>
  db.runAsync('DELETE FROM download WHERE track_id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]);
