import { addDays, dayKey } from '../../core/rules/dayKeys.js';
import { pageOf } from '../../quran/rules/quran.js';
import { TOUCH } from '../../storage/sql/database.js';
import { pageRange } from '../rules/known.js';
import { SLIP_INTERVALS } from '../rules/slips.js';

/** @typedef {import('../../storage/sql/database.js').Database} Database */
/** @typedef {import('../rules/slips.js').Slip} Slip */
/** @typedef {Slip & { streak: number, dueOn: string }} StoredSlip */

const SLIPS = 'SELECT surah, ayah, word, streak, due_on AS dueOn FROM hifz_slip';
const IS_SLIP = 'surah = ? AND ayah = ? AND word = ?';
const keyOf = (/** @type {Slip} */ { surah, ayah, word }) => [surah, ayah, word];

/** A day further off than any interval was set under a wrong clock. It takes `dueDays`. */
const IS_DUE = '(due_on <= ? OR due_on > ?)';
const dueDays = (/** @type {string} */ today) => [today, addDays(today, Math.max(...SLIP_INTERVALS) + 1)];

/** @type {(slip: StoredSlip, today: string) => boolean} */
export const isMadeOn = ({ streak, dueOn }, today) => streak === 0 && dueOn === today;

/** @type {(db: Database, page: number, dueOn?: string) => Promise<StoredSlip[]>} All of them, or those due on a day. */
export function listSlipsOn(db, page, dueOn) {
  const { from, to } = pageRange(page);
  return db.getAllAsync(
    `${SLIPS} WHERE (surah, ayah) BETWEEN (?, ?) AND (?, ?) AND ${dueOn ? IS_DUE : 'true'} ORDER BY surah, ayah, word`,
    [from.surah, from.ayah, to.surah, to.ayah, ...(dueOn ? dueDays(dueOn) : [])],
  );
}

/** @type {(db: Database, slip: StoredSlip, now: Date) => Promise<unknown>} */
export const putSlip = (db, slip, now) =>
  db.runAsync(
    `INSERT INTO hifz_slip VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET streak = excluded.streak, due_on = excluded.due_on, ${TOUCH}`,
    [...keyOf(slip), slip.streak, slip.dueOn, now.getTime()],
  );

/** @type {(db: Database, slip: Slip) => Promise<unknown>} */
const deleteSlip = (db, slip) => db.runAsync(`DELETE FROM hifz_slip WHERE ${IS_SLIP}`, keyOf(slip));

/** @type {(db: Database, slip: Slip, now: Date) => Promise<void>} The test can ask it at once, and its page is due tomorrow. */
export async function recordSlip(db, slip, now) {
  await putSlip(db, { ...slip, streak: 0, dueOn: dayKey(now) }, now);
  await db.runAsync('UPDATE hifz_page SET slipped_on = ? WHERE page = ? AND slipped_on IS NULL', [
    dayKey(now),
    pageOf(slip),
  ]);
}

/** @type {(db: Database, slip: Slip, now: Date) => Promise<void>} Takes back a slip that was marked by mistake. */
export async function removeSlip(db, slip, now) {
  const [page, today] = [pageOf(slip), dayKey(now)];
  await deleteSlip(db, slip);
  if ((await listSlipsOn(db, page)).some((other) => isMadeOn(other, today))) return;
  await db.runAsync('UPDATE hifz_page SET slipped_on = NULL WHERE page = ? AND slipped_on = ?', [page, today]);
}

/** @type {(db: Database, slip: StoredSlip, rightAnswers: number, now: Date) => Promise<unknown>} */
export function putOff(db, slip, rightAnswers, now) {
  const streak = slip.streak + rightAnswers;
  if (streak > SLIP_INTERVALS.length) return deleteSlip(db, slip);
  return putSlip(db, { ...slip, streak, dueOn: addDays(dayKey(now), SLIP_INTERVALS[streak - 1]) }, now);
}

/** @type {(db: Database, slip: Slip, now: Date) => Promise<void>} Puts off a slip that was due, and nothing else. */
export async function recordRightAnswer(db, slip, now) {
  /** @type {StoredSlip[]} */
  const [due] = await db.getAllAsync(`${SLIPS} WHERE ${IS_SLIP} AND ${IS_DUE}`, [
    ...keyOf(slip),
    ...dueDays(dayKey(now)),
  ]);
  if (due) await putOff(db, due, 1, now);
}

/**
 * How many ayahs have a slip that is due, counted up to `limit`, and the day of the first slip.
 * @type {(db: Database, today: string, limit: number) => Promise<{ due: number, nextDay: string | null }>}
 */
export async function countDueSlips(db, today, limit) {
  /** @type {{ due: number, nextDay: string | null }[]} */
  const [counted] = await db.getAllAsync(
    `SELECT count(*) AS due, (SELECT min(due_on) FROM hifz_slip) AS nextDay
     FROM (SELECT DISTINCT surah, ayah FROM hifz_slip WHERE ${IS_DUE} LIMIT ?)`,
    [...dueDays(today), limit],
  );
  return counted;
}

/**
 * The slips that have waited longest, in the mushaf's order, whether or not their pages are memorized. An ayah comes
 * once, since a second question would show the first one's answer.
 * @type {(db: Database, today: string, limit: number) => Promise<Slip[]>}
 */
export const listDueSlips = (db, today, limit) =>
  db.getAllAsync(
    `SELECT surah, ayah, word FROM (
       SELECT surah, ayah, word, min(due_on) AS oldest FROM hifz_slip WHERE ${IS_DUE}
       GROUP BY surah, ayah ORDER BY oldest, surah, ayah LIMIT ?
     ) ORDER BY surah, ayah`,
    [...dueDays(today), limit],
  );
