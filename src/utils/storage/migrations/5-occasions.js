/**
 * SQLite changes a column or a check only by making its table anew.
 * @type {(table: string, definition: string, fromOld: string) => string}
 */
const remake = (table, definition, fromOld) => `
  ALTER TABLE ${table} RENAME TO old;
  CREATE TABLE ${table} ${definition};
  INSERT INTO ${table} SELECT ${fromOld} FROM old;
  DROP TABLE old`;

// Each text has room for its letters' vowels, which its limit no longer counts.
const BOOKMARKS = remake(
  'bookmark',
  `(
    id TEXT PRIMARY KEY NOT NULL,
    surah INTEGER NOT NULL,
    ayah INTEGER NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 800),
    created_at INTEGER NOT NULL,
    UNIQUE (surah, ayah)
  )`,
  '*',
);

// A count holds until its occasion ends. The old ones held until local midnight.
const DHIKR_COUNTS = remake(
  'dhikr_count',
  `(
    item_id TEXT PRIMARY KEY NOT NULL,
    chapter_id TEXT,
    count INTEGER NOT NULL CHECK (count >= 0),
    ends_at INTEGER NOT NULL
  ) STRICT`,
  "item_id, NULL, count, 1000 * coalesce(unixepoch(day, '+1 day', 'utc'), 0)",
);

// The current session is named, so that no date has to be bent to keep it last.
const TASBIH = `${remake(
  'tasbih_session',
  `(
    id TEXT PRIMARY KEY NOT NULL,
    phrase TEXT NOT NULL CHECK (length(phrase) BETWEEN 1 AND 320),
    target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 10000),
    count INTEGER NOT NULL CHECK (count BETWEEN 0 AND 100000),
    started_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    completed_at INTEGER CHECK ((completed_at IS NULL) = (count < target))
  ) STRICT`,
  '*, iif(count >= target, updated_at, NULL)',
)};
  CREATE INDEX tasbih_session_by_date ON tasbih_session (coalesce(completed_at, updated_at), id);
  CREATE TABLE tasbih_current (slot INTEGER PRIMARY KEY CHECK (slot = 1), session_id TEXT NOT NULL) STRICT;
  INSERT INTO tasbih_current SELECT 1, id FROM tasbih_session ORDER BY started_at DESC, id DESC LIMIT 1`;

// A tick is kept apart from a number, so that a change of kind mistakes neither for the other.
const DEEDS = `${remake(
  'deed',
  `(
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 240),
    position INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT`,
  '*',
)};
  ALTER TABLE deed_entry ADD ticked INTEGER NOT NULL DEFAULT 0 CHECK (ticked IN (0, 1));
  UPDATE deed_entry SET ticked = 1, value = iif(value = 1, 0, value) WHERE value > 0 AND (
    SELECT target IS NULL FROM deed_plan
    WHERE deed_plan.deed_id = deed_entry.deed_id AND since <= day ORDER BY since DESC LIMIT 1
  )`;

export default [BOOKMARKS, DHIKR_COUNTS, TASBIH, DEEDS].join(';');
