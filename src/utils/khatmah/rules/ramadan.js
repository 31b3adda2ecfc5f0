import { toHijri } from '../../calendar/rules/hijri.js';
import { addMonths, daysOfMonth } from '../../calendar/rules/months.js';
import { dateOf, dayKey } from '../../core/rules/dayKeys.js';

const RAMADAN = 9;

/**
 * The last day of this Ramadan, or of the next.
 * @type {(today: string, hijriOffset: number) => string | null} null where the clock is outside the Hijri table.
 */
export function endOfRamadan(today, hijriOffset) {
  const month = addMonths(toHijri(dateOf(today), hijriOffset) ?? { year: 0, month: 1 }, 0);
  const ramadan = month && addMonths(month, (RAMADAN - month.month + 12) % 12);
  return ramadan && dayKey(daysOfMonth(ramadan, hijriOffset).slice(-1)[0].date);
}
