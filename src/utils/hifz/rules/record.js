import { addDays, daysBetween } from '../../core/rules/dayKeys.js';
import { withRange } from './known.js';

/** @typedef {import('./known.js').AyahRange} AyahRange */
/** @typedef {1 | 2 | 3 | 4} Grade */
/**
 * @typedef {object} PageState
 * @property {number} page
 * @property {import('./known.js').Known} known
 * @property {number} stability FSRS's measure, as is `difficulty`.
 * @property {number} difficulty
 * @property {string} seenOn The day of the last revision. Before the first, the day from which its wait is counted.
 * @property {number} interval The days from then until FSRS wants it again.
 * @property {Grade | null} grade The last one.
 * @property {number} revisions
 * @property {number} recentLeft How many more days in a row a new page is revised.
 * @property {string | null} slippedOn The day of the first slip that no later day's revision has followed.
 */
/**
 * `earlier` is the page as it was before the work of the day `changedOn`, or null if none of it was known. A day's list
 * and a second rating start from there, so neither is stored.
 * @typedef {PageState & { changedOn: string | null, earlier: PageState | null }} PageRecord
 */

export const GRADES = /** @type {const} */ ({ again: 1, hard: 2, good: 3, easy: 4 });
export const RECENT_REVISIONS = 5;

/** A page that was known before the app is taken to last a month. One that was just learned lasts about two days. */
const SETTLED = { stability: 30, difficulty: 5, interval: 30, recentLeft: 0 };
const JUST_LEARNED = { stability: 2, difficulty: 5, interval: 1, recentLeft: RECENT_REVISIONS };
const UNREVISED = { grade: null, revisions: 0, slippedOn: null };
const UNCHANGED = { changedOn: null, earlier: null };

/** @type {(day: string | null, today: string) => boolean} Flying west can make today's work bear tomorrow's date. */
export const isToday = (day, today) => day !== null && day >= today && daysBetween(today, day) <= 1;

/** @type {(record: PageRecord, today: string) => PageState | null} The page as the day began. */
export const atDayStart = (record, today) => (isToday(record.changedOn, today) ? record.earlier : record);

/** @type {(record: PageRecord, today: string) => PageState | null} The same, to be stored as `earlier`. */
export function earlierOf({ changedOn, earlier, ...state }, today) {
  return isToday(changedOn, today) ? earlier : state;
}

/** @type {(record: PageState, today: string) => Grade | null} */
export const gradeToday = ({ grade, seenOn }, today) => (isToday(seenOn, today) ? grade : null);

/** @param {PageState} state */
export const isWeak = ({ grade, slippedOn }) => slippedOn !== null || (grade !== null && grade < GRADES.good);

/**
 * Corrects what is known of a page, as if it had been so when the day began. Null is a page of which nothing is known.
 * @type {(page: number, record: PageRecord | undefined, known: import('./known.js').Known, today: string) => PageRecord | null}
 */
export function marked(page, record, known, today) {
  if (!known.includes('1')) return null;
  const settled = { page, ...SETTLED, ...UNREVISED, seenOn: addDays(today, -1) };
  if (!record || !isToday(record.changedOn, today)) return { ...settled, ...UNCHANGED, ...record, known };
  // What was learned today stays today's work.
  const before = [...known]
    .map((digit, at) => (digit === record.known[at] ? (record.earlier?.known[at] ?? '0') : digit))
    .join('');
  return { ...record, known, earlier: before.includes('1') ? { ...settled, ...record.earlier, known: before } : null };
}

/** @type {(page: number, record: PageRecord | undefined, range: AyahRange, today: string) => PageRecord} */
export function learned(page, record, range, today) {
  const known = withRange(page, record?.known, range, true);
  if (known === record?.known) return record;
  const earlier = record ? earlierOf(record, today) : null;
  return { page, ...UNREVISED, seenOn: today, ...record, ...JUST_LEARNED, known, changedOn: today, earlier };
}
