import { launch } from '../../../test/phone';
import { referenceTest } from '../../../test/reference';
import { device } from '../platform/device';
import { parseQuery } from './rules/query';
import { createSearch } from './service';

/** Starts a query. `until` resolves to the first report that passes a test. */
function start(search, text) {
  const reports = [];
  let check = () => {};
  const stop = search.start(parseQuery(text), (outcome) => {
    reports.push(outcome);
    check();
  });
  const until = (passes) =>
    new Promise((resolve) => {
      check = () => reports.some(passes) && resolve(reports.find(passes));
      check();
    });
  return { reports, stop, until, done: () => until(({ pending }) => pending.length === 0) };
}

const typesOf = ({ groups }) => groups.map(({ type }) => type);

/** A phone on which something happens before the library is installed. */
async function launchWith(beforeLibrary) {
  const install = async (name) => {
    if (name === 'library') await beforeLibrary();
    return device.sqlite.install(name);
  };
  return (await launch({ sqlite: { ...device.sqlite, install } })).get(createSearch);
}

referenceTest('ayahs and adhkar are reported while the library is still installing', async () => {
  let finish;
  const installing = new Promise((resolve) => (finish = resolve));
  const search = await launchWith(() => installing);
  search.prepare();
  const query = start(search, 'الحي القيوم');

  const early = await query.until(({ pending }) => pending[0] === 'bukhari');
  expect(typesOf(early)).toEqual(['ayah', 'dhikr', 'fortress']);
  expect(early.groups[0].preview.map(({ id }) => id)).toEqual(['2:255', '3:2', '20:111']);
  finish();
  expect(typesOf(await query.done())).toContain('bukhari');
});

referenceTest('a library that cannot be installed is named, spares the rest, and is tried again', async () => {
  const search = await launchWith(jest.fn().mockRejectedValueOnce(new Error('The disk is full')));
  const outcome = await start(search, 'الصبر').done();
  expect(typesOf(outcome)).toContain('ayah');
  expect(outcome.failed).toContain('bukhari');

  const again = await start(search, 'الصبر').done();
  expect(again.failed).toEqual([]);
  expect(typesOf(again)).toContain('bukhari');
});

test('a dropped query reports nothing and reads nothing more', async () => {
  const { content } = await launch();
  const read = jest.fn(content.read);
  const search = createSearch({ content: { ...content, read } });
  await search.prepare();
  read.mockClear();
  await start(search, 'الاستخارة').done();
  const readsAlone = read.mock.calls.length;

  read.mockClear();
  const stale = start(search, 'قال رسول الله');
  stale.stop();
  await start(search, 'الاستخارة').done();
  expect(stale.reports).toEqual([]);
  expect(read).toHaveBeenCalledTimes(readsAlone);
});

test('a query that is replaced once its first group shows has read no book', async () => {
  const { content } = await launch();
  const read = jest.fn(content.read);
  const search = createSearch({ content: { ...content, read } });
  await search.prepare();
  read.mockClear();
  jest.useFakeTimers();
  const query = start(search, 'الصبر');
  await jest.advanceTimersByTimeAsync(200);
  query.stop();
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();
  expect(query.reports.map(typesOf)).toEqual([['ayah']]);
  expect(read).not.toHaveBeenCalled();
});

test('a query with no results yet is reported while the library installs, so that the last one does not stand', async () => {
  const search = await launchWith(() => new Promise(() => {}));
  const { groups, pending } = await start(search, 'ظظظظظظظظ').until(({ pending }) => pending[0] === 'bukhari');
  expect(groups).toEqual([]);
  expect(pending).toContain('tafsir');
});

test("guesses at one word's typo are never reported where the word itself is found", async () => {
  const query = start((await launch()).get(createSearch), 'أسد');
  expect(typesOf(await query.done())).toContain('dream');
  expect(query.reports.flatMap(typesOf)).not.toContain('ayah');
});

test('groups are reported best first, and none moves once it is shown', async () => {
  const search = (await launch()).get(createSearch);
  await search.prepare();
  const query = start(search, 'علي جابر');
  const types = typesOf(await query.done());
  expect(types[0]).toBe('reciter');
  expect(query.reports.map(typesOf)).toEqual(types.map((_, at) => types.slice(0, at + 1)));
});

test('the nearest ayah is reported while the library is still installing', async () => {
  const search = await launchWith(() => new Promise(() => {}));
  const { groups } = await start(search, 'اذا جاءكم فاسق بنبا فتبينوا').until(({ groups }) => groups.length > 0);
  expect(groups).toMatchObject([{ type: 'ayah', isNear: true, preview: [{ id: '49:6' }] }]);
});
