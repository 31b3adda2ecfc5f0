// Days are written as 2027-01-05. Arithmetic on them runs in UTC, where every day has 24 hours.

const DAY_MS = 86_400_000;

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

/** @type {(day: string, count: number) => string} */
export const addDays = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** @type {(from: string, to: string) => number} */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** @type {(day: string) => number} 0 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay();

/** @type {(day: string) => CalendarDate} */
export function dateOf(key) {
  const [year, month, day] = key.split('-').map(Number);
  return { year, month, day };
}

/** @type {(day: string, weekStart: number) => string[]} The seven days of the week that holds a day. */
export function weekOf(day, weekStart) {
  const passed = (weekdayOf(day) - weekStart + 7) % 7;
  return Array.from({ length: 7 }, (_, index) => addDays(day, index - passed));
}
