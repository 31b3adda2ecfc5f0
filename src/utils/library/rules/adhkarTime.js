// No one's evening adhkar are under way at either of these hours.
const MORNING = { from: 3, until: 12 };

const MINUTE_MS = 60_000;
/** A pause this long is still the same recitation, whatever hour strikes in it. */
const PAUSE_MINUTES = 30;
/** Shorter than the time from one prayer's adhkar to the next one's. */
const SITTING_MINUTES = 45;
/** Lets a recitation run past the next prayer's time, and is over before that prayer is. */
const PRAYER_PAUSE_MINUTES = 10;
const BEDTIME_MINUTES = 180;
/** The texts prescribe these counts once a day. */
const DAILY_TARGET = 100;

/** No occasion lasts longer, so a count that ends later was made under a wrong clock. */
export const LONGEST_OCCASION_MS = 26 * 60 * MINUTE_MS;

/** @typedef {{ hours: number[] } | { minutes: number }} Occasion It ends at one of these hours, or this long after a tap. */

const [DAY, HALF_DAY, BEDTIME, SITTING] = [
  { hours: [0] },
  { hours: [MORNING.from, MORNING.until] },
  { minutes: BEDTIME_MINUTES },
  { minutes: SITTING_MINUTES },
];

/** @type {Record<string, Occasion>} */
const OCCASIONS = {
  'dhikr:morning': DAY,
  'dhikr:evening': HALF_DAY,
  'dhikr:sleep': BEDTIME,
  'dhikr:waking': BEDTIME,
  'fortress:chapter:1': BEDTIME,
  'fortress:chapter:75': DAY,
  'fortress:chapter:75:evening': HALF_DAY,
  'fortress:chapter:99': BEDTIME,
};

/** @type {(hour: number, after: Date) => number} */
function nextStrikeOf(hour, after) {
  const day = after.getDate() + (after.getHours() < hour ? 0 : 1);
  return new Date(after.getFullYear(), after.getMonth(), day, hour).getTime();
}

/**
 * When a chapter's counts start afresh, if this tap is the last. It is a whole minute, as the screens' clock is.
 * @type {(counted: { chapterId: string, target: number, nextPrayerAt?: number }, tapped: Date) => number}
 */
export function occasionEnd({ chapterId, target, nextPrayerAt }, tapped) {
  const occasion = OCCASIONS[chapterId] ?? (target >= DAILY_TARGET ? DAY : SITTING);
  const after = (/** @type {number} */ minutes) => (Math.ceil(tapped.getTime() / MINUTE_MS) + minutes) * MINUTE_MS;
  if (nextPrayerAt) return Math.max(nextPrayerAt, after(PRAYER_PAUSE_MINUTES));
  if ('minutes' in occasion) return after(occasion.minutes);
  return Math.max(after(PAUSE_MINUTES), Math.min(...occasion.hours.map((hour) => nextStrikeOf(hour, tapped))));
}

/** @type {(endsAt: number, now: number) => boolean} */
export const stillCounts = (endsAt, now) => endsAt > now && endsAt <= now + LONGEST_OCCASION_MS;
