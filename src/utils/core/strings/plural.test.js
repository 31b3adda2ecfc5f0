import { plural } from './plural';

test('the six forms are chosen as CLDR chooses them', () => {
  const forms = { zero: 'zero', one: 'one', two: 'two', few: 'few', many: 'many', other: 'other' };
  const counts = Array.from({ length: 1200 }, (_, count) => count);
  const rules = new Intl.PluralRules('ar');
  expect(counts.map((count) => plural(count, forms))).toEqual(counts.map((count) => rules.select(count)));
});
