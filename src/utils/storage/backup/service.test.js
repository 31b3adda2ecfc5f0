import { readdirSync, readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { exportOf, importInto, launchAfresh, openBackup, stateOf } from '../../../../test/backups';
import { openDatabaseAsync } from '../../../../test/expoSqlite';
import { launch } from '../../../../test/phone';
import { FEATURES } from '../../../navigation/routes';
import { sha256 } from '../../platform/digest';
import { migrate, MIGRATIONS } from '../migrations';
import { writeBackup } from './rules/file';
import { putRows, readTables, upgradeTables } from './sql';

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
  dhikr_count: { item_id: id, chapter_id: fc.option(id), count: int(0, 100), ends_at: time },
  book_place: { book: id, item_id: id, position: int(0, 1e9).map((whole) => whole / 7919), updated_at: time },
  playback_position: { track_id: id, position_sec: int(0, 99), duration_sec: int(99, 9999), updated_at: time },
  player_preference: { name: id, value: text(40) },
  tasbih_session: {
    id,
    phrase: text(80),
    target: int(1, 100),
    count: int(100, 9999),
    completed_at: time,
    started_at: time,
    updated_at: time,
    sequence: fc.constantFrom(null, 'afterPrayer'),
  },
  tasbih_current: { slot: fc.constant(1) },
  paradise_entry: { id, act_id: id, units: int(1, 9999), created_at: time },
  deed: { id, title: text(60), position: int(0, 99), updated_at: time, suggestion: fc.option(id) },
  deed_plan: {
    deed_id: id,
    since: day,
    target: fc.option(int(1, 10000)),
    archived: int(0, 1),
    updated_at: time,
    weekdays: fc.option(int(1, 126)),
  },
  deed_entry: { deed_id: id, day, value: int(0, 9999), ticked: int(0, 1), updated_at: time },
  quiz_attempt: {
    id,
    kind: fc.constant('surah'),
    surah: int(1, 114),
    range_start: int(1, 2),
    range_end: int(2, 3),
    mode: fc.constantFrom('nextAyah', 'previousAyah', 'missingWord', 'lookAlike'),
    total: int(5, 30),
    correct: int(0, 5),
    created_at: time,
  },
  quiz_mistake: { attempt_id: id, surah: int(1, 114), ayah: int(1, 3), word: int(0, 3) },
  hifz_page: {
    page: int(1, 604),
    known: fc.stringMatching(/^[01]{0,7}1[01]{0,7}$/),
    stability: int(1, 1e9).map((whole) => 1 + whole / 7919),
    difficulty: int(7919, 79_190).map((whole) => whole / 7919),
    seen_on: day,
    interval_days: int(1, 90),
    grade: fc.option(int(1, 4)),
    revisions: int(0, 999),
    recent_left: int(0, 5),
    slipped_on: fc.option(day),
    changed_on: fc.option(day),
    earlier: fc.option(day.map((seenOn) => JSON.stringify({ seenOn }))),
    updated_at: time,
  },
  hifz_slip: {
    surah: int(1, 114),
    ayah: int(1, 3),
    word: int(0, 3),
    streak: int(0, 5),
    due_on: day,
    updated_at: time,
  },
  khatmah: {
    id,
    first_page: int(1, 300),
    next_page: int(300, 604),
    started_on: day,
    plan_day: day,
    plan_page: int(1, 604),
    ends_on: fc.constant('2041-01-01'),
    daily_pages: fc.option(int(1, 604)),
    day,
    day_page: int(1, 300),
    deed_id: fc.option(id),
    closed_on: day,
    updated_at: time,
  },
};
const anyTables = fc
  .record(
    Object.fromEntries(Object.entries(ROWS).map(([name, row]) => [name, fc.array(fc.record(row), { minLength: 1 })])),
  )
  .map((tables) => {
    const ofFirstDeed = (row) => ({ ...row, deed_id: tables.deed[0].id });
    return {
      ...tables,
      tasbih_current: [{ slot: 1, session_id: tables.tasbih_session[0].id }],
      deed_plan: tables.deed_plan.map(ofFirstDeed).sort((a, b) => a.since.localeCompare(b.since)),
      deed_entry: tables.deed_entry.map(ofFirstDeed),
      khatmah: tables.khatmah.map((row, index) => (index === 0 ? { ...row, closed_on: null } : row)),
    };
  });

async function launchWith(tables) {
  const services = await launchAfresh();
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

const [SAMPLE] = fc.sample(anyTables, 1);

test('every table of a backup has a rule for merging, and random data', async () => {
  const names = Object.keys(await (await launch()).user.read(readTables)).sort();
  expect([
    FEATURES.flatMap(({ backup }) => Object.keys(backup?.tables ?? {})).sort(),
    Object.keys(ROWS).sort(),
  ]).toEqual([names, names]);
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
    ['oversized', 'past the limit', (file) => file, 201e6],
  ].map(([reason, name, spoil, size]) => ({ reason, name, spoil, size })),
)('a file $name is refused as $reason, changing nothing', async ({ reason, spoil, size }) => {
  const file = spoil(await exportOf(await launchWith(SAMPLE)));
  const services = await launchWith({});
  const before = await stateOf(services);
  await expect(openBackup(services, file, size)).rejects.toMatchObject({ reason });
  expect(await stateOf(services)).toEqual(before);
});

test('one row that breaks a rule undoes the whole import', async () => {
  const services = await launchWith({});
  const before = await stateOf(services);
  const tables = { ...SAMPLE, hifz_slip: [{ ...SAMPLE.hifz_slip[0], surah: 115 }] };
  const file = await writeBackup(
    { format: MIGRATIONS.length, exportedAt: 0, settings: {}, readingPlace: null, tables },
    sha256,
  );
  await expect(importInto(services, file)).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_CHECK' });
  expect(await stateOf(services)).toEqual(before);
});

test('a table of many statements imports whole', async () => {
  const rows = Array.from({ length: 20_001 }, (_, index) => ({ id: `${index}`, act_id: 'a', units: 1, created_at: 1 }));
  const services = await launch();
  await importInto(services, await writeBackup({ format: 4, tables: { paradise_entry: rows } }, sha256));
  expect((await services.user.read(readTables)).paradise_entry).toEqual(rows);
});

test('an export of 68 MB imports, and one past the limit is refused before it is offered', async () => {
  const phrase = 'سُ'.repeat(80).padEnd(320, '\u064e');
  const session = { phrase, target: 1, count: 1, started_at: 1, updated_at: 1, completed_at: 1 };
  const dataOf = (length) => ({
    format: MIGRATIONS.length,
    tables: { tasbih_session: Array.from({ length }, (_, index) => ({ id: `${index}`, ...session })) },
  });
  const file = await writeBackup(dataOf(95_000), sha256);
  expect(Buffer.byteLength(file)).toBeGreaterThan(68e6);
  expect(await importInto(await launch(), file)).toMatchObject({ tasbih_session: 95_000 });
  await expect(writeBackup(dataOf(280_000), async () => '')).rejects.toMatchObject({ reason: 'oversized' });
}, 120_000);

describe.each(readdirSync('test/fixtures').slice(3))('the file that %s exports', (format) => {
  const file = readFileSync(`test/fixtures/${format}/backup.json`, 'utf8');
  const { data } = JSON.parse(file);

  test('imports as its own database would open', async () => {
    const stored = await openDatabaseAsync('user.db');
    await migrate(stored, MIGRATIONS.slice(0, data.format));
    await putRows(stored, data.tables);
    const upgraded = await (await launch()).user.read(readTables);
    for (const [name, rows] of Object.entries(data.tables))
      expect(upgraded[name === 'quiz_review' ? 'hifz_slip' : name]).toHaveLength(rows.length);

    const services = await launchAfresh();
    await importInto(services, file);
    expect(await stateOf(services)).toMatchObject([upgraded, data.settings, data.readingPlace]);
  });

  test('keeps its bookmarks through a later step that renames their table', async () => {
    const later = [...MIGRATIONS, 'ALTER TABLE bookmark RENAME TO mark'];
    expect((await upgradeTables(await openDatabaseAsync(':memory:'), data, later)).mark).toEqual(data.tables.bookmark);
  });

  test('is refused if it has a table that its format does not', async () => {
    const odd = await writeBackup({ ...data, tables: { ...data.tables, mark: [] } }, sha256);
    await expect(openBackup(await launch(), odd)).rejects.toMatchObject({ reason: 'damaged' });
  });
});
