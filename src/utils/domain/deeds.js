import { fold } from './arabic.js';
import { cleanNote } from './note.js';

/** @typedef {{ target: number | null, archived: boolean }} Plan No target means a yes or no. */
/** @typedef {Plan & { id: string, title: string }} Deed */
/** @typedef {{ id: string, title: string, plans: (Plan & { since: string })[], values: Record<string, number> }} DeedRecord */
/** @typedef {Deed & { value: number }} DeedOnDay */

export const MAX_DEEDS = 100;
export const MAX_TITLE_LENGTH = 60;
export const TARGETS = { min: 1, max: 10_000 };
export const VALUES = { min: 0, max: 99_999 };

/** @param {string} typed */
export const cleanTitle = (typed) => cleanNote(typed).replace(/\s+/g, ' ');

/**
 * @param {string} typed
 * @returns {'empty' | 'tooLong' | null}
 */
export function titleProblem(typed) {
  const title = cleanTitle(typed);
  if ([...title].length > MAX_TITLE_LENGTH) return 'tooLong';
  return fold(title) === '' ? 'empty' : null;
}

/**
 * The deeds that count on a day, each with that day's target and entry.
 * @param {DeedRecord[]} records Their plans run from the newest to the oldest.
 * @param {string} day
 * @returns {DeedOnDay[]}
 */
export const deedsOn = (records, day) =>
  records.flatMap(({ id, title, plans, values }) => {
    const plan = plans.find(({ since }) => since <= day);
    return plan && !plan.archived ? { id, title, target: plan.target, archived: false, value: values[day] ?? 0 } : [];
  });

/** @param {DeedOnDay} deed */
export const completion = ({ value, target }) => Math.min(value / (target ?? 1), 1);

/** @param {DeedOnDay} deed */
export const isDone = (deed) => completion(deed) === 1;

/**
 * @param {DeedOnDay[]} deeds
 * @returns {number | null} null for a day with no deeds, which is blank and not 0%.
 */
export function dailyPercent(deeds) {
  if (deeds.length === 0) return null;
  const done = deeds.reduce((sum, deed) => sum + completion(deed), 0);
  // In floating point, 57 of 200 falls just short of 28.5%.
  return Math.round((100 * done) / deeds.length + 1e-11);
}

/** @param {(number | null)[]} percents Blank days are left out. */
export function averagePercent(percents) {
  const counted = percents.filter((percent) => percent !== null);
  return counted.length === 0 ? null : Math.round(counted.reduce((sum, percent) => sum + percent) / counted.length);
}
