import { CalculationParameters, Coordinates, PrayerTimes } from 'adhan';
import { toHijri } from '../../calendar/rules/hijri.js';
import { RAMADAN } from '../../calendar/rules/months.js';
import { addDays, dateOf, daysBetween } from '../../core/rules/dayKeys.js';
import { methodOf, METHODS } from './methods.js';
import { PRAYERS, TIMES } from './settings.js';
import { cityDay, MINUTE } from './zones.js';

export { cityDay };

/** @typedef {Pick<import('../../settings/rules/settings.js').Settings, 'prayer' | 'hijriOffset'>} Settings */
/** @typedef {import('./settings.js').City} City */
/** @typedef {Record<import('./settings.js').TimeName, number>} Times In epoch milliseconds, on whole minutes. */
/** @typedef {{ name: import('./settings.js').PrayerName, at: number }} Prayer */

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

/** @type {(times: Times) => boolean} Where the sun only grazes the horizon, adhan can be hours out. */
const isAroundNoon = ({ sunrise, dhuhr, maghrib }) => Math.abs((sunrise + maghrib) / 2 - dhuhr) < 60 * MINUTE;

/** @type {(day: string, settings: Settings, latitude: number, byAnglesAlone?: boolean) => Times} */
function calculate(day, { prayer, hijriOffset }, latitude, byAnglesAlone) {
  const { longitude, zone } = /** @type {City} */ (prayer.city);
  const id = methodOf(prayer);
  const method = METHODS[id];
  const date = dateOf(day);
  const inRamadan = method.ramadanIshaMinutes && toHijri(date, hijriOffset)?.month === RAMADAN;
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
  if (byAnglesAlone) parameters.nightPortions = () => ({ fajr: 1, isha: 1 });

  // adhan counts days by longitude, but Samoa and its neighbours keep the date of the other side of the date line.
  const meanNoon = Date.parse(day) + (720 - 4 * longitude) * MINUTE;
  const daysAhead = daysBetween(day, cityDay(meanNoon, zone));
  const noon = new Date(date.year, date.month - 1, date.day - daysAhead, 12);
  const times = new PrayerTimes(new Coordinates(latitude, longitude), noon, parameters);
  // adhan's rounding leaves the milliseconds of a share of the night.
  return eachTime((name) => Math.floor(times[name].getTime() / MINUTE) * MINUTE);
}

/** @type {(day: string, settings: Settings) => { times: Times, isPolar: boolean }} */
function unadjusted(day, settings) {
  const { latitude } = /** @type {City} */ (settings.prayer.city);
  const times = calculate(day, settings, latitude);
  // In a short night, the middle of it or a fixed interval would take Isha up to Fajr or past it.
  if (Math.abs(latitude) > STAND_IN_LATITUDE) {
    times.isha = Math.min(times.isha, calculate(addDays(day, 1), settings, latitude).fajr - MINUTE);
  }
  return isInOrder(times) && isAroundNoon(times)
    ? { times, isPolar: false }
    : { times: calculate(day, settings, Math.sign(latitude) * STAND_IN_LATITUDE), isPolar: true };
}

/**
 * The times of a civil day in the chosen city, which there must be. Maghrib and Isha may fall after its midnight.
 * @type {(day: string, settings: Settings) => Times}
 */
export function prayerDay(day, settings) {
  const { times } = unadjusted(day, settings);
  const { adjustments } = settings.prayer;
  const isNightShortened = adjustments.fajr < 0 || TIMES.some((name) => adjustments[name] > 0);
  const nextFajr = isNightShortened
    ? unadjusted(addDays(day, 1), settings).times.fajr + adjustments.fajr * MINUTE
    : Infinity;
  let earliest = -Infinity;
  return eachTime((name) => {
    // No adjustment takes a time past its neighbour, nor past tomorrow's Fajr.
    const latest = nextFajr - (TIMES.length - TIMES.indexOf(name)) * MINUTE;
    const at = Math.max(earliest, Math.min(latest, times[name] + adjustments[name] * MINUTE));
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
  for (let days = -1; prayers[0].at > now; days -= 1)
    prayers.unshift(...listed(prayerDay(addDays(day, days), settings)));
  for (let days = 1; prayers[prayers.length - 1].at <= now; days += 1) {
    prayers.push(...listed(prayerDay(addDays(day, days), settings)));
  }
  const coming = prayers.findIndex(({ at }) => at > now);
  return { day, times, previous: prayers[coming - 1], next: prayers[coming] };
}

/** @typedef {import('./settings.js').PrayerSettings['highLatitude'] | 'seasonal' | 'polar'} Estimate */

/** @type {(day: string, settings: Settings) => Estimate | null} The rule that gave some of a day's times in place of the sun. */
export function estimateOn(day, settings) {
  const { latitude } = /** @type {City} */ (settings.prayer.city);
  if (Math.abs(latitude) <= STAND_IN_LATITUDE) return null;
  const { times, isPolar } = unadjusted(day, settings);
  if (isPolar) return 'polar';
  const isHigh = Math.abs(latitude) > HIGH_LATITUDE;
  if (methodOf(settings.prayer) === 'moonsighting') return isHigh ? 'seasonal' : null;
  const byAngles = calculate(day, settings, latitude, true);
  if (byAngles.fajr === times.fajr && byAngles.isha === times.isha) return null;
  return isHigh ? settings.prayer.highLatitude : 'middle';
}

/**
 * The night that is under way, or else the coming one. It runs from Maghrib to Fajr.
 * @type {(now: number, settings: Settings) => { middle: number, lastThird: number }}
 */
export function nightAround(now, settings) {
  const today = cityDay(now, /** @type {City} */ (settings.prayer.city).zone);
  const eve = now < prayerDay(today, settings).fajr ? addDays(today, -1) : today;
  const { maghrib } = prayerDay(eve, settings);
  const minutes = (prayerDay(addDays(eve, 1), settings).fajr - maghrib) / MINUTE;
  const after = (/** @type {number} */ share) => maghrib + Math.round(minutes * share) * MINUTE;
  return { middle: after(1 / 2), lastThird: after(2 / 3) };
}
