import { ayahsOn, LAST_PAGE, numbersFrom } from '../../src/utils/hifz/rules/known.js';
import { planDay } from '../../src/utils/hifz/rules/plan.js';
import { rated } from '../../src/utils/hifz/rules/rating.js';
import { GRADES, learned, marked } from '../../src/utils/hifz/rules/record.js';
import { restoreHifzSettings } from '../../src/utils/hifz/rules/settings.js';
import { PUT_PAGES } from '../../src/utils/hifz/sql/pages.js';

/** @typedef {import('../../src/utils/hifz/rules/record.js').PageRecord} PageRecord */
/** @typedef {import('../../src/utils/hifz/rules/plan.js').Plan} Plan */

/** @param {number} seed From 1. Park and Miller's generator. */
export const seededRandom = (seed) => () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

/** @type {(first: number, last: number, day: string) => Map<number, PageRecord>} Pages that were known beforehand. */
export const markedPages = (first, last, day) =>
  new Map(
    numbersFrom(first, last).map((page) => [
      page,
      /** @type {PageRecord} */ (marked(page, undefined, '1'.repeat(ayahsOn(page).length), day)),
    ]),
  );

/**
 * Does some of a day's tasks. One recital in twenty fails, two are hard, and one in eight has a slip.
 * @type {(pages: Map<number, PageRecord>, tasks: Plan['tasks'], day: string, random: () => number) => void}
 */
export function doTasks(pages, tasks, day, random) {
  for (const { kind, page, range } of tasks) {
    if (kind === 'new' && range) {
      pages.set(page, learned(page, pages.get(page), range, day));
      continue;
    }
    const [luck, hasSlipped] = [random(), random() < 1 / 8];
    const grade = luck < 0.05 ? GRADES.again : luck < 0.15 ? GRADES.hard : luck < 0.8 ? GRADES.good : GRADES.easy;
    pages.set(page, rated(/** @type {PageRecord} */ (pages.get(page)), grade, hasSlipped, day));
  }
}

/** Enough for every page to be revised a few times. A page's row is no larger after more. */
const LIVED_DAYS = 90;

/**
 * Stores the memorization of someone who began with five juz, then learned half a page and revised up to two juz on
 * each day but the last.
 * @type {(db: import('better-sqlite3').Database, days: string[]) => void}
 */
export function addHifz(db, days) {
  if (days.length === 0) return;
  const settings = restoreHifzSettings({ dailyLimit: 40 });
  const random = seededRandom(1);
  const lived = days.slice(-LIVED_DAYS);
  const first = Math.max(502 - Math.floor((days.length - lived.length) * settings.portion), 1);
  const pages = markedPages(first, LAST_PAGE, lived[0]);
  for (const day of lived.slice(0, -1)) doTasks(pages, planDay([...pages.values()], settings, day).tasks, day, random);
  db.prepare(PUT_PAGES).run(Date.parse(days[days.length - 1]), JSON.stringify([...pages.values()]));
}
