// The search service matches by stem. This finds such words again in the device's own text, only to mark them.
import { createMarker, excerptAyah } from './excerpts.js';
import { keyOf, spell, splitWords } from './words.js';

/** @typedef {import('./query.js').TypedWord} TypedWord */

/** Stemming would turn each of these into another word, such as له. */
export const UNSTEMMED = ['الله', 'والله', 'بالله', 'فالله', 'لله', 'ولله', 'اللهم'];

const PREFIX = /^(?:[وبكف]?ال|لل)(?=..)|^و(?=...)/;
const SUFFIXES = ['ها', 'ان', 'ات', 'ون', 'ين', 'يه', 'ه', 'ي'];

/**
 * The light stem, as the service's `arabic_stem` gives it.
 * @param {string} key
 */
export function stemOf(key) {
  if (UNSTEMMED.includes(key)) return key;
  return SUFFIXES.reduce(
    (stem, suffix) =>
      stem.length >= suffix.length + 2 && stem.endsWith(suffix) ? stem.slice(0, -suffix.length) : stem,
    key.replace(PREFIX, ''),
  );
}

/** @param {TypedWord[]} typed */
export function createStemMarker(typed) {
  const stems = new Set(typed.map(({ key }) => stemOf(key)));
  /** @param {string} key */
  const isKin = (key) => stems.has(stemOf(key));
  /** @param {string} shown */
  const isKinInAyah = (shown) => splitWords(shown).some((word) => isKin(keyOf(spell(word))) || isKin(keyOf(word)));

  return {
    /** @param {string} text */
    ayah: (text) =>
      excerptAyah(
        text,
        text.split(' ').flatMap((shown, at) => (isKinInAyah(shown) ? [at] : [])),
      ),
    /** @param {string} text */
    prose(text) {
      const keys = [...new Set(splitWords(text))].map(keyOf).filter(isKin);
      const place = { from: 0, to: 1 };
      const readings = keys.map((stem, entry) => ({ ...place, stem, entry, cost: 0 }));
      return createMarker(keys, { letters: '', words: [{ ...typed[0], ...place }] }, readings).excerpt(text);
    },
  };
}
