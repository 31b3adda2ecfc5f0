import { referenceTest, tanzilElements } from '../../../../test/reference';
import { quranStrings } from '../strings';
import {
  hasBasmalaHeading,
  isSajda,
  JUZ_STARTS,
  juzOf,
  pageOf,
  parseAyahRef,
  parsePage,
  QUARTER_STARTS,
  SURAHS,
} from './quran';
import { buildReaderRows, openingRowIndex } from './readerRows';

const ALL = SURAHS.flatMap(({ number, ayahCount }) =>
  Array.from({ length: ayahCount }, (_, i) => ({ surah: number, ayah: i + 1 })),
);
const idOf = ({ surah, sura, ayah, aya }) => `${surah ?? sura}:${ayah ?? aya}`;

referenceTest.each([
  ['juz', juzOf],
  ['page', pageOf],
])("every ayah is in Tanzil's %s", (tag, divisionOf) => {
  const starts = new Map(tanzilElements(tag).map((start) => [idOf(start), Number(start.index)]));
  let current;
  const expected = ALL.map((ref) => (current = starts.get(idOf(ref)) ?? current));
  expect(expected).toHaveLength(6236);
  expect(ALL.map(divisionOf)).toEqual(expected);
});

referenceTest("the sajdas, ayah counts and places of revelation are Tanzil's", () => {
  expect(ALL.filter(isSajda).map(idOf)).toEqual(tanzilElements('sajda').map(idOf));
  expect(SURAHS.map(({ ayahCount, meccan }) => [ayahCount, meccan])).toEqual(
    tanzilElements('sura').map(({ ayas, type }) => [Number(ayas), type === 'Meccan']),
  );
});

referenceTest("the 240 quarters start where Tanzil's do", () => {
  expect(QUARTER_STARTS).toHaveLength(240);
  expect(QUARTER_STARTS.map(idOf)).toEqual(tanzilElements('quarter').map(idOf));
});

test('every eighth quarter starts a juz', () => {
  expect(QUARTER_STARTS.filter((_, at) => at % 8 === 0)).toEqual(JUZ_STARTS);
});

test("a quarter is named as in a mushaf's margin", () => {
  expect([1, 17, 18, 19, 20, 240].map(quranStrings('arabic').quarter)).toEqual([
    'الحزب ١',
    'الحزب ٥',
    'ربع الحزب ٥',
    'نصف الحزب ٥',
    'ثلاثة أرباع الحزب ٥',
    'ثلاثة أرباع الحزب ٦٠',
  ]);
});

test('only surahs 1 and 9 have no basmala heading', () => {
  expect(SURAHS.map(({ number }) => number).filter((number) => !hasBasmalaHeading(number))).toEqual([1, 9]);
});

test('a reference is read in any digits, and a wrong one names the part at fault', () => {
  expect(parseAyahRef('٢', '۲۵۵')).toEqual({ ref: { surah: 2, ayah: 255 } });
  expect(parseAyahRef('114', ' ')).toEqual({ ref: { surah: 114, ayah: 1 } });
  for (const surah of ['0', '115', 'x', '', '2.5']) expect(parseAyahRef(surah).problem).toBe('surah');
  for (const ayah of ['0', '287', '999', '-1', 'x']) expect(parseAyahRef('2', ayah).problem).toBe('ayah');
});

test('pages run from 1 to 604', () => {
  expect(['0', '1', '٦٠٤', '605', ''].map(parsePage)).toEqual([
    null,
    { surah: 1, ayah: 1 },
    { surah: 112, ayah: 1 },
    null,
    null,
  ]);
});

test("the Reader's rows hold every ayah, juz and page once and in order, each mark in its place", () => {
  const seen = { ayah: [], juz: 0, page: 0 };
  for (const { number: surah } of SURAHS) {
    for (const { kind, number } of buildReaderRows(surah)) {
      if (kind === 'ayah') seen.ayah.push({ surah, ayah: number, juz: seen.juz, page: seen.page + 1 });
      if (kind === 'juz' || kind === 'page') expect(number).toBe((seen[kind] += 1));
    }
  }
  expect(seen).toEqual({
    ayah: ALL.map((ref) => ({ ...ref, juz: juzOf(ref), page: pageOf(ref) })),
    juz: 30,
    page: 604,
  });
});

test("an ayah opens on its heading or juz mark, never on the last page's foot", () => {
  const rows = buildReaderRows(2);
  expect([1, 6, 142, 286].map((ayah) => rows[openingRowIndex(rows, ayah)])).toMatchObject([
    { kind: 'heading' },
    { kind: 'ayah', number: 6 },
    { kind: 'juz', number: 2 },
    { kind: 'ayah', number: 286 },
  ]);
});
