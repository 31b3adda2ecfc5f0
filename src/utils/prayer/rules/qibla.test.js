import * as fc from 'fast-check';
import { CITIES } from '../../../../scripts/lib/prayerCities';
import { guidanceFor, headingOf, qiblaFrom, turnBetween } from './qibla';

const RADIANS = Math.PI / 180;

test.each([
  ['cairo', 136],
  ['london', 119],
  ['jakarta', 295],
])('the qibla from %s is at %i°', (name, bearing) => {
  expect(Math.round(qiblaFrom(CITIES[name]).bearing)).toBe(bearing);
});

test("Makkah's centre gives no bearing, but typed coordinates in it do", () => {
  expect(qiblaFrom(CITIES.makkah).bearing).toBeNull();
  expect(qiblaFrom({ id: null, latitude: 21.44, longitude: 39.8262 }).bearing).toBeCloseTo(180, 0);
});

test('the guidance takes the shorter way, across north too', () => {
  expect([350, 30, 8].map((heading) => guidanceFor(heading, 10))).toEqual(['right', 'left', 'facing']);
});

/** The field and "up" on the axes of a device that is turned to a heading, and whose top is then raised. */
function readings(heading, pitch, strength = 1) {
  const [turn, raise] = [heading * RADIANS, pitch * RADIANS];
  const raised = (x, y, z) => ({
    x,
    y: y * Math.cos(raise) + z * Math.sin(raise),
    z: z * Math.cos(raise) - y * Math.sin(raise),
  });
  const [north, down] = [20 * strength, 44 * strength];
  return [raised(-north * Math.sin(turn), north * Math.cos(turn), -down), raised(0, 0, 1)];
}

test('a tilted device gives the heading of a flat one', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: -55, max: 55 }), (heading, pitch) => {
      expect(turnBetween(heading, headingOf(...readings(heading, pitch)))).toBeCloseTo(0);
    }),
  );
});

test('an upright device, or one beside a magnet, gives no heading', () => {
  expect([headingOf(...readings(40, 80)), headingOf(...readings(40, 0, 5))]).toEqual(['tilted', 'disturbed']);
});
