import { fastOn, isFastForbidden } from '../../calendar/rules/fasting.js';
import { addDays, weekdayOf } from '../../core/rules/dayKeys.js';
import { PRAYERS } from '../../prayer/rules/settings.js';
import { pageOf } from '../../quran/rules/quran.js';

/** @typedef {import('../../settings/rules/settings.js').Settings} Settings */
/**
 * @typedef {object} PracticeRule
 * @property {(settings: Settings) => string} link What a tap opens.
 * @property {(day: string, settings: Settings) => boolean} [fallsOn] Without it, every day.
 * @property {import('../../library/rules/adhkarDue.js').AdhkarTime} [follows] Adhkar whose time a city gives.
 */

export const KAHF = 18;
const FRIDAY = 5;

/** @type {Record<import('./settings.js').Practice, PracticeRule>} */
export const PRACTICE_RULES = {
  morning: { link: () => 'library/dhikr?category=dhikr:morning', follows: 'morning' },
  evening: { link: () => 'library/dhikr?category=dhikr:evening', follows: 'evening' },
  portion: { link: () => 'khatmah' },
  revision: { link: () => 'hifz' },
  kahf: {
    link: ({ view }) =>
      view === 'page' ? `page/${pageOf({ surah: KAHF, ayah: 1 })}?ayah=${KAHF}:1` : `quran/${KAHF}/1`,
    fallsOn: (day) => weekdayOf(day) === FRIDAY,
  },
  accounting: { link: () => 'deeds' },
  fast: {
    link: () => 'calendar',
    // No day of Eid or tashriq speaks of a fast, even of the next day's.
    fallsOn: (day, { hijriOffset }) => !isFastForbidden(day, hijriOffset) && !!fastOn(addDays(day, 1), hijriOffset),
  },
};

/** @type {(kind: import('./settings.js').Kind) => kind is import('../../prayer/rules/settings.js').PrayerName} */
export const isPrayer = (kind) => PRAYERS.some((name) => name === kind);
