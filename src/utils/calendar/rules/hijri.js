import { gregorianToHijri } from '@tabby_ai/hijri-converter';
import { localDate } from '../../core/rules/dayKeys.js';

/** @typedef {import('../../core/rules/dayKeys.js').CalendarDate} CalendarDate */

/**
 * The Umm al-Qura date. The offset moves the day first, so months keep their published lengths.
 * @param {CalendarDate} gregorian
 * @param {number} offsetDays
 * @returns {CalendarDate | null} null outside the published table, 1343 to 1500 AH.
 */
export function toHijri({ year, month, day }, offsetDays) {
  // Noon exists on every day, whatever daylight saving does.
  const moved = localDate(new Date(year, month - 1, day + offsetDays, 12));
  try {
    return gregorianToHijri(moved);
  } catch {
    return null;
  }
}
