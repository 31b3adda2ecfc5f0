import { openingWords } from '../../core/rules/arabic.js';
import { toSpacedWord, WHOLE_AYAH } from '../../hifz/rules/slips.js';
import { getSurah } from '../../quran/rules/quran.js';
import { shuffled } from './quiz.js';

/** @typedef {import('./quiz.js').Item} Item */
/** @typedef {import('../../quran/rules/quran.js').AyahRef & { from: number }} Origin Where a choice is printed. `from` counts words from 0. */
/** @typedef {{ text: string, key: string, origin: Origin }} Choice */
/** @typedef {{ ayahs: string[], keys: string[], keyWords: string[][] }} Source A surah as printed, and as compared. */
/** @typedef {Source & { surah: number }} NumberedSource */
/**
 * `prompt` holds the neighbours that are shown, and `text` the ayah that is asked, with a gap of `span` words from
 * `word` on. A long one of either is cut. `answer` is a place in `choices` and `origins`.
 * @typedef {import('./quiz.js').Asked & {
 *   mode: Item['mode'], prompt: { ayah: number, text: string }[], text: string, span: number,
 *   choices: string[], origins: Origin[], answer: number,
 * }} Question
 */
/** @typedef {Pick<Question, 'word' | 'span' | 'text' | 'prompt'> & { answer: string, distractors: Omit<Choice, 'key'>[] }} Draft */

const DISTRACTORS = 3;
const SHORTEST_WORTHY_WORD = 3;
/** In characters: about three words, and more than the longest one. */
const LEAST_ROOM = 32;

/** What `openingWords` puts where it has cut an ayah. */
export const CUT = '\u00a0…';

/** @param {string} choice */
export const isCut = (choice) => choice.endsWith(CUT);

/** @param {string} text */
export const withoutCut = (text) => text.replace(CUT, '');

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

/** @type {(whole: string, key: string, isOpening: boolean) => boolean} Whether an ayah could be the text of a key. */
const fits = (whole, key, isOpening) => whole === key || (isOpening && whole.startsWith(`${key} `));

/** @type {(ayah: string, others: string[], room: number) => string} An opening, made longer while it opens another ayah's key too. */
function distinctOpening(ayah, others, room) {
  const text = openingWords(ayah, room);
  if (!isCut(text)) return text;
  const [key, whole] = [keyOf(text), keyOf(ayah)];
  const isShared = others.some((other) => other !== whole && fits(other, key, true));
  return isShared ? distinctOpening(ayah, others, room + LEAST_ROOM / 2) : text;
}

/**
 * The ayahs on one side of the one asked that must be shown, until none of its rivals fits as well. `fitting` holds
 * those that still do where the surah runs out.
 * @param {Source} source
 * @param {number} index
 * @param {number[]} rivals Other places in the surah, with another answer.
 * @param {{ least: number, side?: number, room?: number }} shown They come before it, unless `side` is 1.
 */
function promptFor({ ayahs, keys }, index, rivals, { least, side = -1, room = Infinity }) {
  /** @type {Question['prompt']} */
  const prompt = [];
  let fitting = rivals;
  for (let step = side; ayahs[index + step] && (prompt.length < least || fitting.length > 0); step += side) {
    const text = distinctOpening(ayahs[index + step], keys, room);
    const key = keyOf(text);
    prompt.push({ ayah: index + step + 1, text });
    fitting = fitting.filter((rival) => fits(keys[rival + step] ?? '', key, isCut(text)));
  }
  return { prompt: side < 0 ? prompt.reverse() : prompt, fitting };
}

/**
 * Choices are the openings of ayahs, all cut to about a line.
 * @param {NumberedSource[]} sources The surah, then any that it borrows from.
 * @param {number} index
 * @param {{ side: number, room?: number }} shown
 * @param {() => number} random
 * @returns {Draft}
 */
function askAyah([own, ...neighbours], index, shown, random) {
  const { side } = shown;
  const answer = openingWords(own.ayahs[index]);
  const answerKey = keyOf(answer);
  const [beside, whole] = [own.keys[index + side], own.keys[index]];
  const rivals = own.keys.flatMap((key, place) => (key === whole ? [] : place));
  const { prompt, fitting } = promptFor(own, index, rivals, { ...shown, least: 1 });
  const alsoRight = fitting.map((place) => own.keys[place]);
  const sharedEdge = side < 0 ? sharedEnd : sharedStart;
  /** @param {NumberedSource} source */
  const candidatesIn = ({ surah, ayahs, keys }) =>
    keys.flatMap((key, place) => {
      if (key === beside || alsoRight.includes(key)) return [];
      // People confuse an ayah with one that starts alike, has a similar neighbour, or lies close by.
      const alike = sharedStart(key, answerKey) + sharedEdge(keys[place + side] ?? '', beside);
      const likeness = Math.sqrt(alike) + 2 / (1 + Math.abs(place - index)) + random();
      return { surah, place, ayah: ayahs[place], likeness };
    });
  /** @param {{ surah: number, place: number, ayah: string }} candidate */
  function toChoice({ surah, place, ayah }) {
    const text = openingWords(ayah);
    const key = keyOf(text);
    // An opening that the right ayah shares would be right too.
    if (fits(whole, key, true) || fits(key, answerKey, true)) return null;
    return { text, key, origin: { surah, ayah: place + 1, from: 0 } };
  }
  const distractors = pickLikest(candidatesIn(own), toChoice, DISTRACTORS, answer, random);
  const missing = DISTRACTORS - distractors.length;
  distractors.push(...pickLikest(neighbours.flatMap(candidatesIn), toChoice, missing, answer, random));
  return { word: WHOLE_AYAH, span: 0, text: own.ayahs[index], prompt, answer, distractors };
}

/**
 * Hides some words, and cuts what follows them to the room that the choices leave.
 * @param {Source} source
 * @param {number} index
 * @param {{ from: number, to: number, distractors: Draft['distractors'], least: number }} gap
 * @param {number} room
 * @returns {Draft}
 */
function askGap(source, index, { from, to, distractors, least }, room) {
  const words = source.ayahs[index].split(' ');
  const after = to < words.length ? [openingWords(words.slice(to).join(' '), room)] : [];
  const filledWith = (/** @type {string} */ choice) => [...words.slice(0, from), choice, ...after].join(' ');
  const answer = words.slice(from, to).join(' ');
  const text = filledWith(answer);
  const wrongKeys = distractors.map((wrong) => keyOf(filledWith(wrong.text)));
  const isOpening = isCut(text);
  const rivals = source.keys.flatMap((whole, place) =>
    wrongKeys.some((key) => fits(whole, key, isOpening)) ? place : [],
  );
  const { prompt } = promptFor(source, index, rivals, { least });
  return { word: from + 1, span: to - from, text, prompt, answer, distractors };
}

/**
 * A word with a sign is not chosen: the sign would give it away, and removing it would alter the text.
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
 * @param {number | undefined} slip
 * @param {() => number} random
 */
function wordGap({ surah, ayahs, keyWords }, index, slip, random) {
  const words = ayahs[index].split(' ');
  const wordKeys = keyWords[index];
  const gap = slip ? toSpacedWord(ayahs[index], slip) - 1 : chooseGap(words, wordKeys, random);
  const answerKey = wordKeys[gap];
  const shown = new Set(wordKeys);
  /** @type {Map<string, { key: string, likeness: number, place: number, at: number }>} */
  const candidates = new Map();
  keyWords.forEach((others, place) => {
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
  /** @type {(hasSign: boolean, count: number) => Choice[]} */
  function pick(hasSign, count) {
    /** @param {{ key: string, place: number, at: number }} candidate */
    function toChoice({ key, place, at }) {
      const text = ayahs[place].split(' ')[at];
      return SIGNS.test(text) === hasSign ? { text, key, origin: { surah, ayah: place + 1, from: at } } : null;
    }
    return pickLikest([...candidates.values()], toChoice, count, words[gap], random);
  }
  // A slip can be on a word with a sign, which then hides among others that have one.
  const signed = SIGNS.test(words[gap]) ? pick(true, DISTRACTORS) : [];
  const distractors = [...signed, ...pick(false, DISTRACTORS - signed.length)];
  return { from: gap, to: gap + 1, distractors, least: words.length === 1 ? 1 : 0 };
}

/** @type {(twin: NonNullable<Item['twin']>, text: string) => Parameters<typeof askGap>[2]} */
function twinGap({ surah, ayah, gap: [from, to, otherFrom, otherTo] }, text) {
  const wrong = { text: text.split(' ').slice(otherFrom, otherTo).join(' '), origin: { surah, ayah, from: otherFrom } };
  return { from, to, distractors: [wrong], least: 1 };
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
 * @param {Record<number, string[]>} texts The ayahs of each surah that `surahsNeededFor` names, and of each twin's.
 * @param {() => number} random
 * @param {number} [room] How many characters fit on the screen between a gap and its choices.
 * @returns {(item: Item) => Question}
 */
export function createExaminer(texts, random, room = Infinity) {
  /** @param {number} surah */
  const sourceOf = (surah) => ({ ...prepareSurah(texts[surah]), surah });
  /** @param {Item} item */
  function draft({ surah, ayah, mode, slip, twin }) {
    if (mode === 'nextAyah' || mode === 'previousAyah') {
      // What matters of a prompt is the end that touches the answer, and four openings leave it less room.
      const shown = mode === 'nextAyah' ? { side: -1 } : { side: 1, room: Math.max(room / 2, LEAST_ROOM) };
      return askAyah(surahsNeededFor(surah).map(sourceOf), ayah - 1, shown, random);
    }
    const source = sourceOf(surah);
    const gap = twin ? twinGap(twin, texts[twin.surah][twin.ayah - 1]) : wordGap(source, ayah - 1, slip, random);
    return askGap(source, ayah - 1, gap, Math.max(room, LEAST_ROOM));
  }
  return (item) => {
    const { surah, ayah, mode } = item;
    const { answer, distractors, ...shown } = draft(item);
    const right = { text: answer, origin: { surah, ayah, from: Math.max(shown.word - 1, 0) } };
    const offered = shuffled([right, ...distractors], random);
    return {
      ...shown,
      surah,
      ayah,
      mode,
      choices: offered.map(({ text }) => text),
      origins: offered.map(({ origin }) => origin),
      answer: offered.indexOf(right),
    };
  };
}
