export const PLAYBACK_TABLES = `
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
