import { fold, parseWholeNumber } from './arabic.js';

/**
 * @typedef {object} SectionRules
 * @property {'catalog' | 'library'} database
 * @property {boolean} [isRecited] A chapter is one session with counters.
 * @property {boolean} [hasWorks] Each top category is a book of its own.
 * @property {number} [unlistedItems] A chapter with no more items than this opens at its first. 1 unless given.
 */

/** @typedef {'dhikr' | 'fortress' | 'bukhari' | 'fiqh' | 'fatwa' | 'dream' | 'tafsir'} Section */

/** @type {Record<Section, SectionRules>} */
export const SECTIONS = {
  dhikr: { database: 'catalog', isRecited: true },
  fortress: { database: 'catalog', isRecited: true },
  bukhari: { database: 'library', unlistedItems: 3 },
  fiqh: { database: 'library', hasWorks: true },
  fatwa: { database: 'library' },
  dream: { database: 'library', hasWorks: true },
  tafsir: { database: 'library' },
};

/** @param {string} text */
export const parseSection = (text) => (Object.keys(SECTIONS).includes(text) ? /** @type {Section} */ (text) : null);

/** @param {string} id */
export const sectionOf = (id) => parseSection(id.split(':')[0]);

/**
 * What a reading place is kept for, and what "next" never leaves.
 * @param {{ section: Section, trail: { id: string }[] }} item
 */
export const bookOf = ({ section, trail }) => (SECTIONS[section].hasWorks ? trail[0].id : section);

/** @param {string} text */
export const paragraphsOf = (text) => text.split('\n').filter((paragraph) => paragraph.trim() !== '');

/**
 * Cuts a text around the Qur'an that it quotes in brackets.
 * @param {string} text
 * @returns {string[]} The quotations are at the odd indexes.
 */
export const splitQuotations = (text) => text.split(/(﴿[^﴿﴾]*﴾|\{[^{}]*\})/);

/** @param {string} text */
const withoutArticle = (text) => text.replace(/^ال(?=..)/, '');

/**
 * Returns a function that finds the entries with a typed number, or with every typed word in their name.
 * A name that is just what was typed comes first.
 * @template {{ name: string, numbers: (number | null)[] }} Entry `numbers` are its first and last.
 * @param {Entry[]} entries
 * @returns {(typed: string) => Entry[]}
 */
export function createFilter(entries) {
  /** @type {string[] | undefined} */
  let folded;
  return (typed) => {
    const number = parseWholeNumber(typed);
    if (number !== null) {
      return entries.filter(({ numbers: [first, last] }) => first && last && first <= number && number <= last);
    }
    const words = [...new Set(typed.split(/\s/).map(fold).map(withoutArticle))].filter(Boolean);
    if (words.length === 0) return entries;
    const names = (folded ??= entries.map(({ name }) => fold(name)));
    const whole = withoutArticle(fold(typed));
    const isExact = names.map((name) => withoutArticle(name) === whole);
    return [
      ...entries.filter((_, index) => isExact[index]),
      ...entries.filter((_, index) => !isExact[index] && words.every((word) => names[index].includes(word))),
    ];
  };
}

/**
 * How far today's recitation of a chapter has come. Items with no repeat count take no part.
 * @param {{ id: string, repeat: number | null }[]} items
 * @param {Record<string, number>} counts
 */
export function sessionProgress(items, counts) {
  const counted = items.filter(({ repeat }) => repeat);
  const remaining = counted.filter(({ id, repeat }) => (counts[id] ?? 0) < Number(repeat));
  const isBegun = counted.some(({ id }) => counts[id] > 0);
  return {
    done: counted.length - remaining.length,
    total: counted.length,
    isBegun,
    resumeAt: isBegun && remaining.length > 0 ? items.indexOf(remaining[0]) : 0,
  };
}
