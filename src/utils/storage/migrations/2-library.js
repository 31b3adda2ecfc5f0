export default `
  CREATE TABLE favourite (
    type TEXT NOT NULL,
    item_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    PRIMARY KEY (type, item_id)
  );
  CREATE TABLE dhikr_count (
    item_id TEXT PRIMARY KEY NOT NULL,
    day TEXT NOT NULL CHECK (day GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    count INTEGER NOT NULL CHECK (typeof(count) = 'integer' AND count >= 0)
  );
  CREATE TABLE book_place (
    book TEXT PRIMARY KEY NOT NULL,
    item_id TEXT NOT NULL,
    position REAL NOT NULL CHECK (typeof(position) = 'real' AND position >= 0),
    updated_at INTEGER NOT NULL
  )`;
