// Al-Muyassar fi Gharib al-Qur'an. An entry names its ayah and repeats the words that it explains, and those are used
// only to find the same words in our own text.
import { parseWholeNumber } from '../../../src/utils/core/rules/arabic.js';
import { wordsOf } from '../../../src/utils/quran/rules/words.js';
import { getMushaf } from '../texts/quotations/mushaf.js';
import { tidy } from '../texts/text.js';

/** @typedef {{ head: string, text: string }} Entry */
/** @typedef {{ first: number, last: number }} Run Of an ayah's words. */

export const GHARIB = 'gharib/ghareeb-words.txt';

const PASSAGE = /^.*?﴾ \[[^\]:]+: ([٠-٩]+)(?:-[٠-٩]+)?\] /;
const ENTRY = /^(?:([٠-٩]+)- )?﴿([^﴾]+)﴾:(?: [:.](?= ))? (.+)$/;
const PAGE_NUMBER = /^[٠-٩]*$/;
/** The quotation that follows is on a line of its own, as if it were an entry. */
const BREAKS_OFF = /تَ?عَ?الى:$/;
const PAUSE = /[\u06d6-\u06db]/;
const CONJUNCTION = /^(?:۞\s)?[وف]ّ?َّ?/;

/** @type {[RegExp, string][]} The book has another King Fahd encoding of the same spelling. */
const ENCODINGS = [
  [/ا\u0654\u0653|ا\u0653\u0654/g, '\u064e\u0654ا'],
  [/ء/g, '\u0654'],
  [/\u08f0/g, '\u0657'],
  [/\u08f1/g, '\u065e'],
  [/\u08f2/g, '\u0656'],
  [/\u065c/g, '\u06ea'],
  [/^\p{M}+/u, ''],
  [/[\s\u0640\u06d6-\u06db\u06de\u06e4\u06e9]/g, ''],
];

/** @param {string} words Their letters, and the marks of each, whose order the two encodings do not share. */
function signatureOf(words) {
  const even = ENCODINGS.reduce((text, rule) => text.replace(...rule), words.normalize('NFD'));
  return even.replace(/\p{M}+/gu, (marks) => [...marks].sort().join(''));
}

/** @type {(book: string) => Map<string, Entry[]>} By ayah, in the book's order. */
function readEntries(book) {
  const entries = new Map();
  let [surah, id] = [0, ''];
  for (const line of book.split(/\r?\n/).filter((text) => !PAGE_NUMBER.test(text))) {
    if (PASSAGE.exec(line)?.[1] === '١') surah += 1;
    const [, number, head, text] = ENTRY.exec(line.replace(PASSAGE, '')) ?? [];
    if (!head) throw new Error(`${GHARIB} has a line that is no entry: ${line}`);
    if (number) id = `${surah}:${parseWholeNumber(number)}`;
    entries.set(id, [...(entries.get(id) ?? []), { head, text: tidy(text) }]);
  }
  return entries;
}

/** @type {(head: string, words: string[]) => Run[]} Whole words with a head's letters and vowels, a conjunction aside. */
function runsOf(head, words) {
  const wanted = signatureOf(head);
  const most = wordsOf(head).length + 1;
  return words.flatMap((_, first) =>
    words.slice(first, first + most).flatMap((_word, more) => {
      const run = words.slice(first, first + more + 1).join(' ');
      const isSame = [run, run.replace(CONJUNCTION, '')].some((form) => signatureOf(form) === wanted);
      // The book leaves out some pause marks, but adds none.
      const lacksPause = PAUSE.test(head.slice(-1)) && !PAUSE.test(run.slice(-1));
      return isSame && !lacksPause ? { first, last: first + more } : [];
    }),
  );
}

/**
 * The book goes through an ayah from its start, so an entry's words come after those of the entry before it.
 * @type {(choices: Run[][]) => Run[][]} What that leaves of each entry's runs. Where the book breaks its order, all.
 */
function inOrder(choices) {
  const left = [...choices];
  const found = [...left.keys()].filter((at) => left[at].length > 0);
  let [after, before] = [-1, Infinity];
  for (const at of found) {
    left[at] = left[at].filter(({ first }) => first > after);
    if (left[at].length === 0) return choices;
    after = left[at][0].first;
  }
  for (const at of found.reverse()) {
    left[at] = left[at].filter(({ first }) => first < before);
    before = left[at][left[at].length - 1].first;
  }
  return left;
}

/**
 * An ayah's entries, each with the runs that it may mean, or with why it is left out.
 * @type {(entries: Entry[], words: string[]) => (Entry & { runs: Run[], fault?: string })[]}
 */
export function placeEntries(entries, words) {
  // A head that runs across two ayahs is given under both.
  const found = entries.map(({ head }) => head.split(' ۞ ').flatMap((part) => runsOf(part, words)));
  return inOrder(found).map((runs, at) => {
    const { head, text } = entries[at];
    const faults = {
      'words not in the ayah': runs.length === 0,
      // This copy sometimes repeats a head in place of its neighbour's, so one of the two meanings is another word's.
      'head repeated': entries.filter((other) => other.head === head).length > found[at].length,
      'sentence cut short': BREAKS_OFF.test(text),
    };
    return { head, text, runs, fault: Object.entries(faults).find(([, holds]) => holds)?.[0] };
  });
}

/**
 * @type {(book: string, drop: import('../texts/tables.js').Drop) =>
 *   Record<number, Record<number, import('../../../src/utils/study/sql.js').StoredMeaning[]>>} By surah and ayah.
 */
export function importMeanings(book, drop) {
  const entries = readEntries(book);
  /** @type {ReturnType<typeof importMeanings>} */
  const meanings = {};
  for (const { surah, ayah, shown } of getMushaf().ayahs) {
    const id = `${surah}:${ayah}`;
    for (const { head, text, runs, fault } of placeEntries(entries.get(id) ?? [], wordsOf(shown))) {
      if (fault || runs.length > 1) drop(fault ?? 'listed, but its words recur in the ayah', `${id} ${head}`);
      if (fault) continue;
      const [{ first, last }] = runs;
      ((meanings[surah] ??= {})[ayah] ??= []).push(runs.length > 1 ? [text, first, last, 1] : [text, first, last]);
    }
  }
  return meanings;
}
