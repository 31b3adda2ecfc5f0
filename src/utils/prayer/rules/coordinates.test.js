import * as fc from 'fast-check';
import { parseDegrees, parsePair, parsePoint } from './coordinates';

test.each([
  ['21.42', 21.42],
  ['٢١٫٤٢', 21.42],
  ['۲۱.۴۲', 21.42],
  [' 21,42 ', 21.42],
  ['\u200f−٣٣،٩', -33.9],
  ['33.9 s', -33.9],
  [`21°25'30"N`, 21.425],
  ['90', 90],
  ...['', '90.1', '21 42', '21.4E', '21°60′', '1e1', '2.1.4', 'مكة'].map((text) => [text, null]),
])('the latitude %j is %p', (text, degrees) => {
  expect(parseDegrees(text, 'latitude')).toEqual(degrees === null ? null : expect.closeTo(degrees, 6));
});

test.each(['21.5, -39.5', '٢١٫٥، -٣٩٫٥', '21,5 -39,5', '21,5,-39,5', '(21.5;-39.5)', `21°30'N 39°30'W`])(
  '%s is a pair, in either field',
  (text) => {
    const point = { latitude: 21.5, longitude: -39.5 };
    expect(parsePoint({ latitude: text, longitude: '' })).toEqual(point);
    expect(parsePoint({ latitude: '', longitude: text })).toEqual(point);
  },
);

test.each(['21,42', '21,4,39', '91, 10', '10, 181'])('%s is no pair', (text) => expect(parsePair(text)).toBeNull());

test('any point reads back from any digits', () => {
  const angle = (most) => fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((whole) => whole / 1e4);
  fc.assert(
    fc.property(angle(90), angle(180), fc.constantFrom(0x30, 0x660, 0x6f0), (latitude, longitude, zero) => {
      const text = `${latitude}, ${longitude}`.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
      expect(parsePair(text)).toEqual({ latitude, longitude });
    }),
  );
});
