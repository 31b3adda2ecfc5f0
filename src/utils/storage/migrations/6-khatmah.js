// One with no `closed_on` is running. A unique index must not say so: an import's INSERT OR REPLACE would drop a row.
export default `
  CREATE TABLE khatmah (
    id TEXT PRIMARY KEY NOT NULL,
    first_page INTEGER NOT NULL CHECK (first_page BETWEEN 1 AND 604),
    next_page INTEGER NOT NULL CHECK (next_page BETWEEN first_page AND 605),
    started_on TEXT NOT NULL CHECK (started_on IS date(started_on)),
    plan_day TEXT NOT NULL CHECK (plan_day IS date(plan_day)),
    plan_page INTEGER NOT NULL CHECK (plan_page BETWEEN 1 AND 604),
    ends_on TEXT NOT NULL CHECK (ends_on IS date(ends_on) AND ends_on >= plan_day),
    daily_pages INTEGER CHECK (daily_pages BETWEEN 1 AND 604),
    day TEXT NOT NULL CHECK (day IS date(day)),
    day_page INTEGER NOT NULL CHECK (day_page BETWEEN 1 AND min(next_page, 604)),
    deed_id TEXT,
    closed_on TEXT CHECK (closed_on IS date(closed_on) AND (closed_on NOT NULL OR next_page <= 604)),
    updated_at INTEGER NOT NULL
  ) STRICT`;
