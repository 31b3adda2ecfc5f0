// The ways to read a query as words of an index. The query's letters are taken without spaces, and
// a reading says that one indexed word can stand for those from `from` to `to`, at a cost in rank.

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

export const COST = { respaced: 2, prefixed: 6, respelt: 8, completed: 16, scattered: 100, typo: 10000 };

const ALPHABET = [...'ءابتثجحخدذرزسشصضطظعغفقكلمنهوي'];
const CONJUNCTIONS = ['و', 'ف'];
const PARTICLES = ['ال', 'ب', 'ل', 'ك', 'بال', 'كال', 'لل'];
const ALL_PREFIXES = [...CONJUNCTIONS, ...['', ...CONJUNCTIONS].flatMap((first) => PARTICLES.map((p) => first + p))];
const INNER_PREFIXES = ['و', 'ال', 'وال'];
const LONGEST_WORD = 20;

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
 * The first place among sorted keys that is not before `key`.
 * @param {string[]} keys
 * @param {string} key
 */
function placeOf(keys, key) {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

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
function oneEditFrom(key) {
  const edits = new Set();
  for (let at = 0; at <= key.length; at += 1) {
    const [head, tail] = [key.slice(0, at), key.slice(at)];
    edits.add(head + tail.slice(1)).add(head + tail.slice(1, 2) + tail.slice(0, 1) + tail.slice(2));
    for (const letter of ALPHABET) edits.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  edits.delete(key);
  edits.delete('');
  return /** @type {string[]} */ ([...edits]);
}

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

  /** @type {(form: string, stem: string, from: number, to: number, cost: number) => void} */
  const add = (form, stem, from, to, cost) => {
    for (let entry = placeOf(keys, form); keys[entry] === form; entry += 1) {
      readings.push({ from, to, entry, cost, stem });
    }
  };

  /** @type {(stem: string, from: number, to: number, cost: number) => void} */
  const addWithPrefixes = (stem, from, to, cost) => {
    add(stem, stem, from, to, cost);
    if (!starts.has(from)) return;
    for (const form of prefixedForms(stem, anyPrefix || from === 0)) add(form, stem, from, to, cost + COST.prefixed);
  };

  for (const { key, shortKey, from, to } of words) {
    addWithPrefixes(key, from, to, 0);
    const others = new Set([shortKey, ...RESPELLINGS.map(([pattern, other]) => key.replace(pattern, other))]);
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
      const suspects = unknown.length > 0 ? unknown : words;
      if (unknown.length > 2 || suspects.length > 8 || letters.length < 3) return false;
      for (const { key, from, to } of suspects) {
        if (key.length <= LONGEST_WORD) oneEditFrom(key).forEach((stem) => add(stem, stem, from, to, COST.typo));
      }
      return true;
    },
  };
}
