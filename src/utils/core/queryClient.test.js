import { QueryObserver } from '@tanstack/react-query';
import { launch } from '../../../test/phone';

const addFavourite = (id) => (db) => db.runAsync("INSERT INTO favourite VALUES ('content', ?, 1)", [id]);
const readIds = async (db) => (await db.getAllAsync('SELECT item_id FROM favourite', [])).map((row) => row.item_id);
const settle = () => new Promise((resume) => setTimeout(resume, 50));

let services;
beforeEach(async () => (services = await launch()));
afterEach(() => services.queries.clear());

const favourites = (queryFn = () => services.user.read(readIds)) => ({
  queryKey: ['ids'],
  queryFn: jest.fn(queryFn),
  meta: { sources: ['favourites'] },
});

function show(query) {
  const observer = new QueryObserver(services.queries, query);
  observer.subscribe(() => {});
  return () => observer.getCurrentResult().data;
}

test('what is on screen loads again after a write to its own topic, and no other', async () => {
  const query = favourites();
  const shown = show(query);
  await settle();
  expect(shown()).toEqual([]);

  await services.user.write('another topic', addFavourite('a'));
  await settle();
  expect(query.queryFn).toHaveBeenCalledTimes(1);

  await services.user.write('favourites', addFavourite('b'));
  await settle();
  expect(shown()).toEqual(['a', 'b']);

  await services.user.clear();
  await settle();
  expect(shown()).toEqual([]);
});

test('a closed screen keeps its result until its topic changes, and never reopens on an old one', async () => {
  const { queries, user } = services;
  await queries.fetchQuery(favourites());
  await user.write('another topic', addFavourite('a'));
  expect(queries.getQueryData(['ids'])).toEqual([]);

  await user.write('favourites', addFavourite('b'));
  expect(queries.getQueryData(['ids'])).toBeUndefined();
  expect(await queries.fetchQuery(favourites())).toEqual(['a', 'b']);

  await user.clear();
  expect(queries.getQueryData(['ids'])).toBeUndefined();
});

test('a write during the first load is not missed', async () => {
  let finish;
  const slowStep = new Promise((resolve) => (finish = resolve));
  const shown = show(favourites(() => services.user.read(readIds).then((ids) => slowStep.then(() => ids))));
  await services.user.write('favourites', addFavourite('a'));
  finish();
  await settle();
  expect(shown()).toEqual(['a']);
});
