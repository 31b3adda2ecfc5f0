import * as fc from 'fast-check';
import { isCheckDue, MAX_FILE_BYTES, parsePack, restoreUpdateRecord } from './rules';

const file = (name, change) => ({
  name,
  key: `packs/7/${name}.db`,
  size: 9,
  sha256: 'a'.repeat(64),
  edition: 'e1',
  ...change,
});
const pack = (change) => ({ version: 7, databases: [file('catalog', change), file('library')] });

test('a pack is read in any order, without what a later server may add', () => {
  expect(parsePack({ version: 7, note: '', databases: [file('library', { note: '' }), file('catalog')] })).toEqual(
    pack(),
  );
});

test.each([
  { name: 'quran' },
  { name: 'user' },
  { name: 'library' },
  { key: '../catalog' },
  { key: 'packs/../../catalog' },
  { key: '/packs/7' },
  { key: 'packs?x=1' },
  { size: 0 },
  { size: '9' },
  { size: MAX_FILE_BYTES + 1 },
  { sha256: '../user' },
  { edition: null },
  { release: 7 },
])('a file with %j spoils its pack', (change) => expect(parsePack(pack(change))).toBeNull());

test.each([0, -1, 1.5, '7', null, 2 ** 53])('version %j is refused', (version) =>
  expect(parsePack({ ...pack(), version })).toBeNull(),
);

test('no other JSON is a pack, or a record of one', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (json) => {
      expect([parsePack(json), parsePack({ version: 7, databases: [json, json] })]).toEqual([null, null]);
      expect(restoreUpdateRecord({ applied: json, unfinished: json })).toEqual(restoreUpdateRecord(null));
    }),
  );
});

test('a check is due after a day, or once the clock is put back by one', () => {
  const hoursLater = (hours) => isCheckDue({ checkedAt: 1e12, failures: 0 }, 1e12 + hours * 3_600_000);
  expect([0, 23.9, 24, -1, -24].map(hoursLater)).toEqual([false, false, true, false, true]);
});

test('however many checks have failed, the next is due within a day', () => {
  fc.assert(fc.property(fc.nat(), (failures) => isCheckDue({ checkedAt: 0, failures }, 86_400_000)));
});
