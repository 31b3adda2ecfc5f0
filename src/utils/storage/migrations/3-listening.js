const DOWNLOAD_TABLES = `CREATE TABLE download (
    track_id TEXT PRIMARY KEY NOT NULL,
    track TEXT NOT NULL CHECK (json_extract(track, '$.id') IS track_id),
    file TEXT NOT NULL UNIQUE CHECK (file GLOB '[0-9a-z]*.*' AND file NOT GLOB '*[^0-9a-z.-]*'),
    position INTEGER NOT NULL,
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'done', 'failed')),
    bytes INTEGER NOT NULL DEFAULT 0 CHECK (bytes >= 0),
    total_bytes INTEGER CHECK (total_bytes >= 0),
    failures INTEGER NOT NULL DEFAULT 0 CHECK (failures >= 0),
    problem TEXT
  )`;

const PLAYBACK_TABLES = `
  CREATE TABLE playback_position (
    track_id TEXT PRIMARY KEY NOT NULL,
    position_sec INTEGER NOT NULL CHECK (position_sec BETWEEN 0 AND duration_sec),
    duration_sec INTEGER NOT NULL CHECK (duration_sec > 0),
    updated_at INTEGER NOT NULL
  );
  CREATE INDEX playback_position_by_time ON playback_position (updated_at);
  CREATE TABLE player_preference (
    name TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  )`;

export default [DOWNLOAD_TABLES, PLAYBACK_TABLES].join(';');
