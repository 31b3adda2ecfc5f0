import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { Vibration } from 'react-native';
import { eraseAll } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { listCompleteSessions, saveSession } from '../data/tasbih';
import { cleanPhrase, MAX_COUNT } from '../domain/tasbih';
import { createTasbih } from './tasbih';
import { EVERYTHING } from './userData';

const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

async function open(device) {
  const services = await launch(device);
  const tasbih = services.get(createTasbih);
  await tasbih.load();
  const history = () => services.user.read((db) => listCompleteSessions(db, 1000));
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
        expect(await app.history()).toMatchObject(tallies.filter(({ count, target }) => count >= target));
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

test('after an import, the session started last is current, and a tap past its ceiling starts another', async () => {
  const { user, tap, tasbih, history } = await open({ now: () => new Date(1000) });
  tap(33);
  await tasbih.load();
  const theirs = { id: 'theirs', phrase: 'أ', target: 5, count: MAX_COUNT, startedAt: 2000, updatedAt: 2000 };
  await user.write(EVERYTHING, (db) => saveSession(db, theirs));
  await tasbih.load();
  expect(tasbih.current.get()).toEqual(theirs);

  tap(1);
  await tasbih.load();
  expect(tasbih.current.get()).toMatchObject({ phrase: 'أ', count: 1 });
  expect(await history()).toMatchObject([{ count: MAX_COUNT }, { count: 33 }]);
});

test('any phrase of up to 80 characters is stored as typed', async () => {
  const phrases = fc.string({ unit: 'binary', maxLength: 80, size: 'max' }).map(cleanPhrase).filter(Boolean);
  await fc.assert(
    fc.asyncProperty(phrases, async (phrase) => {
      const { tasbih } = await open();
      tasbih.choose({ phrase });
      await tasbih.load();
      expect((await open()).tasbih.current.get().phrase).toBe(phrase);
    }),
    { numRuns: 20, examples: [["'); DROP TABLE tasbih_session; --"], ['🌙'.repeat(80)]] },
  );
});
