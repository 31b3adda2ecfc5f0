import { isFastForbidden } from '../../calendar/rules/fasting.js';
import { toHijri } from '../../calendar/rules/hijri.js';
import { RAMADAN } from '../../calendar/rules/months.js';
import { fold } from '../../core/rules/arabic.js';
import { addDays, dateOf, daysBetween, weekdayOf } from '../../core/rules/dayKeys.js';
import { cleanLine, typedLength } from '../../core/rules/note.js';

/**
 * @typedef {object} Plan
 * @property {number | null} target null for a yes or no.
 * @property {number | null} weekdays A bit for each day from Sunday, or null for every day.
 * @property {boolean} archived
 */
/** @typedef {{ id: string, title: string, suggestion: import('./suggestions.js').Suggestion | null }} Named */
/** @typedef {Plan & Named} Deed */
/** @typedef {Plan & { since: string }} DatedPlan It holds until the deed's next one. */
/** @typedef {{ value: number, ticked: number }} Entry A day's number, and its tick. The deed's plan for that day says which one counts. */
/** @typedef {Named & { plans: DatedPlan[], entries: Record<string, Entry> }} DeedRecord */
/** @typedef {Deed & { value: number }} DeedOnDay */

export const EVERY_DAY = 0b1111111;
export const MAX_DEEDS = 100;
export const MAX_TITLE_LENGTH = 60;
export const TARGETS = { min: 1, max: 10_000 };
export const VALUES = { min: 0, max: 99_999 };

/** Entries this many days ahead mean that the clock has gone back. Entries further off were made while it ran fast. */
const CLOCK_BEHIND_DAYS = 366;

/**
 * @param {string} typed
 * @returns {'empty' | 'tooLong' | null}
 */
export function titleProblem(typed) {
  const title = cleanLine(typed);
  if (typedLength(title) > MAX_TITLE_LENGTH) return 'tooLong';
  return fold(title) === '' ? 'empty' : null;
}

/**
 * @template {{ since: string }} Dated
 * @param {Dated[]} plans From the newest to the oldest.
 * @param {string} day
 */
export const planOn = (plans, day) => plans.find(({ since }) => since <= day);

/** @type {(a: Plan | undefined, b: Plan | undefined) => boolean} */
export const isSamePlan = (a, b) =>
  a?.target === b?.target && a?.archived === b?.archived && (a?.weekdays ?? null) === (b?.weekdays ?? null);

/** @type {(weekdays: Plan['weekdays'], weekday: number) => boolean} */
export const hasWeekday = (weekdays, weekday) => ((weekdays ?? EVERY_DAY) & (1 << weekday)) > 0;

/** @param {number} weekStart */
export const weekdaysFrom = (weekStart) => Array.from({ length: 7 }, (_, index) => (weekStart + index) % 7);

/** @type {(entry: Entry | undefined, plan: Pick<Plan, 'target'>) => number} */
export const valueOf = (entry, { target }) => (target === null ? entry?.ticked : entry?.value) ?? 0;

/**
 * The days that an edit must leave alone. They exist after a wrong clock, or travel to an earlier time zone.
 * @param {string} today
 * @param {string[]} recorded The days from today on that have an entry of any deed, in order.
 */
export function daysToKeep(today, recorded) {
  const later = recorded.filter((day) => day > today);
  const isClockBehind = later.length > 0 && daysBetween(today, later[0]) <= CLOCK_BEHIND_DAYS;
  return isClockBehind ? recorded : later;
}

/**
 * The plans that replace a deed's own from today on.
 * @param {DatedPlan[]} plans The deed's, from the newest to the oldest.
 * @param {Plan} wanted
 * @param {string} today
 * @param {string[]} keptDays Each keeps the plan that it had.
 * @returns {DatedPlan[]}
 */
export function plansAfterEdit(plans, { target, weekdays, archived }, today, keptDays) {
  const wanted = { target, weekdays, archived };
  const kept = new Set(keptDays);
  const turns = [...new Set([today, ...[...kept].flatMap((day) => [day, addDays(day, 1)])])].sort();
  return turns
    .map((since) => ({
      ...(kept.has(since) ? (planOn(plans, since) ?? { ...wanted, archived: true }) : wanted),
      since,
    }))
    .filter((plan, index, all) => !isSamePlan(plan, all[index - 1]));
}

/**
 * The deeds that a day has, due or not, each with that day's plan and entry.
 * @param {DeedRecord[]} records Their plans run from the newest to the oldest.
 * @param {string} day
 * @returns {DeedOnDay[]}
 */
export const plannedOn = (records, day) =>
  records.flatMap(({ plans, entries, ...deed }) => {
    const plan = planOn(plans, day);
    if (!plan || plan.archived) return [];
    const { target, weekdays } = plan;
    return { ...deed, target, weekdays, archived: false, value: valueOf(entries[day], plan) };
  });

/** @type {(deed: Deed, day: string, hijriOffset: number) => boolean} Some days can have no voluntary fast. */
export const isRuledOut = (deed, day, hijriOffset) =>
  deed.suggestion === 'fast' &&
  (isFastForbidden(day, hijriOffset) || toHijri(dateOf(day), hijriOffset)?.month === RAMADAN);

/** @type {(deed: Deed, day: string, hijriOffset: number) => boolean} */
export const isDue = (deed, day, hijriOffset) =>
  hasWeekday(deed.weekdays, weekdayOf(day)) && !isRuledOut(deed, day, hijriOffset);

/**
 * The deeds that count on a day: those that are due, and any other that was done all the same.
 * @type {(records: DeedRecord[], day: string, hijriOffset: number) => DeedOnDay[]}
 */
export const deedsOn = (records, day, hijriOffset) =>
  plannedOn(records, day).filter((deed) => isDue(deed, day, hijriOffset) || isDone(deed));

/** @param {DeedOnDay} deed */
export const completion = ({ value, target }) => Math.min(value / (target ?? 1), 1);

/** @param {DeedOnDay} deed */
export const isDone = (deed) => completion(deed) === 1;

/**
 * 100 says that everything was done, so nothing less is rounded up to it. In floating point, 57 of 200 falls just
 * short of 28.5%.
 * @param {number} percent
 */
const rounded = (percent) => Math.min(Math.round(percent + 1e-11), percent < 100 ? 99 : 100);

/**
 * @param {DeedOnDay[]} deeds
 * @returns {number | null} null for a day with no deeds, which is blank and not 0%.
 */
export function dailyPercent(deeds) {
  if (deeds.length === 0) return null;
  const done = deeds.reduce((sum, deed) => sum + completion(deed), 0);
  return rounded((100 * done) / deeds.length);
}

/** @param {(number | null)[]} percents Blank days are left out. */
export function averagePercent(percents) {
  const counted = percents.filter((percent) => percent !== null);
  return counted.length === 0 ? null : rounded(counted.reduce((sum, percent) => sum + percent) / counted.length);
}
