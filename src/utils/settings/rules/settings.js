import { isInRange } from '../../core/rules/range.js';
import { parseTafsir, TAFSIRS } from '../../library/rules/tafsirs.js';
import { restorePrayerSettings } from '../../prayer/rules/settings.js';
import { restoreReminders } from '../../reminders/rules/settings.js';
import { restoreHifzSettings } from '../../hifz/rules/settings.js';
import { restoreDrillSettings } from '../../audio/rules/drillSettings.js';
import { digitsIn } from './region.js';

export const FONT_SIZES = { min: 18, max: 40, step: 2 };
/** System text from this scale up counts as large. */
export const LARGE_TEXT = 1.25;
export const HIJRI_OFFSETS = { min: -2, max: 2, step: 1 };
const THEMES = /** @type {const} */ (['system', 'light', 'dark']);
const VIEWS = /** @type {const} */ (['page', 'flow']);
const DIGITS = /** @type {const} */ (['arabic', 'western']);

/** @typedef {(typeof VIEWS)[number]} View The printed page, or flowing text. */

/**
 * @typedef {object} Settings
 * @property {View | null} view null until one is chosen.
 * @property {'list' | 'cards'} adhkarView `cards` shows one at a time.
 * @property {number} fontSize
 * @property {number} hijriOffset
 * @property {(typeof THEMES)[number]} theme
 * @property {(typeof DIGITS)[number]} digits
 * @property {boolean} wifiOnly Downloads wait while the connection is cellular.
 * @property {boolean} onlineSearch
 * @property {import('../../library/rules/tafsirs.js').Tafsir} tafsir The one that was last chosen for reading.
 * @property {ReturnType<typeof restorePrayerSettings>} prayer
 * @property {ReturnType<typeof restoreReminders>} reminders
 * @property {ReturnType<typeof restoreHifzSettings>} hifz
 * @property {ReturnType<typeof restoreDrillSettings>} drill
 * @property {string | null} country From the user's location, if they asked for that.
 */

/**
 * Each damaged or missing setting takes its default; the others are kept.
 * @param {any} stored
 * @param {string} deviceCountry
 * @returns {Settings}
 */
export const restoreSettings = (stored, deviceCountry) => ({
  view: VIEWS.includes(stored?.view) ? stored.view : null,
  adhkarView: stored?.adhkarView === 'cards' ? 'cards' : 'list',
  fontSize: isInRange(stored?.fontSize, FONT_SIZES) ? stored.fontSize : 26,
  hijriOffset: isInRange(stored?.hijriOffset, HIJRI_OFFSETS) ? stored.hijriOffset : 0,
  theme: THEMES.includes(stored?.theme) ? stored.theme : 'system',
  digits: DIGITS.includes(stored?.digits) ? stored.digits : digitsIn(deviceCountry),
  wifiOnly: stored?.wifiOnly !== false,
  onlineSearch: stored?.onlineSearch !== false,
  tafsir: parseTafsir(stored?.tafsir) ?? TAFSIRS[0],
  prayer: restorePrayerSettings(stored?.prayer),
  reminders: restoreReminders(stored?.reminders),
  hifz: restoreHifzSettings(stored?.hifz),
  drill: restoreDrillSettings(stored?.drill),
  country: /^[A-Z]{2}$/.test(stored?.country) ? String(stored.country) : null,
});
