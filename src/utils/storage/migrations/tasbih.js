export const TASBIH_TABLES = `
  CREATE TABLE tasbih_session (
    id TEXT PRIMARY KEY NOT NULL,
    phrase TEXT NOT NULL CHECK (length(phrase) BETWEEN 1 AND 80),
    target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 10000),
    count INTEGER NOT NULL CHECK (count BETWEEN 0 AND 100000),
    started_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX tasbih_session_by_start ON tasbih_session (started_at)`;
