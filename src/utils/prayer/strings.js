import { weekdayOf } from '../core/rules/dayKeys.js';
import { defineStrings } from '../core/strings/defineStrings.js';
import { countingIn } from '../core/strings/plural.js';
import { MINUTE, wallClock } from './rules/zones.js';

const FRIDAY = 5;
const NAMES = { fajr: 'الفجر', sunrise: 'الشروق', dhuhr: 'الظهر', asr: 'العصر', maghrib: 'المغرب', isha: 'العشاء' };

/** What Home and the reminders share with the prayer screens. */
export const prayerStrings = defineStrings((n) => {
  const counting = countingIn(n);
  // The duals are those that follow «بعد» or «منذ».
  const hours = counting('ساعة', 'ساعتين', 'ساعات', 'ساعة', 'ساعة');
  const minutes = counting('دقيقة', 'دقيقتين', 'دقائق', 'دقيقة', 'دقيقة');

  /** @type {(count: number) => string} */
  const duration = (count) =>
    [count >= 60 && hours(Math.floor(count / 60)), count % 60 > 0 && minutes(count % 60)].filter(Boolean).join(' و');

  /** @type {(at: number, zone: string) => string} */
  function bareClock(at, zone) {
    const clock = wallClock(at, zone);
    return n(`${clock.getUTCHours() % 12 || 12}:${String(clock.getUTCMinutes()).padStart(2, '0')}`);
  }

  return {
    title: 'مواقيت الصلاة',
    /** @type {(name: import('./rules/settings.js').TimeName, day?: string) => string} Given the day, Friday's Dhuhr is الجمعة. */
    name: (name, day) => (name === 'dhuhr' && day && weekdayOf(day) === FRIDAY ? 'الجمعة' : NAMES[name]),
    bareClock,
    /** @type {(at: number, zone: string) => string} Such as «٥:٠٧ ص», on the zone's clock. */
    clock: (at, zone) => `${bareClock(at, zone)}\u00a0${wallClock(at, zone).getUTCHours() < 12 ? 'ص' : 'م'}`,
    duration,
    /** @type {(milliseconds: number) => string} Such as «بعد ساعتين و٥ دقائق». */
    timeLeft: (milliseconds) => (milliseconds > 0 ? `بعد ${duration(Math.ceil(milliseconds / MINUTE))}` : 'الآن'),
  };
});
