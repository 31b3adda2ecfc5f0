// The starter lists as built from the real sources.
import Database from 'better-sqlite3';
import { readSource, referenceTest } from '../../../test/reference';
import { importImams } from './starterLists';

const db = new Database('content/catalog.db', { readonly: true });
afterAll(() => db.close());

const source = (file) => JSON.parse(readSource(file));
const letters = (text) => text.replace(/[\s\u200e\u200f]/g, '');
const sermons = () =>
  db
    .prepare(
      `SELECT t.*, c.title AS series, s.name AS speaker FROM track t JOIN collection c ON c.id = collection_id
       JOIN speaker s ON s.id = speaker_id WHERE t.id GLOB 'sermon:starter:*' ORDER BY c.position, t.position`,
    )
    .all();
const videos = (section) =>
  db.prepare("SELECT * FROM video WHERE id GLOB 'video:starter:*' AND section = ? ORDER BY position").all(section);

referenceTest('992 sermons and lessons by 11 scholars each have an HTTPS file of their own', () => {
  const all = sermons();
  expect(new Set(all.map(({ url }) => url).filter((url) => url.startsWith('https://'))).size).toBe(992);
  expect([all.length, new Set(all.map(({ speaker }) => speaker)).size]).toEqual([992, 11]);
});

referenceTest("of the imams' 488, all but ten are shipped, with their titles and speakers", () => {
  const { speakers, items } = source('islamhouse/lectures.json');
  const listed = speakers.flatMap(({ id, name }) => (items[id] ?? []).map((item) => ({ ...item, name })));
  const shipped = new Map(sermons().map(({ url, title, speaker }) => [url, letters(title) + speaker]));
  const missing = listed.filter(({ u: [url], t, name }) => shipped.get(url) !== letters(t) + name);
  expect(listed).toHaveLength(488);
  expect(missing.map(({ id }) => id).sort((a, b) => a - b)).toEqual([
    ...[55549, 2804102, 2804103, 2804876, 2805247, 2805950, 2806811, 2807926, 2808204, 2809372],
  ]);
});

referenceTest("of al-Usaymi's 24, all but three are shipped, with their sizes", () => {
  const { data } = source('islamhouse/audios.json');
  const sizes = new Map(sermons().map(({ url, size_bytes }) => [url, `${size_bytes / 1e6} MB`]));
  const missing = data.filter(({ attachments }) => attachments.some(({ url, size }) => sizes.get(url) !== size));
  expect([data.length, missing.map(({ id }) => id)]).toEqual([24, [2837984, 2837981, 2837971]]);
});

referenceTest("Ibn Uthaymeen's 488 lessons are in 16 series, in their own order, with their durations", () => {
  const shipped = sermons().filter(({ speaker }) => speaker.includes('العثيمين'));
  expect([shipped.length, new Set(shipped.map(({ series }) => series)).size]).toEqual([488, 16]);
  for (const { slug, title_ar: name, lessons } of source('uthaymeen/catalog.json').series) {
    const active = lessons.filter(({ audio_url, status }) => audio_url && status === 'active');
    if (active.length === 0 || slug === 'sharh-zad-jihad-audio') continue;
    const series = shipped.filter((lesson) => lesson.series === name.replace(' (صوتي)', ''));
    expect(series.map(({ title, url, duration_sec }) => [letters(title), url, duration_sec])).toEqual(
      active
        .sort((a, b) => a.position - b.position)
        .map((lesson) => [letters(lesson.title_ar), lesson.audio_url, lesson.duration_seconds]),
    );
  }
});

referenceTest('a tafsir among the sermons runs from its first surah', () => {
  const titles = sermons().flatMap(({ speaker, series, title }) =>
    speaker.includes('الحذيفي') && series.includes('تفسير') ? title : [],
  );
  expect([titles.length, titles[0], titles.at(-1)]).toEqual([37, 'تفسير سورة النبأ', 'تفسير سورة الناس']);
});

referenceTest.each([
  ['teaching', 'moslim_kids', 41, 'يزن الغانم'],
  ['lesson', 'fqh_elhaj', 10, 'عبد السلام بن محمد الشويعر'],
  ['advice', 'hayat_alsahaba', 108, 'عن كتاب عبد الرحمن رأفت الباشا'],
])('%s has the series of %s, with its %i parts as it lists them', (section, file, count, speaker) => {
  const { title, image, attachments } = source(`islamhouse/${file}.json`);
  expect(attachments).toHaveLength(count);
  expect(videos(section)).toMatchObject(
    attachments.map(({ url, description }) => ({ url, title: description, series: title, thumb_url: image, speaker })),
  );
});

referenceTest('no title names a war or a sect', () => {
  const names = [...sermons(), ...['teaching', 'lesson', 'advice'].flatMap(videos)].map(
    ({ title, series }) => `${series}: ${title}`,
  );
  const barred = /سوريا|الشام|اليمن|الأقصى|فلسطين|غزة|العراق|غزوة|جهاد|قتال|رافض|روافض|شيعة|خوارج|صوفي|حوثي/;
  expect(names.filter((name) => barred.test(name))).toEqual([]);
});

describe('the list of imams, which has no hash,', () => {
  function importAfter(change) {
    const list = source('islamhouse/lectures.json');
    change(list);
    return importImams(JSON.stringify(list));
  }

  referenceTest("gives the same sermons when it holds other speakers' too", () => {
    const others = [{ id: 1, t: 'أخرى', u: ['https://archive.test/1.mp3', 'https://archive.test/2.mp3'] }];
    expect(importAfter(({ items }) => Object.assign(items, { rashed: others }))).toEqual(importAfter(() => {}));
  });

  referenceTest.each([
    ['lacks an imam', ({ items }) => delete items.qasim, 'qasim'],
    ['is cut short', ({ items }) => items.sudais.pop(), 'sudais'],
    ['has a file on another host', ({ items }) => (items.sudais[0].u = ['https://other.test/1.mp3']), '2830553'],
    ['has no title for a sermon', ({ items }) => (items.sudais[0].t = ' '), '2830553'],
  ])('is refused if it %s', (_, change, named) => expect(() => importAfter(change)).toThrow(named));
});
