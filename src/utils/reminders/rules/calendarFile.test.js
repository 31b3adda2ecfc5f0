import * as fc from 'fast-check';
import { CITIES } from '../../../../scripts/lib/prayerCities';
import { calendarFile } from './calendarFile';
import { deviceClock, occurrencesOn } from './schedule';
import { restoreSettings } from '../../settings/rules/settings';

const settingsWith = (stored) => restoreSettings(stored, 'EG');

const NOW = Date.UTC(2027, 0, 7, 6);

function fileOf(city, now = NOW) {
  const settings = settingsWith({ prayer: { city }, reminders: { minutesBefore: 10 } });
  const occurrences = ['2027-01-07', '2027-01-08'].flatMap((day) =>
    occurrencesOn(day, ['dhuhr'], settings, deviceClock),
  );
  return calendarFile(occurrences, settings, now);
}

const linesOf = (text) => text.replaceAll('\r\n ', '').split('\r\n');
const valuesOf = (text, name) =>
  linesOf(text).flatMap((line) => (line.startsWith(`${name}:`) ? line.slice(name.length + 1) : []));

test("an event is at the prayer's time in UTC, its alarm comes before it, and the last says to save another file", () => {
  const text = fileOf(CITIES.cairo);
  expect(valuesOf(text, 'SUMMARY')).toEqual(['صلاة الظهر', 'صلاة الجمعة']);
  expect(valuesOf(text, 'DTSTART').join()).toMatch(/^20270107T100[12]00Z,20270108T100[123]00Z$/);
  expect(valuesOf(text, 'TRIGGER')).toEqual(['-PT10M', '-PT10M']);
  expect(valuesOf(text, 'DESCRIPTION').map((line) => line.includes('\\nهذا آخر تذكير'))).toEqual([
    false,
    false,
    true,
    false,
  ]);
});

test("a later file has the same ids and a higher sequence, so a calendar replaces the earlier one's events", () => {
  const [earlier, later] = [fileOf(CITIES.cairo), fileOf(CITIES.london, NOW + 60_000)];
  expect(new Set(valuesOf(earlier, 'UID')).size).toBe(2);
  expect(valuesOf(later, 'UID')).toEqual(valuesOf(earlier, 'UID'));
  expect(Number(valuesOf(later, 'SEQUENCE')[0])).toBeGreaterThan(Number(valuesOf(earlier, 'SEQUENCE')[0]));
});

test("whatever a city's name holds, it stays text, in lines of at most 75 bytes", () => {
  const unit = fc.constantFrom(...'م,;\\: a🕌\n', '\r\nEND:VEVENT');
  const names = (text) => linesOf(text).map((line) => line.split(':')[0]);
  fc.assert(
    fc.property(fc.array(unit, { maxLength: 50, size: 'max' }), (units) => {
      const name = units.join('');
      fc.pre(name.length <= 100);
      const text = fileOf({ ...CITIES.cairo, name });
      expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || !line.isWellFormed())).toEqual([]);
      expect(names(text)).toEqual(names(fileOf(CITIES.cairo)));
      const [description] = valuesOf(text, 'DESCRIPTION');
      expect(description).toMatch(/^(\\[\\;,n]|[^\\;,\r\n])*$/);
      const read = description.replace(/\\(.)/g, (_, letter) => (letter === 'n' ? '\n' : letter));
      expect(read.split('،')[0]).toBe(name.replaceAll('\r', ' '));
    }),
    { seed: 11 },
  );
});
