import { launch } from '../../../test/phone';
import { daysBetween } from '../core/rules/dayKeys';
import { SURAHS } from '../quran/rules/quran';
import { juzRange, pageRange, surahRange } from './rules/known';
import { planDay } from './rules/plan';
import { GRADES } from './rules/record';
import { restoreHifzSettings } from './rules/settings';
import { createHifz } from './service';
import { listMemorizedAyahs, listPages, readProgress } from './sql/pages';
import { countDueSlips, listDueSlips, listSlipsOn, recordRightAnswer, recordSlip } from './sql/slips';

const SLIP = { surah: 2, ayah: 7, word: 3 };
const SETTINGS = restoreHifzSettings({ portion: 0 });
const noon = (day) => new Date(`${day}T12:00`);

let today, hifz, run;
beforeEach(async () => {
  today = '2027-03-01';
  const services = await launch({ now: () => noon(today) });
  hifz = services.get(createHifz);
  run = (task, ...args) => services.user.write('test', (db) => task(db, ...args));
});

const recordOf = async (page) => (await run(listPages, page, page))[0];
const listed = async () => planDay(await run(listPages), SETTINGS, today).tasks.map(({ page }) => page);

describe('marking', () => {
  test('a surah does not make the others on its page known', async () => {
    await hifz.mark(surahRange(113), true);
    expect(await run(listMemorizedAyahs)).toEqual([1, 2, 3, 4, 5].map((ayah) => ({ surah: 113, ayah })));
    expect((await run(readProgress, SETTINGS, today)).next).toEqual({
      page: '604',
      from: '113:1',
      to: '113:5',
      mode: 'revise',
    });
  });

  test('thirty juz are every ayah, and their first day is an even share', async () => {
    expect(await run(readProgress, SETTINGS, today)).toBeNull();
    await hifz.mark(juzRange(1, 30), true);
    expect(await run(listMemorizedAyahs)).toHaveLength(6236);
    expect(await run(readProgress, { ...SETTINGS, dailyLimit: 40 }, today)).toMatchObject({ left: 21, done: 0 });
  });

  test('a second time changes nothing, and unmarking is undone with the schedule', async () => {
    await hifz.mark(pageRange(3, 4), true);
    await hifz.rate(3, GRADES.hard);
    const before = await run(listPages);
    expect(await hifz.mark(pageRange(3), true)).toBeNull();
    const undo = await hifz.mark(juzRange(1), false);
    expect(await run(listPages)).toEqual([]);
    await undo();
    expect(await run(listPages)).toEqual(before);
  });
});

describe('rating', () => {
  beforeEach(() => hifz.mark(juzRange(1, 2), true));

  test('twice in a day counts once, with the later grade', async () => {
    await hifz.rate(4, GRADES.again);
    await Promise.all([3, 3, 4].map((page) => hifz.rate(page, GRADES.good)));
    const [third, fourth] = await run(listPages, 3, 4);
    expect(third).toMatchObject({ revisions: 1, grade: GRADES.good, seenOn: today });
    expect(fourth).toMatchObject({ revisions: 1, stability: third.stability, interval: third.interval });
  });

  test('is undone together with the slips that it put off', async () => {
    await hifz.setSlip(SLIP, true);
    today = '2027-03-02';
    const before = [await recordOf(3), await run(listSlipsOn, 3)];
    const undo = await hifz.rate(3, GRADES.easy);
    expect(await run(listDueSlips, today, 30)).toEqual([]);
    await undo();
    expect([await recordOf(3), await run(listSlipsOn, 3)]).toEqual(before);
  });

  test('a page that is not memorized stores nothing', async () => {
    expect(await hifz.rate(300, GRADES.good)).toBeNull();
    expect(await recordOf(300)).toBeUndefined();
  });

  test('a slip brings its page back the next day, and two good recitals retire it', async () => {
    await hifz.setSlip({ surah: 2, ayah: 142, word: 0 }, true);
    expect(await listed()).not.toContain(22);
    today = '2027-03-02';
    expect(await listed()).toContain(22);
    await hifz.rate(22, GRADES.good);
    today = '2027-03-03';
    expect(await listed()).not.toContain(22);
    expect(await run(listSlipsOn, 22)).toHaveLength(1);
    today = '2027-03-30';
    await hifz.rate(22, GRADES.good);
    expect(await run(listSlipsOn, 22)).toEqual([]);
  });

  test('a slip that is taken back leaves no trace', async () => {
    const before = await recordOf(3);
    await hifz.setSlip(SLIP, true);
    await hifz.setSlip(SLIP, false);
    expect([await recordOf(3), await run(listSlipsOn, 3)]).toEqual([before, []]);
  });
});

describe('the slips of a test', () => {
  const count = (day) => run(countDueSlips, day, 31);

  test('return at once, then at growing intervals, and at last retire', async () => {
    await run(recordSlip, SLIP, noon(today));
    const waits = [];
    while (today) {
      expect(await run(listDueSlips, today, 30)).toEqual([SLIP]);
      await run(recordRightAnswer, SLIP, noon(today));
      const { due, nextDay } = await count(today);
      expect(due).toBe(0);
      if (nextDay) waits.push(daysBetween(today, nextDay));
      today = nextDay;
    }
    expect(waits).toEqual([1, 3, 7, 14, 30]);
  });

  test('are not put off before their day, and a wrong answer starts again', async () => {
    await run(recordSlip, SLIP, noon('2027-03-01'));
    for (const day of ['2027-03-01', '2027-03-02', '2027-03-03']) await run(recordRightAnswer, SLIP, noon(day));
    expect(await count('2027-03-03')).toEqual({ due: 0, nextDay: '2027-03-05' });
    await run(recordSlip, SLIP, noon('2027-03-03'));
    await run(recordRightAnswer, SLIP, noon('2027-03-03'));
    expect(await count('2027-03-03')).toEqual({ due: 0, nextDay: '2027-03-04' });
  });

  test('come oldest first, an ayah once, as they are counted', async () => {
    for (let ayah = 2; ayah <= 41; ayah += 1) {
      const moment = noon(ayah > 11 ? '2027-03-01' : '2027-03-02');
      for (const word of [0, 1]) await run(recordSlip, { surah: 2, ayah, word }, moment);
    }
    const due = await run(listDueSlips, '2027-03-09', 30);
    expect(due.map(({ ayah }) => ayah)).toEqual(Array.from({ length: 30 }, (_, index) => 12 + index));
    expect((await count('2027-03-01')).due).toBe(30);
  });

  test('that were made with the clock in 2037 are due once the clock is right', async () => {
    await run(recordSlip, SLIP, noon('2037-03-01'));
    expect(await run(listDueSlips, today, 30)).toEqual([SLIP]);
    await run(recordRightAnswer, SLIP, noon(today));
    expect(await count(today)).toEqual({ due: 0, nextDay: '2027-03-02' });
  });

  test('must name an ayah that exists, as those of a damaged backup might not', async () => {
    const slipAt = (surah, ayah) => run(recordSlip, { surah, ayah, word: 0 }, noon(today));
    for (const { number, ayahCount } of SURAHS) {
      await slipAt(number, ayahCount);
      await expect(slipAt(number, ayahCount + 1)).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_CHECK' });
    }
  });
});
