// Timings cannot run in CI, so it holds what can be counted. After a change that is meant to move the counts,
// `UPDATE_BUDGETS=1 npx jest budgets` writes them to budgets.json.
import { renderCount } from './renders';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import Database from 'better-sqlite3';
import { Linking } from 'react-native';
import { storedAfter } from '../scripts/bench/storedData';
import { linking } from '../src/navigation/linking';
import { disk } from './blobUtil';
import { pathOf } from './expoSqlite';
import { layOutLists, openApp, settle } from './screens';

const TABLE = 'test/budgets.json';
/** Long enough for whatever a screen puts off. `act` holds renders back, so time passes in steps. */
const [WATCHED_MS, STEP_MS] = [4000, 100];

/** By link, with ten years of data. `shows` matches the start of a test id or a text, and proves that the screen opened. */
const budgets = JSON.parse(readFileSync(TABLE, 'utf8'));
const statements = ['prepare', 'exec'].map((method) => jest.spyOn(Database.prototype, method));
const totals = () => ({
  renders: renderCount(),
  queries: statements.reduce((sum, { mock }) => sum + mock.calls.length, 0),
});

let stored;
beforeEach(() => {
  stored ??= storedAfter(10);
  writeFileSync(pathOf('user.db'), stored.database);
  const folder = path.join(disk.documents(), 'downloads');
  mkdirSync(folder);
  stored.files.forEach((file) => writeFileSync(path.join(folder, file), ''));
});

async function letTimePass() {
  for (let passed = 0; passed < WATCHED_MS; passed += STEP_MS) await settle(STEP_MS);
}

async function expectWithin(budget, action) {
  const before = totals();
  await action();
  await letTimePass();
  const after = totals();
  const shows = new RegExp(`^(${budget.shows})`);
  expect(screen.queryAllByTestId(shows).length + screen.queryAllByText(shows).length).toBeGreaterThan(0);

  const counts = { renders: after.renders - before.renders, queries: after.queries - before.queries };
  if (process.env.UPDATE_BUDGETS) Object.assign(budget, counts);
  expect(counts.renders).toBeGreaterThan(0);
  expect(counts.renders).toBeLessThanOrEqual(budget.renders);
  expect(counts.queries).toBeLessThanOrEqual(budget.queries);
}

test.each(Object.keys(budgets.launch))('launching at %s keeps to its budget', (link) =>
  expectWithin(budgets.launch[link], () => openApp(link.slice(1) || null)),
);

test.each(Object.keys(budgets.open))('opening %s from Home keeps to its budget', async (link) => {
  await openApp();
  await letTimePass();
  const [, onLink] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  await expectWithin(budgets.open[link], async () => {
    act(() => onLink({ url: `qurancompanion:/${link}` }));
    await letTimePass();
    await layOutLists();
  });
});

test('every route has a budget', () => {
  const namesIn = ({ screens }) =>
    Object.entries(screens).flatMap(([name, config]) => (config.screens ? namesIn(config) : name));
  const links = Object.values(budgets).flatMap(Object.keys);
  const counted = links.map((link) => findFocusedRoute(getStateFromPath(link, linking.config)).name);
  expect(namesIn(linking.config).filter((name) => !counted.includes(name))).toEqual([]);
});

afterAll(() => {
  if (!process.env.UPDATE_BUDGETS) return;
  // One line a screen.
  const oneLine = (row) => row.replace(/\s+/g, ' ');
  writeFileSync(TABLE, `${JSON.stringify(budgets, null, 2).replace(/\{[^{}]*\}/g, oneLine)}\n`);
});
