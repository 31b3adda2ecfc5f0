import { gregorianToHijri } from '@tabby_ai/hijri-converter';

/** @typedef {{ year: number, month: number, day: number }} CalendarDate Months count from 1. */

/**
 * @param {Date} moment
 * @returns {CalendarDate} The day on the device's own clock.
 */
export const localDate = (moment) => ({
  year: moment.getFullYear(),
  month: moment.getMonth() + 1,
  day: moment.getDate(),
});

/**
 * @param {Date} moment
 * @returns {string} The day on the device's own clock as 2027-01-05, which sorts in order.
 */
export const dayKey = (moment) =>
  Object.values(localDate(moment))
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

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
