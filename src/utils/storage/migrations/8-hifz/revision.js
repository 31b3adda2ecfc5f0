import { LAST_AYAH } from '../4-practice.js';

/** `known` has a digit for each ayah of the page. `earlier` is the row before the work of the day `changed_on`. */
const PAGES = `
  CREATE TABLE hifz_page (
    page INTEGER PRIMARY KEY CHECK (page BETWEEN 1 AND 604),
    known TEXT NOT NULL CHECK (known GLOB '*1*' AND known NOT GLOB '*[^01]*'),
    stability REAL NOT NULL CHECK (stability >= 0.001),
    difficulty REAL NOT NULL CHECK (difficulty BETWEEN 1 AND 10),
    seen_on TEXT NOT NULL CHECK (seen_on IS date(seen_on)),
    interval_days INTEGER NOT NULL CHECK (interval_days > 0),
    grade INTEGER CHECK (grade BETWEEN 1 AND 4),
    revisions INTEGER NOT NULL CHECK (revisions >= 0),
    recent_left INTEGER NOT NULL CHECK (recent_left >= 0),
    slipped_on TEXT CHECK (slipped_on IS date(slipped_on)),
    changed_on TEXT CHECK (changed_on IS date(changed_on)),
    earlier TEXT CHECK (earlier IS NULL OR json_type(earlier) = 'object'),
    updated_at INTEGER NOT NULL
  ) STRICT`;

/** `word` counts the printed page's words from 1. It is 0 for the whole ayah. */
const SLIPS = `
  CREATE TABLE hifz_slip (
    surah INTEGER NOT NULL CHECK (surah BETWEEN 1 AND 114),
    ayah INTEGER NOT NULL CHECK (ayah BETWEEN 1 AND ${LAST_AYAH}),
    word INTEGER NOT NULL CHECK (word >= 0),
    streak INTEGER NOT NULL CHECK (streak >= 0),
    due_on TEXT NOT NULL CHECK (due_on IS date(due_on)),
    updated_at INTEGER NOT NULL,
    PRIMARY KEY (surah, ayah, word)
  ) STRICT;
  CREATE INDEX hifz_slip_by_date ON hifz_slip (due_on)`;

/** At eight places the test counted as one word what the page sets as two, so the words after them move on by one. */
const MISTAKES = `
  WITH pair (surah, ayah, at) AS (
    VALUES (3, 53, 1), (4, 91, 8), (23, 44, 5), (30, 28, 8), (40, 31, 10), (41, 51, 6), (45, 33, 1), (63, 10, 2)
  )
  INSERT INTO hifz_slip
  SELECT surah, ayah, word + coalesce(word > at, 0), streak, due_on, updated_at
  FROM quiz_review LEFT JOIN pair USING (surah, ayah);
  DROP TABLE quiz_review`;

export default [PAGES, SLIPS, MISTAKES].join(';');
