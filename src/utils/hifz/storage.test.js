import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { exportOf, importInto, launchAfresh } from '../../../test/backups';
import { toSlipWord, toSpacedWord } from './rules/slips';
import { wordsOf } from '../quran/rules/words';
import { MIGRATIONS } from '../storage/migrations';
import { pageRange, surahRange } from './rules/known';
import { GRADES } from './rules/record';
import { createHifz } from './service';
import { listPages } from './sql/pages';
import { listSlipsOn } from './sql/slips';

const AYAHS = new Database('content/quran.db', { readonly: true })
  .prepare("SELECT surah, ayah, text FROM ayah WHERE encoding = 'kingFahd' ORDER BY surah, ayah")
  .all();
const on = (day) => ({ now: () => new Date(`${day}T12:00`) });
const heldBy = ({ user }) => user.read(async (db) => [await listPages(db), await listSlipsOn(db, 3)]);

test("a test's mistake at any word of the Qur'an becomes a slip at that word of the page, with its history", () => {
  const db = new Database(':memory:');
  db.exec(MIGRATIONS.slice(0, 7).join(';'));
  const insert = db.prepare("INSERT INTO quiz_review VALUES (?, ?, ?, 2, '2027-01-08', 77)");
  const expected = [];
  db.transaction(() => {
    for (const { surah, ayah, text } of AYAHS) {
      const pageWords = wordsOf(text);
      if (ayah > 1) insert.run(surah, ayah, 0);
      if (ayah > 1) expected.push(`${surah}:${ayah}:0`);
      text.split(' ').forEach((spaced, index) => {
        insert.run(surah, ayah, index + 1);
        const word = toSlipWord(text, index + 1);
        expected.push(spaced.startsWith(pageWords[word - 1]) ? `${surah}:${ayah}:${word}` : 'another word');
      });
    }
  })();
  db.exec(MIGRATIONS[7]);
  const column = (sql) => db.prepare(sql).pluck().all();
  expect(column("SELECT surah || ':' || ayah || ':' || word FROM hifz_slip ORDER BY surah, ayah, word")).toEqual(
    expected,
  );
  expect(column("SELECT DISTINCT streak || ' ' || due_on || ' ' || updated_at FROM hifz_slip")).toEqual([
    '2 2027-01-08 77',
  ]);
  expect(column("SELECT name FROM sqlite_master WHERE name LIKE 'quiz_review%'")).toEqual([]);
});

test('both halves of a pair that the test counts as one word lead back to it', () => {
  const { text } = AYAHS.find(({ surah, ayah }) => surah === 63 && ayah === 10);
  expect([0, 1, 2, 3, 4].map((word) => toSpacedWord(text, word))).toEqual([0, 1, 2, 2, 3]);
});

test.each([4, 5, 6])('the mistakes in a backup of format %i are imported as slips', async (format) => {
  const file = readFileSync(`test/fixtures/format-${format}/backup.json`, 'utf8');
  const services = await launchAfresh();
  await importInto(services, file);
  const slips = await services.user.read((db) => db.getAllAsync('SELECT * FROM hifz_slip', []));
  expect(slips).not.toEqual([]);
  expect(slips).toEqual(JSON.parse(file).data.tables.quiz_review);
});

describe('a backup', () => {
  let file, exported;
  beforeEach(async () => {
    const services = await launchAfresh(on('2027-03-01'));
    const hifz = services.get(createHifz);
    await hifz.mark(pageRange(3), true);
    await hifz.setSlip({ surah: 2, ayah: 7, word: 3 }, true);
    await hifz.rate(3, GRADES.hard);
    await hifz.learn(surahRange(114));
    [file, exported] = [await exportOf(services), await heldBy(services)];
  });

  test('comes back whole on a new device, and "clear all" leaves none of it', async () => {
    const services = await launchAfresh(on('2027-03-01'));
    await importInto(services, file);
    expect(await heldBy(services)).toEqual(exported);
    await services.clearAllData();
    expect(await heldBy(services)).toEqual([[], []]);
  });

  test('keeps the ayahs of both sides and a revised schedule over a later mark, however often it is imported', async () => {
    const services = await launchAfresh(on('2027-04-01'));
    await services.get(createHifz).mark(pageRange(3, 4), true);
    await services.get(createHifz).mark(surahRange(112), true);
    await importInto(services, file);
    const joined = await heldBy(services);
    expect(joined[0]).toMatchObject([exported[0][0], { page: 4 }, { page: 604, known: '111100000111111' }]);
    await importInto(services, file);
    expect(await heldBy(services)).toEqual(joined);
  });

  test('does not undo a later revision', async () => {
    const services = await launchAfresh(on('2027-04-01'));
    await importInto(services, file);
    await services.get(createHifz).rate(3, GRADES.easy);
    await importInto(services, file);
    expect((await heldBy(services))[0][0]).toMatchObject({ grade: GRADES.easy, seenOn: '2027-04-01', revisions: 2 });
  });
});
