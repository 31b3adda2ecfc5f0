import { isInRange } from '../../core/rules/range.js';

export const DRILL_COUNTS = { min: 1, max: 30, step: 1 };

/**
 * A drill goes through its range in stages. A stage is one ayah or, if it is cumulative, all from the first to that one.
 * @typedef {object} DrillSettings
 * @property {number} times How often each stage is played.
 * @property {number} rounds How often the whole is played.
 * @property {boolean} isCumulative
 * @property {boolean} hasSilence After each play, as long as it was.
 * @property {boolean} hasRoundSilence Between two rounds, as long as the whole range.
 */

/** @type {(stored: any) => DrillSettings} */
export const restoreDrillSettings = (stored) => ({
  times: isInRange(stored?.times, DRILL_COUNTS) ? stored.times : 3,
  rounds: isInRange(stored?.rounds, DRILL_COUNTS) ? stored.rounds : 1,
  isCumulative: stored?.isCumulative === true,
  hasSilence: stored?.hasSilence === true,
  hasRoundSilence: stored?.hasRoundSilence === true,
});
