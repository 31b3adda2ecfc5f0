import { hijriToGregorian } from '@tabby_ai/hijri-converter';
import { localDate } from '../../core/rules/dayKeys.js';
import { toHijri } from './hijri.js';

/** @typedef {{ year: number, month: number }} HijriMonth */
/** @typedef {(typeof OCCASIONS)[number]['id'] | 'whiteDays'} Occasion */
/** @typedef {{ day: number, date: Date, occasion?: Occasion }} Day `date` is its noon on the device's clock. */

/** The published table, less a year at each end so that no offset leaves it. */
export const YEARS = { min: 1356, max: 1499 };

/** The table has a month of 28 days, in 1364. */
const SHORTEST_MONTH = 28;
export const RAMADAN = 9;
const WHITE_DAYS = [13, 14, 15];
const OCCASIONS = /** @type {const} */ ([
  { id: 'newYear', month: 1, from: 1, to: 1 },
  { id: 'tasua', month: 1, from: 9, to: 9 },
  { id: 'ashura', month: 1, from: 10, to: 10 },
  { id: 'ramadan', month: 9, from: 1, to: 1 },
  { id: 'lastTen', month: 9, from: 21, to: 30 },
  { id: 'fitr', month: 10, from: 1, to: 1 },
  { id: 'firstTen', month: 12, from: 1, to: 1 },
  { id: 'tarwiya', month: 12, from: 8, to: 8 },
  { id: 'arafa', month: 12, from: 9, to: 9 },
  { id: 'adha', month: 12, from: 10, to: 10 },
  { id: 'tashriq', month: 12, from: 11, to: 13 },
]);

/**
 * A day has one mark, so 13 Dhu al-Hijjah is a day of tashriq and is not offered as a white day.
 * @type {(month: number, day: number) => Occasion | undefined}
 */
export const occasionOn = (month, day) =>
  OCCASIONS.find((each) => each.month === month && day >= each.from && day <= each.to)?.id ??
  (month !== RAMADAN && WHITE_DAYS.includes(day) ? 'whiteDays' : undefined);

/**
 * @param {HijriMonth} hijri
 * @param {number} offsetDays
 * @returns {Day[]}
 */
export function daysOfMonth({ year, month }, offsetDays) {
  const first = hijriToGregorian({ year, month, day: 1 });
  const days = Array.from({ length: 31 }, (_, index) => ({
    day: index + 1,
    date: new Date(first.year, first.month - 1, first.day - offsetDays + index, 12),
    occasion: occasionOn(month, index + 1),
  }));
  return days.filter(({ day, date }) => day <= SHORTEST_MONTH || toHijri(localDate(date), offsetDays)?.month === month);
}

/**
 * @param {Day[]} days
 * @param {number} weekStart 0 is Sunday.
 * @returns {(Day | undefined)[][]} Rows of seven.
 */
export function toWeeks(days, weekStart) {
  const blanks = (days[0].date.getDay() - weekStart + 7) % 7;
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - blanks]),
  );
}

/**
 * @param {Day[]} days
 * @returns {{ occasion: Occasion, first: Day, last: Day }[]}
 */
export const occasionsIn = (days) =>
  [...new Set(days.flatMap((day) => day.occasion ?? []))].map((occasion) => {
    const span = days.filter((day) => day.occasion === occasion);
    return { occasion, first: span[0], last: span[span.length - 1] };
  });

/**
 * @param {HijriMonth} hijri
 * @param {number} months
 * @returns {HijriMonth | null} null outside the table.
 */
export function addMonths({ year, month }, months) {
  const index = year * 12 + month - 1 + months;
  const moved = { year: Math.floor(index / 12), month: (index % 12) + 1 };
  return moved.year >= YEARS.min && moved.year <= YEARS.max ? moved : null;
}
