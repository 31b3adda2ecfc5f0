// How far a stretch of text is from what was typed, counted in mistakes of whole words.
import { COMPOUND_START, createReader, isWorthCompleting, soughtWords, toPhrase } from './readings.js';

/** @typedef {import('./query.js').TypedWord} TypedWord */
/** @typedef {{ from: number, to: number, cost: number }} Step A word of the text can stand for these typed words. */
/** @typedef {{ place: number, steps: Step[] }} Match */

/**
 * A stretch that ends with a match for the typed words before `to`.
 * @typedef {object} Link
 * @property {number} from The first typed word of the whole stretch.
 * @property {number} to
 * @property {number} start The match's first place in the text. A swapped pair has two.
 * @property {number} end
 * @property {number} cost
 * @property {Link} [previous]
 */

/**
 * @typedef {object} Wording
 * @property {number} distance
 * @property {number[]} places The text's words that were typed, rising.
 * @property {number} lacksBefore How many typed words come before the first of them.
 * @property {number} lacksAfter
 */

/** A mistake that leaves every typed word in the text is likelier than one that does not. */
export const MISTAKE = { typo: 3, dropped: 6, swapped: 7, wrong: 10, wrongAtEdge: 12 };
/** How much further than the nearest wording another may be, and still be shown. */
export const MARGIN = 3;
export const FEWEST_WORDS = 3;
/** A longer phrase can spare a word that a slip has turned into another. */
export const MOST_TO_DOUBT = 6;

const LIMIT_PER_WORD = 3.6;
const LARGEST_LIMIT = 40;
const LONGEST_GAP = 3;
/** Puts a reading's cost on the scale of `MISTAKE`. */
const COST_PER_POINT = 3;

/** @type {(count: number, limit: number) => number} How many of the typed words a wording within a limit must have. */
export const fewestHeld = (count, limit) => count - Math.floor(limit / MISTAKE.wrong);

/** @param {TypedWord} word */
function splitCompound(word) {
  const cut = COMPOUND_START.exec(word.key)?.[0].length;
  const parts = cut ? [word.key.slice(0, cut), word.key.slice(cut)] : [];
  return cut ? parts.map((key) => ({ key, shortKey: key, spelling: key })) : [word];
}

/**
 * Every word of an index that each typed word may stand for.
 * @param {string[]} keys
 * @param {TypedWord[]} typed
 */
export function readLoosely(keys, typed, doubtsEveryWord = typed.length <= MOST_TO_DOUBT) {
  const phrase = toPhrase(soughtWords(typed).flatMap(splitCompound));
  const { words } = phrase;
  const places = new Map([[0, 0], ...words.map(({ to }, at) => /** @type {const} */ ([to, at + 1]))]);
  const reader = createReader(keys, phrase, { anyPrefix: true });
  if (words.length >= FEWEST_WORDS) {
    reader.respace((from, to) => places.has(from) && places.has(to));
    reader.dropPrefixes();
    reader.allowSlips();
    if (doubtsEveryWord) reader.doubtEveryWord();
    if (isWorthCompleting(words[words.length - 1].key)) reader.complete();
  }
  const steps = reader.readings.map(({ from, to, entry, cost }) => ({
    entry,
    from: Number(places.get(from)),
    to: Number(places.get(to)),
    cost: Math.ceil(cost / COST_PER_POINT),
  }));
  const limit = Math.min(words.length * LIMIT_PER_WORD, LARGEST_LIMIT);
  return { phrase, readings: reader.readings, steps, count: words.length, limit };
}

/** @typedef {ReturnType<typeof readLoosely>} LooseReading */

/**
 * @param {Link} last
 * @returns {number[]}
 */
const placesOf = ({ previous, start, end }) => [...(previous ? placesOf(previous) : []), ...new Set([start, end - 1])];

/**
 * The stretches of a text that come nearest to the typed words, nearest first.
 * @param {Match[]} matches In the order of the text.
 * @param {number} count Of typed words.
 * @param {number} limit The greatest distance that is wanted.
 * @returns {Wording[]}
 */
export function findWordings(matches, count, limit) {
  /** @type {Link[]} In the order of their ends. Most matches cost too much ever to be kept. */
  const links = [];
  /** @type {{ distance: number, link: Link }[]} */
  const found = [];

  /** @type {(from: number, to: number, start: number, end: number, own: number) => void} */
  function extend(from, to, start, end, own) {
    let least = from * MISTAKE.wrongAtEdge;
    let previous;
    for (let at = links.length - 1; at >= 0 && start - links[at].end <= LONGEST_GAP; at -= 1) {
      const link = links[at];
      const typedGap = from - link.to;
      const textGap = start - link.end;
      if (typedGap < 0 || textGap < 0) continue;
      const total = link.cost + typedGap * MISTAKE.wrong + Math.max(textGap - typedGap, 0) * MISTAKE.dropped;
      if (total >= least) continue;
      least = total;
      previous = link;
    }
    const cost = least + own;
    if (cost > limit) return;
    const link = { from: previous?.from ?? from, to, start, end, cost, previous };
    links.push(link);
    const distance = cost + (count - to) * MISTAKE.wrongAtEdge;
    if (distance > limit) return;
    found.push({ distance, link });
    limit = Math.min(limit, distance + MARGIN);
  }

  matches.forEach(({ place, steps }, at) => {
    const before = at > 0 && matches[at - 1].place === place - 1 ? matches[at - 1].steps : [];
    for (const { from, to, cost } of steps) {
      extend(from, to, place, place + 1, cost);
      for (const later of before) {
        if (later.from === to) extend(from, later.to, place - 1, place + 1, cost + later.cost + MISTAKE.swapped);
      }
    }
  });
  return found
    .filter(({ distance }) => distance <= limit)
    .sort((a, b) => a.distance - b.distance || a.link.end - b.link.end)
    .map(({ distance, link }) => ({
      distance,
      places: placesOf(link),
      lacksBefore: link.from,
      lacksAfter: count - link.to,
    }));
}
