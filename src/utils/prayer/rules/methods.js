/**
 * @typedef {object} Method
 * @property {number} fajr Degrees of the sun below the horizon, as are `isha` and `maghrib`.
 * @property {number} [isha]
 * @property {number} [maghrib] Where it is not sunset.
 * @property {number} [ishaMinutes] After Maghrib, in place of an angle.
 * @property {number} [ramadanIshaMinutes]
 * @property {Partial<Record<import('./settings.js').TimeName, number>>} [margins] Minutes that the authority adds.
 * @property {boolean} [roundsUp]
 * @property {string} countries Where it is the default. This mapping is model-labelled.
 */

const TABLE = {
  ummAlQura: { fajr: 18.5, ishaMinutes: 90, ramadanIshaMinutes: 120, countries: 'SA' },
  league: { fajr: 18, isha: 17, margins: { dhuhr: 1 }, countries: '' },
  egypt: { fajr: 19.5, isha: 17.5, margins: { dhuhr: 1 }, countries: 'EG SD SS LY SY LB' },
  emirates: { fajr: 18.2, isha: 18.2, margins: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 }, countries: 'AE' },
  kuwait: { fajr: 18, isha: 17.5, countries: 'KW' },
  qatar: { fajr: 18, ishaMinutes: 90, countries: 'QA' },
  jordan: { fajr: 18, isha: 18, margins: { maghrib: 5 }, countries: 'JO PS' },
  morocco: { fajr: 19, isha: 17, margins: { dhuhr: 5, maghrib: 5 }, countries: 'MA EH' },
  algeria: { fajr: 18, isha: 17, countries: 'DZ' },
  tunisia: { fajr: 18, isha: 18, countries: 'TN' },
  turkey: { fajr: 18, isha: 17, margins: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 }, countries: 'TR' },
  karachi: { fajr: 18, isha: 18, margins: { dhuhr: 1 }, countries: 'PK IN BD AF' },
  singapore: { fajr: 20, isha: 18, margins: { dhuhr: 1 }, roundsUp: true, countries: 'SG MY ID BN' },
  tehran: { fajr: 17.7, isha: 14, maghrib: 4.5, countries: 'IR' },
  northAmerica: { fajr: 15, isha: 15, margins: { dhuhr: 1 }, countries: 'US CA' },
  moonsighting: { fajr: 18, isha: 18, margins: { dhuhr: 5, maghrib: 3 }, countries: 'GB' },
  russia: { fajr: 16, isha: 15, countries: 'RU' },
  france: { fajr: 12, isha: 12, countries: '' },
};

/** @typedef {keyof typeof TABLE} MethodId */

/** @type {Record<MethodId, Method>} */
export const METHODS = TABLE;
export const METHOD_IDS = /** @type {MethodId[]} */ (Object.keys(METHODS));

/** @type {(country: string) => MethodId} */
export const methodIn = (country) =>
  METHOD_IDS.find((id) => country !== '' && METHODS[id].countries.split(' ').includes(country)) ?? 'league';

/** @type {(prayer: import('./settings.js').PrayerSettings) => MethodId} */
export const methodOf = ({ method, city }) => method ?? methodIn(city?.country ?? '');
