import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { eraseAll } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { addDays, weekOf } from '../core/rules/dayKeys';
import { cleanLine } from '../core/rules/note';
import { readTables } from '../storage/backup/sql';
import { averagePercent, dailyPercent, deedsOn, MAX_DEEDS, titleProblem } from './rules/deeds';
import { SUGGESTED_TITLES } from './rules/suggestions';
import {
  addOneToEntry,
  addSuggested,
  findSuggested,
  deleteDeed,
  listDeeds,
  moveDeed,
  readDeedRecords,
  saveDeed,
  setEntry,
} from './sql';

const [SUNDAY, MONDAY, TUESDAY] = ['2027-01-03', '2027-01-04', '2027-01-05'];
const noon = (day) => new Date(`${day}T12:00`);

let run;
async function startAfresh() {
  eraseAll();
  const { user } = await launch();
  run = (task, ...args) => user.write('test', (db) => task(db, ...args));
}
beforeEach(startAfresh);

const save = (id, target, day, archived = false, weekdays = null) =>
  run(saveDeed, { id, title: id, target, weekdays, archived }, noon(day));
const enter = (id, day, value) => run(setEntry, id, day, value, noon(day));
const order = async () => (await run(listDeeds)).map(({ id }) => id).join('');
async function percentOn(day) {
  const week = weekOf(day, 6);
  return dailyPercent(deedsOn(await run(readDeedRecords, week[0], week[6], '2040-01-01'), day, 0));
}

test('Monday stays at 75% when Tuesday doubles a target and adds a deed, and Sunday is blank', async () => {
  await Promise.all([save('a', null, MONDAY), save('b', 10, MONDAY), enter('a', MONDAY, 1), enter('b', MONDAY, 5)]);
  await Promise.all([save('b', 20, TUESDAY), save('c', null, TUESDAY), enter('b', TUESDAY, 5)]);
  expect(await Promise.all([SUNDAY, MONDAY, TUESDAY].map(percentOn))).toEqual([null, 75, 8]);
});

test('after any edits, each day keeps the percent that it ended with', async () => {
  const step = fc.record({
    wait: fc.constantFrom(0, 0, 1, 2, 9),
    id: fc.constantFrom('a', 'b', 'c'),
    target: fc.option(fc.integer({ min: 1, max: 8 })),
    archived: fc.boolean(),
    weekdays: fc.option(fc.integer({ min: 1, max: 126 }), { freq: 2 }),
    value: fc.nat(9),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 15 }), async (steps) => {
      await startAfresh();
      const plans = new Map();
      const ended = new Map();
      let today = MONDAY;
      let values = {};
      for (const { wait, id, target, archived, weekdays, value } of steps) {
        for (let passed = 0; passed < wait; passed += 1) {
          const counts = (key, plan) =>
            ((plan.weekdays ?? 127) >> noon(today).getDay()) % 2 === 1 || values[key] >= (plan.target ?? 1);
          const active = [...plans].filter(([key, plan]) => !plan.archived && counts(key, plan));
          // 840 is a multiple of every target, so this sum is exact.
          const parts = active.map(([key, plan]) => Math.min((840 * (values[key] ?? 0)) / (plan.target ?? 1), 840));
          ended.set(
            today,
            parts.length
              ? Math.min(
                  Math.round((100 * parts.reduce((a, b) => a + b)) / (840 * parts.length)),
                  parts.every((part) => part === 840) ? 100 : 99,
                )
              : null,
          );
          [today, values] = [addDays(today, 1), {}];
        }
        await Promise.all([save(id, target, today, archived, weekdays), enter(id, today, value)]);
        plans.set(id, { target, archived, weekdays });
        values[id] = target === null ? Math.min(value, 1) : value;
      }
      expect(await Promise.all([...ended.keys()].map(percentOn))).toEqual([...ended.values()]);
    }),
    { numRuns: 25 },
  );
});

test('a deed that is not due is left out of the day, unless it was done all the same', async () => {
  const mondays = 0b10;
  await Promise.all([save('a', null, MONDAY), save('b', 4, MONDAY, false, mondays), save('c', null, MONDAY)]);
  await Promise.all([enter('a', MONDAY, 1), enter('a', TUESDAY, 1), enter('b', TUESDAY, 1)]);
  expect(await Promise.all([MONDAY, TUESDAY].map(percentOn))).toEqual([33, 50]);
  await enter('b', TUESDAY, 4);
  expect(await percentOn(TUESDAY)).toBe(67);
});

describe('suggestions', () => {
  // Mondays, in 1448.
  const [IN_RAMADAN, TASHRIQ] = ['2027-02-15', '2027-05-17'];
  const add = (...keys) => run(addSuggested, keys, randomUUID, noon(MONDAY));

  test('one that is added twice at once, or again after it was renamed and archived, is one deed', async () => {
    await Promise.all([add('witr'), add('witr')]);
    await run(saveDeed, { ...(await run(findSuggested, 'witr')), title: 'وتري', archived: true }, noon(MONDAY));
    await add('witr');
    expect(await run(listDeeds)).toMatchObject([{ title: 'وتري', suggestion: 'witr', archived: false }]);
  });

  test('the prayers are added all together or not at all', async () => {
    await Promise.all(Array.from({ length: MAX_DEEDS - 1 }, (_, index) => save(`${index}`, null, MONDAY)));
    expect([await add('fajr', 'dhuhr'), await add('witr')]).toEqual([false, true]);
    expect(await run(listDeeds)).toHaveLength(MAX_DEEDS);
  });

  test('the fast is due on Monday and Thursday, but not in Ramadan or on a day of tashriq', async () => {
    await add('fast');
    const days = [MONDAY, TUESDAY, '2027-01-07', IN_RAMADAN, TASHRIQ];
    expect(await Promise.all(days.map(percentOn))).toEqual([0, null, 0, null, null]);
  });

  test("giving a deed the fast's name changes no past day", async () => {
    await save('a', null, MONDAY);
    await run(saveDeed, { ...(await run(listDeeds))[0], title: SUGGESTED_TITLES.fast }, noon('2027-06-01'));
    expect(await Promise.all([IN_RAMADAN, TASHRIQ].map(percentOn))).toEqual([0, 0]);
  });
});

test('an edit made after flying back into yesterday is not undone tomorrow', async () => {
  await Promise.all([save('a', 10, TUESDAY), save('a', 4, MONDAY), enter('a', TUESDAY, 2)]);
  expect(await percentOn(TUESDAY)).toBe(50);
});

test('deeds move past archived ones, and stop at the ends', async () => {
  await Promise.all([save('a', null, MONDAY), save('x', null, MONDAY, true), save('b', null, MONDAY)]);
  for (let times = 0; times < 2; times += 1) await run(moveDeed, 'b', -1);
  expect((await order()).replace('x', '')).toBe('ba');
});

test('deleting a deed leaves no row of it', async () => {
  await Promise.all([save('a', 3, MONDAY), run(addOneToEntry, 'a', MONDAY, noon(MONDAY)), run(deleteDeed, 'a')]);
  expect(await run(readTables)).toMatchObject({ deed: [], deed_plan: [], deed_entry: [] });
});

describe('with a wrong clock', () => {
  const [WEDNESDAY, THURSDAY, FAR] = ['2027-01-06', '2027-01-07', '2037-01-05'];
  const DAYS = [MONDAY, TUESDAY, WEDNESDAY, THURSDAY];
  const liveThreeDays = () =>
    Promise.all([save('a', 5, MONDAY), enter('a', MONDAY, 5), enter('a', TUESDAY, 5), save('a', 20, WEDNESDAY)]);

  test.each([SUNDAY, MONDAY, TUESDAY, '2020-01-01'])('a rename on %s touches no plan', async (day) => {
    await liveThreeDays();
    const { deed_plan: plans } = await run(readTables);
    await run(saveDeed, { id: 'a', title: 'آخر', target: 20, archived: false }, noon(day));
    expect(await run(readTables)).toMatchObject({ deed: [{ title: 'آخر' }], deed_plan: plans });
  });

  test('no edit, on whatever day, changes a day that has an entry', async () => {
    const edit = fc.tuple(
      fc.constantFrom('a', 'new'),
      fc.option(fc.integer({ min: 1, max: 50 })),
      fc.constantFrom('2020-01-01', SUNDAY, MONDAY, WEDNESDAY, FAR),
      fc.boolean(),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 4 }), async (edits) => {
        await startAfresh();
        await liveThreeDays();
        for (const args of edits) await save(...args);
        expect(await Promise.all(DAYS.slice(0, 2).map(percentOn))).toEqual([100, 100]);
      }),
      { numRuns: 40 },
    );
  });

  test('a deed added in 2037 is in Today once the clock is right, and counts from its first entry', async () => {
    await Promise.all([save('a', 10, FAR), enter('a', FAR, 10)]);
    expect(deedsOn(await run(readDeedRecords, MONDAY, MONDAY, MONDAY), MONDAY, 0)).toMatchObject([{ target: 10 }]);
    await run(addOneToEntry, 'a', MONDAY, noon(MONDAY));
    expect(await Promise.all([SUNDAY, MONDAY, TUESDAY, FAR].map(percentOn))).toEqual([null, 10, 0, 100]);
    await save('a', 2, MONDAY);
    expect(await Promise.all([MONDAY, FAR].map(percentOn))).toEqual([50, 100]);
  });
});

test.each([
  [7, 0],
  [100, 100],
])('%i of 100 is %i%% as a yes or no, and is there again as a number', async (value, percent) => {
  await Promise.all([save('a', 100, MONDAY), enter('a', MONDAY, value), save('a', null, MONDAY)]);
  expect(await percentOn(MONDAY)).toBe(percent);
  await save('a', 100, MONDAY);
  expect(await percentOn(MONDAY)).toBe(value);
});

test('only a day or a week with everything done is 100%', () => {
  expect(
    dailyPercent([
      { value: 1, target: null },
      { value: 99, target: 100 },
    ]),
  ).toBe(99);
  expect([averagePercent([100, 100, 99]), averagePercent([100, null])]).toEqual([99, 100]);
});

test('a title that the form accepts is stored', async () => {
  const examples = [
    ["'); DROP TABLE deed; --"],
    ['🌙'.repeat(60)],
    ['🌙'.repeat(61)],
    ['سُّ'.repeat(60)],
    [' \n'],
    ['a\0b'],
  ];
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 70, size: 'max' }), async (title) => {
      fc.pre(titleProblem(title) === null);
      await run(saveDeed, { id: 'a', title, target: null, archived: false }, noon(MONDAY));
      expect(await run(listDeeds)).toMatchObject([{ title: cleanLine(title) }]);
    }),
    { examples, numRuns: 40 },
  );
  expect(['\u200f', '🌙'.repeat(61), 'سُّ'.repeat(60)].map(titleProblem)).toEqual(['empty', 'tooLong', null]);
});

test('a half rounds up, whatever floating point makes of it', () => {
  expect(dailyPercent([{ value: 57, target: 200 }])).toBe(29);
});
