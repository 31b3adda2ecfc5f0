// The Quranic Arabic Corpus in Text-Fabric's format, set on our own words. None of its text is ever shown.
import { wordsOf } from '../../../src/utils/quran/rules/words.js';
import { getMushaf } from '../texts/quotations/mushaf.js';
import { range, skeleton } from '../texts/text.js';

/** @typedef {{ text: string, root?: string, lemma: string }} Part A stem, a prefix or a suffix. */
/** @typedef {import('../../../src/utils/study/rules/wordForms.js').Place & { shown: string, everyday: string, parts: Part[] }} Word */

/** Nodes are word parts, then ayahs, then words. Each of the last two lists its parts. */
const [FIRST_AYAH, FIRST_WORD, LAST_WORD] = [128220, 134456, 211884];

const [LATIN, ARABIC] = ["'>&<}AbptvjHxd*rzs$SDTZEgfqklmnhwYy{`#", 'ءأؤإئابةتثجحخدذرزسشصضطظعغفقكلمنهوىيٱ\u0670ء'];

/** @param {string} buckwalter Only its letters are kept. */
export const inArabic = (buckwalter) => [...buckwalter].map((sign) => ARABIC[LATIN.indexOf(sign)] ?? '').join('');

/** @param {string} file After its header, a line is a node and its value, or the value of the next node. */
function readFeature(file) {
  /** @type {string[]} */
  const values = [];
  const lines = file.slice(file.indexOf('\n\n') + 2).split('\n');
  for (const [first, second] of lines.map((line) => line.split('\t'))) {
    values[second === undefined ? Math.max(values.length, 1) : Number(first)] = second ?? first;
  }
  return values;
}

/** @param {string} text The letters on which the corpus's spelling and ours always agree. */
const consonantsOf = (text) => skeleton(text).replace(/[اويء\u06e5\u06e6]/g, '');

/**
 * Shares an ayah's parts among our words. The two texts divide seven ayahs differently, so where a word of the corpus
 * is not one of ours, the letters decide.
 * @type {(ours: string[], theirs: Part[][]) => Part[][]}
 */
function partsByWord(ours, theirs) {
  const waiting = [...theirs];
  const lettersIn = (/** @type {Part[]} */ parts) => consonantsOf(parts.map(({ text }) => text).join(''));
  let owed = '';
  const shared = ours.map((word) => {
    const letters = consonantsOf(word);
    // The second half of a part that we write as two words. The first half has its root, if there is one.
    if (owed !== '' && owed === letters) {
      owed = '';
      return [];
    }
    const parts = [...(waiting.shift() ?? [])];
    while (lettersIn(parts).length < letters.length && waiting.length > 0) parts.push(...(waiting.shift() ?? []));
    if (owed !== '' || !lettersIn(parts).startsWith(letters)) throw new Error(`The corpus lacks the word ${word}.`);
    owed = lettersIn(parts).slice(letters.length);
    return parts;
  });
  if (waiting.length > 0 || owed !== '') throw new Error(`The corpus has more words than ${ours.join(' ')}`);
  return shared;
}

/** @type {(read: import('../database.js').Read) => Word[]} Every word of the mushaf. */
export function readCorpus(read) {
  const [slots, texts, roots, lemmas] = ['oslots', 'unicode', 'root', 'lemma'].map((name) =>
    readFeature(read(`roots/${name}.tf`)),
  );
  /** @param {number} node */
  function slotsOf(node) {
    const [first, last = first] = slots[node].split('-').map(Number);
    return range(first, last);
  }
  /** @type {(slot: number) => Part} */
  const partAt = (slot) => ({
    text: texts[slot],
    root: roots[slot] && inArabic(roots[slot].replaceAll('A', '>')),
    lemma: lemmas[slot],
  });

  let node = FIRST_WORD;
  return getMushaf().ayahs.flatMap(({ surah, ayah, shown, words }, number) => {
    const end = Math.max(...slotsOf(FIRST_AYAH + number));
    const theirs = [];
    while (node <= LAST_WORD && slotsOf(node)[0] <= end) theirs.push(slotsOf(node++).map(partAt));
    const ours = wordsOf(shown);
    const everyday = new Map(words.map((word) => [shown.slice(...word.extent.shown), word.everyday]));
    return partsByWord(ours, theirs).map((parts, at) => ({
      surah,
      ayah,
      word: at,
      shown: ours[at],
      everyday: everyday.get(ours[at].replace(/^۞\s/, '')) ?? ours[at],
      parts,
    }));
  });
}
