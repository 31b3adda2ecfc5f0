import * as fc from 'fast-check';
import { MAX_QUERY_LENGTH, parseQuery } from './query';
import { packNumbers, unpackTotals } from './varints';
import { LETTERS, MARKS } from './words';

test.each([
  '2:255',
  '٢:٢٥٥',
  '۲:۲۵۵',
  ' 2 : 255 ',
  '\u200f2/255',
  'البقرة 255',
  'سورة البقره، الآية ٢٥٥',
  '[البقرة: ٢٥٥]',
])('%s is a reference', (text) =>
  expect(parseQuery(text)).toEqual({ kind: 'reference', ref: { surah: 2, ayah: 255 }, places: [] }),
);

test.each([
  [' \u200f', 'empty'],
  ['؟!…', 'noWords'],
  ['mercy', 'noWords'],
  ['255', 'noWords'],
  ['115:1', 'outOfRange'],
  ['2:287', 'outOfRange'],
  ['2:255-257', 'places'],
  ['صفحة 241', 'places'],
  ['جزء عم', 'words'],
  ['ركعات 4', 'words'],
])('%s is %s', (text, kind) => expect(parseQuery(text).kind).toBe(kind));

test('refuses a query past the limit, however it is written', () => {
  expect(parseQuery('ب'.repeat(MAX_QUERY_LENGTH)).kind).toBe('words');
  expect(parseQuery('ب'.repeat(10_000)).kind).toBe('tooLong');
  expect(parseQuery('ﷺ'.repeat(200)).kind).toBe('tooLong');
});

test('names a surah only by its whole name', () => {
  expect(['الكهف', 'سورة الكهف', 'الكه'].map((text) => parseQuery(text).places[0]?.number)).toEqual([
    18,
    18,
    undefined,
  ]);
});

test("a word's spelling and its key agree letter for letter", () => {
  const inWords = new RegExp(`[${LETTERS}${MARKS}]`);
  const characters = Array.from({ length: 256 }, (_, at) => String.fromCharCode(0x600 + at));
  const unit = fc.constantFrom(...characters.filter((character) => inWords.test(character)));
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      for (const { key, spelling } of parseQuery(`ب${text}`).words) {
        expect(key).toMatch(/^[ء-ي]+$/);
        expect(key).toHaveLength(spelling.length);
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('packed gaps unpack to their totals', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2 ** 22)), (gaps) => {
      const bytes = Uint8Array.from(packNumbers(gaps));
      const totals = new Uint32Array(gaps.length);
      expect(unpackTotals(bytes, 0, bytes.length, totals)).toBe(gaps.length);
      expect([...totals].map((total, at) => total - (totals[at - 1] ?? 0))).toEqual(gaps);
    }),
    { seed: 1 },
  );
});
