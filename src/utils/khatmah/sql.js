import { dayKey } from '../core/rules/dayKeys.js';
import { completeDeed, setEntry } from '../deeds/sql.js';
import { timeAfterAll } from '../storage/sql/database.js';
import { selectRow } from '../storage/sql/select.js';
import { onDay, portionOf } from './rules/plan.js';

/** @typedef {import('../storage/sql/database.js').Database} Database */
/** @typedef {import('./rules/plan.js').Khatmah} Khatmah */
/** @typedef {{ before: Khatmah, after: Khatmah, deed?: { id: string, day: string, value: number } }} Change `deed` was ticked, and had that value. */

export const KHATMAH = 'khatmah';

/** In the table's order. */
const FIELDS = /** @type {(keyof Khatmah)[]} */ (
  'id firstPage nextPage startedOn planDay planPage endsOn dailyPages day dayPage deedId closedOn'.split(' ')
);
const SELECT = `SELECT ${FIELDS.map((field) => `${field.replace(/[A-Z]/g, '_$&')} AS ${field}`)} FROM khatmah`;
const NEWEST_FIRST = 'closed_on DESC NULLS FIRST, updated_at DESC';

/** @type {(db: Database) => Promise<Khatmah | null>} The running one, or else the last that was closed. */
export const readLatest = async (db) => (await selectRow(db, `${SELECT} ORDER BY ${NEWEST_FIRST} LIMIT 1`)) ?? null;

/** @type {(db: Database, limit: number) => Promise<Khatmah[]>} */
export const listClosed = (db, limit) =>
  db.getAllAsync(`${SELECT} WHERE closed_on NOT NULL ORDER BY ${NEWEST_FIRST} LIMIT ?`, [limit]);

/** @type {(db: Database, khatmah: Khatmah, now: Date) => Promise<void>} Does nothing if two would then be running. */
export async function putKhatmah(db, khatmah, now) {
  await db.runAsync(
    `INSERT OR REPLACE INTO khatmah SELECT ${FIELDS.map(() => '?')}, ${timeAfterAll('khatmah')}
     WHERE ? NOT NULL OR NOT EXISTS (SELECT 1 FROM khatmah WHERE closed_on IS NULL AND id != ?)`,
    [...FIELDS.map((field) => khatmah[field]), now.getTime(), khatmah.closedOn, khatmah.id],
  );
}

/** @type {(db: Database, id: string) => Promise<unknown>} */
export const deleteKhatmah = (db, id) => db.runAsync('DELETE FROM khatmah WHERE id = ?', [id]);

/**
 * Edits the running khatmah as it stands today, and ticks its deed if that completes the portion.
 * @type {(db: Database, edit: (khatmah: Khatmah) => Khatmah, now: Date) => Promise<Change | null>}
 */
export async function changeRunning(db, edit, now) {
  const stored = await readLatest(db);
  if (!stored || stored.closedOn) return null;
  const before = onDay(stored, dayKey(now));
  const after = edit(before);
  await putKhatmah(db, after, now);
  const isDue = portionOf(after).left === 0 && (portionOf(before).left > 0 || after.deedId !== before.deedId);
  return {
    before,
    after,
    deed: isDue && after.deedId ? await completeDeed(db, after.deedId, dayKey(now), now) : undefined,
  };
}

/** @type {(db: Database, change: Change, now: Date) => Promise<void>} */
export async function undoChange(db, { before, deed }, now) {
  await putKhatmah(db, before, now);
  if (deed) await setEntry(db, deed.id, deed.day, deed.value, now);
}
