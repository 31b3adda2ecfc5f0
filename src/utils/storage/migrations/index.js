import { inTransaction } from '../sql/database.js';
import { LIBRARY_TABLES } from './2-library.js';
import { DOWNLOAD_TABLES } from './3-listening.js';
import { DEEDS_TABLES } from './4-practice.js';
import { FORMAT_5 } from './5-occasions.js';
import { PARADISE_TABLES } from './paradise.js';
import { PLAYBACK_TABLES } from './playback.js';
import { QUIZ_TABLES } from './quiz.js';
import { TASBIH_TABLES } from './tasbih.js';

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
 * @param {import('../sql/database.js').Database} db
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
