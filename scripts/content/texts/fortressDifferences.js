import { diffArrays } from 'diff';
import { bookNumberOf } from './fortress.js';
import { skeleton } from './text.js';

/** @typedef {{ category: string, array: { text: string, count: number, filename: string }[] }} EarlierChapter */

/** @param {string} text */
const wordsOf = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\p{M}\u0640]/gu, '')
    .match(/\p{L}+/gu) ?? [];

/** @type {(earlier: string, later: string) => string | undefined} Each change, as [-earlier-] and {+later+}. */
function changesBetween(earlier, later) {
  if (wordsOf(earlier).join('') === wordsOf(later).join('')) return undefined;
  // A change of hamza or of a last letter's dots is listed too, but marked as spelling alone.
  const kind = skeleton(earlier) === skeleton(later) ? ' (spelling)' : '';
  const parts = diffArrays(wordsOf(earlier), wordsOf(later)).map(({ value, added, removed }) =>
    added
      ? `{+${value.join(' ')}+}`
      : removed
        ? `[-${value.join(' ')}-]`
        : value.length > 2
          ? `${value[0]} … ${value.at(-1)}`
          : value.join(' '),
  );
  return parts.join(' ') + kind;
}

/**
 * Reports each place where the letters or the counts differ from another edition's, for someone to read.
 * @param {import('./tables.js').Category[]} chapters
 * @param {import('../database.js').Read} read
 * @param {import('./tables.js').Drop} report
 */
export function listDifferences(chapters, read, report) {
  /** @type {EarlierChapter[]} */
  const earlier = JSON.parse(read('fortress/adhkar.json'));
  const items = new Map(chapters.flatMap(({ items = [] }) => items.map((item) => [item.id, item])));
  for (const { category, array } of earlier) {
    array.forEach(({ text, count, filename }, index) => {
      const item = items.get(`fortress:${bookNumberOf(filename)}`);
      if (!item) throw new Error(`The Fortress has no item ${filename}.`);
      const title = index === 0 && changesBetween(category, item.title);
      const letters = changesBetween(text, item.body);
      const counts = String(item.steps?.map(({ repeat }) => repeat) ?? item.repeat);
      if (title) report('edition differs in a title', `${item.id} ${title}`);
      if (letters) report('edition differs in letters', `${item.id} ${letters}`);
      if (counts !== String(count)) report('edition differs in counts', `${item.id} [-${count}-] {+${counts}+}`);
    });
  }
}
