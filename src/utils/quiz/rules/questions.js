import { openingWords } from '../../core/rules/arabic.js';
import { getSurah } from '../../quran/rules/quran.js';
import { shuffled, WHOLE_AYAH } from './quiz.js';

/** @typedef {import('./quiz.js').Item} Item */
/** @typedef {import('../../quran/rules/quran.js').AyahRef & { from: number }} Origin Where a choice is printed. `from` counts words from 0. */
/** @typedef {{ text: string, key: string, origin: Origin }} Choice */
/** @typedef {{ ayahs: string[], keys: string[], keyWords: string[][] }} Source A surah as printed, and as compared. */
/** @typedef {Source & { surah: number }} NumberedSource */
/**
 * The prompt runs from ayah `shownFrom` up to the one asked. `answer` is a place in `choices` and `origins`.
 * @typedef {import('./quiz.js').Asked & { shownFrom: number, choices: string[], origins: Origin[], answer: number }} Question
 */

const DISTRACTORS = 3;
const SHORTEST_WORTHY_WORD = 3;

/** What `openingWords` puts where it has cut an ayah. */
export const CUT = '\u00a0…';

/** @param {string} choice */
export const isCut = (choice) => choice.endsWith(CUT);

/** Pause marks, the hizb and sajda signs, and the space of two words that are printed as one. */
const SIGNS = /[\u06d6-\u06dc\u06de\u06e4\u06e9\u00a0]/;

/**
 * Two spellings of one word, such as رحمت and رحمة, get one key, so that they are never both offered.
 * @param {string} text
 */
const keyOf = (text) =>
  text
    .replace(/[^\u0628-\u063a\u0641-\u064a ]+/g, '')
    .replace(/[يى]+(?= |$)/g, '')
    .replace(/ة/g, 'ت');

/** @param {string} text Marks take no room on the line. */
const widthOf = (text) => text.replace(/[\u064b-\u0670\u06d6-\u06ed]+/g, '').length;

/** @type {(a: string, b: string) => number} */
function sharedStart(a, b) {
  let count = 0;
  while (count < a.length && a[count] === b[count]) count += 1;
  return count;
}

/** @type {(a: string, b: string) => number} */
function sharedEnd(a, b) {
  let count = 0;
  while (count < a.length && a[a.length - 1 - count] === b[b.length - 1 - count]) count += 1;
  return count;
}

/**
 * The surahs whose text a question on this one needs. The shortest cannot supply a prompt and four choices.
 * @param {number} surah
 */
export const surahsNeededFor = (surah) =>
  getSurah(surah).ayahCount < DISTRACTORS + 2 ? [surah, surah - 1, surah + 1] : [surah];

/**
 * Takes the candidates most like the answer. How many of them are shorter than the answer is left to chance, so that
 * the answer is about as often the longest or the shortest choice as it is in the middle.
 * @template {{ likeness: number }} Candidate
 * @param {Candidate[]} candidates
 * @param {(candidate: Candidate) => Choice | null} toChoice Costly, so it is asked only until there are enough.
 * @param {number} count
 * @param {string} answer
 * @param {() => number} random
 */
function pickLikest(candidates, toChoice, count, answer, random) {
  const shorter = Math.floor(random() * (count + 1));
  const room = { shorter, longer: count - shorter };
  const width = widthOf(answer) + random();
  /** @type {Map<string, Choice>[]} */
  const [picked, spare] = [new Map(), new Map()];
  for (const candidate of [...candidates].sort((a, b) => b.likeness - a.likeness)) {
    if (picked.size === count) break;
    const choice = toChoice(candidate);
    if (!choice || picked.has(choice.key) || spare.has(choice.key)) continue;
    const side = widthOf(choice.text) + random() < width ? 'shorter' : 'longer';
    (room[side] > 0 ? picked : spare).set(choice.key, choice);
    room[side] -= 1;
  }
  return [...picked.values(), ...spare.values()].slice(0, count);
}

/**
 * How many ayahs before the one asked must be shown, until none of its rivals fits as well.
 * @param {string[]} keys
 * @param {number} index
 * @param {number[]} rivals Other places in the surah, with another answer.
 * @param {number} least
 */
function contextDepth(keys, index, rivals, least) {
  let depth = 0;
  let fitting = rivals;
  while (depth < index && (depth < least || fitting.length > 0)) {
    depth += 1;
    fitting = fitting.filter((rival) => keys[rival - depth] === keys[index - depth]);
  }
  return depth;
}

/**
 * Choices are the openings of ayahs, all cut to about a line.
 * @param {NumberedSource[]} sources The surah, then any that it borrows from.
 * @param {number} index
 * @param {() => number} random
 */
function askAyah([own, ...neighbours], index, random) {
  const answer = openingWords(own.ayahs[index]);
  const answerKey = keyOf(answer);
  const [prompt, whole] = own.keys.slice(index - 1);
  /** @param {NumberedSource} source */
  const candidatesIn = ({ surah, ayahs, keys }) =>
    keys.flatMap((key, place) => {
      if (key === prompt) return [];
      // People confuse an ayah with one that starts alike, follows a similar ending, or lies close by.
      const alike = sharedStart(key, answerKey) + sharedEnd(keys[place - 1] ?? '', prompt);
      const likeness = Math.sqrt(alike) + 2 / (1 + Math.abs(place - index)) + random();
      return { surah, place, ayah: ayahs[place], likeness };
    });
  /** @param {{ surah: number, place: number, ayah: string }} candidate */
  function toChoice({ surah, place, ayah }) {
    const text = openingWords(ayah);
    const key = keyOf(text);
    // An opening that the right ayah shares would be right too.
    if (`${whole} `.startsWith(`${key} `) || key.startsWith(`${answerKey} `)) return null;
    return { text, key, origin: { surah, ayah: place + 1, from: 0 } };
  }
  const distractors = pickLikest(candidatesIn(own), toChoice, DISTRACTORS, answer, random);
  const missing = DISTRACTORS - distractors.length;
  const borrowed = pickLikest(neighbours.flatMap(candidatesIn), toChoice, missing, answer, random);
  const rivals = own.keys.flatMap((key, place) => (key === whole ? [] : place));
  const depth = contextDepth(own.keys, index, rivals, 1);
  return { word: WHOLE_AYAH, depth, answer, distractors: [...distractors, ...borrowed] };
}

/**
 * A word with a sign is neither asked nor offered: the sign would give it away, and removing it would alter the text.
 * @param {string[]} words
 * @param {string[]} wordKeys
 * @param {() => number} random
 */
function chooseGap(words, wordKeys, random) {
  const plain = shuffled([...words.keys()], random).filter((place) => !SIGNS.test(words[place]));
  /** @param {string} key */
  const isWorthy = (key) => key.length >= SHORTEST_WORTHY_WORD && wordKeys.indexOf(key) === wordKeys.lastIndexOf(key);
  // Each word of 53:62 has a sign of sajda.
  return plain.find((place) => isWorthy(wordKeys[place])) ?? plain[0] ?? 0;
}

/**
 * @param {NumberedSource} source
 * @param {number} index
 * @param {number | null} word
 * @param {() => number} random
 */
function askWord({ surah, ayahs, keys, keyWords }, index, word, random) {
  const words = ayahs[index].split(' ');
  const wordKeys = keyWords[index];
  const gap = word !== null && word <= words.length ? word - 1 : chooseGap(words, wordKeys, random);
  const answerKey = wordKeys[gap];
  const shown = new Set(wordKeys);
  /** @type {Map<string, { key: string, likeness: number, place: number, at: number }>} */
  const candidates = new Map();
  /** @type {number[]} */
  const rivals = [];
  keyWords.forEach((others, place) => {
    if (others.length === words.length && others.every((key, at) => (key === wordKeys[at]) === (at !== gap))) {
      rivals.push(place);
    }
    others.forEach((key, at) => {
      // People confuse a word with one that looks alike, or that elsewhere has the same neighbours.
      const neighbours = Number(others[at - 1] === wordKeys[gap - 1]) + Number(others[at + 1] === wordKeys[gap + 1]);
      const known = candidates.get(key);
      if (key === answerKey || (known && neighbours === 0)) return;
      const alike = (sharedStart(key, answerKey) + sharedEnd(key, answerKey)) / Math.max(key.length, answerKey.length);
      const likeness = 4 * alike + neighbours - (shown.has(key) ? 4 : 0) + random();
      if (!known || likeness > known.likeness) candidates.set(key, { key, likeness, place, at });
    });
  });
  /** @param {{ key: string, place: number, at: number }} candidate */
  function toChoice({ key, place, at }) {
    const text = ayahs[place].split(' ')[at];
    return SIGNS.test(text) ? null : { text, key, origin: { surah, ayah: place + 1, from: at } };
  }
  const distractors = pickLikest([...candidates.values()], toChoice, DISTRACTORS, words[gap], random);
  const depth = contextDepth(keys, index, rivals, words.length === 1 ? 1 : 0);
  return { word: gap + 1, depth, answer: words[gap], distractors };
}

/** @type {WeakMap<string[], Source>} */
const prepared = new WeakMap();

/**
 * Prepares a surah for questions, once.
 * @param {string[]} ayahs
 */
function prepareSurah(ayahs) {
  let source = prepared.get(ayahs);
  if (!source) {
    const keys = ayahs.map(keyOf);
    source = { ayahs, keys, keyWords: keys.map((key) => key.split(' ')) };
    prepared.set(ayahs, source);
  }
  return source;
}

/**
 * Returns a function that makes the question for an item.
 * @param {Record<number, string[]>} texts The ayahs of each surah that `surahsNeededFor` names.
 * @param {() => number} random
 * @returns {(item: Item) => Question}
 */
export function createExaminer(texts, random) {
  /** @param {number} surah */
  const sourceOf = (surah) => ({ ...prepareSurah(texts[surah]), surah });
  return ({ surah, ayah, word }) => {
    const asked =
      word === WHOLE_AYAH
        ? askAyah(surahsNeededFor(surah).map(sourceOf), ayah - 1, random)
        : askWord(sourceOf(surah), ayah - 1, word, random);
    const right = { text: asked.answer, origin: { surah, ayah, from: Math.max(asked.word - 1, 0) } };
    const offered = shuffled([right, ...asked.distractors], random);
    return {
      surah,
      ayah,
      word: asked.word,
      shownFrom: ayah - asked.depth,
      choices: offered.map(({ text }) => text),
      origins: offered.map(({ origin }) => origin),
      answer: offered.indexOf(right),
    };
  };
}
