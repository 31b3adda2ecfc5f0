import * as fc from 'fast-check';
import { distanceToLine, isInSight } from './following';

const between = (min, max) => fc.double({ min, max, noNaN: true });

test('one scroll shows the recited line of a long ayah, and then the page is at rest', () =>
  fc.assert(
    fc.property(between(-20, 20), between(0.51, 20), between(0, 1), (top, height, share) => {
      const distance = distanceToLine({ top, bottom: top + height }, share);
      const after = { top: top - distance, bottom: top + height - distance };
      expect(after.top + share * height).toBeGreaterThan(-0.02);
      expect(after.top + share * height).toBeLessThan(1.02);
      expect(distanceToLine(after, share)).toBe(0);
    }),
  ));

test('a short ayah is never scrolled through, and is in sight while any of it shows', () => {
  const place = { top: 0.9, bottom: 1.3 };
  expect([distanceToLine(place, 1), isInSight(place, 1)]).toEqual([0, true]);
});

test('a long ayah is in sight only where it is being recited', () => {
  expect([0.1, 0.4, 0.9].map((share) => isInSight({ top: -1, bottom: 3 }, share))).toEqual([false, true, false]);
});
