import { createHash } from 'node:crypto';
import Database from 'better-sqlite3';
import * as fc from 'fast-check';
import { readReference, referenceTest } from '../../../../test/reference';
import { SURAHS } from '../../quran/rules/quran';
import { readPlainText } from '../../quran/sql';
import { quizStrings } from '../strings';
import { createExaminer, surahsNeededFor } from './questions';
import { drawItems, rangeProblem, WHOLE_AYAH } from './quiz';

const db = new Database('content/quran.db', { readonly: true });
const read = db.prepare("SELECT text FROM ayah WHERE encoding = 'kingFahd' AND surah = ? ORDER BY ayah").pluck();
const TEXTS = Object.fromEntries(SURAHS.map(({ number }) => [number, read.all(number)]));
const PAUSE_MARK = /[\u06d6-\u06dc]/;

function seeded(seed) {
  let state = createHash('sha1').update(String(seed)).digest().readInt32LE();
  return () => ((state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 0) / 2 ** 32;
}

/** Every question that each of the 114 surahs allows, from only the texts that the app would load. */
function askEverything(mode) {
  return SURAHS.flatMap(({ number: surah, ayahCount }) => {
    const random = seeded(surah);
    const texts = Object.fromEntries(surahsNeededFor(surah).map((needed) => [needed, TEXTS[needed]]));
    return drawItems({ surah, from: 1, to: ayahCount, mode }, Infinity, random).map(createExaminer(texts, random));
  });
}

const QUESTIONS = { nextAyah: askEverything('nextAyah'), missingWord: askEverything('missingWord') };
const idOf = ({ surah, ayah }) => `${surah}:${ayah}`;
const failing = (mode, isSound) => QUESTIONS[mode].filter((question) => !isSound(question)).map(idOf);
const find = (mode, id) => QUESTIONS[mode].find((question) => idOf(question) === id);

/** What a reader compares: the letters. It is written apart from the examiner's own keys. */
const letters = (text) => text.replace(/[^\u0621-\u063a\u0641-\u064a\u0671 ]/g, '');
const LETTERS = Object.fromEntries(Object.entries(TEXTS).map(([surah, ayahs]) => [surah, ayahs.map(letters)]));
const opens = (ayah, choice) => (choice.endsWith('…') ? ayah.startsWith(`${choice.slice(0, -2)} `) : ayah === choice);
const lettersOpen = (ayah, choice) =>
  choice.endsWith('…') ? ayah.startsWith(`${letters(choice)} `) : ayah === letters(choice);

/** The ayahs of the surah that could stand where the question points, judging by the ayahs shown before it. */
function fittingAyahs({ surah, ayah, shownFrom }) {
  const all = LETTERS[surah];
  const shown = all.slice(shownFrom - 1, ayah - 1);
  // Nothing comes before ayah 1, so there its number settles the matter.
  if (ayah === 1) return [all[0]];
  return all.filter((_, place) => shown.every((text, offset) => all[place - shown.length + offset] === text));
}

describe('the next ayah', () => {
  test('every ayah but the first of its surah is asked', () => {
    expect(new Set(QUESTIONS.nextAyah.map(idOf)).size).toBe(6236 - 114);
  });

  test('exactly one of four choices follows the prompt, wherever in the surah that prompt occurs', () => {
    const isSound = (question) => {
      const followers = fittingAyahs(question);
      const right = question.choices.filter((choice) => followers.some((ayah) => lettersOpen(ayah, choice)));
      return (
        new Set(question.choices.map(letters)).size === 4 &&
        new Set(followers).size === 1 &&
        right.join() === question.choices[question.answer] &&
        opens(TEXTS[question.surah][question.ayah - 1], right[0])
      );
    };
    expect(failing('nextAyah', isSound)).toEqual([]);
  });

  test("choices are an ayah's own first words, and only the five shortest surahs borrow", () => {
    const isFrom = (ayahs) => (choice) => ayahs.some((ayah) => opens(ayah, choice));
    const borrowers = QUESTIONS.nextAyah.filter(({ surah, choices }) => !choices.every(isFrom(TEXTS[surah])));
    expect([...new Set(borrowers.map(({ surah }) => surah))]).toEqual([103, 106, 108, 110, 112]);
    for (const { surah, choices } of borrowers) {
      expect(choices.every(isFrom([surah - 1, surah, surah + 1].flatMap((near) => TEXTS[near])))).toBe(true);
    }
  });

  test('a refrain comes with the ayah before it, and another prompt comes alone', () => {
    expect(find('nextAyah', '55:17').shownFrom).toBe(15);
    expect(find('nextAyah', '55:16').shownFrom).toBe(15);
  });
});

describe('the missing word', () => {
  test('every ayah is asked, the 28 of one word among them', () => {
    expect(new Set(QUESTIONS.missingWord.map(idOf)).size).toBe(6236);
    expect(QUESTIONS.missingWord.filter(({ surah, ayah }) => !TEXTS[surah][ayah - 1].includes(' '))).toHaveLength(28);
    expect(find('missingWord', '55:64')).toMatchObject({ word: 1, shownFrom: 63 });
  });

  test('exactly one of four words of the surah completes the prompt', () => {
    const vocabulary = Object.values(TEXTS).map((ayahs) => new Set(ayahs.join(' ').split(' ')));
    const isSound = (question) => {
      const { surah, ayah, word, choices, answer } = question;
      const words = TEXTS[surah][ayah - 1].split(' ');
      const fitting = fittingAyahs(question);
      const right = choices.filter((choice) => fitting.includes(letters(words.with(word - 1, choice).join(' '))));
      return (
        new Set(choices.map(letters)).size === 4 &&
        choices.every((choice) => vocabulary[surah - 1].has(choice)) &&
        right.join() === choices[answer] &&
        right[0] === words[word - 1]
      );
    };
    expect(failing('missingWord', isSound)).toEqual([]);
  });

  test('in the shortest surahs, whichever word goes missing has three others beside it', () => {
    const ask = createExaminer(TEXTS, seeded(1));
    for (const { number: surah } of SURAHS.filter(({ ayahCount }) => ayahCount < 12)) {
      TEXTS[surah].forEach((text, index) =>
        text.split(' ').forEach((_, place) => {
          expect(new Set(ask({ surah, ayah: index + 1, word: place + 1 }).choices).size).toBe(4);
        }),
      );
    }
  });

  test('no choice carries a pause mark', () => {
    expect(failing('missingWord', ({ choices }) => !PAUSE_MARK.test(choices.join()))).toEqual([]);
  });

  test('two ayahs that differ in the missing word are told apart by the ayah before', () => {
    const ask = createExaminer(TEXTS, seeded(1));
    expect(ask({ surah: 94, ayah: 6, word: 1 })).toMatchObject({ word: 1, shownFrom: 5 });
    expect(ask({ surah: 94, ayah: 6, word: 3 })).toMatchObject({ word: 3, shownFrom: 6 });
  });

  referenceTest("no two choices are one word in Tanzil's everyday spelling", () => {
    const everyday = new Map();
    for (const [, surah, ayah, text] of readReference('tanzil-simple-clean.txt').matchAll(/^(\d+)\|(\d+)\|(.*)$/gm)) {
      const [printed, plain] = [TEXTS[surah][ayah - 1].split(' '), text.match(/[ء-ي]+/g)];
      if (printed.length === plain.length) printed.forEach((word, place) => everyday.set(word, plain[place]));
    }
    expect(everyday.size).toBeGreaterThan(15_000);
    const spell = (word) => everyday.get(word) ?? word;
    expect(failing('missingWord', ({ choices }) => new Set(choices.map(spell)).size === 4)).toEqual([]);
  });
});

describe.each(['nextAyah', 'missingWord'])('hearing the choices of %s', (mode) => {
  let speak;
  beforeAll(async () => {
    const plainText = await readPlainText({ getAllAsync: (sql) => db.prepare(sql).all() });
    speak = ({ choices, origins }) =>
      choices.map((text, place) => quizStrings('arabic').spokenChoice(text, origins[place], plainText));
  });

  test('each is printed where its origin says', () => {
    const isAt = (choice, { surah, ayah, from }) =>
      `${TEXTS[surah][ayah - 1].split(' ').slice(from).join(' ')} `.startsWith(`${choice.replace('\u00a0…', '')} `);
    expect(
      failing(mode, ({ choices, origins }) => choices.every((choice, place) => isAt(choice, origins[place]))),
    ).toEqual([]);
  });

  test('no two sound alike, and one that was cut says so', () => {
    const isSound = (question) => {
      const spoken = speak(question);
      const saysCut = (words, place) => words.endsWith('إلى آخر الآية') === question.choices[place].endsWith('…');
      return new Set(spoken).size === 4 && spoken.every(saysCut) && /^[ء-ي ،]+$/.test(spoken[question.answer]);
    };
    expect(failing(mode, isSound)).toEqual([]);
  });
});

describe.each(['nextAyah', 'missingWord'])('guessing in %s, where chance scores 25%%', (mode) => {
  const random = seeded(mode);
  /** The score of a guesser who sorts the choices by a feature, with ties at random, and takes one rank. */
  function scoresByRank(feature) {
    const hits = [0, 0, 0, 0];
    for (const { choices, answer } of QUESTIONS[mode]) {
      const values = choices.map((choice, place) => feature(choice, place, choices) + random() / 2);
      hits[values.filter((value) => value < values[answer]).length] += 1;
    }
    return hits.map((count) => count / QUESTIONS[mode].length);
  }
  const isMarked = (choice) => PAUSE_MARK.test(choice);

  test.each([
    ['place', 0.27, (_, place) => place],
    ['letters', 0.31, (choice) => letters(choice).length],
    ['characters', 0.31, (choice) => choice.length],
    ['words', 0.31, (choice) => choice.split(' ').length],
    ['a cut', 0.27, (choice) => Number(choice.endsWith('…'))],
    ['a pause mark', 0.27, (choice) => Number(isMarked(choice))],
    [
      'being the odd one out in pause marks',
      0.27,
      (one, _, all) => all.filter((c) => isMarked(c) === isMarked(one)).length,
    ],
  ])('by %s scores under %d', (_, limit, feature) => {
    expect(Math.max(...scoresByRank(feature))).toBeLessThan(limit);
  });

  test('wrong choices start like the answer far more often than those of another question on the surah do', () => {
    const start = (text) => letters(text).slice(0, 3);
    const countAlike = (shift) =>
      QUESTIONS[mode].filter(({ choices, answer }, index, all) => {
        const other = all.at(index - shift);
        return other.choices.some(
          (choice, place) => place !== other.answer && start(choice) === start(choices[answer]),
        );
      }).length;
    expect(countAlike(0)).toBeGreaterThan(2 * countAlike(5));
  });
});

test('a test asks distinct ayahs of its range in order, as many as wanted or as the range allows', () => {
  const ayah = fc.integer({ min: 1, max: 40 });
  const mode = fc.constantFrom('nextAyah', 'missingWord');
  fc.assert(
    fc.property(ayah, ayah, mode, fc.integer({ min: 5, max: 30 }), fc.nat(), (from, to, mode, count, seed) => {
      const scope = { surah: 2, from, to, mode };
      const first = mode === 'nextAyah' ? from + 1 : from;
      expect(rangeProblem(scope)).toBe(from > to ? 'reversed' : first > to ? 'tooShort' : null);
      if (first > to) return;
      const items = drawItems(scope, count, seeded(seed));
      expect(items).toHaveLength(Math.min(count, to - first + 1));
      items.forEach((item, index) => {
        expect(item.ayah).toBeGreaterThan(items[index - 1]?.ayah ?? first - 1);
        expect(item.ayah).toBeLessThanOrEqual(to);
        expect(item.word).toBe(mode === 'nextAyah' ? WHOLE_AYAH : null);
      });
    }),
    { examples: [[3, 3, 'nextAyah', 5, 0]] },
  );
});
