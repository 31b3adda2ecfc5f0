import { launch } from '../../../test/phone';
import { createAnswers } from './answers';

const countOf = async (db, table) => (await db.getAllAsync(`SELECT count(*) AS n FROM ${table}`, []))[0].n;
const addFavourite = (db) => db.runAsync("INSERT INTO favourite VALUES ('content', 'a', 1)", []);

test('an answer is kept for its own question, until a write on any topic', async () => {
  const { get, user } = await launch();
  const answers = get(createAnswers);
  await answers.readAhead('user', countOf, 'favourite');
  expect(answers.peek('user', countOf, ['favourite'])).toBe(0);
  expect(answers.peek('user', countOf, ['bookmark'])).toBeUndefined();
  expect(answers.peek('user', () => {}, ['favourite'])).toBeUndefined();

  await Promise.all([answers.ask('user', countOf, ['favourite']), user.write('another topic', addFavourite)]);
  expect(answers.peek('user', countOf, ['favourite'])).toBeUndefined();
  expect(await answers.ask('user', countOf, ['favourite'])).toBe(1);

  await user.clear();
  expect(answers.peek('user', countOf, ['favourite'])).toBeUndefined();
});

test('reading ahead installs no content', async () => {
  const { get, content } = await launch();
  const answers = get(createAnswers);
  await answers.readAhead('catalog', countOf, 'edition');
  expect(await content.isInstalled('catalog')).toBe(false);

  await content.read('catalog', async () => {});
  await answers.readAhead('catalog', countOf, 'edition');
  expect(answers.peek('catalog', countOf, ['edition'])).toBe(1);
});

test('only the latest answers are kept', async () => {
  const answers = (await launch()).get(createAnswers);
  const echo = async (_db, number) => number;
  for (let number = 0; number < 100; number += 1) await answers.ask('user', echo, [number]);
  expect([0, 99].map((number) => answers.peek('user', echo, [number]))).toEqual([undefined, 99]);
});
