// This runs at launch, so it imports nothing that calculates.
import { isInRange } from '../../core/rules/range.js';
import { METHOD_IDS } from './methods.js';
import { isKnownZone } from './zones.js';

export const PRAYERS = /** @type {const} */ (['fajr', 'dhuhr', 'asr', 'maghrib', 'isha']);
export const TIMES = /** @type {const} */ (['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha']);
export const ASR_SCHOOLS = /** @type {const} */ (['majority', 'hanafi']);
export const HIGH_LATITUDE_RULES = /** @type {const} */ (['angle', 'seventh', 'middle']);
export const ADJUSTMENTS = { min: -60, max: 60, step: 1 };

/** @typedef {(typeof PRAYERS)[number]} PrayerName */
/** @typedef {(typeof TIMES)[number]} TimeName */

/**
 * @typedef {object} City
 * @property {number | null} id GeoNames' id, or null for typed coordinates.
 * @property {string} name
 * @property {number} latitude
 * @property {number} longitude
 * @property {string} country
 * @property {string} zone Such as Africa/Cairo.
 */

/**
 * @typedef {object} PrayerSettings
 * @property {City | null} city
 * @property {import('./methods.js').MethodId | null} method null follows the city's country.
 * @property {(typeof ASR_SCHOOLS)[number]} asr
 * @property {(typeof HIGH_LATITUDE_RULES)[number]} highLatitude
 * @property {Record<TimeName, number>} adjustments In minutes.
 * @property {boolean} hijriTurnsAtMaghrib
 */

/** @type {(value: unknown, limit: number) => boolean} */
const isWithin = (value, limit) => typeof value === 'number' && Math.abs(value) <= limit;

/** @type {(stored: any) => City | null} */
function restoreCity(stored) {
  const { id, name, latitude, longitude, country, zone } = stored ?? {};
  const isWhole =
    [name, country, zone].every((text) => typeof text === 'string' && text.length <= 100) &&
    isKnownZone(zone) &&
    isWithin(latitude, 90) &&
    isWithin(longitude, 180);
  return isWhole ? { id: Number.isInteger(id) ? id : null, name, latitude, longitude, country, zone } : null;
}

/** @type {(stored: any) => PrayerSettings} */
export const restorePrayerSettings = (stored) => ({
  city: restoreCity(stored?.city),
  method: METHOD_IDS.includes(stored?.method) ? stored.method : null,
  asr: ASR_SCHOOLS.includes(stored?.asr) ? stored.asr : 'majority',
  highLatitude: HIGH_LATITUDE_RULES.includes(stored?.highLatitude) ? stored.highLatitude : 'angle',
  adjustments: /** @type {Record<TimeName, number>} */ (
    Object.fromEntries(
      TIMES.map((name) => [name, isInRange(stored?.adjustments?.[name], ADJUSTMENTS) ? stored.adjustments[name] : 0]),
    )
  ),
  hijriTurnsAtMaghrib: stored?.hijriTurnsAtMaghrib === true,
});
