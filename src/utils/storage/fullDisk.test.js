import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Database from 'better-sqlite3';
import { AppState } from 'react-native';
import { importDatabaseFromAssetAsync, openDatabaseAsync, pathOf } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { isDiskFull } from '../core/rules/diskFull';
import { DISK_FULL } from '../core/strings/diskFull';
import { createTasbih } from '../tasbih/service';
import { createBackup } from './backup/service';
import { readTables } from './backup/sql';

const NO_SPACE = new Error('write failed: ENOSPC (No space left on device)');

/** Stops the user's database from growing, and returns the function that lets it again. */
async function fillUp() {
  const db = await openDatabaseAsync('user.db');
  await db.execAsync('PRAGMA max_page_count = 1');
  return () => db.execAsync('PRAGMA max_page_count = 1000000');
}

async function comeBack() {
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await new Promise(setImmediate);
}

const message = ({ notice }) => notice.get()?.message;

test('only a full disk is called one', () => {
  const others = ['Error code 11: database disk image is malformed', 'Error code 10: disk I/O error', undefined];
  const browser = Object.assign(new Error('Setting the value failed.'), { name: 'QuotaExceededError' });
  expect([NO_SPACE, browser, 'Error code 13: database or disk is full'].every(isDiskFull)).toBe(true);
  expect(others.some(isDiskFull)).toBe(false);
});

test('a write that does not fit says why once, keeps the earlier ones, and works once there is room', async () => {
  const services = await launch();
  const { bookmarks, notice } = services;
  await bookmarks.load();
  const makeRoom = await fillUp();
  const save = (ayah) => bookmarks.save({ surah: 2, ayah }, 'ن'.repeat(200));
  let saved = 0;
  await expect(async () => {
    for (; saved < 286; saved += 1) await save(saved + 1);
  }).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect([message(services), bookmarks.get().items.length]).toEqual([DISK_FULL.save, saved]);
  notice.set(null);
  await expect(save(286)).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  expect(notice.get()).toBeNull();

  await makeRoom();
  await save(286);
  expect(bookmarks.get().items).toHaveLength(saved + 1);
});

test('a migration that does not fit says why, and finishes once there is room', async () => {
  new Database(pathOf('user.db')).exec(readFileSync('test/fixtures/format-1/user.sql', 'utf8')).close();
  const services = await launch();
  const makeRoom = await fillUp();
  await services.bookmarks.load();
  expect([services.bookmarks.get().status, message(services)]).toEqual(['failed', DISK_FULL.save]);
  await makeRoom();
  await services.bookmarks.load();
  expect(services.bookmarks.get().items).toHaveLength(2);
});

test('taps that do not fit outlast a launch, go into a backup, and are saved on coming back', async () => {
  const first = await launch();
  const tasbih = first.get(createTasbih);
  await tasbih.load();
  await fillUp();
  for (let phrase = 0; phrase < 100; phrase += 1) {
    tasbih.choose({ phrase: `${phrase}`.padEnd(80, 'س') });
    tasbih.tap();
  }
  await tasbih.load();
  expect(message(first)).toBe(DISK_FULL.save);

  const services = await launch();
  const makeRoom = await fillUp();
  const { tables } = JSON.parse((await services.get(createBackup).make()).text).data;
  expect(tables.tasbih_session.filter(({ count }) => count === 1)).toHaveLength(100);
  expect(services.get(createTasbih).current.get()).toEqual(tasbih.current.get());

  services.resume();
  await makeRoom();
  await comeBack();
  expect((await services.user.read(readTables)).tasbih_session).toEqual(tables.tasbih_session);
});

test('a setting and a place that did not fit are saved on coming back', async () => {
  const services = await launch();
  services.resume();
  AsyncStorage.setItem.mockRejectedValueOnce(NO_SPACE).mockRejectedValueOnce(NO_SPACE);
  await services.changeSettings({ theme: 'dark' });
  await services.savePlace({ surah: 2, ayah: 5 });
  expect(message(services)).toBe(DISK_FULL.save);
  await comeBack();
  const { settings, place } = await launch();
  expect([settings.get().theme, place.get().ayah]).toEqual(['dark', 5]);
});

test('content that does not fit says why, leaves no half copy, and opens once there is room', async () => {
  const services = await launch();
  importDatabaseFromAssetAsync.mockImplementationOnce(async (name) => {
    writeFileSync(pathOf(name), readFileSync(`content/${name}`).subarray(0, 100_000));
    throw NO_SPACE;
  });
  await expect(services.quran.load(112)).rejects.toBe(NO_SPACE);
  expect([message(services), existsSync(pathOf('quran.db'))]).toEqual([DISK_FULL.open, false]);
  expect(await services.quran.load(112)).toHaveLength(4);
});

test('a query that meets a full disk does not cost the installed content', async () => {
  await (await launch()).quran.load(112);
  const { content } = await launch();
  await expect(content.read('quran', () => Promise.reject(NO_SPACE))).rejects.toBe(NO_SPACE);
  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['rows', fillUp],
  ['settings', () => (AsyncStorage.setItem.mockRejectedValueOnce(NO_SPACE), () => {})],
])('an import whose %s do not fit changes nothing, and works once there is room', async (_, fill) => {
  const services = await launch();
  const backups = services.get(createBackup);
  const state = async () => [await services.user.read(readTables), services.settings.get().theme];
  const before = await state();
  const entries = Array.from({ length: 500 }, (_, id) => ({ id: `${id}`, act_id: 'a', units: 1, created_at: id }));
  const backup = { settings: { theme: 'dark' }, readingPlace: null, tables: { paradise_entry: entries } };
  const makeRoom = await fill();
  expect(await backups.restore(backup).catch(isDiskFull)).toBe(true);
  expect(await state()).toEqual(before);
  await makeRoom();
  await backups.restore(backup);
  expect(await state()).toEqual([{ ...before[0], paradise_entry: entries }, 'dark']);
  expect(await AsyncStorage.getAllKeys()).not.toContain('importedSettings');
});
