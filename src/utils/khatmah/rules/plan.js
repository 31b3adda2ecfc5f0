import { addDays, daysBetween } from '../../core/rules/dayKeys.js';
import { getSurah, PAGE_STARTS, SURAHS } from '../../quran/rules/quran.js';

/**
 * A reading from `firstPage` to the end of the mushaf.
 * @typedef {object} Khatmah
 * @property {string} id
 * @property {number} firstPage
 * @property {number} nextPage Its place: the first page not yet read.
 * @property {string} startedOn
 * @property {string} planDay The plan shares out the pages from `planPage` on, from this day to `endsOn`.
 * @property {number} planPage
 * @property {string} endsOn
 * @property {number | null} dailyPages null shares them evenly.
 * @property {string} day The day on which it last changed.
 * @property {number} dayPage Its place when that day began, so that the day's portion holds still while it is read.
 * @property {string | null} deedId
 * @property {string | null} closedOn When it was finished or stopped.
 */
/** @typedef {{ first: number, last: number }} Pages */
/** @typedef {{ endsOn: string, dailyPages?: undefined } | { dailyPages: number, endsOn?: undefined }} Goal */
/** @typedef {Pages & { day: string, left: number, behind: number }} Portion `behind` is what earlier days left over. */

export const LAST_PAGE = PAGE_STARTS.length;
/** A portion is at least a page, so this is the range of a plan's days too. */
export const PAGES = { min: 1, max: LAST_PAGE };

/** A juz is 20 pages. The first has one more before them, and the last has three more after them. */
const JUZ = { pages: 20, from: 2, until: 602 };

/** @type {(page: number) => number} */
export const pagesFrom = (page) => LAST_PAGE + 1 - page;

/** @type {(page: number) => import('../../quran/rules/quran.js').AyahRef} */
export function lastAyahOn(page) {
  const { surah, ayah } = PAGE_STARTS[page] ?? { surah: SURAHS.length + 1, ayah: 1 };
  return ayah > 1 ? { surah, ayah: ayah - 1 } : { surah: surah - 1, ayah: getSurah(surah - 1).ayahCount };
}

/** @type {(from: string, to: string) => number} Both days count. */
export const dayCount = (from, to) => daysBetween(from, to) + 1;

/** @param {Pick<Khatmah, 'nextPage'>} khatmah */
export const isFinished = ({ nextPage }) => nextPage > LAST_PAGE;

/** @type {(khatmah: Khatmah, days: number) => number} The page that the plan reaches in that many days. */
function plannedPage({ planDay, planPage, endsOn, dailyPages }, days) {
  const length = dayCount(planDay, endsOn);
  if (days >= length) return LAST_PAGE;
  if (days === 0 || dailyPages) return planPage - 1 + days * (dailyPages ?? 0);
  // Where the days allow it, each portion is a whole number of juzs.
  const from = Math.max(planPage, JUZ.from);
  const share = (JUZ.until - from) / length;
  if (share > 0 && share % JUZ.pages === 0) return from - 1 + days * share;
  return planPage - 1 + Math.ceil((days * pagesFrom(planPage)) / length);
}

/**
 * The khatmah as it stands on a day. The other rules take it in this form.
 * @type {(khatmah: Khatmah, today: string) => Khatmah}
 */
export function onDay(khatmah, today) {
  // Travelling west can bring yesterday back, which must not ask for a second portion.
  if (khatmah.closedOn || [0, 1].includes(daysBetween(today, khatmah.day))) return khatmah;
  // A plan that was made under a clock that ran ahead moves back whole.
  const shift = Math.min(daysBetween(khatmah.planDay, today), 0);
  return {
    ...khatmah,
    startedOn: khatmah.startedOn < today ? khatmah.startedOn : today,
    planDay: addDays(khatmah.planDay, shift),
    endsOn: addDays(khatmah.endsOn, shift),
    day: today,
    dayPage: khatmah.nextPage,
  };
}

/**
 * The day's portion. A lead is shared among the days that remain. A delay adds nothing until the user says so.
 * @type {(khatmah: Khatmah) => Portion}
 */
export function portionOf(khatmah) {
  const { day, dayPage: first, nextPage } = khatmah;
  const today = Math.max(dayCount(khatmah.planDay, day), 1);
  const reached = (/** @type {number} */ days) => plannedPage(khatmah, days);
  // Someone who is behind gets the size of the portion in which they stand.
  let due = Math.min(today, dayCount(khatmah.planDay, khatmah.endsOn));
  while (due > 1 && reached(due - 1) >= first) due -= 1;
  const lead = first - 1 - reached(today - 1);
  const relief = lead > 0 ? Math.ceil(lead / dayCount(day, khatmah.endsOn)) : 0;
  const last = Math.min(first - 1 + Math.max(reached(due) - reached(due - 1) - relief, 1), LAST_PAGE);
  const behind = Math.max(reached(today) - Math.max(last, nextPage - 1), 0);
  return { day, first, last, left: Math.max(last + 1 - nextPage, 0), behind };
}

/** @type {(khatmah: Khatmah, nextPage: number) => Khatmah} Forwards or back. Past the last page, it is finished. */
export const moveTo = (khatmah, nextPage) => ({
  ...khatmah,
  nextPage,
  firstPage: Math.min(khatmah.firstPage, nextPage),
  dayPage: Math.min(khatmah.dayPage, nextPage),
  closedOn: isFinished({ nextPage }) ? khatmah.day : null,
});

/** @type {(khatmah: Khatmah, count: number) => Portion[]} Those of the days to come, if each is read in its day. */
export function comingPortions(khatmah, count) {
  const read = moveTo(khatmah, Math.max(khatmah.nextPage, portionOf(khatmah).last + 1));
  if (count === 0 || read.closedOn) return [];
  const tomorrow = onDay(read, addDays(khatmah.day, 1));
  return [portionOf(tomorrow), ...comingPortions(tomorrow, count - 1)];
}

/**
 * Shares out the rest anew. What was read today counts towards today's portion, and no further.
 * @type {(khatmah: Khatmah, goal: Goal) => Khatmah}
 */
export function replan(khatmah, { endsOn, dailyPages }) {
  const { day, dayPage, nextPage } = khatmah;
  const wanted = endsOn ? Math.max(dayCount(day, endsOn), 1) : Infinity;
  const page = Math.max(dayPage, nextPage - (dailyPages ?? Math.ceil(pagesFrom(nextPage) / (wanted - 1))));
  const days = Math.min(wanted, Math.ceil(pagesFrom(page) / (dailyPages ?? 1)));
  return {
    ...khatmah,
    planDay: day,
    planPage: page,
    dayPage: page,
    endsOn: addDays(day, days - 1),
    dailyPages: dailyPages ?? null,
  };
}

/** @type {(id: string, page: number, today: string, goal: Goal) => Khatmah} */
export function newKhatmah(id, page, today, goal) {
  const pages = { firstPage: page, nextPage: page, planPage: page, dayPage: page };
  const days = { startedOn: today, planDay: today, endsOn: today, day: today };
  return replan({ id, ...pages, ...days, dailyPages: null, deedId: null, closedOn: null }, goal);
}

/**
 * The two ways on after missed days: the same end, unless it has passed, or the same pace.
 * @type {(khatmah: Khatmah) => { spread: Goal | null, postpone: Goal }}
 */
export function waysToCatchUp({ day, dayPage, planDay, planPage, endsOn, dailyPages }) {
  const atSamePace = Math.round((pagesFrom(dayPage) * dayCount(planDay, endsOn)) / pagesFrom(planPage));
  const days = Math.max(atSamePace, dayCount(day, endsOn) + 1, 1);
  return {
    spread: endsOn < day ? null : { endsOn },
    postpone: dailyPages ? { dailyPages } : { endsOn: addDays(day, days - 1) },
  };
}

/** @type {(khatmah: Khatmah) => number} The plan's usual portion, in pages. */
export const paceOf = ({ planDay, planPage, endsOn, dailyPages }) =>
  Math.min(dailyPages ?? Math.round(pagesFrom(planPage) / dayCount(planDay, endsOn)), pagesFrom(planPage));

/** @type {(portion: Portion) => number} From 0 to 1. */
export const shareRead = ({ first, last, left }) => 1 - left / (last + 1 - first);
