import * as fc from 'fast-check';
import { doTasks, markedPages, seededRandom } from '../../../../scripts/lib/hifzData';
import { addDays, daysBetween } from '../../core/rules/dayKeys';
import { ayahId } from '../../quran/rules/quran';
import { ayahsOn, holds, knownPagesOf, pageRange, surahRange, withMark } from './known';
import { mapOf } from './map';
import { planDay, progressOf } from './plan';
import { nextPortion } from './portion';
import { rated } from './rating';
import { GRADES, learned, marked } from './record';
import { PORTIONS, restoreHifzSettings } from './settings';

const START = '2027-01-01';
const settingsWith = (changes) => restoreHifzSettings({ portion: 0, ...changes });
const plan = (pages, settings, day) => planDay([...pages.values()], settings, day);
const pagesIn = ({ tasks }) => tasks.map(({ page }) => page);
const longestWait = (pages, day) => Math.max(...[...pages.values()].map(({ seenOn }) => daysBetween(seenOn, day)));
/** The last juzs of the mushaf. */
const knowing = (juzs) => markedPages(juzs === 30 ? 1 : 602 - 20 * juzs, 604, START);

/** Lives through the days, and gives what each one that was not missed offered. */
function live(pages, settings, dayCount, isMissed = () => false, seed = 7) {
  const random = seededRandom(seed);
  return Array.from({ length: dayCount }, (_, index) => index)
    .filter((index) => !isMissed(index))
    .map((index) => {
      const day = addDays(START, index);
      const offered = { index, ...plan(pages, settings, day), wait: longestWait(pages, day) };
      doTasks(pages, offered.tasks, day, random);
      return offered;
    });
}

describe.each([
  [5, { dailyLimit: 10, portion: 0.5 }],
  [15, { dailyLimit: 20, portion: 1 }],
  [30, { dailyLimit: 30 }],
  [30, { dailyLimit: 21 }],
])('two years with %i juz and %j', (juzs, changes) => {
  const settings = settingsWith(changes);

  test('keep the limit and the longest gap, mostly in runs of pages', () => {
    const days = live(knowing(juzs), settings, 730);
    expect(Math.max(...days.map(({ tasks }) => tasks.length))).toBeLessThanOrEqual(settings.dailyLimit);
    expect(Math.max(...days.map(({ wait }) => wait))).toBeLessThanOrEqual(30);
    expect(days.filter(({ waiting, neededLimit }) => waiting > 0 || neededLimit > settings.dailyLimit)).toEqual([]);
    const older = days.map(({ tasks }) => tasks.filter(({ kind }) => kind === 'older').map(({ page }) => page));
    const beside = older.flatMap((list) => list.filter((page) => list.includes(page - 1) || list.includes(page + 1)));
    expect(beside.length / older.flat().length).toBeGreaterThan(0.5);
  });

  test('with one to three weeks missed each season keep the limit, drop no page and catch up', () => {
    const weeksMissed = (index) => 1 + (Math.floor(index / 120) % 3);
    const pages = knowing(juzs);
    const before = [...pages.keys()];
    const days = live(pages, settings, 730, (index) => index % 120 >= 120 - 7 * weeksMissed(index));
    expect(Math.max(...days.map(({ tasks }) => tasks.length))).toBeLessThanOrEqual(settings.dailyLimit);
    expect([...pages.keys()]).toEqual(expect.arrayContaining(before));
    expect(days.some(({ waiting }) => waiting > 0)).toBe(true);
    // The gap, the longest absence, and a few days for the recent pages' share of a backlog.
    expect(Math.max(...days.map(({ wait }) => wait))).toBeLessThanOrEqual(30 + 21 + 3);
    expect(days.filter(({ index, wait }) => index % 120 > 40 && wait > 30)).toEqual([]);
  });
});

test.each([
  [5, 2, 4],
  [15, 5, 11],
  [30, 10, 21],
])('with %i juz a limit of %i is named as under %i, and every page still comes round', (juzs, dailyLimit, needed) => {
  const pages = knowing(juzs);
  const days = live(pages, settingsWith({ dailyLimit, portion: 1 }), 730, (index) => index % 365 >= 351);
  expect(new Set(days.map(({ neededLimit }) => neededLimit))).toEqual(new Set([needed]));
  expect(new Set(days.map(({ tasks }) => tasks.length))).toEqual(new Set([dailyLimit]));
  // One round at that pace, and the two weeks that were missed.
  expect(Math.max(...days.map(({ wait }) => wait))).toBeLessThanOrEqual(Math.ceil(pages.size / dailyLimit) + 14);
});

test('any limit that is enough keeps any gap', () =>
  fc.assert(
    fc.property(
      fc.record({
        count: fc.integer({ min: 1, max: 200 }),
        longestGap: fc.integer({ min: 7, max: 40 }),
        spare: fc.integer({ min: 0, max: 3 }),
        portion: fc.constantFrom(...PORTIONS),
        seed: fc.integer({ min: 1, max: 1000 }),
      }),
      ({ count, longestGap, spare, portion, seed }) => {
        const dailyLimit = Math.ceil(count / longestGap) + spare;
        const settings = settingsWith({ dailyLimit, longestGap, portion });
        for (const { tasks, wait } of live(markedPages(605 - count, 604, START), settings, 100, undefined, seed)) {
          expect(tasks.length).toBeLessThanOrEqual(dailyLimit);
          expect(wait).toBeLessThanOrEqual(longestGap);
        }
      },
    ),
    { seed: 1, numRuns: 25 },
  ));

test('thirty juz that are marked at once come a juz a day, in order', () => {
  const [first, second] = live(knowing(30), settingsWith({ dailyLimit: 60 }), 2);
  expect(pagesIn(first)).toEqual(Array.from({ length: 21 }, (_, index) => 1 + index));
  expect(pagesIn(second)).toEqual(expect.arrayContaining(Array.from({ length: 21 }, (_, index) => 22 + index)));
});

test('a list neither changes nor refills as it is done', () => {
  const [pages, settings, random] = [knowing(5), settingsWith({ dailyLimit: 15, portion: 0.5 }), seededRandom(3)];
  for (let index = 0; index < 40; index += 1) {
    const day = addDays(START, index);
    const { tasks } = plan(pages, settings, day);
    tasks.forEach((task, at) => {
      doTasks(pages, [task], day, random);
      expect(plan(pages, settings, day).tasks).toEqual(tasks.map((one, place) => ({ ...one, isDone: place <= at })));
    });
  }
});

test('the next task follows the open page, and is never that page', () => {
  const tasks = [3, 4, 5].map((page) => ({ kind: 'older', page, isDone: page === 5 }));
  expect([undefined, 3, 4].map((page) => progressOf(tasks, page).next.page)).toEqual(['3', '4', '3']);
  expect(progressOf(tasks.slice(1), 4)).toEqual({ left: 1, done: 1, isDone: false, next: null });
  expect(progressOf(tasks.slice(2))).toEqual({ left: 0, done: 1, isDone: true, next: null });
});

test('a new page comes back on five days in a row', () => {
  const pages = new Map([[604, learned(604, undefined, pageRange(604), START)]]);
  const kinds = [1, 2, 3, 4, 5, 6].map((index) => {
    const day = addDays(START, index);
    const [{ kind }] = plan(pages, settingsWith(), day).tasks;
    pages.set(604, rated(pages.get(604), GRADES.good, false, day));
    return kind;
  });
  expect(kinds).toEqual([...Array(5).fill('recent'), 'older']);
});

test('a forgotten page comes back the next day, and a hard one within a week', () => {
  const [pages, settings] = [knowing(30), settingsWith({ dailyLimit: 30 })];
  const cameBack = {};
  for (let index = 0; index < 9; index += 1) {
    const day = addDays(START, index);
    for (const page of pagesIn(plan(pages, settings, day))) {
      if (index > 0 && page <= 21) cameBack[page] ??= index;
      const grade = index === 0 && { 3: GRADES.again, 9: GRADES.hard }[page];
      pages.set(page, rated(pages.get(page), grade || GRADES.good, false, day));
    }
  }
  expect(cameBack).toEqual({ 3: 1, 9: 7 });
});

test('the new portion waits while revision fills the limit', () => {
  const { tasks, isPortionHeld } = plan(knowing(15), settingsWith({ dailyLimit: 10, portion: 1 }), START);
  expect([isPortionHeld, tasks.some(({ kind }) => kind === 'new')]).toEqual([true, false]);
});

test('a page with a slip has the last room of a day before the new portion has', () => {
  const [pages, settings] = [knowing(5), settingsWith({ dailyLimit: 5, portion: 1 })];
  expect(pagesIn(plan(pages, settings, START))).toEqual([1, 502, 503, 504, 505]);
  pages.set(590, { ...pages.get(590), slippedOn: addDays(START, -1) });
  expect(pagesIn(plan(pages, settings, START))).toEqual([502, 503, 504, 505, 590]);
});

test.each(['2037-06-01', '2001-01-01'])('a day with the clock at %s does no lasting harm', (wrongDay) => {
  const [pages, settings] = [knowing(5), settingsWith({ dailyLimit: 10 })];
  const { tasks } = plan(pages, settings, wrongDay);
  expect(tasks).toHaveLength(10);
  doTasks(pages, tasks, wrongDay, seededRandom(1));
  const days = live(pages, settings, 60);
  expect(pagesIn(days[0])).toEqual(pagesIn({ tasks }));
  expect(Math.max(...days.slice(1).map(({ wait }) => wait))).toBeLessThanOrEqual(30);
  expect([...pages.values()].filter(({ seenOn, stability }) => seenOn > '2027-03-01' || stability > 1000)).toEqual([]);
});

test("marking beside today's lesson leaves the lesson done", () => {
  const settings = settingsWith({ portion: 0.25 });
  const pages = markedPages(1, 1, START);
  const [lesson] = plan(pages, settings, START).tasks;
  const record = learned(604, undefined, lesson.range, START);
  pages.set(604, marked(604, record, `1111${record.known.slice(4)}`, START));
  expect(plan(pages, settings, START).tasks[0]).toEqual({ ...lesson, isDone: true });
});

describe('the new portion', () => {
  const spans = (known, changes) =>
    nextPortion(known, settingsWith(changes)).map(({ from, to }) => `${ayahId(from)}-${ayahId(to)}`);
  const knownOf = (...ranges) => ranges.reduce((known, range) => withMark(known, range, true), new Map());

  test('starts with al-Fatihah, and goes on from either end', () => {
    expect(spans(knownOf(), { portion: 1 })).toEqual(['1:1-1:7']);
    expect(spans(knownOf(surahRange(1)), { portion: 1 })).toEqual(['112:1-114:6']);
    expect(spans(knownOf(surahRange(1)), { portion: 0.5 })).toEqual(['114:1-114:6']);
    expect(spans(knownOf(pageRange(1, 2)), { portion: 2, direction: 'forward' })).toEqual(['2:6-2:16', '2:17-2:24']);
    expect(spans(knownOf(), { portion: 0 })).toEqual([]);
  });

  test('learns a surah from its first ayah when going back', () =>
    expect(spans(knownOf(surahRange(1), surahRange(68, 114)), { portion: 1 })).toEqual(['67:1-67:12']));

  test.each([
    ['forward', 0.5],
    ['backward', 2],
  ])('covers each ayah once, %s by %d', (direction, portion) => {
    let [known, ayahs, days] = [new Map(), 0, 0];
    for (let pieces; (pieces = nextPortion(known, { portion, direction })).length > 0; days += 1) {
      for (const piece of pieces) {
        ayahs += ayahsOn(piece.page).filter((ayah) => holds(piece, ayah)).length;
        known = withMark(known, piece, true);
      }
    }
    expect([ayahs, [...known.values()].join('')]).toEqual([6236, '1'.repeat(6236)]);
    expect(Math.abs((days * portion) / 604 - 1)).toBeLessThan(0.15);
  });
});

test('the map has each page once, in its most pressing state', () => {
  const pages = markedPages(1, 30, START);
  pages.set(5, rated(pages.get(5), GRADES.hard, false, START));
  pages.set(604, marked(604, undefined, withMark(knownPagesOf([]), surahRange(114), true).get(604), START));
  const map = mapOf([...pages.values()], settingsWith(), START).flat();
  expect(map.map(({ page }) => page)).toEqual(Array.from({ length: 604 }, (_, index) => index + 1));
  expect([1, 5, 9, 31, 604].map((page) => map[page - 1].state)).toEqual(['due', 'weak', 'known', 'unknown', 'partial']);
});
