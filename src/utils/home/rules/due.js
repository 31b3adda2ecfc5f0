import { fastOn, isFastForbidden, occasionOfDay } from '../../calendar/rules/fasting.js';
import { hijriDayAt } from '../../calendar/rules/today.js';
import { addDays, dayKey, weekdayOf } from '../../core/rules/dayKeys.js';
import { adhkarWindows, clockTimes } from '../../library/rules/adhkarDue.js';
import { prayersAround } from '../../prayer/rules/times.js';
import { getSurah, pageOf } from '../../quran/rules/quran.js';

/** @typedef {import('../../library/rules/adhkarDue.js').Recitation} Recitation */
/** @typedef {import('../../quran/rules/readingPlace.js').Place} Place */

const HOUR_MS = 3_600_000;
const FRIDAY = 5;
const [KAHF, MULK] = [18, 67];

/**
 * Where a moment stands in the day: by the city's prayers, or with no city by the device's clock.
 * @param {Date} moment
 * @param {import('../../prayer/rules/times.js').Settings} settings
 */
export function timeOfDay(moment, settings) {
  const now = moment.getTime();
  // With no city, the code that calculates is never loaded.
  const prayers = settings.prayer.city && prayersAround(now, settings);
  const day = prayers?.day ?? dayKey(moment);
  const times = prayers?.times ?? clockTimes(day);
  // Far north, a summer's Isha falls after midnight.
  const isNight = prayers ? prayers.previous.name === 'isha' : now < times.fajr || now >= times.isha;
  const { hijriOffset } = settings;
  const hijriDay = settings.prayer.hijriTurnsAtMaghrib ? hijriDayAt(moment, settings) : day;
  return { now, day, hijriDay, times, prayers, isNight, hijriOffset };
}

/** @typedef {ReturnType<typeof timeOfDay>} TimeOfDay */

/** @type {(time: TimeOfDay) => Recitation[]} */
export function adhkarDue({ now, times, prayers, isNight }) {
  const { morning, evening } = adhkarWindows(times);
  const isDue = {
    afterPrayer: prayers && now < prayers.previous.at + HOUR_MS,
    morning: now >= morning.from && now < morning.until,
    evening: now >= evening.from && now < evening.until,
    sleep: isNight,
  };
  return /** @type {Recitation[]} */ (Object.keys(isDue)).filter((name) => isDue[name]);
}

/**
 * Where to open a surah: where its reading stopped since a moment, or else at its start. A reading that has come to
 * its last page needs no offer.
 * @type {(surah: number, places: Place[], since: number) => import('../../quran/rules/quran.js').AyahRef | null}
 */
function startOf(surah, places, since) {
  const read = places.filter(({ brief, updatedAt }) => !brief && updatedAt >= since);
  const lastPage = pageOf({ surah, ayah: getSurah(surah).ayahCount });
  if (read.some((place) => [lastPage, lastPage + 1].includes(pageOf(place)))) return null;
  return { surah, ayah: read.find((place) => place.surah === surah)?.ayah ?? 1 };
}

/** The fast to prepare for, from Asr until the Fajr at which it begins. No day of Eid or tashriq speaks of one. @param {TimeOfDay} time */
function comingFast({ now, day, times, hijriOffset }) {
  const isTomorrow = now >= times.asr;
  if (isFastForbidden(day, hijriOffset) || (!isTomorrow && now >= times.fajr)) return null;
  const fast = fastOn(addDays(day, isTomorrow ? 1 : 0), hijriOffset);
  return fast && { fast, isTomorrow };
}

/**
 * What is due now, by kind. A kind that is not due is null.
 * @param {TimeOfDay} time
 * @param {{
 *   adhkarDone: Partial<Record<Recitation, number>>, places: Place[],
 *   portion: (import('../../khatmah/rules/plan.js').Portion & { nextPage: number }) | null,
 *   revision: { left?: number } | null,
 * }} progress `adhkarDone` says until when each is done.
 */
export function dueNow(time, { adhkarDone, places, portion, revision }) {
  const { now, day, hijriDay, times, isNight, hijriOffset } = time;
  const due = adhkarDue(time);
  const adhkar = (/** @type {Recitation} */ name) =>
    due.includes(name) ? { name, isDone: now < (adhkarDone[name] ?? 0) } : null;
  const isKahfTime = weekdayOf(day) === FRIDAY && now >= times.fajr && now < times.maghrib;
  const fast = comingFast(time);
  const occasion = occasionOfDay(hijriDay, hijriOffset);
  const isTomorrow = occasion !== occasionOfDay(day, hijriOffset);
  return {
    portion,
    catchUp: portion && portion.behind > 0 ? portion : null,
    revision,
    afterPrayer: adhkar('afterPrayer'),
    morning: adhkar('morning'),
    evening: adhkar('evening'),
    sleep: adhkar('sleep'),
    // Friday's eve counts.
    kahf: isKahfTime ? startOf(KAHF, places, times.maghrib - 24 * HOUR_MS) : null,
    mulk: isNight ? startOf(MULK, places, now - 12 * HOUR_MS) : null,
    // The fast's own name says the occasion.
    occasion: occasion && occasion !== fast?.fast ? { occasion, isTomorrow } : null,
    fast,
  };
}

/** @typedef {ReturnType<typeof dueNow>} Due */
