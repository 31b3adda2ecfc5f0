import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { importIslamHouse } from '../scripts/content/media/islamHouse.js';
import { addRecordings } from '../scripts/content/media/tables.js';
import { readTracks } from '../src/utils/audio/sql/catalog.js';
import { readQueued } from '../src/utils/audio/sql/queues.js';
import { readAdditions, writeAdditions } from '../src/utils/storage/sql/additions.js';
import { readNextPart, readVideos } from '../src/utils/video/sql.js';
import { mp3Of, operator, query } from '../test/backend.js';
import { serveIslamHouse } from '../test/islamHouse.js';
import { readBundled, readCatalog, readPack } from './packs.js';
import { publish } from './publish/publish.js';
import { folderStore } from './store.js';

const SOURCES = '../shared/data/sources/islamhouse';
const withSources = { skip: !existsSync(SOURCES) && !process.env.CI && `${SOURCES} is missing` };
const source = (name) => JSON.parse(readFileSync(`${SOURCES}/${name}.json`, 'utf8'));

/** What the API says of the starter lists' own items, and of one more sermon. It gives the imam's name in full. */
function apiLists() {
  const [known] = source('lectures').items.sudais;
  const sermon = (id, title, url) => ({
    id,
    title,
    prepared_by: [{ kind: 'author', title: 'عبد الرحمن بن عبد العزيز السديس' }],
    attachments: [{ extension_type: 'MP3', url }],
  });
  const moved = source('fqh_elhaj');
  moved.attachments.forEach((file) => (file.url = file.url.replace('//d1.', '//d2.')));
  return {
    khotab: [sermon(known.id, known.t, known.u[0]), sermon(1, 'جديدة', 'https://files.test/1.mp3')],
    audios: source('audios').data.slice(0, 6),
    videos: [source('moslim_kids'), source('hayat_alsahaba'), moved],
  };
}

const ITEMS = `SELECT t.id, name FROM track t JOIN collection c ON c.id = collection_id JOIN speaker s ON s.id = speaker_id
  WHERE kind = 'sermon' UNION ALL SELECT id, speaker FROM video UNION ALL SELECT id, name FROM speaker`;

/** The sermons, videos and speakers that a catalog has gained and lost against the bundled one. */
async function changesIn(catalog) {
  const [before, after] = [await readBundled('catalog'), catalog].map((bytes) => new Map(query(bytes, ITEMS)));
  const only = (one, other) =>
    [...one].filter(([id]) => !other.has(id)).map(([id, name]) => `${id.replace(/:[^:]*$/, '')} ${name}`);
  const miscounted = `SELECT id FROM collection WHERE kind = 'sermon'
    AND track_count != (SELECT count(*) FROM track WHERE collection_id = collection.id)`;
  assert.deepEqual(query(catalog, miscounted), []);
  return { gained: only(after, before), lost: only(before, after) };
}

async function published(disk, islamHouse) {
  await publish({ ...disk, islamHouse });
  const store = folderStore(disk.mediaDir);
  return readCatalog(store, await readPack(store));
}

const asAsync = (db) => ({
  execAsync: async (sql) => db.exec(sql),
  runAsync: async (sql, params) => db.prepare(sql).run(params),
  getAllAsync: async (sql, params) => db.prepare(sql).all(params),
});

/** The bundled catalog after an upgrade has carried a pack's additions into it. */
async function upgradedWith(pack) {
  const db = new Database(await readBundled('catalog'));
  await writeAdditions(asAsync(db), await readAdditions(asAsync(pack)));
  return db;
}

const ONE_MORE = { gained: ['sermon:islamhouse عبد الرحمن السديس'], lost: [] };

test('the importer adds only what the starter lists lack, under the speaker that they have', withSources, async (t) => {
  const disk = operator(t);
  disk.list();
  assert.deepEqual(await changesIn(await published(disk, await serveIslamHouse(t, apiLists()))), ONE_MORE);
});

test('a pack from before the starter lists doubles nothing, and its ids still open', withSources, async (t) => {
  const pack = new Database(await readBundled('catalog'));
  pack.exec(
    `DELETE FROM video; DELETE FROM track WHERE id LIKE 'sermon:%'; DELETE FROM collection WHERE kind = 'sermon'`,
  );
  addRecordings(pack, 'islamhouse', await importIslamHouse(await serveIslamHouse(t, apiLists())));
  const db = await upgradedWith(pack);
  assert.deepEqual(await changesIn(db.serialize()), ONE_MORE);

  const idsOf = (rows) => rows.map(({ id }) => id);
  const tracks = idsOf(pack.prepare("SELECT id FROM track WHERE id LIKE 'sermon:%'").all());
  const videos = idsOf(pack.prepare('SELECT id FROM video ORDER BY position').all());
  assert.deepEqual([tracks.length, videos.length], [8, 159]);
  assert.deepEqual(idsOf(await readTracks(asAsync(db), tracks)), tracks);
  assert.deepEqual(idsOf(await readVideos(asAsync(db), videos)), videos);
  for (const id of tracks) assert.equal((await readQueued(asAsync(db), id)).track.id, id);
  assert.equal((await readNextPart(asAsync(db), videos[0])).title, 'العقيدة - الجزء الثاني');
});

test("the operator's copy replaces the one starter item of its title and speaker", withSources, async (t) => {
  const disk = operator(t, { 'a.mp3': mp3Of(1), 'b.mp3': mp3Of(2), 'c.mp3': mp3Of(3) });
  disk.list(
    'a.mp3,الغيره على الاعراض,sermon,عبدالرحمن السديس',
    // He has two sermons of this title, and the third row is another man's.
    'b.mp3,معالم منهج أهل السنة والجماعة,sermon,عبد الرحمن السديس',
    'c.mp3,مقاصد الحج,sermon,سعود الشريم',
  );
  const catalog = await published(disk);
  for (const bytes of [catalog, (await upgradedWith(new Database(catalog))).serialize()]) {
    const { gained, lost } = await changesIn(bytes);
    assert.deepEqual(gained.sort(), ['sermon:own سعود الشريم', ...Array(2).fill('sermon:own عبد الرحمن السديس')]);
    assert.deepEqual(lost, ['sermon:starter عبد الرحمن السديس']);
  }
});
