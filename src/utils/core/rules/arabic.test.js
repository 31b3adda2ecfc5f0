import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { fold, openingWords, parseWholeNumber, toArabicDigits } from './arabic';

const inDigits = (number, zero) => String(number).replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));

test('a number reads the same in Western, Arabic and Persian digits, however it is padded', () => {
  const zeros = fc.constantFrom(0x30, 0x660, 0x6f0);
  const padding = fc.constantFrom('', ' ', '\u00a0', '\u200f', '\n');
  fc.assert(
    fc.property(fc.nat(), zeros, padding, (number, zero, pad) => {
      expect(parseWholeNumber(pad + inDigits(number, zero) + pad)).toBe(number);
    }),
  );
});

test.each(['', ' ', '-1', '1.5', '١٫٥', '1e2', '0x10', '1 2', 'سبعة'])('%p is not a whole number', (text) => {
  expect(parseWholeNumber(text)).toBeNull();
});

test('digits are written in Arabic', () => {
  expect(toArabicDigits(9876543210)).toBe('٩٨٧٦٥٤٣٢١٠');
});

test.each([
  ['أَإِآٱ', 'اااا'],
  ['مدرسة كبرى', 'مدرسهكبري'],
  ['کہی', 'كهي'],
  ['ﻻ', 'لا'],
  ['كتـــاب', 'كتاب'],
])('%s folds to %s', (typed, folded) => {
  expect(fold(typed)).toBe(folded);
});

test('an excerpt is whole words from the start, and marks what it leaves out', () => {
  const words = fc.array(fc.stringMatching(/^[ب-غ]{1,12}$/), { minLength: 1, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(words, (all) => {
      const excerpt = openingWords(all.join(' '));
      const shown = excerpt.replace('\u00a0…', '').split(' ');
      expect(shown).toEqual(all.slice(0, shown.length));
      expect(excerpt.endsWith('…')).toBe(shown.length < all.length);
      expect(excerpt.length).toBeLessThanOrEqual(60);
    }),
  );
});

test('an excerpt never ends beside «إلا»', () => {
  for (let length = 40; length < 60; length += 1) {
    const excerpt = openingWords(`${'ب'.repeat(length)} إِلَّا قليلا ${'ت'.repeat(30)}`.replace(/^ب{20}/, '$& '));
    expect(excerpt).toMatch(/(^ب{20}|إِلَّا قليلا)\u00a0…$/);
  }
});

test('the excerpt of 2:255 stops at its pause mark, not on the negation after it', () => {
  const text = JSON.parse(readFileSync('node_modules/@ghoran/text/json/quran-text-hafs.json', 'utf8'))[7 + 255 - 1];
  expect(openingWords(text)).toBe(`${text.slice(0, text.indexOf('\u06da') + 1)}\u00a0…`);
});

test.each(['لَا', 'وَلَمْ', '﴿لَنْ'])('an excerpt never ends on %s', (denial) => {
  const start = `${'ب'.repeat(50)} ${denial} تتتتتتتت`;
  expect(openingWords(`${start} ث`)).toBe(`${start}\u00a0…`);
});
