import { execFileSync } from 'node:child_process';
import * as fc from 'fast-check';
import { addDays, daysBetween, weekdayOf, weekOf } from './dayKeys';

test('a week holds its day, and starts on the chosen weekday', () => {
  expect(weekOf('2027-01-01', 6).join()).toMatch(/^2026-12-26,.*,2027-01-01$/);
  fc.assert(
    fc.property(fc.nat(20_000), fc.nat(6), (count, weekStart) => {
      const day = addDays('2000-01-01', count);
      const week = weekOf(day, weekStart);
      expect(week).toContain(day);
      expect(weekdayOf(week[0])).toBe(weekStart);
      expect(week.map((each) => daysBetween(week[0], each))).toEqual([0, 1, 2, 3, 4, 5, 6]);
    }),
  );
});

// Cairo and Santiago skip midnight itself, and Casablanca changes its clocks for Ramadan.
test.each(['Africa/Cairo', 'America/Santiago', 'Africa/Casablanca', 'Pacific/Kiritimati'])(
  "the clock's days in %s follow one another through a year of daylight saving",
  (TZ) => {
    // A test cannot change its own process's time zone.
    const script = `
      import { addDays, dayKey, weekdayOf } from './src/utils/core/rules/dayKeys.js';
      const hours = Array.from({ length: 365 * 24 }, (_, hour) => new Date(new Date(2027, 0, 1).getTime() + hour * 36e5));
      console.log(JSON.stringify({
        offset: hours[0].getTimezoneOffset(),
        lived: [...new Set(hours.map((moment) => dayKey(moment) + moment.getDay()))],
        counted: Array.from({ length: 365 }, (_, count) => addDays('2027-01-01', count)).map((day) => day + weekdayOf(day)),
      }));`;
    const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], { env: { TZ } });
    const { offset, lived, counted } = JSON.parse(output);
    expect(offset).not.toBe(0);
    expect(lived).toEqual(counted);
  },
);
