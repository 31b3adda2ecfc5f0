// The index has no word order. So it only says which items are worth reading, and their texts say how near they are.
import { createMarker } from './excerpts.js';
import { fewestHeld, findWordings } from './nearness.js';
import { COST } from './readings.js';
import { unpackTotals } from './varints.js';
import { keyOf, LETTERS, MARKS, spell, splitWords } from './words.js';

/** @typedef {import('./nearness.js').LooseReading} LooseReading */
/** @typedef {{ doc: number, held: number }} Candidate `held` counts the typed words that it has. */

/** A common word is one letter from dozens of others, and nearly every item holds one of those. */
const DEAREST_STEP = 5;
/** What holding a word adds to an item's chances, however common the word is. */
const WORD_WEIGHT = 2;
const LOG_OF_SIZE = Array.from({ length: 256 }, (_, size) => Math.log(Math.max(size / 2, 0.5)));

/**
 * The items that hold enough of the words, likeliest first: rare words in a short text are no accident.
 * @param {import('./itemMatches.js').ItemIndex} index
 * @param {LooseReading} reading
 * @param {number} limit
 * @param {(doc: number) => boolean} isWanted
 * @returns {Candidate[]}
 */
export function findCandidates({ starts, postings, sizes }, { steps, count }, limit, isWanted) {
  const size = sizes.length;
  const listed = new Uint32Array(2 * size);
  const holders = new Uint32Array(size);
  const lastWord = new Int8Array(size).fill(-1);
  const held = new Uint8Array(size);
  const chances = new Float32Array(size);
  for (let word = 0; word < count; word += 1) {
    let holderCount = 0;
    for (const { entry, from, to, cost } of steps) {
      if (from > word || to <= word || cost > DEAREST_STEP) continue;
      const length = unpackTotals(postings, starts[entry], starts[entry + 1], listed);
      for (let at = 0; at < length; at += 1) {
        const doc = listed[at] < size ? listed[at] : listed[at] - size;
        if (lastWord[doc] !== word) holders[holderCount++] = doc;
        lastWord[doc] = word;
      }
    }
    const rarity = Math.log(size / holderCount);
    for (let at = 0; at < holderCount; at += 1) {
      const doc = holders[at];
      held[doc] += 1;
      const surprise = rarity - LOG_OF_SIZE[sizes[doc]];
      chances[doc] += WORD_WEIGHT + (surprise > 0 ? surprise : 0);
    }
  }

  const fewest = fewestHeld(count, limit);
  /** @type {Candidate[][]} Hermes is slow to sort with a comparison. */
  const byChance = [];
  for (let doc = 0; doc < size; doc += 1) {
    if (held[doc] < fewest || !isWanted(doc)) continue;
    const chance = Math.max(Math.round(4 * (chances[doc] - LOG_OF_SIZE[sizes[doc]])), 0);
    (byChance[chance] ??= []).push({ doc, held: held[doc] });
  }
  return byChance.reverse().flat();
}

const [MARK, SEPARATOR] = [1, 2];
const [IS_LETTER, IS_MARK] = [LETTERS, MARKS].map((characters) => new RegExp(`[${characters}]`));
/** For each character met so far: `MARK`, `SEPARATOR`, or a larger number for the letter that it is in a key. */
const kinds = new Uint8Array(2 ** 16);

/** @param {number} code */
function learnKind(code) {
  const character = String.fromCharCode(code);
  if (IS_LETTER.test(character)) return (kinds[code] = keyOf(character).charCodeAt(0) % 256);
  return (kinds[code] = IS_MARK.test(character) ? MARK : SEPARATOR);
}

/**
 * Gives each word as a number that its key decides, since making the keys themselves takes many times as long.
 * @param {string} text
 * @param {(hash: number, start: number) => void} visit
 */
function hashWords(text, visit) {
  // Without a JIT, a local is much quicker to read.
  const known = kinds;
  const separator = SEPARATOR;
  let hash = 0;
  let start = -1;
  for (let at = 0, length = text.length; at <= length; at += 1) {
    const code = at < length ? text.charCodeAt(at) : 0;
    const kind = known[code] || learnKind(code);
    if (kind > separator) {
      if (start < 0) start = at;
      hash = (hash * 47 + kind) & 0x3fffffff;
    } else if (kind === separator && start >= 0) {
      visit(hash, start);
      hash = 0;
      start = -1;
    }
  }
}

/**
 * @param {string[]} keys
 * @param {LooseReading} reading
 */
export function createMeasure(keys, { phrase, steps, count }) {
  /** @type {Map<number, import('./nearness.js').Step[]>} */
  const stepsOf = new Map();
  for (const step of steps)
    hashWords(keys[step.entry], (hash) => stepsOf.set(hash, [...(stepsOf.get(hash) ?? []), step]));

  /**
   * A text's nearest wording, and the characters from its first word into its last.
   * @param {string} text
   * @param {number} limit
   */
  return (text, limit) => {
    /** @type {number[][]} */
    const [hashes, starts] = [[], []];
    /** @type {import('./nearness.js').Match[]} */
    const matches = [];
    hashWords(text, (hash, start) => {
      const own = stepsOf.get(hash);
      if (own) matches.push({ place: hashes.length, steps: own });
      hashes.push(hash);
      starts.push(start);
    });
    const [nearest] = findWordings(matches, count, limit);
    if (!nearest) return undefined;
    const { distance, places, lacksBefore, lacksAfter } = nearest;
    const [first, last] = [places[0], places[places.length - 1]];
    const [index, length] = [starts[first], starts[last] + 1 - starts[first]];
    const written = new Set(splitWords(text.slice(index, starts[last + 1])).map(spell));
    const letters = phrase.words.reduce((sum, { spelling }) => sum + (written.has(spelling) ? spelling.length : 0), 0);
    // A wrong word at either end stands for whatever the text has there.
    const wording = hashes.slice(Math.max(first - lacksBefore, 0), last + 1 + lacksAfter).join();
    return { distance, index, length, letters, wording };
  };
}

/**
 * Marks a text's nearest wording. Where it has none, words that only resemble the typed ones are left alone.
 * @param {string[]} keys
 * @param {LooseReading} reading
 * @param {(text: string) => { index: number, length: number } | undefined} findNear
 */
export function createNearMarker(keys, { phrase, readings }, findNear) {
  const loose = createMarker(keys, phrase, readings, findNear);
  const strict = createMarker(
    keys,
    phrase,
    readings.filter(({ cost }) => cost !== COST.otherWord),
  );
  return { excerpt: (/** @type {string} */ text) => (findNear(text) ? loose : strict).excerpt(text) };
}

/**
 * `letters` counts those of the words that it spells as they were typed. Equal wordings have an equal `wording`.
 * @typedef {{ doc: number, distance: number, letters: number, wording: string }} NearItem
 */

/**
 * Nearest first. Among equals, a short word is likelier to be the wrong one, and a common wording to be the one meant.
 * @param {import('./itemMatches.js').ItemIndex} index
 * @param {NearItem[]} items
 */
export function rankNearItems({ sizes }, items) {
  /** @type {Record<string, number>} */
  const counts = {};
  for (const { wording } of items) counts[wording] = (counts[wording] ?? 0) + 1;
  return items.sort(
    (a, b) =>
      a.distance - b.distance ||
      b.letters - a.letters ||
      counts[b.wording] - counts[a.wording] ||
      sizes[a.doc] - sizes[b.doc] ||
      a.doc - b.doc,
  );
}
