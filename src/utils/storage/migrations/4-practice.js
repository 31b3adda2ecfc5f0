const TASBIH_TABLES = `
  CREATE TABLE tasbih_session (
    id TEXT PRIMARY KEY NOT NULL,
    phrase TEXT NOT NULL CHECK (length(phrase) BETWEEN 1 AND 80),
    target INTEGER NOT NULL CHECK (target BETWEEN 1 AND 10000),
    count INTEGER NOT NULL CHECK (count BETWEEN 0 AND 100000),
    started_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX tasbih_session_by_start ON tasbih_session (started_at)`;

// An entry made from a tasbih session has that session's id, so no device can log it twice.
const PARADISE_TABLES = `
  CREATE TABLE paradise_entry (
    id TEXT PRIMARY KEY NOT NULL,
    act_id TEXT NOT NULL CHECK (length(act_id) BETWEEN 1 AND 40),
    units INTEGER NOT NULL CHECK (units BETWEEN 1 AND 1000000),
    created_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX paradise_entry_by_time ON paradise_entry (created_at);
  CREATE INDEX paradise_entry_by_act ON paradise_entry (act_id, units)`;

/**
 * A plan holds from its day until the deed's next plan, so an edit never reaches a past day. The first
 * plan is the deed's start. A plan with no target is a yes or no.
 */
const DEEDS_TABLES = `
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

// Written out, since a released migration never changes.
export const LAST_AYAH = `('[
  7,286,200,176,120,165,206,75,129,109,123,111,43,52,99,128,111,110,98,135,112,78,118,64,77,227,93,88,69,60,
  34,30,73,54,45,83,182,88,75,85,54,53,89,59,37,35,38,29,18,45,60,49,62,55,78,96,29,22,24,13,
  14,11,11,18,12,12,30,52,52,44,28,28,20,56,40,31,50,40,46,42,29,19,36,25,22,17,19,26,30,20,
  15,21,11,8,8,19,5,8,8,11,11,8,3,9,5,4,7,3,6,3,5,4,5,6
]' ->> (surah - 1))`;

/** `word` is the missing word's place in its ayah, from 1. It is 0 where the ayah itself was asked for. */
const QUIZ_TABLES = `
  CREATE TABLE quiz_attempt (
    id TEXT PRIMARY KEY NOT NULL,
    surah INTEGER NOT NULL CHECK (surah BETWEEN 1 AND 114),
    from_ayah INTEGER NOT NULL CHECK (from_ayah >= 1),
    to_ayah INTEGER NOT NULL CHECK (to_ayah BETWEEN from_ayah AND ${LAST_AYAH}),
    mode TEXT NOT NULL CHECK (mode IN ('nextAyah', 'missingWord')),
    total INTEGER NOT NULL CHECK (total BETWEEN 1 AND 30),
    correct INTEGER NOT NULL CHECK (correct BETWEEN 0 AND total),
    created_at INTEGER NOT NULL CHECK (created_at BETWEEN 0 AND 8640000000000000)
  ) STRICT;
  CREATE INDEX quiz_attempt_by_date ON quiz_attempt (created_at, id);
  CREATE TABLE quiz_mistake (
    attempt_id TEXT NOT NULL,
    ayah INTEGER NOT NULL CHECK (ayah BETWEEN 1 AND 286),
    word INTEGER NOT NULL CHECK (word >= 0),
    PRIMARY KEY (attempt_id, ayah)
  ) STRICT;
  CREATE TABLE quiz_review (
    surah INTEGER NOT NULL CHECK (surah BETWEEN 1 AND 114),
    ayah INTEGER NOT NULL CHECK (ayah BETWEEN 1 AND ${LAST_AYAH}),
    word INTEGER NOT NULL CHECK (word > 0 OR (word = 0 AND ayah > 1)),
    streak INTEGER NOT NULL CHECK (streak >= 0),
    due_on TEXT NOT NULL CHECK (due_on IS date(due_on)),
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (surah, ayah, word)
  ) STRICT;
  CREATE INDEX quiz_review_by_date ON quiz_review (due_on)`;

export default [TASBIH_TABLES, PARADISE_TABLES, DEEDS_TABLES, QUIZ_TABLES].join(';');
