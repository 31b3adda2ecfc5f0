import { fold } from '../../core/rules/arabic.js';
import { addDays, daysBetween } from '../../core/rules/dayKeys.js';
import { cleanLine, typedLength } from '../../core/rules/note.js';

/** @typedef {{ target: number | null, archived: boolean }} Plan No target means a yes or no. */
/** @typedef {Plan & { id: string, title: string }} Deed */
/** @typedef {Plan & { since: string }} DatedPlan It holds until the deed's next one. */
/** @typedef {{ value: number, ticked: number }} Entry A day's number, and its tick. The deed's plan for that day says which one counts. */
/** @typedef {{ id: string, title: string, plans: DatedPlan[], entries: Record<string, Entry> }} DeedRecord */
/** @typedef {Deed & { value: number }} DeedOnDay */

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
export const isSamePlan = (a, b) => a?.target === b?.target && a?.archived === b?.archived;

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
export function plansAfterEdit(plans, { target, archived }, today, keptDays) {
  const kept = new Set(keptDays);
  const turns = [...new Set([today, ...[...kept].flatMap((day) => [day, addDays(day, 1)])])].sort();
  return turns
    .map((since) => ({
      ...(kept.has(since) ? (planOn(plans, since) ?? { target, archived: true }) : { target, archived }),
      since,
    }))
    .filter((plan, index, all) => !isSamePlan(plan, all[index - 1]));
}

/**
 * The deeds that count on a day, each with that day's target and entry.
 * @param {DeedRecord[]} records Their plans run from the newest to the oldest.
 * @param {string} day
 * @returns {DeedOnDay[]}
 */
export const deedsOn = (records, day) =>
  records.flatMap(({ id, title, plans, entries }) => {
    const plan = planOn(plans, day);
    if (!plan || plan.archived) return [];
    return { id, title, target: plan.target, archived: false, value: valueOf(entries[day], plan) };
  });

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
