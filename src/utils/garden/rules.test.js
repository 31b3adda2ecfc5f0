import * as fc from 'fast-check';
import { actOfPhrase, drawnCount, REWARDS, rewardsOf, totalRewards, unitsToNext } from './rules';

const rule = fc.record({
  reward: fc.constantFrom(...REWARDS),
  perUnit: fc.integer({ min: 1, max: 7 }),
  unitsRequired: fc.integer({ min: 1, max: 100 }),
});
const units = fc.nat(2000);

/** Pays out of a purse one unit at a time, with no division. */
function paidOneByOne({ perUnit, unitsRequired }, count) {
  let [purse, paid] = [0, 0];
  for (let unit = 0; unit < count; unit += 1) {
    for (purse += perUnit; purse >= unitsRequired; purse -= unitsRequired) paid += 1;
  }
  return paid;
}

test('each act pays whole rewards by itself, which are then added by kind', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(rule, units)), (logged) => {
      const acts = logged.map(([act], id) => ({ ...act, id }));
      const expected = { tree: 0, treasure: 0, house: 0, palace: 0 };
      logged.forEach(([act, count]) => (expected[act.reward] += paidOneByOne(act, count)));
      expect(totalRewards(acts, { ...logged.map(([, count]) => count), withdrawn: 500 })).toEqual(expected);
    }),
  );
});

test('50 of 100 in one act and 5 of 10 in another make no reward', () => {
  const acts = [100, 10].map((unitsRequired) => ({ id: unitsRequired, reward: 'tree', perUnit: 1, unitsRequired }));
  expect(totalRewards(acts, { 100: 50, 10: 5 }).tree).toBe(0);
});

test('what remains is the least that brings another reward', () => {
  fc.assert(
    fc.property(rule, units, (act, count) => {
      const next = count + unitsToNext(act, count);
      expect(rewardsOf(act, next)).toBeGreaterThan(rewardsOf(act, count));
      expect(rewardsOf(act, next - 1)).toBe(rewardsOf(act, count));
    }),
  );
});

test.each([
  ['سبحان الله', 1],
  [' سُبْحَانَ  اللَّهِ. ', 1],
  ['لا اله الا الله، والله اكبر', 2],
  ['سبحان الله وبحمده', undefined],
  ['constructor', undefined],
])('a saying of "%s" is %s units', (phrase, expected) => {
  const acts = [{ id: 'act', phrases: { 'سبحان الله': 1, 'لا إله إلا الله والله أكبر': 2 } }];
  expect(actOfPhrase(acts, phrase)?.unitsPerSaying).toBe(expected);
});

test('the drawing never shrinks, shows more than was earned or outgrows its places', () => {
  const scale = { exact: 12, places: 124, fullAt: 100_000 };
  fc.assert(
    fc.property(fc.oneof(fc.nat(200), fc.nat()), (earned) => {
      const drawn = drawnCount(earned, scale);
      expect(drawn).toBeGreaterThanOrEqual(Math.min(earned, scale.exact));
      expect(drawn).toBeLessThanOrEqual(Math.min(earned, scale.places, drawnCount(earned + 1, scale)));
    }),
  );
  expect(drawnCount(scale.fullAt, scale)).toBe(scale.places);
});
