import { fold, parseWholeNumber } from '../../core/rules/arabic.js';
import { SURAHS } from './quran.js';

/** @typedef {import('./quran.js').Surah} Surah */

export const MAX_FILTER_LENGTH = 100;

/** @param {string} folded */
const withoutArticle = (folded) => folded.replace(/^ال/, '');

/**
 * Uthmani spelling, and haste, leave out alefs and hamzas.
 * @param {string} folded
 */
const withoutAlefs = (folded) => folded.replace(/[اء]/g, '');

const NAMES = SURAHS.map((surah) => ({ surah, name: fold(surah.name) }));

/** @type {((name: string, query: string) => boolean)[]} The closest kind of match comes first. */
const MATCHES = [
  (name, query) => name === query || withoutArticle(name) === query,
  (name, query) => name.startsWith(query) || withoutArticle(name).startsWith(query),
  (name, query) => name.includes(query),
];

/**
 * @param {string} text
 * @returns {Surah[][]} The matching surahs in groups, closest first. No group is empty.
 */
function rankSurahs(text) {
  if (text.length > MAX_FILTER_LENGTH) return [];
  const query = fold(text).replace(/^سور[هت]/, '');
  if (query === '') return [SURAHS];

  const number = parseWholeNumber(query);
  if (number !== null) return SURAHS[number - 1] ? [[SURAHS[number - 1]]] : [];

  /** @param {(name: string) => boolean} accepts */
  const select = (accepts) => NAMES.filter(({ name }) => accepts(name)).map(({ surah }) => surah);
  const groups = MATCHES.map((_, rank) =>
    select((name) => MATCHES.findIndex((matches) => matches(name, query)) === rank),
  );
  if (groups.every((group) => group.length === 0)) {
    groups.push(select((name) => withoutAlefs(name) === withoutAlefs(query)));
  }
  return groups.filter((group) => group.length > 0);
}

/** @param {string} text A surah's number, or all or part of its name. */
export const filterSurahs = (text) => rankSurahs(text).flat();

/**
 * @param {string} text
 * @returns {Surah[]} One surah where the text names it; several where it is ambiguous.
 */
export const closestSurahs = (text) => rankSurahs(text)[0] ?? [];
