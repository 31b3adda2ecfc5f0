import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { pageAt } from '../../quran/rules/page';
import { ayahId, PAGE_STARTS } from '../../quran/rules/quran';
import { wordsOf } from '../../quran/rules/words';
import { readMushaf, readPlainText } from '../../quran/sql';
import { marksIn, marksOn } from './marks';
import { portionOf } from './portion';
import { hideAll, isHidden, revealAyah, revealThrough, revealWord, shownIn, stepBack, toggleAyah } from './reveal';
import { spokenWords } from './spokenWords';

const file = new Database('content/quran.db', { readonly: true });
const db = { getAllAsync: async (sql, values) => file.prepare(sql).all(...values) };
let pages;
beforeAll(async () => {
  const mushaf = await readMushaf(db);
  pages = PAGE_STARTS.map((_, at) => pageAt(mushaf, at + 1));
});

test('any steps show a beginning of the portion, each as much as it says, and going back undoes them one by one', () => {
  const steps = fc.array(fc.oneof(fc.constantFrom('word', 'ayah', 'back'), fc.nat(60)), { maxLength: 40 });
  const property = fc.property(fc.nat(603), fc.nat(1), steps, (at, least, chosen) => {
    const { words } = portionOf(pages[at], {});
    let reveal = hideAll(least);
    // The model: how far along the words each step has come.
    const reached = [0];
    for (const step of chosen) {
      const isShown = ({ index }, place) => index < least || place < reached.at(-1);
      const next = words.findIndex((word, place) => !isShown(word, place));
      if (step === 'back') {
        reveal = stepBack(reveal);
        if (reached.length > 1) reached.pop();
      } else if (step === 'word') {
        reveal = revealWord(reveal, words);
        if (next >= 0) reached.push(next + 1);
      } else if (step === 'ayah') {
        reveal = revealAyah(reveal, words);
        if (next >= 0) reached.push(words.findLastIndex(({ ayah }) => ayah === words[next].ayah) + 1);
      } else {
        reveal = revealThrough(reveal, words, words[step]);
        if (words[step] && !isShown(words[step], step)) reached.push(step + 1);
      }
      expect(words.map((word) => !isHidden(reveal, word))).toEqual(words.map(isShown));
      expect(reveal.last).toBe(words[reached.at(-1) - 1]);
    }
  });
  fc.assert(property, { seed: 18, numRuns: 100 });
});

test('a step back keeps the first words as they are now, and an ayah toggles alone', () => {
  const { words, ayahs } = portionOf(pages[2], {});
  expect(shownIn(stepBack({ ...revealAyah(hideAll(), words), least: 1 }), ayahs[0])).toBe(1);
  const opened = toggleAyah(hideAll(), ayahs[1]);
  expect(ayahs.slice(0, 3).map((ayah) => shownIn(opened, ayah))).toEqual([0, Infinity, 0]);
  expect(shownIn(toggleAyah(opened, ayahs[1]), ayahs[1])).toBe(0);
});

test.each([
  [{}, '2:6', '2:16', false],
  [{ from: '2:8', to: '٢:١٠' }, '2:8', '2:10', false],
  [{ from: '2:8' }, '2:8', '2:16', false],
  [{ from: '1:1', to: '2:7' }, '2:6', '2:7', false],
  [{ from: '2:15', to: '2:20' }, '2:15', '2:16', true],
  [{ from: '2:10', to: '2:8' }, '2:6', '2:16', false],
  [{ from: '9:1', to: '9:5' }, '2:6', '2:16', false],
  [{ from: 'x', to: '2:999' }, '2:6', '2:16', false],
  [{ from: '2', to: '2:' }, '2:6', '2:16', false],
])('of page 3, %j means %s to %s', (link, from, to, runsOn) => {
  const portion = portionOf(pages[2], link);
  expect([ayahId(portion.range.from), ayahId(portion.range.to), portion.runsOn]).toEqual([from, to, runsOn]);
  expect(portion.ayahs.length + portion.others.length).toBe(11);
});

test('every word of every page is spoken alone, and together they are its ayah in the everyday spelling', async () => {
  const plainText = await readPlainText(db);
  const wrong = pages
    .flatMap(({ ayahs }) => ayahs)
    .filter((one) => {
      const words = spokenWords(one, plainText);
      return words.length !== wordsOf(one.text).length || words.includes('') || words.join(' ') !== plainText(one.ayah);
    });
  expect(wrong).toEqual([]);
});

test('marks go on their words, and a tap outranks what is stored', () => {
  const slip = (ayah, word, isToday) => ({ surah: 2, ayah, word, isToday });
  const slips = [slip(6, 0, true), slip(6, 1, false), slip(7, 2, true), slip(7, 3, true), slip(7, 4, false)];
  const marks = marksOn(pages[2], slips, { '2:7:2': false, '2:7:3': true }, [{ surah: 2, ayah: 6 }]);
  expect(marks).toEqual({
    '2:6:0': ['wrongAnswer', 'earlierSlip'],
    '2:6:11': ['lookAlike'],
    '2:7:1': ['slip'],
    '2:7:3': ['slip'],
  });
  expect(marksIn(marks, { surah: 2, ayah: 7 })).toEqual(['slip']);
});
