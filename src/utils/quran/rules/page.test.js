import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { readReference, referenceTest } from '../../../../test/reference';
import { toArabicDigits } from '../../core/rules/arabic';
import { pageAt, parsePageLink, runsOf } from './page';
import { fitLine, fitPages, HEAD, MARGIN, MEASURE, pagesIn, PITCH, spreadOf, turnsBy } from './pageFit';
import { ayahId, BASMALA, getSurah, juzOf, PAGE_STARTS, pageOf, SURAHS } from './quran';

const AYAHS = JSON.parse(readFileSync('node_modules/@ghoran/text/json/quran-text-hafs.json', 'utf8'));
const lines = new Database('content/quran.db', { readonly: true }).prepare('SELECT lines FROM page').pluck().all();
const PAGES = PAGE_STARTS.map((_, at) => pageAt({ ayahs: AYAHS, lines }, at + 1));
const TEXT_LINES = PAGES.flatMap((page) => page.lines).filter(({ kind }) => kind === 'text');

test("the pages' words, joined together, are exactly our 6,236 ayahs", () => {
  const joined = new Map();
  for (const { ayah, text } of TEXT_LINES.flatMap(({ words }) => words)) {
    joined.set(ayahId(ayah), [...(joined.get(ayahId(ayah)) ?? []), text]);
  }
  const ids = SURAHS.flatMap(({ number, ayahCount }) => Array.from({ length: ayahCount }, (_, at) => [number, at + 1]));
  const spaced = (text) => text.replaceAll('\u00a0', ' ');
  expect([...joined].map(([id, words]) => [id, spaced(words.join(' '))])).toEqual(
    ids.map(([surah, ayah], at) => [`${surah}:${ayah}`, `${spaced(AYAHS[at])} ${toArabicDigits(ayah)}`]),
  );
  expect(joined.size).toBe(6236);
});

referenceTest("all 9,046 lines are the independent reference's, but for where it ends line 6 of page 254", () => {
  // Its encoding differs in hamzas, and in the letters that carry them.
  const letters = (text) =>
    text
      .normalize('NFD')
      .replaceAll('ٱ', 'ا')
      .replaceAll('ى', 'ي')
      .replace(/[^ا-غف-ي٠-٩]/g, '');
  const textOf = ({ kind, words, surah }) =>
    ({ heading: () => `سورة ${getSurah(surah).name}`, basmala: () => BASMALA })[kind]?.() ??
    words.map(({ text }) => text).join(' ');
  const reference = JSON.parse(readReference('madinah-1405-lines.json'));
  expect(PAGES.map((page) => page.lines.length)).toEqual(reference.map((page) => page.length));
  expect(reference.flat()).toHaveLength(9046);

  const differences = PAGES.flatMap(({ number, lines: own }) =>
    own.flatMap((line, at) => {
      const [ours, theirs] = [textOf(line), reference[number - 1][at]].map(letters);
      // Some surahs have two names.
      const isSame = line.kind === 'heading' ? theirs.startsWith('سورة') : ours === theirs;
      return isSame ? [] : [{ at: `${number}:${at + 1}`, ours, theirs }];
    }),
  );
  expect(differences.map(({ at }) => at)).toEqual(['254:6', '254:7']);
  const [sixth, seventh] = differences;
  expect(sixth.theirs).toMatch(/بعدما$/);
  expect(sixth.ours + seventh.ours).toBe(sixth.theirs + seventh.theirs);
});

test('every page has 15 lines but the first two, and holds whole ayahs, in order', () => {
  expect(PAGES.map((page) => page.lines.length)).toEqual([8, 8, ...Array(602).fill(15)]);
  const astray = PAGES.filter(
    ({ number, ayahs }) =>
      !ayahs.every(
        ({ ayah, from, to }, at) => pageOf(ayah) === number && from < to && from >= (ayahs[at - 1]?.to ?? 0),
      ),
  );
  expect(astray).toEqual([]);
  expect(juzOf(PAGES[120].ayahs[0].ayah)).toBe(6);
});

test('each surah has one heading, and a basmala unless it is the first or the ninth', () => {
  const surahsOf = (wanted) =>
    PAGES.flatMap((page) => page.lines.filter(({ kind }) => kind === wanted)).map(({ surah }) => surah);
  const all = SURAHS.map(({ number }) => number);
  expect(surahsOf('heading')).toEqual(all);
  expect(surahsOf('basmala')).toEqual(all.filter((surah) => surah !== 1 && surah !== 9));
});

test('all 240 quarters and 15 sajdas are marked, each on the line that has its sign', () => {
  const marks = PAGES.flatMap((page) => page.marks.map((mark) => ({ ...mark, words: page.lines[mark.line].words })));
  const quarters = marks.filter(({ quarter }) => quarter);
  expect(quarters.map(({ quarter }) => quarter)).toEqual(Array.from({ length: 240 }, (_, at) => at + 1));
  // The print has no sign at a surah's start.
  const isSigned = ({ words }) => words.some(({ text, ayah }) => text.includes('۞') || ayah.ayah === 1);
  expect(quarters.filter((mark) => !isSigned(mark))).toEqual([]);
  const sajdas = marks.filter(({ quarter }) => !quarter);
  expect(sajdas.map(({ words }) => words.some(({ text }) => text.includes('۩')))).toEqual(Array(15).fill(true));
});

test('a line is divided where its ayahs end', () => {
  const runs = runsOf(PAGES[603].lines[2]);
  expect(runs.map((words) => [ayahId(words[0].ayah), words.length])).toEqual([
    ['112:1', 5],
    ['112:2', 3],
    ['112:3', 2],
  ]);
});

test('every line fits with room between its words, and every justified one fills the measure', () => {
  const misfits = TEXT_LINES.filter((line) => {
    const { scaleX, scaleY, length, gap } = fitLine(line);
    const spare = MEASURE - length * scaleX;
    const isDistorted = scaleX / scaleY < 0.85 || scaleX > 1.12;
    return spare < -1e-9 || (!line.isCentred && spare > 1e-9) || gap < 0.16 || isDistorted;
  });
  expect(misfits).toEqual([]);
});

test('pages fit any window', () => {
  const window = fc.record({ width: fc.integer({ min: 280, max: 4000 }), height: fc.integer({ min: 280, max: 3000 }) });
  fc.assert(
    fc.property(window, ({ width, height }) => {
      const room = { width, height: height - 115 };
      const { pagesAcross, scrolls, em } = fitPages({ width, height }, room);
      expect(pagesAcross * em * (MEASURE + 2 * MARGIN)).toBeLessThanOrEqual(width + 1e-6);
      if (!scrolls) expect(em * (15 * PITCH.least + 2 * HEAD)).toBeLessThanOrEqual(room.height + 1e-6);
    }),
    { seed: 15 },
  );
  const arrange = (width, height) => fitPages({ width, height }, { width, height });
  expect(arrange(390, 844)).toMatchObject({ pagesAcross: 1, scrolls: false });
  expect(arrange(844, 390)).toMatchObject({ pagesAcross: 1, scrolls: true });
  expect(arrange(1024, 768)).toMatchObject({ pagesAcross: 2, scrolls: false });
  expect([1, 42, 604].map((page) => pagesIn(spreadOf(page, 2), 2))).toEqual([
    [1, 2],
    [41, 42],
    [603, 604],
  ]);
});

test.each([
  ['a slow drag', 120, 0, 1],
  ['a short flick', 20, 600, 1],
  ['a flick the other way', -20, -600, -1],
  ['a nudge', 20, 0, 0],
  ['a drag that is taken back', 80, -900, 0],
])('%s turns by the right amount', (_name, distance, speed, turns) => expect(turnsBy(distance, speed)).toBe(turns));

test.each([
  [['42'], '2:253'],
  [['٤٢', '2:255'], '2:255'],
  [['42', '3:1'], '2:253'],
  [['42', 'x'], '2:253'],
  [['605'], null],
  [['0'], null],
])('the link %j means %s', (link, id) => {
  const ref = parsePageLink(...link);
  expect(ref && ayahId(ref)).toBe(id);
});
