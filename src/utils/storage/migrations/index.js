import { inTransaction } from '../sql/database.js';
import bookmarks from './1-bookmarks.js';
import library from './2-library.js';
import listening from './3-listening.js';
import practice from './4-practice.js';
import occasions from './5-occasions.js';
import khatmah from './6-khatmah.js';
import dailyPractice from './7-dailyPractice.js';
import hifz from './8-hifz/index.js';

/** Step N takes the user's database to format N. A released step never changes. */
export const MIGRATIONS = [bookmarks, library, listening, practice, occasions, khatmah, dailyPractice, hifz];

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
