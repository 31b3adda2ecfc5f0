import { LAST_AYAH } from '../4-practice.js';

// A test can now span surahs, so each mistake names its own. The range counts a surah's ayahs, pages or juzs.
export default `
  CREATE TABLE attempt (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('surah', 'pages', 'juz', 'memorized')),
    surah INTEGER CHECK (surah BETWEEN 1 AND 114) CHECK ((surah NOT NULL) = (kind = 'surah')),
    range_start INTEGER NOT NULL CHECK (range_start >= 1),
    range_end INTEGER NOT NULL
      CHECK (range_end BETWEEN range_start AND CASE kind WHEN 'surah' THEN ${LAST_AYAH} WHEN 'juz' THEN 30 ELSE 604 END),
    mode TEXT NOT NULL CHECK (mode IN ('nextAyah', 'previousAyah', 'missingWord', 'lookAlike')),
    total INTEGER NOT NULL CHECK (total BETWEEN 1 AND 30),
    correct INTEGER NOT NULL CHECK (correct BETWEEN 0 AND total),
    created_at INTEGER NOT NULL CHECK (created_at BETWEEN 0 AND 8640000000000000)
  ) STRICT;
  CREATE TABLE mistake (
    attempt_id TEXT NOT NULL,
    surah INTEGER NOT NULL CHECK (surah BETWEEN 1 AND 114),
    ayah INTEGER NOT NULL CHECK (ayah BETWEEN 1 AND ${LAST_AYAH}),
    word INTEGER NOT NULL CHECK (word >= 0),
    PRIMARY KEY (attempt_id, surah, ayah)
  ) STRICT;
  INSERT INTO attempt SELECT id, 'surah', surah, from_ayah, to_ayah, mode, total, correct, created_at FROM quiz_attempt;
  INSERT INTO mistake SELECT id, surah, ayah, word FROM quiz_mistake JOIN quiz_attempt ON attempt_id = id
    WHERE ayah BETWEEN from_ayah AND to_ayah;
  DROP TABLE quiz_attempt;
  DROP TABLE quiz_mistake;
  ALTER TABLE attempt RENAME TO quiz_attempt;
  ALTER TABLE mistake RENAME TO quiz_mistake;
  CREATE INDEX quiz_attempt_by_date ON quiz_attempt (created_at, id)`;
