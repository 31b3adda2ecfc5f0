export const LIBRARY_TABLES = `
  CREATE TABLE favourite (
    type TEXT NOT NULL,
    item_id TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    PRIMARY KEY (type, item_id)
  )`;
