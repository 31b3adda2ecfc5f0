import { fold, parseWholeNumber } from '../../core/rules/arabic.js';
import { OTHER_SURAH_NAMES } from './otherSurahNames.js';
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

const SURAH_WORD = /^سور[هت]/;

const NAMES = SURAHS.map((surah) => ({ surah, name: fold(surah.name) }));
const OTHER_NAMES = SURAHS.flatMap((surah) =>
  (OTHER_SURAH_NAMES[surah.number]?.split('،') ?? []).map(fold).map((name) => ({
    surah,
    name: name.replace(SURAH_WORD, ''),
    isEverydayWord: SURAH_WORD.test(name),
  })),
);

/**
 * The number of the surah with this whole name.
 * @param {string} folded
 * @param {boolean} isSurahMeant Then an everyday word can be a name too, and a name may lack its article.
 */
export function surahNamed(folded, isSurahMeant) {
  const names = [...NAMES, ...OTHER_NAMES.filter(({ isEverydayWord }) => isSurahMeant || !isEverydayWord)];
  return names.find(({ name }) => name === folded || (isSurahMeant && name === `ال${folded}`))?.surah.number;
}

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
  const query = fold(text).replace(SURAH_WORD, '');
  if (query === '') return [SURAHS];

  const number = parseWholeNumber(query);
  if (number !== null) return SURAHS[number - 1] ? [[SURAHS[number - 1]]] : [];

  const listed = new Set();
  /** @type {(names: typeof NAMES, matches: (typeof MATCHES)[number]) => Surah[]} */
  const select = (names, matches) =>
    names
      .filter(({ surah, name }) => matches(name, query) && !listed.has(surah) && listed.add(surah))
      .map(({ surah }) => surah);
  const [isWhole, isStart, isPart] = MATCHES;
  const groups = [select(NAMES, isWhole), select(OTHER_NAMES, isWhole), select(NAMES, isStart), select(NAMES, isPart)];
  if (listed.size === 0) {
    groups.push(
      select(NAMES, (name) => withoutAlefs(name) === withoutAlefs(query)),
      select(OTHER_NAMES, isStart),
    );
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
