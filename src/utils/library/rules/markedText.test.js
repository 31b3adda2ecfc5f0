import * as fc from 'fast-check';
import { copyOf, joinMarked, paragraphsOf, piecesOf, spokenQuran } from './markedText';

/** Texts of plain words and [quotations], with a saying that may start or end anywhere. */
const marked = fc
  .tuple(fc.array(fc.constantFrom('ب', ' ', '\n', '[ج د]')), fc.nat(40), fc.nat(40))
  .map(([parts, start, length]) => {
    const text = parts.join('');
    const quotations = [...text.matchAll(/\[.*?\]/g)].map(({ index }) => ({
      kind: 'quran',
      start: index,
      end: index + 5,
    }));
    return { text, marks: [{ kind: 'saying', start, end: start + length }, ...quotations] };
  });
const quoted = ({ text, marks }) => piecesOf(text, marks).flatMap((piece) => (piece.quotation ? piece.text : []));

test('cutting a text into pieces changes no character, and leaves each quotation whole', () => {
  fc.assert(
    fc.property(marked, (sample) => {
      expect(
        piecesOf(sample.text, sample.marks)
          .map(({ text }) => text)
          .join(''),
      ).toBe(sample.text);
      expect(quoted(sample)).toEqual(sample.text.match(/\[.*?\]/g) ?? []);
    }),
  );
});

test('marks stay on their words through splitting and joining', () => {
  fc.assert(
    fc.property(marked, marked, (one, other) => {
      const paragraphs = paragraphsOf(one.text, one.marks);
      // A stored place counts these paragraphs.
      expect(paragraphs.map(({ text }) => text)).toEqual(one.text.split('\n').filter((line) => line.trim()));
      expect(paragraphs.flatMap(quoted)).toEqual(quoted(one));
      expect(quoted(joinMarked([one, other], '--'))).toEqual([one, other].flatMap(quoted));
    }),
  );
});

test('a saying goes on into the next paragraph', () => {
  const pieces = paragraphsOf('أ "ب\nج" د', [{ kind: 'saying', start: 2, end: 7 }]).flatMap(({ text, marks }) =>
    piecesOf(text, marks),
  );
  expect(pieces.filter(({ isSaying }) => isSaying).map(({ text }) => text)).toEqual(['"ب', 'ج"']);
});

test("a copy has the book's words, except where they are unfit for other fonts", () => {
  const marks = [
    { kind: 'quran', start: 0, end: 3, shown: 'x' },
    { kind: 'quran', start: 4, end: 7, shown: 'x', copied: 'y' },
  ];
  expect(copyOf('«أ» «ب»', marks)).toBe('«أ» ﴿y﴾');
});

test('a screen reader gets no Uthmani mark', () => {
  expect(spokenQuran('«ٱلصَّلَوٰةَ وَمِمَّا»')).toBe('الصلاة ومما');
});
