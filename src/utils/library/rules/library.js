import { fold, openingWords, parseWholeNumber } from '../../core/rules/arabic.js';
import { stepsOf } from './dhikrSteps.js';
import { copyOf } from './markedText.js';
import { tafsirOf } from './tafsirs.js';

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

/** @param {string} id An item of tafsir's. */
export function ayahOfTafsir(id) {
  const [, surah = '', ayah = ''] = id.split(':');
  return { surah, ayah };
}

/**
 * The link to an item of tafsir, in its own book. It names that book only where another is the chosen one.
 * @type {(id: string, chosen: import('./tafsirs.js').Tafsir) => { surah: string, ayah: string, work?: string }}
 */
export const tafsirParams = (id, chosen) => ({
  ...ayahOfTafsir(id),
  ...(tafsirOf(id) !== chosen && { work: tafsirOf(id) }),
});

/**
 * What a reading place is kept for, and what "next" never leaves.
 * @param {{ section: Section, trail: { id: string }[] }} item
 */
export const bookOf = ({ section, trail }) => (SECTIONS[section].hasWorks ? trail[0].id : section);

/** @param {string} text */
export const previewOf = (text) => openingWords(text.replace(/\s+/g, ' '));

/** @param {string} text */
const withoutArticle = (text) => text.replace(/^ال(?=..)/, '');

/**
 * Returns a function that finds the entries with a typed number, or with every typed word in their name.
 * A name that is just what was typed comes first.
 * @template {{ name: string, numbers: (number | null)[] }} Entry `numbers` are its first and last.
 * @param {Entry[]} listed
 * @param {Entry[]} [deeper] Found too, after the listed ones, but not shown until something is typed.
 * @returns {(typed: string) => Entry[]}
 */
export function createFilter(listed, deeper = []) {
  const entries = [...listed, ...deeper];
  /** @type {string[] | undefined} */
  let folded;
  return (typed) => {
    const number = parseWholeNumber(typed);
    if (number !== null) {
      return entries.filter(({ numbers: [first, last] }) => first && last && first <= number && number <= last);
    }
    const words = [...new Set(typed.split(/\s/).map(fold).map(withoutArticle))].filter(Boolean);
    if (words.length === 0) return listed;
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
 * Whether a category opens as one page of counters, rather than as a list.
 * @type {(section: Section, category: string) => boolean}
 */
export const isSession = (section, category) => Boolean(SECTIONS[section].isRecited) && !category.includes(':group:');

/**
 * The item that a row of contents opens, where a list of its own would be a needless tap.
 * @type {(section: Section, entry: import('../sql/texts.js').Entry) => string | null}
 */
export function shortcutOf(section, { id, itemCount, firstItem }) {
  const { isRecited, unlistedItems = 1 } = SECTIONS[section];
  if (itemCount === null) return id;
  return !isRecited && itemCount <= unlistedItems ? firstItem : null;
}

/**
 * How far down a page a position lies. A position counts whole blocks, and a fraction of the next.
 * @type {(heights: number[], position: number) => number} NaN until the blocks up to it are measured.
 */
export function offsetAt(heights, position) {
  let offset = 0;
  for (let index = 0; index < position; index += 1) offset += heights[index] * Math.min(position - index, 1);
  return offset;
}

/** @type {(heights: number[], offset: number) => number} */
export function positionAt(heights, offset) {
  let index = 0;
  let rest = Math.max(offset, 0);
  for (; rest >= heights[index]; index += 1) rest -= heights[index];
  return index + (rest / heights[index] || 0);
}

/**
 * Where the blocks from `start` on have filled a screen.
 * @type {(heights: number[], start: number, screen: number) => number}
 */
export function screenfulEnd(heights, start, screen) {
  let end = start;
  for (let filled = 0; filled < screen && end < heights.length; end += 1) filled += heights[end];
  return end;
}

/**
 * An item as it is copied or shared. A dhikr's words do not say how often it is said, so `times` does.
 * @type {(item: import('../sql/texts.js').Item, citation: string, times: (count: number) => string) => string}
 */
export function quotationOf(item, citation, times) {
  const { section, title, lead, remark, link } = item;
  const heading = SECTIONS[section].isRecited ? null : title;
  const steps = stepsOf(item).map(
    ({ text, marks, repeat }) => copyOf(text, marks) + (repeat && repeat > 1 ? ` (${times(repeat)})` : ''),
  );
  return [heading, lead, steps.join('\n'), remark, [citation, link].filter(Boolean).join('\n')]
    .filter(Boolean)
    .join('\n\n');
}

/**
 * An item's opening is kept only where its title does not tell it from the others, and a category's note only
 * where its parent has not said the same.
 * @template {{ name: string, note: string | null, itemCount: number | null }} Entry
 * @param {Entry[]} entries
 * @param {{ note: string | null }[]} trail
 */
export function keepTellingNotes(entries, trail) {
  const uses = new Map();
  for (const { name } of entries) uses.set(name, (uses.get(name) ?? 0) + 1);
  const said = trail.at(-1)?.note ?? '';
  return entries.map((entry) => {
    const isTelling = entry.itemCount === null ? uses.get(entry.name) > 1 : !said.includes(entry.note ?? '');
    return isTelling ? entry : { ...entry, note: null };
  });
}
