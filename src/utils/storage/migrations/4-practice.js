/**
 * A plan holds from its day until the deed's next plan, so an edit never reaches a past day. The first
 * plan is the deed's start. A plan with no target is a yes or no.
 */
export const DEEDS_TABLES = `
  CREATE TABLE deed (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 60),
    position INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE deed_plan (
    deed_id TEXT NOT NULL,
    since TEXT NOT NULL CHECK (since IS date(since)),
    target INTEGER CHECK (target BETWEEN 1 AND 10000),
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (deed_id, since)
  ) STRICT;
  CREATE TABLE deed_entry (
    deed_id TEXT NOT NULL,
    day TEXT NOT NULL CHECK (day IS date(day)),
    value INTEGER NOT NULL CHECK (value BETWEEN 0 AND 99999),
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (deed_id, day)
  ) STRICT`;
