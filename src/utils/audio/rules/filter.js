import { fold } from '../../core/rules/arabic.js';
import { searchKey } from '../../core/rules/searchKey.js';
import { filterSurahs, MAX_FILTER_LENGTH } from '../../quran/rules/surahFilter.js';

/** Titles that people put before a name, and that the catalog leaves out. */
const HONORIFICS = ['الشيخ', 'القارئ', 'فضيلة', 'بن', 'ابن'].map(fold);

/**
 * @param {string} text
 * @returns {string[]} The words that a search key must contain. A filter that is too long gives one that no key contains.
 */
export function queryWords(text) {
  if (text.length > MAX_FILTER_LENGTH) return [' '];
  const words = text.split(/\s+/).map(searchKey).filter(Boolean);
  const names = words.filter((word) => !HONORIFICS.includes(word));
  return names.length > 0 ? names : words;
}

/**
 * Keeps the order, except that items that begin with the words come first, and then those with them side by side.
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
  const phrase = words.join('');
  const together = putFirst(found, ({ key }) => key.includes(phrase));
  return putFirst(together, ({ key }) => key.startsWith(phrase)).map(({ item }) => item);
}

/** @type {<T>(items: T[], isFirst: (item: T) => boolean) => T[]} */
export const putFirst = (items, isFirst) => [...items.filter(isFirst), ...items.filter((item) => !isFirst(item))];

/**
 * By the speaker's name, or by the title of a collection, such as a riwaya.
 * @template T
 * @param {T[]} items
 * @param {string} text
 * @param {(item: T) => string[]} wordingOf The name, and then the titles.
 */
function filterBySpeaker(items, text, wordingOf) {
  const found = filterByWords(items, text, (item) => wordingOf(item).join(' '));
  if (found.length > 0) return found;
  // People often know a fuller name than the catalog gives: مشاري راشد العفاسي for مشاري العفاسي.
  const typed = queryWords(text).join('');
  return items.filter((item) => queryWords(wordingOf(item)[0]).every((word) => typed.includes(word)));
}

/** @type {<T extends import('./track.js').Speaker>(speakers: T[], text: string) => T[]} */
export const filterSpeakers = (speakers, text) =>
  filterBySpeaker(speakers, text, ({ name, collections }) => [name, ...collections.map(({ title }) => title)]);

/** @type {<T extends import('./track.js').Collection>(recordings: T[], text: string) => T[]} */
export const filterRecordings = (recordings, text) =>
  filterBySpeaker(recordings, text, ({ speaker, title }) => [speaker, title]);

/**
 * Tracks of surahs are found as in the Qur'an's index, and others by their titles.
 * @param {import('./track.js').Track[]} tracks
 * @param {string} text
 */
export function filterTracks(tracks, text) {
  if (!tracks.every((track) => track.surah)) return filterByWords(tracks, text, (track) => track.title);
  return filterSurahs(text).flatMap(({ number }) => tracks.filter((track) => track.surah === number));
}
