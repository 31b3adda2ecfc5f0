/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules.js').Download} Download */

export const DOWNLOADS = 'downloads';

/** @type {(db: Database) => Promise<Download[]>} In the order asked for. */
export async function listDownloads(db) {
  /** @type {(Omit<Download, 'track'> & { track: string })[]} */
  const rows = await db.getAllAsync(
    `SELECT track_id AS id, track, file, state, bytes, total_bytes AS totalBytes, failures, problem
     FROM download ORDER BY position`,
    [],
  );
  return rows.map((row) => ({ ...row, track: JSON.parse(row.track) }));
}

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
