import { launch } from '../../../test/phone';
import { daysBetween } from '../core/rules/dayKeys';
import { SURAHS } from '../quran/rules/quran';
import {
  listAttempts,
  listDueMistakes,
  readAttempt,
  readOverview,
  recordMistake,
  recordRightAnswer,
  saveAttempt,
} from './sql';

const ASKED = { surah: 2, ayah: 255, word: 3 };
const noon = (day) => new Date(`${day}T12:00`);

let run;
beforeEach(async () => {
  const { user } = await launch();
  run = (task, ...args) => user.write('test', (db) => task(db, ...args));
});

test('a mistake returns at once, then at growing intervals, and at last retires', async () => {
  let today = '2027-03-01';
  await run(recordMistake, ASKED, noon(today));
  const waits = [];
  while (today) {
    expect(await run(listDueMistakes, today)).toEqual([ASKED]);
    await run(recordRightAnswer, ASKED, noon(today));
    const { due, nextDay } = await run(readOverview, today);
    expect(due).toBe(0);
    if (nextDay) waits.push(daysBetween(today, nextDay));
    today = nextDay;
  }
  expect(waits).toEqual([1, 3, 7, 14, 30]);
});

test('a right answer before the day changes nothing, and a wrong one starts again', async () => {
  await run(recordMistake, ASKED, noon('2027-03-01'));
  for (const day of ['2027-03-01', '2027-03-02', '2027-03-03']) await run(recordRightAnswer, ASKED, noon(day));
  expect(await run(readOverview, '2027-03-03')).toEqual({ due: 0, nextDay: '2027-03-05' });
  await run(recordMistake, ASKED, noon('2027-03-03'));
  await run(recordRightAnswer, ASKED, noon('2027-03-03'));
  expect(await run(readOverview, '2027-03-03')).toEqual({ due: 0, nextDay: '2027-03-04' });
});

test('a review takes the 30 oldest mistakes, an ayah once', async () => {
  for (let ayah = 2; ayah <= 41; ayah += 1) {
    const moment = noon(ayah > 11 ? '2027-03-01' : '2027-03-02');
    for (const word of [0, 1]) await run(recordMistake, { surah: 2, ayah, word }, moment);
  }
  const due = await run(listDueMistakes, '2027-03-09');
  expect(due.map(({ ayah }) => ayah)).toEqual(Array.from({ length: 30 }, (_, index) => 12 + index));
});

test('the card counts what the review asks', async () => {
  for (const [ayah, word] of [
    [2, 0],
    [2, 1],
    [2, 2],
    [3, 0],
  ])
    await run(recordMistake, { surah: 2, ayah, word }, noon('2027-03-01'));
  expect([(await run(readOverview, '2027-03-01')).due, (await run(listDueMistakes, '2027-03-01')).length]).toEqual([
    2, 2,
  ]);
});

test('a mistake made with the clock in 2037 is due once the clock is right', async () => {
  await run(recordMistake, ASKED, noon('2037-03-01'));
  expect(await run(listDueMistakes, '2027-03-01')).toEqual([ASKED]);
  await run(recordRightAnswer, ASKED, noon('2027-03-01'));
  expect(await run(readOverview, '2027-03-01')).toEqual({ due: 0, nextDay: '2027-03-02' });
});

test('an attempt comes back with its mistakes, and the history is newest first', async () => {
  const attempt = { id: 'a', surah: 2, from: 250, to: 260, mode: 'missingWord', total: 5, correct: 4, createdAt: 1 };
  await run(saveAttempt, attempt, [ASKED]);
  await run(saveAttempt, { ...attempt, id: 'b', correct: 5, createdAt: 2 }, []);
  expect(await run(readAttempt, 'a')).toEqual({ attempt, mistakes: [ASKED] });
  expect((await run(listAttempts, 9)).map(({ id }) => id)).toEqual(['b', 'a']);
  expect((await run(readOverview, '2027-03-01')).latest).toEqual({ ...attempt, id: 'b', correct: 5, createdAt: 2 });
  expect(await run(readAttempt, 'c')).toBeNull();
});

test('the tables refuse a question that could not be asked, as a damaged backup might hold', async () => {
  const mistake = (surah, ayah, word) => run(recordMistake, { surah, ayah, word }, noon('2027-03-01'));
  const refusal = { code: 'SQLITE_CONSTRAINT_CHECK' };
  for (const { number, ayahCount } of SURAHS) {
    await mistake(number, ayahCount, 0);
    await expect(mistake(number, ayahCount + 1, 0)).rejects.toMatchObject(refusal);
  }
  await expect(mistake(2, 1, 0)).rejects.toMatchObject(refusal);
});
