import { addDays } from '../../core/rules/dayKeys.js';

/** @typedef {'nextAyah' | 'missingWord'} Mode */
/** @typedef {{ surah: number, from: number, to: number, mode: Mode }} Scope */
/** @typedef {import('../../quran/rules/quran.js').AyahRef & { word: number }} Asked `word` counts from 1, or is WHOLE_AYAH. */
/** @typedef {import('../../quran/rules/quran.js').AyahRef & { word: number | null }} Item With null, any word may go missing. */
/** @typedef {Scope & { id: string, total: number, correct: number, createdAt: number }} Attempt */

export const WHOLE_AYAH = 0;
export const QUESTION_COUNTS = { min: 5, max: 30 };

/** The days until a mistake returns, after each right answer in a row. One more right answer retires it. */
const REVIEW_INTERVALS = [1, 3, 7, 14, 30];
export const LONGEST_REVIEW_INTERVAL = Math.max(...REVIEW_INTERVALS);

/**
 * An ayah is asked once, since a second question would show the first one's answer.
 * @param {Scope} scope
 */
export const mostQuestions = ({ from, to, mode }) => to - from + (mode === 'nextAyah' ? 0 : 1);

/**
 * @param {Scope} scope
 * @returns {'reversed' | 'tooShort' | null}
 */
export function rangeProblem(scope) {
  if (scope.from > scope.to) return 'reversed';
  return mostQuestions(scope) === 0 ? 'tooShort' : null;
}

/**
 * @template T
 * @param {T[]} items
 * @param {() => number} random
 */
export const shuffled = (items, random) =>
  items
    .map((item) => ({ item, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ item }) => item);

/**
 * Draws the ayahs to ask. They come in the mushaf's order, so that no prompt shows a later answer.
 * @param {Scope} scope
 * @param {number} count
 * @param {() => number} random
 * @returns {Item[]}
 */
export function drawItems(scope, count, random) {
  const ayahs = Array.from({ length: mostQuestions(scope) }, (_, index) => scope.to - index);
  return shuffled(ayahs, random)
    .slice(0, count)
    .sort((a, b) => a - b)
    .map((ayah) => ({ surah: scope.surah, ayah, word: scope.mode === 'nextAyah' ? WHOLE_AYAH : null }));
}

/**
 * @param {number} streak Right answers in a row, before this one.
 * @param {string} today
 * @returns {string | null} The day of the next review after a right answer, or null if none is needed.
 */
export const nextReviewDay = (streak, today) =>
  streak < REVIEW_INTERVALS.length ? addDays(today, REVIEW_INTERVALS[streak]) : null;
