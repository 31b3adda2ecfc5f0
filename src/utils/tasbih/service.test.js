import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { Vibration } from 'react-native';
import { eraseAll } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { EVERYTHING } from '../core/queryClient';
import { cleanLine, wordsKey } from '../core/rules/note';
import { entryOfSession } from '../garden/rules';
import { listActs, listEntries } from '../garden/sql';
import { AFTER_PRAYER_ITEM, stepOf, STEPS } from './rules/afterPrayer';
import { isComplete, MAX_COUNT, newSession, withCount } from './rules/session';
import { createTasbih } from './service';
import { listSessions, readStepWords, saveCurrentSession } from './sql';

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

async function open(device) {
  const services = await launch(device);
  const tasbih = services.get(createTasbih);
  await tasbih.load();
  const history = async () => (await services.user.read((db) => listSessions(db, 1000))).filter(isComplete);
  const tap = (times) => Array.from({ length: times }).forEach(tasbih.tap);
  return { ...services, tasbih, history, tap };
}

const step = fc.oneof(
  { weight: 8, arbitrary: fc.constant({ type: 'tap' }) },
  fc.constant({ type: 'undo' }),
  fc.constant({ type: 'restart' }),
  fc.record({ type: fc.constant('choose'), phrase: fc.constantFrom('أ', 'ب'), target: fc.integer({ min: 1, max: 4 }) }),
  fc.constant({ type: 'kill' }),
);

test('any run of taps, changes and kills, under any clock, gives the count and history of a plain tally', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 60, size: 'max' }),
      fc.infiniteStream(fc.nat(50)),
      async (steps, times) => {
        eraseAll();
        await AsyncStorage.clear();
        vibrate.mockClear();
        const device = { now: () => new Date(times.next().value) };
        let app = await open(device);
        const tallies = [{ phrase: 'سبحان الله', target: 33, count: 0 }];
        let vibrations = 0;

        for (const { type, ...goal } of steps) {
          const [tally] = tallies;
          if (type === 'kill') {
            // What the old launch had begun to write never reaches the database.
            app.user.write = () => new Promise(() => {});
            await app.history();
            app = await open(device);
            continue;
          }
          app.tasbih[type](goal);
          if (type === 'tap' && (tally.count += 1) === tally.target) vibrations += 1;
          if (type === 'undo') tally.count = Math.max(tally.count - 1, 0);
          const isChanged = type === 'choose' && (goal.phrase !== tally.phrase || goal.target !== tally.target);
          if (type === 'restart' || isChanged) tallies.unshift({ ...tally, ...goal, count: 0 });
        }

        await app.tasbih.load();
        expect(app.tasbih.current.get()).toMatchObject(tallies[0]);
        const unordered = (sessions) =>
          sessions.map(({ phrase, target, count }) => [phrase, target, count].join()).sort();
        expect(unordered(await app.history())).toEqual(unordered(tallies.filter(isComplete)));
        expect(vibrate).toHaveBeenCalledTimes(vibrations);
      },
    ),
    { numRuns: 25 },
  );
}, 30_000);

test('a burst of taps shares one write', async () => {
  const { user, tap, tasbih, history } = await open();
  const write = jest.spyOn(user, 'write');
  tap(1000);
  await tasbih.load();
  expect(await history()).toMatchObject([{ count: 1000 }]);
  expect(write).toHaveBeenCalledTimes(1);
});

test('a failed save is shown, and its taps are there at the next launch', async () => {
  const { user, tap, notice, history } = await open();
  jest.spyOn(user, 'write').mockRejectedValue(new Error('disk full'));
  tap(40);
  expect(await history()).toEqual([]);
  expect(notice.get().message).toMatch('تعذّر الحفظ');
  expect(await (await open()).history()).toMatchObject([{ count: 40 }]);
});

test('unsaved taps can be forgotten, and damaged ones are ignored', async () => {
  const { user, tap, tasbih } = await open();
  jest.spyOn(user, 'write').mockRejectedValue(new Error('disk full'));
  tap(5);
  await tasbih.forgetUnsaved();
  expect((await open()).tasbih.current.get().count).toBe(0);

  await AsyncStorage.setItem('unsavedTasbih', JSON.stringify([null, { ...tasbih.current.get(), target: 0 }]));
  expect((await open()).tasbih.current.get().count).toBe(0);
});

test('a tap past the ceiling starts another session', async () => {
  const { user, tap, tasbih, history } = await open({ now: () => new Date(1000) });
  const full = withCount(newSession({ phrase: 'أ', target: 5 }, 'full', 1000), MAX_COUNT, 1000);
  await user.write(EVERYTHING, (db) => saveCurrentSession(db, full));
  await tasbih.load();
  tap(1);
  await tasbih.load();
  expect([tasbih.current.get(), await history()]).toMatchObject([{ phrase: 'أ', count: 1 }, [{ count: MAX_COUNT }]]);
});

describe('with a clock that moves', () => {
  const [MONDAY, THURSDAY] = [new Date(2027, 0, 4, 12).getTime(), new Date(2027, 0, 7, 12).getTime()];
  let time;
  async function openAt(start) {
    time = start;
    const app = await open({ now: () => new Date(time) });
    const send = async (session) =>
      app.tasbih.sendToGarden(entryOfSession(await app.content.read('catalog', listActs), session));
    return { ...app, send, garden: () => app.tasbih.load().then(() => app.user.read((db) => listEntries(db, 9))) };
  }

  test("a tap on Thursday leaves Monday's session, and its entry in the garden, on Monday", async () => {
    const { tap, tasbih, history, send, garden } = await openAt(MONDAY);
    tap(33);
    time = THURSDAY;
    await send(tasbih.current.get());
    tap(1);
    expect([await garden(), await history(), tasbih.current.get()]).toMatchObject([
      [{ units: 33, createdAt: MONDAY }],
      [{ count: 33, completedAt: MONDAY }],
      { count: 1 },
    ]);
  });

  test('one tap in 2037 dates no later session', async () => {
    const { tap, tasbih, history } = await openAt(new Date(2037, 0).getTime());
    tap(1);
    time = MONDAY;
    tap(32);
    tasbih.restart();
    time = THURSDAY;
    tap(33);
    await tasbih.load();
    expect(await history()).toMatchObject([{ completedAt: THURSDAY }, { completedAt: MONDAY }]);
  });

  test.each([
    ['سبحان الله', 35],
    ['سُبْحَانَ اللَّهِ – “والحمد لله” — ولا إله إلا الله، والله أكبر…', 140],
  ])('taps of %s that are taken back leave the garden too', async (phrase, units) => {
    const { tap, tasbih, send, garden } = await openAt(MONDAY);
    tasbih.choose({ phrase });
    tap(40);
    await send(tasbih.current.get());
    Array.from({ length: 5 }).forEach(tasbih.undo);
    expect(await garden()).toMatchObject([{ units }]);
  });
});

test('a count left for another phrase can be taken up again, and a reset one is gone', async () => {
  const { user, tap, tasbih } = await open();
  const past = () => tasbih.load().then(() => user.read((db) => listSessions(db, 9)));
  tap(20);
  tasbih.choose({ phrase: 'أ' });
  tap(3);
  tasbih.restart();
  const [left, ...others] = await past();
  expect(others).toEqual([]);
  await tasbih.resume(left);
  expect([await past(), (await open()).tasbih.current.get()]).toMatchObject([[], { phrase: 'سبحان الله', count: 20 }]);
});

test('any phrase of up to 80 characters is stored as typed', async () => {
  const phrases = fc.string({ unit: 'binary', maxLength: 80, size: 'max' }).map(cleanLine).filter(Boolean);
  await fc.assert(
    fc.asyncProperty(phrases, async (phrase) => {
      const { tasbih } = await open();
      tasbih.choose({ phrase });
      await tasbih.load();
      expect((await open()).tasbih.current.get().phrase).toBe(phrase);
    }),
    { numRuns: 20, examples: [["'); DROP TABLE tasbih_session; --"], ['🌙'.repeat(80)], ['سُّ'.repeat(80)]] },
  );
});

describe('the sequence after prayer', () => {
  test("has the Fortress's steps, in its words and with its counts", async () => {
    const { content } = await open();
    const [item] = await content.read('catalog', (db) =>
      db.getAllAsync('SELECT body, steps FROM item WHERE id = ?', [AFTER_PRAYER_ITEM]),
    );
    const words = await content.read('catalog', readStepWords);
    expect(words.join('\n')).toBe(item.body);
    expect(STEPS.map(({ target }) => target)).toEqual(JSON.parse(item.steps).map(({ repeat }) => repeat));
    STEPS.forEach(({ phrase }, index) => expect(wordsKey(words[index])).toMatch(wordsKey(phrase)));
  });

  test("vibrates at each step's end, outlasts a kill, and gives the garden a hundred", async () => {
    const first = await open();
    first.tasbih.chooseSequence(true);
    first.tap(33);
    expect(stepOf(first.tasbih.current.get())).toMatchObject({ index: 1, count: 0 });
    first.tasbih.undo();
    expect(stepOf(first.tasbih.current.get())).toMatchObject({ index: 0, count: 32 });
    first.tap(8);
    first.user.write = () => new Promise(() => {});
    await first.history();

    const { tap, tasbih, history, content } = await open();
    expect(stepOf(tasbih.current.get())).toMatchObject({ index: 1, count: 7 });
    vibrate.mockClear();
    tap(60);
    expect(vibrate).toHaveBeenCalledTimes(3);
    const entry = entryOfSession(await content.read('catalog', listActs), tasbih.current.get());
    expect(entry).toMatchObject({ actId: 'four-words', units: 100 });
    tap(1);
    await tasbih.load();
    expect([await history(), tasbih.current.get()]).toMatchObject([
      [{ count: 100 }],
      { sequence: 'afterPrayer', count: 1 },
    ]);
  });

  test('and a single phrase each keep their count while the other is in use', async () => {
    const { tap, tasbih } = await open();
    tasbih.choose({ phrase: 'أ', target: 70 });
    tap(5);
    tasbih.chooseSequence(true);
    tap(40);
    tasbih.chooseSequence(false);
    expect(tasbih.current.get()).toMatchObject({ phrase: 'أ', target: 70, count: 5, sequence: null });
    tasbih.chooseSequence(true);
    await tasbih.load();
    expect((await open()).tasbih.current.get()).toMatchObject({ sequence: 'afterPrayer', count: 40 });
  });
});
