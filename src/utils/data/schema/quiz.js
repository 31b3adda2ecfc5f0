/** `word` is the missing word's place in its ayah, from 1. It is 0 where the ayah itself was asked for. */
export const QUIZ_TABLES = `
  CREATE TABLE quiz_attempt (
    id TEXT PRIMARY KEY NOT NULL,
    surah INTEGER NOT NULL CHECK (surah BETWEEN 1 AND 114),
    from_ayah INTEGER NOT NULL CHECK (from_ayah >= 1),
    to_ayah INTEGER NOT NULL CHECK (to_ayah BETWEEN from_ayah AND 286),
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
    ayah INTEGER NOT NULL CHECK (ayah BETWEEN 1 AND 286),
    word INTEGER NOT NULL CHECK (word >= 0),
    streak INTEGER NOT NULL CHECK (streak >= 0),
    due_on TEXT NOT NULL CHECK (due_on IS date(due_on)),
    PRIMARY KEY (surah, ayah, word)
  ) STRICT;
  CREATE INDEX quiz_review_by_date ON quiz_review (due_on)`;
