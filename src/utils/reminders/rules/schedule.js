import { addDays, dateOf } from '../../core/rules/dayKeys.js';
import { adhkarWindows } from '../../library/rules/adhkarDue.js';
import { prayerDay } from '../../prayer/rules/times.js';
import { MINUTE } from '../../prayer/rules/zones.js';
import { reminderStrings } from '../strings.js';
import { isPrayer, PRACTICE_RULES } from './kinds.js';

/** @typedef {import('./settings.js').Kind} Kind */
/** @typedef {import('./kinds.js').Settings} Settings */
/** @typedef {(day: string, minutes: number) => number} Clock The moment at which a clock shows that time on that day. */
/**
 * @typedef {object} Occurrence
 * @property {Kind} kind
 * @property {string} day On the device's clock if `byClock`, and otherwise on the city's.
 * @property {boolean} byClock
 * @property {number} at When to remind, in epoch milliseconds.
 * @property {number} startsAt The prayer's own time, or else the same.
 */
/**
 * @typedef {object} Reminder
 * @property {string} id
 * @property {number} at
 * @property {boolean} byClock
 * @property {'prayers' | 'practices'} channel
 * @property {string} title
 * @property {string} body
 * @property {string} link
 */

/** iOS keeps only the first 64. */
export const MOST_WAITING = 64;
export const DAYS_AHEAD = 63;
/** Leaves time for the prayer itself. */
export const ADHKAR_AFTER_MINUTES = 30;
const DAY = 1440 * MINUTE;

/** @type {Clock} */
export function deviceClock(key, minutes) {
  const { year, month, day } = dateOf(key);
  return new Date(year, month - 1, day, 0, minutes).getTime();
}

/** @type {(day: string, kinds: readonly Kind[], settings: Settings, clock: Clock) => Occurrence[]} */
export function occurrencesOn(day, kinds, settings, clock) {
  const { prayer, reminders } = settings;
  /** @type {import('../../prayer/rules/times.js').Times | undefined} */
  let calculated;
  const times = () => (calculated ??= prayerDay(day, settings));
  /** @type {(kind: Kind, byClock: boolean, startsAt: number, minutesBefore?: number) => Occurrence} */
  const occurrence = (kind, byClock, startsAt, minutesBefore = 0) => ({
    kind,
    day,
    byClock,
    startsAt,
    at: startsAt - minutesBefore * MINUTE,
  });
  return kinds.flatMap((kind) => {
    if (isPrayer(kind)) return prayer.city ? occurrence(kind, false, times()[kind], reminders.minutesBefore) : [];
    const { fallsOn, follows } = PRACTICE_RULES[kind];
    if (fallsOn && !fallsOn(day, settings)) return [];
    return follows && prayer.city
      ? occurrence(kind, false, adhkarWindows(times())[follows].from + ADHKAR_AFTER_MINUTES * MINUTE)
      : occurrence(kind, true, clock(day, reminders.times[kind]));
  });
}

/**
 * The reminders that should be waiting, the soonest first. The last says that it is the last.
 * @param {object} state
 * @param {number} state.now
 * @param {Settings} state.settings
 * @param {Partial<Record<Kind, number>>} state.doneUntil A kind needs no reminder before that moment.
 * @param {Clock} state.clock
 * @returns {Reminder[]}
 */
export function schedule({ now, settings, doneUntil, clock }) {
  const end = now + DAYS_AHEAD * DAY;
  /** @type {Occurrence[]} */
  const found = [];
  // In any zone, a day's reminders come less than a day before its start in UTC, and less than two days after it.
  for (let day = new Date(now - 2 * DAY).toISOString().slice(0, 10); ; day = addDays(day, 1)) {
    const earliest = Date.parse(day) - DAY;
    if (earliest > end || found.filter(({ at }) => at < earliest).length >= MOST_WAITING) break;
    const all = occurrencesOn(day, settings.reminders.on, settings, clock);
    found.push(...all.filter(({ kind, at }) => at > now && at <= end && at >= (doneUntil[kind] ?? 0)));
  }
  const t = reminderStrings(settings.digits);
  return found
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_WAITING)
    .map((occurrence, index, { length }) => {
      const { kind, day, at, byClock } = occurrence;
      const { title, body } = t.notice(occurrence, settings);
      return {
        id: `${kind}-${day}`,
        at,
        byClock,
        channel: isPrayer(kind) ? 'prayers' : 'practices',
        title,
        body: index === length - 1 ? `${body}\n${t.last}` : body,
        link: isPrayer(kind) ? 'prayer' : PRACTICE_RULES[kind].link(settings),
      };
    });
}
