import Database from 'better-sqlite3';
import { writeRecordings } from '../../../scripts/content/media/tables';
import { addVideos, packedDatabase } from '../../../test/packs';
import { parseQuery } from '../search/rules/query';
import { createVideoSource, listSection, readNextPart, readSeries, readVideos } from './sql';

const file = new Database(packedDatabase('catalog', 1, addVideos(120)).bytes);
const db = { getAllAsync: async (sql, params) => file.prepare(sql).all(params) };
const find = (text) => createVideoSource((_, task) => task(db)).find(parseQuery(text), () => true);
const ids = (rows) => rows.map(({ id }) => id);

test('a section is listed in its order, up to the limit', async () => {
  expect(ids(await listSection(db, 'teaching', 3))).toEqual(['video:1', 'video:2', 'video:3']);
  expect(await listSection(db, 'advice', 3)).toEqual([]);
});

test('videos come in the order asked for, without those that are gone', async () => {
  expect(ids(await readVideos(db, ['video:9', "gone'", 'video:10', 'video:1']))).toEqual([
    'video:9',
    'video:10',
    'video:1',
  ]);
});

test.each(['درس', ' دَرْسٌ ', 'درـس'])('«%s» finds every title, and its pages make up the list', async (text) => {
  const [group] = await find(text);
  const paged = [...(await group.page(0, 70)), ...(await group.page(70, 140))];
  expect([group.total, new Set(ids(paged)).size, paged[0].video.title]).toEqual([120, 120, 'درس 1']);
  expect(ids(await group.list())).toEqual(ids(paged));
});

test.each(['در', 'درس مفقود', '2:255'])('«%s» finds no video', async (text) => expect(await find(text)).toEqual([]));

describe("an operator's series", () => {
  const own = new Database(packedDatabase('catalog', 1, 'DELETE FROM video').bytes);
  const ownDb = { getAllAsync: async (sql, params) => own.prepare(sql).all(params) };
  const rows = [
    ['a', 'Wudu, étape 1', 'Les ablutions', 'Émile'],
    ['b', 'Уроки намаза'],
    ['c', 'Wudu, étape 2', 'Les ablutions', 'Émile'],
    ['d', 'پانچ نمازیں', 'وحيدة', 'মুহাম্মদ'],
    ['e', '礼拜 2024'],
    ['f', 'Sur les ablutions et leurs mérites'],
  ];
  writeRecordings(
    own,
    'own',
    rows.map(([key, title, series, speaker]) => ({ key, title, series, speaker, section: 'advice', url: `/${key}` })),
  );
  const keys = (videos) => videos.map(({ id }) => id.at(-1)).join('');

  test('is one row of its section, however its parts lie, unless it has one part', async () => {
    const [series, ...singles] = await listSection(ownDb, 'advice', 9);
    expect([series.title, series.partCount, keys(singles)]).toEqual(['Les ablutions', 2, 'bdef']);
    expect(keys((await readSeries(ownDb, series.id)).parts)).toBe('ac');
  });

  test('leads from each part to the next, and nowhere after the last or a single video', async () => {
    const next = await Promise.all([...'acb'].map((key) => readNextPart(ownDb, `video:own:${key}`)));
    expect(next.map((video) => video?.id)).toEqual(['video:own:c', undefined, undefined]);
  });

  test.each([
    ['WUDU etape 2', 'c'],
    ['ablutions', 'fac'],
    ['emile', 'ac'],
    ['НАМАЗ', 'b'],
    ['پانچ', 'd'],
    ['মুহাম্মদ', 'd'],
    ['礼拜', 'e'],
    ['٢٠٢٤', 'e'],
    ['؟!…|', ''],
  ])('«%s» finds by title, then by series or speaker', async (text, found) => {
    const [group] = await createVideoSource((_, task) => task(ownDb)).find(parseQuery(text), () => true);
    expect(keys((await group?.list()) ?? [])).toBe(found);
  });
});
