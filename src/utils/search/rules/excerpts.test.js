import * as fc from 'fast-check';
import { createMarker } from './excerpts';
import { parseQuery } from './query';
import { toPhrase } from './readings';

const marker = createMarker(['هدف'], toPhrase(parseQuery('هدف').words), [
  { from: 0, to: 3, entry: 0, cost: 0, stem: 'هدف' },
]);
const excerptOf = (words) =>
  marker
    .excerpt(words.join(' '))
    .map(({ text }) => text)
    .join('')
    .split(/\s/);
const filler = (count) => Array(count).fill('كلمة');

test('an excerpt is whole words, with an ellipsis at each end that was cut and at no other', () => {
  const words = fc.array(fc.constantFrom('كلمة', 'لا', 'إلا', 'طويلة'.repeat(20)), { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(words, words, (before, after) => {
      const shown = excerptOf([...before, 'هدف', ...after]);
      const at = shown.indexOf('هدف');
      const sides = [
        [shown.slice(0, at).reverse(), [...before].reverse()],
        [shown.slice(at + 1), after],
      ];
      for (const [side, whole] of sides) {
        const kept = side.filter((word) => word !== '…');
        expect(side).toEqual(kept.length < whole.length ? [...whole.slice(0, kept.length), '…'] : whole);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('an excerpt never parts a denial from its object or its exception', () => {
  expect(excerptOf(['هدف', ...filler(16), 'وَلَا', 'آخر', ...filler(9)]).slice(-3)).toEqual(['وَلَا', 'آخر', '…']);
  expect(excerptOf(['هدف', ...filler(17), 'إلا', 'آخر', ...filler(9)]).slice(-3)).toEqual(['إلا', 'آخر', '…']);
  expect(excerptOf([...filler(9), 'لا', ...filler(5), 'هدف']).slice(0, 2)).toEqual(['…', 'لا']);
});
