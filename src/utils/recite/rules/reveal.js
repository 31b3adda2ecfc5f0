import { ayahId } from '../../quran/rules/quran.js';

/** @typedef {import('../../quran/rules/quran.js').AyahRef} AyahRef */
/** @typedef {{ ayah: AyahRef, index: number }} WordRef A word, by its index in the ayah's `wordsOf`. */
/**
 * How much of each ayah shows, always from its beginning.
 * @typedef {object} Reveal
 * @property {number} least How many words every ayah shows unasked.
 * @property {Record<string, number>} revealed How many an ayah shows, by its id.
 * @property {WordRef} [last] The word that the latest step ended on.
 * @property {Reveal} [before] How things were before that step.
 */

export const FIRST_WORDS = 1;

/** @type {(least?: number, spared?: AyahRef[]) => Reveal} */
export const hideAll = (least = 0, spared = []) => ({
  least,
  revealed: Object.fromEntries(spared.map((ayah) => [ayahId(ayah), Infinity])),
});

/** @param {WordRef} word */
export const wordId = ({ ayah, index }) => `${ayahId(ayah)}:${index}`;

/** @type {(reveal: Reveal, ayah: AyahRef) => number} It may be more than the ayah has. */
export const shownIn = ({ least, revealed }, ayah) => Math.max(least, revealed[ayahId(ayah)] ?? 0);

/** @type {(reveal: Reveal, word: WordRef) => boolean} */
export const isHidden = (reveal, { ayah, index }) => index >= shownIn(reveal, ayah);

/** @type {(reveal: Reveal, ayah: AyahRef) => Reveal} */
export const toggleAyah = (reveal, ayah) => ({
  ...reveal,
  revealed: { ...reveal.revealed, [ayahId(ayah)]: shownIn(reveal, ayah) > 0 ? 0 : Infinity },
});

/** @type {(reveal: Reveal, words: WordRef[]) => WordRef | undefined} */
export const nextHidden = (reveal, words) => words.find((word) => isHidden(reveal, word));

/**
 * One step, which shows a word and all before it.
 * @param {Reveal} reveal
 * @param {WordRef[]} words What is being recited, in order and without the ayahs' numbers.
 * @param {WordRef | undefined} last
 * @returns {Reveal}
 */
export function revealThrough(reveal, words, last) {
  if (!last || !isHidden(reveal, last)) return reveal;
  const passed = words.slice(0, words.findIndex((word) => wordId(word) === wordId(last)) + 1);
  const counts = Object.fromEntries(passed.map(({ ayah, index }) => [ayahId(ayah), index + 1]));
  return { ...reveal, revealed: { ...reveal.revealed, ...counts }, last, before: reveal };
}

/** @type {(reveal: Reveal, words: WordRef[]) => Reveal} */
export const revealWord = (reveal, words) => revealThrough(reveal, words, nextHidden(reveal, words));

/** @type {(reveal: Reveal, words: WordRef[]) => Reveal} The rest of the ayah that is being recited. */
export function revealAyah(reveal, words) {
  const next = nextHidden(reveal, words);
  const rest = words.filter(({ ayah }) => next && ayahId(ayah) === ayahId(next.ayah));
  return revealThrough(reveal, words, rest.at(-1));
}

/** @type {(reveal: Reveal) => Reveal} Takes the latest step back, however much it showed. */
export const stepBack = (reveal) => (reveal.before ? { ...reveal.before, least: reveal.least } : reveal);
