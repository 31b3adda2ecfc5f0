import { MISTAKE } from './nearness.js';
import { FIT, MOST_KEYWORDS, nearFit, titleFit } from './ranking.js';
import { COMPOUND_START, COST, createReader, isWorthCompleting, soughtWords, toPhrase } from './readings.js';
import { unpackTotals } from './varints.js';

/**
 * Which items hold which words. It knows nothing of their order.
 * @typedef {object} ItemIndex
 * @property {string[]} keys Sorted and distinct.
 * @property {Uint32Array} starts Where each key's list starts in `postings`, and then its end.
 * @property {Uint8Array} postings Packed gaps between docs. A word in a title is listed as `doc + sectionOf.length`.
 * @property {string[]} sections
 * @property {Uint8Array} sectionOf For each doc, its place in `sections`.
 * @property {Uint8Array} titleLengths For each doc, the number of words in its title.
 * @property {Uint8Array} sizes For each doc, the length of its text in units of `SIZE_UNIT` characters.
 */

/** @typedef {{ doc: number, cost: number, inTitle: boolean }} ItemMatch */
/** @typedef {import('./readings.js').Reading} Reading */
/** @typedef {import('./readings.js').Phrase} Phrase */

export const SIZE_UNIT = 400;

/**
 * The items that hold some reading of the whole phrase.
 * @param {ItemIndex} index
 * @param {Reading[]} readings
 * @param {number} length The number of letters in the phrase.
 * @returns {ItemMatch[][]} For each of the index's sections; none at all if nothing matches.
 */
function matchAll({ starts, postings, sections, sectionOf }, readings, length) {
  const size = sectionOf.length;
  const docs = new Uint32Array(2 * size);
  /** @type {(Uint16Array | undefined)[]} By letters read: each doc's cost plus one, and then each title's. 0 is no match. */
  const reached = [new Uint16Array(2 * size).fill(1)];
  for (const { from, to, entry, cost } of [...readings].sort((a, b) => a.from - b.from)) {
    const before = reached[from];
    if (!before) continue;
    const count = unpackTotals(postings, starts[entry], starts[entry + 1], docs);
    for (let at = 0; at < count; at += 1) {
      // A word in a title counts for the title, and for the item as a whole.
      for (let slot = docs[at]; slot >= 0; slot -= size) {
        if (before[slot] === 0) continue;
        const total = before[slot] + cost;
        if (total >= 2 * COST.typo) continue;
        const after = (reached[to] ??= new Uint16Array(2 * size));
        if (after[slot] === 0 || total < after[slot]) after[slot] = total;
      }
    }
  }

  const costs = reached[length];
  if (!costs) return [];
  const matches = sections.map(() => /** @type {ItemMatch[]} */ ([]));
  for (let doc = 0; doc < size; doc += 1) {
    if (costs[doc] === 0) continue;
    const inTitle = costs[doc + size] !== 0;
    matches[sectionOf[doc]].push({ doc, cost: costs[inTitle ? doc + size : doc] - 1, inTitle });
  }
  return matches;
}

/**
 * Titles first, then closer spellings, then shorter texts. Equals keep their order.
 * @param {ItemIndex} index
 * @param {ItemMatch[]} matches
 */
export function rankMatches({ titleLengths, sizes }, matches) {
  // Thousands of matches share a few ranks, and Hermes is slow to sort with a comparison.
  /** @type {Map<number, ItemMatch[]>} */
  const byRank = new Map();
  for (const match of matches) {
    const rank = match.cost * 256 + (match.inTitle ? titleLengths[match.doc] : 2 ** 24 + sizes[match.doc]);
    const equals = byRank.get(rank);
    if (equals) equals.push(match);
    else byRank.set(rank, [match]);
  }
  return [...byRank].sort((a, b) => a[0] - b[0]).flatMap(([, equals]) => equals);
}

/**
 * Puts phrases above scattered words, and says how well the first match answers the query.
 * @param {ItemIndex} index
 * @param {ItemMatch[]} matches From `rankMatches`.
 * @param {number} count Of typed words.
 * @param {Set<ItemMatch>} [phrases] Those that hold the words side by side, if there is more than one word.
 */
export function rankByFit({ titleLengths }, matches, count, phrases) {
  /** @type {ItemMatch[][]} */
  const [titled, inTitle, inText, scattered] = [[], [], [], []];
  for (const match of matches) {
    const [together, apart] = match.inTitle ? [titled, inTitle] : [inText, scattered];
    (!phrases || phrases.has(match) ? together : apart).push(match);
  }
  const ranked = titled.concat(...(count > MOST_KEYWORDS ? [inText, inTitle] : [inTitle, inText]), scattered);

  const [{ doc, cost }] = ranked;
  const isCorrected = cost >= COST.typo;
  const isPhrase = titled.length + inText.length > 0;
  const apart = inTitle.length === 0 ? FIT.scattered : titleFit(count);
  const whole = titleLengths[doc] === count && cost < COST.completed ? FIT.named : FIT.titled;
  const together = titled.length > 0 ? whole : FIT.phrase;
  if (!isCorrected) return { ranked, isCorrected, fit: isPhrase ? together : apart };
  return { ranked, isCorrected, fit: nearFit(MISTAKE.typo + (isPhrase ? 0 : apart), count) };
}

/**
 * The items that hold every word of a query, by section, and the readings that found them.
 * @param {ItemIndex} index
 * @param {import('./query.js').TypedWord[]} typed
 * @param {boolean} [mayShorten]
 * @returns {{ matches: ItemMatch[][], phrase: Phrase, readings: Reading[], isShortened?: boolean }}
 */
export function matchItems(index, typed, mayShorten = true) {
  const phrase = toPhrase(soughtWords(typed));
  const { words, letters } = phrase;
  if (words.length === 0) return { matches: [], phrase, readings: [] };
  const reader = createReader(index.keys, phrase, { anyPrefix: true });
  const { readings } = reader;
  const match = () => matchAll(index, readings, letters.length);

  // With no word order to check, splitting every word would find عليهم wherever علي and هم both occur.
  const edges = new Set([0, ...words.map(({ to }) => to)]);
  const cuts = new Set(edges);
  for (const { key, from } of words) cuts.add(from + (COMPOUND_START.exec(key)?.[0].length ?? 0));
  reader.respace((from, to) => cuts.has(from) && cuts.has(to));
  reader.dropPrefixes();
  const last = words[words.length - 1].key;
  if (isWorthCompleting(last)) reader.complete();
  let matches = match();

  if (matches.length === 0 && mayShorten && !isWorthCompleting(last)) {
    // The first letters of a word that is still being typed must not empty the list.
    const shorter = matchItems(index, words.slice(0, -1), false);
    if (shorter.matches.length > 0) return { ...shorter, isShortened: true };
  }
  if (matches.length === 0) {
    reader.respace((from, to) => to - from >= 2 && edges.has(from) !== edges.has(to));
    reader.allowTypo();
    matches = match();
  }
  return { matches, phrase, readings };
}
