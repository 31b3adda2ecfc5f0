import { inTransaction } from './database.js';
import { DOWNLOAD_TABLES } from './schema/downloads.js';
import { FORMAT_5 } from './schema/format5.js';
import { LIBRARY_TABLES } from './schema/library.js';
import { PLAYBACK_TABLES } from './schema/playback.js';
import { QUIZ_TABLES } from './schema/quiz.js';
import { DEEDS_TABLES } from './schema/deeds.js';
import { PARADISE_TABLES } from './schema/paradise.js';
import { TASBIH_TABLES } from './schema/tasbih.js';

/** Entry N takes the user database from format N to N + 1. A released entry never changes. */
export const MIGRATIONS = [
  `CREATE TABLE bookmark (
    id TEXT PRIMARY KEY NOT NULL,
    surah INTEGER NOT NULL,
    ayah INTEGER NOT NULL,
    note TEXT NOT NULL CHECK (length(note) <= 200),
    created_at INTEGER NOT NULL,
    UNIQUE (surah, ayah)
  )`,
  LIBRARY_TABLES,
  [DOWNLOAD_TABLES, PLAYBACK_TABLES].join(';'),
  [TASBIH_TABLES, PARADISE_TABLES, DEEDS_TABLES, QUIZ_TABLES].join(';'),
  FORMAT_5,
];

export class NewerFormatError extends Error {}

/**
 * Each step and its version number commit together, so a kill leaves one format or the next.
 * @param {import('./database.js').Database} db
 * @param {string[]} [migrations]
 */
export async function migrate(db, migrations = MIGRATIONS) {
  /** @type {{ user_version: number }[]} */
  const [{ user_version: format }] = await db.getAllAsync('PRAGMA user_version', []);
  if (format > migrations.length) {
    throw new NewerFormatError(`User data is in format ${format}; this app reads ${migrations.length}`);
  }
  for (let step = format; step < migrations.length; step += 1) {
    await inTransaction(db, () => db.execAsync(`${migrations[step]}; PRAGMA user_version = ${step + 1}`));
  }
}
