import * as fc from 'fast-check';
import { getSurah, isSajda, juzOf, pageOf, SURAHS } from './quran';
import {
  ayahOnLine,
  buildReaderRows,
  endRow,
  openingRowIndex,
  paragraphIndex,
  rowsBeside,
  rowsToFill,
} from './readerRows';

const refsOf = (surah) => Array.from({ length: getSurah(surah).ayahCount }, (_, i) => ({ surah, ayah: i + 1 }));
/** Each text names its ayah. */
const textsOf = (surah, lengthOf = () => 100) =>
  refsOf(surah).map(({ ayah }) => `${surah}:${ayah}`.padEnd(lengthOf(ayah)));
const ALL_ROWS = SURAHS.flatMap(({ number }) => buildReaderRows(number, textsOf(number)));

test("the Reader's rows hold every ayah, juz, page and sajda once and in order, each mark in its place", () => {
  const seen = { ayah: [], juz: 0, page: 0, heading: 0 };
  for (const { kind, number, texts } of ALL_ROWS) {
    for (const text of texts) seen.ayah.push({ id: text.trim(), juz: seen.juz, page: seen.page + 1, sajda: false });
    if (kind === 'sajda') seen.ayah.at(-1).sajda = true;
    else if (kind !== 'paragraph') expect(number).toBe((seen[kind] += 1));
  }
  expect(seen).toEqual({
    ayah: SURAHS.flatMap(({ number }) => refsOf(number)).map((ref) => ({
      id: `${ref.surah}:${ref.ayah}`,
      juz: juzOf(ref),
      page: pageOf(ref),
      sajda: isSajda(ref),
    })),
    juz: 30,
    page: 604,
    heading: 114,
  });
  expect(new Set(ALL_ROWS.map(({ key }) => key)).size).toBe(ALL_ROWS.length);
});

test('whatever their lengths, ayahs keep their order and numbers, and the opening one begins a paragraph', () => {
  const lengths = fc.array(fc.integer({ min: 8, max: 1200 }), { minLength: 1, maxLength: 20 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 114 }), fc.nat(), lengths, (surah, pick, some) => {
      const texts = textsOf(surah, (ayah) => some[ayah % some.length]);
      const opening = { surah, ayah: (pick % texts.length) + 1 };
      const rows = buildReaderRows(surah, texts, ({ ayah }) => ayah === opening.ayah);
      const paragraphs = rows.filter(({ kind }) => kind === 'paragraph');
      expect(paragraphs.flatMap((row) => row.texts)).toEqual(texts);
      expect(paragraphs.map((row) => row.texts[0])).toEqual(paragraphs.map(({ place }) => texts[place.ayah - 1]));
      expect(rows[paragraphIndex(rows, opening)].place).toEqual(opening);
    }),
    { seed: 15 },
  );
});

test('short ayahs share a paragraph, and a page of them is split evenly', () => {
  const sizes = (surah, length) =>
    buildReaderRows(
      surah,
      textsOf(surah, () => length),
    ).flatMap(({ texts }) => texts.length || []);
  expect(sizes(114, 40)).toEqual([6]);
  expect(sizes(114, 170)).toEqual([3, 3]);
  expect(sizes(114, 600)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(sizes(1, 40)).toEqual([1, 6]);
});

test("an ayah opens on its heading or juz mark, never on the last page's foot", () => {
  const rows = buildReaderRows(2, textsOf(2), ({ ayah }) => ayah === 286);
  expect([1, 6, 142, 286].map((ayah) => rows[openingRowIndex(rows, { surah: 2, ayah })])).toMatchObject([
    { kind: 'heading' },
    { kind: 'paragraph', number: 6 },
    { kind: 'juz', number: 2 },
    { kind: 'paragraph', number: 286 },
  ]);
});

test('the rows beside any paragraph reach the one before, and the one or the way on after', () => {
  const rows = [...ALL_ROWS, endRow(114)];
  const isStop = ({ kind }) => kind === 'paragraph' || kind === 'end';
  const stops = rows.flatMap((row, index) => (isStop(row) ? index : []));
  stops.slice(0, -1).forEach((index, at) => {
    const found = rowsBeside(rows, index, index).filter((beside) => isStop(rows[beside]));
    expect(found).toEqual([...(at > 0 ? [stops[at - 1]] : []), stops[at + 1]]);
  });
});

test('a reader is at the first ayah that begins on the top line, or else the one that runs through it', () => {
  const places = [
    [0, 1],
    [0, 3],
    [2, 3],
    [2, 4],
    [4, 5],
  ].map(([top, bottom]) => ({ top, bottom }));
  expect([0.5, 1.5, 2.5, 3.5, 4.5, 9].map((line) => ayahOnLine(places, line))).toEqual([0, 1, 2, 3, 4, 4]);
});

test('only the rows that fill the first page count towards the estimate', () => {
  const page = { ems: 10, lines: 12 };
  const ofLines = (...counts) => counts.map((count) => ({ texts: ['x'.repeat(count * 45)] }));
  expect(rowsToFill(ofLines(4, 4, 4, 1, 1), page)).toBe(3);
  expect(rowsToFill(ofLines(100, 1), page)).toBe(1);
  expect(rowsToFill(ofLines(1, 1), page)).toBe(2);
  expect(rowsToFill([{ kind: 'heading', texts: [] }, ...ofLines(5, 5, 1)], page)).toBe(3);
});
