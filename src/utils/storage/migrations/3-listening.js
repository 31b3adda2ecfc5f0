export const DOWNLOAD_TABLES = `CREATE TABLE download (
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
