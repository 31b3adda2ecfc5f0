import * as fc from 'fast-check';
import { CITIES } from '../../../../scripts/lib/prayerCities';
import { readReference, referenceTest } from '../../../../test/reference';
import { addDays } from '../../core/rules/dayKeys';
import { METHOD_IDS, methodOf } from './methods';
import { ASR_SCHOOLS, HIGH_LATITUDE_RULES, restorePrayerSettings, TIMES } from './settings';
import { cityDay, estimateOn, nightAround, prayerDay, prayersAround } from './times';
import { DAY, MINUTE, wallClock, zoneOffset } from './zones';

const { makkah, cairo, london, tromso, apia } = CITIES;
const HOUR = 60 * MINUTE;

const settingsIn = (city, prayer, hijriOffset = 0) => ({
  prayer: restorePrayerSettings({ city, ...prayer }),
  hijriOffset,
});
const clock = (at, { zone }) => wallClock(at, zone).toISOString().slice(11, 16);
const clocks = (day, city, prayer) =>
  Object.values(prayerDay(day, settingsIn(city, prayer))).map((at) => clock(at, city));
const gapsIn = (instants) => instants.slice(1).map((at, index) => at - instants[index]);

referenceTest.each([
  ['Makkah-UmmAlQura', 'SA', 72],
  ['Doha-Qatar', 'QA', 72],
  ['Dubai-Gulf', 'AE', 72],
  ['Ankara-Turkey', 'TR', 144],
])("every time of %s is met within its tolerance, by the country's method", (file, country, count) => {
  const { params, variance = 0, times } = JSON.parse(readReference(`prayer/${file}.json`));
  const city = { ...params, name: file, country, zone: params.timezone };
  const errors = times.flatMap((published) => {
    const ours = prayerDay(published.date, settingsIn(city));
    return TIMES.map((name) => {
      const theirs = Date.parse(`${published.date} ${published[name]} UTC`);
      return { date: published.date, name, minutes: Math.abs(wallClock(ours[name], city.zone) - theirs) / MINUTE };
    });
  });
  expect(errors).toHaveLength(count);
  expect(errors.filter(({ minutes }) => !(minutes <= variance))).toEqual([]);
});

test.each([
  ['2026-02-17', 0, 90],
  ['2026-02-18', 0, 120],
  ['2026-03-19', 0, 120],
  ['2026-03-20', 0, 90],
  ['2026-02-18', -1, 90],
  ['2026-03-20', -1, 120],
])("Umm al-Qura's Isha on %s, with the date moved by %i, is %i minutes after Maghrib", (day, offset, minutes) => {
  const { maghrib, isha } = prayerDay(day, settingsIn(makkah, {}, offset));
  expect((isha - maghrib) / MINUTE).toBe(minutes);
});

test.each([
  ['2026-04-23', '11:54'],
  ['2026-04-24', '12:54'],
  ['2026-10-29', '12:40'],
  ['2026-10-30', '11:40'],
])("Cairo's Dhuhr on %s, beside a change of the clocks, is at %s", (day, dhuhr) => {
  expect(clocks(day, cairo)[2]).toBe(dhuhr);
  const [today, tomorrow] = [day, addDays(day, 1)].map((each) => prayerDay(each, settingsIn(cairo)));
  for (const name of TIMES) expect(Math.abs(tomorrow[name] - today[name] - DAY)).toBeLessThanOrEqual(2 * MINUTE);
});

test("on the night that Cairo's clocks go forward, the wait for Fajr is an hour less than they suggest", () => {
  const now = Date.parse('2026-04-23T23:00+02:00');
  const { next } = prayersAround(now, settingsIn(cairo));
  expect(next.name).toBe('fajr');
  expect(next.at - now).toBe(wallClock(next.at, cairo.zone) - wallClock(now, cairo.zone) - HOUR);
  expect(clock(next.at, cairo)).toMatch(/^04:4/);
});

test.each([
  [{}, 'seasonal'],
  [{ method: 'league' }, 'angle'],
  [{ method: 'league', highLatitude: 'seventh' }, 'seventh'],
])('London on 26 May, with %j, has hours between Isha and Fajr', (prayer, estimate) => {
  const settings = settingsIn(london, prayer);
  const [today, tomorrow] = ['2026-05-26', '2026-05-27'].map((day) => prayerDay(day, settings));
  expect(Math.min(...gapsIn(Object.values(today)))).toBeGreaterThan(HOUR);
  expect(tomorrow.fajr - today.isha).toBeGreaterThan(3 * HOUR);
  expect(estimateOn('2026-05-26', settings)).toBe(estimate);
});

test.each(['2026-06-21', '2026-12-21'])('Tromsø on %s has the times of 45° north, and says so', (day) => {
  expect(clocks(day, tromso)).toEqual(clocks(day, { ...tromso, latitude: 45 }));
  expect(estimateOn(day, settingsIn(tromso))).toBe('polar');
});

test('a sun that grazes the horizon gives no Maghrib in the afternoon', () => {
  expect(estimateOn('2026-07-06', settingsIn({ ...tromso, latitude: 66.46157890554255 }))).toBe('polar');
});

test('no rule is named where the sun gives the times', () => {
  expect([
    estimateOn('2026-06-21', settingsIn(cairo, { highLatitude: 'seventh' })),
    estimateOn('2026-12-21', settingsIn(london, { method: 'league' })),
  ]).toEqual([null, null]);
});

test("Samoa's times fall on its own date", () => {
  const times = prayerDay('2026-01-01', settingsIn(apia));
  expect(new Set(Object.values(times).map((at) => cityDay(at, apia.zone)))).toEqual(new Set(['2026-01-01']));
});

test('the method follows the country until one is chosen', () => {
  const chosen = [[makkah], [cairo], [tromso], [cairo, { method: 'karachi' }]];
  expect(chosen.map((each) => methodOf(settingsIn(...each).prayer))).toEqual([
    'ummAlQura',
    'egypt',
    'league',
    'karachi',
  ]);
});

test('the Hanafi school and an adjustment each move their own time alone', () => {
  const usual = prayerDay('2026-01-01', settingsIn(makkah));
  const moved = prayerDay('2026-01-01', settingsIn(makkah, { asr: 'hanafi', adjustments: { maghrib: -3 } }));
  expect(moved).toEqual({ ...usual, asr: moved.asr, maghrib: usual.maghrib - 3 * MINUTE });
  expect(moved.asr - usual.asr).toBeGreaterThan(40 * MINUTE);
});

test('the last third is of the night under way until Fajr, and then of the coming one', () => {
  const settings = settingsIn(makkah);
  const [{ maghrib }, { fajr }] = ['2026-01-01', '2026-01-02'].map((day) => prayerDay(day, settings));
  const night = nightAround(maghrib - HOUR, settings);
  expect(Math.abs(night.lastThird - (fajr - (fajr - maghrib) / 3))).toBeLessThan(MINUTE);
  expect(nightAround(fajr - MINUTE, settings)).toEqual(night);
  expect(nightAround(fajr, settings).lastThird).toBeGreaterThan(fajr + 12 * HOUR);
});

const anySettings = fc
  .record({
    city: fc.oneof(
      fc.constantFrom(...Object.values(CITIES)),
      fc.integer({ min: -900, max: 900 }).map((tenths) => ({ ...tromso, latitude: tenths / 10 })),
      fc.integer({ min: 600, max: 700 }).map((tenths) => ({ ...tromso, latitude: tenths / 10 })),
      // A place at sea may be given any clock.
      fc.integer({ min: -180, max: 180 }).map((longitude) => ({ ...cairo, longitude })),
    ),
    method: fc.constantFrom(null, ...METHOD_IDS),
    asr: fc.constantFrom(...ASR_SCHOOLS),
    highLatitude: fc.constantFrom(...HIGH_LATITUDE_RULES),
    adjustments: fc.oneof(fc.constant({}), fc.dictionary(fc.constantFrom(...TIMES), fc.integer({ min: -60, max: 60 }))),
  })
  .map((prayer) => settingsIn(prayer.city, prayer));
const anyInstant = fc.integer({ min: 0, max: 730 * 1440 }).map((minutes) => Date.parse('2026') + minutes * MINUTE);
const RUNS = { numRuns: 1000 };

test("anywhere and with any settings, one day's times and the next day's are in order", () => {
  fc.assert(
    fc.property(anySettings, anyInstant, (settings, now) => {
      const day = cityDay(now, settings.prayer.city.zone);
      const times = [day, addDays(day, 1)].flatMap((each) => Object.values(prayerDay(each, settings)));
      expect(Math.min(...gapsIn(times))).toBeGreaterThanOrEqual(MINUTE);
    }),
    RUNS,
  );
});

test('any moment lies between its previous prayer and its next, with none between them', () => {
  fc.assert(
    fc.property(anySettings, anyInstant, (settings, now) => {
      const { day, previous, next } = prayersAround(now, settings);
      const all = [-2, -1, 0, 1, 2].flatMap((days) => Object.entries(prayerDay(addDays(day, days), settings)));
      const prayers = all.filter(([name]) => name !== 'sunrise').map(([name, at]) => ({ name, at }));
      expect([previous, next]).toEqual([prayers.findLast(({ at }) => at <= now), prayers.find(({ at }) => at > now)]);
    }),
    RUNS,
  );
});

test("a zone's offset is right in the minutes on either side of a change", () => {
  const change = Date.parse('2026-03-29T01:00Z');
  expect([change - 1, change].map((at) => zoneOffset(at, london.zone) / HOUR)).toEqual([0, 1]);
  expect(zoneOffset(change, 'Asia/Kathmandu') / MINUTE).toBe(345);
});

test('damaged settings fall back one by one', () => {
  const stored = { city: cairo, method: 'other', asr: 'hanafi', adjustments: { fajr: 61, isha: 5 } };
  expect(restorePrayerSettings(stored)).toMatchObject({ ...stored, method: null, adjustments: { fajr: 0, isha: 5 } });
  for (const damage of [{ zone: 'Nowhere' }, { latitude: 91 }, { longitude: NaN }, { name: null }]) {
    expect(restorePrayerSettings({ city: { ...cairo, ...damage } }).city).toBeNull();
  }
});
