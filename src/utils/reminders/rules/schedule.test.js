import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { CITIES } from '../../../../scripts/lib/prayerCities';
import { fastOn, isFastForbidden } from '../../calendar/rules/fasting';
import { addDays } from '../../core/rules/dayKeys';
import { METHOD_IDS } from '../../prayer/rules/methods';
import { PRAYERS } from '../../prayer/rules/settings';
import { prayerDay } from '../../prayer/rules/times';
import { zoneOffset } from '../../prayer/rules/zones';
import { reminderStrings } from '../strings';
import { schedule } from './schedule';
import { PRACTICES, restoreReminders } from './settings';
import { restoreSettings } from '../../settings/rules/settings';

const settingsWith = (stored) => restoreSettings(stored, 'EG');

const [MINUTE, DAY] = [60_000, 86_400_000];
const KINDS = [...PRAYERS, ...PRACTICES];
const YEAR = { min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1) };
const ZONES = [
  ...Object.values(CITIES).map(({ zone }) => zone),
  'America/Santiago',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
  'Asia/Kathmandu',
];
const { last: LAST } = reminderStrings('arabic');

/** A test cannot change its own process's time zone. */
const clockIn = (zone) => (day, minutes) => {
  const shown = Date.parse(day) + minutes * MINUTE;
  return shown - zoneOffset(shown - zoneOffset(shown, zone), zone);
};

const scheduleAt = (moment, stored, doneUntil = {}) =>
  schedule({ now: Date.parse(moment), settings: settingsWith(stored), doneUntil, clock: clockIn('Africa/Cairo') });

/** The slow, plain way: every day of a span and well beyond it, one kind at a time. */
function everyDue(from, until, settings, clock) {
  const { prayer, reminders, hijriOffset } = settings;
  const due = [];
  for (let start = from - 5 * DAY; start < until + 5 * DAY; start += DAY) {
    const day = new Date(start).toISOString().slice(0, 10);
    const times = prayer.city && prayerDay(day, settings);
    for (const kind of reminders.on) {
      let at = clock(day, reminders.times[kind] ?? 0);
      if (PRAYERS.includes(kind)) at = times && times[kind] - reminders.minutesBefore * MINUTE;
      if (kind === 'morning' && times) at = times.fajr + 30 * MINUTE;
      if (kind === 'evening' && times) at = times.asr + 30 * MINUTE;
      if (kind === 'kahf' && new Date(day).getUTCDay() !== 5) continue;
      if (kind === 'fast' && (isFastForbidden(day, hijriOffset) || !fastOn(addDays(day, 1), hijriOffset))) continue;
      if (at > from && at <= until) due.push({ kind, id: `${kind}-${day}`, at });
    }
  }
  return due.sort((a, b) => a.at - b.at);
}

const fives = (most) => fc.nat(most / 5).map((count) => count * 5);
const eachOf = (keys, value) => fc.record(Object.fromEntries(keys.map((key) => [key, value])));
const anySettings = fc
  .record({
    hijriOffset: fc.integer({ min: -2, max: 2 }),
    prayer: fc.record({
      city: fc.constantFrom(null, ...Object.values(CITIES)),
      method: fc.constantFrom(null, ...METHOD_IDS),
      asr: fc.constantFrom('majority', 'hanafi'),
      highLatitude: fc.constantFrom('angle', 'seventh', 'middle'),
      adjustments: eachOf(PRAYERS, fc.integer({ min: -60, max: 60 })),
    }),
    reminders: fc.record({ on: fc.subarray(KINDS), minutesBefore: fives(60), times: eachOf(PRACTICES, fives(1435)) }),
  })
  .map(settingsWith);
const anyClock = fc.constantFrom(...ZONES).map(clockIn);
const anyMoment = fc.noBias(fc.integer({ min: YEAR.min / MINUTE, max: YEAR.max / MINUTE })).map((at) => at * MINUTE);
const named = (reminders) => reminders.map(({ id, at }) => `${id} ${at}`).sort();

test('at any moment of a year, in any zone and with any settings, none is doubled, missed or in the past', () => {
  const doneFor = fc.dictionary(fc.constantFrom(...PRACTICES), fc.nat(2 * DAY));
  fc.assert(
    fc.property(anyMoment, anySettings, anyClock, doneFor, (now, settings, clock, done) => {
      const doneUntil = Object.fromEntries(Object.entries(done).map(([kind, span]) => [kind, now + span]));
      const waiting = schedule({ now, settings, doneUntil, clock });
      const due = everyDue(now, now + 63 * DAY, settings, clock).filter(({ kind, at }) => !(at < doneUntil[kind]));
      expect(waiting.map(({ id, at }) => [id, at])).toEqual(due.slice(0, 64).map(({ id, at }) => [id, at]));
      expect(new Set(waiting.map(({ id }) => id)).size).toBe(waiting.length);
      expect(waiting.filter(({ at }) => !(at > now))).toEqual([]);
      expect(waiting.filter(({ body }) => body.includes(LAST))).toEqual(waiting.slice(-1));
      expect(JSON.stringify(waiting)).not.toMatch(/undefined|NaN|null/);
    }),
    { seed: 11, numRuns: 200 },
  );
});

test('someone who opens the app every few days for a year gets each reminder once', () => {
  const gaps = fc.array(fc.noBias(fc.integer({ min: 720, max: 5 * 1440 })), { minLength: 7, maxLength: 7 });
  fc.assert(
    fc.property(fc.noBias(anySettings), anyClock, gaps, (settings, clock, minutes) => {
      const delivered = [];
      for (let now = YEAR.min, visit = 0; now < YEAR.max; visit += 1) {
        const next = Math.min(now + minutes[visit % 7] * MINUTE, YEAR.max);
        delivered.push(...schedule({ now, settings, doneUntil: {}, clock }).filter(({ at }) => at <= next));
        now = next;
      }
      expect(named(delivered)).toEqual(named(everyDue(YEAR.min, YEAR.max, settings, clock)));
    }),
    { seed: 11, numRuns: 4 },
  );
});

test.each(['Africa/Cairo', 'America/Santiago', 'Africa/Casablanca', 'Europe/London'])(
  "a phone's clock in %s gives one reminder a day at its hour, even on the day that skips it",
  (TZ) => {
    const script = `
      import { addDays, dayKey } from './src/utils/core/rules/dayKeys.js';
      import { deviceClock } from './src/utils/reminders/rules/schedule.js';
      const days = Array.from({ length: 365 }, (_, count) => addDays('2027-01-01', count));
      const missing = (minutes, isRight) => days.filter((day) => !isRight(new Date(deviceClock(day, minutes)), day));
      console.log(JSON.stringify([
        ...missing(22 * 60, (at) => at.getHours() === 22),
        ...[0, 30, 90, 150, 1410].flatMap((minutes) => missing(minutes, (at, day) => dayKey(at) === day)),
      ]));`;
    const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], { env: { TZ } });
    expect(JSON.parse(output)).toEqual([]);
  },
);

test("a prayer's reminder names it, its city and its time, and Friday's Dhuhr is the Friday prayer", () => {
  const stored = (minutesBefore) => ({ prayer: { city: CITIES.cairo }, reminders: { on: ['dhuhr'], minutesBefore } });
  const [thursday, friday] = scheduleAt('2027-01-07T08:00+02:00', stored(0));
  expect(thursday).toMatchObject({ title: 'حان وقت صلاة الظهر', link: 'prayer', channel: 'prayers' });
  expect(thursday.body).toMatch(/^القاهرة، ١٢:٠[١٢]\sم$/);
  expect(friday.title).toBe('حان وقت صلاة الجمعة');
  expect(scheduleAt('2027-01-07T08:00+02:00', stored(10))[0]).toMatchObject({
    title: 'صلاة الظهر بعد ١٠ دقائق',
    body: thursday.body,
    at: thursday.at - 10 * MINUTE,
  });
});

test('Arafah is announced on its eve, and no fast from then until the days of tashriq are over', () => {
  // Arafah is Saturday 15 May, and the last day of tashriq is Wednesday 19 May.
  const [arafah, next] = scheduleAt('2027-05-14T08:00+03:00', { reminders: { on: ['fast'] } });
  expect([arafah.id, arafah.title]).toEqual(['fast-2027-05-14', expect.stringContaining('عرفة')]);
  expect(arafah.body).toContain('أم القرى');
  expect(next.id).toBe('fast-2027-05-20');
});

test('with everything on, the reminders last six days', () => {
  const waiting = scheduleAt('2027-01-07T00:00+02:00', { prayer: { city: CITIES.cairo }, reminders: { on: KINDS } });
  expect(waiting).toHaveLength(64);
  expect(waiting.at(-1).at).toBeGreaterThan(Date.parse('2027-01-13T00:00+02:00'));
});

test('every reminder starts off, and a damaged setting costs none of the others', () => {
  const usual = restoreReminders(undefined);
  expect(usual.on).toEqual([]);
  const stored = { on: ['kahf', 'kahf', 'lunch', 'fajr'], minutesBefore: -5, times: { kahf: 600, fast: '7pm' } };
  expect(restoreReminders(stored)).toEqual({ ...usual, on: ['fajr', 'kahf'], times: { ...usual.times, kahf: 600 } });
  fc.assert(
    fc.property(fc.jsonValue(), (junk) => {
      expect(restoreReminders({ on: junk, minutesBefore: [junk], times: junk })).toEqual(usual);
    }),
    { seed: 11 },
  );
});
