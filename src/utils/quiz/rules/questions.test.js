import { createHash } from 'node:crypto';
import Database from 'better-sqlite3';
import { readReference, referenceTest } from '../../../../test/reference';
import { SURAHS } from '../../quran/rules/quran';
import { wordsOf } from '../../quran/rules/words';
import { readPlainText } from '../../quran/sql';
import { readLookAlikes } from '../../similar/sql';
import { quizStrings } from '../strings';
import { createExaminer, surahsNeededFor } from './questions';
import { drawItems, reviewItem } from './quiz';

const db = new Database('content/quran.db', { readonly: true });
const read = db.prepare("SELECT text FROM ayah WHERE encoding = 'kingFahd' AND surah = ? ORDER BY ayah").pluck();
const TEXTS = Object.fromEntries(SURAHS.map(({ number }) => [number, read.all(number)]));
const PAUSE_MARK = /[\u06d6-\u06dc]/;

function seeded(seed) {
  let state = createHash('sha1').update(String(seed)).digest().readInt32LE();
  return () => ((state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 0) / 2 ** 32;
}

/** The smallest screen shows least of a prompt, so its questions are the likeliest to have a second answer. */
const NO_ROOM = 0;
const asDatabase = (file) => ({ getAllAsync: (sql) => file.prepare(sql).all() });

/** Every question that each of the 114 surahs allows, from only the texts that the app would load. */
function askEverything(mode) {
  return SURAHS.flatMap(({ number: surah, ayahCount }) => {
    const random = seeded(surah);
    const texts = Object.fromEntries(surahsNeededFor(surah).map((needed) => [needed, TEXTS[needed]]));
    const items = drawItems({ surah, from: 1, to: ayahCount, mode }, Infinity, random);
    return items.map(createExaminer(texts, random, NO_ROOM));
  });
}

const FOUR_CHOICES = ['nextAyah', 'previousAyah', 'missingWord'];
const QUESTIONS = Object.fromEntries(FOUR_CHOICES.map((mode) => [mode, askEverything(mode)]));
let plainText;
beforeAll(async () => {
  plainText = await readPlainText(asDatabase(db));
  const lookAlikes = await readLookAlikes(asDatabase(new Database('content/study.db', { readonly: true })));
  const items = Object.entries(lookAlikes ?? {}).flatMap(([id, others]) => {
    const [surah, ayah] = id.split(':').map(Number);
    const twins = others.flatMap((other) => other.gaps.map((gap) => ({ ...other, gap })));
    return twins.map((twin) => ({ surah, ayah, mode: 'lookAlike', twin }));
  });
  QUESTIONS.lookAlike = items.map(createExaminer(TEXTS, seeded(1), NO_ROOM));
});

const idOf = ({ surah, ayah }) => `${surah}:${ayah}`;
const failing = (mode, isSound) => QUESTIONS[mode].filter((question) => !isSound(question)).map(idOf);
const find = (mode, id) => QUESTIONS[mode].find((question) => idOf(question) === id);

/** What a reader compares: the letters. It is written apart from the examiner's own keys. */
const letters = (text) => text.replace(/[^\u0621-\u063a\u0641-\u064a\u0671 ]/g, '');
const LETTERS = Object.fromEntries(Object.entries(TEXTS).map(([surah, ayahs]) => [surah, ayahs.map(letters)]));
const opens = (ayah, choice) => (choice.endsWith('…') ? ayah.startsWith(`${choice.slice(0, -2)} `) : ayah === choice);
const lettersOpen = (ayah, choice) =>
  choice.endsWith('…') ? ayah.startsWith(`${letters(choice)} `) : ayah === letters(choice);

/** The ayahs of the surah that could stand where the question points, judging by the neighbours that are shown. */
function fittingAyahs({ surah, ayah, mode, prompt }) {
  const all = LETTERS[surah];
  // Nothing comes before ayah 1, so there its number settles the matter.
  if (ayah === 1 && mode !== 'previousAyah') return [all[0]];
  const shown = prompt.map((one) => ({
    offset: one.ayah - ayah,
    text: letters(one.text) + (one.text.endsWith('…') ? ' ' : ''),
  }));
  const isAt = (other, text) => (text.endsWith(' ') ? other?.startsWith(text) : other === text);
  return all.filter((_, place) => shown.every(({ offset, text }) => isAt(all[place + offset], text)));
}

/** The choices that, with all that is shown around the gap, make an ayah that could stand there. */
function completing(question) {
  const { text, word, span, choices } = question;
  const [words, fitting] = [text.split(' '), fittingAyahs(question)];
  const filled = (choice) => [...words.slice(0, word - 1), choice, ...words.slice(word - 1 + span)].join(' ');
  return choices.filter((choice) => fitting.some((ayah) => lettersOpen(ayah, filled(choice))));
}

const shownOf = ({ prompt }) => prompt.map(({ ayah }) => ayah);

test.each([...FOUR_CHOICES, 'lookAlike'])('all that %s shows is the text of its ayah, or its opening', (mode) => {
  const isSound = ({ surah, ayah, text, prompt }) =>
    [{ ayah, text }, ...prompt].every((shown) => opens(TEXTS[surah][shown.ayah - 1], shown.text)) &&
    prompt.every((shown, at) => shown.ayah === ayah + at + (mode === 'previousAyah' ? 1 : -prompt.length));
  expect(failing(mode, isSound)).toEqual([]);
});

describe.each([
  ['nextAyah', 'first'],
  ['previousAyah', 'last'],
])('%s', (mode, spared) => {
  test(`every ayah but the ${spared} of its surah is asked`, () => {
    expect(new Set(QUESTIONS[mode].map(idOf)).size).toBe(6236 - 114);
  });

  test('exactly one of four choices is beside the prompt, wherever in the surah that prompt occurs', () => {
    const isSound = (question) => {
      const followers = fittingAyahs(question);
      const right = question.choices.filter((choice) => followers.some((ayah) => lettersOpen(ayah, choice)));
      return (
        new Set(question.choices.map(letters)).size === 4 &&
        // 56:96 repeats 56:74 and ends the surah, so only its number says which ayah is before it.
        new Set(followers).size === (idOf(question) === '56:95' && mode === 'previousAyah' ? 2 : 1) &&
        right.join() === question.choices[question.answer] &&
        opens(TEXTS[question.surah][question.ayah - 1], right[0])
      );
    };
    expect(failing(mode, isSound)).toEqual([]);
  });

  test("choices are an ayah's own first words, and only the five shortest surahs borrow", () => {
    const isFrom = (ayahs) => (choice) => ayahs.some((ayah) => opens(ayah, choice));
    const borrowers = QUESTIONS[mode].filter(({ surah, choices }) => !choices.every(isFrom(TEXTS[surah])));
    expect([...new Set(borrowers.map(({ surah }) => surah))]).toEqual([103, 106, 108, 110, 112]);
    for (const { surah, choices } of borrowers) {
      expect(choices.every(isFrom([surah - 1, surah, surah + 1].flatMap((near) => TEXTS[near])))).toBe(true);
    }
  });
});

test('a refrain comes with the ayah beyond it, and another prompt comes alone', () => {
  expect(['55:17', '55:16'].map((id) => shownOf(find('nextAyah', id)))).toEqual([[15, 16], [15]]);
  expect(['55:15', '55:16'].map((id) => shownOf(find('previousAyah', id)))).toEqual([[16, 17], [17]]);
});

test('the ayah before 56:74 is never offered as wrong before 56:96, which has the same words', () => {
  const offered = Array.from({ length: 50 }, (_, seed) =>
    createExaminer(TEXTS, seeded(seed))({ surah: 56, ayah: 95, mode: 'previousAyah' }).origins.map(idOf),
  );
  expect(offered.flat()).not.toContain('56:73');
});

test('a long prompt is cut, but not to words that open another ayah', () => {
  const { prompt } = find('previousAyah', '2:281');
  expect(prompt.map(({ text }) => text.endsWith('…'))).toEqual([true]);
  expect(LETTERS[2].filter((ayah) => lettersOpen(ayah, prompt[0].text))).toHaveLength(1);
});

describe('the missing word', () => {
  test('every ayah is asked, the 28 of one word among them', () => {
    expect(new Set(QUESTIONS.missingWord.map(idOf)).size).toBe(6236);
    expect(QUESTIONS.missingWord.filter(({ surah, ayah }) => !TEXTS[surah][ayah - 1].includes(' '))).toHaveLength(28);
    expect(find('missingWord', '55:64')).toMatchObject({ word: 1, prompt: [{ ayah: 63 }] });
  });

  test('exactly one of four words of the surah completes the prompt', () => {
    const vocabulary = Object.values(TEXTS).map((ayahs) => new Set(ayahs.join(' ').split(' ')));
    const isSound = (question) => {
      const { surah, ayah, word, choices, answer } = question;
      const words = TEXTS[surah][ayah - 1].split(' ');
      const right = completing(question);
      return (
        new Set(choices.map(letters)).size === 4 &&
        choices.every((choice) => vocabulary[surah - 1].has(choice)) &&
        right.join() === choices[answer] &&
        right[0] === words[word - 1]
      );
    };
    expect(failing('missingWord', isSound)).toEqual([]);
  });

  test('a slip on any word of the shortest surahs, or of an ayah with signs or joined words, has one answer of four', () => {
    const ask = createExaminer(TEXTS, seeded(1), NO_ROOM);
    const short = SURAHS.filter(({ ayahCount }) => ayahCount < 12).flatMap(({ number: surah }) =>
      TEXTS[surah].map((_, at) => [surah, at + 1]),
    );
    for (const [surah, ayah] of [...short, [3, 53], [4, 91], [18, 17], [53, 62], [63, 10]]) {
      wordsOf(TEXTS[surah][ayah - 1]).forEach((printed, at) => {
        const question = ask(reviewItem({ surah, ayah, word: at + 1 }));
        expect(new Set(question.choices.map(letters)).size).toBe(4);
        expect(completing(question)).toEqual([question.choices[question.answer]]);
        expect(question.choices[question.answer]).toContain(printed);
      });
    }
  });

  test('a slip on a word with a pause mark is not given away by it', () => {
    const { choices } = createExaminer(TEXTS, seeded(1))(reviewItem({ surah: 2, ayah: 255, word: 7 }));
    expect(choices.filter((choice) => PAUSE_MARK.test(choice))).toHaveLength(4);
  });

  test('what follows the gap is cut only where it would not fit', () => {
    const item = reviewItem({ surah: 2, ayah: 282, word: 5 });
    expect(createExaminer(TEXTS, seeded(1), 100)(item).text.split(' ').length).toBeLessThan(20);
    expect(createExaminer(TEXTS, seeded(1), 2000)(item).text).toBe(TEXTS[2][281]);
  });

  test('no choice carries a pause mark, except where every word of the ayah has a sign', () => {
    expect(failing('missingWord', ({ choices }) => !PAUSE_MARK.test(choices.join()))).toEqual(['53:62']);
  });

  test('two ayahs that differ in the missing word are told apart by the ayah before', () => {
    const ask = createExaminer(TEXTS, seeded(1));
    expect([1, 3].map((word) => shownOf(ask(reviewItem({ surah: 94, ayah: 6, word }))))).toEqual([[5], []]);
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

describe('look-alikes', () => {
  referenceTest('exactly one of two wordings completes the prompt, and the other is no spelling of it', () => {
    const everyday = ({ choices, origins }, place) =>
      plainText(origins[place], origins[place].from, origins[place].from + choices[place].split(' ').length)
        .replace(/[أإآ]/g, 'ا')
        .replaceAll(' ', '');
    const isSound = (question) =>
      question.choices.length === 2 &&
      completing(question).join() === question.choices[question.answer] &&
      everyday(question, 0) !== everyday(question, 1);
    expect(new Set(QUESTIONS.lookAlike.map(idOf)).size).toBeGreaterThan(900);
    expect(failing('lookAlike', isSound)).toEqual([]);
  });

  referenceTest('words that change places are asked together', () => {
    const { choices, answer } = find('lookAlike', '2:48');
    expect(choices[answer]).toBe(TEXTS[2][47].split(' ').slice(11, 16).join(' '));
    expect(choices[1 - answer]).toBe(TEXTS[2][122].split(' ').slice(11, 15).join(' '));
  });
});

test("a slip on a surah's whole first ayah is asked from the second", () => {
  const question = createExaminer(TEXTS, seeded(1))(reviewItem({ surah: 108, ayah: 1, word: 0 }));
  expect([shownOf(question), question.choices[question.answer]]).toEqual([[2], TEXTS[108][0]]);
});

describe.each([...FOUR_CHOICES, 'lookAlike'])('hearing the choices of %s', (mode) => {
  const speak = ({ choices, origins }) =>
    choices.map((text, place) => quizStrings('arabic').spokenChoice(text, origins[place], plainText));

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
      return (
        new Set(spoken).size === spoken.length && spoken.every(saysCut) && /^[ء-ي ،]+$/.test(spoken[question.answer])
      );
    };
    expect(failing(mode, isSound)).toEqual([]);
  });
});

describe.each(FOUR_CHOICES)('guessing in %s, where chance scores 25%%', (mode) => {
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
