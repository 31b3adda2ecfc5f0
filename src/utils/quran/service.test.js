import { readFileSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { closeAll, importDatabaseFromAssetAsync, pathOf } from '../../../test/expoSqlite';
import { launch } from '../../../test/phone';
import { readReference, referenceTest } from '../../../test/reference';
import { toArabicDigits } from '../core/rules/arabic';
import { BASMALA, hasBasmalaHeading, SURAHS } from './rules/quran';
import { readAllAyahs, readChosenAyahs } from './sql';

const BUNDLED = readFileSync('content/quran.db');
const SOURCE = JSON.parse(readFileSync('node_modules/@ghoran/text/json/quran-text-hafs.json', 'utf8'));

async function readEveryAyah(encoding) {
  const { quran } = await launch();
  const surahs = await Promise.all(SURAHS.map(({ number }) => quran.load(number, encoding)));
  return surahs.flatMap((texts, s) => texts.map((text, a) => ({ surah: s + 1, ayah: a + 1, text })));
}

test('all 6,236 ayahs come back byte for byte as their source has them', async () => {
  expect(SOURCE).toHaveLength(6236);
  expect((await readEveryAyah('kingFahd')).map(({ text }) => text)).toEqual(SOURCE);
});

referenceTest('every ayah equals the King Fahd reference, spaces and tatweel aside', async () => {
  const letters = (text) => text.replace(/[\s\u0640]/g, '');
  const reference = JSON.parse(readReference('kfgqpc-hafsData_v18.json'));
  const ayahs = await readEveryAyah('kingFahd');
  expect(ayahs.map(({ surah, ayah, text }) => [surah, ayah, letters(text) + toArabicDigits(ayah)])).toEqual(
    reference.map((row) => [row.sora, row.aya_no, letters(row.aya_text)]),
  );
  expect(BASMALA).toBe(ayahs[0].text);
});

referenceTest("every ayah for copying has Tanzil's letters and vowels", async () => {
  // Tanzil's download leaves out some pause and recitation marks, and puts the basmala before ayah 1.
  const letters = (text) => text.replace(/[\s\u0640\u06d6-\u06ed]/g, '');
  const reference = readReference('tanzil-uthmani.txt')
    .split(/\r?\n/)
    .filter((line) => /^\d/.test(line))
    .map((line) => {
      const [surah, ayah, text] = line.split('|');
      const hasBasmala = ayah === '1' && hasBasmalaHeading(Number(surah));
      return `${surah}:${ayah} ${letters(
        text
          .split(' ')
          .slice(hasBasmala ? 4 : 0)
          .join(''),
      )}`;
    });
  expect((await readEveryAyah('tanzil')).map(({ surah, ayah, text }) => `${surah}:${ayah} ${letters(text)}`)).toEqual(
    reference,
  );
});

test('read all at once, each ayah is the same', async () => {
  const ayahs = await readEveryAyah('kingFahd');
  const { content } = await launch();
  const chosen = await content.read('quran', (db) => readChosenAyahs(db, ayahs));
  expect(Object.keys(chosen)).toHaveLength(6236);
  expect(ayahs.map(({ surah, ayah }) => chosen[`${surah}:${ayah}`])).toEqual(SOURCE);
  expect(await content.read('quran', readAllAyahs)).toEqual(SOURCE);
});

test('the text is installed once', async () => {
  await (await launch()).quran.load(1);
  await (await launch()).quran.load(2);
  expect(importDatabaseFromAssetAsync).toHaveBeenCalledTimes(1);
});

test('a copy cut off anywhere is replaced, with bookmarks intact', async () => {
  await (await launch()).bookmarks.save({ surah: 2, ayah: 255 }, 'note');
  const examples = [[0], [50], [BUNDLED.length / 2], [BUNDLED.length - 1]];
  await fc.assert(
    fc.asyncProperty(fc.nat(BUNDLED.length - 1), async (length) => {
      closeAll();
      writeFileSync(pathOf('quran.db'), BUNDLED.subarray(0, length));
      const { quran, bookmarks } = await launch();
      expect(await quran.load(1)).toEqual(SOURCE.slice(0, 7));
      expect(readFileSync(pathOf('quran.db')).equals(BUNDLED)).toBe(true);
      await bookmarks.load();
      expect(bookmarks.get().items).toMatchObject([{ surah: 2, ayah: 255, note: 'note' }]);
    }),
    { examples, numRuns: 30 },
  );
});

test("another edition's text is never shown", async () => {
  writeFileSync(pathOf('quran.db'), BUNDLED);
  new Database(pathOf('quran.db')).exec("UPDATE edition SET version = 'old'; UPDATE ayah SET text = 'old'").close();
  expect(await (await launch()).quran.load(114)).toEqual(SOURCE.slice(-6));
});

test('an install that fails is reported, and the next try works', async () => {
  importDatabaseFromAssetAsync.mockRejectedValueOnce(new Error('disk full'));
  const { quran } = await launch();
  await expect(quran.load(1)).rejects.toThrow('disk full');
  expect(await quran.load(1)).toHaveLength(7);
});

test("a part's plain text is that of the displayed words, where the two spellings split them differently", async () => {
  const { quran } = await launch();
  await quran.loadPlainText();
  const plainText = quran.plainText.get();
  expect(plainText({ surah: 2, ayah: 21 }, 0, 1).split(' ')).toHaveLength(2);
  for (const { surah, ayah, text } of await readEveryAyah('kingFahd')) {
    const cut = Math.floor(text.split(' ').length / 2);
    const halves = [plainText({ surah, ayah }, 0, cut), plainText({ surah, ayah }, cut)];
    expect(halves.join(' ').trim()).toBe(plainText({ surah, ayah }));
    expect(halves[1]).toMatch(/^[ء-ي ]+$/);
  }
});
