import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import { eraseAll } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { readTables } from '../data/backup';
import { writeBackup } from '../domain/backupFile';
import { sha256 } from '../platform/digest';
import { createBackup } from './backup';

const int = (min, max) => fc.integer({ min, max });
const text = (maxLength) =>
  fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength }).filter((value) => !value.includes('\0')),
    fc.constantFrom("'); DROP TABLE deed; --", 'سطر\r\n"آخر" \\ 🌙', '007', '{"a":1}'),
  );
const id = fc.uuid();
const time = int(0, 2 ** 42);
const day = fc
  .date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true })
  .map((date) => date.toJSON().slice(0, 10));

const ROWS = {
  bookmark: { id, surah: int(1, 114), ayah: int(1, 3), note: text(200), created_at: time },
  favourite: { type: fc.constantFrom('content', 'track'), item_id: text(40), created_at: time },
  dhikr_count: { item_id: id, day, count: int(0, 100) },
  book_place: { book: id, item_id: id, position: int(0, 1e9).map((whole) => whole / 7919), updated_at: time },
  playback_position: { track_id: id, position_sec: int(0, 99), duration_sec: int(99, 9999), updated_at: time },
  player_preference: { name: id, value: text(40) },
  tasbih_session: {
    id,
    phrase: text(80),
    target: int(1, 10000),
    count: int(0, 9999),
    started_at: time,
    updated_at: time,
  },
  paradise_entry: { id, act_id: id, units: int(1, 9999), created_at: time },
  deed: { id, title: text(60), position: int(0, 99), updated_at: time },
  deed_plan: { deed_id: id, since: day, target: fc.option(int(1, 10000)), archived: int(0, 1), updated_at: time },
  deed_entry: { deed_id: id, day, value: int(0, 9999), updated_at: time },
  quiz_attempt: {
    id,
    surah: int(1, 114),
    from_ayah: int(1, 2),
    to_ayah: int(2, 3),
    mode: fc.constantFrom('nextAyah', 'missingWord'),
    total: int(5, 30),
    correct: int(0, 5),
    created_at: time,
  },
  quiz_mistake: { attempt_id: id, ayah: int(1, 3), word: int(0, 3) },
  quiz_review: {
    surah: int(1, 114),
    ayah: int(2, 3),
    word: int(0, 3),
    streak: int(0, 5),
    due_on: day,
    updated_at: time,
  },
};
const anyTables = fc.record(
  Object.fromEntries(Object.entries(ROWS).map(([name, row]) => [name, fc.array(fc.record(row), { minLength: 1 })])),
);

async function launchWith(tables) {
  eraseAll();
  await AsyncStorage.clear();
  const services = await launch();
  await services.user.write('test', async (db) => {
    for (const [name, rows] of Object.entries(tables)) {
      for (const row of rows) {
        const marks = Object.keys(row).map(() => '?');
        const sql = `INSERT INTO ${name} (${Object.keys(row)}) VALUES (${marks}) ON CONFLICT DO NOTHING`;
        await db.runAsync(sql, Object.values(row));
      }
    }
  });
  await services.changeSettings({ theme: 'dark', fontSize: 34 });
  await services.savePlace({ surah: 18, ayah: 10 });
  return services;
}

const stateOf = async ({ user, settings, place }) => [await user.read(readTables), settings.get(), place.get()];
const exportOf = async (services) => (await services.get(createBackup).make()).text;
async function importInto(services, content, size = content.length) {
  const backups = services.get(createBackup);
  await backups.restore(await backups.open({ size, text: async () => content }));
}
const [SAMPLE] = fc.sample(anyTables, 1);

test('the random data covers every table of a backup', async () => {
  expect(Object.keys(await (await launch()).user.read(readTables))).toEqual(Object.keys(ROWS));
});

test('export, clear and import restores random data exactly, and a second import changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyTables, async (tables) => {
      const services = await launchWith(tables);
      const before = await stateOf(services);
      const file = await exportOf(services);
      await services.clearAllData();
      expect(Object.values(await services.user.read(readTables)).flat()).toEqual([]);
      for (let imports = 0; imports < 2; imports += 1) {
        await importInto(services, file);
        expect(await stateOf(services)).toEqual(before);
      }
    }),
    { numRuns: 25 },
  );
});

const reversedKeys = (_key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;
const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

test.each([
  ['a byte order mark and a last newline', (file) => `\ufeff${file}\r\n`],
  ['indents and CRLF', (file) => JSON.stringify(JSON.parse(file), null, '\t').replaceAll('\n', '\r\n')],
  ['its keys in another order', (file) => JSON.stringify(JSON.parse(file), reversedKeys)],
  ['escaped letters', (file) => file.replace(/[\u0080-\uffff]/g, escaped)],
])('the file saved again with %s imports the same', async (_name, resave) => {
  const services = await launchWith(SAMPLE);
  const [before, file] = [await stateOf(services), await exportOf(services)];
  await services.clearAllData();
  await importInto(services, resave(file));
  expect(await stateOf(services)).toEqual(before);
});

test.each(
  [
    ['damaged', 'cut short', (file) => file.slice(0, -40)],
    ['damaged', 'with one digit changed', (file) => file.replace('"ayah":10', '"ayah":11')],
    ['damaged', 'with no data', () => '{"app":"muslim-quran-companion"}'],
    [
      'damaged',
      'nested without end',
      () => `{"app":"muslim-quran-companion","data":${'['.repeat(1e5)}${']'.repeat(1e5)}}`,
    ],
    ['foreign', 'of another app', () => '{"bookmarks":[]}'],
    ['foreign', 'that is empty', () => ''],
    ['newer', 'from a later release', (file) => file.replace(/"format":\d+/, '"format":999')],
    ['oversized', 'past the limit', (file) => file, 65e6],
  ].map(([reason, name, spoil, size]) => ({ reason, name, spoil, size })),
)('a file $name is refused as $reason, changing nothing', async ({ reason, spoil, size }) => {
  const file = spoil(await exportOf(await launchWith(SAMPLE)));
  const services = await launchWith({});
  const before = await stateOf(services);
  await expect(importInto(services, file, size)).rejects.toMatchObject({ reason });
  expect(await stateOf(services)).toEqual(before);
});

test('one row that breaks a rule undoes the whole import', async () => {
  const services = await launchWith({});
  const before = await stateOf(services);
  const tables = { ...SAMPLE, quiz_review: [{ ...SAMPLE.quiz_review[0], surah: 115 }] };
  const file = await writeBackup({ format: 4, exportedAt: 0, settings: {}, readingPlace: null, tables }, sha256);
  await expect(importInto(services, file)).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_CHECK' });
  expect(await stateOf(services)).toEqual(before);
});

test('an import keeps what the device has, and the later of two versions', async () => {
  const session = (name, count) => ({ id: name, phrase: 'x', target: 33, count, started_at: 1, updated_at: count });
  const file = await exportOf(
    await launchWith({ tasbih_session: [session('a', 5), session('b', 20), session('c', 1)] }),
  );
  const services = await launchWith({ tasbih_session: [session('a', 10), session('b', 10), session('d', 1)] });
  await services.savePlace({ surah: 2, ayah: 5 });
  await importInto(services, file);
  const { tasbih_session: sessions } = await services.user.read(readTables);
  expect(Object.fromEntries(sessions.map((row) => [row.id, row.count]))).toEqual({ a: 10, b: 20, c: 1, d: 1 });
  expect(services.place.get()).toMatchObject({ surah: 2, ayah: 5 });
});

test('a table of many statements imports whole', async () => {
  const rows = Array.from({ length: 20_001 }, (_, index) => ({ id: `${index}`, act_id: 'a', units: 1, created_at: 1 }));
  const services = await launch();
  await importInto(services, await writeBackup({ format: 4, tables: { paradise_entry: rows } }, sha256));
  expect((await services.user.read(readTables)).paradise_entry).toEqual(rows);
});

test('the file that 0.4.0 exports imports whole', async () => {
  const file = readFileSync('test/fixtures/format-4/backup.json', 'utf8');
  const { tables, settings, readingPlace } = JSON.parse(file).data;
  const services = await launch();
  await importInto(services, file);
  expect(await stateOf(services)).toMatchObject([tables, settings, readingPlace]);
});
