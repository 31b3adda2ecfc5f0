import * as fc from 'fast-check';
import { isLaterRelease } from './rules';

test('releases are ordered by number, and an unnamed one is the earliest', () => {
  const releases = [undefined, '0.6.1', '0.6.10', '0.7.0', '0.10.0', '1.0.0'];
  const place = fc.nat(releases.length - 1);
  fc.assert(fc.property(place, place, (a, b) => isLaterRelease(releases[a], releases[b]) === a > b));
});
