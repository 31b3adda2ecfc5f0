import * as fc from 'fast-check';
import { eraseAll } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { addDays, weekOf } from '../domain/dayKeys';
import { dailyPercent, deedsOn, titleProblem } from '../domain/deeds';
import { mergeTables, readTables } from './backup';
import { addOneToEntry, deleteDeed, listDeeds, moveDeed, readDeedRecords, saveDeed, setEntry } from './deeds';

const [SUNDAY, MONDAY, TUESDAY] = ['2027-01-03', '2027-01-04', '2027-01-05'];
const noon = (day) => new Date(`${day}T12:00`);

let run;
async function startAfresh() {
  eraseAll();
  const { user } = await launch();
  run = (task, ...args) => user.write('test', (db) => task(db, ...args));
}
beforeEach(startAfresh);

const save = (id, target, day, archived = false) => run(saveDeed, { id, title: id, target, archived }, noon(day));
const enter = (id, day, value) => run(setEntry, id, day, value, noon(day));
const order = async () => (await run(listDeeds)).map(({ id }) => id).join('');
async function percentOn(day) {
  const week = weekOf(day, 6);
  return dailyPercent(deedsOn(await run(readDeedRecords, week[0], week[6]), day));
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
    value: fc.nat(9),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 5, maxLength: 15 }), async (steps) => {
      await startAfresh();
      const plans = new Map();
      const ended = new Map();
      let today = MONDAY;
      let values = {};
      for (const { wait, id, target, archived, value } of steps) {
        for (let passed = 0; passed < wait; passed += 1) {
          const active = [...plans].filter(([, plan]) => !plan.archived);
          // 840 is a multiple of every target, so this sum is exact.
          const parts = active.map(([key, plan]) => Math.min((840 * (values[key] ?? 0)) / (plan.target ?? 1), 840));
          ended.set(
            today,
            parts.length ? Math.round((100 * parts.reduce((a, b) => a + b)) / (840 * parts.length)) : null,
          );
          [today, values] = [addDays(today, 1), {}];
        }
        await Promise.all([save(id, target, today, archived), enter(id, today, value)]);
        plans.set(id, { target, archived });
        values[id] = value;
      }
      expect(await Promise.all([...ended.keys()].map(percentOn))).toEqual([...ended.values()]);
    }),
    { numRuns: 25 },
  );
});

test('an edit made after flying back into yesterday is not undone tomorrow', async () => {
  await Promise.all([save('a', 10, TUESDAY), save('a', 4, MONDAY), enter('a', TUESDAY, 2)]);
  expect(await percentOn(TUESDAY)).toBe(50);
});

test('deeds move past archived ones, and stop at the ends', async () => {
  await Promise.all([save('a', null, MONDAY), save('x', null, MONDAY, true), save('b', null, MONDAY)]);
  for (let times = 0; times < 2; times += 1) await run(moveDeed, 'b', -1, noon(MONDAY));
  expect((await order()).replace('x', '')).toBe('ba');
});

test('deleting a deed leaves no row of it', async () => {
  await Promise.all([save('a', 3, MONDAY), run(addOneToEntry, 'a', MONDAY, noon(MONDAY)), run(deleteDeed, 'a')]);
  expect(await run(readTables)).toMatchObject({ deed: [], deed_plan: [], deed_entry: [] });
});

test("two devices' deeds merge, the later entry stays, and the order can still be changed", async () => {
  await Promise.all([save('b', null, MONDAY), save('c', 10, MONDAY), run(setEntry, 'c', MONDAY, 10, noon(TUESDAY))]);
  const backup = await run(readTables);
  await startAfresh();
  await Promise.all([save('a', null, MONDAY), save('c', 10, MONDAY), enter('c', MONDAY, 1)]);
  await run(mergeTables, backup);
  expect([await order(), await percentOn(MONDAY)]).toEqual(['abc', 33]);
  await run(moveDeed, 'a', 1, noon(TUESDAY));
  expect(await order()).toBe('bac');
});

test('a title is stored exactly when the form accepts it', async () => {
  const examples = [["'); DROP TABLE deed; --"], ['🌙'.repeat(60)], ['🌙'.repeat(61)], [' \n'], ['a\0b']];
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 70, size: 'max' }), async (title) => {
      const saving = run(saveDeed, { id: 'a', title, target: null, archived: false }, noon(MONDAY));
      expect(
        await saving.then(
          () => true,
          () => false,
        ),
      ).toBe(titleProblem(title) === null);
    }),
    { examples, numRuns: 40 },
  );
  expect(titleProblem('\u200f')).toBe('empty');
});

test('a half rounds up, whatever floating point makes of it', () => {
  expect(dailyPercent([{ value: 57, target: 200 }])).toBe(29);
});
