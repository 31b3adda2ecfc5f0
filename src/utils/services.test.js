import { readdirSync, readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { pathOf } from '../../test/expoSqlite';
import { launch } from '../../test/phone';
import { dailyPercent, deedsOn } from './deeds/rules/deeds';
import { offersLeft } from './deeds/rules/suggestions';
import { listDeeds, readDeedRecords } from './deeds/sql';
import { MIGRATIONS } from './storage/migrations';
import { findCurrentSession, listSessions } from './tasbih/sql';

const DEFAULTS = {
  view: null,
  adhkarView: 'list',
  fontSize: 26,
  hijriOffset: 0,
  theme: 'system',
  digits: 'arabic',
  wifiOnly: true,
  onlineSearch: true,
  tafsir: 'muyassar',
  prayer: expect.objectContaining({ city: null, method: null }),
  reminders: expect.objectContaining({ on: [] }),
  hifz: { dailyLimit: 10, longestGap: 30, portion: 0.5, direction: 'backward' },
  drill: expect.objectContaining({ isCumulative: false }),
  country: null,
};

/** Where a table's rows now are, and in what form. */
const MOVED = {
  // Before format 5, a dhikr's count named its day. It now ends at that day's midnight.
  dhikr_count: { toRow: ({ day, ...row }) => (day ? { ...row, ends_at: new Date(`${day}T24:00`).getTime() } : row) },
  quiz_attempt: {
    toRow: ({ from_ayah: from, to_ayah: to, ...row }) =>
      from ? { ...row, kind: 'surah', range_start: from, range_end: to } : row,
  },
  quiz_review: { table: 'hifz_slip' },
};

test('every format has a fixture', () => {
  expect(readdirSync('test/fixtures')).toEqual(MIGRATIONS.map((_, index) => `format-${index + 1}`));
});

test.each(readdirSync('test/fixtures'))(
  'every row and value of %s is still there once it has opened',
  async (format) => {
    const stored = new Database(pathOf('user.db')).exec(readFileSync(`test/fixtures/${format}/user.sql`, 'utf8'));
    const tables = stored.prepare("SELECT name FROM sqlite_master WHERE type = 'table'").pluck().all();
    const rows = tables.map((table) => stored.prepare(`SELECT * FROM ${table}`).all());
    stored.close();
    expect(tables.filter((_, index) => rows[index].length === 0)).toEqual([]);
    const values = JSON.parse(readFileSync(`test/fixtures/${format}/storage.json`, 'utf8'));
    await AsyncStorage.multiSet(Object.entries(values));

    const { user, settings, place } = await launch();
    const select = (sql) => user.read((db) => db.getAllAsync(sql, []));
    expect(await select('PRAGMA user_version')).toEqual([{ user_version: MIGRATIONS.length }]);
    const expected = rows.map((list, index) => list.map(MOVED[tables[index]]?.toRow ?? ((row) => row)));
    expect(
      await Promise.all(tables.map((table) => select(`SELECT * FROM ${MOVED[table]?.table ?? table}`))),
    ).toMatchObject(expected);
    expect(settings.get()).toMatchObject(JSON.parse(values.settings));
    expect(place.get()).toEqual(JSON.parse(values.readingPlace));
  },
);

test('a released step never changes', () => {
  const tablesOf = (sql) =>
    new Database(':memory:')
      .exec(sql)
      .prepare('SELECT sql FROM sqlite_master WHERE sql NOT NULL')
      .pluck()
      .all()
      .join()
      .replace(/\s/g, '');
  for (const [index, format] of readdirSync('test/fixtures').entries()) {
    const released = readFileSync(`test/fixtures/${format}/user.sql`, 'utf8');
    expect(tablesOf(MIGRATIONS.slice(0, index + 1).join(';'))).toBe(tablesOf(released));
  }
});

test('what 0.1.0 stored opens whole', async () => {
  new Database(pathOf('user.db')).exec(readFileSync('test/fixtures/format-1/user.sql', 'utf8')).close();
  await AsyncStorage.multiSet(Object.entries(JSON.parse(readFileSync('test/fixtures/format-1/storage.json', 'utf8'))));
  const { settings, place, bookmarks } = await launch();
  await bookmarks.load();
  expect(settings.get()).toEqual({ ...DEFAULTS, fontSize: 32, hijriOffset: -1, theme: 'dark', digits: 'western' });
  expect(place.get()).toEqual({ surah: 18, ayah: 10, updatedAt: 1799114400000 });
  expect(bookmarks.get().items).toEqual([
    { id: '6f1c2b9e-83d4-4c77-b1e5-9a3d5e8f0c02', surah: 114, ayah: 6, note: '', createdAt: 1799110800000 },
    { id: '0b0e6d0c-5f0e-4a53-9c0a-2f6f4c1d7a01', surah: 2, ayah: 255, note: 'مراجعة 🌙', createdAt: 1799107200000 },
  ]);
});

test("format 4's counter, finished session and ticks show as they did", async () => {
  const yesOrNo =
    "INSERT INTO deed VALUES ('b', 'فجر', 2, 0); INSERT INTO deed_plan VALUES ('b', '2027-01-04', NULL, 0, 0); INSERT INTO deed_entry VALUES ('b', '2027-01-04', 1, 0)";
  new Database(pathOf('user.db')).exec(readFileSync('test/fixtures/format-4/user.sql', 'utf8') + yesOrNo).close();
  const { user } = await launch();
  expect(await user.read(findCurrentSession)).toMatchObject({ phrase: 'أستغفر الله', count: 12, completedAt: null });
  expect(await user.read((db) => listSessions(db, 9))).toMatchObject([{ count: 35, completedAt: 1799120041000 }]);
  const records = await user.read((db) => readDeedRecords(db, '2027-01-04', '2027-01-04', '2027-01-05'));
  expect(dailyPercent(deedsOn(records, '2027-01-04', 0))).toBe(75);
});

test("format 6's deeds are due every day, and the one named as a suggestion is not offered again", async () => {
  new Database(pathOf('user.db')).exec(readFileSync('test/fixtures/format-6/user.sql', 'utf8')).close();
  const { user } = await launch();
  const deeds = await user.read(listDeeds);
  expect(deeds.map(({ weekdays }) => weekdays)).toEqual([null, null]);
  expect(offersLeft(deeds)[0]).toEqual(['dhuhr', 'asr', 'maghrib', 'isha']);
  expect(await user.read(findCurrentSession)).toMatchObject({ phrase: 'الحمد لله', count: 2, sequence: null });
});

test('saving a place asks the browser to keep the data', async () => {
  const protectStorage = jest.fn();
  await (await launch({ protectStorage })).savePlace({ surah: 2, ayah: 5 });
  expect(protectStorage).toHaveBeenCalled();
});

test('whatever damaged text is stored, the app starts with its defaults', async () => {
  const examples = [['{"fontSize":'], ['null'], ['{"surah":2,"ayah":999}'], ['{"surah":2.5,"ayah":1,"fontSize":19}']];
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json()), async (text) => {
      await AsyncStorage.multiSet([
        ['settings', text],
        ['readingPlace', text],
      ]);
      const services = await launch();
      expect([services.launch.get(), services.settings.get(), services.place.get()]).toEqual(['ready', DEFAULTS, null]);
    }),
    { examples },
  );
});

test('one damaged setting costs none of the others', async () => {
  await AsyncStorage.setItem('settings', '{"fontSize":400,"hijriOffset":"1","theme":"dark","digits":"western"}');
  expect((await launch()).settings.get()).toEqual({ ...DEFAULTS, theme: 'dark', digits: 'western' });
});

test('a failed save is shown', async () => {
  const services = await launch();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
  await services.savePlace({ surah: 2, ayah: 5 });
  expect(services.notice.get().message).toMatch('تعذّر الحفظ');
});

test('without its font the app says so, rather than draw the text in another', async () => {
  const services = await launch({ loadFonts: () => Promise.reject(new Error('missing')) });
  expect(services.launch.get()).toBe('failed');
});

test('clearing leaves no setting, place, bookmark or trace of a note', async () => {
  const services = await launch();
  await services.changeSettings({ theme: 'dark' });
  await services.savePlace({ surah: 2, ayah: 5 });
  await services.bookmarks.save({ surah: 2, ayah: 5 }, 'a private note');
  await services.clearAllData();

  expect([services.settings.get(), services.place.get(), services.bookmarks.get().items]).toEqual([DEFAULTS, null, []]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(readFileSync(pathOf('user.db')).includes('a private note')).toBe(false);
});
