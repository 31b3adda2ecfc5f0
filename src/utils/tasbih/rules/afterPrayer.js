import { AFTER_PRAYER_TITLE, PHRASES } from '../strings.js';

const [TASBIH, TAHMID, TAKBIR, TAHLIL] = PHRASES;

/** The Fortress's item whose steps these are. The words that are shown are read from it. */
export const AFTER_PRAYER_ITEM = 'fortress:69';

/** A step's `phrase` only names its act in the garden. */
export const STEPS = [
  { phrase: TASBIH, target: 33 },
  { phrase: TAHMID, target: 33 },
  { phrase: TAKBIR, target: 33 },
  { phrase: TAHLIL, target: 1 },
];

/** @param {number} index The taps that come before a step. */
const startOf = (index) => STEPS.slice(0, index).reduce((sum, { target }) => sum + target, 0);

/**
 * The whole sequence is one session, so no tap or kill can fall between two steps.
 * @type {import('./session.js').Goal}
 */
export const AFTER_PRAYER = { phrase: AFTER_PRAYER_TITLE, target: startOf(STEPS.length), sequence: 'afterPrayer' };

/**
 * What is being said now, and its own count. A session that is no sequence is its only step, and a complete sequence
 * gives its whole count.
 * @param {import('./session.js').Session} session
 */
export function stepOf({ phrase, target, count, sequence }) {
  if (!sequence) return { phrase, target, count, index: 0 };
  const index = STEPS.filter((_, each) => startOf(each) <= count).length - 1;
  if (count >= target) return { ...STEPS[index], target, count, index };
  return { ...STEPS[index], count: count - startOf(index), index };
}
