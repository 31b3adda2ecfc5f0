// How each book marks a quotation from the Qur'an.
import { lettersOf, spellingOf } from './letters.js';
import { findLetters } from './matching.js';
import { getMushaf } from './mushaf.js';

/**
 * What a book presents as Qur'an.
 * @typedef {import('../../../../src/utils/library/rules/markedText.js').Extent & { cited?: import('./mushaf.js').Span }} Claim
 * @typedef {(text: string) => Claim[]} Convention
 */

const CITATION = /\[([^\]\d:]+): ?(\d+)(?:[ ،-]+(\d+))?\]/g;
const CITATION_NEXT = new RegExp(`^[ .]*(?:الآية )?${CITATION.source}`);
const INTRODUCTION = /(?:تعالى|تالعى|وجل|قوله|الآية|يتلو|تاليا)[: ]*$/;
const INTRODUCTION_LENGTH = 12;
/** Round brackets with no introduction mostly hold a subject or a narrator's formula. */
const FEWEST_UNINTRODUCED_WORDS = 3;

/** @param {RegExpMatchArray | null} citation */
function spanCited(citation) {
  if (!citation) return undefined;
  const [, name, first, last = first] = citation;
  const surah = getMushaf().surahNumbers.get(spellingOf(lettersOf(name)));
  return surah ? { surah, first: Number(first), last: Number(last) } : undefined;
}

/** @type {(pattern: RegExp) => Convention} */
const between = (pattern) => (text) =>
  [...text.matchAll(pattern)].map(({ index: start, 0: { length } }) => ({
    start,
    end: start + length,
    cited: spanCited(text.slice(start + length).match(CITATION_NEXT)),
  }));

export const BRACES = between(/\{[^{}\n]*\}/g);
export const ORNATE = between(/﴿[^﴿﴾\n]*﴾/g);
const ROUND = between(/\([^(){}\n]*\)/g);

/** @type {Convention} */
export const BRACES_OR_ROUND = (text) => [
  ...BRACES(text),
  ...ROUND(text).filter(({ start, end }) => {
    if (INTRODUCTION.test(text.slice(Math.max(start - INTRODUCTION_LENGTH, 0), start))) return true;
    const words = text.slice(start, end);
    return words.split(' ').length >= FEWEST_UNINTRODUCED_WORDS && findLetters(words).length > 0;
  }),
];

/** @param {string} word Speech is printed with at most a tanween, a shadda or one telling vowel. */
const isVowelled = (word) =>
  3 * (word.match(/[\u064e-\u0650\u0652]/g)?.length ?? 0) >= lettersOf(word).length - 1 && /[\u064e-\u0650]/.test(word);

/** These have only long vowels, which some editions leave bare. */
const BARE_PARTICLE = /^(?:لا|ما|يا|في|إلا|۝)$/;

/**
 * A quotation with no brackets is the vowelled words before a reference such as [النساء:48].
 * @type {Convention}
 */
const beforeCitation = (text) =>
  [...text.matchAll(CITATION)].flatMap((citation) => {
    const before = text.slice(0, citation.index).replace(/[ .]*(?:الآية )?$/, '');
    const clause = before.slice(before.search(/[^:\]\n}]*$/));
    const words = clause.trimStart().split(' ');
    const count = words.length - 1 - words.findLastIndex((word) => !isVowelled(word) && !BARE_PARTICLE.test(word));
    // A و with no vowel is the speaker's own.
    const { length } =
      count > 0
        ? words
            .slice(-count)
            .join(' ')
            .replace(/^(?:و(?=\p{L})|۝ )/u, '')
        : words.join(' ');
    return length > 0 ? { start: before.length - length, end: before.length, cited: spanCited(citation) } : [];
  });

/** @type {Convention} */
export const BRACES_OR_CITED = (text) => [...BRACES(text), ...beforeCitation(text)];

/** @type {Convention} A paragraph in the mushaf's own spelling is a quotation, with or without brackets. */
export const ORNATE_OR_UTHMANI = (text) => [...ORNATE(text), ...between(/^[^﴿\n]*ٱ[^﴿\n]*$/gm)(text)];
