import { fold } from './arabic.js';

export const MAX_AUDIO_QUERY_LENGTH = 100;

/** Titles that people put before a name, and that the catalog leaves out. */
const HONORIFICS = ['الشيخ', 'القارئ', 'فضيلة', 'بن', 'ابن'].map(fold);

/**
 * A name or title in the form that is searched. It has no spaces, so عبد الباسط meets عبدالباسط.
 * @param {string} text
 */
export const searchKey = (text) =>
  fold(text)
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .toLowerCase()
    .replace(/[^ء-يa-z\d]/g, '');

/**
 * @param {string} text
 * @returns {string[]} What a key must all hold to match. Past the length limit, something that none holds.
 */
export function queryWords(text) {
  if (text.length > MAX_AUDIO_QUERY_LENGTH) return [' '];
  const words = text.split(/\s+/).map(searchKey).filter(Boolean);
  const names = words.filter((word) => !HONORIFICS.includes(word));
  return names.length > 0 ? names : words;
}

/**
 * Keeps the order, except that items with the words side by side come first.
 * @template T
 * @param {T[]} items
 * @param {string} text
 * @param {(item: T) => string} textOf
 */
export function filterByWords(items, text, textOf) {
  const words = queryWords(text);
  if (words.length === 0) return items;
  const found = items
    .map((item) => ({ item, key: searchKey(textOf(item)) }))
    .filter(({ key }) => words.every((word) => key.includes(word)));
  const rank = (/** @type {string} */ key) => (key.includes(words.join('')) ? 0 : 1);
  return found.sort((a, b) => rank(a.key) - rank(b.key)).map(({ item }) => item);
}
