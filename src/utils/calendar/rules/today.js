import { addDays, dayKey } from '../../core/rules/dayKeys.js';
import { cityDay, prayerDay } from '../../prayer/rules/times.js';

/**
 * The civil day whose Hijri date holds now. For a user who asks, it is tomorrow from the city's Maghrib on.
 * @type {(moment: Date, settings: import('../../prayer/rules/times.js').Settings) => string}
 */
export function hijriDayAt(moment, settings) {
  const { city, hijriTurnsAtMaghrib } = settings.prayer;
  if (!city || !hijriTurnsAtMaghrib) return dayKey(moment);
  const now = moment.getTime();
  const day = cityDay(now, city.zone);
  return now >= prayerDay(day, settings).maghrib ? addDays(day, 1) : day;
}
