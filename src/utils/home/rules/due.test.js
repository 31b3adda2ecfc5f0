import * as fc from 'fast-check';
import { fastOn, isFastForbidden } from '../../calendar/rules/fasting';
import { toHijri } from '../../calendar/rules/hijri';
import { hijriDayAt } from '../../calendar/rules/today';
import { addDays, dateOf, weekdayOf } from '../../core/rules/dayKeys';
import { restorePrayerSettings } from '../../prayer/rules/settings';
import { prayerDay } from '../../prayer/rules/times';
import { dueNow, timeOfDay } from './due';

const city = (name, latitude, longitude, country, zone) => ({ name, latitude, longitude, country, zone });
const MAKKAH = city('مكة', 21.43, 39.83, 'SA', 'Asia/Riyadh');
const CITIES = [
  MAKKAH,
  city('جاكرتا', -6.21, 106.85, 'ID', 'Asia/Jakarta'),
  city('لندن', 51.51, -0.13, 'GB', 'Europe/London'),
  city('ترومسو', 69.65, 18.96, 'NO', 'Europe/Oslo'),
];
const NOTHING_DONE = { adhkarDone: {}, places: [], portion: null, revision: null };
const RUNS = { seed: 17, numRuns: 1500 };

const settingsOf = (prayer, hijriOffset = 0) => ({ prayer: restorePrayerSettings(prayer), hijriOffset });
const dueAt = (moment, settings, progress) => dueNow(timeOfDay(moment, settings), { ...NOTHING_DONE, ...progress });
const kindsOf = (due) => Object.keys(due).filter((kind) => due[kind]);
const inMakkah = (time, progress, prayer) =>
  dueAt(new Date(`${time}+03:00`), settingsOf({ city: MAKKAH, ...prayer }), progress);
const byClock = (time, progress) => dueAt(new Date(time), settingsOf(), progress);

const anyOffset = fc.integer({ min: -2, max: 2 });
const anyDay = fc.oneof(
  fc.integer({ min: 0, max: 7300 }).map((days) => addDays('2025-01-01', days)),
  // Around the Eids of 1448.
  fc.tuple(fc.constantFrom('2027-03-09', '2027-05-16'), fc.integer({ min: -4, max: 7 })).map((to) => addDays(...to)),
);
const anyMoment = fc
  .tuple(anyDay, fc.integer({ min: 0, max: 1439 }))
  .map(([day, minutes]) => new Date(Date.parse(day) + minutes * 60_000));
const anySettings = fc
  .tuple(fc.record({ city: fc.constantFrom(null, ...CITIES), hijriTurnsAtMaghrib: fc.boolean() }), anyOffset)
  .map((parts) => settingsOf(...parts));

function isEidOrTashriq(key, offset) {
  const { month, day } = toHijri(dateOf(key), offset);
  return (month === 10 && day === 1) || (month === 12 && day >= 10 && day <= 13);
}

test('no voluntary fast falls on an Eid, a day of tashriq or in Ramadan, and every other Monday has one', () =>
  fc.assert(
    fc.property(anyDay, anyOffset, (day, offset) => {
      const isClosed = isEidOrTashriq(day, offset) || toHijri(dateOf(day), offset).month === 9;
      expect(isFastForbidden(day, offset)).toBe(isEidOrTashriq(day, offset));
      if (isClosed) expect(fastOn(day, offset)).toBeNull();
      else if (weekdayOf(day) === 1) expect(fastOn(day, offset)).not.toBeNull();
    }),
    RUNS,
  ));

test('at any moment, anywhere, Home offers only what belongs to that time', () =>
  fc.assert(
    fc.property(anyMoment, anySettings, (moment, settings) => {
      const { now, day, times } = timeOfDay(moment, settings);
      const due = dueAt(moment, settings);
      const offset = settings.hijriOffset;
      if (due.fast) {
        expect(isEidOrTashriq(day, offset)).toBe(false);
        expect(isEidOrTashriq(addDays(day, due.fast.isTomorrow ? 1 : 0), offset)).toBe(false);
      }
      expect([due.morning, due.evening, due.sleep].filter(Boolean).length).toBeLessThanOrEqual(1);
      expect(Boolean(due.kahf)).toBe(weekdayOf(day) === 5 && now >= times.fajr && now < times.maghrib);
      if (now >= times.fajr && now < times.isha) expect(due.mulk).toBeNull();
      if (now >= times.isha) expect(due.mulk).toEqual({ surah: 67, ayah: 1 });
      const hijri = toHijri(dateOf(day), offset);
      if (hijri.month === 12 && hijri.day === 9 && now < times.maghrib)
        expect([due.occasion?.occasion, due.fast?.fast]).toContain('arafa');
    }),
    RUNS,
  ));

test.each([
  ['2027-01-05T02:00', ['sleep', 'mulk'], ['sleep', 'mulk']],
  ['2027-01-05T06:00', ['afterPrayer', 'morning'], ['morning']],
  ['2027-01-05T12:40', ['afterPrayer'], []],
  ['2027-01-05T14:30', [], []],
  ['2027-01-05T17:00', ['evening'], ['evening']],
  ['2027-01-05T23:00', ['sleep', 'mulk'], ['sleep', 'mulk']],
  ['2027-01-06T17:00', ['evening', 'fast'], ['evening', 'fast']],
  ['2027-01-08T09:00', ['morning', 'kahf'], ['morning', 'kahf']],
])('at %s Makkah has %j, and the clock %j', (time, withCity, withNone) => {
  expect([kindsOf(inMakkah(time)), kindsOf(byClock(time))]).toEqual([withCity, withNone]);
});

test("Arafah's fast is offered on its eve, the day is named, and then the Eid", () => {
  expect(inMakkah('2027-05-14T17:00').fast).toEqual({ fast: 'arafa', isTomorrow: true });
  expect(inMakkah('2027-05-15T03:00')).toMatchObject({ fast: { fast: 'arafa', isTomorrow: false }, occasion: null });
  const arafa = { occasion: { occasion: 'arafa', isTomorrow: false }, fast: null };
  expect(inMakkah('2027-05-15T10:00')).toMatchObject(arafa);
  expect(inMakkah('2027-05-15T20:00')).toMatchObject(arafa);
  expect(inMakkah('2027-05-15T20:00', {}, { hijriTurnsAtMaghrib: true }).occasion).toEqual({
    occasion: 'adha',
    isTomorrow: true,
  });
});

test('adhkar say that they are done until their counts start afresh', () => {
  const adhkarDone = { morning: new Date('2027-01-06T00:00').getTime() };
  expect(byClock('2027-01-05T09:00', { adhkarDone }).morning.isDone).toBe(true);
  expect(byClock('2027-01-06T09:00', { adhkarDone }).morning.isDone).toBe(false);
});

test("al-Kahf goes on from this Friday's place, and leaves at its last page", () => {
  const after = (ayah, time, brief) =>
    byClock('2027-01-08T10:00', { places: [{ surah: 18, ayah, updatedAt: new Date(time).getTime(), brief }] }).kahf;
  expect(after(40, '2027-01-08T07:00')).toEqual({ surah: 18, ayah: 40 });
  expect(after(105, '2027-01-08T07:00')).toBeNull();
  expect(after(105, '2027-01-08T07:00', 'opened')).toEqual({ surah: 18, ayah: 1 });
  expect(after(105, '2027-01-01T07:00')).toEqual({ surah: 18, ayah: 1 });
});

test('the Hijri day turns at Maghrib to the minute, and not again at midnight', () => {
  const settings = settingsOf({ city: MAKKAH, hijriTurnsAtMaghrib: true });
  const { maghrib } = prayerDay('2027-01-05', settings);
  const days = [-1, 0, 8 * 60].map((minutes) => hijriDayAt(new Date(maghrib + minutes * 60_000), settings));
  expect(days).toEqual(['2027-01-05', '2027-01-06', '2027-01-06']);
  expect(hijriDayAt(new Date('2027-01-05T22:00'), settingsOf({ hijriTurnsAtMaghrib: true }))).toBe('2027-01-05');
});
