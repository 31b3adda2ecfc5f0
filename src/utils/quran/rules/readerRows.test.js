import { SURAHS } from './quran';
import { buildReaderRows, meanLines, rowsBeside } from './readerRows';

test('the rows beside any ayah reach the ayah before, and the ayah or the way on after', () => {
  for (const { number: surah, ayahCount } of SURAHS) {
    const rows = buildReaderRows(surah);
    rows.forEach(({ kind, number }, index) => {
      if (kind !== 'ayah') return;
      const stops = rowsBeside(rows, index, index)
        .map((at) => rows[at])
        .filter((row) => row.kind === 'ayah' || row.kind === 'end')
        .map((row) => (row.kind === 'end' ? 'end' : row.number));
      expect(stops).toEqual([...(number > 1 ? [number - 1] : []), number < ayahCount ? number + 1 : 'end']);
    });
  }
});

test('only the ayahs that fill the first page count towards the estimate', () => {
  const page = { ems: 10, lines: 12 };
  const ofLines = (...counts) => counts.map((count) => 'x'.repeat(count * 45));
  expect(meanLines(ofLines(1, 4, 4, 4, 1, 1), 2, page)).toBe(4);
  expect(meanLines(ofLines(100, 1), 1, page)).toBe(12);
  expect(meanLines(ofLines(9, 1), 2, page)).toBe(1);
});
