import { dayKey } from '../../core/rules/dayKeys.js';
import { rated } from '../rules/rating.js';
import { GRADES } from '../rules/record.js';
import { RECITAL_WORTH } from '../rules/slips.js';
import { listPages, putPages } from './pages.js';
import { isMadeOn, listSlipsOn, putOff, putSlip } from './slips.js';

/** @typedef {import('./pages.js').Database} Database */
/** @typedef {{ record: import('./pages.js').PageRecord, slips: import('./slips.js').StoredSlip[] }} BeforeRating */

/**
 * Gives what `undoRating` needs, or null for a page of which nothing is memorized.
 * @type {(db: Database, page: number, grade: import('../rules/record.js').Grade, now: Date) => Promise<BeforeRating | null>}
 */
export async function ratePage(db, page, grade, now) {
  const today = dayKey(now);
  const [record] = await listPages(db, page, page);
  if (!record) return null;
  const due = await listSlipsOn(db, page, today);
  const older = due.filter((slip) => !isMadeOn(slip, today));
  await putPages(db, [page], [rated(record, grade, older.length < due.length, today)], now);
  const slips = grade >= GRADES.good ? older : [];
  for (const slip of slips) await putOff(db, slip, RECITAL_WORTH, now);
  return { record, slips };
}

/** @type {(db: Database, before: BeforeRating, now: Date) => Promise<void>} */
export async function undoRating(db, { record, slips }, now) {
  await putPages(db, [record.page], [record], now);
  for (const slip of slips) await putSlip(db, slip, now);
}
