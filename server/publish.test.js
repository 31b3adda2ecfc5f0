import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, symlinkSync } from 'node:fs';
import { test } from 'node:test';
import editions from '../content/editions.js';
import { sha256 } from '../scripts/content/sha256.js';
import { mp3Of, operator, PNG, query } from '../test/backend.js';
import { readCatalog, readPack } from './packs.js';
import { publish } from './publish/publish.js';
import { folderStore } from './store.js';

const FILES = { 'a.mp3': mp3Of(5, 1), 'الجمعة/أولى.mp3': mp3Of(65, 2), 'face.png': PNG };
const VIDEO = '../shared/data/media/flower.mp4';
const withVideo = { skip: !existsSync(VIDEO) && !process.env.CI && `${VIDEO} is missing` };

const command = ({ folder, csv, mediaDir }) =>
  spawnSync(process.execPath, ['server/cli.js', 'publish', folder, csv], {
    env: { MEDIA_DIR: mediaDir },
    encoding: 'utf8',
  });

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
     JOIN collection c ON c.id = collection_id JOIN speaker s ON s.id = speaker_id WHERE c.id LIKE 'sermon:own:%' ORDER BY c.position`,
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
    await published(
      disk,
      "SELECT section, series, title, speaker, duration_sec, thumb_url LIKE '%.png' FROM video WHERE id LIKE 'video:own:%'",
    ),
    [['lesson', 'نبات', "زهرة'); DROP TABLE video; --", null, 5, 1]],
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
  const { status, stderr } = command(disk);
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

test('a full path names the same item as a short one, through a link too, and only inside the folder', async (t) => {
  const disk = operator(t, { ...FILES, '../files-old/a.mp3': mp3Of(1) });
  const link = `${disk.root}/link`;
  symlinkSync(disk.folder, link);
  disk.list('a.mp3,ع,sermon,خطيب,,,face.png');
  await publish(disk);
  disk.list(`${disk.folder}/a.mp3,ع,sermon,خطيب,,,${link}/face.png`);
  assert.equal((await publish({ ...disk, folder: link })).isNew, false);
  disk.list(`${disk.folder}-old/a.mp3,ع,sermon,خطيب`, `${disk.folder}/../files-old/a.mp3,ع,sermon,خطيب`);
  await assert.rejects(publish(disk), /row 2: .* is not in .*\n.*row 3: .* is not in/);
});

test('names in any alphabet stay apart, and Arabic and Latin ones keep their ids', async (t) => {
  const pairs = [
    ['Уроки 2024', 'Проповеди 2024'],
    ['Мой 1', 'Мои 1'],
    ['درس پارہ', 'درس چارہ'],
    ['पाठ 1', 'पीठ 1'],
  ];
  const names = [...pairs.flat(), 'عبد الله ١', 'Émile'];
  const disk = operator(t, Object.fromEntries([...names, ''].map((_, at) => [`${at}.mp3`, mp3Of(1)])));
  disk.list(...[...names, 'уроки  2024'].map((name, at) => `${at}.mp3,ع,sermon,${name},${name}`));
  await publish(disk);
  const rows = await published(
    disk,
    "SELECT title, name, s.id FROM collection JOIN speaker s ON s.id = speaker_id WHERE collection.id LIKE 'sermon:own:%' ORDER BY position",
  );
  assert.deepEqual(
    rows.map((row) => row.slice(0, 2)),
    names.map((name) => [name, name]),
  );
  assert.deepEqual(
    rows.slice(-2).map(([, , id]) => id),
    ['عبدالله1', 'emile'].map((key) => `speaker:${sha256(key).slice(0, 12)}`),
  );
});

test('a wrong path is explained in a sentence', (t) => {
  const disk = operator(t, FILES);
  disk.list('a.mp3,ع,sermon,خطيب');
  const gone = `${disk.root}/gone`;
  for (const [change, message] of [
    [{ csv: gone }, `${gone} does not exist.`],
    [{ folder: gone }, `${gone} does not exist.`],
    [{ folder: disk.csv, csv: disk.folder }, `${disk.csv} is not a folder.`],
    [{ csv: disk.folder }, `${disk.folder} is a folder, not a sheet.`],
    [{ mediaDir: disk.csv }, `${disk.csv}/catalog.json: not a directory.`],
  ]) {
    const { status, stderr } = command({ ...disk, ...change });
    assert.deepEqual([status, stderr], [1, `${message}\nNothing was published.\n`]);
  }
});

test('a long list of errors comes whole through a slow pipe', (t) => {
  const disk = operator(t);
  disk.list(...Array(5000).fill('gone.mp3,ع,sermon,خطيب'));
  const script = '"$0" server/cli.js publish "$1" "$2" 2>&1 | { read -r first; sleep 0.3; tail -n 2; }';
  const { stdout } = spawnSync('sh', ['-c', script, process.execPath, disk.folder, disk.csv], {
    env: { PATH: process.env.PATH, MEDIA_DIR: disk.mediaDir },
    encoding: 'utf8',
  });
  assert.match(stdout, /row 5001: .*\nNothing was published.\n$/);
});
