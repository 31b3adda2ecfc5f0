// This runs at launch, so it imports nothing that calculates.
import { isInRange } from '../../core/rules/range.js';
import { PRAYERS } from '../../prayer/rules/settings.js';

const HOUR = 60;

/** Each kind that is not a prayer, with its first time in minutes after midnight. */
const USUAL_TIMES = {
  morning: 7 * HOUR,
  evening: 17 * HOUR,
  portion: 20 * HOUR,
  revision: 18 * HOUR,
  kahf: 9 * HOUR,
  accounting: 22 * HOUR,
  fast: 19 * HOUR,
};

/** @typedef {keyof typeof USUAL_TIMES} Practice */
/** @typedef {import('../../prayer/rules/settings.js').PrayerName | Practice} Kind */
/** @typedef {{ on: Kind[], minutesBefore: number, times: Record<Practice, number> }} ReminderSettings */

export const PRACTICES = /** @type {Practice[]} */ (Object.keys(USUAL_TIMES));
export const MINUTES_BEFORE = { min: 0, max: 60, step: 5 };
const TIMES = { min: 0, max: 24 * HOUR - 5, step: 5 };

/** @type {(stored: any) => ReminderSettings} */
export const restoreReminders = (stored) => ({
  on: [...PRAYERS, ...PRACTICES].filter((kind) => Array.isArray(stored?.on) && stored.on.includes(kind)),
  minutesBefore: isInRange(stored?.minutesBefore, MINUTES_BEFORE) ? stored.minutesBefore : 0,
  times: /** @type {Record<Practice, number>} */ (
    Object.fromEntries(
      PRACTICES.map((kind) => [kind, isInRange(stored?.times?.[kind], TIMES) ? stored.times[kind] : USUAL_TIMES[kind]]),
    )
  ),
});
