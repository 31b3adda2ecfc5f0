import { splitWords } from '../../../../src/utils/search/rules/words.js';
import { isReadAlike, lettersOf, spellingOf } from './letters.js';
import { getMushaf, remembered, wordsAt } from './mushaf.js';

/** @typedef {import('./mushaf.js').Word} Word */

const LONGEST_SPELLING = 16;
/** Fewer letters are a slip away from too much else. */
const FEWEST_LETTERS = 10;
const LONG_LETTERS = 30;
/** The share of a quotation's letters that may differ. Length, or the book's own reference, leaves less to chance. */
const MOST_CHANGED = { short: 0.25, long: 0.35, cited: 0.4 };
const AYAHS_TRIED = 8;

const lettersOfWord = remembered(lettersOf);

/**
 * Every run of whole words in one surah that has a quotation's letters, however the book spaces them.
 * @param {string} text
 * @returns {{ words: Word[], isReadAlike: boolean }[]}
 */
function findRuns(text) {
  const { words, bySpelling } = getMushaf();
  const letters = lettersOf(text);
  const spelling = spellingOf(letters);

  /** @type {(index: number, surah: number, at: number) => number[] | undefined} Where each word's letters end. */
  function endsFrom(index, surah, at) {
    if (at === spelling.length) return [];
    if (words[index]?.ayah.surah !== surah) return undefined;
    for (const one of words[index].spellings) {
      const rest = spelling.startsWith(one, at) && endsFrom(index + 1, surah, at + one.length);
      if (rest) return [at + one.length, ...rest];
    }
    return undefined;
  }

  const openings = Array.from({ length: LONGEST_SPELLING }, (_, length) => spelling.slice(0, length + 1));
  const firsts = [...new Set(openings.flatMap((opening) => bySpelling.get(opening) ?? []))];
  return firsts
    .flatMap((first) => {
      const ends = endsFrom(first.index, first.ayah.surah, 0);
      if (!ends) return [];
      const run = words.slice(first.index, first.index + ends.length);
      const agrees = run.every(({ ayah, extent }, at) =>
        isReadAlike(
          letters.slice(ends[at - 1], ends[at]),
          lettersOfWord(ayah.shown.slice(...extent.shown)),
          at === run.length - 1,
        ),
      );
      return { words: run, isReadAlike: agrees };
    })
    .sort((a, b) => a.words[0].index - b.words[0].index);
}

/** A tafsir quotes the same common words many times. */
export const findLetters = remembered(findRuns);

/**
 * The part of some words that the fewest changed letters turn into a spelling.
 * @type {(spelling: string, words: Word[]) => { changes: number, words: Word[] }}
 */
function closestPart(spelling, words) {
  let best = { changes: Infinity, words };
  // A cell holds its changes and, in its fraction, the word at which its part starts.
  const startingAt = (/** @type {number} */ word) => word / 2 ** 16;
  let column = Float64Array.from({ length: spelling.length + 1 }, (_, length) => length);
  let next = column.slice();
  words.forEach(({ spellings: [usual] }, at) => {
    for (let length = 0; length <= spelling.length; length += 1) {
      if (length <= Math.floor(column[length])) column[length] = length + startingAt(at);
    }
    for (const letter of usual) {
      next[0] = column[0] + 1;
      for (let length = 1; length <= spelling.length; length += 1) {
        const changed = column[length - 1] + (spelling[length - 1] === letter ? 0 : 1);
        next[length] = Math.min(changed, column[length] + 1, next[length - 1] + 1);
      }
      [column, next] = [next, column];
    }
    const changes = Math.floor(column[spelling.length]);
    if (changes < best.changes) best = { changes, words: words.slice((column[spelling.length] % 1) * 2 ** 16, at + 1) };
  });
  return best;
}

/**
 * The ayahs that share most of a text's rarer words.
 * @param {string} text
 */
function likelyAyahs(text) {
  const { bySpelling, words } = getMushaf();
  /** @type {Map<import('./mushaf.js').Ayah, number>} */
  const scores = new Map();
  for (const spelling of new Set(splitWords(text).map((word) => spellingOf(lettersOf(word))))) {
    // A quotation often drops or adds a conjunction.
    const bare = spelling.replace(/^[وف](?=..)/, '');
    const found = ['', 'و', 'ف'].flatMap((prefix) => bySpelling.get(prefix + bare) ?? []);
    for (const ayah of new Set(found.map((word) => word.ayah))) {
      scores.set(ayah, (scores.get(ayah) ?? 0) + Math.log(words.length / found.length));
    }
  }
  return [...scores].sort((a, b) => b[1] - a[1]).map(([ayah]) => ayah);
}

/**
 * The runs of words that are most like a quotation whose letters are not the mushaf's, if any is like it.
 * @param {string} text
 * @param {import('./mushaf.js').Span} [cited]
 * @returns {Word[][]}
 */
export function findLike(text, cited) {
  const spelling = spellingOf(lettersOf(text));
  const { words } = getMushaf();
  const atCitation = cited && closestPart(spelling, wordsAt(cited));
  if (atCitation && atCitation.changes <= spelling.length * MOST_CHANGED.cited) return [atCitation.words];
  if (spelling.length < FEWEST_LETTERS) return [];

  const reach = splitWords(text).length;
  const parts = likelyAyahs(text)
    .slice(0, AYAHS_TRIED)
    .map(({ surah, words: [{ index }, ...rest] }) => {
      const around = words.slice(Math.max(index - reach, 0), index + rest.length + 1 + reach);
      return closestPart(
        spelling,
        around.filter(({ ayah }) => ayah.surah === surah),
      );
    });
  const share = spelling.length < LONG_LETTERS ? MOST_CHANGED.short : MOST_CHANGED.long;
  const fewest = Math.min(spelling.length * share, ...parts.map(({ changes }) => changes));
  const best = parts.filter(({ changes }) => changes <= fewest).map((part) => part.words);
  return [...new Map(best.map((run) => [run[0].ayah, run])).values()].sort((a, b) => a[0].index - b[0].index);
}
