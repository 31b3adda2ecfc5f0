import * as fc from 'fast-check';
import {
  createFilter,
  keepTellingNotes,
  offsetAt,
  parseSection,
  positionAt,
  quotationOf,
  sectionOf,
  screenfulEnd,
  shortcutOf,
} from './library';

test('only a real section is a section', () => {
  expect(sectionOf('bukhari:2:1')).toBe('bukhari');
  expect(['', 'constructor', 'Fiqh', 'track:1'].map(parseSection)).toEqual([null, null, null, null]);
});

describe('the filter', () => {
  const entries = [
    { name: 'مَاءُ البَحْرِ', numbers: [1, 7] },
    { name: 'الإناء', numbers: [8, 8] },
    { name: 'بحر', numbers: [null, null] },
  ];
  test.each([
    ['', ['مَاءُ البَحْرِ', 'الإناء', 'بحر']],
    ['البحر', ['بحر', 'مَاءُ البَحْرِ']],
    [' بحر  ماء ', ['مَاءُ البَحْرِ']],
    ['اناء', ['الإناء']],
    ['٥', ['مَاءُ البَحْرِ']],
    ['8', ['الإناء']],
    ['0', []],
    ['.*', []],
  ])('"%s" finds %j', (typed, names) => {
    expect(createFilter(entries)(typed).map(({ name }) => name)).toEqual(names);
  });

  test('lists deeper titles only once something is typed', () => {
    const find = createFilter(entries.slice(0, 2), entries.slice(2));
    expect(find(' ')).toEqual(entries.slice(0, 2));
    expect(find('بحر')).toEqual([entries[2], entries[0]]);
  });
});

test.each([
  ['bukhari', 3, 'first'],
  ['bukhari', 4, null],
  ['fatwa', 1, 'first'],
  ['fatwa', 2, null],
  ['fortress', 1, null],
  ['dream', null, 'own'],
])('a row of %s with %s items opens %s', (section, itemCount, opened) => {
  expect(shortcutOf(section, { id: 'own', itemCount, firstItem: 'first' })).toBe(opened);
});

test('a position leads back to its offset, and to the same block at another size', () => {
  const pages = fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 1 });
  fc.assert(
    fc.property(pages, fc.nat(), (heights, seed) => {
      const offset = seed % heights.reduce((sum, height) => sum + height);
      const position = positionAt(heights, offset);
      const doubled = heights.map((height) => 2 * height);
      expect(offsetAt(heights, position)).toBeCloseTo(offset);
      expect(offsetAt(doubled, position)).toBeCloseTo(2 * offset);
    }),
  );
  expect(positionAt([100], -30)).toBe(0);
  expect(offsetAt([100], 1.5)).toBeNaN();
});

test('a row keeps a note only if it tells something', () => {
  const row = (name, note, itemCount = null) => ({ name, note, itemCount });
  const rows = [row('a', '1'), row('a', '2'), row('b', '3'), row('c', 'school', 2), row('d', 'other', 2)];
  const notes = keepTellingNotes(rows, [{ note: 'school, author' }]).map(({ note }) => note);
  expect(notes).toEqual(['1', '2', null, null, 'other']);
});

test('a quotation always names where it is from', () => {
  const item = { section: 'fatwa', title: 'T', lead: 'Q', body: 'A', source: 'S', link: 'L' };
  expect(quotationOf(item, 'O')).toBe('T\n\nQ\n\nA\n\nO\nL');
  expect(quotationOf({ section: 'fortress', title: 'T', body: 'B', source: null }, 'O')).toBe('B\n\nO');
});

test('a screenful ends with the block that fills the screen, or with the page', () => {
  expect([0, 2, 3, 4].map((start) => screenfulEnd([300, 500, 900, 100], start, 700))).toEqual([2, 3, 4, 4]);
});
