import { useEffect, useState } from 'react';
import { useData } from '../core/hooks/queries';
import { useServices, useSetting } from '../core/hooks/services';
import { useIsWatched } from '../core/hooks/useIsWatched';
import { usePeriod } from '../core/hooks/useToday';
import { watchHeading } from '../platform/compass';
import { cityWithId, nearestCity } from './rules/cities';
import { declinationAt, turnBetween } from './rules/qibla';
import { restorePrayerSettings } from './rules/settings';
import { MINUTE } from './rules/zones';
import { readCities } from './sql';

/** @typedef {import('./rules/settings').PrayerSettings} PrayerSettings */

/** How far the needle moves towards each new reading. The sensor shakes by a few degrees. */
const SMOOTHING = 0.3;

/** @param {Date} moment */
const minuteOf = (moment) => String(Math.floor(moment.getTime() / MINUTE));

/** The start of the current minute, in epoch milliseconds. */
export const useMinute = () => Number(usePeriod(minuteOf).name) * MINUTE;

export const useCities = () =>
  useData(['cities'], ['cities'], ({ content }) => content.read('cities', readCities), { structuralSharing: false });

/** @returns {(point: import('./rules/cities').Point) => Promise<ReturnType<typeof nearestCity>>} The point is kept nowhere. */
export function useNearestCity() {
  const { content } = useServices();
  return async (point) => nearestCity(await content.read('cities', readCities), point);
}

/** @returns {(change: Partial<PrayerSettings>) => Promise<void>} */
export function useChangePrayer() {
  const { settings, changeSettings } = useServices();
  return (change) => changeSettings({ prayer: { ...settings.get().prayer, ...change } });
}

/**
 * The user's own prayer settings, which need no database, or the defaults for the city that a link names.
 * @param {string | undefined} linkedId
 * @returns {import('../core/hooks/queries').Query<PrayerSettings>} With no city if the link names none that exists.
 */
export function usePrayerSettings(linkedId) {
  const own = useSetting('prayer');
  const linked = useData(
    ['linked city', linkedId],
    ['cities'],
    async ({ content }) =>
      restorePrayerSettings({ city: cityWithId(await content.read('cities', readCities), Number(linkedId)) }),
    { enabled: linkedId !== undefined },
  );
  return linkedId === undefined ? { ...linked, data: own } : linked;
}

/**
 * The device's heading from true north. The compass runs only while the screen is in front.
 * @param {import('./rules/cities').Point} point
 * @returns {import('./rules/qibla').Heading | null} null with no compass.
 */
export function useHeading(point) {
  const declination = declinationAt(point);
  const isWatched = useIsWatched();
  const [heading, setHeading] = useState(/** @type {ReturnType<typeof useHeading>} */ (null));
  useEffect(() => {
    if (!isWatched) return undefined;
    /** @type {number | undefined} */
    let smooth;
    return watchHeading((reading) => {
      if (typeof reading !== 'number') return setHeading(reading);
      smooth = smooth === undefined ? reading : smooth + SMOOTHING * turnBetween(smooth, reading);
      setHeading(Math.round(smooth + declination));
    });
  }, [isWatched, declination]);
  return heading;
}
