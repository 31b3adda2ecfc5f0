// An entry made from a tasbih session has that session's id, so no device can log it twice.
export const PARADISE_TABLES = `
  CREATE TABLE paradise_entry (
    id TEXT PRIMARY KEY NOT NULL,
    act_id TEXT NOT NULL CHECK (length(act_id) BETWEEN 1 AND 40),
    units INTEGER NOT NULL CHECK (units BETWEEN 1 AND 1000000),
    created_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX paradise_entry_by_time ON paradise_entry (created_at);
  CREATE INDEX paradise_entry_by_act ON paradise_entry (act_id, units)`;
