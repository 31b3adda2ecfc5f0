import { JUZ_STARTS } from '../../quran/rules/quran.js';
import { LAST_PAGE, numbersFrom } from './known.js';
import { candidateOf, planDay } from './plan.js';
import { gradeToday, isWeak } from './record.js';

export const STATES = /** @type {const} */ (['known', 'due', 'weak', 'partial', 'unknown']);
/** @typedef {(typeof STATES)[number]} State */
/** @typedef {{ page: number, state: State, isDue: boolean, record?: import('./record.js').PageRecord }} MapPage */

/** @param {number} juz The print gives each twenty pages, though a few begin some lines off their first. */
const firstPageOf = (juz) => (juz === 1 ? 1 : juz > JUZ_STARTS.length ? LAST_PAGE + 1 : 20 * juz - 18);

/**
 * Each juz's pages. A page shows its most pressing state: weak, then due, then partly known.
 * @type {(records: import('./record.js').PageRecord[], settings: import('./settings.js').HifzSettings, today: string) => MapPage[][]}
 */
export function mapOf(records, settings, today) {
  const byPage = new Map(records.map((record) => [record.page, record]));
  const revisions = planDay(records, settings, today).tasks.filter(({ kind }) => kind !== 'new');
  const listed = new Set(revisions.map(({ page }) => page));
  /** @type {(page: number) => MapPage} */
  function describe(page) {
    const record = byPage.get(page);
    if (!record) return { page, state: 'unknown', isDue: false };
    const { daysLeft, lateness } = candidateOf(record, settings.longestGap, today);
    const isDue = gradeToday(record, today) === null && (listed.has(page) || daysLeft <= 0 || lateness >= 1);
    const state = isWeak(record) ? 'weak' : isDue ? 'due' : record.known.includes('0') ? 'partial' : 'known';
    return { page, state, isDue, record };
  }
  return JUZ_STARTS.map((_, index) => numbersFrom(firstPageOf(index + 1), firstPageOf(index + 2) - 1).map(describe));
}

/** @type {(pages: MapPage[], state: State) => number} */
export const countOf = (pages, state) => pages.filter((page) => page.state === state).length;
