import { isInRange } from '../../core/rules/range.js';

export const DAILY_LIMITS = { min: 1, max: 120, step: 1 };
export const LONGEST_GAPS = { min: 7, max: 90, step: 1 };
/** In pages. */
export const PORTIONS = [0, 0.25, 0.5, 1, 2];

/**
 * @typedef {object} HifzSettings
 * @property {number} dailyLimit The most pages that a day offers, new and old together.
 * @property {number} longestGap The most days between two revisions of a page.
 * @property {number} portion How much is new each day.
 * @property {'forward' | 'backward'} direction From al-Baqarah on, or from an-Nas back.
 */

/** @type {(stored: any) => HifzSettings} */
export const restoreHifzSettings = (stored) => ({
  dailyLimit: isInRange(stored?.dailyLimit, DAILY_LIMITS) ? stored.dailyLimit : 10,
  longestGap: isInRange(stored?.longestGap, LONGEST_GAPS) ? stored.longestGap : 30,
  portion: PORTIONS.includes(stored?.portion) ? stored.portion : 0.5,
  direction: stored?.direction === 'forward' ? 'forward' : 'backward',
});
