import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Database from 'better-sqlite3';
import editions from '../../../../content/editions';
import { disk } from '../../../../test/blobUtil';
import { eventually, sleep } from '../../../../test/downloads';
import {
  backupDatabaseAsync,
  closeAll,
  eraseAll,
  importDatabaseFromAssetAsync,
  pathOf,
} from '../../../../test/expoSqlite';
import { connectTo, forgetListeners } from '../../../../test/netInfo';
import { server } from '../../../../test/packBackend';
import { addItems, addVideos, offerPack, packedDatabase, sha256 } from '../../../../test/packs';
import { launch } from '../../../../test/phone';
import { referenceTest } from '../../../../test/reference';
import { mediaAddress } from '../../core/backend';
import { createFavourites } from '../../favourites/service';
import { listFavourites } from '../../favourites/sql';
import { config } from '../../platform/config';
import { device } from '../../platform/device';
import { openFolder } from '../../platform/folder';
import { readVideos } from '../../video/sql';
import { createBackup } from '../backup/service';
import { createTransfer } from '../transfer/service';
import { createUpdates } from './service';

const DAY_MS = 86_400_000;

/** Pack N has N videos and N library items, so its content says which it is. */
const packOf = (n) => [packedDatabase('catalog', n, addVideos(n)), packedDatabase('library', n, addItems(n))];
const PACKS = { 1: packOf(1), 2: packOf(2), 3: packOf(3) };
const [CATALOG, LIBRARY] = PACKS[3];
const LIBRARY_PATH = '/media/packs/3/library.db';
const ASK_PATH = '/catalog?since=2';

let clock;
beforeEach(() => (clock = Date.UTC(2027, 0, 5)));

/** Starts the app. With `lifetime`, it dies before or after a call to the disk, storage or SQLite: that many steps in. */
async function start({ lifetime = Infinity, silenceMs = 60_000 } = {}) {
  let steps = 0;
  let die;
  const died = new Promise((resolve) => (die = resolve));
  const step = () => ((steps += 1) > lifetime ? (die(true), new Promise(() => {})) : null);
  const mortal = (methods, names) => ({
    ...methods,
    ...Object.fromEntries(
      names.map((name) => [
        name,
        async (...args) => {
          await step();
          const result = await methods[name](...args);
          await step();
          return result;
        },
      ]),
    ),
  });
  const services = await launch({ now: () => new Date(clock), sqlite: mortal(device.sqlite, ['copy', 'remove']) });
  const transfer = jest.fn(services.get(createTransfer));
  const get = (create) => (create === createTransfer ? transfer : services.get(create));
  const updates = createUpdates(
    { ...services, get },
    {
      silenceMs,
      storage: mortal(device.storage, ['setItem']),
      folder: mortal(openFolder('packs'), ['fetchInto', 'writeText', 'move', 'remove']),
    },
  );
  const count = (name, table) =>
    services.content.read(name, async (db) => (await db.getAllAsync(`SELECT count(*) AS n FROM ${table}`, []))[0].n);
  return {
    ...services,
    updates,
    transfer,
    died,
    state: () => updates.status.get().state,
    /** `catalogVersion`, and the packs that the catalog's and the library's rows are from. */
    held: async () => [
      updates.status.get().catalogVersion,
      await count('catalog', "video WHERE id NOT LIKE 'video:starter:%'"),
      await count('library', 'item'),
    ],
  };
}

const offer = (version, files = PACKS[version]) => offerPack(server, version, files, [0, 1, 2, 3]);
const asked = () => server.requests.splice(0).map(({ path }) => path);
const leftovers = () => openFolder('packs').list();

async function startWithPack2(options) {
  offer(2);
  const app = await start(options);
  await app.updates.start();
  expect(await app.held()).toEqual([2, 2, 2]);
  asked();
  return app;
}

async function relaunch(options) {
  disk.killRequests();
  const app = await start(options);
  await app.updates.start();
  return app;
}

test('a higher version is swapped in, announced and kept; the Qur’an and user data are untouched', async () => {
  const app = await startWithPack2();
  await app.quran.load(1);
  await app.bookmarks.save({ surah: 2, ayah: 5 }, 'باقية');
  const untouched = () => ['quran.db', 'user.db'].map((name) => sha256(fs.readFileSync(pathOf(name))));
  const before = untouched();
  const heard = [];
  app.content.watch((name) => heard.push(name));

  offer(3);
  await app.updates.checkNow();
  expect([app.state(), await app.held(), heard]).toEqual(['updated', [3, 3, 3], ['catalog', 'library']]);
  expect([untouched(), await leftovers()]).toEqual([before, []]);
  expect(await (await relaunch()).held()).toEqual([3, 3, 3]);
  expect(importDatabaseFromAssetAsync.mock.calls.map(([name]) => name)).toEqual(['quran.db']);
});

test('an unchanged library is neither downloaded nor installed', async () => {
  offer(3, [CATALOG, { name: 'library', edition: editions.library.version }]);
  const app = await relaunch();
  expect(app.updates.status.get()).toMatchObject({ state: 'updated', catalogVersion: 3 });
  expect(asked()).toEqual(['/catalog?since=0', '/media/packs/3/catalog.db']);
  expect(importDatabaseFromAssetAsync).not.toHaveBeenCalled();
});

test('the backend is asked once a day, and whenever the user asks', async () => {
  await startWithPack2();
  server.misbehave(ASK_PATH, { status: 204 });
  clock += DAY_MS - 1;
  await relaunch();
  expect(asked()).toEqual([]);
  clock += 1;
  await relaunch();
  expect(asked()).toEqual([ASK_PATH]);
  const app = await relaunch();
  await app.updates.checkNow();
  expect([app.state(), asked()]).toEqual(['current', [ASK_PATH]]);
});

test.each([
  ['question', ASK_PATH, { status: 503 }],
  ['download', LIBRARY_PATH, { status: 503 }],
  ['file', LIBRARY_PATH, { status: 200 }],
])('after a failed %s, the next launch tries again', async (_, path, fault) => {
  await startWithPack2();
  withFault(path, { ...fault, times: 1 })();
  clock += DAY_MS;
  expect(await (await relaunch()).held()).toEqual([2, 2, 2]);
  expect(await (await relaunch()).held()).toEqual([3, 3, 3]);
  asked();
  await relaunch();
  expect(asked()).toEqual([]);
});

test('a pack that keeps arriving damaged is fetched ever less often', async () => {
  await startWithPack2();
  withLibrary({ sha256: sha256('other') })();
  clock += DAY_MS;
  const minutes = [];
  for (let minute = 0; minute < 20; minute += 1, clock += 60_000) {
    await relaunch();
    if (asked().includes(LIBRARY_PATH)) minutes.push(minute);
  }
  expect(minutes).toEqual([0, 1, 4, 19]);
});

test.each([
  ['failed', 'a swap', (error) => backupDatabaseAsync.mockRejectedValueOnce(error), 'database is locked'],
  ['space', 'a swap', (error) => backupDatabaseAsync.mockRejectedValueOnce(error), 'database or disk is full'],
  ['failed', 'a transfer', (error, app) => app.transfer.mockRejectedValueOnce(error), 'x is not a function'],
])('the cause is "%s" when %s fails like that, and the error is logged', async (state, _, fail, message) => {
  const app = await startWithPack2();
  offer(3);
  fail(new Error(message), app);
  await app.updates.checkNow();
  expect([app.state(), await app.held()]).toEqual([state, [2, 2, 2]]);
  expect(await app.log.read()).toMatchObject([{ task: 'update content', error: expect.stringContaining(message) }]);
  await app.updates.checkNow();
  expect(await app.held()).toEqual([3, 3, 3]);
});

test('without a backend nothing is asked or stored', async () => {
  config.backendUrl = undefined;
  globalThis.fetch = jest.fn();
  (await launch()).resume();
  await sleep(50);
  expect([fetch.mock.calls, await AsyncStorage.getAllKeys()]).toEqual([[], []]);
});

const withLibrary = (change) => () => offer(3, [CATALOG, { ...LIBRARY, ...change }]);
const withFault = (path, fault) => () => (offer(3), server.misbehave(path, fault));
const overwritten = (bytes, start, end) => Buffer.from(bytes).fill(7, start, end);
const libraryAfter = (sql) => packedDatabase('library', 3, `${addItems(3)}; ${sql}`);
const promised = { size: LIBRARY.bytes.length, sha256: sha256(LIBRARY.bytes) };
const half = LIBRARY.bytes.subarray(0, LIBRARY.bytes.length / 2);

// The library is the bad file, so these also show that the good catalog before it is not swapped in alone.
test.each([
  ['an empty file', 'damaged', withLibrary({ bytes: Buffer.alloc(0), ...promised })],
  ['an empty file, honestly described', 'server', withLibrary({ bytes: Buffer.alloc(0) })],
  ['a cut file', 'damaged', withLibrary({ bytes: half, ...promised })],
  ['a cut file, honestly described', 'damaged', withLibrary({ bytes: half })],
  ['a longer file', 'damaged', withLibrary({ bytes: Buffer.concat([LIBRARY.bytes, half]), ...promised })],
  ['a sound file with another hash', 'damaged', withLibrary({ sha256: sha256('other') })],
  ['a corrupt file, honestly described', 'damaged', withLibrary({ bytes: overwritten(LIBRARY.bytes, 8192, 40_000) })],
  ['a file that is no database', 'damaged', withLibrary({ bytes: Buffer.from('text'.repeat(2000)) })],
  ['another edition than the one named', 'damaged', withLibrary({ edition: 'other' })],
  ['an older file under a new version', 'damaged', withLibrary(PACKS[1][1])],
  ['a file of a later pack', 'damaged', withLibrary(libraryAfter('UPDATE edition SET pack = 4'))],
  ['a file of an earlier release than the one named', 'damaged', withLibrary({ release: '1000.0.0' })],
  ['an older pack', 'current', () => offer(1)],
  ['the same version', 'current', () => offer(2, PACKS[3])],
  ['an unknown schema', 'schema', withLibrary(libraryAfter("UPDATE edition SET schema = 'other'"))],
  ['a pack that names the Qur’an', 'server', () => offer(3, [...PACKS[3], { ...CATALOG, name: 'quran' }])],
  ['an empty answer', 'server', () => server.put(ASK_PATH, '')],
  ['a sign-in page for an answer', 'server', withFault(ASK_PATH, { status: 200 })],
  ['a 500 for the answer', 'server', withFault(ASK_PATH, { status: 500 })],
  ['a 503 for a file', 'server', withFault(LIBRARY_PATH, { status: 503 })],
  ['a 404 for a file', 'server', withFault(LIBRARY_PATH, { status: 404 })],
  ['a dropped connection', 'connection', withFault(LIBRARY_PATH, { cutAt: 9000 })],
  ['a server that is down', 'connection', () => server.close()],
  ['a full disk', 'space', () => (offer(3), (disk.capacity = 1_000_000))],
  ['a swap that does nothing', 'failed', () => (offer(3), backupDatabaseAsync.mockResolvedValueOnce())],
])('%s leaves the old content and version', async (_, state, arrange) => {
  const app = await startWithPack2();
  arrange();
  await app.updates.checkNow();
  expect([app.state(), await app.held()]).toEqual([state, [2, 2, 2]]);
  if (['damaged', 'schema', 'current'].includes(state)) expect(await leftovers()).toEqual([]);
  connectTo('none');
  if (state !== 'failed') expect(await (await relaunch()).held()).toEqual([2, 2, 2]);
});

test.each([ASK_PATH, LIBRARY_PATH])('20 s of silence on %s leaves the old content and version', async (path) => {
  await startWithPack2();
  withFault(path, { holdAt: 20 })();
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const services = await launch();
  const updates = createUpdates(services);
  const check = updates.checkNow();
  await eventually(() => expect(server.requests.at(-1).path).toBe(path));
  timers.mock.calls.findLast(([, ms]) => ms === 20_000)[0]();
  await check;
  timers.mockRestore();
  expect(updates.status.get()).toMatchObject({ state: 'connection', catalogVersion: 2 });
  connectTo('none');
  expect(await (await relaunch()).held()).toEqual([2, 2, 2]);
});

test('a pack of an unknown schema is downloaded once', async () => {
  const app = await startWithPack2();
  offer(3, [packedDatabase('catalog', 3, "UPDATE edition SET schema = 'other'"), LIBRARY]);
  await app.updates.checkNow();
  await app.updates.checkNow();
  expect([app.state(), asked()]).toEqual(['schema', [ASK_PATH, '/media/packs/3/catalog.db', ASK_PATH]]);
});

test('a cut download goes on at the next launch from where it stopped', async () => {
  const app = await startWithPack2();
  withFault(LIBRARY_PATH, { cutAt: 9000, times: 1 })();
  await app.updates.checkNow();
  asked();
  expect(await (await relaunch()).held()).toEqual([3, 3, 3]);
  expect(server.requests.slice(1)).toEqual([{ method: 'GET', path: LIBRARY_PATH, range: 'bytes=9000-' }]);
});

test('a kill at any step leaves old or new, the version moves last, and the next launch finishes', async () => {
  const seen = new Set();
  for (let lifetime = 0, wasKilled = true; wasKilled; lifetime += 1) {
    eraseAll();
    disk.erase();
    await AsyncStorage.clear();
    await startWithPack2();
    offer(3);
    clock += DAY_MS;
    forgetListeners();
    const doomed = await start({ lifetime });
    wasKilled = await Promise.race([doomed.died, doomed.updates.start().then(() => false)]);

    // With storage that never answers a write, the updater can say what it holds but change nothing.
    const next = await start({ lifetime: 0 });
    await Promise.race([next.died, next.updates.start()]);
    seen.add(String(await next.held()));
    expect(await (await relaunch()).held()).toEqual([3, 3, 3]);
    expect(await leftovers()).toEqual([]);
  }
  expect([...seen]).toEqual(['2,2,2', '2,3,2', '2,3,3', '3,3,3']);
});

referenceTest('a kill in the middle of a swap is rolled back, and the swap is then finished offline', async () => {
  const app = await startWithPack2();
  const whole = packedDatabase('library', 3);
  offer(3, [PACKS[2][0], whole]);
  const files = [pathOf('library.db'), pathOf('library.db-journal')];
  const oldSize = fs.statSync(files[0]).size;
  const killed = new Promise((resolve) =>
    backupDatabaseAsync.mockImplementationOnce(async ({ sourceDatabase }) => {
      let snapshot;
      function progress() {
        if (fs.statSync(files[0]).size > oldSize) snapshot ??= files.map((file) => fs.readFileSync(file));
        return 100;
      }
      await sourceDatabase.native.backup(files[0], { progress });
      resolve(snapshot);
      await new Promise(() => {});
    }),
  );
  app.updates.checkNow();
  const halfWritten = await killed;
  closeAll();
  files.forEach((file, index) => fs.writeFileSync(file, halfWritten[index]));

  forgetListeners();
  connectTo('none');
  const next = await start();
  expect((await next.held()).slice(1)).toEqual([2, 2]);
  await next.updates.start();
  expect([next.state(), (await next.content.edition('library')).pack]).toEqual(['updated', 3]);
});

describe('the network', () => {
  test('on cellular the download waits for Wi-Fi', async () => {
    const app = await startWithPack2();
    offer(3);
    connectTo('cellular');
    await app.updates.checkNow();
    expect([app.state(), asked()]).toEqual(['cellular', [ASK_PATH]]);
    connectTo('wifi');
    await eventually(async () => expect(await app.held()).toEqual([3, 3, 3]));
  });

  test('losing Wi-Fi stops a download, and switching "Wi-Fi only" off lets it go on', async () => {
    const app = await startWithPack2();
    withFault(LIBRARY_PATH, { holdAt: 9000, times: 1 })();
    const check = app.updates.checkNow();
    await eventually(() => expect(server.requests.at(-1).path).toBe(LIBRARY_PATH));
    connectTo('cellular');
    await check;
    expect([app.state(), disk.requestCount()]).toEqual(['cellular', 0]);
    await app.changeSettings({ wifiOnly: false });
    await eventually(async () => expect(await app.held()).toEqual([3, 3, 3]));
  });

  test('a launch offline does not spend the day’s check', async () => {
    offer(3);
    connectTo('none');
    const app = await relaunch();
    await app.updates.checkNow();
    expect([app.state(), asked()]).toEqual(['offline', []]);
    connectTo('wifi');
    await eventually(() => expect(app.state()).toBe('updated'));
  });
});

describe('the version stays true', () => {
  const changeEdition = (sql) => (closeAll(), new Database(pathOf('catalog.db')).exec(sql).close());

  test('after "clear all my data"', async () => {
    await (await startWithPack2()).clearAllData();
    await sleep(0);
    expect(JSON.parse(await AsyncStorage.getItem('contentUpdates')).checkedAt).toBe(0);
    connectTo('none');
    expect(await (await relaunch()).held()).toEqual([2, 2, 2]);
  });

  test('after importing the backup of a device with a later pack, whose favourites do no harm', async () => {
    offer(3);
    const other = await relaunch();
    for (const id of ['video:1', 'video:3']) await other.get(createFavourites).set('video', id, true);
    const { text } = await other.get(createBackup).make();
    forgetListeners();
    eraseAll();
    await AsyncStorage.clear();

    const app = await startWithPack2();
    const backup = app.get(createBackup);
    await backup.restore(await backup.open({ size: text.length, text: async () => text }));
    expect(await (await relaunch()).held()).toEqual([2, 2, 2]);
    const next = await start();
    const ids = await next.user.read((db) => listFavourites(db, 'video'));
    expect([ids.length, await next.content.read('catalog', (db) => readVideos(db, ids))]).toMatchObject([
      2,
      [{ id: 'video:1' }],
    ]);
  });

  test('when its record is lost, with no download and no step back', async () => {
    await startWithPack2();
    await AsyncStorage.setItem('contentUpdates', '{"applied":');
    offer(1);
    const app = await relaunch();
    expect((await app.held()).slice(1)).toEqual([2, 2]);
    offer(2);
    await app.updates.checkNow();
    expect([await app.held(), asked()]).toEqual([[2, 2, 2], Array(2).fill('/catalog?since=0')]);
  });

  test.each([
    ['a file cut short', () => fs.truncateSync(pathOf('catalog.db'), 50_000)],
    ['a pack of another build’s schema', () => changeEdition("UPDATE edition SET schema = 'other'")],
  ])('when %s gives way to the bundled copy, until the pack is fetched again', async (_, spoil) => {
    await startWithPack2();
    spoil();
    forgetListeners();
    connectTo('none');
    const app = await relaunch();
    expect(await app.held()).toEqual([0, 0, 2]);
    connectTo('wifi');
    await eventually(async () => expect(await app.held()).toEqual([2, 2, 2]));
    expect(asked()).toEqual(['/catalog?since=0', '/media/packs/2/catalog.db']);
  });

  test('when a read finds a damaged page', async () => {
    await startWithPack2();
    closeAll();
    const db = new Database(pathOf('catalog.db'));
    const page = db.prepare("SELECT rootpage FROM sqlite_schema WHERE name = 'video'").pluck().get();
    const size = db.pragma('page_size', { simple: true });
    db.close();
    fs.writeFileSync(
      pathOf('catalog.db'),
      overwritten(fs.readFileSync(pathOf('catalog.db')), (page - 1) * size, page * size),
    );
    forgetListeners();
    connectTo('none');
    const app = await relaunch();
    expect(await app.content.read('catalog', (catalog) => readVideos(catalog, ['video:1']))).toEqual([]);
    await eventually(async () => expect(await app.held()).toEqual([0, 0, 2]));
  });

  test('when a read fails for another reason: the pack is kept', async () => {
    await startWithPack2();
    const app = await relaunch();
    await expect(
      app.content.read('catalog', (db) => db.getAllAsync('SELECT nothing FROM video', [])),
    ).rejects.toBeDefined();
    expect(await app.held()).toEqual([2, 2, 2]);
  });
});

test('only an address under /media/ is on the backend', () => {
  config.backendUrl = 'https://example.org/app/';
  expect(['/media/a.mp4', 'https://example.com/media/a.mp4'].map(mediaAddress)).toEqual([
    'https://example.org/app/media/a.mp4',
    'https://example.com/media/a.mp4',
  ]);
});
