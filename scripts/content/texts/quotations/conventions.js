// How each book marks a quotation from the Qur'an.
import { parseWholeNumber } from '../../../../src/utils/core/rules/arabic.js';
import { lettersOf, spellingOf } from './letters.js';
import { findLetters } from './matching.js';
import { getMushaf } from './mushaf.js';

/**
 * What a book presents as Qur'an.
 * @typedef {import('../../../../src/utils/library/rules/markedText.js').Extent & { cited?: import('./mushaf.js').Span }} Claim
 * @typedef {(text: string, explains?: import('./mushaf.js').Span) => Claim[]} Convention
 */

const CITATION = /\[([^\]\d:]+): ?([\d٠-٩]+)(?:[ ،-]+([\d٠-٩]+))?\]/g;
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
  return surah ? { surah, first: parseWholeNumber(first) ?? 0, last: parseWholeNumber(last) ?? 0 } : undefined;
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

const WORD = /[\p{L}\p{M}]+/gu;
const SHORT_VOWEL = /[\u064e-\u0650]/g;

/** @type {Convention} Runs of vowelled words, with nothing between them but a space or an ayah's asterisk. */
function vowelledRuns(text) {
  /** @type {Claim[]} */
  const runs = [];
  for (const { index: start, 0: word } of text.matchAll(WORD)) {
    if (!isVowelled(word) && !BARE_PARTICLE.test(word)) continue;
    const [last, end] = [runs.at(-1), start + word.length];
    if (last && /^[ *]+$/.test(text.slice(last.end, start))) last.end = end;
    else runs.push({ start, end });
  }
  // One vowel only tells a word from its like, as in مَن.
  return runs.filter(({ start, end }) => (text.slice(start, end).match(SHORT_VOWEL)?.length ?? 0) > 1);
}

/**
 * Al-Sa'di's own words have hardly a vowel. Parts of his book have round brackets for braces, and parts have lost
 * their brackets. Such words count only where the mushaf has their letters. One or two words must be from the ayahs
 * that are explained, in a text that has no braces.
 * @type {Convention}
 */
export function BRACES_OR_VOWELLED(text, explains) {
  const claims = BRACES(text);
  const hasBraces = claims.length > 0;
  /** @param {{ words: import('./mushaf.js').Word[] }} run */
  const isExplained = ({ words: [{ ayah }] }) =>
    ayah.surah === explains?.surah && ayah.ayah >= explains.first && ayah.ayah <= explains.last;
  for (const claim of [...ROUND(text), ...vowelledRuns(text)]) {
    if (claims.some(({ start, end }) => start < claim.end && end > claim.start)) continue;
    const words = text.slice(claim.start, claim.end);
    const isLong = words.split(' ').length >= FEWEST_UNINTRODUCED_WORDS;
    if (findLetters(words).some((run) => isLong || (!hasBraces && isExplained(run)))) claims.push(claim);
  }
  return claims.sort((a, b) => a.start - b.start);
}

/** @type {Convention} A paragraph in the mushaf's own spelling is a quotation, with or without brackets. */
export const ORNATE_OR_UTHMANI = (text) => [...ORNATE(text), ...between(/^[^﴿\n]*ٱ[^﴿\n]*$/gm)(text)];
