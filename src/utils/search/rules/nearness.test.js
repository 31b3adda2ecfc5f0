import * as fc from 'fast-check';
import { findWordings, MISTAKE } from './nearness';
import { oneEditFrom } from './sortedKeys';

/** Each letter is a word. */
function distanceOf(typed, text) {
  const matches = [...text].flatMap((word, place) => {
    const from = typed.indexOf(word);
    return from === -1 ? [] : [{ place, steps: [{ from, to: from + 1, cost: 0 }] }];
  });
  return findWordings(matches, typed.length, 18)[0]?.distance;
}

test.each([
  ['abcde', 0],
  ['abde', MISTAKE.dropped],
  ['acbde', MISTAKE.swapped],
  ['abxde', MISTAKE.wrong],
  ['abxcde', MISTAKE.wrong],
  ['xbcde', MISTAKE.wrongAtEdge],
  ['bacxe', MISTAKE.swapped + MISTAKE.wrong],
  ['axcye', undefined],
])('%s is %s from abcde', (typed, distance) => expect(distanceOf(typed, 'e..b....abcde.a')).toBe(distance));

test('the neighbours of a word are exactly the keys that are one slip from it', () => {
  const letters = [...'ابت'];
  const word = fc.string({ unit: fc.constantFrom(...letters), minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60, size: 'max' }), word, (keys, typed) => {
      const slips = [...typed, ''].flatMap((_, at) => {
        const [head, tail, rest] = [typed.slice(0, at), typed.slice(at), typed.slice(at + 1)];
        const swapped = head + rest.slice(0, 1) + tail.slice(0, 1) + rest.slice(1);
        return [head + rest, swapped, ...letters.flatMap((letter) => [head + letter + tail, head + letter + rest])];
      });
      expect(oneEditFrom(keys.sort(), typed)).toEqual(
        new Set(keys.filter((key) => key !== typed && slips.includes(key))),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
