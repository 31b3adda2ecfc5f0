import { stringsFor } from './common';

test('a zero by itself is a word in Arabic digits, and stays a digit in a number or a time', () => {
  expect([0, 10, '0:29', '0'].map(stringsFor('arabic').number)).toEqual(['صفر', '١٠', '٠:٢٩', '٠']);
  expect(stringsFor('western').number(0)).toBe('0');
});
