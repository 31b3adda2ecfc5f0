import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import editions from '../content/editions.js';
import { buildFromParts } from '../scripts/content/database.js';
import { gatherIslamHouse, recordingsPart } from '../scripts/content/media/bundled.js';
import { importIslamHouse } from '../scripts/content/media/islamHouse.js';
import { part as audioPart } from '../scripts/content/parts/audio.js';
import { mp3Of, operator, query } from '../test/backend.js';
import { KEY, serveIslamHouse } from '../test/islamHouse.js';
import { readCatalog, readPack } from './packs.js';
import { publish } from './publish/publish.js';
import { folderStore } from './store.js';

const file = (name, order = 1, description = null, type = name.split('.').pop().toUpperCase()) => ({
  order,
  description,
  size: '194.11 MB',
  extension_type: type,
  url: `https://files.test/${name}`,
});
const AUTHOR = { id: 1, title: 'متحدث', kind: 'author' };
const item = (id, title, attachments, rest) => ({
  id,
  title,
  image: null,
  prepared_by: [AUTHOR],
  attachments,
  ...rest,
});

const SINGLE = item(10, 'مقطع', [file('10.mp4'), file('watch', 2, null, 'YOUTUBE')], {
  image: 'http://files.test/10.jpg',
});
const SERIES = item(11, 'سلسلة', [file('11b.mp4', 10), file('11a.mp4', 2, 'المقدمة'), file('11.pdf', 3)]);
const LISTS = {
  audios: [
    item(1, ' خطبة\u200f  مفردة', [file('1.pdf'), file('خطبة 1.mp3', 2)]),
    item(2, 'شرح', [file('2a.mp3', 1, 'الأول'), file('2b.mp3', 2, 'شرح')], {
      prepared_by: [{ ...AUTHOR, title: null }],
    }),
    item(3, 'كتاب فقط', [file('3.pdf')]),
    item(4, 'مرئي بين الصوتيات', [file('4.mp4')], { prepared_by: [{ id: 2, title: 'مراجع', kind: 'reviewer' }] }),
    SINGLE,
  ],
  videos: [SINGLE, SERIES, item(12, 'يوتيوب فقط', [file('watch', 1, null, 'YOUTUBE')]), item(13, 'بلا ملفات', null)],
  'get-category-items/7/showall': [SINGLE, SERIES],
};

test('every page is read, and only what the app can play is kept', async (t) => {
  const recordings = await importIslamHouse(await serveIslamHouse(t, LISTS));
  assert.deepEqual(
    recordings.map(({ section, title, speaker, series, url }) => [section, title, speaker, series, url.slice(19)]),
    [
      ['sermon', 'خطبة مفردة', 'متحدث', undefined, encodeURI('خطبة 1.mp3')],
      ['sermon', 'الأول', 'دار الإسلام', 'شرح', '2a.mp3'],
      ['sermon', 'شرح (2)', 'دار الإسلام', 'شرح', '2b.mp3'],
      ['advice', 'مرئي بين الصوتيات', undefined, undefined, '4.mp4'],
      ['advice', 'مقطع', 'متحدث', undefined, '10.mp4'],
      ['lesson', 'المقدمة', 'متحدث', 'سلسلة', '11a.mp4'],
      ['lesson', 'سلسلة (2)', 'متحدث', 'سلسلة', '11b.mp4'],
    ],
  );
  assert.deepEqual(
    recordings.flatMap(({ thumbUrl }) => thumbUrl ?? []),
    ['https://files.test/10.jpg'],
  );
});

test('a size is read from its text, and a part that is labelled with a bare number is named for its series', async (t) => {
  const parts = [{ ...file('a.mp4', 1, '٧'), size: '1.2 GB' }, { ...file('b.mp4', 2), size: 'big' }, file('c.mp4', 3)];
  const videos = await importIslamHouse(await serveIslamHouse(t, { videos: [item(1, 'سلسلة', parts)] }));
  assert.deepEqual(
    videos.map(({ title, sizeBytes }) => [title, sizeBytes]),
    [
      ['سلسلة (٧)', 1.2e9],
      ['سلسلة (2)', undefined],
      ['سلسلة (3)', 194_110_000],
    ],
  );
});

test("the operator's table picks sections, and an id beats a category", async (t) => {
  const [standIn, disk] = [await serveIslamHouse(t, LISTS), operator(t)];
  const withTable = (rows) =>
    importIslamHouse({ ...standIn, sections: disk.put('s.csv', `section,category,id\n${rows}`) });
  const videos = (await withTable('تعليم,٧,\nlesson,,10\nadvice,8,')).slice(3);
  assert.deepEqual(
    videos.map(({ section }) => section),
    ['advice', 'lesson', 'teaching', 'teaching'],
  );
  await assert.rejects(
    withTable('sermon,7,\nadvice,7,10\nadvice,x,\nadvice,,1\nlesson,,1'),
    /row 2.*\n.*row 3.*\n.*row 4.*\n.*row 6/,
  );
});

test('a pack carries the import after our own files, and never the key', async (t) => {
  const disk = operator(t, { 'a.mp3': mp3Of(1) });
  disk.list('a.mp3,لنا,sermon,متحدث');
  await publish({ ...disk, islamHouse: await serveIslamHouse(t, LISTS) });
  const store = folderStore(disk.mediaDir);
  const catalog = await readCatalog(store, await readPack(store));
  const sermons = `SELECT name, t.title FROM track t JOIN collection c ON c.id = collection_id
    JOIN speaker s ON s.id = speaker_id WHERE kind = 'sermon' ORDER BY c.position, t.position`;
  assert.deepEqual(query(catalog, sermons).slice(0, 2), [
    ['متحدث', 'لنا'],
    ['متحدث', 'خطبة مفردة'],
  ]);
  assert.deepEqual(
    query(catalog, "SELECT count(*), (SELECT schema FROM edition) FROM video WHERE id NOT LIKE '%:starter:%'"),
    [[4, editions.catalog.schema]],
  );
  assert.equal(catalog.includes(KEY), false);
});

test('a passing fault is retried; a refused key or a list cut short publishes nothing, and the key is not shown', async (t) => {
  const [standIn, disk] = [await serveIslamHouse(t, LISTS), operator(t)];
  disk.list();
  await assert.rejects(
    publish({ ...disk, islamHouse: { ...standIn, key: 'wrong' } }),
    /IslamHouse, khotab\/ar\/ar\/1: HTTP 403$/,
  );
  standIn.sabotage = (_list, page, response) => page === 2 && response.end('{"message":"No items"}');
  await assert.rejects(publish({ ...disk, islamHouse: standIn }), /audios: page 2 of 3 is missing/);
  standIn.sabotage = (_list, _page, response) => response.end('{"message":"Bad key"}');
  await assert.rejects(publish({ ...disk, islamHouse: standIn }), /lists nothing/);
  standIn.sabotage = (_list, _page, response) => response.end(`{"a":${KEY}`);
  await assert.rejects(
    publish({ ...disk, islamHouse: standIn }),
    ({ stack }) => /IslamHouse/.test(stack) && !stack.includes('stand-in'),
  );
  assert.equal(existsSync(disk.mediaDir), false);

  let faults = 1;
  standIn.sabotage = (_list, page, response) => page === 2 && faults-- > 0 && response.writeHead(503).end();
  assert.equal((await importIslamHouse(standIn)).length, 7);
});

test('the build bundles the list where it has a key, asks once, and goes on without it unless it is a release', async (t) => {
  const standIn = await serveIslamHouse(t, LISTS);
  const lines = [];
  const options = { cache: operator(t).folder, log: (line) => lines.push(line) };
  Object.assign(process.env, { ISLAMHOUSE_KEY: '', ISLAMHOUSE_SECTIONS: '', ISLAMHOUSE_URL: standIn.url });
  assert.equal(await gatherIslamHouse(options), '[]');
  process.env.ISLAMHOUSE_KEY = KEY;
  assert.deepEqual([await gatherIslamHouse({ ...options, offline: true }), standIn.requests], ['[]', 0]);
  process.env.ISLAMHOUSE_KEY = 'wrong';
  assert.equal(await gatherIslamHouse(options), '[]');
  assert.match(lines.at(-1), /Not installed: islamhouse .*403/);

  process.env.ISLAMHOUSE_KEY = KEY;
  const json = await gatherIslamHouse(options);
  const db = buildFromParts('catalog', [audioPart, recordingsPart(json)], (part) => part !== audioPart, String);
  assert.deepEqual(query(db.serialize(), 'SELECT (SELECT count(*) FROM track), count(*) FROM video'), [[3, 4]]);
  process.env.ISLAMHOUSE_KEY = 'wrong';
  assert.equal(await gatherIslamHouse(options), json);
  await assert.rejects(gatherIslamHouse({ ...options, release: true }), /403/);
});
