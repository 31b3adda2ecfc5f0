// The ways to read a query as words of an index. The query's letters are taken without spaces, and
// a reading says that one indexed word can stand for those from `from` to `to`, at a cost in rank.
import { entriesOf, oneEditFrom, placeOf, recall } from './sortedKeys.js';

/** @typedef {import('./query.js').TypedWord} TypedWord */
/** @typedef {TypedWord & { from: number, to: number }} PlacedWord */
/** @typedef {{ letters: string, words: PlacedWord[] }} Phrase */

/**
 * @typedef {object} Reading
 * @property {number} from
 * @property {number} to
 * @property {number} entry The word's place among the index's sorted keys.
 * @property {number} cost
 * @property {string} stem The part of that word that matches the letters.
 */

export const COST = {
  respaced: 2,
  prefixed: 6,
  respelt: 8,
  slip: 9,
  completed: 16,
  otherWord: 18,
  scattered: 100,
  typo: 10000,
};

const CONJUNCTIONS = ['و', 'ف'];
const PARTICLES = ['ال', 'ب', 'ل', 'ك', 'بال', 'كال', 'لل'];
const ALL_PREFIXES = [...CONJUNCTIONS, ...['', ...CONJUNCTIONS].flatMap((first) => PARTICLES.map((p) => first + p))];
const INNER_PREFIXES = ['و', 'ال', 'وال'];
const LONGEST_WORD = 20;
const MOST_SUSPECTS = 3;
/** A pasted passage is known by its opening, and each further word costs a pass over its items. */
const MOST_WORDS = 24;
/** أن لا is written ألا, and من ما is written مما. */
const RUN_TOGETHER = /^([وفبل]?[امع])[نم] (لا|لن|لم|ما|من)$/;

/** Names that are written both ways, so that the joined form is often a word of the index too. */
export const COMPOUND_START = /^[وفبل]?(عبد|ابو)(?=ال)/;

/** @type {[RegExp, string][]} Spellings that careful writers disagree on, applied to keys. */
const RESPELLINGS = [
  [/(...)ه$/, '$1ت'], // رحمة، رحمت
  [/(..)ا$/, '$1ي'], // لدا، لدى
  [/(..)ي$/, '$1ا'],
  [/(..و)ا$/, '$1'], // تتلوا، تتلو
  [/(..و)$/, '$1ا'],
  [/(.)وو/, '$1و'], // داوود، داود
  [/او(?=[^و])/, 'اوو'],
  [/حي(?!ي)/, 'حيي'], // يحي، يحيي
  [/(.)[وي]و/, '$1ءو'], // رؤوف، رءوف
  [/(.)[ءي]و/, '$1وو'], // مسئول، مسؤول
  [/(.)[ءو]و/, '$1يو'],
  [/^([وف]?)اي(?=..)/, '$1اا'], // أئنا، أإنا
  [/(..[وت]ن)ي$/, '$1'], // فاتقوني، فاتقون
  [/^بن$/, 'ابن'],
  [/^ابن$/, 'بن'],
  [/ءا/, 'ا'], // ءامنوا، آمنوا
  [/يي$/, 'يء'], // شيئ، شيء
  [/^([وفبل]?)شي$/, '$1شيء'],
];

/**
 * @param {TypedWord[]} typed
 * @returns {Phrase}
 */
export function toPhrase(typed) {
  let end = 0;
  const words = typed.map((word) => ({ ...word, from: end, to: (end += word.key.length) }));
  return { letters: words.map(({ key }) => key).join(''), words };
}

/**
 * Every word is also sought behind و, so a و typed apart adds nothing.
 * @param {TypedWord[]} typed
 */
export const soughtWords = (typed) => typed.filter(({ key }) => key !== 'و').slice(0, MOST_WORDS);

/**
 * @param {string} stem
 * @param {boolean} isFirst Someone who quotes from memory starts anywhere, but later drops only و or ال.
 */
function prefixedForms(stem, isFirst) {
  if (stem.length < 3) return stem.length === 2 ? CONJUNCTIONS.map((prefix) => prefix + stem) : [];
  const forms = (isFirst ? ALL_PREFIXES : INNER_PREFIXES).map((prefix) => prefix + stem);
  if (!isFirst || !stem.startsWith('ال')) return forms;
  // After ل the article loses its alef, and three lams are written as two.
  const afterLam = `ل${stem.slice(1)}`.replace(/^للل/, 'لل');
  return [...forms, afterLam, ...CONJUNCTIONS.map((prefix) => prefix + afterLam)];
}

/** @param {string} key */
export const isWorthCompleting = (key) => key.length >= 3 && key.replace(/^[وفب]?(ال|لل)/, '').length >= 2;

/**
 * Collects readings of one phrase in one index.
 * @param {string[]} keys Sorted; a key may repeat.
 * @param {Phrase} phrase
 * @param {{ anyPrefix: boolean }} options `anyPrefix` lets every word, not only the first, lack any prefix.
 */
export function createReader(keys, { letters, words }, { anyPrefix }) {
  /** @type {Reading[]} */
  const readings = [];
  const starts = new Set(words.map(({ from }) => from));

  /** @type {(entries: number[], from: number, to: number, cost: number, stem?: string) => void} */
  const add = (entries, from, to, cost, stem) => {
    for (const entry of entries) readings.push({ from, to, entry, cost, stem: stem ?? keys[entry] });
  };

  /** @type {(stem: string, from: number, to: number, cost: number) => void} */
  const addWithPrefixes = (stem, from, to, cost) => {
    add(entriesOf(keys, [stem]), from, to, cost);
    if (!starts.has(from)) return;
    const isFirst = anyPrefix || from === 0;
    const prefixed = recall(keys, `${isFirst} ${stem}`, () => prefixedForms(stem, isFirst));
    add(prefixed, from, to, cost + COST.prefixed, stem);
  };

  /** @type {(word: PlacedWord, cost: number) => void} */
  const misread = ({ key, from, to }, cost) => {
    if (key.length > LONGEST_WORD) return;
    const neighbours = recall(keys, key, () => oneEditFrom(keys, key));
    add(neighbours, from, to, cost);
  };

  for (const { key, shortKey, from, to } of words) {
    addWithPrefixes(key, from, to, 0);
    const others = new Set([shortKey]);
    for (const [pattern, other] of RESPELLINGS) if (pattern.test(key)) others.add(key.replace(pattern, other));
    others.forEach((stem) => stem !== key && addWithPrefixes(stem, from, to, COST.respelt));
  }
  const known = new Set(readings.map(({ from }) => from));
  const unknown = words.filter(({ from }) => !known.has(from));

  return {
    readings,

    /**
     * Reads a run of letters as one word, wherever the spaces were typed.
     * @param {(from: number, to: number) => boolean} allows
     */
    respace(allows) {
      const typedEnds = new Map(words.map(({ from, to }) => [from, to]));
      for (let from = 0; from < letters.length; from += 1) {
        for (let to = from + 1; to <= Math.min(letters.length, from + LONGEST_WORD); to += 1) {
          const stem = letters.slice(from, to);
          if (!keys[placeOf(keys, stem)]?.startsWith(stem)) break;
          if (typedEnds.get(from) !== to && allows(from, to)) addWithPrefixes(stem, from, to, COST.respaced);
        }
      }
    },

    /** Reads the last word as one that is still being typed. */
    complete() {
      const { key, from, to } = words[words.length - 1];
      // With a prefix and an ending both free, أسد would find فاسدا.
      const prefixed = key.length < 3 ? [] : prefixedForms(key, key.length > 3 && (anyPrefix || from === 0));
      for (const form of [key, ...prefixed]) {
        const cost = COST.completed + (form === key ? 0 : COST.prefixed);
        for (let entry = placeOf(keys, form); keys[entry]?.startsWith(form); entry += 1) {
          if (keys[entry] !== form) readings.push({ from, to, entry, cost, stem: key });
        }
      }
    },

    /** Reads each word without the و or ال that it was typed with. */
    dropPrefixes() {
      for (const { key, from, to } of words) {
        const stem = key.replace(/^(وال|ال|و(?=ال))(?=...)/, '');
        if (stem !== key) addWithPrefixes(stem, from, to, COST.respelt);
      }
    },

    /** Reads a word as any that is one letter away. Returns false if one typo cannot explain the lack of matches. */
    allowTypo() {
      // In a longer phrase of real words, a mistyped one is found as any other wrong word is: by the nearest wording.
      const suspects = unknown.length > 0 || words.length > MOST_SUSPECTS ? unknown : words;
      if (suspects.length === 0 || unknown.length > 2 || letters.length < 3) return false;
      suspects.forEach((word) => misread(word, COST.typo));
      return true;
    },

    /** Reads an unknown word as any that is one letter away, and two words as the one that they run into. */
    allowSlips() {
      words.forEach((word, at) => {
        if (unknown.includes(word)) misread(word, COST.slip);
        const next = words[at + 1];
        const joined = next && RUN_TOGETHER.exec(`${word.key} ${next.key}`);
        if (joined) add(entriesOf(keys, [joined[1] + joined[2]]), word.from, next.to, COST.slip);
      });
    },

    /** Reads even a real word as any that is one letter away. */
    doubtEveryWord() {
      for (const word of words) if (!unknown.includes(word)) misread(word, COST.otherWord);
    },
  };
}
