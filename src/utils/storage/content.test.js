// Content never goes backwards: what an app upgrade and an older pack do to one another.
import fs from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Database from 'better-sqlite3';
import editions from '../../../content/editions';
import { writeRecordings } from '../../../scripts/content/media/tables';
import RECORDINGS from '../../../test/catalog-0.6.0/recordings.json';
import { backupDatabaseAsync, closeAll, importDatabaseFromAssetAsync, pathOf } from '../../../test/expoSqlite';
import { server } from '../../../test/packBackend';
import { connectTo, forgetListeners } from '../../../test/netInfo';
import { addItems, offerPack, oldCatalog, packedDatabase } from '../../../test/packs';
import { launch } from '../../../test/phone';
import { device } from '../platform/device';
import { createUpdates } from './packs/service';
import { RECORDING_TABLES } from './rules';
import { readAdditions, writeAdditions } from './sql/additions';

const OLD_LIBRARY = packedDatabase(
  'library',
  1,
  `${addItems(1)}; ALTER TABLE edition DROP release; ALTER TABLE edition DROP books`,
);
const OLD_PACK = [oldCatalog(), OLD_LIBRARY];
const ADDED = ['sermon:islamhouse:1-a', 'sermon:own:a', 'sermon:own:b', 'sermon:own:c'];
const OWN_VIDEO =
  "INSERT INTO video (id, section, title, search_key, url, position) VALUES ('video:own:x', 'advice', 'ع', 'ع', '/media/x', 0)";

const SUMMARY = {
  items: 'SELECT count(*) AS value FROM item',
  sermons: "SELECT id AS value FROM track WHERE id LIKE 'sermon:own:%' OR id LIKE 'sermon:islamhouse:1-a' ORDER BY id",
  videos: "SELECT id AS value FROM video WHERE id LIKE 'video:own:%'",
};
const openBundled = (name) => new Database(fs.readFileSync(`content/${name}.db`));
const BUNDLED_ITEMS = ['catalog', 'library'].map((name) => openBundled(name).prepare(SUMMARY.items).pluck().get());
const UPGRADED = { items: BUNDLED_ITEMS, sermons: ADDED, videos: ['video:own:d'] };

async function start(overrides) {
  forgetListeners();
  const services = await launch(overrides);
  const updates = createUpdates(services);
  const ask = async (name, sql) =>
    (await services.content.read(name, (db) => db.getAllAsync(sql, []))).map(({ value }) => value);
  const held = async () => ({
    items: [...(await ask('catalog', SUMMARY.items)), ...(await ask('library', SUMMARY.items))],
    sermons: await ask('catalog', SUMMARY.sermons),
    videos: await ask('catalog', SUMMARY.videos),
  });
  return { ...services, updates, held };
}

/** Leaves the device as an earlier app did, once it had applied this pack, which the backend still offers. */
async function haveApplied(files) {
  closeAll();
  files.forEach(({ name, bytes }) => fs.writeFileSync(pathOf(`${name}.db`), bytes));
  const applied = offerPack(server, 1, files);
  server.misbehave('/catalog?since=1', { status: 204 });
  await AsyncStorage.setItem('contentUpdates', JSON.stringify({ applied, checkedAt: 1 }));
}

const asked = () => server.requests.splice(0).map(({ path }) => path);

/** A pack with one video of the operator's and other books than the app's. */
const packWhere = (edition, version = 1) => [
  packedDatabase('catalog', version, `DELETE FROM item; ${OWN_VIDEO}; UPDATE edition SET books = 'other', ${edition}`),
  packedDatabase('library', version, `${addItems(1)}; UPDATE edition SET books = 'other', ${edition}`),
];
const { release } = editions.catalog;
const OLDER_PACKS = [
  ['0.6.0', OLD_PACK, UPGRADED],
  ...[
    ['an earlier release', "release = '0.5.9'"],
    ['an earlier release with another schema', "release = '0.5.9', schema = 'other'"],
    ['this release, with other books', `release = '${release}'`],
  ].map(([name, edition]) => [name, packWhere(edition), { ...UPGRADED, sermons: [], videos: ['video:own:x'] }]),
];

describe.each(OLDER_PACKS)('a pack of %s', (_, files, expected) => {
  test('gives way to an upgrade’s books and keeps its additions, with no download', async () => {
    await haveApplied(files);
    const app = await start();
    await app.updates.start();
    expect(await app.held()).toEqual(expected);
    await app.updates.checkNow();
    expect(app.updates.status.get()).toMatchObject({ state: 'current', catalogVersion: 1 });
    expect(new Set(asked())).toEqual(new Set(['/catalog?since=1']));

    importDatabaseFromAssetAsync.mockClear();
    expect(await (await start()).held()).toEqual(expected);
    expect(importDatabaseFromAssetAsync).not.toHaveBeenCalled();
  });

  test('brings a new install its additions alone', async () => {
    offerPack(server, 1, files);
    const app = await start();
    await app.updates.start();
    expect(app.updates.status.get()).toMatchObject({ state: 'updated', catalogVersion: 1 });
    expect([await app.held(), asked()]).toEqual([expected, ['/catalog?since=0', '/media/packs/1/catalog.db']]);
    expect(fs.existsSync(pathOf('draft-catalog.db'))).toBe(false);
  });
});

test('the next old pack’s additions take the place of the last one’s', async () => {
  await haveApplied(OLD_PACK);
  const next = oldCatalog("DELETE FROM track WHERE id = 'sermon:own:c'; UPDATE edition SET version = 'next', pack = 2");
  offerPack(server, 2, [next, OLD_LIBRARY], [1]);
  server.misbehave('/catalog?since=1', {});
  const app = await start();
  expect(await app.held()).toEqual(UPGRADED);
  await app.updates.start();
  expect(await app.held()).toEqual({ ...UPGRADED, sermons: ADDED.slice(0, -1) });
});

test('books that were withheld arrive once they are published from a later release', async () => {
  await haveApplied(packWhere(`release = '${release}'`));
  const app = await start();
  expect((await app.held()).items).toEqual(BUNDLED_ITEMS);
  const sameContent = packWhere("release = '99.0.0', pack = 2");
  offerPack(server, 2, sameContent, [1]);
  server.misbehave('/catalog?since=1', {});
  await app.updates.start();
  expect((await app.held()).items).toEqual([0, 1]);
});

test('a pack of this release with the same books brings all its lists', async () => {
  const catalog = packedDatabase(
    'catalog',
    1,
    `UPDATE edition SET release = '${release}'; INSERT INTO speaker (id, name) VALUES ('reciter:new', 'قارئ')`,
  );
  offerPack(server, 1, [catalog, { name: 'library', edition: editions.library.version, release }]);
  const { updates, content } = await start();
  await updates.start();
  const isListed = (db) => db.getAllAsync("SELECT 1 FROM speaker WHERE id = 'reciter:new'", []);
  expect(await content.read('catalog', isListed)).toHaveLength(1);
});

test('a kill at any step of an upgrade loses no addition, even offline', async () => {
  let kills = 0;
  for (let wasKilled = true; wasKilled; kills += 1) {
    await haveApplied(OLD_PACK);
    let [steps, die] = [0];
    const died = new Promise((resolve) => (die = resolve));
    const mortal =
      (call) =>
      async (...args) => {
        const result = await call(...args);
        return steps++ === kills ? (die(true), new Promise(() => {})) : result;
      };
    const sqlite = Object.fromEntries(Object.entries(device.sqlite).map(([name, call]) => [name, mortal(call)]));
    const doomed = start({ sqlite }).then(({ content }) => content.read('catalog', async () => false));
    wasKilled = await Promise.race([died, doomed]);
    connectTo('none');
    expect(await (await start()).held()).toEqual(UPGRADED);
  }
  expect(kills).toBeGreaterThan(5);
});

test.each([
  ['the bundled copy cannot be had', importDatabaseFromAssetAsync, 'Failed to fetch'],
  ['the disk fills', backupDatabaseAsync, 'database or disk is full'],
])('when %s, the additions wait for the next read', async (_, call, message) => {
  await haveApplied(OLD_PACK);
  const app = await start();
  call.mockRejectedValueOnce(new Error(message));
  await expect(app.held()).rejects.toThrow(message);
  expect(fs.existsSync(pathOf('draft-catalog.db'))).toBe(false);
  expect(await app.held()).toEqual(UPGRADED);
});

test('additions that cannot be read are logged and fetched again, and cost no book', async () => {
  await haveApplied(OLD_PACK);
  fs.writeFileSync(pathOf('catalog.db'), oldCatalog('DROP TABLE video').bytes);
  const app = await start();
  expect(await app.held()).toEqual({ items: BUNDLED_ITEMS, sermons: [], videos: [] });
  expect((await app.log.read()).map(({ task }) => task)).toEqual(['keep the additions of a pack']);
  await app.updates.start();
  expect(await app.held()).toEqual(UPGRADED);
});

describe('the additions of 0.6.0', () => {
  const asAsync = (db) => ({
    execAsync: async (sql) => db.exec(sql),
    runAsync: async (sql, params) => db.prepare(sql).run(params),
    getAllAsync: async (sql, params) => db.prepare(sql).all(params),
  });
  async function carryInto(db) {
    await writeAdditions(asAsync(db), await readAdditions(asAsync(new Database(OLD_PACK[0].bytes))));
    return db;
  }

  // When the catalog's tables change, this fails until data/additions.js fills what is new.
  test('become the rows that publishing the same list would write today', async () => {
    const published = openBundled('catalog');
    Object.entries(RECORDINGS).forEach(([origin, recordings]) => writeRecordings(published, origin, recordings));
    const rowsOf = (db) => RECORDING_TABLES.map((table) => db.prepare(`SELECT * FROM ${table} ORDER BY id`).all());
    expect(rowsOf(await carryInto(openBundled('catalog')))).toEqual(rowsOf(published));
  });

  test('go before the starter lists of a catalog with other columns, and double nothing', async () => {
    const db = openBundled('catalog');
    db.exec(
      "DELETE FROM video; DELETE FROM track WHERE id LIKE 'sermon:%'; DELETE FROM collection WHERE kind = 'sermon'",
    );
    const [sermon, video] = RECORDINGS.islamhouse;
    writeRecordings(db, 'islamhouse', [{ ...video, title: 'عنوان مصحح', url: 'https://files.test/moved.mp4' }]);
    writeRecordings(db, 'starter', [{ ...sermon, speaker: 'خطيب', series: 'مرفقة' }]);
    db.exec('ALTER TABLE video ADD language TEXT; ALTER TABLE track DROP size_bytes');
    await carryInto(db);
    const list = (sql) => db.prepare(sql).raw().all().map(String);
    expect(list('SELECT title FROM video ORDER BY position')).toEqual(['مقطع المشغّل', 'عنوان مصحح']);
    expect(list("SELECT title, track_count FROM collection WHERE kind = 'sermon' ORDER BY position")).toEqual([
      'سلسلة,2',
      'خطب ومحاضرات,1',
      'مرفقة,1',
    ]);
    expect(list("SELECT photo_url FROM speaker WHERE name = 'خطيب'")).toEqual(['/media/files/p.png']);
  });
});
