import * as fc from 'fast-check';
import { launch } from '../../../test/phone';
import { referenceTest } from '../../../test/reference';
import { addHits } from './online';
import { parseQuery } from './rules/query';
import { createSources } from './sql/sources';

async function searchFor(text) {
  const { read } = (await launch()).content;
  const query = parseQuery(text);
  const groups = [];
  for (const source of createSources(read)) {
    groups.push(
      ...(await source.find(
        query,
        () => true,
        async () => true,
      )),
    );
  }
  const add = (hits, reader = read) =>
    addHits(
      reader,
      query.words,
      groups,
      hits.map(([type, id]) => ({ type, id })),
    );
  const firstId = async (table) => (await read('catalog', (db) => db.getAllAsync(`SELECT id FROM ${table}`, [])))[0].id;
  return { read, groups, add, firstId };
}

const idsOf = async (group, start = 0, end = group.total) => (await group.page(start, end)).map(({ id }) => id);
const marked = (runs) => runs.filter((run) => run.isMatch).map(({ text }) => text.replace(/\p{M}/gu, ''));

test("new hits follow the device's own, once each, on whichever page", async () => {
  const { groups, add } = await searchFor('الصابرون');
  const own = await idsOf(groups[0]);
  const hit = fc.oneof(
    fc.constantFrom(...own),
    fc.integer({ min: 1, max: 7 }).map((ayah) => `1:${ayah}`),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(hit), fc.nat(10), fc.nat(10), async (ids, start, length) => {
      const [merged] = await add(ids.map((id) => ['ayah', id]));
      const expected = [...new Set([...own, ...ids])];
      expect(merged.total).toBe(expected.length);
      expect(await idsOf(merged, start, start + length)).toEqual(expected.slice(start, start + length));
    }),
    { numRuns: 40 },
  );
});

test("a hit is shown in the device's text, with the word of the same stem marked", async () => {
  const { add } = await searchFor('الصابرون');
  const [ayahs] = await add([['ayah', '2:153']]);
  const [result] = await ayahs.page(ayahs.total - 1, ayahs.total);
  expect(marked(result.excerpt)).toEqual(['ٱلصبرين']);
});

referenceTest('a type that only the service found comes last, with its text', async () => {
  const { groups, add, firstId } = await searchFor('المؤمنات الصابرون');
  const dhikr = await firstId("item WHERE section = 'dhikr'");
  const track = await firstId('track');
  const merged = await add([
    ['track', track],
    ['dhikr', dhikr],
  ]);
  const [tracks, adhkar] = merged.slice(groups.length);
  expect(tracks.preview).toMatchObject([{ track: { id: track } }]);
  expect(adhkar.preview).toMatchObject([{ item: { id: dhikr }, excerpt: [expect.anything()] }]);
});

referenceTest('a hit that the device cannot open is left out', async () => {
  const { read, groups, add, firstId } = await searchFor('الصابرون');
  const dhikr = await firstId("item WHERE section = 'dhikr'");
  const missing = ['2:287', '115:1', '2', '02:153', '', "'"].map((id) => ['ayah', id]);
  const others = ['track', 'video', 'bukhari', 'constructor', 'podcast', 'fortress'].map((type) => [type, dhikr]);
  expect(await add([...missing, ...others])).toEqual(groups);

  const withoutCatalog = (name, task) => (name === 'catalog' ? Promise.reject(new Error('Full')) : read(name, task));
  expect(await add([['dhikr', dhikr]], withoutCatalog)).toEqual(groups);
});
