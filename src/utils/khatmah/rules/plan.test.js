import * as fc from 'fast-check';
import { addDays } from '../../core/rules/dayKeys';
import { JUZ_STARTS, pageOf } from '../../quran/rules/quran';
import { comingPortions, lastAyahOn, moveTo, newKhatmah, onDay, portionOf, replan, waysToCatchUp } from './plan';
import { endOfRamadan } from './ramadan';

const START = '2027-01-05';
const day = (count) => addDays(START, count);
const int = (min, max) => fc.integer({ min, max });
const range = (first, last) => Array.from({ length: last + 1 - first }, (_, index) => first + index);
const sizeOf = ({ first, last }) => last + 1 - first;
const month = () => newKhatmah('a', 1, START, { endsOn: day(29) });
const allPortions = (khatmah) => [portionOf(khatmah), ...comingPortions(khatmah, 604)];

const anyPage = fc.oneof(int(1, 604), fc.constantFrom(1, 2, 22, 582, 602, 604));
const anyAmount = fc.oneof(int(1, 604), int(1, 31));
const anyGoal = fc.oneof(fc.record({ days: anyAmount }), fc.record({ dailyPages: anyAmount }));
const goalOn = (today, { days, dailyPages }) => (days ? { endsOn: addDays(today, days - 1) } : { dailyPages });
const SEEDED = { seed: 15, numRuns: 300 };

test('the portions cover each page exactly once, for any plan, starting page, missed days and clock change', () => {
  const anyDay = fc.record({
    jump: fc.oneof(fc.constant(1), int(-3, 9), int(-4000, 4000)),
    reads: fc.oneof(fc.constantFrom('portion', 'nothing'), int(1, 60)),
    change: fc.oneof(fc.constantFrom(null, 'spread', 'postpone'), fc.constant(null), anyGoal),
  });
  fc.assert(
    fc.property(anyPage, anyGoal, fc.array(anyDay, { maxLength: 40, size: 'max' }), (page, goal, days) => {
      let khatmah = newKhatmah('a', page, START, goalOn(START, goal));
      let today = START;
      const read = [];
      // Once the days given run out, each portion is read in its day.
      for (let index = 0; !khatmah.closedOn; index += 1) {
        if (index > days.length + 606) throw new Error('It never ends');
        const { jump, reads, change } = days[index] ?? { jump: 1, reads: 'portion' };
        let shown = onDay(khatmah, today);
        const wanted = typeof change === 'string' ? waysToCatchUp(shown)[change] : change && goalOn(shown.day, change);
        if (wanted) khatmah = shown = replan(shown, wanted);
        const portion = portionOf(shown);
        if (!(portion.first <= portion.last && portion.first <= shown.nextPage)) throw new Error('An empty portion');
        if (reads !== 'nothing') {
          const from = portion.left > 0 ? portion.last + 1 - portion.left : shown.nextPage;
          const last = reads === 'portion' ? from - 1 + portion.left : Math.min(from - 1 + reads, 604);
          read.push(...range(from, last));
          khatmah = moveTo(shown, last + 1);
          const { first: sameFirst, last: sameLast } = portionOf(khatmah);
          if (sameFirst !== portion.first || sameLast !== portion.last) throw new Error('The portion moved');
        }
        today = addDays(today, jump);
      }
      expect(read).toEqual(range(page, 604));
    }),
    { ...SEEDED, numRuns: 150 },
  );
});

test('someone who keeps to a plan is never behind, has even portions and ends on its day', () => {
  fc.assert(
    fc.property(anyPage, anyGoal, (page, goal) => {
      const khatmah = newKhatmah('a', page, START, goalOn(START, goal));
      const portions = allPortions(khatmah);
      expect(portions.flatMap(({ first, last }) => range(first, last))).toEqual(range(page, 604));
      expect(portions.filter(({ behind }) => behind > 0)).toEqual([]);
      expect(portions.at(-1).day).toBe(khatmah.endsOn);
      const sizes = portions.map(sizeOf);
      if (goal.days) {
        expect(sizes).toHaveLength(Math.min(goal.days, 605 - page));
        expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(3);
      } else expect(sizes.slice(0, -1).filter((size) => size !== goal.dailyPages)).toEqual([]);
    }),
    { ...SEEDED, numRuns: 100 },
  );
});

test('reading ahead makes no later day heavier, and the end no later', () => {
  fc.assert(
    fc.property(int(1, 300), int(2, 60), int(1, 100), (page, days, extra) => {
      const khatmah = newKhatmah('a', page, START, { endsOn: day(days - 1) });
      const usual = comingPortions(khatmah, 604).map(sizeOf);
      const lighter = comingPortions(moveTo(khatmah, portionOf(khatmah).last + 1 + extra), 604).map(sizeOf);
      expect(lighter.filter((size, index) => !(size <= usual[index]))).toEqual([]);
      expect(lighter[0]).toBeLessThan(usual[0]);
    }),
    SEEDED,
  );
});

test('thirty days are a juz a day', () => {
  // Juzs 7 and 11 begin near the foot of a page, which goes with the juz before.
  const starts = JUZ_STARTS.map((start, index) => pageOf(start) + Number([6, 10].includes(index)));
  expect(allPortions(month()).map(({ first }) => first)).toEqual(starts);
  expect([21, 49, 604].map(lastAyahOn)).toEqual([
    { surah: 2, ayah: 141 },
    { surah: 2, ayah: 286 },
    { surah: 114, ayah: 6 },
  ]);
});

describe('after two missed days', () => {
  const late = onDay(moveTo(month(), 22), day(3));

  test('the portion keeps its size until the user chooses', () => {
    expect(portionOf(late)).toMatchObject({ first: 22, last: 41, behind: 40 });
    expect(portionOf(moveTo(late, 82)).behind).toBe(0);
  });

  test('spreading keeps the end, and postponing keeps the pace', () => {
    const { spread, postpone } = waysToCatchUp(late);
    expect([spread, postpone]).toEqual([{ endsOn: day(29) }, { endsOn: day(31) }]);
    expect(portionOf(replan(late, spread))).toMatchObject({ first: 22, last: 43, behind: 0 });
    expect(portionOf(replan(late, postpone))).toMatchObject({ first: 22, last: 41, behind: 0 });
  });

  test('an end that has passed can only be moved', () => {
    const later = onDay(late, day(100));
    expect(portionOf(later)).toMatchObject({ first: 22, last: 41 });
    expect(waysToCatchUp(later)).toEqual({ spread: null, postpone: { endsOn: day(128) } });
  });
});

test('travelling back into yesterday asks for no second portion', () => {
  expect(portionOf(onDay(moveTo(month(), 22), day(-1)))).toMatchObject({ last: 21, left: 0 });
});

test('a plan made under a clock that ran ahead keeps its length', () => {
  const corrected = onDay(month(), day(-365));
  expect(corrected).toMatchObject({ startedOn: day(-365), endsOn: day(-336) });
  expect(allPortions(corrected)).toHaveLength(30);
});

test('a new plan after a long way read today starts from there', () => {
  const planned = replan(moveTo(month(), 305), { dailyPages: 10 });
  expect(portionOf(planned).left).toBe(0);
  expect(comingPortions(planned, 604).map(sizeOf)).toEqual(Array(30).fill(10));
});

test.each([
  // Eid al-Fitr 1446 was on 30 March 2025, and that of 1447 on 20 March 2026.
  ['2025-01-01', 0, '2025-03-29'],
  ['2025-03-29', 0, '2025-03-29'],
  ['2025-03-30', 0, '2026-03-19'],
  ['2025-03-30', -1, '2025-03-30'],
  ['2025-03-10', 2, '2025-03-27'],
  ['2200-01-01', 0, null],
])('on %s with an offset of %i, Ramadan ends on %s', (today, offset, end) => {
  expect(endOfRamadan(today, offset)).toBe(end);
});
