import * as fc from 'fast-check';
import { dayKey, localDate } from '../../core/rules/dayKeys';
import { toHijri } from './hijri';
import { addMonths, daysOfMonth, occasionsIn, toWeeks, YEARS } from './months';

const anyMonth = fc.record({ year: fc.integer(YEARS), month: fc.integer({ min: 1, max: 12 }) });
const anyOffset = fc.integer({ min: -2, max: 2 });

test('every day of a month is the day that Home shows, and the next month follows it', () => {
  fc.assert(
    fc.property(anyMonth, anyOffset, (month, offset) => {
      const days = daysOfMonth(month, offset);
      expect(days.map(({ date }) => toHijri(localDate(date), offset))).toEqual(
        days.map((_, index) => ({ ...month, day: index + 1 })),
      );
      expect(toHijri(localDate(days.at(-1).date), offset + 1).day).toBe(1);
    }),
  );
});

test('the grid holds each day once, under its weekday', () => {
  fc.assert(
    fc.property(anyMonth, fc.integer({ min: 0, max: 6 }), (month, weekStart) => {
      const days = daysOfMonth(month, 0);
      const weeks = toWeeks(days, weekStart);
      expect(weeks.flat().filter(Boolean)).toEqual(days);
      const misplaced = (day, column) => day && day.date.getDay() !== (weekStart + column) % 7;
      expect(weeks.flatMap((week) => week.filter(misplaced))).toEqual([]);
    }),
  );
});

const marks = (month, offset = 0) =>
  occasionsIn(daysOfMonth({ year: 1446, month }, offset)).map(({ occasion, first, last }) =>
    [occasion, first.day, last.day, dayKey(first.date)].join(' '),
  );

test('notable days fall on their dates, and move with the offset', () => {
  expect(marks(9)).toEqual(['ramadan 1 1 2025-03-01', 'lastTen 21 29 2025-03-21']);
  expect(marks(10, 1)).toEqual(['fitr 1 1 2025-03-29', 'whiteDays 13 15 2025-04-10']);
});

test('13 Dhu al-Hijjah is not offered as a white day', () => {
  expect(marks(12).slice(-2)).toEqual(['tashriq 11 13 2025-06-07', 'whiteDays 14 15 2025-06-10']);
});

test('months turn over the year, and stop at the ends of the table', () => {
  expect(addMonths({ year: 1446, month: 12 }, 1)).toEqual({ year: 1447, month: 1 });
  expect(addMonths({ year: YEARS.min, month: 1 }, -1)).toBeNull();
  expect(addMonths({ year: YEARS.max, month: 12 }, 1)).toBeNull();
});
