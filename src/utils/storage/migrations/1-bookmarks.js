export default `CREATE TABLE bookmark (
    id TEXT PRIMARY KEY NOT NULL,
    surah INTEGER NOT NULL,
    ayah INTEGER NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 200),
    created_at INTEGER NOT NULL,
    UNIQUE (surah, ayah)
  )`;
