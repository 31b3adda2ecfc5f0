import { dateOf } from '../../core/rules/dayKeys.js';

/** @typedef {'morning' | 'evening'} AdhkarTime */
/** @typedef {AdhkarTime | 'afterPrayer' | 'sleep'} Recitation */
/** @typedef {Record<'fajr' | 'dhuhr' | 'asr' | 'maghrib' | 'isha', number>} DayTimes In epoch milliseconds. */

/** @type {Record<Recitation, string[]>} The adhkar's own chapter, and the Fortress's. Finishing either is enough. */
export const ADHKAR_CHAPTERS = {
  morning: ['dhikr:morning', 'fortress:chapter:75'],
  evening: ['dhikr:evening', 'fortress:chapter:75:evening'],
  afterPrayer: ['dhikr:after-prayer', 'fortress:chapter:66'],
  sleep: ['dhikr:sleep', 'fortress:chapter:99'],
};

/**
 * The hours on the device's clock that stand for the prayers where no city is chosen.
 * @type {(day: string) => DayTimes}
 */
export function clockTimes(key) {
  const { year, month, day } = dateOf(key);
  const at = (/** @type {number} */ hour) => new Date(year, month - 1, day, hour).getTime();
  return { fajr: at(4), dhuhr: at(12), asr: at(15), maghrib: at(18), isha: at(21) };
}

/** @type {(times: DayTimes) => Record<AdhkarTime, { from: number, until: number }>} When each is due on a day. */
export const adhkarWindows = ({ fajr, dhuhr, asr, isha }) => ({
  morning: { from: fajr, until: dhuhr },
  evening: { from: asr, until: isha },
});
