import * as fc from 'fast-check';
import { PIGMENTS } from '../../../components/theme/pigments';
import { REWARDS } from '../../../utils/garden/rules';
import { stamp } from './pen';
import { drawGarden } from './scene';

const NOTHING = { tree: 0, treasure: 0, house: 0, palace: 0 };
const outlines = (totals) => drawGarden({ ...NOTHING, ...totals }).map(({ d }) => d);
const ink = (totals) => outlines(totals).join('').length;

test('each stage of trees adds much to the last', () => {
  const stages = [0, 1, 10, 1000, 100_000].map((tree) => ink({ tree }));
  stages.slice(1).forEach((amount, index) => expect(amount).toBeGreaterThan(1.05 * stages[index]));
});

test.each(REWARDS)('each of the first three of a %s adds to the drawing', (reward) => {
  [0, 1, 2].forEach((count) => expect(ink({ [reward]: count + 1 })).toBeGreaterThan(ink({ [reward]: count })));
});

test('any totals give a bounded number of well-formed paths', () => {
  const total = fc.oneof(fc.nat(20), fc.nat(200_000), fc.maxSafeNat());
  fc.assert(
    fc.property(fc.record({ tree: total, treasure: total, house: total, palace: total }), (totals) => {
      const paths = drawGarden(totals);
      const data = paths.map(({ d }) => d).join('');
      expect(paths.length).toBeLessThanOrEqual(200);
      expect(data.length).toBeLessThanOrEqual(200_000);
      expect(data.match(/[^MLQCZ\d. -]/i)).toBeNull();
      expect(paths.filter(({ fill, stroke }) => !PIGMENTS[fill ?? stroke])).toEqual([]);
    }),
    { numRuns: 25 },
  );
});

test('a stamped figure keeps its shape at each spot and scale', () => {
  const [{ d }] = stamp(
    [{ d: 'M1 1L3 1Q4 2 3 3ZM5 5L6 5' }],
    [
      [10, 20],
      [30, 40, 2],
    ],
  );
  expect(d).toBe('M10 20m1 1l2 0q1 1 0 2zm4 4l1 0M30 40m2 2l4 0q2 2 0 4zm8 8l2 0');
});
