import { dateOf, weekdayOf } from '../../core/rules/dayKeys.js';
import { toHijri } from './hijri.js';
import { occasionOn, RAMADAN } from './months.js';

/** @typedef {(typeof DATED_FASTS)[number] | 'monday' | 'thursday'} Fast */

const DATED_FASTS = /** @type {const} */ (['arafa', 'ashura', 'tasua', 'whiteDays']);
/** @type {Record<number, Fast>} */
const WEEKLY_FASTS = { 1: 'monday', 4: 'thursday' };

/** @type {(day: string, hijriOffset: number) => import('./months.js').Occasion | undefined} */
export function occasionOfDay(day, hijriOffset) {
  const hijri = toHijri(dateOf(day), hijriOffset);
  return hijri ? occasionOn(hijri.month, hijri.day) : undefined;
}

/** @type {(day: string, hijriOffset: number) => boolean} The two Eids and the days of tashriq. */
export const isFastForbidden = (day, hijriOffset) =>
  ['fitr', 'adha', 'tashriq'].includes(occasionOfDay(day, hijriOffset) ?? '');

/**
 * The voluntary fast of a day. Ramadan has none, and neither has a day outside the calendar, which might be an Eid.
 * @type {(day: string, hijriOffset: number) => Fast | null}
 */
export function fastOn(day, hijriOffset) {
  const month = toHijri(dateOf(day), hijriOffset)?.month;
  if (!month || month === RAMADAN || isFastForbidden(day, hijriOffset)) return null;
  const occasion = occasionOfDay(day, hijriOffset);
  return DATED_FASTS.find((fast) => fast === occasion) ?? WEEKLY_FASTS[weekdayOf(day)] ?? null;
}
