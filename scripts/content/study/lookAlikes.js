// Waqar144's list of look-alike ayahs. It gives only places, counted from 0 through the mushaf, and each is checked
// against our own text.
import { diffArrays } from 'diff';
import { wordsOf } from '../../../src/utils/quran/rules/words.js';
import { getMushaf } from '../texts/quotations/mushaf.js';
import { compared, differences, gapsBetween } from './wordings.js';

/** @typedef {{ ayah: number | number[] }} Passage */

export const SIMILAR = 'similar/mutashabiha_data.json';

/** Model-labelled: it stands for 4:124, which the list also has, and the two long ayahs share only particles. */
const MISTYPED = '3:195,4:12';

/** @param {string} word Its letters alone, without a conjunction, since look-alikes often differ in just that. */
const stemOf = (word) => word.replace(/[^\u0628-\u063a\u0641-\u064a]/g, '').replace(/^[وف](?=..)/, '');

/**
 * @type {(list: string, drop: import('../texts/tables.js').Drop) =>
 *   import('../../../src/utils/similar/sql.js').StoredPair[]} Each pair once, in the mushaf's order.
 */
export function importLookAlikes(list, drop) {
  const { ayahs } = getMushaf();
  const stems = ayahs.map(({ shown }) => wordsOf(shown).map(stemOf));
  /** @type {(a: number, b: number) => number} */
  const shared = (a, b) =>
    diffArrays(stems[a], stems[b]).reduce((sum, { added, removed, count }) => sum + (added || removed ? 0 : count), 0);
  /** @param {number[]} places */
  const named = (places) => places.map((place) => `${ayahs[place].surah}:${ayahs[place].ayah}`).join(',');

  /** @type {{ src: Passage, muts: Passage[] }[]} */
  const entries = Object.values(JSON.parse(list)).flat();
  /** @type {Map<string, number[]>} */
  const pairs = new Map();
  for (const passages of entries.flatMap(({ src, muts }) => muts.map((other) => [src, other]))) {
    const [longer, shorter] = passages.map(({ ayah }) => [ayah].flat()).sort((a, b) => b.length - a.length);
    const isPassage = longer.length > 1;
    for (const place of longer) {
      // A passage often runs on to the ayah where the two part ways, and its ayahs are not always in step.
      const [likest] = [...shorter].sort((a, b) => shared(place, b) - shared(place, a));
      const row = `${named([place])} ${named(shorter)}`;
      const pair = [place, likest].sort((a, b) => a - b);
      if (named(pair) === MISTYPED) drop('a mistyped number', row);
      else if (isPassage && shared(place, likest) < 2) drop('in a passage, but like none of the other', row);
      else if (shared(place, likest) === 0) drop('no word in common', row);
      else pairs.set(String(pair), pair);
    }
  }
  return [...pairs.values()]
    .sort((a, b) => a[0] - b[0] || a[1] - b[1])
    .map((pair) => {
      const [one, other] = pair.map((place) => ayahs[place]);
      const [ours, theirs] = [compared(one.shown), compared(other.shown)];
      return [one.surah, one.ayah, other.surah, other.ayah, differences(ours, theirs), gapsBetween(ours, theirs)];
    });
}
