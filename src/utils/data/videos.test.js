import Database from 'better-sqlite3';
import { addVideos, packedDatabase } from '../../../test/packs';
import { parseQuery } from '../domain/search/query';
import { createVideoSource, listVideos, readVideos } from './videos';

const file = new Database(packedDatabase('catalog', 1, addVideos(120)).bytes);
const db = { getAllAsync: async (sql, params) => file.prepare(sql).all(params) };
const find = (text) => createVideoSource((_, task) => task(db)).find(parseQuery(text), () => true);
const ids = (rows) => rows.map(({ id }) => id);

test('a section is listed in its order, up to the limit', async () => {
  expect(ids(await listVideos(db, 'teaching', 3))).toEqual(['video:1', 'video:2', 'video:3']);
  expect(await listVideos(db, 'advice', 3)).toEqual([]);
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
