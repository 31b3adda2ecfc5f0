import { readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { eraseAll, pathOf } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { cleanNote, typedLength } from '../core/rules/note';

const AT = { surah: 2, ayah: 255 };

async function stored() {
  const { bookmarks } = await launch();
  await bookmarks.load();
  return bookmarks.get();
}

test('any note of up to 200 characters is stored as typed', async () => {
  const examples = [["'); DROP TABLE bookmark; --"], ['🌙'.repeat(200)], ['a\0b'], ['سطر\nآخر']];
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), async (note) => {
      expect(typedLength(note)).toBeLessThanOrEqual(200);
      await (await launch()).bookmarks.save(AT, note);
      expect((await stored()).items).toMatchObject([{ ...AT, note: cleanNote(note) }]);
    }),
    { examples, numRuns: 30 },
  );
});

test('a longer note is refused, and the old one stays', async () => {
  const { bookmarks } = await launch();
  await bookmarks.save(AT, 'old');
  await expect(bookmarks.save(AT, 'x'.repeat(201))).rejects.toThrow('too long');
  expect(bookmarks.get().items).toMatchObject([{ note: 'old' }]);
  expect((await stored()).items).toMatchObject([{ note: 'old' }]);
});

test('editing keeps the id and the date, and undo brings back the same bookmark in the same place', async () => {
  let time = 0;
  const { bookmarks } = await launch({ now: () => new Date((time += 1)) });
  await Promise.all([1, 2, 3].map((ayah) => bookmarks.save({ surah: 1, ayah }, '')));
  const [third, second, first] = bookmarks.get().items;
  expect([first.ayah, second.ayah, third.ayah]).toEqual([1, 2, 3]);

  await bookmarks.save(first, 'edited');
  await bookmarks.remove(second);
  await bookmarks.restore(second);
  expect((await stored()).items).toEqual([third, second, { ...first, note: 'edited' }]);
});

test('undo never replaces a newer bookmark on the same ayah', async () => {
  const { bookmarks } = await launch();
  await bookmarks.save(AT, 'old');
  const [old] = bookmarks.get().items;
  await bookmarks.remove(old);
  await bookmarks.save(AT, 'new');
  await bookmarks.restore(old);
  expect((await stored()).items).toMatchObject([{ note: 'new' }]);
});

test('after any run of overlapping changes, the list on screen is the list on disk', async () => {
  const change = fc.record({
    kind: fc.constantFrom('save', 'remove', 'restore'),
    ayah: fc.integer({ min: 1, max: 4 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(change, { maxLength: 12 }), async (changes) => {
      eraseAll();
      let time = 0;
      const { bookmarks } = await launch({ now: () => new Date((time += 1)) });
      for (const ayah of [1, 2, 3, 4]) await bookmarks.save({ surah: 1, ayah }, '');
      const originals = bookmarks.get().items;
      await Promise.all(changes.map(({ kind, ayah }, index) => bookmarks[kind](originals[ayah - 1], `${index}`)));
      expect(await stored()).toEqual(bookmarks.get());
    }),
    { numRuns: 20 },
  );
});

test.each([
  ['failed', () => writeFileSync(pathOf('user.db'), 'not a database'.repeat(100))],
  ['newerFormat', () => new Database(pathOf('user.db')).exec('PRAGMA user_version = 99').close()],
])('a file that cannot be read shows as %s and is left alone, until the user clears it', async (status, damage) => {
  damage();
  const before = readFileSync(pathOf('user.db'));
  const { bookmarks, user } = await launch();
  await expect(bookmarks.save(AT, '')).rejects.toBeDefined();
  await bookmarks.load();
  expect(bookmarks.get().status).toBe(status);
  expect(readFileSync(pathOf('user.db')).equals(before)).toBe(true);

  await user.clear();
  await bookmarks.load();
  expect(bookmarks.get()).toEqual({ status: 'ready', items: [] });
});
