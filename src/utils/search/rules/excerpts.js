import { partsDenial } from '../../core/rules/arabic.js';
import { keyOf, LETTERS, MARKS, splitWords } from './words.js';

/** @typedef {{ text: string, isMatch: boolean }} Run */
/** @typedef {ReturnType<typeof createMarker>} Marker */

const WORDS_BEFORE = 5;
const EXCERPT_WORDS = 18;
/** More than an excerpt's worth of characters. Some chapters have 70,000. */
const CONTEXT_LENGTH = 600;
const WHOLE_AYAH_WORDS = 24;
const PAUSE = /[\u06d6-\u06d8\u06da]/;

/** @type {Record<string, string>} What a key's letter may be in a text. */
const WRITTEN_AS = { ا: '[اأإآٱ]', و: '[وؤ]', ي: '[يىئی]', ه: '[هة]', ك: '[كک]' };

/** @param {string} key */
const patternOf = (key) => [...key].map((letter) => WRITTEN_AS[letter] ?? letter).join(`[${MARKS}]*`);

/**
 * Joins words into as few runs as show which of them matched, with an ellipsis for what is left out.
 * @param {string[]} words
 * @param {number} start
 * @param {number} end
 * @param {(word: string, at: number) => boolean} matches
 */
function toRuns(words, start, end, matches) {
  /** @type {Run[]} */
  const runs = [];
  /** @type {(text: string, isMatch: boolean) => void} */
  const append = (text, isMatch) => {
    const last = runs[runs.length - 1];
    if (last?.isMatch === isMatch) last.text += text;
    else runs.push({ text, isMatch });
  };
  if (start > 0) append('…\u00a0', false);
  for (let at = start; at < end; at += 1) {
    const isMatch = matches(words[at], at);
    if (at > start) append(' ', isMatch && runs[runs.length - 1].isMatch);
    append(words[at], isMatch);
  }
  if (end < words.length) append('\u00a0…', false);
  return runs;
}

/**
 * An ayah with its matches marked. A long one is cut, but only at the mushaf's own pause marks, to the
 * words from `start` up to `end`.
 * @param {string} text
 * @param {number[]} marked Places among its words, rising.
 */
export function excerptAyah(text, marked) {
  const words = text.split(' ');
  let [start, end] = [0, words.length];
  if (words.length > WHOLE_AYAH_WORDS && marked.length > 0) {
    start = marked[0];
    end = marked[marked.length - 1] + 1;
    while (start > 0 && !PAUSE.test(words[start - 1])) start -= 1;
    while (end < words.length && !PAUSE.test(words[end - 1])) end += 1;
  }
  return { excerpt: toRuns(words, start, end, (_, at) => marked.includes(at)), start, end };
}

/** @type {(before: string, after: string) => boolean} */
function isBadCut(before, after) {
  const [last, next] = [splitWords(before).pop(), splitWords(after)[0]].map((word = '') => keyOf(word));
  return partsDenial(last, next);
}

/**
 * Finds in an item's own text, vowels and all, what a query's readings found in the index.
 * @param {string[]} keys
 * @param {import('./readings.js').Phrase} phrase
 * @param {import('./readings.js').Reading[]} readings
 * @param {(text: string) => { index: number, length: number } | undefined} [findNear] Where a text comes nearest to a
 *   phrase that it does not hold.
 */
export function createMarker(keys, phrase, readings, findNear) {
  const stems = phrase.words.map(({ key, from, to }) => {
    const own = readings.filter((reading) => reading.from === from && reading.to === to).map(({ stem }) => stem);
    // A word that the index has only in two parts has a space somewhere in it.
    const whole = patternOf(key).replaceAll(`[${MARKS}]*`, `[${MARKS} ]*`);
    return `(?:${[whole, ...[...new Set(own)].filter((stem) => stem !== key).map(patternOf)].join('|')})`;
  });
  const inOrder = new RegExp(stems.join(`[^${LETTERS}]*(?:[وفبلكا][${MARKS}]*){0,4}`), 'g');
  const longest = new RegExp(
    stems.reduce((best, stem) => (stem.length > best.length ? stem : best), ''),
    'g',
  );

  const found = new Set(readings.map(({ entry }) => keys[entry]));
  /** @param {string} word */
  const isFound = (word) => splitWords(word).some((part) => found.has(keyOf(part)));

  /** @type {(text: string, index: number) => boolean} */
  function isFoundAt(text, index) {
    const end = text.indexOf(' ', index);
    return isFound(text.slice(text.lastIndexOf(' ', index) + 1, end === -1 ? undefined : end));
  }

  /**
   * Where the longest typed word first stands, or 0.
   * @param {string} text
   */
  function locate(text) {
    for (const { index } of text.matchAll(longest)) if (isFoundAt(text, index)) return index;
    return 0;
  }

  /** @param {string} text */
  function findPhrase(text) {
    inOrder.lastIndex = 0;
    for (let match; (match = inOrder.exec(text)); inOrder.lastIndex = match.index + 1) {
      const { index, 0: found } = match;
      // إن is not in لأن.
      if (isFoundAt(text, index) && isFoundAt(text, index + found.length - 1)) return { index, length: found.length };
    }
    return undefined;
  }

  return {
    /** @param {string} text */
    holdsPhrase: (text) => findPhrase(text) !== undefined,
    /**
     * A few words around the best match.
     * @param {string} text
     */
    excerpt(text) {
      const quoted = findNear ? findNear(text) : phrase.words.length > 1 && findPhrase(text);
      const index = quoted ? quoted.index : locate(text);
      /** @param {number} end */
      const wordsUpTo = (end) =>
        text
          .slice(Math.max(0, index - CONTEXT_LENGTH), end)
          .trimStart()
          .split(/\s+/);
      const first = wordsUpTo(index).length - 1;
      const last = quoted ? wordsUpTo(index + quoted.length).length - 1 : Infinity;
      const words = wordsUpTo(index + CONTEXT_LENGTH).filter(Boolean);
      // Where the text goes on, the outermost word may be only part of one, so an ellipsis always stands for it.
      const [least, most] = [
        Number(index > CONTEXT_LENGTH),
        words.length - Number(index + CONTEXT_LENGTH < text.length),
      ];
      let start = first <= WORDS_BEFORE + 2 ? least : first - WORDS_BEFORE;
      let end = Math.min(most, start + EXCERPT_WORDS);
      while (start > least && isBadCut(words[start - 1], words[start])) start -= 1;
      while (end > start && end < most && isBadCut(words[end - 1], words[end])) end += 1;
      return toRuns(words, start, end, (word, at) => (!quoted || (at >= first && at <= last)) && isFound(word));
    },
  };
}
