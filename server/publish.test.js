import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import editions from '../content/editions.js';
import { readSheet } from '../scripts/lib/sheet.js';
import { mp3Of, operator, PNG, query } from '../test/backend.js';
import { readCatalog, readPack } from './packs.js';
import { publish } from './publish/publish.js';
import { readRecordings } from './publish/recordings.js';
import { folderStore } from './store.js';

const FILES = { 'a.mp3': mp3Of(5, 1), 'الجمعة/أولى.mp3': mp3Of(65, 2), 'face.png': PNG };
const VIDEO = '../shared/data/media/flower.mp4';
const withVideo = { skip: !existsSync(VIDEO) && !process.env.CI && `${VIDEO} is missing` };

async function published({ mediaDir }, sql) {
  const store = folderStore(mediaDir);
  return query(await readCatalog(store, await readPack(store)), sql);
}

test('sermons are grouped by speaker and series, with sizes and durations from the files', async (t) => {
  const disk = operator(t, FILES);
  disk.list('a.mp3,مفردة,sermon,عبد الله أحمد,,,face.png', 'الجمعة/أولى.mp3,الأولى,خطب,عبدالله احمد,سلسلة');
  await publish(disk);
  const rows = await published(
    disk,
    `SELECT s.name, c.title, t.title, duration_sec, size_bytes, t.url, photo_url FROM track t
     JOIN collection c ON c.id = collection_id JOIN speaker s ON s.id = speaker_id WHERE kind = 'sermon' ORDER BY c.position`,
  );
  const held = (url) => readFileSync(disk.mediaDir + url.replace('/media', ''));
  const [single, first] = Object.values(FILES);
  assert.deepEqual(
    rows.map((row) => [...row.slice(0, 5), ...row.slice(5).map(held)]),
    [
      ['عبد الله أحمد', 'خطب ومحاضرات', 'مفردة', 5, single.length, single, PNG],
      ['عبد الله أحمد', 'سلسلة', 'الأولى', 65, first.length, first, PNG],
    ],
  );
  assert.deepEqual(await published(disk, 'SELECT schema FROM edition'), [[editions.catalog.schema]]);
});

test('a video gets its section, duration and thumbnail, and is refused as a sermon', withVideo, async (t) => {
  const disk = operator(t, { ...FILES, 'v.mp4': readFileSync(VIDEO) });
  disk.list("v.mp4,زهرة'); DROP TABLE video; --,الدروس,,نبات,face.png");
  await publish(disk);
  assert.deepEqual(
    await published(disk, "SELECT section, title, speaker, duration_sec, thumb_url LIKE '%.png' FROM video"),
    [['lesson', "نبات: زهرة'); DROP TABLE video; --", null, 5, 1]],
  );
  disk.list('v.mp4,زهرة,sermon,خطيب');
  await assert.rejects(publish(disk), /row 2: "v.mp4" is not MP3/);
});

test('the command names every bad row, and publishes nothing', (t) => {
  const disk = operator(t, { ...FILES, 'page.mp3': '<html>', 'empty.mp3': '', '../outside.mp3': mp3Of(1) });
  const problems = {
    'a.mp3,ثانية,sermon,خطيب': 'already in row 2',
    'gone.mp3,ع,sermon,خطيب': '"gone.mp3" is not in',
    '../outside.mp3,ع,sermon,خطيب': 'is not in',
    'page.mp3,ع,sermon,خطيب': 'is not MP3',
    'empty.mp3,ع,sermon,خطيب': 'is not MP3',
    'الجمعة/أولى.mp3,ع,advice': 'is not an MP4',
    'a.mp3,,sermon,خطيب': 'no title',
    'a.mp3,ع,music,خطيب': '"music" is not',
    'a.mp3,ع,sermon': 'needs a speaker',
    'a.mp3,???? ??,sermon,خطيب': 'garbled',
    [`a.mp3,${'ع'.repeat(301)},sermon,خطيب`]: 'over 300',
    'a.mp3,ع,sermon,خطيب,,,,زائد': 'more cells',
  };
  disk.list('a.mp3,سليمة,sermon,خطيب', '', ...Object.keys(problems));
  const { status, stderr } = spawnSync(process.execPath, ['server/cli.js', 'publish', disk.folder, disk.csv], {
    env: { MEDIA_DIR: disk.mediaDir },
    encoding: 'utf8',
  });
  const lines = stderr.trim().split('\n');
  assert.deepEqual([status, lines.pop(), existsSync(disk.mediaDir)], [1, 'Nothing was published.', false]);
  assert.equal(lines.length, Object.keys(problems).length);
  Object.values(problems).forEach((text, at) => assert.match(lines[at], new RegExp(`row ${at + 4}: .*${text}`)));
});

test('a new list keeps ids and the unchanged library, and the same list makes no pack', async (t) => {
  const disk = operator(t, FILES);
  const ids = () => published(disk, "SELECT id FROM track WHERE id LIKE 'sermon:own:%' ORDER BY position");
  disk.list('a.mp3,أولى,sermon,خطيب', 'الجمعة/أولى.mp3,ثانية,sermon,خطيب');
  await publish(disk);
  const [, kept] = await ids();
  assert.equal((await publish(disk)).isNew, false);

  disk.list('الجمعة/أولى.mp3,عنوان آخر,sermon,خطيب آخر');
  const { databases, added, removed } = await publish(disk);
  assert.deepEqual(
    [added, removed, ...databases.map(({ key }) => key)],
    [0, 1, 'packs/2/catalog.db', 'packs/1/library.db'],
  );
  assert.deepEqual(await ids(), [kept]);
});

test('a run that stops at any write, or is overtaken, leaves the pack that was there', async (t) => {
  const disk = operator(t, FILES);
  const store = folderStore(disk.mediaDir);
  disk.list('a.mp3,أولى,sermon,خطيب');
  await publish(disk);
  const before = await readPack(store);
  disk.list('الجمعة/أولى.mp3,ثانية,sermon,خطيب');

  const interrupted = (writes, event) => {
    const guard = (write) => async (key, body) => {
      if (writes-- === 0) await event();
      return write(key, body);
    };
    return publish({ ...disk, store: { ...store, add: guard(store.add), replace: guard(store.replace) } });
  };
  for (const writes of [3, 2, 1, 0]) {
    await assert.rejects(
      interrupted(writes, () => Promise.reject(new Error('disk full'))),
      /disk full/,
    );
    assert.deepEqual(await readPack(store), before);
  }
  let other;
  await assert.rejects(
    interrupted(0, async () => (other = await publish(disk))),
    /Another pack/,
  );
  assert.deepEqual((await readPack(store)).databases, other.databases);
});

test('a sheet gives the same list however it was saved', async (t) => {
  const disk = operator(t, FILES);
  const read = async (content, encoding) =>
    (await readRecordings(disk.folder, disk.put(disk.csv, content), encoding)).recordings;
  const plain = 'file,title,section,speaker\nالجمعة/أولى.mp3,"أ, ب",sermon,خطيب';
  const expected = await read(plain);
  assert.equal(expected[0].title, 'أ, ب');
  for (const saved of [
    '\ufeffsep=;\r\nخطب الشهر;;\r\n\r\nالعنوان;ملاحظة;القِسم;المتحدث;الملف\r\n أ,\u00a0 ب ;x;خطبة;\u200fخطيب;.\\الجمعة\\أولى.MP3\r\n;;;;\r\n',
    'File Name\tTITLE\tSection\tSpeaker\rالجمعة/أولى.mp3\tأ, ب\tSermon \tخطيب'.normalize('NFD'),
  ]) {
    assert.deepEqual(await read(saved), expected);
  }
  const utf16 = Buffer.from(`\ufeff${plain}`, 'utf16le');
  assert.deepEqual(await read(utf16, 'utf-16'), expected);
  await assert.rejects(read(utf16), /CSV UTF-8/);
  await assert.rejects(read('name,section\na.mp3,sermon'), /no header row with the columns file, title, section/);
  await assert.rejects(read(`${plain}\na.mp3,"ع,sermon`), /row 3: a quotation mark/);
});

test('any quoted cell comes back as it was typed', async (t) => {
  const disk = operator(t);
  const cell = fc.string({ unit: fc.constantFrom(...'ابx1,;|"\''), minLength: 1 });
  const sheets = fc.asyncProperty(fc.array(fc.tuple(cell, cell)), fc.constantFrom(...',;\t'), async (rows, mark) => {
    const lines = [['one', 'two'], ...rows].map((row) =>
      row.map((text) => `"${text.replaceAll('"', '""')}"`).join(mark),
    );
    const found = await readSheet(disk.put(disk.csv, lines.join('\r\n')), {
      columns: { one: [], two: [] },
      required: ['one', 'two'],
    });
    assert.deepEqual(
      found.map(({ cells }) => [cells.one, cells.two]),
      rows,
    );
  });
  await fc.assert(sheets, { seed: 1, numRuns: 60 });
});
