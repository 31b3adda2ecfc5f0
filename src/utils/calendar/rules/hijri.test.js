import * as fc from 'fast-check';
import { readReference, referenceTest } from '../../../../test/reference';
import { toHijri } from './hijri';

const DAY_MS = 86_400_000;
const dateAt = (ms) => {
  const [year, month, day] = new Date(ms).toISOString().slice(0, 10).split('-').map(Number);
  return { year, month, day };
};

test('2025-03-29 is 29/9/1446; with offset +1 it is 1/10/1446', () => {
  const date = { year: 2025, month: 3, day: 29 };
  expect(toHijri(date, 0)).toEqual({ year: 1446, month: 9, day: 29 });
  expect(toHijri(date, 1)).toEqual({ year: 1446, month: 10, day: 1 });
});

referenceTest('every day matches the Umm al-Qura reference', () => {
  const months = readReference('ummalqura-month-starts.csv')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));
  const wrong = [];
  let days = 0;
  months.forEach(([year, month, first], index) => {
    const start = Date.parse(first);
    // The table gives no end for its last month, which has at least 29 days.
    const length = months[index + 1] ? (Date.parse(months[index + 1][2]) - start) / DAY_MS : 29;
    for (let day = 1; day <= length; day += 1, days += 1) {
      const found = toHijri(dateAt(start + (day - 1) * DAY_MS), 0);
      if (`${found?.day}/${found?.month}/${found?.year}` !== `${day}/${month}/${year}`) wrong.push([year, month, day]);
    }
  });
  expect(wrong).toEqual([]);
  expect(days).toBeGreaterThan(51_000);
});

test('an offset gives the date of the day that it moves to', () => {
  fc.assert(
    fc.property(fc.nat(36_500), fc.integer({ min: -2, max: 2 }), (day, offset) => {
      expect(toHijri(dateAt(day * DAY_MS), offset)).toEqual(toHijri(dateAt((day + offset) * DAY_MS), 0));
    }),
  );
});

test('a clock outside the table gives no date instead of a wrong one', () => {
  expect(toHijri({ year: 2100, month: 1, day: 1 }, 0)).toBeNull();
  expect(toHijri({ year: 1900, month: 1, day: 1 }, 0)).toBeNull();
});
