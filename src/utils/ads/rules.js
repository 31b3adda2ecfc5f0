/** @typedef {{ name: string, params?: object }} Place A screen, as the navigator names it. */
/** @typedef {Partial<Record<'banner' | 'interstitial', string>>} AdUnits */

const INTERSTITIAL_GAP_MS = 5 * 60_000;
const LAUNCH_QUIET_MS = 60_000;

/** Only the screens listed here may show ads, so a new screen has none. None of these shows an ayah or a dhikr. */
const WITH_ADS = ['Home', 'Listen', 'Watch', 'Library'];

/**
 * A category shows texts or adhkar, and the filter shows titles that quote ayahs, so neither has ads.
 * @param {Place | undefined} place
 */
export const allowsAds = (place) =>
  place !== undefined &&
  WITH_ADS.includes(place.name) &&
  !['category', 'filtering'].some((name) => Reflect.get(place.params ?? {}, name));

/**
 * @param {{
 *   from?: Place, to: Place, isAudioOn: boolean, now: number, launchedAt: number, lastShownAt: number,
 * }} move
 */
export const allowsInterstitial = ({ from, to, isAudioOn, now, launchedAt, lastShownAt }) =>
  allowsAds(from) &&
  allowsAds(to) &&
  from?.name !== to.name &&
  !isAudioOn &&
  now - launchedAt >= LAUNCH_QUIET_MS &&
  now - lastShownAt >= INTERSTITIAL_GAP_MS;

/**
 * @param {Record<string, AdUnits | undefined>} byCountry
 * @param {string} country
 * @returns {AdUnits}
 */
export const unitsFor = (byCountry, country) => ({ ...byCountry.default, ...byCountry[country] });
