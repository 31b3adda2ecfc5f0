// Finds a query's words again in the text that a result opens. It needs no index, so a link to a match works alone.
import { GAP } from '../../library/rules/markedText.js';
import { keyOf, LETTERS, MARKS, spell, splitWords } from './words.js';

/** @typedef {import('../../library/rules/markedText.js').Extent} Extent */
/** @typedef {import('../../library/rules/markedText.js').MarkedText} MarkedText */
/** @typedef {import('../../library/sql/texts.js').Item} Item */
/** @typedef {{ field: (typeof FIELDS)[number], extents: Extent[], words: Set<number> }} Place Words that stand close together. */

const FIELDS = /** @type {const} */ (['title', 'lead', 'body']);
const WORD = new RegExp(`[${LETTERS}][${LETTERS}${MARKS}]*`, 'g');
const UNSPACED = new RegExp(`[${MARKS}]`, 'g');
const PREFIXES = [/^[وف](?=...)/, /^[وف]?[بلك](?=...)/, /^[وف]?(?:[بك]?ال|لل)(?=...)/];
/** A half-remembered wording leaves out a word or two. */
const MOST_WORDS_BETWEEN = 2;
/** A shorter word is a particle, and means nothing by itself. */
const FEWEST_TELLING_LETTERS = 3;
const MOST_WORDS = 24;

/** @param {string} word */
const spelledKey = (word) => keyOf(spell(word));

/**
 * What a result asks its text to mark: the typed words, and the text's own words that they were found as.
 * @type {(typed: string, runs: { text: string, isMatch: boolean }[]) => string}
 */
export function wordsToMark(typed, runs) {
  const found = runs.flatMap(({ text, isMatch }) => (isMatch ? splitWords(text) : []));
  const words = [...splitWords(typed).slice(0, MOST_WORDS), ...found];
  return [...new Set(words.map(spelledKey))].join(' ');
}

/** @param {string} key */
const formsOf = (key) => [key, ...PREFIXES.map((prefix) => key.replace(prefix, ''))];

/** @type {(field: Place['field'], text: string, indexOf: (word: string) => number | undefined) => Place[]} */
function placesIn(field, text, indexOf) {
  /** @type {Place[]} */
  const places = [];
  let between = Infinity;
  for (const { index: start, 0: word } of text.replaceAll(GAP, ' '.repeat(GAP.length)).matchAll(WORD)) {
    const index = indexOf(word);
    if (index === undefined) {
      between += 1;
      continue;
    }
    if (between > MOST_WORDS_BETWEEN) places.push({ field, extents: [], words: new Set() });
    const { extents, words } = places[places.length - 1];
    const [last, end] = [extents.at(-1), start + word.length];
    if (last && text.slice(last.end, start) === ' ') last.end = end;
    else extents.push({ start, end });
    words.add(index);
    between = 0;
  }
  return places;
}

/**
 * The places that hold the most of some words, and those that hold a word which they lack. So a phrase is not lost
 * among its own common words, and scattered words are all found.
 * @param {Item} item
 * @param {string} sought
 * @returns {{ places: Place[], best: number } | undefined}
 */
export function findMatches(item, sought) {
  const keys = splitWords(sought)
    .slice(0, 2 * MOST_WORDS)
    .map(spelledKey);
  /** @type {Map<string, number>} Words that differ only in a prefix count as one. */
  const byForm = new Map();
  /** @param {string} key */
  const indexOfKey = (key) => byForm.get(formsOf(key).find((form) => byForm.has(form)) ?? '');
  keys.forEach((key, at) => {
    const index = indexOfKey(key) ?? at;
    for (const form of formsOf(key)) byForm.set(form, index);
  });
  /** @type {Map<string, number | undefined>} A long chapter repeats its words. */
  const known = new Map();
  /** @param {string} word */
  const indexOf = (word) => (known.has(word) ? known : known.set(word, indexOfKey(spelledKey(word)))).get(word);

  // A tafsir's title is only its ayahs' numbers.
  const fields = item.section === 'tafsir' ? FIELDS.slice(1) : FIELDS;
  const all = fields.flatMap((field) => placesIn(field, item[field] ?? '', indexOf));
  /** @param {number} index */
  const isTelling = (index) => keys[index].length >= FEWEST_TELLING_LETTERS;
  /** @param {Place} place */
  const weightOf = ({ words }) => [...words].reduce((sum, index) => sum + (isTelling(index) ? MOST_WORDS : 1), 0);
  /** @param {Place[]} among */
  function choose(among) {
    const most = among.reduce((highest, place) => Math.max(highest, weightOf(place)), 0);
    const best = among.filter((place) => weightOf(place) === most);
    const covered = new Set(best.flatMap(({ words }) => [...words]));
    return [
      ...best,
      ...among.filter(({ words }) => [...words].some((index) => isTelling(index) && !covered.has(index))),
    ];
  }
  // A title that has every word must not hide where the text has them.
  const chosen = [...choose(all), ...choose(all.filter(({ field }) => field !== 'title'))];
  const places = all.filter((place) => chosen.includes(place));
  return places.length > 0 ? { places, best: places.indexOf(chosen[0]) } : undefined;
}

/** @type {(item: Item, places: Place[], current: number) => Item} */
export function withMatches(item, places, current) {
  const marks = { ...item.marks };
  for (const field of FIELDS) {
    const matches = places.flatMap((place, index) =>
      place.field === field
        ? place.extents.map((extent) => ({
            ...extent,
            kind: /** @type {const} */ ('match'),
            isCurrent: index === current,
          }))
        : [],
    );
    marks[field] = [...(marks[field] ?? []), ...matches];
  }
  return { ...item, marks };
}

/** @param {string} word The mushaf spells long vowels and hamzas in its own way. */
const consonantsOf = (word) => keyOf(word).replace(/[^ب-ه]/g, '');

/**
 * Marks in the mushaf's words what is marked in a book's quotation of them.
 * @type {(quoted: MarkedText, shown: string) => MarkedText}
 */
export function carryMatches(quoted, shown) {
  /** @type {(text: string) => (Extent & { key: string })[]} */
  const wordsOf = (text) =>
    [...text.matchAll(WORD)].map(({ index, 0: word }) => ({
      start: index,
      end: index + word.length,
      key: consonantsOf(word),
    }));
  // The two are spaced differently, so a word is known by how many consonants come before it.
  const owners = wordsOf(quoted.text).flatMap(({ start, key }) =>
    Array.from(key, () => quoted.marks.find((mark) => mark.start <= start && start < mark.end)),
  );
  /** @type {MarkedText['marks']} */
  const marks = [];
  let [count, previous] = [0, /** @type {(typeof owners)[number]} */ (undefined)];
  for (const { start, end, key } of wordsOf(shown)) {
    const owner = owners[count + Math.floor(key.length / 2)];
    if (owner && owner === previous) marks[marks.length - 1].end = end;
    else if (owner) marks.push({ ...owner, start, end });
    [count, previous] = [count + key.length, owner];
  }
  return { text: shown, marks };
}

/**
 * Where the current match is among a page's blocks: whole blocks, and the share of the next one's letters.
 * @param {(MarkedText | undefined)[]} blocks
 */
export function positionOfMatch(blocks) {
  /** @param {string} text */
  const width = (text) => text.replace(UNSPACED, '').length;
  for (const [index, block] of blocks.entries()) {
    const match = block?.marks.find((mark) => mark.kind === 'match' && mark.isCurrent);
    if (block && match) return index + width(block.text.slice(0, Math.max(match.start, 0))) / width(block.text);
  }
  return undefined;
}
