import * as fc from 'fast-check';
import { keyOf, tidy, withGuillemets } from './text.js';

const texts = fc.string({ unit: fc.constantFrom(...'بتًَّـ ().،:\n\t\u00a0\u200f'), maxLength: 40 });
const written = (text) => text.replace(/[^\p{L}\p{M}]/gu, '');

test('cleaning changes no letter or vowel, and leaves no blank or padded line', () => {
  const property = fc.property(texts, (text) => {
    const clean = tidy(withGuillemets(text));
    expect(written(clean)).toBe(written(text));
    expect(clean).not.toMatch(/^\s|\s$|\s\s|[\t\u00a0\u200f]/);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['((أ)) (ب)', '«أ» (ب)'],
  ['((أ (ب))).', '«أ (ب)».'],
  ['(أ (ب))', '(أ (ب))'],
])('%s is quoted as %s', (text, quoted) => expect(withGuillemets(text)).toBe(quoted));

test('a key ignores vowels and spacing, but not letters or where a heading ends', () => {
  expect(keyOf('بَاب', 'أ  ب')).toBe(keyOf('باب', 'أ ب.'));
  expect(new Set([keyOf('باب', 'أ'), keyOf('باب', 'إ'), keyOf('با', 'بأ')]).size).toBe(3);
});
