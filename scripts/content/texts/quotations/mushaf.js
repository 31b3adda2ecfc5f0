import { toArabicDigits } from '../../../../src/utils/core/rules/arabic.js';
import { splitWords } from '../../../../src/utils/search/rules/words.js';
import { locate } from '../../searchAyahs.js';
import { readVerified, SOURCES } from '../../sources.js';
import { lettersOf, spellingOf } from './letters.js';

/** @typedef {import('../../../../src/utils/library/rules/markedText.js').Span} Span */
/** @typedef {{ surah: number, ayah: number, shown: string, copied: string, words: Word[] }} Ayah */

/**
 * The least that a quotation can take from an ayah. يا أيها is one, since the mushaf writes it as one word.
 * @typedef {object} Word
 * @property {Ayah} ayah
 * @property {number} index Among all the mushaf's.
 * @property {string} everyday
 * @property {string[]} spellings The everyday one first.
 * @property {Record<'shown' | 'copied', number[]>} extent Where it starts and ends in each of its ayah's texts.
 */

/** @type {[RegExp, string][]} Other accepted spellings of a word. None of them is another reading. */
const RESPELLINGS = [
  [/سماوات/, 'سموات'],
  [/داوود/, 'داود'],
  [/اسحاق/, 'اسحق'],
  [/^الزني$/, 'الزنا'],
  [/شيء$/, 'شء'],
  [/^([وفب]?(?:رحم|نعم|امرا|لعن|سن|جن|مرضا))ت$/, '$1ه'],
];

/** @param {{ file: string, sha256: string }} source */
const readJson = (source) => JSON.parse(readVerified(source).toString());

/**
 * For each everyday word, the extent of the written word that holds it.
 * @type {(plain: string[], text: string) => number[][]}
 */
function extentsIn(plain, text) {
  const extents = [...text.matchAll(/\S+/g)].map(({ index, 0: word }) => [index, index + word.length]);
  return locate(plain, extents.map((extent) => text.slice(...extent)).join(' ')).map(({ at }) => extents[at]);
}

/** @type {<T>(read: (text: string) => T) => (text: string) => T} */
export function remembered(read) {
  const known = new Map();
  return (text) => known.get(text) ?? known.set(text, read(text)).get(text);
}

function readMushaf() {
  /** @type {[string[], string[], { surah: number, ayah: number, text: string }[]]} */
  const [shownTexts, plainTexts, verses] = [
    readJson(SOURCES.displayText),
    readJson(SOURCES.everydayText),
    readJson(SOURCES.copyText),
  ];
  const spell = remembered((text) => spellingOf(lettersOf(text)));
  /** @type {Word[]} */
  const words = [];
  /** @type {Ayah[]} */
  const ayahs = verses.map(({ surah, ayah, text }, at) => ({
    surah,
    ayah,
    shown: shownTexts[at],
    copied: text,
    words: [],
  }));

  ayahs.forEach((ayah, number) => {
    const plain = splitWords(plainTexts[number].replace(/[\u06d6-\u06ed]/g, ''));
    const [shown, copied] = [extentsIn(plain, ayah.shown), extentsIn(plain, ayah.copied)];
    for (let first = 0, last = 0; first < plain.length; first = last += 1) {
      while (shown[last + 1] === shown[last] || copied[last + 1] === copied[last]) last += 1;
      const extent = { shown: [shown[first][0], shown[last][1]], copied: [copied[first][0], copied[last][1]] };
      const everyday = plain.slice(first, last + 1).join(' ');
      const usual = spell(everyday);
      const written = [ayah.shown.slice(...extent.shown), ayah.copied.slice(...extent.copied)].map(spell);
      const others = [...written, ...RESPELLINGS.map((rule) => usual.replace(...rule))];
      const word = { ayah, index: words.length, everyday, spellings: [...new Set([usual, ...others])], extent };
      words.push(word);
      ayah.words.push(word);
    }
  });

  /** @type {Map<string, Word[]>} */
  const bySpelling = new Map();
  for (const word of words) {
    for (const spelling of word.spellings) {
      if (!bySpelling.get(spelling)?.push(word)) bySpelling.set(spelling, [word]);
    }
  }
  /** @type {{ number: number, name: string }[]} */
  const surahs = readJson(SOURCES.surahs);
  return { ayahs, words, bySpelling, surahNumbers: new Map(surahs.map(({ number, name }) => [spell(name), number])) };
}

/** @type {ReturnType<typeof readMushaf> | undefined} */
let mushaf;
export const getMushaf = () => (mushaf ??= readMushaf());

/** @type {(words: Word[]) => Span} */
export const spanOf = (words) => ({
  surah: words[0].ayah.surah,
  first: words[0].ayah.ayah,
  last: words[words.length - 1].ayah.ayah,
});

/** @type {(span: Span) => Word[]} */
export const wordsAt = ({ surah, first, last }) =>
  getMushaf()
    .ayahs.filter((at) => at.surah === surah && at.ayah >= first && at.ayah <= last)
    .flatMap(({ words }) => words);

/**
 * A run of words, cut from the verified texts. Ayahs are parted by their numbers, and a run of whole ayahs ends with one.
 * @param {Word[]} words
 * @param {boolean} isNumbered False where the words could be any of several ayahs.
 */
export function textsOf(words, isNumbered) {
  const ayahs = [...new Set(words.map(({ ayah }) => ayah))];
  const isWhole = ayahs.flatMap((ayah) => ayah.words).length === words.length;
  /** @type {(encoding: 'shown' | 'copied', numbered: (digits: string) => string) => string} */
  const cut = (encoding, numbered) =>
    ayahs
      .map((ayah, at) => {
        const own = words.filter((word) => word.ayah === ayah);
        const text = ayah[encoding].slice(own[0].extent[encoding][0], own[own.length - 1].extent[encoding][1]);
        if (!isNumbered) return text;
        return isWhole || at < ayahs.length - 1 ? text + numbered(toArabicDigits(ayah.ayah)) : text;
      })
      .join(' ');
  return { shown: cut('shown', (digits) => `\u00a0${digits}`), copied: cut('copied', (digits) => ` (${digits})`) };
}
