import { openDatabaseAsync } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { migrate, MIGRATIONS } from '../storage/migrations';
import { listAttempts, readAttempt, readOverview, saveAttempt } from './sql';

const ATTEMPT = {
  id: 'a',
  kind: 'surah',
  surah: 2,
  from: 250,
  to: 260,
  mode: 'missingWord',
  total: 5,
  correct: 3,
  createdAt: 1,
};
const PAGES = { ...ATTEMPT, id: 'b', kind: 'pages', surah: null, from: 603, to: 604, mode: 'lookAlike', createdAt: 2 };

async function open() {
  const { user } = await launch();
  return (task, ...args) => user.write('test', (db) => task(db, ...args));
}

test('an attempt comes back with its mistakes, in any surahs, and the history is newest first', async () => {
  const run = await open();
  const mistakes = [112, 113].map((surah) => ({ surah, ayah: 2, word: 1 }));
  await run(saveAttempt, ATTEMPT, []);
  await run(saveAttempt, PAGES, [...mistakes].reverse());
  expect(await run(readAttempt, 'b')).toEqual({ attempt: PAGES, mistakes });
  expect(await run(listAttempts, 9)).toEqual([PAGES, ATTEMPT]);
  expect(await run(readOverview, '2027-03-01')).toEqual({ latest: PAGES, due: 0, nextDay: null });
  expect(await run(readAttempt, 'c')).toBeNull();
});

test.each([
  ['a surah with no number', { ...ATTEMPT, surah: null }, []],
  ['pages with a surah', { ...PAGES, surah: 2 }, []],
  ['an ayah past the last', { ...ATTEMPT, to: 287 }, []],
  ['a page past the last', { ...PAGES, to: 605 }, []],
  ['a juz past the last', { ...PAGES, kind: 'juz', from: 31, to: 31 }, []],
  ['a mistake in no ayah', PAGES, [{ surah: 114, ayah: 7, word: 0 }]],
])('the tables refuse %s, as a damaged backup might hold', async (_name, attempt, mistakes) => {
  const run = await open();
  await expect(run(saveAttempt, attempt, mistakes)).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_CHECK' });
});

test('the tests of earlier releases keep their ranges, scores and mistakes', async () => {
  const db = await openDatabaseAsync('user.db');
  await migrate(db, MIGRATIONS.slice(0, 7));
  await db.execAsync(`
    INSERT INTO quiz_attempt VALUES ('a', 2, 250, 260, 'missingWord', 5, 3, 1), ('b', 108, 1, 3, 'nextAyah', 2, 1, 2);
    INSERT INTO quiz_mistake VALUES ('a', 250, 4), ('a', 260, 1), ('b', 3, 0)`);
  const run = await open();
  expect(await run(readAttempt, 'a')).toEqual({
    attempt: ATTEMPT,
    mistakes: [
      { surah: 2, ayah: 250, word: 4 },
      { surah: 2, ayah: 260, word: 1 },
    ],
  });
  expect(await run(readAttempt, 'b')).toMatchObject({
    attempt: { surah: 108, from: 1, to: 3, mode: 'nextAyah', total: 2, correct: 1 },
    mistakes: [{ surah: 108, ayah: 3, word: 0 }],
  });
});
