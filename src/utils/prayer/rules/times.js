import { CalculationParameters, Coordinates, PrayerTimes } from 'adhan';
import { toHijri } from '../../calendar/rules/hijri.js';
import { addDays, dateOf, daysBetween } from '../../core/rules/dayKeys.js';
import { methodOf, METHODS } from './methods.js';
import { PRAYERS, TIMES } from './settings.js';
import { cityDay, MINUTE } from './zones.js';

export { cityDay };

/** @typedef {Pick<import('../../settings/rules/settings.js').Settings, 'prayer' | 'hijriOffset'>} Settings */
/** @typedef {import('./settings.js').City} City */
/** @typedef {Record<import('./settings.js').TimeName, number>} Times In epoch milliseconds, on whole minutes. */
/** @typedef {{ name: import('./settings.js').PrayerName, at: number }} Prayer */

const RAMADAN = 9;
/** Nearer the equator twilight ends on every night, so no rule may move Fajr or Isha there. */
export const HIGH_LATITUDE = 48;
/** Lends its times to days on which the sun does not rise or does not set. */
export const STAND_IN_LATITUDE = 45;
const NIGHT_RULES = /** @type {const} */ ({
  angle: 'twilightangle',
  seventh: 'seventhofthenight',
  middle: 'middleofthenight',
});

/** @type {(timeOf: (name: import('./settings.js').TimeName) => number) => Times} */
const eachTime = (timeOf) => /** @type {Times} */ (Object.fromEntries(TIMES.map((name) => [name, timeOf(name)])));

/** @type {(times: Times) => boolean} False too where one is missing. */
const isInOrder = (times) => TIMES.slice(1).every((name, index) => times[name] > times[TIMES[index]]);

/** @type {(day: string, settings: Settings, latitude: number) => Times} */
function calculate(day, { prayer, hijriOffset }, latitude) {
  const { longitude, zone } = /** @type {City} */ (prayer.city);
  const id = methodOf(prayer);
  const method = METHODS[id];
  // A night belongs to the day after it: Ramadan's first Isha is on the eve of the first fast, and the eve of Eid has none.
  const inRamadan = method.ramadanIshaMinutes && toHijri(dateOf(addDays(day, 1)), hijriOffset)?.month === RAMADAN;
  const parameters = new CalculationParameters(
    id === 'moonsighting' ? 'MoonsightingCommittee' : 'Other',
    method.fajr,
    method.isha,
    inRamadan ? method.ramadanIshaMinutes : method.ishaMinutes,
    method.maghrib,
  );
  Object.assign(parameters.methodAdjustments, method.margins);
  parameters.madhab = prayer.asr === 'hanafi' ? 'hanafi' : 'shafi';
  parameters.rounding = method.roundsUp ? 'up' : 'nearest';
  parameters.highLatitudeRule = NIGHT_RULES[Math.abs(latitude) > HIGH_LATITUDE ? prayer.highLatitude : 'middle'];

  // adhan counts days by longitude, but Samoa and its neighbours keep the date of the other side of the date line.
  const meanNoon = Date.parse(day) + (720 - 4 * longitude) * MINUTE;
  const daysAhead = Math.abs(longitude) > 140 ? daysBetween(day, cityDay(meanNoon, zone)) : 0;
  const date = dateOf(day);
  const noon = new Date(date.year, date.month - 1, date.day - daysAhead, 12);
  const times = new PrayerTimes(new Coordinates(latitude, longitude), noon, parameters);
  return eachTime((name) => times[name].getTime());
}

/** @type {(day: string, settings: Settings) => { times: Times, isPolar: boolean }} */
function unadjusted(day, settings) {
  const { latitude } = /** @type {City} */ (settings.prayer.city);
  const times = calculate(day, settings, latitude);
  return isInOrder(times)
    ? { times, isPolar: false }
    : { times: calculate(day, settings, Math.sign(latitude) * STAND_IN_LATITUDE), isPolar: true };
}

/**
 * The times of a civil day in the chosen city, which there must be. Maghrib and Isha may fall after its midnight.
 * @type {(day: string, settings: Settings) => Times}
 */
export function prayerDay(day, settings) {
  const { times } = unadjusted(day, settings);
  let earliest = -Infinity;
  return eachTime((name) => {
    // No adjustment takes a time past its neighbour.
    const at = Math.max(earliest, times[name] + settings.prayer.adjustments[name] * MINUTE);
    earliest = at + MINUTE;
    return at;
  });
}

/**
 * @param {number} now
 * @param {Settings} settings
 * @returns {{ day: string, times: Times, previous: Prayer, next: Prayer } | null} null with no city.
 */
export function prayersAround(now, settings) {
  const { city } = settings.prayer;
  if (!city) return null;
  const day = cityDay(now, city.zone);
  const times = prayerDay(day, settings);
  /** @type {(times: Times) => Prayer[]} */
  const listed = (times) => PRAYERS.map((name) => ({ name, at: times[name] }));
  const prayers = listed(times);
  if (now < times.dhuhr) prayers.unshift(...listed(prayerDay(addDays(day, -1), settings)));
  if (now >= times.asr) prayers.push(...listed(prayerDay(addDays(day, 1), settings)));
  const coming = prayers.findIndex(({ at }) => at > now);
  return { day, times, previous: prayers[coming - 1], next: prayers[coming] };
}
