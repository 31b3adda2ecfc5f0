import Database from 'better-sqlite3';
import { MIGRATIONS } from '../../src/utils/storage/migrations/index.js';
import { PHRASES } from '../../src/utils/tasbih/strings.js';

const FIRST_NOON = new Date(2016, 0, 2, 12).getTime();
const DAY_MS = 86_400_000;
const DAILY_UNITS = { 'four-words': 99, hawqala: 33, 'twelve-rakahs': 1, ikhlas: 10 };

/**
 * A user.db with four tasbih sessions and four garden entries for each day.
 * @param {number} days
 */
export function practiceDatabase(days) {
  const db = new Database(':memory:');
  db.exec(`${MIGRATIONS.join(';')}; PRAGMA user_version = ${MIGRATIONS.length}`);
  const addSession = db.prepare('INSERT INTO tasbih_session VALUES (?, ?, 33, 33, ?, ?, ?, NULL)');
  const addEntry = db.prepare('INSERT INTO paradise_entry VALUES (?, ?, ?, ?)');
  for (let day = 0; day < days; day += 1) {
    Object.entries(DAILY_UNITS).forEach(([actId, units], index) => {
      const time = FIRST_NOON + day * DAY_MS + index * 60_000;
      addSession.run(crypto.randomUUID(), PHRASES[index], time, time, time);
      addEntry.run(crypto.randomUUID(), actId, units, time);
    });
  }
  return db.serialize();
}
